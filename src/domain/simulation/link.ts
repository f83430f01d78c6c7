import {
  createDowntimeCursor,
  logPartStop,
  skipDowntime,
  updateUpUntil,
  type DowntimeCursor,
} from './downtimeCursor';
import { createStage, type Stage } from './stage';

/**
 * The transfer point between two neighbouring stages. Its transfers happen in time order, so it
 * has its own forward-only cursor into the downtimes of each.
 */
export type Link = {
  readonly sender: Stage;
  readonly receiver: Stage;
  readonly senderCursor: DowntimeCursor;
  readonly receiverCursor: DowntimeCursor;
  previous: Link | undefined;
  next: Link | undefined;
  /** Both stages are up over [openFromMs, openUntilMs), which ends with the period at the latest. */
  openFromMs: number;
  openUntilMs: number;
  /** Each cursor's `downtimeMs`, cached for the hot loop. */
  senderDowntimeMs: number;
  receiverDowntimeMs: number;
};

function readCursors(link: Link): void {
  const { senderCursor, receiverCursor } = link;
  link.openFromMs = Math.max(senderCursor.upFromMs, receiverCursor.upFromMs);
  link.openUntilMs = Math.min(senderCursor.upUntilMs, receiverCursor.upUntilMs);
  link.senderDowntimeMs = senderCursor.downtimeMs;
  link.receiverDowntimeMs = receiverCursor.downtimeMs;
}

/**
 * Links `stages` between a source that always has a part and a sink that always accepts one.
 * Link n leads into stage n, and link n + 1 out of it.
 */
export function createLinks(stages: readonly Stage[], periodMs: number): Link[] {
  const createEndStage = (): Stage =>
    createStage({ type: 'conveyor', slotCount: 1, transportMs: 0, stops: [] }, []);
  const links: Link[] = [];
  for (const receiver of [...stages, createEndStage()]) {
    const previous = links.at(-1);
    const sender = previous?.receiver ?? createEndStage();
    const link: Link = {
      sender,
      receiver,
      senderCursor: createDowntimeCursor(sender.scheduledDowntimes, sender.partStopLog, periodMs),
      receiverCursor: createDowntimeCursor(
        receiver.scheduledDowntimes,
        receiver.partStopLog,
        periodMs,
      ),
      previous,
      next: undefined,
      openFromMs: 0,
      openUntilMs: 0,
      senderDowntimeMs: 0,
      receiverDowntimeMs: 0,
    };
    readCursors(link);
    if (previous) previous.next = link;
    links.push(link);
  }
  return links;
}

/** Advances past the downtime that begins at `openUntilMs`. */
export function skipNextDowntime(link: Link): void {
  const { senderCursor, receiverCursor } = link;
  skipDowntime(senderCursor.upUntilMs === link.openUntilMs ? senderCursor : receiverCursor);
  readCursors(link);
}

/** Takes the sender of `link` down, for its departures and its arrivals. */
export function stopSender(link: Link, startMs: number, durationMs: number): void {
  const inlet = link.previous!;
  logPartStop(link.sender.partStopLog, startMs, durationMs);
  updateUpUntil(link.senderCursor);
  updateUpUntil(inlet.receiverCursor);
  readCursors(link);
  readCursors(inlet);
}
