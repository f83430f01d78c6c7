import range from 'lodash/range';
import { chooseTickInterval } from '@/components/charts/stationChartLayout';

export type PlotSize = { width: number; height: number };

const MAX_TICK_INTERVAL_COUNT = 4;
/** Intervals that divide a shift, a day or 30 days evenly. */
const TICK_INTERVALS_HOURS = [
  0.01, 0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 3, 6, 12, 24, 48, 72, 120, 180,
];

export function listTickHours(periodH: number): number[] {
  const interval =
    TICK_INTERVALS_HOURS.find((hours) => hours * MAX_TICK_INTERVAL_COUNT >= periodH) ?? periodH;
  return range(Math.floor(periodH / interval) + 1).map((tickIndex) => tickIndex * interval);
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

function getY(value: number, maxValue: number, height: number): number {
  return roundCoordinate(height * (1 - value / Math.max(1, maxValue)));
}

/** Round whole numbers above 0 and up to `maxCount`. */
export function listCountTicks(maxCount: number, height: number): { count: number; y: number }[] {
  const interval = Math.max(1, chooseTickInterval(Math.max(1, maxCount)));
  return range(interval, maxCount + 1, interval).map((count) => ({
    count,
    y: getY(count, maxCount, height),
  }));
}

/** An SVG path from the origin through the value at the end of each bucket. */
export function createCurvePath(
  values: readonly number[],
  maxValue: number,
  size: PlotSize,
): string {
  const points = values.map((value, bucketIndex) => {
    const x = roundCoordinate((size.width * (bucketIndex + 1)) / values.length);
    return `L${x} ${getY(value, maxValue, size.height)}`;
  });
  return `M0 ${size.height}${points.join('')}`;
}

/** A closed SVG path under each bucket's value. */
export function createStepAreaPath(
  values: readonly number[],
  maxValue: number,
  size: PlotSize,
): string {
  const steps = values.map((value, bucketIndex) => {
    const x = roundCoordinate((size.width * (bucketIndex + 1)) / values.length);
    return `V${getY(value, maxValue, size.height)}H${x}`;
  });
  return `M0 ${size.height}${steps.join('')}V${size.height}Z`;
}
