import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { BarSegment, StationBar } from '@/domain/line/stationBars';
import { useLineFormat } from '@/hooks/useLineFormat';
import { applyAlpha } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from '../AppText';
import { PLOT_BLEED, StationBarShapes } from './StationBarShapes';
import type { ChartColorMode } from './stationChartColors';
import { calculateBarLayout, type ChartScale } from './stationChartLayout';

/** Chart labels grow with the system's text size up to this factor. */
export const MAX_LABEL_SCALE = 1.3;

/** A single word is truncated, because wrapping would split it at any letter. */
export function countNameLines(name: string): number {
  return /[\s-]/.test(name) ? 2 : 1;
}

/** The lines of text under the bar. */
export function countLabelLines({ name, parallelCount }: StationBar): number {
  return countNameLines(name) + (parallelCount > 1 ? 1 : 0);
}

export type StationPressHandlers = {
  onPressBar?: (bar: StationBar) => void;
  /** Makes each step a control of its own. The rest of the column still calls `onPressBar`. */
  onPressSegment?: (segment: BarSegment, bar: StationBar) => void;
};

type StationColumnProps = StationPressHandlers & {
  bar: StationBar;
  barIndex: number;
  scale: ChartScale;
  slotWidth: number;
  colorMode: ChartColorMode;
  /** The space above the plot, which fits one value label. */
  labelHeight: number;
  /** Each is left out when empty. */
  valueLabel: string;
  nameLabel: string;
  isNarrow: boolean;
};

/** One bar with its labels and touch areas. */
export function StationColumn({
  bar,
  barIndex,
  scale,
  slotWidth,
  colorMode,
  labelHeight,
  valueLabel,
  nameLabel,
  isNarrow,
  onPressBar,
  onPressSegment,
}: StationColumnProps): ReactNode {
  const { t, formatTime } = useLineFormat();
  const styles = useStyles();
  const barLayout = calculateBarLayout(bar, scale, slotWidth);
  const { y, segments } = barLayout;
  const { taktY = Infinity } = scale;
  const color = bar.isBottleneck ? 'accentText' : 'textSecondary';
  const isLabelOnTaktLine = taktY < y - 2 && taktY > y - labelHeight;
  const labelStyle = [styles.label, isNarrow && styles.overflowingLabel];
  const labelProps = { color, align: 'center', maxFontSizeMultiplier: MAX_LABEL_SCALE } as const;

  return (
    <View style={[{ width: slotWidth }, bar.isBottleneck && styles.raised]}>
      <View aria-hidden style={[styles.shapes, { top: labelHeight - PLOT_BLEED }]}>
        <StationBarShapes
          bar={bar}
          barLayout={barLayout}
          scale={scale}
          slotX={barIndex * slotWidth}
          slotWidth={slotWidth}
          colorMode={colorMode}
        />
      </View>
      <Pressable
        role={onPressBar ? 'button' : undefined}
        aria-label={t(bar.isBottleneck ? 'lines.chart.bottleneckBar' : 'lines.chart.bar', {
          name: bar.name,
          time: formatTime(bar.effectiveTimeMs),
        })}
        onPress={onPressBar && (() => onPressBar(bar))}
        style={({ pressed }) => [styles.column, pressed && onPressBar && styles.pressed]}
      >
        <View style={{ height: labelHeight + scale.height + SPACE.sm, paddingTop: y }}>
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
  // The bottleneck's value can overlap its neighbours' parts of the takt line.
  raised: { zIndex: 1 },
  shapes: { position: 'absolute', left: 0 },
  column: { flexGrow: 1, borderRadius: RADIUS.small },
  pressed: { backgroundColor: colors.fill },
  label: { alignItems: 'center' },
  // A label can be wider than a narrow column whose neighbours show none.
  overflowingLabel: { marginHorizontal: -SPACE.xl },
  name: { maxWidth: '100%' },
  opaque: { paddingHorizontal: 2, backgroundColor: colors.surface },
  segment: { position: 'absolute', left: 0, right: 0 },
  pressedSegment: { backgroundColor: applyAlpha(colors.surface, 0.4) },
}));
