import sortedIndexBy from 'lodash/sortedIndexBy';
import type { Interval } from './intervals';

/** A failure or an hourly stop. With `repeatAfterMs`, it recurs that long after each of its ends. */
export type Downtime = Interval & { repeatAfterMs?: number };

/**
 * A ring buffer of an element's latest part-count stops, in time order. Arrivals lag departures by
 * at most the element's slot count, so no cursor needs more entries than that.
 */
export type PartStopLog = {
  readonly size: number;
  readonly startsMs: number[];
  readonly durationsMs: number[];
  /** Stop n, counted from 0, is at index n % size. */
  stopCount: number;
};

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
  readonly partStops: PartStopLog;
  skippedPartStopCount: number;
};

export function logPartStop(log: PartStopLog, startMs: number, durationMs: number): void {
  const index = log.stopCount % log.size;
  log.startsMs[index] = startMs;
  log.durationsMs[index] = durationMs;
  log.stopCount += 1;
}

function getSortKey(downtime: Downtime): number {
  return -downtime.startMs;
}

function insertDowntime(pending: Downtime[], downtime: Downtime): void {
  pending.splice(sortedIndexBy(pending, downtime, getSortKey), 0, downtime);
}

/** Sets `upUntilMs` to the start of the next downtime. Must follow each `logPartStop`. */
export function updateUpUntil(cursor: DowntimeCursor): void {
  const { pending, partStops, skippedPartStopCount } = cursor;
  cursor.upUntilMs = pending[pending.length - 1].startMs;
  if (skippedPartStopCount === partStops.stopCount) return;
  const partStopStartMs = partStops.startsMs[skippedPartStopCount % partStops.size];
  if (partStopStartMs < cursor.upUntilMs) cursor.upUntilMs = partStopStartMs;
}

export function createDowntimeCursor(
  downtimes: readonly Downtime[],
  partStops: PartStopLog,
  periodMs: number,
): DowntimeCursor {
  // No cursor advances past the period, so this sentinel keeps `pending` from becoming empty.
  const pending = [{ startMs: periodMs + 1, durationMs: 0 }];
  for (const downtime of downtimes) insertDowntime(pending, downtime);
  const upUntilMs = pending[pending.length - 1].startMs;
  return { upFromMs: 0, upUntilMs, downtimeMs: 0, pending, partStops, skippedPartStopCount: 0 };
}

/** Removes the downtime that begins at `upUntilMs` and returns its duration. */
function takeNextDurationMs(cursor: DowntimeCursor): number {
  const { pending, partStops } = cursor;
  if (pending[pending.length - 1].startMs > cursor.upUntilMs) {
    return partStops.durationsMs[cursor.skippedPartStopCount++ % partStops.size];
  }
  const { startMs, durationMs, repeatAfterMs } = pending.pop()!;
  if (repeatAfterMs !== undefined) {
    const nextStartMs = startMs + durationMs + repeatAfterMs;
    insertDowntime(pending, { startMs: nextStartMs, durationMs, repeatAfterMs });
  }
  return durationMs;
}

/** Advances past the downtime that begins at `upUntilMs`. */
export function skipDowntime(cursor: DowntimeCursor): void {
  const { upFromMs, upUntilMs: startMs } = cursor;
  const endMs = startMs + takeNextDurationMs(cursor);
  if (endMs > upFromMs) {
    cursor.downtimeMs += endMs - (startMs > upFromMs ? startMs : upFromMs);
    cursor.upFromMs = endMs;
  }
  updateUpUntil(cursor);
}
