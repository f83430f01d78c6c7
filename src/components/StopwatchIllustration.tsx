import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

/** The app's mark: a stopwatch whose dial shows two finished steps and the running one. */
export function StopwatchIllustration(): ReactNode {
  const { colors } = useTheme();
  const arcs = [
    { path: 'M56 30 A38 38 0 0 1 94 68', color: colors.chartSeries[0] },
    { path: 'M93.8 72 A38 38 0 0 1 32.6 97.9', color: colors.chartSeries[1] },
    { path: 'M29.6 95.3 A38 38 0 0 1 19.9 56.3', color: colors.accent },
  ];
  return (
    <View aria-hidden>
      <Svg width={112} height={124} viewBox="0 0 112 124">
        <Rect x={45} y={2} width={22} height={8} rx={3} fill={colors.textSecondary} />
        <Circle
          cx={56}
          cy={68}
          r={51}
          fill={colors.surface}
          stroke={colors.controlBorder}
          strokeWidth={2}
        />
        {arcs.map(({ path, color }) => (
          <Path key={path} d={path} stroke={color} strokeWidth={9} fill="none" />
        ))}
        <Line
          x1={56}
          y1={68}
          x2={33}
          y2={60.5}
          stroke={colors.textPrimary}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={56} cy={68} r={4.5} fill={colors.textPrimary} />
      </Svg>
    </View>
  );
}
