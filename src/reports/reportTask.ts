import { createTaskScheduler, type TaskOptions } from '@/domain/task';

export type ReportTask = {
  /** The next `totalWork` moves the progress from where it stands to `endRatio`. */
  startPhase: (totalWork: number, endRatio: number) => void;
  /** Maps in time slices. Each item completes `workPerItem` of the phase. */
  mapItems: <Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Result,
    workPerItem: number,
  ) => Promise<Result[]>;
  /** Lets the screen draw its progress before a library call that cannot be divided. */
  yieldToEventLoop: () => Promise<void>;
};

export function createReportTask(options?: TaskOptions): ReportTask {
  const scheduler = createTaskScheduler(options);
  let phase = { startRatio: 0, endRatio: 0, totalWork: 0, completedWork: 0 };

  function getProgressRatio(): number {
    const { startRatio, endRatio, totalWork, completedWork } = phase;
    const phaseRatio = Math.min(1, completedWork / Math.max(1, totalWork));
    return startRatio + (endRatio - startRatio) * phaseRatio;
  }

  const yieldToEventLoop = (): Promise<void> => scheduler.yieldToEventLoop(getProgressRatio());
  return {
    yieldToEventLoop,
    startPhase(totalWork, endRatio) {
      phase = { startRatio: getProgressRatio(), endRatio, totalWork, completedWork: 0 };
    },
    async mapItems(items, mapItem, workPerItem) {
      const results = [];
      for (let index = 0; index < items.length; index += 1) {
        results.push(mapItem(items[index], index));
        phase.completedWork += workPerItem;
        if (scheduler.shouldYield()) await yieldToEventLoop();
      }
      return results;
    },
  };
}
