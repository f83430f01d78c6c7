import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Polyline } from 'react-native-svg';
import { createLinearScale } from '@/domain/numbers/linearScale';
import { isOutlier, type Statistics } from '@/domain/statistics/calculateStatistics';
import type { CycleTimes } from '@/domain/study/analysis/collectTimes';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { getSeriesColor } from '@/theme/colors';
import { TEXT_STYLES } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';
import { createCirclesPath } from './plotGeometry';

export const CHART_HEIGHT = 150;
/** Aligns the outer grid lines with the middle of their labels. */
const MARGIN = TEXT_STYLES.figureMicro.lineHeight / 2;
/** With more points, dots would merge into the line. */
const MAX_DOT_COUNT = 40;

type CycleChartProps = {
  points: readonly CycleTimes[];
  statistics: Statistics;
  indexRange: readonly [firstCycleIndex: number, lastCycleIndex: number];
  ticksMs: readonly number[];
};

export function CycleChart({
  points,
  statistics,
  indexRange,
  ticksMs,
}: CycleChartProps): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useContainerWidth();
  const color = getSeriesColor(colors, 0);
  const getX = createLinearScale(indexRange, [MARGIN, width - MARGIN]);
  const getY = createLinearScale(
    [statistics.minMs, statistics.maxMs],
    [CHART_HEIGHT - MARGIN, MARGIN],
  );
  const vertices = points.map(({ cycle, sumMs }) => ({
    x: getX(cycle.index),
    y: getY(sumMs),
    sumMs,
  }));
  const [outliers, others] = partition(vertices, ({ sumMs }) => isOutlier(sumMs, statistics));
  const isDense = points.length > MAX_DOT_COUNT;
  const getLevel = (valueMs: number): Record<'x1' | 'x2' | 'y1' | 'y2', number> => ({
    x1: 0,
    x2: width,
    y1: getY(valueMs),
    y2: getY(valueMs),
  });

  return (
    <View onLayout={onLayout} style={styles.chart}>
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          {ticksMs.map((tickMs) => (
            <Line key={tickMs} {...getLevel(tickMs)} stroke={colors.divider} />
          ))}
          <Polyline
            points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={isDense ? 1 : 2}
            strokeLinejoin="round"
          />
          <Line {...getLevel(statistics.meanMs)} stroke={colors.textSecondary} />
          {!isDense && <Path d={createCirclesPath(others, 3.25)} fill={color} />}
          <Path
            d={createCirclesPath(outliers, isDense ? 2.5 : 4)}
            fill={colors.surface}
            stroke={colors.chartWarning}
            strokeWidth={isDense ? 1.25 : 1.75}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
