import { useMemo, useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Duration } from '@/components/Duration';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { getStationIndexes, moveTasks } from '@/domain/balance/plan';
import {
  calculateStationTimeMs,
  listMoveTargets,
  type MoveTarget,
} from '@/domain/balance/planView';
import { useLineFormat } from '@/hooks/useLineFormat';
import { describeRefusal, joinTaskNames } from './descriptions';
import { PredecessorSheet } from './PredecessorSheet';
import type { PlanEditor } from './usePlanEditor';

type TaskSheetProps = { editor: PlanEditor; task: number; onClose: () => void };

function MoveTargetRow({
  editor,
  task,
  target: { station, tasks: targetTasks, refusal },
  onClose,
}: TaskSheetProps & { target: MoveTarget }): ReactNode {
  const { t, unit } = useLineFormat();
  const { workspace, plan } = editor;
  if (refusal) {
    const reason = describeRefusal(refusal, workspace.tasks, t);
    return <ListRow title={station.name} subtitle={reason} icon="slash" isDisabled />;
  }
  const timeMs = calculateStationTimeMs(workspace, station, [...targetTasks, task]);
  return (
    <ListRow
      title={station.name}
      icon="corner-down-right"
      color="textPrimary"
      accessibilityLabel={t('rebalance.step.moveLabel', { name: station.name })}
      trailing={<Duration durationMs={timeMs} unit={unit} />}
      hasChevron
      onPress={() => {
        editor.applyPlan(moveTasks(plan, [task], station.id));
        onClose();
      }}
    />
  );
}

/** Moves one task, locks it, or opens the choice of its predecessors. */
export function TaskSheet(props: TaskSheetProps): ReactNode {
  const { editor, task, onClose } = props;
  const { t, formatTime } = useLineFormat();
  const [isChoosingPredecessors, setIsChoosingPredecessors] = useState(false);
  const { tasks, constraints } = editor.workspace;
  const { name, durationMs, isFixed } = tasks[task];
  const isLocked = constraints.isLockedByTask[task];
  const { station } = editor.view.stations[getStationIndexes(editor.plan)[task]];
  const targets = useMemo(
    () => listMoveTargets(editor.workspace, editor.plan, editor.view, task),
    [editor.workspace, editor.plan, editor.view, task],
  );

  function setLock(value: boolean): void {
    const isLockedByTask = [...constraints.isLockedByTask];
    isLockedByTask[task] = value;
    editor.changeConstraints({ isLockedByTask });
  }

  return (
    <>
      <Sheet title={name} onClose={onClose}>
        {isFixed ? (
          <Notice icon="lock" message={t('rebalance.refusals.fixedStation', { name })} />
        ) : (
          <>
            <AppText color="textSecondary">
              {t('rebalance.step.summary', {
                time: formatTime(durationMs),
                station: station.name,
              })}
            </AppText>
            <SwitchRow
              label={t('rebalance.step.lock')}
              description={t('rebalance.step.lockHint')}
              value={isLocked}
              onChange={setLock}
            />
          </>
        )}
        <RowGroup>
          <ListRow
            title={t('rebalance.order.needsFirst')}
            subtitle={
              joinTaskNames(tasks, constraints.predecessorsByTask[task]) ||
              t('rebalance.order.nothing')
            }
            icon="git-merge"
            hasChevron
            onPress={() => setIsChoosingPredecessors(true)}
          />
        </RowGroup>
        {targets.length > 0 && (
          <>
            <SectionLabel
              label={t('rebalance.step.moveTo')}
              trailing={t('rebalance.step.timeAfter')}
            />
            <RowGroup>
              {targets.map((target) => (
                <MoveTargetRow key={target.station.id} {...props} target={target} />
              ))}
            </RowGroup>
          </>
        )}
      </Sheet>
      {isChoosingPredecessors && (
        <PredecessorSheet {...props} onClose={() => setIsChoosingPredecessors(false)} />
      )}
    </>
  );
}
