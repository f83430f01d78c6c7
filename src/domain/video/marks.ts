import { getAllItems } from '../pagedList';
import { memoizeByRevision } from '../study/memoizeByRevision';
import type { Revision, TimeEntry } from '../study/schema';
import type { Cursor, RevisionVideo } from './schema';

/** An entry that lies between two marks. It stays one when it is corrected or soft-deleted. */
export type MarkedEntry = TimeEntry & { endMs: number };

export class MarkOrderError extends Error {
  constructor(
    readonly side: 'previous' | 'next',
    readonly neighborMs: number,
    positionMs: number,
  ) {
    super(`positionMs ${positionMs} reaches the ${side} mark at ${neighborMs}`);
  }
}

export function isMarkedEntry(entry: TimeEntry): entry is MarkedEntry {
  return entry.endMs !== undefined;
}

/** In the order of marking. */
export const listMarkedEntries = memoizeByRevision((revision): readonly MarkedEntry[] =>
  getAllItems(revision.timeEntries).filter(isMarkedEntry),
);

/** The position of every mark, ascending and distinct. */
export const listMarks = memoizeByRevision((revision): readonly number[] => {
  const cursor = revision.video?.cursor;
  const positionsMs = new Set<number>();
  for (const { startMs, endMs } of listMarkedEntries(revision)) positionsMs.add(startMs).add(endMs);
  if (cursor) positionsMs.add(cursor.startMs).add(cursor.interruptedAtMs ?? cursor.startMs);
  return [...positionsMs].sort((first, second) => first - second);
});

export function updateVideo(revision: Revision, changes: Partial<RevisionVideo>): Revision {
  if (!revision.video) throw new Error(`Revision ${revision.id} has no video`);
  return { ...revision, video: { ...revision.video, ...changes } };
}

export function getCursor(revision: Revision): Cursor {
  const cursor = revision.video?.cursor;
  if (!cursor) throw new Error(`Revision ${revision.id} has no start mark`);
  return cursor;
}
