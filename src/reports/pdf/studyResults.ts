import maxBy from 'lodash/maxBy';
import type { DurationChange } from '@/domain/revisions/compareRevisions';
import type { Accuracy } from '@/domain/statistics/calculateAccuracy';
import type { Statistics } from '@/domain/statistics/calculateStatistics';
import { NO_VALUE } from '../model/reportContext';
import type { StudyReport } from '../model/studyReport';
import { PRINT_COLORS } from '../printColors';
import { createHeading, createKeyFigures, createParagraph, formatBar } from './blocks';
import type { Block } from './paginate';
import type { SectionContext } from './sectionContext';
import { createTable, type Column, type TableRow } from './table';

const STATISTICS_COLUMNS = [
  'count',
  'sum',
  'mean',
  'median',
  'min',
  'max',
  'spread',
  'outliers',
  'epsilon',
] as const;

function createStepColumn({ t }: SectionContext): Column {
  return { title: t('reports.study.step'), kind: 'text' };
}

function describeResult({ study, analysis }: StudyReport, context: SectionContext): string {
  const { t, settings } = context;
  const { removedCount, stepsWithoutTimes, cycleAccuracy } = analysis;
  const sentences = [t(`reports.study.methodExplanation.${study.method}`)];
  if (study.method === 'iqr')
    sentences.push(t('reports.study.removedCount', { count: removedCount }));
  if (stepsWithoutTimes.length > 0) {
    sentences.push(t('reports.study.untimedSteps', { count: stepsWithoutTimes.length }));
  }
  if (cycleAccuracy) {
    const target = `±${context.formatInput(settings.accuracyTargetPercent)}\u00A0%`;
    const { sampleCount, requiredSampleCount: requiredCount } = cycleAccuracy;
    const key = sampleCount >= requiredCount ? 'accuracyMet' : 'accuracyMissed';
    sentences.push(t(`reports.study.${key}`, { target, requiredCount }));
  }
  return sentences.join(' ');
}

function formatEpsilon(accuracy: Accuracy | null, { formatRatio }: SectionContext): string {
  return accuracy ? `±${formatRatio(accuracy.epsilonRatio)}` : NO_VALUE;
}

export async function createResultSection(
  report: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t, formatTime, formatRatio } = context;
  const { steps, realCycleMs, cycleCount, cycleAccuracy } = report.analysis;
  const longestMs = maxBy(steps, 'contributionMs')?.contributionMs || 1;
  const rows = steps.map(({ step, valueMs, performedRatio, contributionMs }): TableRow => ({
    cells: [
      step.name,
      formatTime(valueMs),
      `${step.frequency.occurrenceCount}/${step.frequency.cycleCount}`,
      formatRatio(performedRatio),
      formatTime(contributionMs),
      formatRatio(realCycleMs ? contributionMs / realCycleMs : null),
      formatBar([{ ratio: contributionMs / longestMs, color: PRINT_COLORS.series }]),
    ],
  }));
  const totalCells = [t('reports.study.realCycle'), '', '', '', formatTime(realCycleMs), '', ''];
  const columns: Column[] = [
    createStepColumn(context),
    ...(['stepValue', 'frequency', 'performed', 'contribution', 'share'] as const).map((key) => ({
      title: t(`reports.study.${key}`),
    })),
    { title: '', kind: 'bar', weight: 0.55 },
  ];
  return [
    createHeading(t('reports.study.result'), context.unitNote),
    createKeyFigures([
      context.createTimeFigure(t('reports.study.realCycle'), realCycleMs),
      { label: t('reports.study.cycles'), value: String(cycleCount) },
      { label: t('reports.study.accuracy'), value: formatEpsilon(cycleAccuracy, context) },
    ]),
    createParagraph(
      `${t('reports.study.method')}: ${t(`common.methods.${report.study.method}`)}. ${describeResult(report, context)}`,
    ),
    await createTable(columns, [...rows, { cells: totalCells, className: 'total' }], context.task),
  ];
}

export async function createStatisticsSection(
  { analysis }: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t, formatTime, settings } = context;
  const createCells = (name: string, statistics: Statistics | null, accuracy: Accuracy | null) => [
    name,
    String(statistics?.sampleCount ?? 0),
    ...(['sumMs', 'meanMs', 'medianMs', 'minMs', 'maxMs', 'standardDeviationMs'] as const).map(
      (field) => formatTime(statistics?.[field]),
    ),
    String(statistics?.outlierCount ?? NO_VALUE),
    formatEpsilon(accuracy, context),
  ];
  const rows: TableRow[] = analysis.steps.map(({ step, statistics, accuracy }) => ({
    cells: createCells(step.name, statistics, accuracy),
  }));
  const cycleLabel = t('reports.statistics.completeCycles');
  const cycleCells = createCells(cycleLabel, analysis.cycleStatistics, analysis.cycleAccuracy);
  const columns = STATISTICS_COLUMNS.map((key) => ({ title: t(`reports.statistics.${key}`) }));
  const factor = context.formatInput(settings.iqrFactor);
  return [
    createHeading(t('reports.statistics.title'), context.unitNote),
    {
      ...createParagraph(t('reports.statistics.explanation', { factor }), 'caption'),
      keepsWithNext: true,
    },
    await createTable(
      [createStepColumn(context), ...columns],
      [...rows, { cells: cycleCells, className: 'total' }],
      context.task,
    ),
  ];
}

export async function createStandardTimeSection(
  { analysis, revision, hasStandardTime }: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t, formatTime, formatInput } = context;
  const { steps, standardTime, realCycleMs } = analysis;
  if (!hasStandardTime || !standardTime) return [];
  const formatPercentInput = (percent: number): string => `${formatInput(percent)}\u00A0%`;
  const stepRows = steps.map(({ step, contributionMs, appliedRatingPercent, basicTimeMs }) => ({
    cells: [
      step.name,
      step.valueClass ? t(`statistics.valueClasses.${step.valueClass}`) : NO_VALUE,
      formatTime(contributionMs),
      step.isMachine ? t('reports.standardTime.machine') : formatPercentInput(appliedRatingPercent),
      formatTime(basicTimeMs),
    ],
  }));
  const createSurchargeRow = (label: string, percent: number, durationMs: number): TableRow => ({
    cells: [`+ ${label} ${formatPercentInput(percent)}`, '', '', '', formatTime(durationMs)],
  });
  const basicTimeLabel = t('reports.standardTime.basicTime');
  const rows: TableRow[] = [
    ...stepRows,
    {
      cells: [
        basicTimeLabel,
        '',
        formatTime(realCycleMs),
        '',
        formatTime(standardTime.basicTimeMs),
      ],
      className: 'total',
    },
    createSurchargeRow(
      t('reports.standardTime.allowance'),
      revision.allowancePercent,
      standardTime.allowanceMs,
    ),
    createSurchargeRow(
      t('reports.standardTime.recovery'),
      revision.recoveryPercent,
      standardTime.recoveryMs,
    ),
  ];
  const columns: Column[] = [
    createStepColumn(context),
    { title: t('reports.standardTime.valueClass'), kind: 'text', weight: 0.5 },
    { title: t('reports.study.contribution') },
    { title: t('reports.standardTime.rating') },
    { title: basicTimeLabel },
  ];
  return [
    createHeading(t('reports.standardTime.title'), context.unitNote),
    {
      ...createKeyFigures([
        context.createTimeFigure(t('reports.standardTime.timePerUnit'), standardTime.timePerUnitMs),
        { label: t('reports.standardTime.partsPerCycle'), value: String(revision.partsPerCycle) },
        {
          label: t('reports.standardTime.partsPerHour'),
          value: context.formatDecimal(standardTime.partsPerHour),
        },
      ]),
      keepsWithNext: true,
    },
    await createTable(columns, rows, context.task),
  ];
}

export async function createComparisonSection(
  { comparison, revision }: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  if (!comparison) return [];
  const { t, formatTime, formatRatio } = context;
  const { previousRevision, steps, total, hasUntimedSteps } = comparison;
  const createCells = (name: string, { oldMs, newMs, deltaMs, deltaRatio }: DurationChange) => {
    const sign = deltaMs !== null && deltaMs > 0 ? '+' : '';
    const className = deltaMs !== null && deltaMs < 0 ? 'faster' : sign && 'slower';
    const deltas = [
      sign + formatTime(deltaMs),
      deltaRatio === null ? NO_VALUE : sign + formatRatio(deltaRatio),
    ];
    return [
      name,
      formatTime(oldMs),
      formatTime(newMs),
      ...deltas.map((text) => ({ text, className })),
    ];
  };
  const rows: TableRow[] = steps.map(({ name, status, ...change }) => ({
    cells: createCells(
      status === 'kept' ? name : `${name} (${t(`reports.comparison.${status}`)})`,
      change,
    ),
  }));
  const columns: Column[] = [
    createStepColumn(context),
    ...[previousRevision, revision].map(({ number }) => ({
      title: t('reports.study.revision', { number }),
    })),
    { title: t('reports.comparison.change') },
    { title: '%' },
  ];
  const totalRow: TableRow = {
    cells: createCells(t('reports.study.realCycle'), total),
    className: 'total',
  };
  return [
    createHeading(
      t('reports.comparison.title', { number: previousRevision.number }),
      context.unitNote,
    ),
    await createTable(columns, [...rows, totalRow], context.task),
    ...(hasUntimedSteps ? [createParagraph(t('reports.comparison.untimed'), 'caption')] : []),
  ];
}
