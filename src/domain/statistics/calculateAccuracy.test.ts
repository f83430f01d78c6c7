import * as fc from 'fast-check';
import { studentt } from 'jstat';
import { calculateAccuracy } from './calculateAccuracy';

test('8, 7, 8, 8 and 7 give an epsilon of 8.95 % and need 11 values', () => {
  expect(calculateAccuracy([8, 7, 8, 8, 7], 0.05)).toMatchObject({
    epsilonRatio: expect.closeTo(0.0895, 4),
    requiredSampleCount: 11,
  });
});

test('one value has no accuracy', () => {
  expect(calculateAccuracy([8], 0.05)).toBeNull();
});

test.each([0, 5_000])('values that all equal %d have an epsilon of 0 and need 2', (valueMs) => {
  expect(calculateAccuracy([valueMs, valueMs, valueMs], 0.05)).toMatchObject({
    epsilonRatio: 0,
    requiredSampleCount: 2,
  });
});

test('a target of 0 is refused', () => {
  expect(() => calculateAccuracy([8, 7], 0)).toThrow('targetRatio is 0');
});

test('a required count past the safe integers is returned', () => {
  expect(calculateAccuracy([8, 7], 21 * 1e-12).requiredSampleCount).toBeGreaterThan(2 ** 53);
});

// Student's t at 0.975 by degrees of freedom, as in table B.1 of
// https://bookdown.org/pingapang9/linear_models_bookdown/appt.html
const T_TABLE = [
  ...[
    12.706, 4.303, 3.182, 2.776, 2.571, 2.447, 2.365, 2.306, 2.262, 2.228, 2.201, 2.179, 2.16,
    2.145, 2.131, 2.12, 2.11, 2.101, 2.093, 2.086, 2.08, 2.074, 2.069, 2.064, 2.06, 2.056, 2.052,
    2.048, 2.045, 2.042,
  ].map((quantile, index) => [index + 1, quantile]),
  [40, 2.021],
  [60, 2.0],
  [120, 1.98],
  [49_999, 1.96],
];

test.each(T_TABLE)('with %d degrees of freedom, t is %d', (degreesOfFreedom, expectedQuantile) => {
  // With one value above zeros, spread / (mean * sqrt(n)) is 1, so epsilon equals t.
  const valuesMs = [1_000, ...new Array(degreesOfFreedom).fill(0)];
  expect(calculateAccuracy(valuesMs, 0.05).epsilonRatio).toBeCloseTo(expectedQuantile, 3);
});

test('the required count is the first that meets the target in a search from 2', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 400 }),
    fc.constantFrom(0.05, 0.1, 0.5),
    (spreadMs, targetRatio) => {
      const getEpsilon = (count) =>
        (studentt.inv(0.975, count - 1) * spreadMs) / (1_000 * Math.sqrt(count));
      let expectedCount = 2;
      while (getEpsilon(expectedCount) > targetRatio) expectedCount += 1;
      const valuesMs = [1_000 - spreadMs, 1_000, 1_000 + spreadMs];
      expect(calculateAccuracy(valuesMs, targetRatio).requiredSampleCount).toBe(expectedCount);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 200 });
});
