import times from 'lodash/times';
import { buildStudy } from '@test/builders';
import { getStoredTimes } from '@test/recorderControls';
import { enterText, navigateTo, pressControl, runAndSettle } from '@test/renderApp';
import {
  getRealCycleTime,
  openStudyDetail,
  startRecordingInBackground,
} from '@test/studyDetailHelpers';
import { appendRareStep, changeTimeEntries } from '@test/timeBuilders';
import { fireEvent, screen } from '@testing-library/react-native';

/** Its real cycle time is 11 s + 21 s. */
function buildTwoCycleStudy(fields = {}) {
  const cyclesMs = [
    [10_000, 20_000],
    [12_000, 22_000],
  ];
  return buildStudy({ stepNames: ['A', 'B'], cyclesMs, ...fields });
}

function getCell(name) {
  return screen.getByRole('button', { name });
}

async function deleteFirstTime() {
  await pressControl('Cycle 1 · A: 10.00');
  await pressControl('Delete time');
}

describe('the grid', () => {
  test.each([
    [{ measuredDurationMs: 9000 }, '10.00, Corrected'],
    [{ isTyped: true }, '10.00, Typed in'],
    [{ note: 'Late' }, '10.00, Note'],
    [{ kind: 'skipped', durationMs: 0 }, 'Not performed'],
    [{ deleted: true }, 'Missing'],
  ])('describes a time with %j as "%s"', async (changes, description) => {
    await openStudyDetail(changeTimeEntries(buildTwoCycleStudy(), { 0: changes }));
    expect(getCell(`Cycle 1 · A: ${description}`)).toBeVisible();
  });

  test('marks an outlier', async () => {
    const cyclesMs = [[10_000], [10_000], [11_000], [10_000], [30_000]];
    await openStudyDetail(buildStudy({ stepNames: ['A'], cyclesMs }));
    expect(getCell('Cycle 5 · A: 30.00, Outlier')).toBeVisible();
  });

  test('shows the sum of an incomplete cycle as a lower bound', async () => {
    await openStudyDetail(buildTwoCycleStudy({ cyclesMs: [[10_000, null]] }));
    expect(screen.getByText('≥10.00')).toBeVisible();
  });

  test('switches to cumulative times', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await pressControl('Cumulative');
    expect(getCell('Cycle 2 · A: 42.00')).toBeVisible();
  });

  test('lists a stopwatch study as laps with their total', async () => {
    await openStudyDetail(
      buildStudy({ mode: 'simple', stepNames: ['Lap'], cyclesMs: [[3000], [4000]] }),
    );
    expect(getCell('Lap 2: 4.00')).toBeVisible();
    expect(getCell('Lap 2 · Total: 7.00')).toBeVisible();
  });

  test('lists the newest cycle first on request', async () => {
    await openStudyDetail(buildStudy({ stepNames: ['A'], cyclesMs: times(20, () => [1000]) }));
    await pressControl('Newest first');
    expect(screen.getAllByLabelText(/^Cycle \d+$/)[0]).toHaveAccessibleName('Cycle 20');
  });
});

describe('a large study', () => {
  async function countMountedElements(stepCount, cycleCount) {
    const stepNames = times(stepCount, (index) => `S${index}`);
    await openStudyDetail(
      buildStudy({ stepNames, cyclesMs: times(cycleCount, () => stepNames.map(() => 1000)) }),
    );
    const list = screen.getByTestId('time-grid');
    await runAndSettle(() => {
      fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 640 } } });
      fireEvent(list, 'contentSizeChange', 390, cycleCount * 49);
    });
    for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
      await runAndSettle(() => jest.advanceTimersByTime(100));
    }
    const rowCount = screen.getAllByTestId('cycle-row').length;
    const cellCount = screen.getAllByLabelText(/ · S\d/, { includeHiddenElements: true }).length;
    screen.unmount();
    return { rowCount, cellCount };
  }

  test('mounts no more rows with 500 cycles of 40 steps than with 50', async () => {
    const { rowCount } = await countMountedElements(40, 50);
    // More than the first batch: the list has filled its window.
    expect(rowCount).toBeGreaterThan(13);
    expect((await countMountedElements(40, 500)).rowCount).toBeLessThanOrEqual(rowCount);
  });

  test('mounts no more cells with 200 steps than with 40', async () => {
    const { cellCount } = await countMountedElements(40, 5);
    expect((await countMountedElements(200, 5)).cellCount).toBeLessThanOrEqual(cellCount);
  });
});

describe('correcting', () => {
  test('changes the result and keeps the measured value across a restart', async () => {
    const study = buildTwoCycleStudy();
    const { relaunch } = await openStudyDetail(study);
    await pressControl('Cycle 1 · A: 10.00');
    await enterText('Time', '14,0');
    await pressControl('Save');
    await relaunch();
    await navigateTo('StudyDetail', { studyId: study.id });

    expect(getRealCycleTime()).toHaveTextContent('34.00 s');
    await pressControl('Cycle 1 · A: 14.00, Corrected');
    expect(screen.getByText('Measured: 10.00 s')).toBeVisible();
  });

  test('a note alone leaves the milliseconds that the field rounds away', async () => {
    await openStudyDetail(buildStudy({ stepNames: ['A'], cyclesMs: [[10_237]] }));
    await pressControl('Cycle 1 · A: 10.24');
    await enterText('Note', 'Glove slipped');
    await pressControl('Save');

    expect(getCell('Cycle 1 · A: 10.24, Note')).toBeVisible();
    expect(getStoredTimes()).toEqual([[1, 'A', 'step', 10_237]]);
  });

  test('a correction finer than the displayed figure is stored', async () => {
    await openStudyDetail(buildStudy({ stepNames: ['A'], cyclesMs: [[10_237]] }));
    await pressControl('Cycle 1 · A: 10.24');
    await enterText('Time', '10.244');
    await pressControl('Save');
    expect(getStoredTimes()).toEqual([[1, 'A', 'step', 10_244]]);
  });

  test('refuses 0 beside the field', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await pressControl('Cycle 1 · A: 10.00');
    await enterText('Time', '0');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value above 0.');
  });

  test('turning a time into an interruption takes it out of the result', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await pressControl('Cycle 1 · A: 10.00');
    await pressControl('Turn into an interruption');

    expect(getRealCycleTime()).toHaveTextContent('33.00 s');
    expect(screen.getByText('1 interruption')).toBeVisible();
  });
});

describe('deleting', () => {
  test('a time can be undone', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await deleteFirstTime();
    expect(getRealCycleTime()).toHaveTextContent('33.00 s');
    await pressControl('Undo');
    expect(getRealCycleTime()).toHaveTextContent('32.00 s');
  });

  test('a cycle can be undone', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await pressControl('Delete cycle 1');
    expect(getRealCycleTime()).toHaveTextContent('34.00 s');
    await pressControl('Undo');
    expect(getRealCycleTime()).toHaveTextContent('32.00 s');
  });

  test('Undo does not follow to another screen', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await pressControl('Delete cycle 1');
    await navigateTo('NewStudy');
    expect(screen.queryByText('Cycle 1 deleted')).toBeNull();
  });

  test('a deleted time can be shown and restored', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await deleteFirstTime();
    await pressControl('Deleted (1)');
    await pressControl('Cycle 1 · A: 10.00, Deleted');
    await pressControl('Restore 10.00 s');
    expect(getRealCycleTime()).toHaveTextContent('32.00 s');
  });

  test('a deleted cycle can be shown and restored', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await pressControl('Delete cycle 1');
    await pressControl('Deleted (1)');
    await pressControl('Cycle 1 · B: 20.00, Deleted');
    await pressControl('Restore cycle');
    expect(getRealCycleTime()).toHaveTextContent('32.00 s');
  });

  test('is refused with the reason while the study is being recorded', async () => {
    const study = buildTwoCycleStudy();
    const { services } = await openStudyDetail(study);
    await startRecordingInBackground(study, services);
    await pressControl('Delete cycle 1');

    expect(
      screen.getByText('This study is being recorded. Stop the recording first.'),
    ).toBeVisible();
    expect(getRealCycleTime()).toHaveTextContent('32.00 s');
  });
});

describe('typing in', () => {
  test('adds one cycle after another, with a blank step as a missing time', async () => {
    await openStudyDetail(buildTwoCycleStudy({ cyclesMs: [], unit: 'HM' }));
    await pressControl('Add cycle');
    await enterText('A', '10');
    await enterText('B', '0:05');
    await pressControl('Save and next');
    await enterText('B', ' .5');
    await pressControl('Save');

    expect(getStoredTimes()).toEqual([
      [1, 'A', 'step', 6000],
      [1, 'B', 'step', 5000],
      [2, 'B', 'step', 300],
    ]);
  });

  test('a double tap on Save adds one cycle', async () => {
    await openStudyDetail(buildTwoCycleStudy({ cyclesMs: [] }));
    await pressControl('Add cycle');
    await enterText('A', '10');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(getStoredTimes()).toEqual([[1, 'A', 'step', 10_000]]);
  });

  test('refuses a cycle without times', async () => {
    await openStudyDetail(buildTwoCycleStudy());
    await pressControl('Add cycle');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter at least one time.');
  });

  test('fills a missing time', async () => {
    await openStudyDetail(buildTwoCycleStudy({ cyclesMs: [[10_000, null]] }));
    await pressControl('Cycle 1 · B: Missing');
    await enterText('Time', '5');
    await pressControl('Save');
    expect(getCell('Cycle 1 · B: 5.00, Typed in')).toBeVisible();
  });

  test('marking a missing time as not performed completes the cycle', async () => {
    await openStudyDetail(buildTwoCycleStudy({ cyclesMs: [[10_000, null]] }));
    await pressControl('Cycle 1 · B: Missing');
    await pressControl('Mark as not performed');
    expect(getCell('Cycle 1 · Sum: 10.00')).toBeVisible();
  });

  test('a time of a rare step counts with its frequency', async () => {
    await openStudyDetail(appendRareStep(buildTwoCycleStudy(), 'Refill'));
    await pressControl('Rare steps');
    await pressControl('Add a time for Refill');
    await enterText('Time', '60');
    await pressControl('Save');
    await pressControl('Close');
    expect(getRealCycleTime()).toHaveTextContent('38.00 s');
  });
});
