import { formatByteSize } from './formatByteSize';

test.each([
  [0, 'en', '0 KB'],
  [1, 'en', '1 KB'],
  [999_999, 'en', '1.0 MB'],
  [12_340_000, 'de', '12,3 MB'],
  [999_990_000, 'en', '1.0 GB'],
  [4_500_000_000, 'en', '4.5 GB'],
])('%i bytes in %s are %s', (sizeBytes, language, expectedText) => {
  expect(formatByteSize(sizeBytes, language)).toBe(expectedText.replace(' ', '\u00A0'));
});
