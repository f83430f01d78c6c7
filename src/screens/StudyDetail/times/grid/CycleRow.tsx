import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CardRow } from '@/components/CardRow';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { describeCell, describeCycle, getRowNamespace } from '@/components/times/cycleLabels';
import { INCOMPLETE_PREFIX, MARKER_ICONS } from '@/components/times/timeMarkers';
import type { Step } from '@/domain/study/schema';
import { getGridCell, type GridRow } from '@/domain/times/timeGrid';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { MISSING_VALUE } from '@/locales/formatText';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { ColumnViewport } from './ColumnViewport';
import { MAX_GRID_FONT_SCALE } from './gridLayout';
import type { GridView } from './gridView';
import { TimeCell } from './TimeCell';

type CycleRowProps = { row: GridRow; view: GridView; isLast: boolean };

export const CycleRow = memo(function CycleRow({ row, view, isLast }: CycleRowProps): ReactNode {
  const { cycle } = row;
  const { steps, unit, isStopwatch, options, layout } = view;
  const { t } = useTranslation();
  const { formatValue } = useDurationFormatter(unit);
  const styles = useStyles();
  const namespace = getRowNamespace(isStopwatch);
  const cycleName = describeCycle(cycle, isStopwatch, t);
  const isInterrupted = view.interruptedCycleIds.has(cycle.id);

  const totalMs = isStopwatch ? getGridCell(row, steps[0], true).entry?.endMs : row.sumMs;
  const totalPrefix = isStopwatch || row.isComplete ? '' : INCOMPLETE_PREFIX;
  const total = totalMs === undefined ? MISSING_VALUE : totalPrefix + formatValue(totalMs);

  function openRow(): void {
    if (isStopwatch) view.onPressCell(cycle, steps[0]);
    else view.onPressCycle(cycle);
  }

  function renderCell(step: Step): ReactNode {
    const { entry } = getGridCell(row, step, options.showsDeleted);
    return (
      <TimeCell
        cycle={cycle}
        step={step}
        entry={entry}
        label={describeCell({ cycle, step }, isStopwatch, t)}
        unit={unit}
        isCumulative={options.isCumulative}
        isOutlier={entry !== undefined && view.outlierEntryIds.has(entry.id)}
        isDeleted={entry !== undefined && (entry.deleted || cycle.deleted)}
        onPress={view.onPressCell}
      />
    );
  }

  return (
    <CardRow isFirst={false} isLast={isLast}>
      <SwipeToDelete
        label={t(`${namespace}.delete`, { number: cycle.index + 1 })}
        isEnabled={!cycle.deleted}
        // Where the columns scroll, the two gestures begin in separate areas.
        startAreaWidth={layout.maxFirstIndex > 0 ? layout.sumWidth : undefined}
        onDelete={() => view.onDeleteCycle(cycle)}
      >
        <View testID="cycle-row" style={[styles.row, { height: layout.rowHeight }]}>
          <Pressable
            role="button"
            aria-label={cycleName}
            accessibilityHint={isInterrupted ? t('times.markers.interrupted') : undefined}
            onPress={openRow}
            style={({ pressed }) => [
              styles.cycle,
              { width: layout.cycleWidth },
              pressed && styles.pressed,
            ]}
          >
            <Figure
              value={String(cycle.index + 1)}
              color="textMuted"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={cycle.deleted && styles.deleted}
            />
            {isInterrupted && (
              <View style={styles.marker}>
                <Icon name={MARKER_ICONS.interrupted} size={10} color="warning" />
              </View>
            )}
          </Pressable>
          <ColumnViewport
            steps={steps}
            layout={layout}
            scroll={view.scroll}
            renderColumn={renderCell}
          />
          <Pressable
            role="button"
            aria-label={`${cycleName} · ${t(`${namespace}.total`)}: ${total}`}
            onPress={openRow}
            style={({ pressed }) => [
              styles.sum,
              { width: layout.sumWidth },
              pressed && styles.pressed,
            ]}
          >
            <Figure
              value={total}
              color="textSecondary"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            />
          </Pressable>
        </View>
      </SwipeToDelete>
    </CardRow>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  cycle: { justifyContent: 'center', paddingLeft: SPACE.lg },
  sum: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACE.lg },
  pressed: { backgroundColor: colors.fill },
  deleted: { textDecorationLine: 'line-through' },
  marker: { position: 'absolute', left: SPACE.lg, bottom: 2 },
}));
