import { applyKeyTestEntry, getKeyChecks, getKeyTestVerdict, INITIAL_KEY_TEST } from './keyTest';

/** Each event is [atMs, key, phase, isInBackground]. */
function runKeyTest(events, failedCheckNames = []) {
  return events.reduce(
    (keyTest, [atMs, key, phase, isInBackground = false], eventIndex) => {
      const timestamp = { monotonicMs: atMs, epochMs: atMs, clockId: 'boot' };
      const entry = { type: 'key', key, phase, sequenceNumber: eventIndex + 1, timestamp };
      return applyKeyTestEntry(keyTest, entry, isInBackground);
    },
    { ...INITIAL_KEY_TEST, failedCheckNames },
  );
}

function getResults(keyTest, supportsBackground = true) {
  const checks = getKeyChecks(keyTest, supportsBackground);
  return Object.fromEntries(checks.map(({ name, result }) => [name, result]));
}

test('the repeated volume changes of iOS are listed as one hold', () => {
  const { presses } = runKeyTest(
    [0, 600, 700, 800].map((atMs) => [atMs, 'volumeUp', 'volumeChange']),
  );

  expect(presses).toMatchObject([{ type: 'volumeLongUp', heldMs: 800 }]);
});

test('a key-down without a release passes the screen-off press only', () => {
  const results = getResults(runKeyTest([[0, 'volumeUp', 'down', true]]));

  expect(results).toMatchObject({ screenOffPress: 'passed', screenOffHold: 'pending' });
});

test('a hold that began in the foreground does not pass the screen-off checks', () => {
  const keyTest = runKeyTest([
    [0, 'volumeUp', 'down', false],
    [1000, 'volumeUp', 'up', true],
  ]);

  expect(getResults(keyTest)).toMatchObject({
    screenOffPress: 'pending',
    screenOffHold: 'pending',
  });
});

test('a late press passes a check that was reported as failed', () => {
  const keyTest = runKeyTest([[0, 'volumeDown', 'down']], ['volumeDown']);

  expect(getResults(keyTest).volumeDown).toBe('passed');
});

test('the screen-off hold is not asked for after the screen-off press has failed', () => {
  expect(getResults(runKeyTest([], ['screenOffPress'])).screenOffHold).toBe('unsupported');
});

test.each([
  ['press', 'unreliable'],
  ['hold', 'unreliable'],
  ['volumeDown', 'unreliable'],
  ['screenOffPress', 'screenOnOnly'],
  ['screenOffHold', 'noScreenOffHold'],
  ['no check', 'complete'],
])('a failure of %s gives the verdict %s', (failedName, expectedVerdict) => {
  const checks = getKeyChecks(INITIAL_KEY_TEST, true).map(({ name }) => ({
    name,
    result: name === failedName ? 'failed' : 'passed',
  }));

  expect(getKeyTestVerdict(checks)).toBe(expectedVerdict);
});
