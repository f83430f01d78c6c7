import {
  createCurvePath,
  createStepAreaPath,
  listCountTicks,
  listTickHours,
} from './chartGeometry';

const SIZE = { width: 100, height: 50 };

test.each([
  [8, [0, 2, 4, 6, 8]],
  [7.5, [0, 2, 4, 6]],
  [24, [0, 6, 12, 18, 24]],
  [720, [0, 180, 360, 540, 720]],
  [0.001, [0]],
])('a period of %d h has round ticks', (periodH, expectedHours) => {
  expect(listTickHours(periodH)).toEqual(expectedHours);
});

test.each([
  [718, [200, 400, 600]],
  [2, [1, 2]],
  [0, []],
])('an output of %d has round ticks', (maxCount, expectedCounts) => {
  expect(listCountTicks(maxCount, 100).map(({ count }) => count)).toEqual(expectedCounts);
});

test('a curve runs from the origin through the end of each bucket', () => {
  expect(createCurvePath([2, 10], 10, SIZE)).toBe('M0 50L50 40L100 0');
});

test('a curve without any output lies on the baseline', () => {
  expect(createCurvePath([0, 0], 0, SIZE)).toBe('M0 50L50 50L100 50');
});

test('a step area keeps each value for its whole bucket', () => {
  expect(createStepAreaPath([2, 10], 10, SIZE)).toBe('M0 50V40H50V0H100V50Z');
});
