import type { Database } from '../database';
import { createTaskScheduler, type TaskOptions } from '../task';
import { resolveStationTime } from './stationTime';

/** Fills the memoised times of all stations in time slices, so that opening a line reads no time entry. */
export async function preloadStationTimes(
  { lines, studies, settings }: Pick<Database, 'lines' | 'studies' | 'settings'>,
  options: TaskOptions,
): Promise<void> {
  const scheduler = createTaskScheduler(options);
  const allLines = Object.values(lines);
  for (const [lineIndex, { elements, timeBasis }] of allLines.entries()) {
    for (const element of elements) {
      if (scheduler.shouldYield()) await scheduler.yieldToEventLoop(lineIndex / allLines.length);
      if (element.type === 'station') resolveStationTime(element, timeBasis, studies, settings);
    }
  }
}
