export type Moments = {
  sampleCount: number;
  sumMs: number;
  meanMs: number;
  /** The sample standard deviation (n - 1), or null below 2 values. */
  standardDeviationMs: number | null;
};

/** Two passes, because a running sum of squares cancels badly on long, steady times. */
export function calculateMoments(valuesMs: ArrayLike<number>): Moments {
  const sampleCount = valuesMs.length;
  let sumMs = 0;
  for (let index = 0; index < sampleCount; index += 1) sumMs += valuesMs[index];
  const meanMs = sumMs / sampleCount;
  let squaredDeviationSum = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const deviationMs = valuesMs[index] - meanMs;
    squaredDeviationSum += deviationMs * deviationMs;
  }
  const standardDeviationMs =
    sampleCount < 2 ? null : Math.sqrt(squaredDeviationSum / (sampleCount - 1));
  return { sampleCount, sumMs, meanMs, standardDeviationMs };
}
