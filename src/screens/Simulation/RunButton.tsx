import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { TaskProgress } from '@/components/TaskProgress';
import { showToast } from '@/components/toast';
import { useCancellableTask } from '@/components/useCancellableTask';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { formatHours } from '@/domain/simulation/formatTimes';
import type { SimRun } from '@/domain/simulation/schema';
import { startsWithinPeriod, type SimulationSetup } from '@/domain/simulation/simRun';
import { useTranslation } from '@/hooks/useTranslation';
import { runSimulation } from '@/store/simulationActions';

type RunButtonProps = {
  resolvedLine: ResolvedLine;
  setup: SimulationSetup;
  hasRun: boolean;
  onFinish: (run: SimRun) => void;
};

/** Holds the progress itself, so that a running simulation re-renders nothing else. */
export function RunButton({ resolvedLine, setup, hasRun, onFinish }: RunButtonProps): ReactNode {
  const { t, language } = useTranslation();
  const { progressRatio, startTask, cancelTask } = useCancellableTask();

  function startRun(): void {
    const { failures, periodH } = setup;
    if (failures.every(({ startH }) => startsWithinPeriod(startH, periodH))) {
      void startTask(async (options) =>
        onFinish(await runSimulation(resolvedLine, setup, options)),
      );
    } else {
      const period = formatHours(periodH, language);
      showToast({ message: t('simulation.failure.startsTooLate', { period }), tone: 'error' });
    }
  }

  return progressRatio === undefined ? (
    <Button
      label={t(hasRun ? 'simulation.runAgain' : 'simulation.run')}
      icon="play"
      onPress={startRun}
    />
  ) : (
    <TaskProgress label={t('simulation.running')} ratio={progressRatio} onCancel={cancelTask} />
  );
}
