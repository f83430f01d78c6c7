import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { getRowNamespace } from '@/components/times/cycleLabels';
import type { TimeGrid } from '@/domain/times/timeGrid';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import type { GridOptions } from './grid/gridView';

/** From this many rows, the latest one is far enough away to offer the reverse order. */
const MIN_ROW_COUNT_FOR_ORDER = 20;

type TimesToolbarProps = {
  grid: TimeGrid;
  isStopwatch: boolean;
  options: GridOptions;
  onOptionsChange: (options: GridOptions) => void;
  onAddCycle: () => void;
  /** Absent if the revision has no rare steps. */
  onOpenRareTimes?: () => void;
};

export function TimesToolbar({
  grid: { rows, deletedCount },
  isStopwatch,
  options,
  onOptionsChange,
  onAddCycle,
  onOpenRareTimes,
}: TimesToolbarProps): ReactNode {
  const { t } = useTranslation();
  const hasRows = rows.length > 0;
  const toggles = [
    {
      name: 'isCumulative',
      isOffered: hasRows && !isStopwatch,
      label: t('times.toolbar.cumulative'),
    },
    {
      name: 'showsDeleted',
      isOffered: deletedCount > 0,
      label: t('times.toolbar.deleted', { count: deletedCount }),
    },
    {
      name: 'isNewestFirst',
      isOffered: rows.length >= MIN_ROW_COUNT_FOR_ORDER,
      label: t('times.toolbar.newestFirst'),
    },
  ] as const;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.chips}
    >
      {hasRows && (
        <Chip label={t(`${getRowNamespace(isStopwatch)}.add`)} icon="plus" onPress={onAddCycle} />
      )}
      {toggles
        .filter(({ name, isOffered }) => isOffered || options[name])
        .map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            isSelected={options[name]}
            onPress={() => onOptionsChange({ ...options, [name]: !options[name] })}
          />
        ))}
      {onOpenRareTimes && (
        <Chip
          label={t('times.rare.title')}
          trailingIcon="chevron-right"
          onPress={onOpenRareTimes}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
