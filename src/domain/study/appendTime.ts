import { appendItem, findLastItem, getAllItems } from '../pagedList';
import type { Cycle, Revision, StudyMode, TimeEntry } from './schema';

export type NewTimeEntry = Omit<TimeEntry, 'id' | 'cycleId' | 'deleted'>;

export function getTimeKind(mode: StudyMode): 'lap' | 'step' {
  return mode === 'simple' ? 'lap' : 'step';
}

export function findCycle(revision: Revision, cycleIndex: number): Cycle | undefined {
  const cycle = findLastItem(revision.cycles, ({ index }) => index <= cycleIndex);
  return cycle?.index === cycleIndex ? cycle : undefined;
}

/** Appends `entry` to the cycle at `cycleIndex`, which either exists or follows the last one. */
export function appendTime(
  revision: Revision,
  cycleIndex: number,
  entry: NewTimeEntry,
  createId: () => string,
): Revision {
  const existingCycle = findCycle(revision, cycleIndex);
  const cycle = existingCycle ?? { id: createId(), index: cycleIndex, deleted: false };
  const timeEntry = { id: createId(), cycleId: cycle.id, ...entry, deleted: false };
  return {
    ...revision,
    cycles: existingCycle ? revision.cycles : appendItem(revision.cycles, cycle),
    timeEntries: appendItem(revision.timeEntries, timeEntry),
  };
}

/** The index of the next new cycle. A last cycle that holds only special times is still unused. */
export function getNextCycleIndex(revision: Revision): number {
  const lastCycle = findLastItem(revision.cycles, () => true);
  if (!lastCycle) return 0;
  const isUsed =
    lastCycle.deleted ||
    getAllItems(revision.timeEntries).some(
      ({ cycleId, kind }) => cycleId === lastCycle.id && kind !== 'special',
    );
  return isUsed ? lastCycle.index + 1 : lastCycle.index;
}
