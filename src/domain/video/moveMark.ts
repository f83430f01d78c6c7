import sumBy from 'lodash/sumBy';
import { updateItems } from '../pagedList';
import type { Revision, TimeEntry } from '../study/schema';
import { applyTimeChanges } from '../times/timeEdits';
import {
  isMarkedEntry,
  listMarkedEntries,
  listMarks,
  MarkOrderError,
  updateVideo,
  type MarkedEntry,
} from './marks';

function assertBetweenNeighbors(revision: Revision, fromMs: number, toMs: number): void {
  const marksMs = listMarks(revision);
  const previousMs = marksMs.findLast((markMs) => markMs < fromMs) ?? -Infinity;
  const nextMs = marksMs.find((markMs) => markMs > fromMs) ?? Infinity;
  if (toMs <= previousMs) throw new MarkOrderError('previous', previousMs, toMs);
  if (toMs >= nextMs) throw new MarkOrderError('next', nextMs, toMs);
}

/** A step's span contains those of its interruptions. */
function containsEntry(outer: MarkedEntry, inner: MarkedEntry): boolean {
  return inner.startMs >= outer.startMs && inner.endMs < outer.endMs;
}

/** A correction stays in force, and only the measured duration behind it changes. */
function addMeasuredTime(entry: TimeEntry, deltaMs: number): TimeEntry {
  const { durationMs, measuredDurationMs } = entry;
  if (measuredDurationMs === undefined) return { ...entry, durationMs: durationMs + deltaMs };
  const remeasuredEntry = { ...entry, measuredDurationMs: measuredDurationMs + deltaMs };
  return applyTimeChanges(remeasuredEntry, { durationMs });
}

/** Moves the mark at `fromMs`, and with it the times on both sides. Throws MarkOrderError. */
export function moveMark(revision: Revision, fromMs: number, toMs: number): Revision {
  assertBetweenNeighbors(revision, fromMs, toMs);
  const mapPosition = (positionMs: number): number => (positionMs === fromMs ? toMs : positionMs);
  const getSpanDeltaMs = ({ startMs, endMs }: MarkedEntry): number =>
    mapPosition(endMs) - endMs - (mapPosition(startMs) - startMs);
  const touchesMark = ({ startMs, endMs }: MarkedEntry): boolean =>
    startMs <= fromMs && fromMs <= endMs;

  const touchedEntries = listMarkedEntries(revision).filter(touchesMark);
  const timeEntries = updateItems(revision.timeEntries, (entry) => {
    if (!isMarkedEntry(entry) || !touchesMark(entry)) return entry;
    const interruptions = touchedEntries.filter((other) => containsEntry(entry, other));
    return {
      ...addMeasuredTime(entry, getSpanDeltaMs(entry) - sumBy(interruptions, getSpanDeltaMs)),
      startMs: mapPosition(entry.startMs),
      endMs: mapPosition(entry.endMs),
    };
  });

  const cursor = revision.video?.cursor;
  if (!cursor) return { ...revision, timeEntries };
  const startMs = mapPosition(cursor.startMs);
  const interruptedAtMs = cursor.interruptedAtMs === fromMs ? toMs : cursor.interruptedAtMs;
  return updateVideo(
    { ...revision, timeEntries },
    { cursor: { ...cursor, startMs, interruptedAtMs } },
  );
}
