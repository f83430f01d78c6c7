import clamp from 'lodash/clamp';
import { getAllItems } from '../pagedList';
import type { RecordedTimeRow } from '../recorder/recordedTimes';
import type { Revision } from '../study/schema';
import { listMarkedEntries, type MarkedEntry } from './marks';

/** A marked time on the timeline. `isDeleted` covers the deletion of its cycle too. */
export type Segment = RecordedTimeRow & {
  entry: MarkedEntry;
  stepIndex: number;
  isDeleted: boolean;
};

export type TimelineWindow = { startMs: number; lengthMs: number };

const MAX_WINDOW_LENGTH_MS = 60_000;

/** In drawing order: an interruption follows the step that contains it. */
export function listSegments(revision: Revision): Segment[] {
  const cycles = new Map(getAllItems(revision.cycles).map((cycle) => [cycle.id, cycle]));
  const stepIndexById = new Map(revision.steps.map(({ id }, index) => [id, index]));
  const entries = listMarkedEntries(revision).filter(({ startMs, endMs }) => endMs > startMs);
  entries.sort((first, second) => first.startMs - second.startMs || second.endMs - first.endMs);
  let cycleNumber = 1;
  return entries.map((entry) => {
    const cycle = cycles.get(entry.cycleId ?? '');
    // A time of a rare step belongs to no cycle, and is shown with the one in which it occurred.
    if (cycle) cycleNumber = cycle.index + 1;
    const stepIndex = stepIndexById.get(entry.stepId ?? '') ?? 0;
    const stepName = revision.steps[stepIndex]?.name ?? '';
    const isDeleted = entry.deleted || cycle?.deleted === true;
    return { entry, cycleNumber, stepName, stepIndex, isDeleted };
  });
}

/** The innermost segment that the frame at `positionMs` belongs to. */
export function findSegmentAt(
  segments: readonly Segment[],
  positionMs: number,
): Segment | undefined {
  return segments.findLast(({ entry }) => entry.startMs <= positionMs && positionMs < entry.endMs);
}

/** A short video fits whole. On a long one the window pages, with `positionMs` in its middle half. */
export function getTimelineWindow(positionMs: number, durationMs: number): TimelineWindow {
  const lengthMs = Math.min(durationMs, MAX_WINDOW_LENGTH_MS);
  const pageMs = MAX_WINDOW_LENGTH_MS / 2;
  const startMs = (Math.round(positionMs / pageMs) - 1) * pageMs;
  return { startMs: clamp(startMs, 0, durationMs - lengthMs), lengthMs };
}
