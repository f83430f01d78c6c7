import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { TAKT_STROKE } from '@/components/charts/StationBarShapes';
import { useTheme } from '@/theme/useTheme';

const STEP_HEIGHTS_BY_STATION = [
  [22, 34],
  [26, 14],
  [24, 36, 22],
  [30, 18],
];
const BOTTLENECK_INDEX = 2;
const BASELINE_Y = 98;
const STEP_GAP = 3;

/** Four stacked stations on a line, the tallest of them at the takt. */
export function LineIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={176} height={124} viewBox="0 0 176 124">
        <Path d="M0 4H176" stroke={colors.textSecondary} {...TAKT_STROKE} />
        <Path d="M4 113H172" stroke={colors.controlBorder} strokeWidth={2} strokeLinecap="round" />
        {STEP_HEIGHTS_BY_STATION.flatMap((heights, stationIndex) => {
          const x = 10 + stationIndex * 42;
          const fill =
            stationIndex === BOTTLENECK_INDEX ? colors.chartAccent : colors.chartSeries[0];
          let y = BASELINE_Y + STEP_GAP;
          const steps = heights.map((height) => {
            y -= height + STEP_GAP;
            return (
              <Rect key={`${x}/${y}`} x={x} y={y} width={30} height={height} rx={4} fill={fill} />
            );
          });
          return [
            ...steps,
            <Circle key={x} cx={x + 15} cy={113} r={5} fill={colors.textSecondary} />,
          ];
        })}
      </Svg>
    </View>
  );
}
