import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import {
  listOriginMarkers,
  listStatusLabels,
  MARKER_ICONS,
  type TimeStatus,
} from '@/components/times/timeMarkers';
import type { Cycle, Step, Unit } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { MAX_GRID_FONT_SCALE, OUTLIER_ICON_SIZE } from './gridLayout';

type TimeCellProps = TimeStatus & {
  cycle: Cycle;
  step: Step;
  /** Names the cell for screen readers. */
  label: string;
  unit: Unit;
  isCumulative: boolean;
  onPress: (cycle: Cycle, step: Step) => void;
};

export const TimeCell = memo(function TimeCell(props: TimeCellProps): ReactNode {
  const { cycle, step, entry, label, unit, isCumulative, isOutlier, isDeleted, onPress } = props;
  const { t } = useTranslation();
  const { formatValue } = useDurationFormatter(unit);
  const styles = useStyles();
  const isSkipped = entry?.kind === 'skipped';
  const valueMs = isCumulative ? entry?.endMs : entry?.durationMs;
  const value = valueMs === undefined || isSkipped ? null : formatValue(valueMs);
  const valueColor = isOutlier ? 'warning' : 'textPrimary';
  const descriptions = [...(value === null ? [] : [value]), ...listStatusLabels(props, t)];
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${descriptions.join(', ')}`}
      onPress={() => onPress(cycle, step)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.value, isOutlier && styles.outlier]}>
        {isOutlier && <Icon name={MARKER_ICONS.outlier} size={OUTLIER_ICON_SIZE} color="warning" />}
        {isSkipped ? (
          <Icon name={MARKER_ICONS.skipped} size={15} color="textMuted" />
        ) : (
          <Figure
            value={value}
            color={isDeleted || value === null ? 'textMuted' : valueColor}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            adjustsFontSizeToFit
            style={styles.figure}
          />
        )}
        {isDeleted && <View style={styles.strike} />}
      </View>
      <View style={styles.markers}>
        {entry &&
          listOriginMarkers(entry).map((marker) => (
            <Icon key={marker} name={MARKER_ICONS[marker]} size={10} color="textSecondary" />
          ))}
      </View>
    </Pressable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', borderRadius: RADIUS.small },
  pressed: { backgroundColor: colors.fill },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.small - 2,
  },
  outlier: { backgroundColor: applyAlpha(colors.warning, 0.14) },
  figure: { flexShrink: 1 },
  // A view instead of a text decoration, so that it also strikes through the icon of a skip mark.
  strike: {
    position: 'absolute',
    top: '50%',
    left: 2,
    right: 2,
    height: 1.5,
    backgroundColor: colors.danger,
  },
  markers: { position: 'absolute', right: SPACE.xs, bottom: 2, flexDirection: 'row', gap: 3 },
}));
