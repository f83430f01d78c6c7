import { getAllItems } from '../../pagedList';
import { memoizeByRevision } from '../memoizeByRevision';
import type { Cycle, Revision, Step, TimeEntry } from '../schema';
import { getActiveSteps, isRareStep } from '../study';

export type StepTimes = {
  step: Step;
  /** The step's undeleted times, in the order of creation. */
  entries: TimeEntry[];
  /** The durations of `entries`. */
  valuesMs: number[];
  skippedCount: number;
};

export type CycleTimes = {
  cycle: Cycle;
  /** The undeleted times and skip marks of active steps, rare ones included; no special times. */
  entries: TimeEntry[];
  /** Leaves out rare steps. */
  sumMs: number;
  /** Every step that is not rare is timed or skipped, and at least one of them is timed. */
  isComplete: boolean;
};

type RevisionTimes = {
  /** One per active step, in work order. */
  steps: StepTimes[];
  /** The undeleted cycles with at least one time, in ascending order. */
  cycles: CycleTimes[];
  specialEntries: TimeEntry[];
};

/** Calls `visit` with each undeleted entry that lies in no deleted cycle. */
function visitEntries(
  revision: Revision,
  cycles: readonly Cycle[],
  visit: (entry: TimeEntry, cyclePosition: number | undefined) => void,
): void {
  const positionByCycleId = new Map<string | undefined, number>();
  cycles.forEach(({ id }, position) => positionByCycleId.set(id, position));
  for (const page of revision.timeEntries.pages) {
    page.forEach((entry) => {
      const position = positionByCycleId.get(entry.cycleId);
      if (entry.deleted || (position !== undefined && cycles[position].deleted)) return;
      visit(entry, position);
    });
  }
}

/** `entriesByCycle` is parallel to `cycles`. Cycles without a time are left out. */
function createCycleTimes(
  cycles: readonly Cycle[],
  steps: readonly Step[],
  entriesByCycle: readonly (TimeEntry[] | undefined)[],
): CycleTimes[] {
  const regularSteps = steps.filter((step) => !isRareStep(step));
  const indexByStepId = new Map<string | undefined, number>(
    regularSteps.map(({ id }, index) => [id, index]),
  );
  // A step that once was rare can have several times in a cycle; it is counted once.
  const lastPositionByStep = new Int32Array(regularSteps.length).fill(-1);
  const cycleTimes: CycleTimes[] = [];
  entriesByCycle.forEach((entries = [], position) => {
    let sumMs = 0;
    let coveredStepCount = 0;
    let hasTime = false;
    let hasRegularTime = false;
    for (let index = 0; index < entries.length; index += 1) {
      const { stepId, kind, durationMs } = entries[index];
      const isTimed = kind !== 'skipped';
      hasTime ||= isTimed;
      const stepIndex = indexByStepId.get(stepId);
      if (stepIndex === undefined) continue;
      hasRegularTime ||= isTimed;
      if (isTimed) sumMs += durationMs;
      if (lastPositionByStep[stepIndex] !== position) coveredStepCount += 1;
      lastPositionByStep[stepIndex] = position;
    }
    const isComplete = hasRegularTime && coveredStepCount === regularSteps.length;
    if (hasTime) cycleTimes.push({ cycle: cycles[position], entries, sumMs, isComplete });
  });
  return cycleTimes;
}

/** Groups what counts by step and by cycle: no deleted time, deleted cycle or removed step. */
export const collectTimes = memoizeByRevision((revision): RevisionTimes => {
  const activeSteps = getActiveSteps(revision);
  const steps = activeSteps.map((step): StepTimes => ({
    step,
    entries: [],
    valuesMs: [],
    skippedCount: 0,
  }));
  const timesByStepId = new Map<string | undefined, StepTimes>(
    steps.map((stepTimes) => [stepTimes.step.id, stepTimes]),
  );
  const cycles = getAllItems(revision.cycles);
  const entriesByCycle = new Array<TimeEntry[] | undefined>(cycles.length).fill(undefined);
  const specialEntries: TimeEntry[] = [];

  visitEntries(revision, cycles, (entry, cyclePosition) => {
    if (entry.kind === 'special') {
      specialEntries.push(entry);
      return;
    }
    const stepTimes = timesByStepId.get(entry.stepId);
    if (!stepTimes) return;
    if (entry.kind === 'skipped') {
      stepTimes.skippedCount += 1;
    } else {
      stepTimes.entries.push(entry);
      stepTimes.valuesMs.push(entry.durationMs);
    }
    if (cyclePosition === undefined) return;
    const cycleEntries = entriesByCycle[cyclePosition];
    if (cycleEntries) cycleEntries.push(entry);
    else entriesByCycle[cyclePosition] = [entry];
  });

  return { steps, cycles: createCycleTimes(cycles, activeSteps, entriesByCycle), specialEntries };
});
