import type { ReactNode } from 'react';
import Svg, { Path, type SvgProps } from 'react-native-svg';
import type { StationBar } from '@/domain/line/stationBars';
import { useTheme } from '@/theme/useTheme';
import { getSegmentPaint, type ChartColorMode, type SegmentPaint } from './stationChartColors';
import type { BarLayout, ChartScale, Rectangle } from './stationChartLayout';

const CORNER_RADIUS = 3;
/** Leaves room for the stroke of a line at the top or the bottom of the plot. */
export const PLOT_BLEED = 1;
export const TAKT_STROKE = { strokeWidth: 1.5, strokeDasharray: '5 4' };

/** On a phone `Svg` truncates a fractional size, which would shrink the drawing. */
export function getPlotViewport(plotWidth: number, plotHeight: number): SvgProps {
  const width = Math.ceil(plotWidth);
  const height = Math.ceil(plotHeight) + 2 * PLOT_BLEED;
  return { width, height, viewBox: `0 ${-PLOT_BLEED} ${width} ${height}` };
}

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
  bar: StationBar;
  barLayout: BarLayout;
  scale: ChartScale;
  /** The slot's position in the chart, which joins its part of the takt line to its neighbours'. */
  slotX: number;
  slotWidth: number;
  colorMode: ChartColorMode;
};

/**
 * One slot of the plot: its grid lines, its bar and its part of the takt line. It draws one path
 * per colour, so the number of native views is independent of the step count.
 */
export function StationBarShapes({
  bar,
  barLayout,
  scale,
  slotX,
  slotWidth,
  colorMode,
}: StationBarShapesProps): ReactNode {
  const { colors } = useTheme();
  const shapesByFill = new Map<string, SegmentPaint & { path: string }>();
  for (const segmentLayout of barLayout.segments) {
    const { segment, segmentIndex } = segmentLayout;
    const paint = getSegmentPaint(bar, segment, segmentIndex, colorMode, colors);
    const path = createRectanglePath(segmentLayout);
    const shape = shapesByFill.get(paint.fill);
    if (shape) shape.path += path;
    else shapesByFill.set(paint.fill, { ...paint, path });
  }

  const { ticks, taktY } = scale;
  return (
    <Svg {...getPlotViewport(slotWidth, scale.height)}>
      <Path d={ticks.map(({ y }) => `M0 ${y}H${slotWidth}`).join('')} stroke={colors.divider} />
      {Array.from(shapesByFill.values(), ({ fill, stroke, path }) => (
        <Path key={fill} d={path} fill={fill} stroke={stroke} strokeDasharray="3 2" />
      ))}
      {taktY !== undefined && (
        <Path
          d={`M0 ${taktY}H${slotWidth}`}
          stroke={colors.textPrimary}
          strokeDashoffset={slotX}
          {...TAKT_STROKE}
        />
      )}
    </Svg>
  );
}
