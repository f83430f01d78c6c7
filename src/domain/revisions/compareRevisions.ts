import type { StepSummary } from '../study/analysis/summarizeStep';
import type { Revision } from '../study/schema';
import { summarizeRevision, type SummaryOptions } from '../study/summarizeRevision';

export type DurationChange = {
  /** Null if the revision lacks the step or has no times for it. */
  oldMs: number | null;
  newMs: number | null;
  /** `newMs - oldMs`, with an absent step as 0. Null if a step exists without times. */
  deltaMs: number | null;
  /** `deltaMs / oldMs`. Null without a delta, or without a positive `oldMs`. */
  deltaRatio: number | null;
};

export type StepComparison = DurationChange & {
  key: string;
  name: string;
  /** Present if the step was renamed. */
  oldName?: string;
  status: 'kept' | 'added' | 'removed';
};

export type RevisionComparison = {
  /** In the new revision's order, followed by the removed steps. */
  steps: StepComparison[];
  /** Of the real cycle times. */
  total: DurationChange;
  /** True if a step has no times in one of the revisions, which leaves its total too low. */
  hasUntimedSteps: boolean;
};

/** `undefined` stands for an absent step, and `null` for one without times. */
function calculateChange(
  oldMs: number | null | undefined,
  newMs: number | null | undefined,
): DurationChange {
  const deltaMs = oldMs === null || newMs === null ? null : (newMs ?? 0) - (oldMs ?? 0);
  const deltaRatio = deltaMs !== null && oldMs ? deltaMs / oldMs : null;
  return { oldMs: oldMs ?? null, newMs: newMs ?? null, deltaMs, deltaRatio };
}

/** A step that was never performed contributes a known 0; one that was never observed gives null. */
function getContributionMs({ valueMs, skippedCount, contributionMs }: StepSummary): number | null {
  return valueMs === null && skippedCount === 0 ? null : contributionMs;
}

/**
 * Matches steps by key. A step's figure is its part of the real cycle time, which includes its
 * frequency, so that the steps' deltas add up to the total delta.
 */
export function compareRevisions(
  oldRevision: Revision,
  newRevision: Revision,
  options: SummaryOptions,
): RevisionComparison {
  const oldSummary = summarizeRevision(oldRevision, options);
  const newSummary = summarizeRevision(newRevision, options);
  const oldStepsByKey = new Map(oldSummary.steps.map((summary) => [summary.step.key, summary]));
  const newKeys = new Set(newSummary.steps.map(({ step }) => step.key));

  const presentSteps = newSummary.steps.map((summary): StepComparison => {
    const { key, name } = summary.step;
    const oldStep = oldStepsByKey.get(key);
    return {
      key,
      name,
      oldName: oldStep?.step.name === name ? undefined : oldStep?.step.name,
      status: oldStep ? 'kept' : 'added',
      ...calculateChange(oldStep && getContributionMs(oldStep), getContributionMs(summary)),
    };
  });
  const removedSteps = oldSummary.steps
    .filter(({ step }) => !newKeys.has(step.key))
    .map((summary): StepComparison => ({
      key: summary.step.key,
      name: summary.step.name,
      status: 'removed',
      ...calculateChange(getContributionMs(summary), undefined),
    }));

  const steps = [...presentSteps, ...removedSteps];
  return {
    steps,
    total: calculateChange(oldSummary.realCycleMs, newSummary.realCycleMs),
    hasUntimedSteps: steps.some(({ deltaMs }) => deltaMs === null),
  };
}
