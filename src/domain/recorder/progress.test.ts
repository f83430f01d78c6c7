import { buildStudy } from '@test/builders';
import { createRecordingDriver } from '@test/recordingDriver';
import { getAllItems } from '../pagedList';

function startRecording(studyFields) {
  return createRecordingDriver(buildStudy(studyFields)).pressDown(0);
}

describe('time study', () => {
  test('a step ends at key-down, and the next one starts at the same instant', () => {
    const driver = startRecording().pressUp(1_000, 300).pressUp(3_000, 50);
    expect(driver.getTimes()).toEqual([
      [1, 'A', 'step', 1_000],
      [1, 'B', 'step', 2_000],
    ]);
  });

  test('the last step wraps to the first step of a new cycle', () => {
    const driver = startRecording().pressUp(1_000).pressUp(2_000).pressUp(3_000);
    expect(driver.getProgress()).toMatchObject({ currentStepIndex: 0, cycleIndex: 1 });
  });

  test('volume up does nothing before Start', () => {
    expect(createRecordingDriver().pressUp(500).getProgress().phase).toBe('ready');
  });

  test('the cumulative time counts from Start, not from an earlier input', () => {
    const driver = createRecordingDriver().pressUp(0).pressDown(5_000).pressUp(7_000);
    expect(getAllItems(driver.getRevision().timeEntries)[0].endMs).toBe(2_000);
  });

  test('a continued recording starts a new cycle at the first step', () => {
    const driver = startRecording({ cyclesMs: [[10, 20]] }).pressUp(1_000);
    expect(driver.getTimes().at(-1)).toEqual([2, 'A', 'step', 1_000]);
  });

  test('a rare step stays out of the sequence', () => {
    const study = buildStudy();
    study.revisions[0].steps[1].frequency = { occurrenceCount: 1, cycleCount: 10 };
    const driver = createRecordingDriver(study).pressDown(0).pressUp(1_000).pressUp(2_000);
    expect(driver.getTimes().map(([, stepName]) => stepName)).toEqual(['A', 'C']);
  });

  test('a skipped step passes its elapsed time to the next step', () => {
    expect(startRecording().sendAction(2_000, 'skipStep').pressUp(5_000).getTimes()).toEqual([
      [1, 'A', 'skipped', 0],
      [1, 'B', 'step', 5_000],
    ]);
  });

  test('after a missed press, neither the running nor the next step gets a time', () => {
    const driver = startRecording().sendAction(9_000, 'discardMeasurement');
    expect(driver.pressUp(10_000).pressUp(13_000).getTimes()).toEqual([[1, 'C', 'step', 3_000]]);
  });

  test('two inputs in the same millisecond store no time of 0', () => {
    const driver = startRecording().sendAction(1_000, 'next').sendAction(1_000, 'next');
    expect(driver.getTimes()).toEqual([[1, 'A', 'step', 1_000]]);
  });
});

describe('interruption', () => {
  test('the hold belongs to neither the step nor the special time', () => {
    const driver = startRecording().pressUp(2_000, 1_000).pressUp(8_000).pressUp(9_500);
    expect(driver.getTimes()).toEqual([
      [1, 'A', 'special', 5_000],
      [1, 'A', 'step', 3_500],
    ]);
  });

  test('a hold during a special time only ends it', () => {
    const driver = startRecording().pressUp(2_000, 1_000).pressUp(8_000, 1_000);
    expect(driver.getProgress()).toMatchObject({ phase: 'running', currentStepIndex: 0 });
  });

  test('the Interrupt button acts at once', () => {
    const driver = startRecording().sendAction(2_000, 'interrupt').sendAction(6_000, 'interrupt');
    expect(driver.getTimes()).toEqual([[1, 'A', 'special', 4_000]]);
  });

  test('Stop stores an open special time', () => {
    const driver = startRecording().sendAction(2_000, 'interrupt').pressDown(6_000);
    expect(driver.getTimes()).toEqual([[1, 'A', 'special', 4_000]]);
  });
});

describe('Stop', () => {
  test('stores no empty cycle', () => {
    const driver = startRecording({ stepNames: ['A'] })
      .pressUp(1_000)
      .pressDown(1_700);
    expect(driver.getRevision().cycles.itemCount).toBe(1);
  });

  test('keeps the running step apart from the times', () => {
    const driver = startRecording().pressDown(1_700);
    expect(driver.getTimes()).toEqual([]);
    expect(driver.getRevision().unfinishedMeasurement).toMatchObject({ durationMs: 1_700 });
  });

  test('offers no unfinished measurement for an untimed step', () => {
    const driver = startRecording().sendAction(900, 'discardMeasurement').pressDown(1_700);
    expect(driver.getRevision().unfinishedMeasurement).toBeUndefined();
  });

  test('ignores the keys afterwards', () => {
    const driver = startRecording().pressDown(1_000).pressDown(1_200).pressUp(2_000);
    expect(driver.getProgress().phase).toBe('stopped');
  });
});

describe('stopwatch', () => {
  const fields = { mode: 'simple', stepNames: ['Lap'] };

  test('each lap is a cycle', () => {
    expect(startRecording(fields).pressUp(1_000).pressUp(3_000).getTimes()).toEqual([
      [1, 'Lap', 'lap', 1_000],
      [2, 'Lap', 'lap', 2_000],
    ]);
  });

  test('Stop stores the only lap since Start', () => {
    expect(startRecording(fields).pressDown(4_000).getTimes()).toEqual([[1, 'Lap', 'lap', 4_000]]);
  });

  test('Stop does not store the running lap after an earlier one', () => {
    expect(startRecording(fields).pressUp(1_000).pressDown(4_000).getTimes()).toHaveLength(1);
  });
});

describe('step timer', () => {
  function createStepTimer() {
    return createRecordingDriver(buildStudy({ mode: 'steptimer' }));
  }

  test("a step's n-th time belongs to cycle n", () => {
    const driver = createStepTimer().selectStep(0, 2).selectStep(1_000, 0).selectStep(3_000, 2);
    expect(driver.selectStep(6_000, 1).getTimes()).toEqual([
      [1, 'C', 'step', 1_000],
      [1, 'A', 'step', 2_000],
      [2, 'C', 'step', 3_000],
    ]);
  });

  test('volume up repeats the chosen step', () => {
    const driver = createStepTimer().selectStep(0, 1).pressUp(1_000);
    expect(driver.getProgress()).toMatchObject({ currentStepIndex: 1, cycleIndex: 1 });
  });

  test('Stop stores the running time', () => {
    const driver = createStepTimer().selectStep(0, 1).pressDown(2_500);
    expect(driver.getTimes()).toEqual([[1, 'B', 'step', 2_500]]);
  });

  test('choosing a step during an interruption ends the special time and the step', () => {
    const driver = createStepTimer().selectStep(0, 0).sendAction(1_000, 'interrupt');
    expect(driver.selectStep(4_000, 1).getTimes()).toEqual([
      [1, 'A', 'special', 3_000],
      [1, 'A', 'step', 1_000],
    ]);
  });

  test('after a missed press, timing starts again with the next chosen step', () => {
    const driver = createStepTimer().selectStep(0, 0).sendAction(5_000, 'discardMeasurement');
    expect(driver.selectStep(6_000, 2).pressUp(8_000).getTimes()).toEqual([
      [1, 'C', 'step', 2_000],
    ]);
  });
});
