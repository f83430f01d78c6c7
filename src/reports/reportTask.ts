import { createTaskScheduler, type TaskOptions } from '@/domain/task';

export type ReportTask = {
  /** Maps in time slices. Each item advances the progress by `workPerItem`. */
  mapItems: <Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Result,
    workPerItem: number,
  ) => Promise<Result[]>;
  /** Lets the screen draw its progress before a library call that cannot be divided. */
  yieldToEventLoop: () => Promise<void>;
};

/** Building the rows is this share of an export; packing or printing them is the rest. */
const BUILD_PROGRESS_RATIO = 0.8;

/** Work is counted in times: `totalWork` is the number of times in the export. */
export function createReportTask(totalWork: number, options?: TaskOptions): ReportTask {
  const scheduler = createTaskScheduler(options);
  let completedWork = 0;
  const yieldToEventLoop = (): Promise<void> =>
    scheduler.yieldToEventLoop(
      BUILD_PROGRESS_RATIO * Math.min(1, completedWork / Math.max(1, totalWork)),
    );
  return {
    yieldToEventLoop,
    async mapItems(items, mapItem, workPerItem) {
      const results = [];
      for (let index = 0; index < items.length; index += 1) {
        results.push(mapItem(items[index], index));
        completedWork += workPerItem;
        if (scheduler.shouldYield()) await yieldToEventLoop();
      }
      return results;
    },
  };
}
