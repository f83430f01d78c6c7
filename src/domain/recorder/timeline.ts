import type { Timestamp } from './journal';
import type { Recording } from './schema';

type ClockAnchor = NonNullable<Recording['clockAnchor']>;

/** Monotonic while the clock ID is unchanged; after a reboot only the epoch time is comparable. */
export function getElapsedMs(from: Timestamp, to: Timestamp): number {
  const field = from.clockId === to.clockId ? 'monotonicMs' : 'epochMs';
  return Math.round(to[field]) - Math.round(from[field]);
}

/** Moves the anchor to `timestamp`. The timeline never runs backwards. */
export function advanceAnchor(anchor: ClockAnchor | undefined, timestamp: Timestamp): ClockAnchor {
  if (!anchor) return { timestamp, atMs: 0 };
  const elapsedMs = getElapsedMs(anchor.timestamp, timestamp);
  // A key event can be journaled after a later tap. Anchoring on it would count the overlap twice.
  if (elapsedMs < 0 && anchor.timestamp.clockId === timestamp.clockId) return anchor;
  return { timestamp, atMs: anchor.atMs + Math.max(0, elapsedMs) };
}
