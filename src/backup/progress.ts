import sum from 'lodash/sum';
import { createTaskScheduler, type TaskOptions } from '@/domain/task';

/** One CRC-32 pass over this many bytes takes about 20 ms on Hermes, which fits a time slice. */
export const CHUNK_SIZE_BYTES = 256 * 1024;

/** Splits a task into consecutive phases, whose shares of the progress follow `weights`. */
export function splitTask({ signal, onProgress }: TaskOptions, weights: number[]): TaskOptions[] {
  const totalWeight = sum(weights) || 1;
  return weights.map((weight, phaseIndex) => {
    const startWeight = sum(weights.slice(0, phaseIndex));
    return {
      signal,
      onProgress: (ratio) => onProgress?.((startWeight + ratio * weight) / totalWeight),
    };
  });
}

/** Counts finished work, and yields to the event loop when the time slice is used up. */
export type AdvanceProgress = (count: number) => Promise<void>;

export function createProgress(totalCount: number, options?: TaskOptions): AdvanceProgress {
  const scheduler = createTaskScheduler(options);
  let finishedCount = 0;
  return async (count) => {
    finishedCount += count;
    if (!scheduler.shouldYield()) return;
    await scheduler.yieldToEventLoop(Math.min(1, finishedCount / (totalCount || 1)));
  };
}

const BATCH_ROW_COUNT = 500;

export async function forEachBatch<Row>(
  rows: readonly Row[],
  advanceProgress: AdvanceProgress,
  visit: (batch: Row[], startIndex: number) => unknown,
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    await visit(batch, startIndex);
    await advanceProgress(batch.length);
  }
}
