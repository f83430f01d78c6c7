import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { BarSegment, StationBar } from '@/domain/line/stationBars';
import { useLineFormat } from '@/hooks/useLineFormat';
import { applyAlpha } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from '../AppText';
import type { BarLayout, StationChartLayout } from './stationChartLayout';

/** Chart labels grow with the system's text size up to this factor. */
export const MAX_LABEL_SCALE = 1.3;

/** A single word is truncated, because wrapping would split it at any letter. */
export function countNameLines(name: string): number {
  return /[\s-]/.test(name) ? 2 : 1;
}

export type StationPressHandlers = {
  onPressBar?: (bar: StationBar) => void;
  /** Makes each step a control of its own. The rest of the column still calls `onPressBar`. */
  onPressSegment?: (segment: BarSegment, bar: StationBar) => void;
};

type StationColumnProps = StationPressHandlers & {
  layout: StationChartLayout;
  barLayout: BarLayout;
  /** The space above the plot, which fits one value label. */
  labelHeight: number;
  /** Each is left out when empty. */
  valueLabel: string;
  nameLabel: string;
  isNarrow: boolean;
};

/** The labels and touch areas of one bar. */
export function StationColumn({
  layout,
  barLayout,
  labelHeight,
  valueLabel,
  nameLabel,
  isNarrow,
  onPressBar,
  onPressSegment,
}: StationColumnProps): ReactNode {
  const { t, formatTime } = useLineFormat();
  const styles = useStyles();
  const { bar, y, segments } = barLayout;
  const { taktY = Infinity, slotWidth } = layout;
  const color = bar.isBottleneck ? 'accentText' : 'textSecondary';
  const isLabelOnTaktLine = taktY < y - 2 && taktY > y - labelHeight;
  const labelStyle = [styles.label, isNarrow && styles.overflowingLabel];
  const labelProps = { color, align: 'center', maxFontSizeMultiplier: MAX_LABEL_SCALE } as const;

  return (
    <View style={{ width: slotWidth }}>
      <Pressable
        role={onPressBar ? 'button' : undefined}
        aria-label={t(bar.isBottleneck ? 'lines.chart.bottleneckBar' : 'lines.chart.bar', {
          name: bar.name,
          time: formatTime(bar.effectiveTimeMs),
        })}
        onPress={onPressBar && (() => onPressBar(bar))}
        style={({ pressed }) => [styles.column, pressed && onPressBar && styles.pressed]}
      >
        <View style={{ height: labelHeight + layout.height + SPACING.sm, paddingTop: y }}>
          <View style={labelStyle}>
            <AppText
              {...labelProps}
              preset="figureMicro"
              color={bar.isBottleneck ? 'accentText' : 'textPrimary'}
              numberOfLines={1}
              style={isLabelOnTaktLine && valueLabel !== '' && styles.opaque}
            >
              {valueLabel}
            </AppText>
          </View>
        </View>
        <View style={labelStyle}>
          <AppText
            {...labelProps}
            preset={bar.isBottleneck ? 'microStrong' : 'micro'}
            numberOfLines={countNameLines(nameLabel)}
            style={styles.name}
          >
            {nameLabel}
          </AppText>
        </View>
        {!isNarrow && bar.parallelCount > 1 && (
          <AppText {...labelProps} preset="figureMicro" color="textMuted">
            ×{bar.parallelCount}
          </AppText>
        )}
      </Pressable>
      {onPressSegment &&
        segments
          .filter(({ segment }) => segment.kind === 'step')
          .map(({ segment, y: segmentY, height }) => (
            <Pressable
              key={segment.key}
              role="button"
              aria-label={t('lines.chart.segment', {
                name: segment.name,
                station: bar.name,
                time: formatTime(segment.durationMs),
              })}
              onPress={() => onPressSegment(segment, bar)}
              style={({ pressed }) => [
                styles.segment,
                { top: labelHeight + segmentY, height },
                pressed && styles.pressedSegment,
              ]}
            />
          ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { flexGrow: 1, borderRadius: RADIUS.small },
  pressed: { backgroundColor: colors.fill },
  label: { alignItems: 'center' },
  // A label can be wider than a narrow column whose neighbours show none.
  overflowingLabel: { marginHorizontal: -SPACING.xl },
  name: { maxWidth: '100%' },
  opaque: { paddingHorizontal: 2, backgroundColor: colors.surface },
  segment: { position: 'absolute', left: 0, right: 0 },
  pressedSegment: { backgroundColor: applyAlpha(colors.surface, 0.4) },
}));
