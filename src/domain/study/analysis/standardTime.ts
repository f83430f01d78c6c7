import sumBy from 'lodash/sumBy';
import { MS_PER_HOUR } from '../../numbers/units';
import type { Revision, ValueClass } from '../schema';
import type { StepSummary } from './summarizeStep';

export type ValueClassKey = ValueClass | 'unclassified';

export type StandardTime = {
  /** The steps' ratings, weighted by their contributions. */
  meanRatingPercent: number;
  basicTimeMs: number;
  allowanceMs: number;
  recoveryMs: number;
  /** Basic time, allowance and recovery of one cycle. */
  timePerCycleMs: number;
  timePerUnitMs: number;
  /** Null if the time per unit is 0. */
  partsPerHour: number | null;
  basicTimeMsByValueClass: Record<ValueClassKey, number>;
};

export function calculateStandardTime(
  steps: readonly StepSummary[],
  { allowancePercent, recoveryPercent, partsPerCycle }: Revision,
): StandardTime {
  const realCycleMs = sumBy(steps, (step) => step.contributionMs);
  const basicTimeMs = sumBy(steps, (step) => step.basicTimeMs);
  const allowanceMs = (basicTimeMs * allowancePercent) / 100;
  const recoveryMs = (basicTimeMs * recoveryPercent) / 100;
  const timePerCycleMs = basicTimeMs + allowanceMs + recoveryMs;
  const timePerUnitMs = timePerCycleMs / partsPerCycle;
  const basicTimeMsByValueClass = { valueAdding: 0, necessary: 0, waste: 0, unclassified: 0 };
  for (const summary of steps) {
    basicTimeMsByValueClass[summary.step.valueClass ?? 'unclassified'] += summary.basicTimeMs;
  }
  return {
    meanRatingPercent: realCycleMs > 0 ? (basicTimeMs / realCycleMs) * 100 : 100,
    basicTimeMs,
    allowanceMs,
    recoveryMs,
    timePerCycleMs,
    timePerUnitMs,
    partsPerHour: timePerUnitMs > 0 ? MS_PER_HOUR / timePerUnitMs : null,
    basicTimeMsByValueClass,
  };
}
