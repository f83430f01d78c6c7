import type { BarSegment, StationBar } from '@/domain/line/stationBars';
import type { ValueClassKey } from '@/domain/study/analysis/standardTime';
import { applyAlpha, getSeriesColor, type ColorTokens } from '@/theme/colors';

export type ChartColorMode = 'step' | 'valueClass';

/** A stop share has a dashed `stroke`, so that colour is not its only cue. */
export type SegmentPaint = { fill: string; stroke?: string };

const SERIES_INDEX_BY_VALUE_CLASS = { valueAdding: 1, necessary: 0, waste: 4, unclassified: 3 };
const ALTERNATE_STEP_ALPHA = 0.8;

export function getValueClassPaint(valueClass: ValueClassKey, colors: ColorTokens): SegmentPaint {
  return { fill: getSeriesColor(colors, SERIES_INDEX_BY_VALUE_CLASS[valueClass]) };
}

export function getWorkPaint(isBottleneck: boolean, colors: ColorTokens): SegmentPaint {
  return { fill: isBottleneck ? colors.chartAccent : getSeriesColor(colors, 0) };
}

export function getStopPaint(colors: ColorTokens): SegmentPaint {
  return { fill: applyAlpha(colors.chartWarning, 0.25), stroke: colors.chartWarning };
}

export function getSegmentPaint(
  bar: Pick<StationBar, 'isBottleneck'>,
  segment: Pick<BarSegment, 'kind' | 'valueClass'>,
  segmentIndex: number,
  colorMode: ChartColorMode,
  colors: ColorTokens,
): SegmentPaint {
  if (segment.kind === 'stops') return getStopPaint(colors);
  if (colorMode === 'valueClass') {
    return getValueClassPaint(segment.valueClass ?? 'unclassified', colors);
  }
  const { fill } = getWorkPaint(bar.isBottleneck, colors);
  return { fill: segmentIndex % 2 === 0 ? fill : applyAlpha(fill, ALTERNATE_STEP_ALPHA) };
}
