import sortBy from 'lodash/sortBy';

/** The half-open time range [startMs, startMs + durationMs). */
export type Interval = { startMs: number; durationMs: number };

/** Returns the union of `intervals` within [0, periodMs), sorted and without empty intervals. */
export function mergeIntervals(intervals: readonly Interval[], periodMs: number): Interval[] {
  const union: Interval[] = [];
  for (const { startMs, durationMs } of sortBy(intervals, 'startMs')) {
    const endMs = Math.min(startMs + durationMs, periodMs);
    const last = union.at(-1);
    if (last && startMs <= last.startMs + last.durationMs) {
      last.durationMs = Math.max(last.durationMs, endMs - last.startMs);
    } else if (endMs > startMs) {
      union.push({ startMs, durationMs: endMs - startMs });
    }
  }
  return union;
}
