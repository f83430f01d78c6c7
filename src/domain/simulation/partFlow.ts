/**
 * Parts keep their order and the oldest moves first, so a part's transfers depend on its
 * predecessors only. Each part therefore passes through the whole line before the next one
 * starts, and no event queue is needed.
 */
import { skipNextDowntime, stopSender, type Link } from './link';
import { scheduleHandling, takeDueStopsMs } from './stage';

/** The part in transit, which is in the sender of `link`. */
type PartFlow = {
  readonly periodMs: number;
  readonly firstLink: Link;
  link: Link;
  /** Counts from 1. */
  partNumber: number;
  slotIndex: number;
  arrivalMs: number;
  processedUptimeMs: number;
  releaseUptimeMs: number;
};

export function createPartFlow(firstLink: Link, periodMs: number): PartFlow {
  return {
    periodMs,
    firstLink,
    link: firstLink,
    partNumber: 1,
    slotIndex: 0,
    arrivalMs: 0,
    processedUptimeMs: 0,
    releaseUptimeMs: 0,
  };
}

/**
 * Performs at most `stepCount` steps, each of which transfers a part or skips a downtime.
 * Returns true once part `flow.partNumber` cannot enter the line within the period.
 *
 * This is the hot loop. An interpreter pays for each call and property access, so the usual path
 * calls nothing, not even Math.max, and keeps the part in local variables.
 */
export function advancePartFlow(flow: PartFlow, stepCount: number): boolean {
  const { firstLink, periodMs } = flow;
  let { link, partNumber, slotIndex, arrivalMs, processedUptimeMs, releaseUptimeMs } = flow;

  for (let remainingStepCount = stepCount; remainingStepCount > 0; remainingStepCount--) {
    const { sender, receiver, senderDowntimeMs, receiverDowntimeMs } = link;
    const receiverSlotIndex = partNumber % receiver.slotCount;
    const acceptMs = receiver.slotFreeUptimesMs[receiverSlotIndex] + receiverDowntimeMs;
    let transferMs = releaseUptimeMs + senderDowntimeMs;
    if (transferMs < acceptMs) transferMs = acceptMs;
    if (transferMs < link.openFromMs) transferMs = link.openFromMs;

    let nextLink: Link | undefined;
    if (transferMs < link.openUntilMs) {
      const departureUptimeMs = transferMs - senderDowntimeMs;
      sender.slotFreeUptimesMs[slotIndex] = departureUptimeMs;
      if (departureUptimeMs > processedUptimeMs) {
        sender.waitingMs += departureUptimeMs - processedUptimeMs;
      }
      if (partNumber === sender.nextStopPartNumber) {
        stopSender(link, transferMs, takeDueStopsMs(sender, partNumber));
      }
      nextLink = link.next;
    } else if (transferMs <= periodMs) {
      skipNextDowntime(link);
      continue;
    } else if (link === firstLink) {
      flow.partNumber = partNumber;
      return true;
    } else {
      // The part keeps its slot beyond the period, and no later part can overtake it.
      link.openFromMs = periodMs + 1;
      sender.slotFreeUptimesMs[slotIndex] = periodMs + 1;
      sender.remainingPartCount += 1;
      sender.remainingProcessedUptimesMs?.push(processedUptimeMs);
    }
    if (transferMs > arrivalMs) sender.observePart?.(arrivalMs, transferMs);

    if (nextLink) {
      slotIndex = receiverSlotIndex;
      arrivalMs = transferMs;
      processedUptimeMs = transferMs - receiverDowntimeMs + receiver.processingMs;
      releaseUptimeMs = receiver.hasHandling
        ? scheduleHandling(receiver, partNumber, processedUptimeMs)
        : processedUptimeMs;
      link = nextLink;
    } else {
      partNumber++;
      slotIndex = 0;
      releaseUptimeMs = 0;
      link = firstLink;
    }
  }

  Object.assign(flow, {
    link,
    partNumber,
    slotIndex,
    arrivalMs,
    processedUptimeMs,
    releaseUptimeMs,
  });
  return false;
}
