import type { Statistics } from '@/domain/statistics/calculateStatistics';
import type { StepAnalysis } from '@/domain/study/analysis/analyzeStep';
import type { Method } from '@/domain/study/schema';
import {
  createFormulaCell,
  createInputCell,
  MISSING_VALUE_LITERAL,
  NUMBER_FORMATS,
  type Cell,
  type DurationCells,
} from './sheet';
import { formatOutlierTest, STUDY_ROW, type StudyRowKey } from './studyLayout';

export type ColumnCells = Partial<Record<StudyRowKey, Cell>>;

/** `range` holds the column's raw times, mixed with text for those that do not count. */
type ValueColumn = { column: string; range: string; durations: DurationCells };

const ROW_KEY_BY_METHOD = { mean: 'mean', median: 'median', iqr: 'iqrMean' } as const;

export function buildStatisticsCells(
  { column, range, durations }: ValueColumn,
  statistics: Statistics | null,
): ColumnCells {
  const getAddress = (rowKey: StudyRowKey): string => `${column}${STUDY_ROW[rowKey]}`;
  const count = getAddress('count');
  const createCell = (formula: string, durationMs?: number | null, minCount = 1): Cell =>
    durations.createFormula(
      `IF(${count}<${minCount},${MISSING_VALUE_LITERAL},${formula})`,
      durationMs,
    );
  const [lowerQuartile, upperQuartile] = [getAddress('lowerQuartile'), getAddress('upperQuartile')];
  const margin = `$B$${STUDY_ROW.iqrFactor}*(${upperQuartile}-${lowerQuartile})`;
  const isOutlier = formatOutlierTest(range, column, durations.msPerCellUnit);
  return {
    count: createFormulaCell(
      `COUNT(${range})`,
      statistics?.sampleCount ?? 0,
      NUMBER_FORMATS.integer,
    ),
    sum: createCell(`SUM(${range})`, statistics?.sumMs),
    mean: createCell(`AVERAGE(${range})`, statistics?.meanMs),
    median: createCell(`MEDIAN(${range})`, statistics?.medianMs),
    min: createCell(`MIN(${range})`, statistics?.minMs),
    max: createCell(`MAX(${range})`, statistics?.maxMs),
    spread: createCell(`STDEV(${range})`, statistics?.standardDeviationMs, 2),
    lowerQuartile: createCell(`QUARTILE(${range},1)`, statistics?.lowerQuartileMs),
    upperQuartile: createCell(`QUARTILE(${range},3)`, statistics?.upperQuartileMs),
    // No time is negative, and Excel cannot display a negative clock time.
    lowerFence: createCell(
      `MAX(0,${lowerQuartile}-${margin})`,
      statistics && Math.max(0, statistics.lowerFenceMs),
    ),
    upperFence: createCell(`${upperQuartile}+${margin}`, statistics?.upperFenceMs),
    outliers: createFormulaCell(
      `IF(${count}<1,0,SUMPRODUCT(${isOutlier}))`,
      statistics?.outlierCount ?? 0,
      NUMBER_FORMATS.integer,
    ),
    iqrMean: createCell(
      `SUMPRODUCT(1-${isOutlier},${range})/(${count}-${getAddress('outliers')})`,
      statistics?.iqrMeanMs,
    ),
  };
}

/** `skippedText` marks a step that was not performed. */
export function buildStepCells(
  valueColumn: ValueColumn,
  analysis: StepAnalysis,
  method: Method,
  skippedText: string,
): ColumnCells {
  const { column, range, durations } = valueColumn;
  const { frequency } = analysis.step;
  const getAddress = (rowKey: StudyRowKey): string => `${column}${STUDY_ROW[rowKey]}`;
  const count = getAddress('count');
  const frequencyRatio = `${getAddress('occurrenceCount')}/${getAddress('frequencyCycleCount')}`;
  const performedRatio = `${count}/(${count}+${getAddress('skippedCount')})`;
  return {
    ...buildStatisticsCells(valueColumn, analysis.statistics),
    stepValue: durations.createFormula(getAddress(ROW_KEY_BY_METHOD[method]), analysis.valueMs),
    skippedCount: createFormulaCell(
      `COUNTIF(${range},"${skippedText}")`,
      analysis.skippedCount,
      NUMBER_FORMATS.integer,
    ),
    occurrenceCount: createInputCell(frequency.occurrenceCount),
    frequencyCycleCount: createInputCell(frequency.cycleCount),
    contribution: durations.createFormula(
      `IF(${count}<1,0,${getAddress('stepValue')}*${frequencyRatio}*${performedRatio})`,
      analysis.contributionMs,
      'result',
    ),
    rating: createInputCell(analysis.appliedRatingPercent / 100, NUMBER_FORMATS.percent),
    stepBasicTime: durations.createFormula(
      `${getAddress('contribution')}*${getAddress('rating')}`,
      analysis.basicTimeMs,
      'result',
    ),
  };
}
