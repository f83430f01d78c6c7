/**
 * Parts keep their order and the oldest moves first, so a part's transfers depend on its
 * predecessors only. Each part therefore passes through the whole line before the next one
 * starts, and no event queue is needed.
 *
 * This is the hot loop. It compares with `>` because a call to Math.max costs an interpreter
 * several times as much.
 */
import { skipDowntime } from './downtimeCursor';
import { beginPartCountStops, createStage, type Stage } from './stage';

export type PartFlow = {
  readonly periodMs: number;
  /** A source that always has a part, the line's stages, and a sink that always accepts one. */
  readonly stages: readonly Stage[];
  /** The stage that holds the part in transit. */
  stageIndex: number;
};

export function createPartFlow(lineStages: readonly Stage[], periodMs: number): PartFlow {
  const createEndStage = () =>
    createStage({ type: 'conveyor', slotCount: 1, transportMs: 0, stops: [] }, [], periodMs);
  return { periodMs, stages: [createEndStage(), ...lineStages, createEndStage()], stageIndex: 0 };
}

function acceptPart(stage: Stage, arrivalMs: number, arrivalUptimeMs: number): void {
  const processedUptimeMs = arrivalUptimeMs + stage.processingMs;
  const { lastDepartureUptimeMs } = stage;
  stage.arrivalMs = arrivalMs;
  stage.arrivalUptimeMs = arrivalUptimeMs;
  stage.releaseUptimeMs =
    (processedUptimeMs > lastDepartureUptimeMs ? processedUptimeMs : lastDepartureUptimeMs) +
    stage.handlingOutMs;
}

/** `departureMs` is Infinity for a part that stays in the stage beyond the period. */
function releasePart(stage: Stage, departureMs: number, departureUptimeMs: number): void {
  const { slotFreeUptimesMs, slotIndex, arrivalUptimeMs } = stage;
  const nextSlotIndex = (slotIndex + 1) % stage.slotCount;
  slotFreeUptimesMs[slotIndex] = departureUptimeMs;
  const slotFreeUptimeMs = slotFreeUptimesMs[nextSlotIndex];
  const inletFreeUptimeMs = arrivalUptimeMs + stage.arrivalIntervalMs;
  stage.slotIndex = nextSlotIndex;
  stage.acceptUptimeMs =
    slotFreeUptimeMs > inletFreeUptimeMs ? slotFreeUptimeMs : inletFreeUptimeMs;
  stage.lastDepartureUptimeMs = departureUptimeMs;
  stage.observePart?.(stage.arrivalMs, departureMs);
}

/**
 * Performs at most `stepCount` steps, each of which transfers a part or skips a downtime.
 * Returns true once no further part can enter the line within the period.
 */
export function advancePartFlow(flow: PartFlow, stepCount: number): boolean {
  const { stages, periodMs } = flow;
  const lastStageIndex = stages.length - 2;
  let { stageIndex } = flow;

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const sender = stages[stageIndex];
    const receiver = stages[stageIndex + 1];
    const { departureCursor } = sender;
    const { arrivalCursor } = receiver;
    const senderDowntimeMs = departureCursor.downtimeMs;
    const receiverDowntimeMs = arrivalCursor.downtimeMs;
    const releaseMs = sender.releaseUptimeMs + senderDowntimeMs;
    const acceptMs = receiver.acceptUptimeMs + receiverDowntimeMs;
    const transferMs = releaseMs > acceptMs ? releaseMs : acceptMs;

    if (transferMs > periodMs) {
      if (stageIndex === 0) return true;
      sender.remainingArrivalUptimesMs.push(sender.arrivalUptimeMs);
      releasePart(sender, Infinity, Infinity);
      stageIndex = 0;
    } else if (transferMs >= departureCursor.upUntilMs) {
      sender.releaseUptimeMs = Math.max(sender.releaseUptimeMs, skipDowntime(departureCursor));
    } else if (transferMs >= arrivalCursor.upUntilMs) {
      receiver.acceptUptimeMs = Math.max(receiver.acceptUptimeMs, skipDowntime(arrivalCursor));
    } else {
      if (stageIndex > 0) {
        const departureUptimeMs = transferMs - senderDowntimeMs;
        releasePart(sender, transferMs, departureUptimeMs);
        sender.occupiedMs += departureUptimeMs - sender.arrivalUptimeMs;
        if (++sender.departureCount === sender.nextStopDepartureCount) {
          beginPartCountStops(sender, transferMs);
        }
      }
      acceptPart(receiver, transferMs, transferMs - receiverDowntimeMs);
      stageIndex = stageIndex < lastStageIndex ? stageIndex + 1 : 0;
    }
  }

  flow.stageIndex = stageIndex;
  return false;
}
