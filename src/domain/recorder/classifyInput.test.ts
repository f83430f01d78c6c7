import { createRecordingDriver } from '@test/recordingDriver';

function startRecording() {
  return createRecordingDriver().sendAction(0, 'start');
}

function sendVolumeChanges(driver, key, timesMs) {
  timesMs.forEach((atMs) => driver.sendKey(atMs, key, 'volumeChange'));
  return driver;
}

test.each([
  [599, 'running'],
  [600, 'interrupted'],
])('a press of %i ms leaves the recording %s', (heldMs, expectedPhase) => {
  expect(startRecording().pressUp(1_000, heldMs).getProgress().phase).toBe(expectedPhase);
});

test('a press whose release never arrives is short', () => {
  const driver = startRecording().sendKey(1_000, 'volumeUp', 'down').pressUp(4_000);
  expect(driver.getTimes()).toEqual([
    [1, 'A', 'step', 1_000],
    [1, 'B', 'step', 3_000],
  ]);
});

test('a press without a release is a hold if its repeats span 600 ms', () => {
  const driver = startRecording()
    .sendKey(1_000, 'volumeUp', 'down')
    .sendKey(1_650, 'volumeUp', 'repeat')
    .pressUp(4_650);
  expect(driver.getTimes()).toEqual([[1, 'A', 'special', 3_000]]);
});

test('a cancelled press is short, however late the cancellation', () => {
  const driver = startRecording().sendKey(1_000, 'volumeUp', 'down');
  expect(driver.sendKey(9_000, 'volumeUp', 'cancel').getTimes()).toEqual([[1, 'A', 'step', 1_000]]);
});

test('repeats of volume down do not stop the recording', () => {
  const driver = createRecordingDriver().pressDown(0).sendKey(500, 'volumeDown', 'repeat');
  expect(driver.getProgress().phase).toBe('running');
});

describe('iOS volume changes', () => {
  test('a single change ends the step at once', () => {
    const driver = sendVolumeChanges(startRecording(), 'volumeUp', [1_000]);
    expect(driver.getTimes()).toEqual([[1, 'A', 'step', 1_000]]);
  });

  test('changes 0.6 s apart are separate presses', () => {
    const driver = sendVolumeChanges(startRecording(), 'volumeUp', [1_000, 1_600, 2_200]);
    expect(driver.getTimes()).toHaveLength(3);
  });

  test('the repeat pattern is one hold from the first change to the last', () => {
    const timesMs = [2_000, 2_600, 2_750, 2_900, 3_000, 8_000, 9_000];
    expect(sendVolumeChanges(startRecording(), 'volumeUp', timesMs).getTimes()).toEqual([
      [1, 'A', 'special', 5_000],
      [1, 'A', 'step', 3_000],
    ]);
  });

  test('a hold during a special time only ends it', () => {
    const driver = startRecording().sendAction(1_000, 'interrupt');
    sendVolumeChanges(driver, 'volumeUp', [4_000, 4_600, 4_750, 4_900]);
    expect(driver.getTimes()).toEqual([[1, 'A', 'special', 3_000]]);
    expect(driver.getProgress()).toMatchObject({ phase: 'running', currentStepIndex: 0 });
  });

  test('holding volume down starts the recording once', () => {
    const driver = sendVolumeChanges(createRecordingDriver(), 'volumeDown', [0, 600, 750, 900]);
    expect(driver.getProgress().phase).toBe('running');
  });
});
