import { describeAccuracy } from './describeAccuracy';

test.each([
  [12, 'en', '±6.1\u00A0%, about 2 more cycles'],
  [11, 'en', '±6.1\u00A0%, about 1 more cycle'],
  [10, 'en', '±6.1\u00A0%, enough cycles'],
  [12, 'de', '±6,1\u00A0%, noch etwa 2 Zyklen'],
])('10 values of %d required read in %s as %s', (requiredSampleCount, language, expectedText) => {
  const accuracy = { epsilonRatio: 0.061, sampleCount: 10, requiredSampleCount };
  expect(describeAccuracy(accuracy, language)).toBe(expectedText);
});

test('an unknown accuracy says how many cycles it needs', () => {
  expect(describeAccuracy(null, 'en')).toBe('Accuracy needs 2 complete cycles');
});

test('a stopwatch study counts laps', () => {
  const accuracy = { epsilonRatio: 0.061, sampleCount: 10, requiredSampleCount: 12 };
  expect(describeAccuracy(accuracy, 'en', true)).toBe('±6.1\u00A0%, about 2 more laps');
});
