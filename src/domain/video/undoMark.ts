import { createListFromPages, findLastItem, getAllItems, type PagedList } from '../pagedList';
import type { Revision } from '../study/schema';
import { getCursor, listMarkedEntries, updateVideo, type MarkedEntry } from './marks';

/** The entry that the last mark ended. Undefined if it ended none: a start or an interruption's. */
export function findUndoneEntry(revision: Revision): MarkedEntry | undefined {
  const { startMs, interruptedAtMs } = getCursor(revision);
  const entry = listMarkedEntries(revision).at(-1);
  return interruptedAtMs === undefined && entry && entry.endMs >= startMs ? entry : undefined;
}

/** True if removing `entry` would also discard something that the user entered for it. */
export function hasUserInput({ measuredDurationMs, note, reason }: MarkedEntry): boolean {
  return measuredDurationMs !== undefined || note !== undefined || reason !== undefined;
}

function removeItem<Item extends { id: string }>(
  list: PagedList<Item>,
  itemId: string | undefined,
): PagedList<Item> {
  const pages = list.pages.map((page) =>
    page.some(({ id }) => id === itemId) ? page.filter(({ id }) => id !== itemId) : page,
  );
  return createListFromPages(pages.filter((page) => page.length > 0));
}

function removeEntry(revision: Revision, { id, cycleId }: MarkedEntry): Revision {
  const timeEntries = removeItem(revision.timeEntries, id);
  const isCycleUsed = getAllItems(timeEntries).some((entry) => entry.cycleId === cycleId);
  const cycles = isCycleUsed ? revision.cycles : removeItem(revision.cycles, cycleId);
  return { ...revision, timeEntries, cycles };
}

/** Removes the running step if the last mark named it. */
function removeNamedStep(revision: Revision): Revision {
  const { stepId, cycleIndex, namingCycleIndex } = getCursor(revision);
  const isUsed = getAllItems(revision.timeEntries).some((entry) => entry.stepId === stepId);
  const isLastStep = revision.steps.findLast(({ deleted }) => !deleted)?.id === stepId;
  if (cycleIndex !== namingCycleIndex || isUsed || !isLastStep) return revision;
  return { ...revision, steps: revision.steps.filter(({ id }) => id !== stepId) };
}

/** Removes the last mark. It needs no history, so it works after a restart and back to the start. */
export function undoMark(revision: Revision): Revision {
  const cursor = getCursor(revision);
  if (cursor.interruptedAtMs !== undefined) {
    return updateVideo(revision, { cursor: { ...cursor, interruptedAtMs: undefined } });
  }
  const entry = findUndoneEntry(revision);
  if (!entry) return updateVideo(removeNamedStep(revision), { cursor: undefined });

  const { startMs, endMs, stepId = cursor.stepId, cycleId } = entry;
  if (endMs > cursor.startMs) {
    const interruptedCursor = { ...cursor, interruptedAtMs: startMs };
    return updateVideo(removeEntry(revision, entry), { cursor: interruptedCursor });
  }
  const cycle = findLastItem(revision.cycles, ({ id }) => id === cycleId);
  return updateVideo(removeEntry(removeNamedStep(revision), entry), {
    cursor: { ...cursor, stepId, startMs, cycleIndex: cycle?.index ?? cursor.cycleIndex },
  });
}
