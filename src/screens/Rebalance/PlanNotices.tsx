import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useLineFormat } from '@/hooks/useLineFormat';
import { describeRefusal, describeResult, joinTaskNames } from './descriptions';
import type { PlanEditor } from './usePlanEditor';

export function PlanNotices({ editor }: { editor: PlanEditor }): ReactNode {
  const format = useLineFormat();
  const { t } = format;
  const { result, view, repairedTasks } = editor;
  const { tasks } = editor.workspace;
  const [violation] = view.violations;
  return (
    <>
      {result && <Notice {...describeResult(result, view.resolved, tasks, format)} />}
      {violation && !result && (
        <Notice
          tone="error"
          title={t('rebalance.order.brokenTitle')}
          message={describeRefusal(violation, tasks, t)}
        />
      )}
      {repairedTasks.length > 0 && (
        <Notice
          title={t('rebalance.order.repairedTitle')}
          message={t('rebalance.order.repaired', { names: joinTaskNames(tasks, repairedTasks) })}
          actions={[
            {
              label: t('rebalance.order.confirmRepair'),
              onPress: () => editor.changeConstraints({}),
            },
          ]}
        />
      )}
    </>
  );
}
