import * as fc from 'fast-check';
import { mean, median, stdev } from 'jstat';
import { calculateStatistics } from './calculateStatistics';

const SAMPLE_MS = [10_000, 10_000, 11_000, 10_000, 30_000];

test('there are no statistics without values', () => {
  expect(calculateStatistics([], 1.5)).toBeNull();
});

test('one value has no spread', () => {
  expect(calculateStatistics([6_000], 1.5)).toMatchObject({
    medianMs: 6_000,
    iqrMeanMs: 6_000,
    standardDeviationMs: null,
  });
});

test('cleaning 10, 10, 11, 10 and 30 s removes one value and gives 10.25 s', () => {
  expect(calculateStatistics(SAMPLE_MS, 1.5)).toMatchObject({ outlierCount: 1, iqrMeanMs: 10_250 });
});

test('the other figures include the outlier', () => {
  expect(calculateStatistics(SAMPLE_MS, 1.5)).toMatchObject({
    sampleCount: 5,
    sumMs: 71_000,
    meanMs: 14_200,
    medianMs: 10_000,
    minMs: 10_000,
    maxMs: 30_000,
    standardDeviationMs: expect.closeTo(Math.sqrt(312_800_000 / 4)),
  });
});

test('quartiles interpolate at p * (n - 1)', () => {
  expect(calculateStatistics([1, 2, 4, 7, 8, 9, 10, 12], 1.5)).toMatchObject({
    lowerQuartileMs: 3.5,
    medianMs: 7.5,
    upperQuartileMs: 9.25,
  });
});

test('a value on a fence stays', () => {
  expect(calculateStatistics([70, 100, 110, 120, 150], 1.5).outlierCount).toBe(0);
});

test('a value 1 ms beyond either fence is removed', () => {
  expect(calculateStatistics([69, 100, 110, 120, 151], 1.5).outlierCount).toBe(2);
});

test('a value stays on a fence that is inexact in binary', () => {
  // 2.3 * 100 is 229.99999999999997.
  expect(calculateStatistics([1, 231, 240, 331, 340], 2.3).outlierCount).toBe(0);
});

test('cleaning is one pass', () => {
  // A second pass would also remove 20.
  expect(calculateStatistics([10, 10, 10, 10, 20, 100], 1.5).iqrMeanMs).toBe(12);
});

test('the spread of long, steady times keeps its precision', () => {
  const valuesMs = [86_400_000_001, 86_400_000_002, 86_400_000_003];
  expect(calculateStatistics(valuesMs, 1.5).standardDeviationMs).toBe(1);
});

test('mean, median and spread agree with jStat', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 0, max: 600_000 }), { minLength: 2 });
  const property = fc.property(valuesArbitrary, (valuesMs) => {
    expect(calculateStatistics(valuesMs, 1.5)).toMatchObject({
      meanMs: expect.closeTo(mean(valuesMs), 6),
      medianMs: median(valuesMs),
      standardDeviationMs: expect.closeTo(stdev(valuesMs, true), 6),
    });
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});
