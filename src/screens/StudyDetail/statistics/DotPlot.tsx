import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { createLinearScale } from '@/domain/numbers/linearScale';
import type { Statistics } from '@/domain/statistics/calculateStatistics';
import { layoutDots } from '@/domain/statistics/layoutDots';
import type { Unit } from '@/domain/study/schema';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { useTheme } from '@/theme/useTheme';
import { createCirclesPath } from './plotGeometry';

const HEIGHT = 36;
const AXIS_Y = HEIGHT / 2;
const BOX_HEIGHT = 22;
const ROW_HEIGHT = 5.5;
const DOT_RADIUS = 3.25;
const OUTLIER_RADIUS = 4;
const MARGIN = 8;

type DotPlotProps = {
  valuesMs: readonly number[];
  statistics: Statistics;
  chosenValueMs: number;
  unit: Unit;
  color: string;
};

export function DotPlot({
  valuesMs,
  statistics,
  chosenValueMs,
  unit,
  color,
}: DotPlotProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWithUnit } = useDurationFormatter(unit);
  const { width, onLayout } = useContainerWidth();
  const dots = useMemo(() => layoutDots(valuesMs, statistics), [valuesMs, statistics]);

  const { minMs, maxMs, lowerQuartileMs, upperQuartileMs, outlierCount } = statistics;
  const getX = createLinearScale([minMs, maxMs], [MARGIN, width - MARGIN]);
  const getCenters = (isOutlier: boolean): { x: number; y: number }[] =>
    dots
      .filter((dot) => dot.isOutlier === isOutlier)
      .map((dot) => ({ x: getX(dot.valueMs), y: AXIS_Y + dot.rowOffset * ROW_HEIGHT }));
  const summary = t('statistics.step.plotSummary', {
    min: formatWithUnit(minMs),
    max: formatWithUnit(maxMs),
    lowerQuartile: formatWithUnit(lowerQuartileMs),
    upperQuartile: formatWithUnit(upperQuartileMs),
    outlierCount,
  });

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.plot}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.divider} />
          <Rect
            x={getX(lowerQuartileMs)}
            y={AXIS_Y - BOX_HEIGHT / 2}
            width={getX(upperQuartileMs) - getX(lowerQuartileMs)}
            height={BOX_HEIGHT}
            rx={5}
            fill={color}
            fillOpacity={0.22}
          />
          <Path d={createCirclesPath(getCenters(false), DOT_RADIUS)} fill={color} />
          <Path
            d={createCirclesPath(getCenters(true), OUTLIER_RADIUS)}
            fill="none"
            stroke={colors.chartWarning}
            strokeWidth={1.75}
          />
          <Rect
            x={getX(chosenValueMs) - 1}
            y={3}
            width={2}
            height={HEIGHT - 6}
            rx={1}
            fill={colors.textPrimary}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
