import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import type { BarSegment, StationBar } from '@/domain/line/stationBars';

const MAX_BAR_WIDTH = 72;
export const BAR_WIDTH_RATIO = 0.76;
const SEGMENT_GAP = 2;
/** Gaps between thinner segments would only darken the bar. */
const MIN_HEIGHT_FOR_GAP = 3;
const MAX_TICK_INTERVAL_COUNT = 5;
/** A takt beyond this multiple of the tallest bar would flatten the bars, so it is off scale. */
const MAX_TAKT_RATIO = 2.5;

export type Rectangle = { x: number; y: number; width: number; height: number };

type SegmentLayout = Rectangle & { segment: BarSegment; segmentIndex: number };

/** `x` is relative to the bar's own slot. */
export type BarLayout = Rectangle & { segments: SegmentLayout[] };

/** Each `y` is relative to the plot area, whose baseline is at `y = height`. */
export type ChartScale = {
  height: number;
  pixelsPerMs: number;
  /** `value` is in the display unit. */
  ticks: { value: number; y: number }[];
  /** Undefined if the takt is off scale. */
  taktY: number | undefined;
};

type ChartData = {
  bars: readonly Pick<StationBar, 'effectiveTimeMs'>[];
  taktMs: number;
  msPerUnit: number;
};

/** The smallest of 1, 2 or 5 times a power of ten that needs few enough ticks. */
export function chooseTickInterval(maxValue: number): number {
  const minInterval = maxValue / MAX_TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minInterval) ?? 10);
}

/** The gap is cut from the bottom of a segment, so that the bar's top stays at its true value. */
function stackSegments(
  segments: readonly BarSegment[],
  bar: Rectangle,
  pixelsPerMs: number,
): SegmentLayout[] {
  let y = bar.y + bar.height;
  return segments.map((segment, segmentIndex): SegmentLayout => {
    const fullHeight = segment.durationMs * pixelsPerMs;
    const hasGap = segmentIndex > 0 && fullHeight >= MIN_HEIGHT_FOR_GAP;
    const gap = hasGap ? Math.min(SEGMENT_GAP, fullHeight / 4) : 0;
    y -= fullHeight;
    return { segment, segmentIndex, x: bar.x, y, width: bar.width, height: fullHeight - gap };
  });
}

export function calculateChartScale(
  { bars, taktMs, msPerUnit }: ChartData,
  height: number,
): ChartScale {
  const tallestBarMs = maxBy(bars, 'effectiveTimeMs')?.effectiveTimeMs || taktMs;
  const isTaktOnScale = taktMs <= tallestBarMs * MAX_TAKT_RATIO;
  const maxMs = isTaktOnScale ? Math.max(taktMs, tallestBarMs) : tallestBarMs;
  const pixelsPerMs = height / maxMs;
  const getY = (timeMs: number): number => height - timeMs * pixelsPerMs;
  const tickInterval = chooseTickInterval(maxMs / msPerUnit);
  const tickCount = Math.floor(maxMs / (tickInterval * msPerUnit)) + 1;
  const ticks = range(tickCount).map((tickIndex) => {
    const value = tickIndex * tickInterval;
    return { value, y: getY(value * msPerUnit) };
  });
  return { height, pixelsPerMs, ticks, taktY: isTaktOnScale ? getY(taktMs) : undefined };
}

export function calculateBarLayout(
  bar: StationBar,
  scale: ChartScale,
  slotWidth: number,
): BarLayout {
  const width = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const height = bar.effectiveTimeMs * scale.pixelsPerMs;
  const bounds = { x: (slotWidth - width) / 2, y: scale.height - height, width, height };
  return { ...bounds, segments: stackSegments(bar.segments, bounds, scale.pixelsPerMs) };
}
