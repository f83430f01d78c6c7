import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { TaskOptions } from '@/domain/task';
import { runAction } from './runAction';

type CancellableTask = {
  /** Undefined until the task reports progress below 1, so a short task shows no indicator. */
  progressRatio: number | undefined;
  /** Runs `task` inside `runAction`. Does nothing while another task is running. */
  startTask: (task: (options: TaskOptions) => Promise<unknown>) => Promise<void>;
  cancelTask: () => void;
};

/** State for `TaskProgress`. Leaving the screen cancels the task. */
export function useCancellableTask(): CancellableTask {
  const controllerRef = useRef<AbortController>(undefined);
  const [progressRatio, setProgressRatio] = useState<number>();
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelTask, [cancelTask]));

  async function startTask(task: (options: TaskOptions) => Promise<unknown>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    function onProgress(ratio: number): void {
      // Whole percentages spare a render for each time slice.
      if (ratio < 1) setProgressRatio(Math.floor(ratio * 100) / 100);
    }
    await runAction(() => task({ signal: controller.signal, onProgress }));
    controllerRef.current = undefined;
    setProgressRatio(undefined);
  }

  return { progressRatio, startTask, cancelTask };
}
