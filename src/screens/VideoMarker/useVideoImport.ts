import { useState } from 'react';
import { useCancellableTask } from '@/components/useCancellableTask';
import type { RevisionAddress } from '@/store/studyUpdates';
import { importVideo, type ImportProblem } from '@/store/videoImport';

export type VideoImport = {
  /** True from opening the picker until the copy is stored. */
  isImporting: boolean;
  progressRatio: number | undefined;
  problem: ImportProblem | undefined;
  startImport: () => void;
  cancelImport: () => void;
  dismissProblem: () => void;
};

export function useVideoImport(address: RevisionAddress): VideoImport {
  const { progressRatio, startTask, cancelTask } = useCancellableTask();
  const [isImporting, setIsImporting] = useState(false);
  const [problem, setProblem] = useState<ImportProblem>();

  function startImport(): void {
    void startTask(async (options) => {
      setProblem(undefined);
      setIsImporting(true);
      try {
        const outcome = await importVideo(address, options);
        if (outcome !== 'imported' && outcome !== 'cancelled') setProblem(outcome);
      } finally {
        setIsImporting(false);
      }
    });
  }

  return {
    isImporting,
    progressRatio,
    problem,
    startImport,
    cancelImport: cancelTask,
    dismissProblem: () => setProblem(undefined),
  };
}
