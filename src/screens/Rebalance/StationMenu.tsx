import type { ReactNode } from 'react';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { runAction } from '@/components/runAction';
import { addStation, moveTasks, removeEmptyStations, type Plan } from '@/domain/balance/plan';
import { createMoveCheck } from '@/domain/balance/violations';
import { useTranslation } from '@/hooks/useTranslation';
import { describeRefusal } from './descriptions';
import type { PlanEditor } from './usePlanEditor';

type StationMenuProps = { editor: PlanEditor; stationIndex: number; onClose: () => void };

export function StationMenu({ editor, stationIndex, onClose }: StationMenuProps): ReactNode {
  const { t } = useTranslation();
  const { plan, view, workspace } = editor;
  const { station, tasks } = view.stations[stationIndex];

  function createAddItem(label: string, side: 'before' | 'after'): MenuItem {
    const neighbor = { stationId: station.id, side };
    const onPress = (): Promise<boolean> =>
      runAction(() => editor.applyPlan(addStation(plan, neighbor, editor.newStationContext)));
    return { label, icon: 'plus', onPress };
  }

  function createRemoveItem(label: string, emptiedPlan: Plan): MenuItem {
    const onPress = (): void =>
      editor.applyPlan(removeEmptyStations(emptiedPlan, ({ id }) => id === station.id));
    return { label, icon: 'trash-2', isDestructive: true, onPress };
  }

  function createMergeItem(targetIndex: number): MenuItem {
    const target = view.stations[targetIndex].station;
    const refusal = createMoveCheck(
      workspace.tasks,
      workspace.constraints,
      plan,
      tasks,
    )(targetIndex);
    const label = t('rebalance.stations.removeInto', { name: target.name });
    return {
      ...createRemoveItem(label, moveTasks(plan, tasks, target.id)),
      isDisabled: refusal !== null,
      description: refusal ? describeRefusal(refusal, workspace.tasks, t) : undefined,
    };
  }

  const neighborIndexes = [stationIndex - 1, stationIndex + 1].filter(
    (index) => index in view.stations,
  );
  const items = [
    createAddItem(t('rebalance.stations.addBefore'), 'before'),
    createAddItem(t('rebalance.stations.addAfter'), 'after'),
    ...(tasks.length === 0
      ? [createRemoveItem(t('rebalance.stations.remove'), plan)]
      : neighborIndexes.map(createMergeItem)),
  ];
  return <MenuSheet title={station.name} items={items} onClose={onClose} />;
}
