import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import type { BarSegment, StationBar } from '@/domain/line/stationBars';

const MAX_BAR_WIDTH = 72;
const BAR_WIDTH_RATIO = 0.76;
const SEGMENT_GAP = 2;
const OVERVIEW_HEIGHT = 38;
const MAX_TICK_INTERVAL_COUNT = 5;
/** A takt beyond this multiple of the tallest bar would flatten the bars, so it is off scale. */
const MAX_TAKT_RATIO = 2.5;

export type Rectangle = { x: number; y: number; width: number; height: number };

export type SegmentLayout = Rectangle & { segment: BarSegment; segmentIndex: number };

export type BarLayout = Rectangle & { bar: StationBar; segments: SegmentLayout[] };

/** Coordinates are relative to the plot area, whose baseline is at `y = height`. */
export type StationChartLayout = {
  width: number;
  height: number;
  slotWidth: number;
  bars: BarLayout[];
  /** `value` is in the display unit. */
  ticks: { value: number; y: number }[];
  /** Undefined if the takt is off scale. */
  taktY: number | undefined;
};

type ChartData = { bars: readonly StationBar[]; taktMs: number; msPerUnit: number };

/** The smallest of 1, 2 or 5 times a power of ten that needs few enough ticks. */
export function chooseTickInterval(maxValue: number): number {
  const minInterval = maxValue / MAX_TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minInterval) ?? 10);
}

/** The gap is cut from the bottom of a segment, so that the bar's top stays at its true value. */
function stackSegments(segments: readonly BarSegment[], bar: Rectangle, pixelsPerMs: number) {
  let y = bar.y + bar.height;
  return segments.map((segment, segmentIndex): SegmentLayout => {
    const fullHeight = segment.durationMs * pixelsPerMs;
    const gap = segmentIndex === 0 ? 0 : Math.min(SEGMENT_GAP, fullHeight / 4);
    y -= fullHeight;
    return { segment, segmentIndex, x: bar.x, y, width: bar.width, height: fullHeight - gap };
  });
}

export function calculateChartScale({ bars, taktMs, msPerUnit }: ChartData): {
  maxMs: number;
  tickValues: number[];
} {
  const tallestBarMs = maxBy(bars, 'effectiveTimeMs')?.effectiveTimeMs || taktMs;
  const isTaktOnScale = taktMs <= tallestBarMs * MAX_TAKT_RATIO;
  const maxMs = isTaktOnScale ? Math.max(taktMs, tallestBarMs) : tallestBarMs;
  const tickInterval = chooseTickInterval(maxMs / msPerUnit);
  const tickCount = Math.floor(maxMs / (tickInterval * msPerUnit)) + 1;
  return { maxMs, tickValues: range(tickCount).map((tickIndex) => tickIndex * tickInterval) };
}

export function calculateStationChartLayout(
  data: ChartData,
  { slotWidth, height }: { slotWidth: number; height: number },
): StationChartLayout {
  const { bars, taktMs, msPerUnit } = data;
  const { maxMs, tickValues } = calculateChartScale(data);
  const pixelsPerMs = height / maxMs;
  const getY = (timeMs: number): number => height - timeMs * pixelsPerMs;
  const ticks = tickValues.map((value) => ({ value, y: getY(value * msPerUnit) }));

  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const barLayouts = bars.map((bar, barIndex): BarLayout => {
    const y = getY(bar.effectiveTimeMs);
    const bounds = {
      x: barIndex * slotWidth + (slotWidth - barWidth) / 2,
      y,
      width: barWidth,
      height: height - y,
    };
    return { ...bounds, bar, segments: stackSegments(bar.segments, bounds, pixelsPerMs) };
  });

  const taktY = taktMs <= maxMs ? getY(taktMs) : undefined;
  return { width: slotWidth * bars.length, height, slotWidth, bars: barLayouts, ticks, taktY };
}

/** All bars at a small scale, without their steps and without ticks. */
export function calculateOverviewLayout(data: ChartData, width: number): StationChartLayout {
  const bars = data.bars.map((bar): StationBar => {
    const { key, name, effectiveTimeMs } = bar;
    return { ...bar, segments: [{ key, kind: 'cycle', name, durationMs: effectiveTimeMs }] };
  });
  const size = { slotWidth: width / bars.length, height: OVERVIEW_HEIGHT };
  return { ...calculateStationChartLayout({ ...data, bars }, size), ticks: [] };
}
