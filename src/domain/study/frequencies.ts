import max from 'lodash/max';
import { collectTimes, type StepTimes } from './analysis/collectTimes';
import type { Revision, Step } from './schema';
import { getActiveSteps, isRareStep } from './study';

export type FrequencyProposal = { step: Step; timeCount: number; frequency: Step['frequency'] }[];

function isSameRate(left: Step['frequency'], right: Step['frequency']): boolean {
  return left.occurrenceCount * right.cycleCount === right.occurrenceCount * left.cycleCount;
}

/** A skip mark already reduces the step's contribution, so the frequency must not do so again. */
function countObservations({ entries, skippedCount }: StepTimes): number {
  return entries.length + skippedCount;
}

/**
 * For a step timer study whose steps have unequal counts: each timed step's count, in as many
 * cycles as the most frequent step has. Null if the counts are equal or already applied.
 */
export function proposeFrequencies(revision: Revision): FrequencyProposal | null {
  const timedSteps = collectTimes(revision).steps.filter(({ entries }) => entries.length > 0);
  const counts = timedSteps.map(countObservations);
  const cycleCount = max(counts) ?? 0;
  if (counts.every((count) => count === cycleCount)) return null;
  const proposal = timedSteps.map(({ step, entries }, index) => ({
    step,
    timeCount: entries.length,
    frequency:
      counts[index] === cycleCount
        ? { occurrenceCount: 1, cycleCount: 1 }
        : { occurrenceCount: counts[index], cycleCount },
  }));
  const isApplied = proposal.every(({ step, frequency }) => isSameRate(step.frequency, frequency));
  return isApplied ? null : proposal;
}

export function applyFrequencies(revision: Revision, proposal: FrequencyProposal): Revision {
  const frequencyByStepId = new Map(proposal.map(({ step, frequency }) => [step.id, frequency]));
  const steps = revision.steps.map((step) => ({
    ...step,
    frequency: frequencyByStepId.get(step.id) ?? step.frequency,
  }));
  return { ...revision, steps };
}

/** A cycle needs a step that occurs every time, so the last such step cannot become rare. */
export function isFrequencyAllowed(revision: Revision, changedStep: Step): boolean {
  return getActiveSteps(revision).some(
    (step) => !isRareStep(step.id === changedStep.id ? changedStep : step),
  );
}
