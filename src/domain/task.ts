export type TaskOptions = { signal?: AbortSignal; onProgress?: (ratio: number) => void };

export class TaskCancelledError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('The task was cancelled through its signal');
  }
}

const TIME_SLICE_MS = 30;

export type TaskScheduler = {
  /** True once the current time slice is used up. Cheap enough to call every millisecond. */
  shouldYield: () => boolean;
  /** Reports progress and yields to the event loop. Throws TaskCancelledError once aborted. */
  yieldToEventLoop: (progressRatio: number) => Promise<void>;
};

/** Hermes has no workers, so long work shares the JavaScript thread in time slices. */
export function createTaskScheduler({ signal, onProgress }: TaskOptions = {}): TaskScheduler {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  return {
    shouldYield: () => signal?.aborted === true || performance.now() >= sliceEndMs,
    async yieldToEventLoop(progressRatio) {
      onProgress?.(progressRatio);
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new TaskCancelledError();
      sliceEndMs = performance.now() + TIME_SLICE_MS;
    },
  };
}
