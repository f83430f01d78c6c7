import { formatNumber, formatPercent, formatTrimmedNumber } from './formatNumber';

test.each([
  [1.005, 2, '1.01'],
  [1.0049, 2, '1.00'],
  [8.345, 2, '8.35'],
  [0.5, 0, '1'],
  [0.04, 2, '0.04'],
  [99.995, 2, '100.00'],
  [1234567.5, 1, '1234567.5'],
  [-1.005, 2, '-1.01'],
  [-0.004, 2, '0.00'],
])('formatNumber writes %d with %d decimals as %s', (value, decimalCount, expectedText) => {
  expect(formatNumber(value, decimalCount, 'en')).toBe(expectedText);
});

test('formatNumber uses a decimal comma in German', () => {
  expect(formatNumber(1.5, 2, 'de')).toBe('1,50');
});

test.each([
  [1.5, 3, '1,5'],
  [100, 2, '100'],
  [100, 0, '100'],
  [0, 2, '0'],
  [10.004, 2, '10'],
])('formatTrimmedNumber writes %d with up to %d decimals as %s', (value, count, expectedText) => {
  expect(formatTrimmedNumber(value, count, 'de')).toBe(expectedText);
});

test('formatPercent scales a ratio', () => {
  expect(formatPercent(92.5 / 120, 1, 'en')).toBe('77.1\u00A0%');
});
