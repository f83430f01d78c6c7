import * as fc from 'fast-check';
import { formatDuration } from './formatDuration';
import { parseDuration } from './parseDuration';

const languageArbitrary = fc.constantFrom('en', 'de');
const unitArbitrary = fc.constantFrom('s', 'HM', 'mmss', 'TMU');

test.each([
  ['0,500', 's', 'en', 500],
  ['1234.567', 's', 'de', 1_234_567],
  ['1:05.250', 'TMU', 'de', 65_250],
  [' 1:05,25 ', 'HM', 'en', 65_250],
  ['90', 'mmss', 'en', 90_000],
  ['90:00', 's', 'en', 5_400_000],
  ['1:02:03', 's', 'en', 3_723_000],
  ['10', 'HM', 'de', 6_000],
  ['166.7', 'TMU', 'en', 6_001],
  ['1.0005', 's', 'en', 1_001],
  ['0', 's', 'en', 0],
])('%j in %s and language %s parses to %d ms', (text, unit, language, durationMs) => {
  expect(parseDuration(text, unit, language)).toEqual({ ok: true, durationMs });
});

test.each([
  ['2:61', 'invalidClockTime'],
  ['1:60:00', 'invalidClockTime'],
  ['1:5', 'invalidClockTime'],
  [':30', 'invalidClockTime'],
  ['1:02:03:04', 'invalidClockTime'],
  ['a:30', 'notANumber'],
  ['-1:30', 'negative'],
  ['1,500', 'ambiguous'],
  ['99999999999999:00', 'tooLarge'],
  ['', 'empty'],
])('%j is refused as %s', (text, errorCode) => {
  expect(parseDuration(text, 's', 'en')).toEqual({ ok: false, errorCode });
});

test('a formatted duration parses to within half of its last digit', () => {
  const toleranceMsByUnit = { s: 5, HM: 3, mmss: 0, TMU: 2 };
  const property = fc.property(
    fc.integer({ min: 0, max: 2_000_000_000 }),
    unitArbitrary,
    languageArbitrary,
    (durationMs, unit, language) => {
      const result = parseDuration(formatDuration(durationMs, unit, language), unit, language);
      expect(Math.abs(result.durationMs - durationMs)).toBeLessThanOrEqual(toleranceMsByUnit[unit]);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 3_000 });
});

test('any text gives an error code or a storable duration', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0019956.,:: -e'), maxLength: 20 });
  const property = fc.property(textArbitrary, unitArbitrary, languageArbitrary, (...inputs) => {
    const result = parseDuration(...inputs);
    return result.ok
      ? Number.isSafeInteger(result.durationMs) && result.durationMs >= 0
      : typeof result.errorCode === 'string';
  });
  fc.assert(property, { seed: 4, numRuns: 10_000 });
});
