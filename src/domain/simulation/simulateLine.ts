import { getFlowRange, isDirectTransfer } from '../line/elementTimes';
import { createTaskScheduler, TaskCancelledError, type TaskOptions } from '../task';
import { assertValidInput, type SimulationInput } from './input';
import { mergeIntervals } from './intervals';
import { isStation, runForOutput, runInDetail, type FlowElement, type RunContext } from './lineRun';
import { hasHeldParts } from './recorders';
import type { FillLevels, SimulationResult } from './schema';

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

/** Buffers and conveyors that never hold a part and are never down act as direct transfers. */
function hasStorageEffect(elements: FlowElement[], fillLevels: FillLevels[]): boolean {
  const canBeDown = ({ model, failures }: FlowElement): boolean =>
    model.stops.length + failures.length > 0;
  return (
    elements.some((element) => !isStation(element) && canBeDown(element)) ||
    fillLevels.some(hasHeldParts)
  );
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
  function beginRun(stageCount: number): RunContext {
    const finishedStageCount = startedStageCount;
    startedStageCount += stageCount;
    async function yieldIfDue(runProgressRatio: number): Promise<void> {
      if (!scheduler.shouldYield()) return;
      const progressRatio = (finishedStageCount + stageCount * runProgressRatio) / totalStageCount;
      await scheduler.yieldToEventLoop(progressRatio);
    }
    return { periodMs, yieldIfDue };
  }

  const run = await runInDetail(elements, beginRun(elements.length));
  const noFailureElements = elements.map((element) => ({ ...element, failures: [] }));
  const noFailureOutputPartCounts = hasFailures
    ? await runForOutput(noFailureElements, beginRun(elements.length))
    : run.outputPartCounts;
  const noStorageOutputPartCounts = hasStorageEffect(elements, run.fillLevels)
    ? await runForOutput(stationElements, beginRun(stationElements.length))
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
