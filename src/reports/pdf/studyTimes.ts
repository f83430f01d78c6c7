import chunk from 'lodash/chunk';
import max from 'lodash/max';
import range from 'lodash/range';
import type { StepAnalysis } from '@/domain/study/analysis/analyzeStep';
import type { TimeEntry } from '@/domain/study/schema';
import { joinFacts, MISSING_VALUE } from '@/locales/formatText';
import type { StudyReport, TimeStatus } from '../model/studyReport';
import type { CycleRows } from '../model/timeRows';
import { createHeading, createLegend, createParagraph, type LegendItem } from './blocks';
import { CONTENT } from './pageGeometry';
import type { Block } from './paginate';
import type { SectionContext } from './sectionContext';
import { createTable, getFigureWidthPx, type TableCell, type TableRow } from './table';

/** A mark precedes its figure, so the digits stay aligned and colour is not the only cue. */
const MARKS: Record<TimeStatus, string> = {
  outlier: '!',
  removed: '!',
  corrected: '*',
  typed: '†',
  skipped: '×',
  deleted: '',
};

const MAX_MARK_COUNT = 3;
const LABEL_WIDTH_PX = 50;
const MIN_STEP_WIDTH_PX = 74;
const MIN_SUM_WIDTH_PX = 84;
const LIST_COLUMN_COUNTS = [10, 5];

function createTimeCell(
  entry: TimeEntry | undefined,
  report: StudyReport,
  context: SectionContext,
): TableCell {
  if (!entry) return MISSING_VALUE;
  const statuses = report.getStatuses(entry);
  const figure = entry.kind === 'skipped' ? '' : context.formatTime(entry.durationMs);
  if (statuses.length === 0) return figure;
  return {
    text: statuses.map((status) => MARKS[status]).join('') + figure,
    className: statuses[0],
  };
}

function createTimesLegend({ study }: StudyReport, { t }: SectionContext): Block {
  const statuses = [
    study.method === 'iqr' ? 'removed' : 'outlier',
    'corrected',
    'typed',
    'skipped',
    'deleted',
  ] as const;
  const createItem = (mark: string, label: string, className = ''): LegendItem => ({
    markHtml: `<tt class="${className}">${mark}</tt>`,
    label,
  });
  return createLegend([
    ...statuses.map((status) =>
      createItem(MARKS[status] || '00', t(`reports.status.${status}`), status),
    ),
    createItem(MISSING_VALUE, t('reports.times.missing')),
    createItem('( )', t('reports.times.incomplete')),
  ]);
}

/** Wide enough for the longest time of `steps` with its marks. */
function getTimeWidthPx(steps: readonly StepAnalysis[], { formatTime }: SectionContext): number {
  const longestMs = max(steps.map(({ statistics }) => statistics?.maxMs));
  return getFigureWidthPx(formatTime(longestMs).length + MAX_MARK_COUNT);
}

function formatCycleSum({ sumMs, isComplete }: CycleRows, { formatTime }: SectionContext): string {
  return isComplete || sumMs === undefined ? formatTime(sumMs) : `(${formatTime(sumMs)})`;
}

/** Cycles by steps. Steps that do not fit beside each other continue in further blocks. */
async function createCycleTables(report: StudyReport, context: SectionContext): Promise<Block[]> {
  const { t, task } = context;
  const { regularSteps, cycleRows } = report;
  const longestSumMs = max(cycleRows.map(({ sumMs }) => sumMs));
  const sumWidthPx = Math.max(
    MIN_SUM_WIDTH_PX,
    getFigureWidthPx(context.formatTime(longestSumMs).length + 2),
  );
  const stepsWidthPx = CONTENT.widthPx - LABEL_WIDTH_PX - sumWidthPx;
  const minWidthPx = Math.max(MIN_STEP_WIDTH_PX, getTimeWidthPx(regularSteps, context));
  const blockCount = Math.ceil(regularSteps.length / Math.floor(stepsWidthPx / minWidthPx));
  const stepsPerBlock = Math.ceil(regularSteps.length / blockCount);
  const blocks: Block[] = [];
  for (const stepIndexes of chunk(range(regularSteps.length), stepsPerBlock)) {
    const createRows = (cycle: CycleRows): TableRow[] =>
      cycle.cellRows.map((entries, rowIndex) => ({
        cells: [
          { text: String(cycle.cycleNumber ?? MISSING_VALUE), className: 'index' },
          ...stepIndexes.map((stepIndex) => createTimeCell(entries[stepIndex], report, context)),
          { text: rowIndex === 0 ? formatCycleSum(cycle, context) : '', className: 'sum' },
        ],
      }));
    const rows = (await task.mapItems(cycleRows, createRows, stepIndexes.length)).flat();
    const stepTitles = stepIndexes.map(
      (index) => `${index + 1}.\u00A0${regularSteps[index].step.name}`,
    );
    const titles = [t('reports.times.cycle'), ...stepTitles, t('reports.times.cycleSum')];
    const stepWidthsPx = stepIndexes.map(() => Math.floor(stepsWidthPx / stepIndexes.length));
    if (blockCount > 1) {
      const [first, last] = [stepIndexes[0] + 1, stepIndexes[0] + stepIndexes.length];
      blocks.push(createCaption(t('reports.times.stepRange', { first, last })));
    }
    const columns = titles.map((title) => ({ title }));
    blocks.push(
      await createTable(columns, rows, task, [LABEL_WIDTH_PX, ...stepWidthsPx, sumWidthPx]),
    );
  }
  return blocks;
}

function createCaption(text: string): Block {
  return { ...createParagraph(text), spaceBeforePx: 14, keepsWithNext: true };
}

/** One step's times in reading order, several to a row. A row's label numbers its first time. */
async function createTimeList(
  { step, entries }: { step: StepAnalysis; entries: readonly (TimeEntry | undefined)[] },
  label: string,
  report: StudyReport,
  context: SectionContext,
): Promise<Block> {
  const timesWidthPx = CONTENT.widthPx - LABEL_WIDTH_PX;
  const minWidthPx = getTimeWidthPx([step], context);
  const columnCount = LIST_COLUMN_COUNTS.find((count) => count * minWidthPx <= timesWidthPx) ?? 1;
  const offsets = range(columnCount);
  const rows = await context.task.mapItems(
    chunk(entries, columnCount),
    (rowEntries, rowIndex): TableRow => ({
      cells: [
        { text: String(rowIndex * columnCount + 1), className: 'index' },
        ...offsets.map((offset) =>
          offset < rowEntries.length ? createTimeCell(rowEntries[offset], report, context) : '',
        ),
      ],
    }),
    columnCount,
  );
  const columns = [label, ...offsets.map((offset) => `+${offset}`)].map((title) => ({ title }));
  const widthsPx = offsets.map(() => Math.floor(timesWidthPx / columnCount));
  return createTable(columns, rows, context.task, [LABEL_WIDTH_PX, ...widthsPx]);
}

/** A stopwatch's laps by cycle number, or undefined if a cycle has not exactly one cell. */
function listLaps({ regularSteps, cycleRows }: StudyReport): (TimeEntry | undefined)[] | undefined {
  if (regularSteps.length !== 1) return undefined;
  const laps: (TimeEntry | undefined)[] = [];
  for (const { cycleNumber, cellRows } of cycleRows) {
    if (cycleNumber === undefined || cellRows.length > 1) return undefined;
    laps[cycleNumber - 1] = cellRows[0][0];
  }
  return laps;
}

export async function createTimesSection(
  report: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t } = context;
  const { regularSteps, rareSteps, cycleRows, deletedCount } = report;
  const blocks = [
    createHeading(t('reports.times.title'), context.unitNote),
    createTimesLegend(report, context),
  ];
  const laps = listLaps(report);
  if (laps && cycleRows.length > 0) {
    const times = { step: regularSteps[0], entries: laps };
    blocks.push(await createTimeList(times, t('reports.times.cycle'), report, context));
  } else if (regularSteps.length > 0 && cycleRows.length > 0) {
    blocks.push(...(await createCycleTables(report, context)));
  }
  for (const step of rareSteps.filter(({ entries }) => entries.length > 0)) {
    blocks.push(
      createCaption(joinFacts([t('reports.times.rareSteps'), step.step.name])),
      await createTimeList(
        { step, entries: step.entries },
        t('reports.times.number'),
        report,
        context,
      ),
    );
  }
  if (deletedCount > 0) {
    blocks.push(
      createParagraph(t('reports.times.deletedCount', { count: deletedCount }), 'caption'),
    );
  }
  return blocks;
}
