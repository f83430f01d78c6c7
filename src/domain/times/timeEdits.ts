import { appendItem, getAllItems, updateItems } from '../pagedList';
import { appendTime, getNextCycleIndex, getTimeKind, type NewTimeEntry } from '../study/appendTime';
import type { Revision, StudyMode, TimeEntry } from '../study/schema';
import { getActiveSteps } from '../study/study';

export type TimeChanges = Pick<TimeEntry, 'durationMs' | 'note' | 'reason'>;

/** A grid cell, or without `cycleId` a step's times outside cycles. */
export type CellAddress = { stepId: string; cycleId?: string };

export type TypedTime = { stepId: string; durationMs: number };

function occupiesCell(entry: TimeEntry): boolean {
  return !entry.deleted && entry.kind !== 'special' && entry.cycleId !== undefined;
}

/** True if both entries are undeleted values of the same step and cycle. */
function isCellConflict(first: TimeEntry, second: TimeEntry): boolean {
  return (
    first.cycleId === second.cycleId &&
    first.stepId === second.stepId &&
    first.id !== second.id &&
    occupiesCell(first) &&
    occupiesCell(second)
  );
}

/**
 * Replaces the entry with the ID of `entry`. Any other entry in its cell is soft-deleted, so a cell
 * never holds two values. A value of a removed step stays deleted until the step is restored.
 */
export function putTimeEntry(revision: Revision, entry: TimeEntry): Revision {
  const isStepRemoved = revision.steps.some(({ id, deleted }) => deleted && id === entry.stepId);
  const storedEntry =
    isStepRemoved && entry.kind !== 'special' ? { ...entry, deleted: true } : entry;
  const timeEntries = updateItems(revision.timeEntries, (other) => {
    if (other.id === entry.id) return storedEntry;
    return isCellConflict(other, storedEntry) ? { ...other, deleted: true } : other;
  });
  return { ...revision, timeEntries };
}

/** A measured entry keeps its first duration in `measuredDurationMs` for as long as it differs. */
export function applyTimeChanges(entry: TimeEntry, changes: TimeChanges): TimeEntry {
  const measuredDurationMs = entry.measuredDurationMs ?? entry.durationMs;
  const isCorrected = !entry.isTyped && changes.durationMs !== measuredDurationMs;
  return {
    ...entry,
    ...changes,
    measuredDurationMs: isCorrected ? measuredDurationMs : undefined,
  };
}

/** The inverse of turning a time into a special time. Undefined if its cell is taken or gone. */
export function convertToCellTime(
  revision: Revision,
  mode: StudyMode,
  entry: TimeEntry,
): TimeEntry | undefined {
  const cellEntry = { ...entry, kind: getTimeKind(mode), reason: undefined };
  const isCellFree =
    occupiesCell(cellEntry) &&
    getActiveSteps(revision).some(({ id }) => id === entry.stepId) &&
    !getAllItems(revision.timeEntries).some((other) => isCellConflict(other, cellEntry));
  return isCellFree ? cellEntry : undefined;
}

/** The result belongs to no cycle, because a rare step can occur more than once in one. */
export function convertToRareStepTime(entry: TimeEntry, stepId: string): TimeEntry {
  return { ...entry, kind: 'step', stepId, cycleId: undefined, reason: undefined };
}

export function setCycleDeleted(revision: Revision, cycleId: string, deleted: boolean): Revision {
  const cycles = updateItems(revision.cycles, (cycle) =>
    cycle.id === cycleId ? { ...cycle, deleted } : cycle,
  );
  return { ...revision, cycles };
}

function createTypedFields(mode: StudyMode, { stepId, durationMs }: TypedTime): NewTimeEntry {
  return { stepId, kind: getTimeKind(mode), durationMs, startMs: 0, isTyped: true };
}

function addTimeEntry(revision: Revision, entry: TimeEntry): Revision {
  return putTimeEntry({ ...revision, timeEntries: appendItem(revision.timeEntries, entry) }, entry);
}

/** Adds a typed time at `address`. It replaces what the cell held, such as a skip mark. */
export function addTypedTime(
  revision: Revision,
  mode: StudyMode,
  { cycleId, note, ...time }: CellAddress & TypedTime & Pick<TimeEntry, 'note'>,
  createId: () => string,
): Revision {
  const entry = { id: createId(), cycleId, ...createTypedFields(mode, time), note, deleted: false };
  return addTimeEntry(revision, entry);
}

/** Marks the step as not performed in the cycle. */
export function addSkipMark(
  revision: Revision,
  address: Required<CellAddress>,
  createId: () => string,
): Revision {
  const fields = { kind: 'skipped', durationMs: 0, startMs: 0, deleted: false } as const;
  return addTimeEntry(revision, { id: createId(), ...address, ...fields });
}

/** Adds a cycle after the last one. A step that `times` omits has a missing time in it. */
export function addTypedCycle(
  revision: Revision,
  mode: StudyMode,
  times: readonly TypedTime[],
  createId: () => string,
): Revision {
  const cycleIndex = getNextCycleIndex(revision);
  return times.reduce(
    (result, time) => appendTime(result, cycleIndex, createTypedFields(mode, time), createId),
    revision,
  );
}
