import sumBy from 'lodash/sumBy';
import { getFlowRange, isDirectTransfer } from '../line/elementTimes';
import type { ElementModel } from '../line/model';
import { createTaskScheduler, TaskCancelledError, type TaskOptions } from '../task';
import { skipDowntime } from './downtimeCursor';
import { assertValidInput, type SimulationInput } from './input';
import { mergeIntervals, type Interval } from './intervals';
import { advancePartFlow, createPartFlow } from './partFlow';
import { createFillRecorder, createOutputRecorder } from './recorders';
import type { SimulationResult, StationTimes } from './schema';
import { createStage, type Stage } from './stage';

/** About a millisecond of work in an interpreter. */
const STEPS_PER_CHECKPOINT = 2_000;

/** An element that affects the flow, with the union of its failures. */
type FlowElement = { elementIndex: number; model: ElementModel; failures: Interval[] };

/** Yields to the event loop if the time slice is used up. Throws once the task is cancelled. */
type Checkpoint = (runProgressRatio: number) => Promise<void>;

function selectFlowElements({ elements, failures, periodMs }: SimulationInput): FlowElement[] {
  const { firstIndex, lastIndex } = getFlowRange(elements);
  return elements
    .map((model, elementIndex) => {
      const ownFailures = failures.filter((failure) => failure.elementIndex === elementIndex);
      return { elementIndex, model, failures: mergeIntervals(ownFailures, periodMs) };
    })
    .slice(firstIndex, lastIndex + 1)
    .filter(({ model }) => !isDirectTransfer(model));
}

function isStation({ model }: FlowElement): boolean {
  return model.type === 'station';
}

function createStages(elements: readonly FlowElement[], periodMs: number): Stage[] {
  return elements.map(({ model, failures }) => createStage(model, failures, periodMs));
}

/** Runs `stages` for the period and returns the good part count at the end of each bucket. */
async function runStages(
  stages: readonly Stage[],
  periodMs: number,
  checkpoint: Checkpoint,
): Promise<number[]> {
  const outputRecorder = createOutputRecorder(periodMs);
  stages[stages.length - 1].observePart = outputRecorder.observePart;
  const flow = createPartFlow(stages, periodMs);
  while (!advancePartFlow(flow, STEPS_PER_CHECKPOINT)) {
    await checkpoint(stages[0].arrivalMs / periodMs);
  }
  return outputRecorder.finish();
}

async function calculateStationTimes(
  { elementIndex, failures }: FlowElement,
  stage: Stage,
  periodMs: number,
  checkpoint: Checkpoint,
): Promise<StationTimes> {
  const { departureCursor: cursor, slotCount, processingMs } = stage;
  for (let stepCount = 1; cursor.upUntilMs < periodMs; stepCount += 1) {
    skipDowntime(cursor);
    if (stepCount % STEPS_PER_CHECKPOINT === 0) await checkpoint(1);
  }
  const uptimeMs = Math.max(periodMs, cursor.upFromMs) - cursor.downtimeMs;
  const failureMs = sumBy(failures, 'durationMs');

  let workingMs = stage.departureCount * processingMs;
  let { occupiedMs } = stage;
  for (const arrivalUptimeMs of stage.remainingArrivalUptimesMs) {
    workingMs += Math.min(processingMs, uptimeMs - arrivalUptimeMs);
    occupiedMs += uptimeMs - arrivalUptimeMs;
  }
  return {
    elementIndex,
    workingMs,
    blockedMs: occupiedMs - workingMs,
    idleMs: slotCount * uptimeMs - occupiedMs,
    plannedStopMs: slotCount * (periodMs - uptimeMs - failureMs),
    failureMs: slotCount * failureMs,
  };
}

/** The run as specified, which alone records the stations' times and the fill levels. */
async function runInDetail(elements: FlowElement[], periodMs: number, checkpoint: Checkpoint) {
  const stages = createStages(elements, periodMs);
  const fillRecorders = elements.flatMap((element, stageIndex) => {
    if (isStation(element)) return [];
    const recorder = createFillRecorder(stages[stageIndex].slotCount, periodMs);
    stages[stageIndex].observePart = recorder.observePart;
    return { elementIndex: element.elementIndex, finish: recorder.finish };
  });
  const outputPartCounts = await runStages(stages, periodMs, checkpoint);

  const stations: StationTimes[] = [];
  for (const [stageIndex, element] of elements.entries()) {
    if (!isStation(element)) continue;
    stations.push(await calculateStationTimes(element, stages[stageIndex], periodMs, checkpoint));
  }
  const fillLevels = fillRecorders.map(({ elementIndex, finish }) => ({
    elementIndex,
    ...finish(),
  }));
  return { outputPartCounts, stations, fillLevels };
}

/**
 * Simulates the line as specified, without its failures, and without its buffers and conveyors.
 * Rejects with a RangeError for invalid input, and with TaskCancelledError once aborted.
 */
export async function simulateLine(
  input: SimulationInput,
  options: TaskOptions = {},
): Promise<SimulationResult> {
  assertValidInput(input);
  if (options.signal?.aborted) throw new TaskCancelledError();
  const { periodMs } = input;
  const elements = selectFlowElements(input);
  const hasFailures = elements.some(({ failures }) => failures.length > 0);
  const stationElements = elements.filter(isStation);
  const hasStorage = stationElements.length < elements.length;

  // A run's share of the progress is its share of all stages.
  const totalStageCount =
    elements.length * (hasFailures ? 2 : 1) + (hasStorage ? stationElements.length : 0);
  const scheduler = createTaskScheduler(options);
  let startedStageCount = 0;
  function beginRun(stageCount: number): Checkpoint {
    const finishedStageCount = startedStageCount;
    startedStageCount += stageCount;
    return async (runProgressRatio) => {
      if (!scheduler.shouldYield()) return;
      const progressRatio = (finishedStageCount + stageCount * runProgressRatio) / totalStageCount;
      await scheduler.yieldToEventLoop(progressRatio);
    };
  }
  function runVariant(variant: FlowElement[]): Promise<number[]> {
    return runStages(createStages(variant, periodMs), periodMs, beginRun(variant.length));
  }

  const run = await runInDetail(elements, periodMs, beginRun(elements.length));
  const noFailureOutputPartCounts = hasFailures
    ? await runVariant(elements.map((element) => ({ ...element, failures: [] })))
    : run.outputPartCounts;
  const noStorageOutputPartCounts = hasStorage
    ? await runVariant(stationElements)
    : run.outputPartCounts;
  options.onProgress?.(1);

  const goodPartCount = run.outputPartCounts.at(-1)!;
  return {
    goodPartCount,
    lostPartCount: noFailureOutputPartCounts.at(-1)! - goodPartCount,
    savedPartCount: goodPartCount - noStorageOutputPartCounts.at(-1)!,
    noFailureOutputPartCounts,
    ...run,
  };
}
