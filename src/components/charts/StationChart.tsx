import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StationBar } from '@/domain/line/stationBars';
import { formatDuration } from '@/domain/numbers/formatDuration';
import { MS_PER_UNIT } from '@/domain/numbers/units';
import { useLineFormat } from '@/hooks/useLineFormat';
import { SPACE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/textStyles';
import { AppText } from '../AppText';
import { MiniatureBars } from './MiniatureBars';
import { ScrollingPlot } from './ScrollingPlot';
import { StationChartCaption } from './StationChartCaption';
import type { ChartColorMode } from './stationChartColors';
import { calculateChartColumns } from './stationChartColumns';
import { calculateChartScale } from './stationChartLayout';
import { StationChartLegend } from './StationChartLegend';
import {
  countLabelLines,
  MAX_LABEL_SCALE,
  StationColumn,
  type StationPressHandlers,
} from './StationColumn';

const LABEL_HEIGHT = 17;
const OVERVIEW_HEIGHT = 38;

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

  const data = { bars, taktMs: taktMs ?? lineCycleMs, msPerUnit: MS_PER_UNIT[axisUnit] };
  const scale = calculateChartScale(data, plotHeight);
  const { axisWidth, slotWidth, visibleCount, overflow, showsAllValues, numberInterval } =
    calculateChartColumns({
      width,
      barCount: bars.length,
      tickLength: max(scale.ticks.map(({ value }) => formatValue(value).length)) ?? 1,
      valueLength: formatBarValue(longestBar).length,
      labelScale,
      fitsWidth,
    });
  const namesHeight =
    (max(bars.map(countLabelLines)) ?? 1) * TEXT_STYLES.micro.lineHeight * labelScale;

  function getNameLabel(bar: StationBar, stationNumber: number): string {
    if (overflow !== 'number') return bar.name;
    return stationNumber % numberInterval === 0 ? String(stationNumber) : '';
  }

  function renderColumn(bar: StationBar, barIndex: number): ReactElement {
    return (
      <StationColumn
        key={bar.key}
        bar={bar}
        barIndex={barIndex}
        scale={scale}
        slotWidth={slotWidth}
        colorMode={colorMode}
        labelHeight={labelHeight}
        valueLabel={showsAllValues || bar.isBottleneck ? formatBarValue(bar) : ''}
        nameLabel={getNameLabel(bar, barIndex + 1)}
        isNarrow={overflow === 'number'}
        {...pressHandlers}
      />
    );
  }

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
        isLineOffScale={scale.taktY === undefined}
      />
      <View style={styles.row}>
        <View aria-hidden style={{ width: axisWidth }}>
          {scale.ticks.map(({ value, y }) => (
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
            // A scroll offset is valid for one slot width only.
            key={slotWidth}
            bars={bars}
            slotWidth={slotWidth}
            visibleCount={visibleCount}
            minHeight={labelHeight + plotHeight + SPACE.sm + namesHeight}
            initialCenterIndex={bars.indexOf(longestBar)}
            renderColumn={renderColumn}
            overview={
              <MiniatureBars
                bars={bars}
                scale={calculateChartScale(data, OVERVIEW_HEIGHT)}
                width={width - axisWidth}
              />
            }
          />
        ) : (
          bars.map(renderColumn)
        )}
      </View>
      <StationChartLegend bars={bars} colorMode={colorMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  tick: { position: 'absolute', right: SPACE.xs },
});
