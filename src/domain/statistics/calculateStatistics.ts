import type { Method } from '../study/schema';
import { calculateMoments, type Moments } from './moments';

type Fences = { lowerFenceMs: number; upperFenceMs: number };

export type Statistics = Moments &
  Fences & {
    medianMs: number;
    minMs: number;
    maxMs: number;
    lowerQuartileMs: number;
    upperQuartileMs: number;
    /** The mean of the values on or between the fences. */
    iqrMeanMs: number;
    outlierCount: number;
  };

/** Keeps a value on a fence when `iqrFactor * IQR` is inexact in binary. */
export const FENCE_TOLERANCE_MS = 1e-6;

export function isOutlier(valueMs: number, { lowerFenceMs, upperFenceMs }: Fences): boolean {
  return valueMs < lowerFenceMs - FENCE_TOLERANCE_MS || valueMs > upperFenceMs + FENCE_TOLERANCE_MS;
}

/** Interpolates at `probability * (n - 1)`, as Excel's QUARTILE does. */
function calculateQuantile(sortedValuesMs: Float64Array, probability: number): number {
  const position = probability * (sortedValuesMs.length - 1);
  const lowerMs = sortedValuesMs[Math.floor(position)];
  return lowerMs + (position % 1) * (sortedValuesMs[Math.ceil(position)] - lowerMs);
}

/** Returns null without values. Only `iqrMeanMs` leaves the outliers out. */
export function calculateStatistics(
  valuesMs: readonly number[],
  iqrFactor: number,
): Statistics | null {
  if (valuesMs.length === 0) return null;
  const sortedValuesMs = new Float64Array(valuesMs).sort();
  const lowerQuartileMs = calculateQuantile(sortedValuesMs, 0.25);
  const upperQuartileMs = calculateQuantile(sortedValuesMs, 0.75);
  const marginMs = iqrFactor * (upperQuartileMs - lowerQuartileMs);
  const fences = {
    lowerFenceMs: lowerQuartileMs - marginMs,
    upperFenceMs: upperQuartileMs + marginMs,
  };
  const isKept = (valueMs: number): boolean => !isOutlier(valueMs, fences);
  let endIndex = sortedValuesMs.length;
  while (endIndex > 0 && !isKept(sortedValuesMs[endIndex - 1])) endIndex -= 1;
  const keptValuesMs = sortedValuesMs.subarray(sortedValuesMs.findIndex(isKept), endIndex);
  const moments = calculateMoments(sortedValuesMs);
  const outlierCount = sortedValuesMs.length - keptValuesMs.length;
  return {
    ...moments,
    ...fences,
    medianMs: calculateQuantile(sortedValuesMs, 0.5),
    minMs: sortedValuesMs[0],
    maxMs: sortedValuesMs[sortedValuesMs.length - 1],
    lowerQuartileMs,
    upperQuartileMs,
    iqrMeanMs: outlierCount === 0 ? moments.meanMs : calculateMoments(keptValuesMs).meanMs,
    outlierCount,
  };
}

const FIELD_BY_METHOD = { mean: 'meanMs', median: 'medianMs', iqr: 'iqrMeanMs' } as const;

export function getMethodValueMs(statistics: Statistics, method: Method): number {
  return statistics[FIELD_BY_METHOD[method]];
}
