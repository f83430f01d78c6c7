import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useTheme } from '@/theme/useTheme';

const SIZE = 40;
const MAX_SLOT_WIDTH = 13;
const MIN_BOTTLENECK_WIDTH = 2.5;

/** The stations' effective times as a small bar chart. */
export function LineThumbnail({ resolvedLine }: { resolvedLine: ResolvedLine }): ReactNode {
  const { colors } = useTheme();
  const { stations, analysis } = resolvedLine;
  const slotWidth = Math.min(MAX_SLOT_WIDTH, SIZE / stations.length);
  const barWidth = slotWidth * 0.75;
  const startX = (SIZE - slotWidth * (stations.length - 1)) / 2;

  function createBarsPath(isBottleneck: boolean): string {
    const paths = stations.map(({ elementIndex }, stationIndex) => {
      if ((elementIndex === analysis.bottleneckIndex) !== isBottleneck) return '';
      const heightRatio = analysis.elements[elementIndex].effectiveTimeMs / analysis.lineCycleMs;
      return `M${startX + stationIndex * slotWidth} ${SIZE}v${-SIZE * heightRatio}`;
    });
    return paths.join('');
  }

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} strokeWidth={barWidth}>
        <Path d={createBarsPath(false)} stroke={colors.chartSeries[0]} />
        <Path
          d={createBarsPath(true)}
          stroke={colors.chartAccent}
          strokeWidth={Math.max(MIN_BOTTLENECK_WIDTH, barWidth)}
        />
      </Svg>
    </View>
  );
}
