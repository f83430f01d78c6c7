import sortedIndexBy from 'lodash/sortedIndexBy';
import type { Interval } from './intervals';

/** A failure or a stop. With `repeatAfterMs`, it recurs that long after each of its ends. */
export type Downtime = Interval & { repeatAfterMs?: number };

/**
 * A forward-only position in an element's downtimes. The element is up over
 * [upFromMs, upUntilMs), and there its uptime is the simulation time less `downtimeMs`.
 */
export type DowntimeCursor = {
  upFromMs: number;
  upUntilMs: number;
  /** The total downtime before `upFromMs`, with overlaps counted once. */
  downtimeMs: number;
  /** Latest start first, so that the next downtime is popped from the end. */
  readonly pending: Downtime[];
};

function getSortKey(downtime: Downtime): number {
  return -downtime.startMs;
}

export function addDowntime(cursor: DowntimeCursor, downtime: Downtime): void {
  const { pending } = cursor;
  pending.splice(sortedIndexBy(pending, downtime, getSortKey), 0, downtime);
  cursor.upUntilMs = pending[pending.length - 1].startMs;
}

export function createDowntimeCursor(
  downtimes: readonly Downtime[],
  periodMs: number,
): DowntimeCursor {
  const cursor = { upFromMs: 0, upUntilMs: 0, downtimeMs: 0, pending: [] };
  // No cursor advances past the period, so this sentinel keeps `pending` from becoming empty.
  addDowntime(cursor, { startMs: periodMs + 1, durationMs: 0 });
  for (const downtime of downtimes) addDowntime(cursor, downtime);
  return cursor;
}

/** Advances past the downtime that begins at `upUntilMs`. */
export function skipDowntime(cursor: DowntimeCursor): void {
  const { pending, upFromMs } = cursor;
  const { startMs, durationMs, repeatAfterMs } = pending.pop()!;
  const endMs = startMs + durationMs;
  if (endMs > upFromMs) {
    cursor.downtimeMs += startMs > upFromMs ? durationMs : endMs - upFromMs;
    cursor.upFromMs = endMs;
  }
  cursor.upUntilMs = pending[pending.length - 1].startMs;
  if (repeatAfterMs !== undefined) {
    addDowntime(cursor, { startMs: endMs + repeatAfterMs, durationMs, repeatAfterMs });
  }
}
