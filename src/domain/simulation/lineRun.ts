import sumBy from 'lodash/sumBy';
import type { ElementModel } from '../line/model';
import { skipDowntime } from './downtimeCursor';
import type { Interval } from './intervals';
import { createLinks, type Link } from './link';
import { advancePartFlow, createPartFlow } from './partFlow';
import { createFillRecorder, createOutputRecorder } from './recorders';
import type { SimulationResult, StationTimes } from './schema';
import { createStage, type Stage } from './stage';

/** About a millisecond of work in an interpreter. */
const STEPS_PER_YIELD_CHECK = 4_000;

/** An element that affects the flow, with the union of its failures. */
export type FlowElement = { elementIndex: number; model: ElementModel; failures: Interval[] };

export type RunContext = {
  periodMs: number;
  /** Yields to the event loop if the time slice is used up. Throws once the task is cancelled. */
  yieldIfDue: (runProgressRatio: number) => Promise<void>;
};

export function isStation({ model }: FlowElement): boolean {
  return model.type === 'station';
}

function createStages(elements: readonly FlowElement[]): Stage[] {
  return elements.map(({ model, failures }) => createStage(model, failures));
}

type StageRun = { links: Link[]; enteredPartCount: number; outputPartCounts: number[] };

async function runStages(
  stages: readonly Stage[],
  { periodMs, yieldIfDue }: RunContext,
): Promise<StageRun> {
  const outputRecorder = createOutputRecorder(periodMs);
  stages[stages.length - 1].observePart = outputRecorder.observePart;
  const links = createLinks(stages, periodMs);
  const flow = createPartFlow(links[0], periodMs);
  // The source is never down, so its only slot holds the time at which the last part entered.
  const sourceSlots = links[0].sender.slotFreeUptimesMs;
  while (!advancePartFlow(flow, STEPS_PER_YIELD_CHECK)) await yieldIfDue(sourceSlots[0] / periodMs);
  return {
    links,
    enteredPartCount: flow.partNumber - 1,
    outputPartCounts: outputRecorder.finish(),
  };
}

/** Returns the sender's uptime over the whole period, for a run that has ended. */
async function calculateUptimeMs(
  { senderCursor }: Link,
  { periodMs, yieldIfDue }: RunContext,
): Promise<number> {
  for (let stepCount = 1; senderCursor.upUntilMs < periodMs; stepCount += 1) {
    skipDowntime(senderCursor);
    if (stepCount % STEPS_PER_YIELD_CHECK === 0) await yieldIfDue(1);
  }
  return Math.max(periodMs, senderCursor.upFromMs) - senderCursor.downtimeMs;
}

function calculateStationTimes(
  { elementIndex, failures }: FlowElement,
  { slotCount, processingMs, waitingMs, remainingProcessedUptimesMs = [] }: Stage,
  { arrivalCount, uptimeMs, periodMs }: Record<'arrivalCount' | 'uptimeMs' | 'periodMs', number>,
): StationTimes {
  let workingMs = arrivalCount * processingMs;
  let blockedMs = waitingMs;
  for (const processedUptimeMs of remainingProcessedUptimesMs) {
    if (processedUptimeMs > uptimeMs) workingMs -= processedUptimeMs - uptimeMs;
    else blockedMs += uptimeMs - processedUptimeMs;
  }
  const failureMs = sumBy(failures, 'durationMs');
  return {
    elementIndex,
    workingMs,
    blockedMs,
    idleMs: slotCount * uptimeMs - workingMs - blockedMs,
    plannedStopMs: slotCount * (periodMs - uptimeMs - failureMs),
    failureMs: slotCount * failureMs,
  };
}

/** Returns the good part count at the end of each bucket, and records nothing else. */
export async function runForOutput(
  elements: readonly FlowElement[],
  context: RunContext,
): Promise<number[]> {
  return (await runStages(createStages(elements), context)).outputPartCounts;
}

export async function runInDetail(
  elements: readonly FlowElement[],
  context: RunContext,
): Promise<Pick<SimulationResult, 'outputPartCounts' | 'stations' | 'fillLevels'>> {
  const { periodMs } = context;
  const stages = createStages(elements);
  const fillRecorders = elements.flatMap((element, stageIndex) => {
    if (isStation(element)) return [];
    const { observePart, finish } = createFillRecorder(stages[stageIndex].slotCount, periodMs);
    stages[stageIndex].observePart = observePart;
    return { elementIndex: element.elementIndex, finish };
  });
  const { links, enteredPartCount, outputPartCounts } = await runStages(stages, context);

  const stations: StationTimes[] = [];
  let arrivalCount = enteredPartCount;
  for (const [stageIndex, stage] of stages.entries()) {
    const element = elements[stageIndex];
    if (isStation(element)) {
      const uptimeMs = await calculateUptimeMs(links[stageIndex + 1], context);
      stations.push(calculateStationTimes(element, stage, { arrivalCount, uptimeMs, periodMs }));
    }
    arrivalCount -= stage.remainingPartCount;
  }
  const fillLevels = fillRecorders.map(({ elementIndex, finish }) => ({
    elementIndex,
    ...finish(),
  }));
  return { outputPartCounts, stations, fillLevels };
}
