import range from 'lodash/range';
import { calculateStatistics } from './calculateStatistics';
import { layoutDots } from './layoutDots';

const getDots = (valuesMs) => layoutDots(valuesMs, calculateStatistics(valuesMs, 1.5));

test('equal values are stacked around the axis', () => {
  expect(getDots([7, 7, 7]).map((dot) => dot.rowOffset)).toEqual([0, -1, 1]);
});

test('50,000 values give at most 200 dots', () => {
  expect(getDots(range(50_000)).length).toBeLessThanOrEqual(200);
});

test('a single outlier among 50,000 values keeps its dot', () => {
  const dots = getDots([...range(50_000), 900_000]);
  expect(dots.filter((dot) => dot.isOutlier)).toEqual([
    { valueMs: 900_000, rowOffset: 0, isOutlier: true },
  ]);
});
