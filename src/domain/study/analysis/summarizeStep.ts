import { getMethodValueMs, type Statistics } from '../../statistics/calculateStatistics';
import type { Method } from '../schema';
import type { StepTimes } from './collectTimes';

export type StepSummary = StepTimes & {
  /** Over all undeleted times, whatever the method. Null without times. */
  statistics: Statistics | null;
  /** The statistic that the method chooses. Null without times. */
  valueMs: number | null;
  /** The outliers that the method leaves out: 0 unless it is 'iqr'. */
  removedCount: number;
  /** Occurrences per cycle, from the step's frequency. */
  frequencyRatio: number;
  /** `timed / (timed + skipped)`. */
  performedRatio: number;
  /** `valueMs * frequencyRatio * performedRatio`: the step's part of the real cycle time. */
  contributionMs: number;
  /** The step's rating, or 100 for a machine step. */
  appliedRatingPercent: number;
  /** `contributionMs` at `appliedRatingPercent`. */
  basicTimeMs: number;
};

export function summarizeStep(
  stepTimes: StepTimes,
  statistics: Statistics | null,
  method: Method,
): StepSummary {
  const { step, valuesMs, skippedCount } = stepTimes;
  const valueMs = statistics && getMethodValueMs(statistics, method);
  const frequencyRatio = step.frequency.occurrenceCount / step.frequency.cycleCount;
  const performedRatio =
    skippedCount === 0 ? 1 : valuesMs.length / (valuesMs.length + skippedCount);
  const contributionMs = (valueMs ?? 0) * frequencyRatio * performedRatio;
  const appliedRatingPercent = step.isMachine ? 100 : step.ratingPercent;
  return {
    ...stepTimes,
    statistics,
    valueMs,
    removedCount: method === 'iqr' && statistics ? statistics.outlierCount : 0,
    frequencyRatio,
    performedRatio,
    contributionMs,
    appliedRatingPercent,
    basicTimeMs: contributionMs * (appliedRatingPercent / 100),
  };
}
