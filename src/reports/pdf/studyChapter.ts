import sortBy from 'lodash/sortBy';
import type { TimeEntry } from '@/domain/study/schema';
import { MISSING_VALUE } from '@/locales/formatText';
import type { ReportContext } from '../model/reportContext';
import { describeRemark, type StudyReport } from '../model/studyReport';
import type { ReportTask } from '../reportTask';
import { createChapterHeading, createFactList, createHeading, createParagraph } from './blocks';
import { createComparisonSection } from './comparisonSection';
import { createCycleChart } from './cycleChart';
import type { Block, ContentsEntry } from './paginate';
import { createSectionContext, type SectionContext } from './sectionContext';
import { createStandardTimeSection } from './standardTimeSection';
import { createResultSection, createStatisticsSection } from './studyResults';
import { createTimesSection } from './studyTimes';
import { createTable, type Column, type TableRow } from './table';

type TimeColumn = { title: string; getTimeMs: (entry: TimeEntry) => number | undefined };

/** One row per entry: its cycle, its step, its remark and then `timeColumns`. */
async function createEntryTable(
  entries: readonly TimeEntry[],
  {
    remarkTitle,
    timeColumns,
    lastRows = [],
  }: { remarkTitle: string; timeColumns: TimeColumn[]; lastRows?: TableRow[] },
  report: StudyReport,
  context: SectionContext,
): Promise<Block> {
  const { t, task } = context;
  const createRow = (entry: TimeEntry): TableRow => ({
    cells: [
      { text: String(report.getCycleNumber(entry) ?? MISSING_VALUE), className: 'index' },
      report.getStepName(entry) || MISSING_VALUE,
      describeRemark(entry, context) || MISSING_VALUE,
      ...timeColumns.map(({ getTimeMs }) => context.formatTime(getTimeMs(entry))),
    ],
  });
  const columns: Column[] = [
    { title: t('reports.times.cycle') },
    { title: t('reports.study.step'), kind: 'text' },
    { title: remarkTitle, kind: 'text', weight: 2 },
    ...timeColumns.map(({ title }) => ({ title })),
  ];
  return createTable(columns, [...(await task.mapItems(entries, createRow, 1)), ...lastRows], task);
}

async function createRemarksSection(
  report: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t } = context;
  const entries = report.analysis.steps.flatMap((step) =>
    step.entries.filter(({ note, measuredDurationMs }) => note || measuredDurationMs !== undefined),
  );
  if (entries.length === 0) return [];
  const timeColumns: TimeColumn[] = [
    {
      title: t('reports.times.measured'),
      getTimeMs: ({ measuredDurationMs, durationMs }) => measuredDurationMs ?? durationMs,
    },
    {
      title: t('reports.times.corrected'),
      getTimeMs: (entry) => (entry.measuredDurationMs === undefined ? undefined : entry.durationMs),
    },
  ];
  const layout = { remarkTitle: t('reports.study.note'), timeColumns };
  return [
    createHeading(t('reports.times.remarks'), context.unitNote),
    await createEntryTable(sortBy(entries, report.getCycleNumber), layout, report, context),
  ];
}

async function createSpecialTimesSection(
  report: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t } = context;
  const { entries, totalMs, shareRatio } = report.analysis.specialTimes;
  if (entries.length === 0) return [];
  const timeColumns: TimeColumn[] = [
    { title: t('reports.times.duration'), getTimeMs: ({ durationMs }) => durationMs },
  ];
  const lastRows: TableRow[] = [
    {
      cells: ['', t('reports.statistics.sum'), '', context.formatTime(totalMs)],
      className: 'total',
    },
  ];
  const layout = { remarkTitle: t('reports.special.reason'), timeColumns, lastRows };
  const summary = t('reports.special.summary', { share: context.formatRatio(shareRatio) });
  return [
    createHeading(t('reports.special.title'), context.unitNote),
    { ...createParagraph(summary, 'caption'), keepsWithNext: true },
    await createEntryTable(entries, layout, report, context),
  ];
}

/** With an `entry`, the study is a chapter of a line report; without, it is a report of its own. */
export async function createStudyChapter(
  report: StudyReport,
  reportContext: ReportContext,
  task: ReportTask,
  entry?: ContentsEntry,
): Promise<Block[]> {
  const { study, revision, subtitle, details, notes, analysis } = report;
  const context = createSectionContext(reportContext, study.unit, task);
  const { t } = context;
  const overline = entry
    ? `${entry.number} · ${t('reports.study.study')}`
    : t('reports.document.studyReport');
  const isEarlierRevision = entry !== undefined && revision.id !== study.currentRevisionId;
  const resultBlocks =
    analysis.realCycleMs === null
      ? [createHeading(t('reports.study.result')), createParagraph(t('reports.study.noTimes'))]
      : [
          ...(await createResultSection(report, context)),
          ...(await createStatisticsSection(report, context)),
          ...createCycleChart(report, context),
          ...(await createStandardTimeSection(report, context)),
          ...(await createTimesSection(report, context)),
        ];
  return [
    createChapterHeading(study.name, overline, entry),
    { ...createParagraph(subtitle), spaceBeforePx: 2 },
    ...(isEarlierRevision ? [createParagraph(t('reports.line.earlierRevision'), 'caption')] : []),
    ...createFactList([...details, ...notes]),
    ...resultBlocks,
    ...(await createRemarksSection(report, context)),
    ...(await createSpecialTimesSection(report, context)),
    ...(await createComparisonSection(report, context)),
  ];
}
