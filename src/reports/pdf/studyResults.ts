import maxBy from 'lodash/maxBy';
import type { Accuracy } from '@/domain/statistics/calculateAccuracy';
import type { Statistics } from '@/domain/statistics/calculateStatistics';
import { MISSING_VALUE } from '@/locales/formatText';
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

export function createStepColumn({ t }: SectionContext): Column {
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
  return accuracy ? `±${formatRatio(accuracy.epsilonRatio)}` : MISSING_VALUE;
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
  const createCells = (
    name: string,
    statistics: Statistics | null,
    accuracy: Accuracy | null,
  ): string[] => [
    name,
    String(statistics?.sampleCount ?? 0),
    ...(['sumMs', 'meanMs', 'medianMs', 'minMs', 'maxMs', 'standardDeviationMs'] as const).map(
      (field) => formatTime(statistics?.[field]),
    ),
    String(statistics?.outlierCount ?? MISSING_VALUE),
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
