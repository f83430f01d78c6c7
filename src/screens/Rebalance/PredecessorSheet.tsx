import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { findOrderCycle, getDefaultPredecessors } from '@/domain/balance/workOrder';
import { matchesQuery } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { joinTaskNames } from './descriptions';
import type { PlanEditor } from './usePlanEditor';

type PredecessorSheetProps = { editor: PlanEditor; task: number; onClose: () => void };

const MIN_TASK_COUNT_FOR_SEARCH = 15;

export function PredecessorSheet({ editor, task, onClose }: PredecessorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { tasks, constraints } = editor.workspace;
  const predecessors = constraints.predecessorsByTask[task];
  const [query, setQuery] = useState('');
  const [refusedCycle, setRefusedCycle] = useState<number[] | null>(null);
  // The initial choices come first, and rows then stay put while they are toggled.
  const [otherTasks] = useState(() =>
    sortBy(xor([...tasks.keys()], [task]), (other) => !predecessors.includes(other)),
  );
  const stationNames = new Map(editor.view.stations.map(({ bar }) => [bar.key, bar.name]));
  const getStationName = (other: number): string | undefined =>
    stationNames.get(editor.plan.stationIdByTask[other]);

  function setPredecessors(nextPredecessors: number[]): void {
    const predecessorsByTask = [...constraints.predecessorsByTask];
    predecessorsByTask[task] = sortBy(nextPredecessors);
    const cycle = findOrderCycle(predecessorsByTask);
    setRefusedCycle(cycle);
    if (!cycle) editor.changeConstraints({ predecessorsByTask });
  }

  const footer = (
    <>
      {refusedCycle && (
        <Notice
          tone="error"
          title={t('rebalance.order.circularTitle')}
          message={t('rebalance.order.circular', {
            names: joinTaskNames(tasks, [...refusedCycle, refusedCycle[0]], ' → '),
          })}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('rebalance.order.useDefault')}
          variant="outline"
          style={styles.button}
          onPress={() => setPredecessors(getDefaultPredecessors(task))}
        />
        <Button label={t('common.done')} style={styles.button} onPress={onClose} />
      </View>
    </>
  );

  return (
    <Sheet
      title={t('rebalance.order.title', { name: tasks[task].name })}
      layout="fixed"
      footer={footer}
      onClose={onClose}
    >
      <FlatList
        data={otherTasks.filter((other) =>
          matchesQuery([tasks[other].name, getStationName(other)], query),
        )}
        keyExtractor={(other) => tasks[other].key}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText preset="caption" color="textSecondary">
              {t('rebalance.order.hint')}
            </AppText>
            {tasks.length >= MIN_TASK_COUNT_FOR_SEARCH && (
              <SearchField label={t('rebalance.order.search')} onChangeQuery={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          query ? <AppText color="textMuted">{t('rebalance.order.noMatch')}</AppText> : null
        }
        renderItem={({ item: other }) => (
          <OptionRow
            role="checkbox"
            title={tasks[other].name}
            description={getStationName(other)}
            isSelected={predecessors.includes(other)}
            onPress={() => setPredecessors(xor(predecessors, [other]))}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  header: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
