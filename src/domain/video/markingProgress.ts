import sumBy from 'lodash/sumBy';
import { getAllItems } from '../pagedList';
import { createReadyProgress } from '../recorder/progress';
import { getSequenceSteps } from '../recorder/recording';
import type { Progress } from '../recorder/schema';
import { findCycle, getNextCycleIndex } from '../study/appendTime';
import { memoizeByRevision } from '../study/memoizeByRevision';
import type { Revision, Step } from '../study/schema';
import { isMarkedEntry, listMarkedEntries, type MarkedEntry } from './marks';
import type { Cursor } from './schema';

export type Marking = {
  steps: Step[];
  /** The Recorder's state, on a timeline that begins with the video. */
  progress: Progress;
  /** True if the next mark of a step has to name the step that follows it, or close the cycle. */
  needsStepName: boolean;
};

/** If the cursor's step is gone, the step after the cycle's finished ones. Undefined if none is. */
function findRunningStep(
  steps: readonly Step[],
  cursor: Cursor,
  cycleEntries: readonly MarkedEntry[],
): Step | undefined {
  const isFinished = ({ id }: Step): boolean =>
    cycleEntries.some(({ stepId, endMs }) => stepId === id && endMs <= cursor.startMs);
  return steps.find(({ id }) => id === cursor.stepId) ?? steps[steps.findLastIndex(isFinished) + 1];
}

/**
 * The step and the cycle of the next time. Edits since the last mark can have removed the cursor's
 * step, deleted its cycle or filled its cell, and a mark must replace no time.
 */
function resolveCell(
  revision: Revision,
  steps: readonly Step[],
  cursor: Cursor,
): Pick<Progress, 'currentStepIndex' | 'cycleIndex'> {
  const cycle = findCycle(revision, cursor.cycleIndex);
  const entries = cycle
    ? getAllItems(revision.timeEntries).filter(({ cycleId }) => cycleId === cycle.id)
    : [];
  const markedEntries = entries.filter(isMarkedEntry);
  const step = findRunningStep(steps, cursor, markedEntries);
  if (!step) return { currentStepIndex: 0, cycleIndex: getNextCycleIndex(revision) };
  const isCellFilled = entries.some(
    ({ stepId, kind, deleted }) => stepId === step.id && kind !== 'special' && !deleted,
  );
  const continuesCycle = !cycle?.deleted && markedEntries.length > 0 && !isCellFilled;
  return {
    currentStepIndex: steps.indexOf(step),
    cycleIndex: continuesCycle ? cursor.cycleIndex : getNextCycleIndex(revision),
  };
}

function readClock(revision: Revision, { startMs, interruptedAtMs }: Cursor): Partial<Progress> {
  const interruptions = listMarkedEntries(revision).filter(({ endMs }) => endMs > startMs);
  const segmentStartedAtMs = interruptedAtMs ?? interruptions.at(-1)?.endMs ?? startMs;
  const interruptedMs = sumBy(interruptions, (entry) => entry.endMs - entry.startMs);
  return {
    phase: interruptedAtMs === undefined ? 'running' : 'interrupted',
    stepStartedAtMs: startMs,
    segmentStartedAtMs,
    accumulatedMs: segmentStartedAtMs - startMs - interruptedMs,
  };
}

/** Derived from the cursor and the entries, so it follows every edit that is made elsewhere. */
export const getMarking = memoizeByRevision((revision): Marking => {
  const steps = getSequenceSteps('video', revision);
  const cursor = revision.video?.cursor;
  if (!cursor || steps.length === 0) {
    const progress = createReadyProgress(getNextCycleIndex(revision));
    return { steps, progress, needsStepName: steps.length === 0 };
  }
  const progress = {
    ...createReadyProgress(cursor.cycleIndex),
    ...resolveCell(revision, steps, cursor),
    ...readClock(revision, cursor),
  };
  const needsStepName =
    progress.phase === 'running' &&
    progress.currentStepIndex === steps.length - 1 &&
    cursor.cycleIndex === cursor.namingCycleIndex;
  return { steps, progress, needsStepName };
});
