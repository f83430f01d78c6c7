import { findLastItem } from '../pagedList';
import { appendTime, findCycle, getNextCycleIndex, getTimeKind } from '../study/appendTime';
import type { Revision, StudyMode, UnfinishedMeasurement } from '../study/schema';

function isCellAvailable(
  revision: Revision,
  { cycleIndex, stepId }: UnfinishedMeasurement,
): boolean {
  const cycle = findCycle(revision, cycleIndex);
  if (!cycle) return cycleIndex >= getNextCycleIndex(revision);
  const occupyingEntry = findLastItem(
    revision.timeEntries,
    (entry) =>
      entry.cycleId === cycle.id &&
      entry.stepId === stepId &&
      entry.kind !== 'special' &&
      !entry.deleted,
  );
  return !cycle.deleted && !occupyingEntry;
}

export function discardUnfinishedMeasurement(revision: Revision): Revision {
  return { ...revision, unfinishedMeasurement: undefined };
}

/** Stores the measurement in its cycle, or in a new one if its cell was filled in the meantime. */
export function keepUnfinishedMeasurement(
  revision: Revision,
  mode: StudyMode,
  createId: () => string,
): Revision {
  const measurement = revision.unfinishedMeasurement;
  if (!measurement) return revision;
  const { cycleIndex, ...entry } = measurement;
  return appendTime(
    discardUnfinishedMeasurement(revision),
    isCellAvailable(revision, measurement) ? cycleIndex : getNextCycleIndex(revision),
    { ...entry, kind: getTimeKind(mode) },
    createId,
  );
}
