import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CardRow } from '@/components/CardRow';
import { IconButton } from '@/components/IconButton';
import { listContentStyles, Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import type { LineTask } from '@/domain/balance/lineTasks';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { ComparisonCard } from './ComparisonCard';
import { OptimizeSheet } from './OptimizeSheet';
import { PlanChart } from './PlanChart';
import { PlanListFooter } from './PlanListFooter';
import { PlanNotices } from './PlanNotices';
import { PlanRowContent, type PlanPressHandlers } from './PlanRowContent';
import { listPlanRows, type PlanRow } from './planRows';
import { SaveSnapshotButton } from './SaveSnapshotButton';
import { StationMenu } from './StationMenu';
import { TaskSheet } from './TaskSheet';
import { usePlanEditor } from './usePlanEditor';

type RebalanceEditorProps = {
  original: ResolvedLine;
  tasks: LineTask[];
  onSaved: (lineId: string) => void;
};

type OpenSheet =
  { type: 'task'; task: number } | { type: 'station'; stationIndex: number } | { type: 'optimize' };

const INITIAL_ROW_COUNT = 16;

export function RebalanceEditor({ original, tasks, onSaved }: RebalanceEditorProps): ReactNode {
  const { t } = useTranslation();
  const editor = usePlanEditor(original.line, tasks);
  const { view, isChanged } = editor;
  const { allowLeaving } = useUnsavedChangesGuard(isChanged);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const listRef = useRef<FlatList<PlanRow>>(null);
  const rows = useMemo(() => listPlanRows(view), [view]);

  const sheetProps = { editor, onClose: () => setSheet(null) };
  const handlers = useMemo(
    (): PlanPressHandlers => ({
      onPressTask: (task) => setSheet({ type: 'task', task }),
      onPressStation: (stationIndex) => setSheet({ type: 'station', stationIndex }),
    }),
    [],
  );

  function showResult(): void {
    setSheet(null);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function navigateToSnapshot(lineId: string): void {
    allowLeaving();
    onSaved(lineId);
  }

  function renderRow({ item: row }: { item: PlanRow }): ReactElement {
    if ('labelKey' in row) {
      return (
        <View style={styles.spaced}>
          <SectionLabel label={t(row.labelKey)} />
        </View>
      );
    }
    return (
      <View style={row.isFirst && styles.spaced}>
        <CardRow isFirst={row.isFirst} isLast={row.isLast}>
          <PlanRowContent content={row.content} editor={editor} {...handlers} />
        </CardRow>
      </View>
    );
  }

  const actions = (
    <>
      <IconButton
        label={t('common.undo')}
        icon="rotate-ccw"
        isDisabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      <IconButton
        label={t('rebalance.reset')}
        icon="skip-back"
        isDisabled={!isChanged}
        onPress={editor.resetPlan}
      />
    </>
  );

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={t('rebalance.optimize.action')}
        icon={isChanged ? undefined : 'zap'}
        variant={isChanged ? 'outline' : 'primary'}
        style={isChanged ? styles.secondaryButton : styles.onlyButton}
        onPress={() => setSheet({ type: 'optimize' })}
      />
      {isChanged && <SaveSnapshotButton editor={editor} onSaved={navigateToSnapshot} />}
    </View>
  );

  return (
    <Screen title={t('rebalance.title')} layout="fixed" actions={actions} footer={footer}>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        contentContainerStyle={listContentStyles.regular}
        ListHeaderComponent={
          <View style={styles.header}>
            <ComparisonCard
              original={original.analysis}
              planned={view.resolved}
              isChanged={isChanged}
            />
            <PlanNotices editor={editor} />
            <PlanChart view={view} {...handlers} />
          </View>
        }
        ListFooterComponent={<PlanListFooter editor={editor} />}
      />
      {sheet?.type === 'task' && <TaskSheet {...sheetProps} task={sheet.task} />}
      {sheet?.type === 'station' && (
        <StationMenu {...sheetProps} stationIndex={sheet.stationIndex} />
      )}
      {sheet?.type === 'optimize' && <OptimizeSheet {...sheetProps} onFinish={showResult} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  spaced: { marginTop: SPACE.md },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  onlyButton: { flex: 1 },
  secondaryButton: { paddingHorizontal: SPACE.lg },
});
