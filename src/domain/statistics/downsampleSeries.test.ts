import range from 'lodash/range';
import { downsampleSeries } from './downsampleSeries';

const getValue = (point) => point.value;

test('a short series stays whole', () => {
  const points = [{ value: 1 }, { value: 2 }, { value: 3 }];
  expect(downsampleSeries(points, getValue, 4)).toEqual(points);
});

test('each bucket keeps its extremes in their order', () => {
  const points = [5, 9, 5, 1, 2, 5, 8, 5].map((value) => ({ value }));
  expect(downsampleSeries(points, getValue, 4).map(getValue)).toEqual([9, 1, 2, 8]);
});

test('50,000 points are reduced to the maximum count', () => {
  const points = range(50_000).map((value) => ({ value }));
  expect(downsampleSeries(points, getValue, 200)).toHaveLength(200);
});
