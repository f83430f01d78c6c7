import * as fc from 'fast-check';
import { formatDuration, formatDurationWithUnit } from './formatDuration';

test.each([
  [6_000, 's', '6.00'],
  [6_000, 'HM', '10.00'],
  [6_000, 'TMU', '166.7'],
  [6_000, 'mmss', '00:06.000'],
  [65_250, 'mmss', '01:05.250'],
  [59_999.5, 'mmss', '01:00.000'],
  [7_200_000, 'mmss', '120:00.000'],
  [-3_160, 'mmss', '-00:03.160'],
  [-3_160, 's', '-3.16'],
  [0, 'TMU', '0.0'],
])('formatDuration writes %d ms in %s as %s', (durationMs, unit, expectedText) => {
  expect(formatDuration(durationMs, unit, 'en')).toBe(expectedText);
});

test('a clock time has a decimal comma in German', () => {
  expect(formatDuration(65_250, 'mmss', 'de')).toBe('01:05,250');
});

test.each([
  ['s', 1_000n, 100n],
  ['HM', 600n, 100n],
  ['TMU', 36n, 10n],
])('rounding in %s equals half-up rounding in integer arithmetic', (unit, unitMs, scale) => {
  const property = fc.property(fc.integer({ min: 0, max: 2_000_000_000 }), (durationMs) => {
    const expectedDigits = (2n * BigInt(durationMs) * scale + unitMs) / (2n * unitMs);
    expect(BigInt(formatDuration(durationMs, unit, 'en').replace('.', ''))).toBe(expectedDigits);
  });
  fc.assert(property, { seed: 1, numRuns: 3_000 });
});

test.each([
  ['HM', '10.00\u00A0HM'],
  ['mmss', '00:06.000'],
])('formatDurationWithUnit writes 6 s in %s as %s', (unit, expectedText) => {
  expect(formatDurationWithUnit(6_000, unit, 'en')).toBe(expectedText);
});
