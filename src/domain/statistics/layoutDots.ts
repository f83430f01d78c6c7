import max from 'lodash/max';
import { isOutlier, type Statistics } from './calculateStatistics';

type Dot = {
  valueMs: number;
  /** Rows above (negative) or below (positive) the axis, which separate overlapping dots. */
  rowOffset: number;
  isOutlier: boolean;
};

const COLUMN_COUNT = 40;
const ROW_OFFSETS = [0, -1, 1, -2, 2];

type Column = { valueCount: number; firstValuesMs: number[] };

/**
 * Lays out a dot plot of at most 5 dots per column, however many values there are. Once a column
 * overflows, heights are scaled to the fullest one, and no occupied column loses its last dot.
 */
export function layoutDots(valuesMs: readonly number[], statistics: Statistics): Dot[] {
  const { minMs, maxMs } = statistics;
  const columnsPerMs = maxMs > minMs ? (COLUMN_COUNT - 1) / (maxMs - minMs) : 0;
  const columns = Array.from({ length: COLUMN_COUNT }, (): Column => ({
    valueCount: 0,
    firstValuesMs: [],
  }));
  valuesMs.forEach((valueMs) => {
    const column = columns[Math.round((valueMs - minMs) * columnsPerMs)];
    column.valueCount += 1;
    if (column.valueCount <= ROW_OFFSETS.length) column.firstValuesMs.push(valueMs);
  });
  const maxValueCount = max(columns.map((column) => column.valueCount)) ?? 0;
  const dotsPerValue = Math.min(1, ROW_OFFSETS.length / maxValueCount);
  return columns.flatMap(({ valueCount, firstValuesMs }) =>
    firstValuesMs.slice(0, Math.ceil(valueCount * dotsPerValue)).map((valueMs, rowIndex) => ({
      valueMs,
      rowOffset: ROW_OFFSETS[rowIndex],
      isOutlier: isOutlier(valueMs, statistics),
    })),
  );
}
