import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { StationBar } from '@/domain/line/stationBars';
import { useTheme } from '@/theme/useTheme';
import { getPlotViewport, TAKT_STROKE } from './StationBarShapes';
import { getWorkPaint } from './stationChartColors';
import { BAR_WIDTH_RATIO, type ChartScale } from './stationChartLayout';

const MIN_BOTTLENECK_WIDTH = 2.5;

type MiniatureBarsProps = {
  bars: readonly Pick<StationBar, 'effectiveTimeMs' | 'isBottleneck'>[];
  scale: Pick<ChartScale, 'height' | 'pixelsPerMs' | 'taktY'>;
  width: number;
};

/** All bars at a small scale, without steps or labels. */
export function MiniatureBars({ bars, scale, width }: MiniatureBarsProps): ReactNode {
  const { colors } = useTheme();
  const { height, pixelsPerMs, taktY } = scale;
  const slotWidth = width / bars.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;

  function renderBars(isBottleneck: boolean, strokeWidth: number): ReactNode {
    const paths = bars.map((bar, barIndex) =>
      bar.isBottleneck === isBottleneck
        ? `M${(barIndex + 0.5) * slotWidth} ${height}v${-bar.effectiveTimeMs * pixelsPerMs}`
        : '',
    );
    const { fill } = getWorkPaint(isBottleneck, colors);
    return <Path d={paths.join('')} stroke={fill} strokeWidth={strokeWidth} />;
  }

  return (
    <Svg {...getPlotViewport(width, height)}>
      {renderBars(false, barWidth)}
      {renderBars(true, Math.max(MIN_BOTTLENECK_WIDTH, barWidth))}
      {taktY !== undefined && (
        <Path d={`M0 ${taktY}H${width}`} stroke={colors.textPrimary} {...TAKT_STROKE} />
      )}
    </Svg>
  );
}
