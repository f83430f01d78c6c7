import { useState } from 'react';
import { useCancellableTask } from '@/components/useCancellableTask';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/store/services';
import { describeFailure, type Failure } from './describeFailure';

type Phase = 'writing' | 'checking' | 'restoring' | 'cancelling';

/** `showPhase(undefined)` hides the sheet while the system or a confirmation takes over. */
type Task = (options: TaskOptions, showPhase: (phase: Phase | undefined) => void) => Promise<void>;

export type BackupTask = {
  phase?: Phase;
  progressRatio: number;
  failure?: Failure;
  start: (task: Task) => Promise<void>;
  /** Cancels a running task, or dismisses its failure. */
  close: () => void;
};

/** The state of a backup or a restore. The sheet stays until a cancelled task has really ended. */
export function useBackupTask(): BackupTask {
  const { language } = useTranslation();
  const { progressRatio = 0, startTask, cancelTask } = useCancellableTask();
  const [phase, setPhase] = useState<Phase>();
  const [failure, setFailure] = useState<Failure>();

  async function runTask(task: Task, options: TaskOptions): Promise<void> {
    // Timers stop while the phone is locked, and the time slices with them.
    const allowScreenSleep = getServices().device.keepScreenAwake();
    setFailure(undefined);
    try {
      await task(options, (nextPhase) => {
        options.onProgress?.(0);
        setPhase(nextPhase);
      });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) setFailure(describeFailure(error, language));
    }
    allowScreenSleep();
    setPhase(undefined);
  }

  return {
    phase,
    progressRatio,
    failure,
    start: (task) => startTask((options) => runTask(task, options)),
    close() {
      cancelTask();
      setFailure(undefined);
      if (phase) setPhase('cancelling');
    },
  };
}
