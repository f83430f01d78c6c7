import { formatCompactDuration } from './formatTimes';

test.each([
  [0, '0 s'],
  [2_500, '2,5 s'],
  [45_000, '45 s'],
  [59_600, '1 min'],
  [90_000, '1,5 min'],
  [17 * 60_000, '17 min'],
  [3_599_000, '1:00 h'],
  [5 * 3_600_000 + 59 * 60_000, '5:59 h'],
  [100 * 3_600_000 - 1, '100 h'],
  [72_000 * 3_600_000, '72000 h'],
])('formatCompactDuration gives %d ms as %s in German', (durationMs, expectedText) => {
  expect(formatCompactDuration(durationMs, 'de')).toBe(expectedText.replace(' ', '\u00A0'));
});
