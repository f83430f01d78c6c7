import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { TaskProgress } from '@/components/TaskProgress';
import { useCancellableTask } from '@/components/useCancellableTask';
import { optimizePlan, type Goal } from '@/domain/balance/optimizePlan';
import type { TaskOptions } from '@/domain/task';
import { useLineFormat } from '@/hooks/useLineFormat';
import type { PlanEditor } from './usePlanEditor';

type OptimizeSheetProps = { editor: PlanEditor; onFinish: () => void; onClose: () => void };

const TIMEOUT_MS = 10_000;

export function OptimizeSheet({ editor, onFinish, onClose }: OptimizeSheetProps): ReactNode {
  const { t, formatTime } = useLineFormat();
  const [goal, setGoal] = useState<Goal>({ type: 'minCycleTime' });
  const { progressRatio, startTask, cancelTask } = useCancellableTask();
  const taktMs = editor.view.resolved.takt?.taktMs;
  const isRunning = progressRatio !== undefined;

  async function runSearch(taskOptions: TaskOptions): Promise<void> {
    const options = { ...taskOptions, ...editor.newStationContext, timeoutMs: TIMEOUT_MS };
    const optimization = await optimizePlan(editor.workspace, editor.plan, goal, options);
    editor.applyResult({ ...optimization, goal });
    onFinish();
  }

  return (
    <Sheet
      title={t('rebalance.optimize.action')}
      onClose={isRunning ? cancelTask : onClose}
      footer={
        isRunning ? (
          <TaskProgress
            label={t('rebalance.optimize.running')}
            ratio={progressRatio}
            onCancel={cancelTask}
          />
        ) : (
          <Button label={t('rebalance.optimize.start')} onPress={() => startTask(runSearch)} />
        )
      }
    >
      <OptionRow
        title={t('rebalance.optimize.minCycleTime')}
        description={t('rebalance.optimize.minCycleTimeHint', {
          count: editor.view.stations.length,
        })}
        icon="zap"
        isSelected={goal.type === 'minCycleTime'}
        isDisabled={isRunning}
        onPress={() => setGoal({ type: 'minCycleTime' })}
      />
      <OptionRow
        title={t('rebalance.optimize.minStationCount')}
        description={
          taktMs === undefined
            ? t('rebalance.optimize.withoutTakt')
            : t('rebalance.optimize.minStationCountHint', { time: formatTime(taktMs) })
        }
        icon="minimize-2"
        isSelected={goal.type === 'minStationCount'}
        isDisabled={isRunning || taktMs === undefined}
        onPress={() => taktMs !== undefined && setGoal({ type: 'minStationCount', taktMs })}
      />
      {taktMs === undefined && !isRunning && (
        <Notice message={t('rebalance.optimize.needsDemand')} />
      )}
      <AppText preset="caption" color="textMuted">
        {t(isRunning ? 'rebalance.optimize.cancelHint' : 'rebalance.optimize.rules')}
      </AppText>
    </Sheet>
  );
}
