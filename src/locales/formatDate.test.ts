import { formatDateTime } from './formatDate';

test.each([
  ['en', '4 Mar 2027, 14:05'],
  ['de', '04.03.2027, 14:05'],
])('formats the local time in %s', (language, expectedText) => {
  expect(formatDateTime(new Date(2027, 2, 4, 14, 5).toISOString(), language)).toBe(expectedText);
});
