import * as fc from 'fast-check';
import { parseNumber } from './parseNumber';

describe.each(['en', 'de'])('in language %s', (language) => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' \t12\u00A0', 12],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['+5', 5],
    ['0', 0],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 234,5', 1234.5],
    ['1 500', 1500],
    ["1'234.5", 1234.5],
    ['1.234.567', 1234567],
    ['0,500', 0.5],
    ['0.500', 0.5],
    ['1234.567', 1234.567],
    ['1234,567', 1234.567],
  ])('%j parses to %d', (text, value) => {
    expect(parseNumber(text, language)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-1', 'negative'],
    ['\u22121,5', 'negative'],
    ['-', 'notANumber'],
    ['.', 'notANumber'],
    ['12abc', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0x10', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1,23.4', 'notANumber'],
    ['1.234.5', 'notANumber'],
    ['1 2', 'notANumber'],
    ['9'.repeat(13), 'tooLarge'],
    ['9'.repeat(400), 'tooLarge'],
  ])('%j is refused as %s', (text, errorCode) => {
    expect(parseNumber(text, language)).toEqual({ ok: false, errorCode });
  });
});

test.each([
  ['1.500', 'de'],
  ['1,500', 'en'],
])('%s is ambiguous in language %s', (text, language) => {
  expect(parseNumber(text, language)).toEqual({ ok: false, errorCode: 'ambiguous' });
});

test.each([
  ['1,500', 'de'],
  ['1.500', 'en'],
])('%s is a decimal fraction in language %s', (text, language) => {
  expect(parseNumber(text, language)).toEqual({ ok: true, value: 1.5 });
});

test('a number grouped by Intl for any of four locales parses to its value', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 2_000_000_000 }),
    fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR'),
    fc.constantFrom('en', 'de'),
    (hundredths, locale, language) => {
      const value = hundredths / 100;
      const text = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }).format(value);
      expect(parseNumber(text, language)).toEqual({ ok: true, value });
    },
  );
  fc.assert(property, { seed: 2, numRuns: 1_000 });
});
