import { FENCE_TOLERANCE_MS } from '@/domain/statistics/calculateStatistics';
import { getColumnName, numberRows } from './sheet';

/** The rows above the times. They are the same on every study sheet, so other sheets can link. */
export const STUDY_ROW_KEYS = [
  'title',
  'subtitle',
  'details',
  'hint',
  'resultSection',
  'realCycle',
  'method',
  'iqrFactor',
  'basicTime',
  'allowance',
  'recovery',
  'partsPerCycle',
  'timePerUnit',
  'partsPerHour',
  'statisticsSection',
  'statisticsHeader',
  'count',
  'sum',
  'mean',
  'median',
  'min',
  'max',
  'spread',
  'lowerQuartile',
  'upperQuartile',
  'lowerFence',
  'upperFence',
  'outliers',
  'iqrMean',
  'stepValue',
  'skippedCount',
  'occurrenceCount',
  'frequencyCycleCount',
  'contribution',
  'rating',
  'stepBasicTime',
] as const;

export type StudyRowKey = (typeof STUDY_ROW_KEYS)[number];

export const STUDY_ROW = numberRows(STUDY_ROW_KEYS);

/** Column A has the labels and B the cycle. The regular steps follow, then the rare ones. */
const FIRST_STEP_COLUMN_INDEX = 2;

export function getStepColumn(stepIndex: number): string {
  return getColumnName(FIRST_STEP_COLUMN_INDEX + stepIndex);
}

/** Row numbers start at 1, and both ends are inclusive. */
export type RowSpan = { firstRow: number; lastRow: number };

export function formatColumnRange(column: string, { firstRow, lastRow }: RowSpan): string {
  return `${column}${firstRow}:${column}${lastRow}`;
}

/** The condition that `values`, a cell or a range, lies beyond a fence of `column`, as 0 or 1. */
export function formatOutlierTest(values: string, column: string, msPerCellUnit: number): string {
  const tolerance = `${FENCE_TOLERANCE_MS}/${msPerCellUnit}`;
  const isBelow = `${values}<${column}$${STUDY_ROW.lowerFence}-${tolerance}`;
  const isAbove = `${values}>${column}$${STUDY_ROW.upperFence}+${tolerance}`;
  return `ISNUMBER(${values})*((${isBelow})+(${isAbove}))`;
}
