import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { getSegmentPaint, type ChartColorMode, type SegmentPaint } from './stationChartColors';
import type { Rectangle, StationChartLayout } from './stationChartLayout';

const CORNER_RADIUS = 3;
/** Leaves room for the stroke of a line at the top or the bottom of the plot. */
export const PLOT_BLEED = 1;
export const TAKT_STROKE = { strokeWidth: 1.5, strokeDasharray: '5 4' };

function createRectanglePath({ x, y, width, height }: Rectangle): string {
  const radius = Math.min(CORNER_RADIUS, width / 4, height / 2);
  if (radius < 1) return `M${x} ${y}h${width}v${height}h${-width}z`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const createArc = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  return [
    `M${x + radius} ${y}h${innerWidth}${createArc(radius, radius)}`,
    `v${innerHeight}${createArc(-radius, radius)}`,
    `h${-innerWidth}${createArc(-radius, -radius)}`,
    `v${-innerHeight}${createArc(radius, -radius)}z`,
  ].join('');
}

type StationBarShapesProps = {
  layout: StationChartLayout;
  colorMode: ChartColorMode;
};

/** Draws one path per colour, so the number of native views is independent of the step count. */
export const StationBarShapes = memo(function StationBarShapes({
  layout,
  colorMode,
}: StationBarShapesProps): ReactNode {
  const { colors } = useTheme();
  const shapesByFill = new Map<string, SegmentPaint & { path: string }>();
  for (const { bar, segments } of layout.bars) {
    for (const segmentLayout of segments) {
      const { segment, segmentIndex } = segmentLayout;
      const paint = getSegmentPaint(bar, segment, segmentIndex, colorMode, colors);
      const path = createRectanglePath(segmentLayout);
      const shape = shapesByFill.get(paint.fill);
      if (shape) shape.path += path;
      else shapesByFill.set(paint.fill, { ...paint, path });
    }
  }

  const { width, ticks, taktY } = layout;
  const height = layout.height + 2 * PLOT_BLEED;
  return (
    <Svg width={width} height={height} viewBox={`0 ${-PLOT_BLEED} ${width} ${height}`}>
      <Path d={ticks.map(({ y }) => `M0 ${y}H${width}`).join('')} stroke={colors.divider} />
      {Array.from(shapesByFill.values(), ({ fill, stroke, path }) => (
        <Path key={fill} d={path} fill={fill} stroke={stroke} strokeDasharray="3 2" />
      ))}
      {taktY !== undefined && (
        <Path d={`M0 ${taktY}H${width}`} stroke={colors.textPrimary} {...TAKT_STROKE} />
      )}
    </Svg>
  );
});
