import range from 'lodash/range';
import { buildStudy } from '@test/builders';
import { createRecordingDriver } from '@test/recordingDriver';
import { LIMITS } from '../limits';

const HOUR_MS = 3_600_000;

function startRecording(study) {
  return createRecordingDriver(study).pressDown(0);
}

describe('Undo', () => {
  test('continues the clock as if the press had not happened', () => {
    const driver = startRecording().pressUp(1_000).sendAction(2_000, 'undo').pressUp(5_000);
    expect(driver.getTimes()).toEqual([[1, 'A', 'step', 5_000]]);
  });

  test('removes the cycle that the press created', () => {
    const driver = startRecording().pressUp(1_000).sendAction(2_000, 'undo');
    expect(driver.getRevision().cycles.itemCount).toBe(0);
  });

  test('of a hold returns the whole interruption to the step', () => {
    const driver = startRecording().pressUp(1_000, 900).sendAction(4_000, 'undo').pressUp(5_000);
    expect(driver.getTimes()).toEqual([[1, 'A', 'step', 5_000]]);
  });

  test('reverts at most 20 inputs in a row', () => {
    const driver = startRecording();
    range(1, 26).forEach((second) => driver.pressUp(second * 1_000));
    range(25).forEach(() => driver.sendAction(30_000, 'undo'));
    expect(driver.getTimes()).toHaveLength(5);
  });

  test('never removes the times of an earlier recording', () => {
    const driver = startRecording(buildStudy({ cyclesMs: [[10, 20, 30]] })).pressUp(1_000);
    range(5).forEach(() => driver.sendAction(2_000, 'undo'));
    expect(driver.getTimes()).toHaveLength(3);
  });
});

describe('Resume', () => {
  test('continues as if Stop had not been pressed', () => {
    const driver = startRecording().pressDown(1_000).sendAction(60_999, 'undo').pressUp(62_000);
    expect(driver.getTimes()).toEqual([[1, 'A', 'step', 62_000]]);
  });

  test('takes back the time that Stop stored', () => {
    const driver = startRecording(buildStudy({ mode: 'steptimer' })).pressDown(1_000);
    expect(driver.sendAction(2_000, 'undo').getTimes()).toEqual([]);
  });

  test('is refused 60 s after Stop', () => {
    const driver = startRecording().pressDown(1_000).sendAction(61_000, 'undo');
    expect(driver.getProgress().phase).toBe('stopped');
  });
});

describe('clock', () => {
  test.each([HOUR_MS, -HOUR_MS])('a wall clock shift of %i ms alters no time', (offsetMs) => {
    const driver = startRecording();
    driver.clock.shiftWallClock(offsetMs);
    expect(driver.pressUp(4_000).getTimes()).toEqual([[1, 'A', 'step', 4_000]]);
  });

  test('after a reboot the epoch time bridges the gap', () => {
    const driver = startRecording();
    driver.clock.reboot();
    expect(driver.pressUp(90_000).getTimes()).toEqual([[1, 'A', 'step', 90_000]]);
  });

  test('a reboot with the wall clock set back never shows a negative time', () => {
    const driver = startRecording();
    driver.clock.reboot();
    driver.clock.shiftWallClock(-HOUR_MS);
    expect(driver.readClocks(5_000).stepMs).toBe(0);
  });

  test('an entry with an earlier timestamp than its predecessor adds no time', () => {
    const driver = startRecording().sendAction(1_000, 'next').sendKey(990, 'volumeDown', 'up');
    expect(driver.readClocks(3_000).totalMs).toBe(3_000);
  });

  test("the step's clock stands still while volume up is down", () => {
    const driver = startRecording().sendKey(2_000, 'volumeUp', 'down');
    expect(driver.readClocks(2_700)).toMatchObject({
      stepMs: 2_000,
      totalMs: 2_700,
      isHolding: true,
    });
  });
});

test('the time that reaches the limit is kept and stops the recording', () => {
  const cyclesMs = range(LIMITS.timesPerRevision - 1).map(() => [1_000]);
  const driver = startRecording(buildStudy({ stepNames: ['A'], cyclesMs }));
  driver.pressUp(1_000).pressUp(2_000);
  expect(driver.getRevision().timeEntries.itemCount).toBe(LIMITS.timesPerRevision);
  expect(driver.getRecording()).toMatchObject({
    progress: { phase: 'stopped' },
    reachedLimit: 'timesPerRevision',
  });
});
