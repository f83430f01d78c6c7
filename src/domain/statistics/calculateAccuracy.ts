import { normal, studentt } from 'jstat';
import memoize from 'lodash/memoize';
import { calculateMoments } from './moments';

export type Accuracy = {
  sampleCount: number;
  /** REFA's epsilon: half the 95 % confidence interval of the mean, relative to the mean. */
  epsilonRatio: number;
  /** The smallest sample count of at least 2 that meets the target at the present spread. */
  requiredSampleCount: number;
};

const QUANTILE_PROBABILITY = 0.975;
const NORMAL_QUANTILE = normal.inv(QUANTILE_PROBABILITY, 0, 1);
/** Beyond this, Student's t equals the normal quantile to 6 digits and jStat loses precision. */
const MAX_DEGREES_OF_FREEDOM = 1e6;

const getStudentQuantile = memoize((degreesOfFreedom: number): number =>
  degreesOfFreedom > MAX_DEGREES_OF_FREEDOM
    ? NORMAL_QUANTILE
    : studentt.inv(QUANTILE_PROBABILITY, degreesOfFreedom),
);

function calculateEpsilon(variationRatio: number, sampleCount: number): number {
  return (getStudentQuantile(sampleCount - 1) * variationRatio) / Math.sqrt(sampleCount);
}

function findRequiredSampleCount(variationRatio: number, targetRatio: number): number {
  // Student's t exceeds the normal quantile, so this is a lower bound, short by at most 3.
  let sampleCount = Math.max(2, Math.ceil(((NORMAL_QUANTILE * variationRatio) / targetRatio) ** 2));
  // Past the safe integers, adding 1 changes nothing and the loop would not end.
  if (!Number.isSafeInteger(sampleCount)) return sampleCount;
  while (calculateEpsilon(variationRatio, sampleCount) > targetRatio) sampleCount += 1;
  return sampleCount;
}

/** Returns null below 2 values. */
export function calculateAccuracy(
  valuesMs: readonly number[],
  targetRatio: number,
): Accuracy | null {
  if (!(targetRatio > 0)) throw new RangeError(`targetRatio is ${targetRatio}; it must exceed 0`);
  const { sampleCount, meanMs, standardDeviationMs } = calculateMoments(valuesMs);
  if (standardDeviationMs === null) return null;
  const variationRatio = standardDeviationMs === 0 ? 0 : standardDeviationMs / meanMs;
  return {
    sampleCount,
    epsilonRatio: calculateEpsilon(variationRatio, sampleCount),
    requiredSampleCount: findRequiredSampleCount(variationRatio, targetRatio),
  };
}
