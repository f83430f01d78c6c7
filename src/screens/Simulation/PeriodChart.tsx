import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { formatHours } from '@/domain/simulation/formatTimes';
import {
  getPeriodMs,
  mergeFailureIntervals,
  type SimulationSetup,
} from '@/domain/simulation/simRun';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { listTickHours, type PlotSize } from './chartGeometry';

export const FAILURE_BAND_ALPHA = 0.25;
const INITIAL_WIDTH = 320;
/** Keeps a short failure visible in a long period. */
const MIN_BAND_WIDTH = 2;
/** Keeps a stroke along the plot's top or bottom from being clipped. */
const STROKE_MARGIN = 2;
const TICK_LENGTH = 4;
const TICK_LABEL_WIDTH = 56;
/** Any larger, and the last two labels of a 720 h axis touch on a narrow phone. */
const MAX_TICK_LABEL_SCALE = 1.15;

type PeriodChartProps = {
  setup: SimulationSetup;
  height: number;
  /** Read by screen readers instead of the drawing. */
  summary: string;
  renderPlot: (size: PlotSize) => ReactNode;
};

/** The frame of a chart over the simulated period: its time axis and the shaded failures. */
export function PeriodChart({ setup, height, summary, renderPlot }: PeriodChartProps): ReactNode {
  const { language } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useContainerWidth(INITIAL_WIDTH);
  const widthPerMs = width / getPeriodMs(setup);
  const ticks = listTickHours(setup.periodH).map((hours) => ({
    label: formatHours(hours, language),
    x: (width * hours) / setup.periodH,
  }));

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width="100%" height={STROKE_MARGIN + height + TICK_LENGTH}>
        <G transform={`translate(0 ${STROKE_MARGIN})`}>
          <Line x2={width} y1={height} y2={height} stroke={colors.controlBorder} />
          {ticks.map(({ x }) => (
            <Line
              key={x}
              x1={x}
              x2={x}
              y1={height}
              y2={height + TICK_LENGTH}
              stroke={colors.controlBorder}
            />
          ))}
          {renderPlot({ width, height })}
          {mergeFailureIntervals(setup).map(({ startMs, durationMs }) => (
            <Rect
              key={startMs}
              x={Math.min(startMs * widthPerMs, width - MIN_BAND_WIDTH)}
              width={Math.max(durationMs * widthPerMs, MIN_BAND_WIDTH)}
              height={height}
              fill={applyAlpha(colors.danger, FAILURE_BAND_ALPHA)}
            />
          ))}
        </G>
      </Svg>
      <View style={styles.axis}>
        {ticks.map(({ label, x }) => {
          const isAtEnd = x > width - TICK_LABEL_WIDTH / 3;
          const position = isAtEnd
            ? ({ right: 0, textAlign: 'right' } as const)
            : ({ left: x - TICK_LABEL_WIDTH / 2, textAlign: 'center' } as const);
          return (
            <AppText
              key={x}
              preset="figureMicro"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TICK_LABEL_SCALE}
              // The first label stays in the layout flow and gives the axis its height.
              style={x > 0 && [styles.tickLabel, position]}
            >
              {label}
            </AppText>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: SPACE.xs / 2 },
  tickLabel: { position: 'absolute', width: TICK_LABEL_WIDTH },
});
