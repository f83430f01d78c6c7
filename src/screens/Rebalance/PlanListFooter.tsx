import isEmpty from 'lodash/isEmpty';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { runAction } from '@/components/runAction';
import { showToast } from '@/components/toast';
import { addStation } from '@/domain/balance/plan';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import type { PlanEditor } from './usePlanEditor';

export function PlanListFooter({ editor }: { editor: PlanEditor }): ReactNode {
  const { t } = useTranslation();
  const { plan, view, workOrder, newStationContext } = editor;
  const hasOwnWorkOrder = Object.values(workOrder ?? {}).some((choices) => !isEmpty(choices));

  function appendStation(): void {
    const stationId = view.stations[view.stations.length - 1].station.id;
    editor.applyPlan(addStation(plan, { stationId, side: 'after' }, newStationContext));
  }

  function resetWorkOrder(): void {
    editor.replaceWorkOrder(undefined);
    showToast({
      message: t('rebalance.order.resetAllDone'),
      onUndo: () => editor.replaceWorkOrder(workOrder),
    });
  }

  return (
    <View style={styles.footer}>
      <Button
        label={t('rebalance.stations.add')}
        icon="plus"
        variant="tonal"
        onPress={() => runAction(appendStation)}
      />
      {hasOwnWorkOrder && (
        <Button label={t('rebalance.order.resetAll')} variant="plain" onPress={resetWorkOrder} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.xs, marginTop: SPACE.md } });
