import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StationBar } from '@/domain/line/stationBars';
import { formatDuration } from '@/domain/numbers/formatDuration';
import { MS_PER_UNIT } from '@/domain/numbers/units';
import { useLineFormat } from '@/hooks/useLineFormat';
import { SPACING } from '@/theme/metrics';
import { AppText } from '../AppText';
import { ScrollingPlot } from './ScrollingPlot';
import { PLOT_BLEED, StationBarShapes } from './StationBarShapes';
import { StationChartCaption } from './StationChartCaption';
import type { ChartColorMode } from './stationChartColors';
import { calculateChartColumns } from './stationChartColumns';
import {
  calculateChartScale,
  calculateOverviewLayout,
  calculateStationChartLayout,
} from './stationChartLayout';
import { StationChartLegend } from './StationChartLegend';
import { MAX_LABEL_SCALE, StationColumn, type StationPressHandlers } from './StationColumn';

const LABEL_HEIGHT = 17;

type StationChartProps = StationPressHandlers & {
  /** From `buildStationBars`. At least one. */
  bars: readonly StationBar[];
  /** The dashed line lies at `taktMs`, or without a demand at `lineCycleMs`. */
  taktMs: number | undefined;
  lineCycleMs: number;
  width: number;
  plotHeight?: number;
  colorMode?: ChartColorMode;
  /** For a printed chart: many bars become narrow and numbered instead of scrolling. */
  fitsWidth?: boolean;
};

/**
 * The stacked chart of a line's stations. For print colours, wrap it in a `ThemeProvider` with
 * `fixedScheme="light"`.
 */
export function StationChart({
  bars,
  taktMs,
  lineCycleMs,
  width,
  plotHeight = 180,
  colorMode = 'step',
  fitsWidth = false,
  ...pressHandlers
}: StationChartProps): ReactNode {
  const { t, language, unit, formatTime, formatValue } = useLineFormat();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const labelHeight = LABEL_HEIGHT * labelScale;
  const axisUnit = unit === 'mmss' ? 's' : unit;
  const formatBarValue = (bar: StationBar): string =>
    formatDuration(bar.effectiveTimeMs, axisUnit, language);
  const longestBar = maxBy(bars, 'effectiveTimeMs') ?? bars[0];

  const data = useMemo(
    () => ({ bars, taktMs: taktMs ?? lineCycleMs, msPerUnit: MS_PER_UNIT[axisUnit] }),
    [bars, taktMs, lineCycleMs, axisUnit],
  );
  const { axisWidth, slotWidth, overflow, showsAllValues, numberInterval } = calculateChartColumns({
    width,
    barCount: bars.length,
    tickLength:
      max(calculateChartScale(data).tickValues.map((tick) => formatValue(tick).length)) ?? 1,
    valueLength: formatBarValue(longestBar).length,
    labelScale,
    fitsWidth,
  });
  const layout = useMemo(
    () => calculateStationChartLayout(data, { slotWidth, height: plotHeight }),
    [data, slotWidth, plotHeight],
  );

  function getNameLabel(bar: StationBar, stationNumber: number): string {
    if (overflow !== 'number') return bar.name;
    return stationNumber % numberInterval === 0 ? String(stationNumber) : '';
  }

  const plot = (
    <View style={styles.row}>
      <View aria-hidden style={[styles.shapes, { top: labelHeight - PLOT_BLEED }]}>
        <StationBarShapes layout={layout} colorMode={colorMode} />
      </View>
      {layout.bars.map((barLayout, barIndex) => (
        <StationColumn
          key={barLayout.bar.key}
          layout={layout}
          barLayout={barLayout}
          labelHeight={labelHeight}
          valueLabel={
            showsAllValues || barLayout.bar.isBottleneck ? formatBarValue(barLayout.bar) : ''
          }
          nameLabel={getNameLabel(barLayout.bar, barIndex + 1)}
          isNarrow={overflow === 'number'}
          {...pressHandlers}
        />
      ))}
    </View>
  );

  const plotWidth = width - axisWidth;
  return (
    <View style={[styles.chart, { width }]}>
      <StationChartCaption
        summary={t('lines.chart.summary', {
          count: bars.length,
          name: longestBar.name,
          time: formatTime(longestBar.effectiveTimeMs),
        })}
        axisUnit={axisUnit}
        lineLabel={t(taktMs === undefined ? 'lines.chart.lineCycle' : 'lines.chart.takt', {
          time: formatTime(data.taktMs),
        })}
        isLineOffScale={layout.taktY === undefined}
      />
      <View style={styles.row}>
        <View aria-hidden style={{ width: axisWidth }}>
          {layout.ticks.map(({ value, y }) => (
            <AppText
              key={value}
              preset="figureMicro"
              color="textMuted"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={[styles.tick, { top: y + labelHeight / 2 + 1 }]}
            >
              {formatValue(value)}
            </AppText>
          ))}
        </View>
        {overflow === 'scroll' ? (
          <ScrollingPlot
            width={plotWidth}
            contentWidth={layout.width}
            initialCenterX={(bars.indexOf(longestBar) + 0.5) * slotWidth}
            overview={
              <StationBarShapes
                layout={calculateOverviewLayout(data, plotWidth)}
                colorMode="step"
              />
            }
          >
            {plot}
          </ScrollingPlot>
        ) : (
          plot
        )}
      </View>
      <StationChartLegend bars={bars} colorMode={colorMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  shapes: { position: 'absolute', left: 0 },
  tick: { position: 'absolute', right: SPACING.xs },
});
