import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast';
import type { LineResolution } from '@/domain/line/resolveLine';
import type { SimRun } from '@/domain/simulation/schema';
import { hasLineChanged } from '@/domain/simulation/simRun';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSetup } from '@/locales/describeSimRun';
import { formatDateTime } from '@/locales/formatDate';
import { deleteSimRun, saveSimRun } from '@/store/simulationActions';
import { SPACE } from '@/theme/metrics';

type SavedRunsSheetProps = {
  runs: readonly SimRun[];
  shownRun: SimRun;
  resolution: LineResolution;
  onSelect: (run: SimRun) => void;
  onClose: () => void;
};

export function SavedRunsSheet({
  runs,
  shownRun,
  resolution,
  onSelect,
  onClose,
}: SavedRunsSheetProps): ReactNode {
  const { t, language } = useTranslation();

  function deleteRun(run: SimRun): void {
    deleteSimRun(run.id);
    showToast({ message: t('simulation.runs.deleted'), onUndo: () => saveSimRun(run) });
  }

  function renderRun({ item: run }: { item: SimRun }): ReactElement {
    const date = formatDateTime(run.createdAt, language);
    const isShown = run === shownRun;
    const isOutdated = hasLineChanged(run, resolution);
    return (
      <ListRow
        title={t('simulation.runs.goodParts', { count: run.results.goodPartCount })}
        subtitle={`${describeSetup(run, language)} · ${date}`}
        onPress={() => {
          onClose();
          onSelect(run);
        }}
        action={
          <IconButton
            label={t('simulation.runs.delete', { date })}
            icon="trash-2"
            iconSize={18}
            color="textSecondary"
            onPress={() => deleteRun(run)}
            style={styles.deleteButton}
          />
        }
      >
        {(isShown || isOutdated) && (
          <View style={styles.badges}>
            {isShown && <Badge icon="eye" label={t('simulation.runs.shown')} />}
            {isOutdated && (
              <Badge
                icon="alert-triangle"
                color="warning"
                label={t('simulation.runs.lineChanged')}
              />
            )}
          </View>
        )}
      </ListRow>
    );
  }

  return (
    <Sheet title={t('simulation.runs.title')} layout="fixed" onClose={onClose}>
      <FlatList data={runs} renderItem={renderRun} ItemSeparatorComponent={Divider} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
  deleteButton: { marginRight: SPACE.xs },
});
