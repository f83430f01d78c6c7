import { getDatabase } from '@/store/databaseStore';
import { deleteLineElement, saveLineElement } from '@/store/lineActions';
import { buildDatabase, buildStudy } from '@test/builders';
import { enableTimeSlices } from '@test/fakeTimers';
import { buildBuffer, buildBufferedLine, buildLine, buildStation } from '@test/lineBuilders';
import {
  enterText,
  getCurrentRoute,
  navigateTo,
  pressControl,
  renderApp,
  runAndSettle,
} from '@test/renderApp';
import { buildSimRun } from '@test/simulationBuilders';
import { screen } from '@testing-library/react-native';

function openSimulation(line = buildBufferedLine(), tables = {}) {
  const database = buildDatabase({ lines: [line], ...tables });
  return renderApp({ database, route: ['Simulation', { lineId: line.id }] });
}

async function openSavedRun(line = buildBufferedLine()) {
  const failures = [{ elementId: line.elements[0].id, startH: 2, durationMin: 30 }];
  return openSimulation(line, { simRuns: [await buildSimRun(line, { failures })] });
}

async function addFailure(fields = {}) {
  await pressControl('Add failure');
  for (const [label, text] of Object.entries(fields)) await enterText(label, text);
  await pressControl('Add to simulation');
}

async function chooseCustomPeriod(text) {
  await pressControl(/^Custom/, 'radio');
  await enterText('Hours', text);
  await pressControl('Use this period');
}

const listStoredRuns = () => Object.values(getDatabase().simRuns);

describe('the period', () => {
  test('defaults to the shift less its breaks', async () => {
    await openSimulation(buildBufferedLine({ breakMinutes: 30 }));
    expect(screen.getByRole('radio', { name: 'Shift 7.5 h' })).toBeChecked();
  });

  // Parts leave the line at 115 s + n * 40 s.
  test('can be 24 h', async () => {
    await openSimulation();
    await pressControl('24 h', 'radio');
    await pressControl('Run simulation');
    expect(screen.getByLabelText('2158 Good parts')).toBeVisible();
  });

  test('can be typed with a decimal comma', async () => {
    await openSimulation();
    await chooseCustomPeriod('1,5');
    await pressControl('Run simulation');
    expect(screen.getByText('133 parts left the last station within 1.5 h.')).toBeVisible();
  });

  test.each([
    ['721', 'Enter at most 720.'],
    ['0', 'Enter a value above 0.'],
  ])('of %s h is refused', async (text, expectedMessage) => {
    await openSimulation();
    await chooseCustomPeriod(text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('a failure', () => {
  const START_AFTER_PERIOD_MESSAGE = 'The failure must start before the period ends at 8 h.';

  test('starts at a quarter of the period by default', async () => {
    await openSimulation();
    await pressControl('24 h', 'radio');
    await addFailure();
    expect(screen.getByText('after 6:00 h, for 30 min')).toBeVisible();
  });

  test('can be moved to another station', async () => {
    await openSimulation();
    await addFailure();
    await pressControl(/Press fails/);
    await pressControl('Station: Press');
    await pressControl('Gearbox', 'radio');
    await pressControl('Save');
    await pressControl('Run simulation');
    // The bottleneck loses 30 min at 40 s a part.
    expect(screen.getByLabelText('45 lost')).toBeVisible();
  });

  test('can be removed', async () => {
    await openSimulation();
    await addFailure();
    await pressControl('Remove the failure of Press');
    expect(screen.queryByText('Press fails')).toBeNull();
  });

  test('that has not been run is not left without a question', async () => {
    await openSimulation();
    await addFailure();
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('that has been run is left without a question', async () => {
    await openSimulation();
    await addFailure();
    await pressControl('Run simulation');
    await pressControl('Back');
    expect(getCurrentRoute().name).not.toBe('Simulation');
  });

  test('is refused if it starts after the period', async () => {
    await openSimulation();
    await addFailure({ 'Starts after': '9' });
    expect(screen.getByText(START_AFTER_PERIOD_MESSAGE)).toBeVisible();
  });

  test('prevents the run once the period is shortened to before its start', async () => {
    await openSimulation();
    await pressControl('24 h', 'radio');
    await addFailure({ 'Starts after': '12' });
    await pressControl('Shift 8 h', 'radio');
    await pressControl('Run simulation');
    expect(screen.getAllByText(START_AFTER_PERIOD_MESSAGE)).toHaveLength(2);
    expect(listStoredRuns()).toEqual([]);
  });

  test('is counted up to the end of the period', async () => {
    await openSimulation();
    await addFailure({ 'Starts after': '7', Duration: '120' });
    await pressControl('Run simulation');
    expect(screen.getByText('Counted up to the end of the period')).toBeVisible();
    expect(screen.getByLabelText(/^Press: .*Failure 12\.5 %, 1:00 h$/)).toBeVisible();
  });

  test('beyond the 100th is refused', async () => {
    const line = buildBufferedLine();
    const failures = Array(100).fill({ elementId: line.elements[0].id, startH: 1, durationMin: 1 });
    await openSimulation(line, { simRuns: [await buildSimRun(line, { failures })] });
    await pressControl('Add failure');
    expect(screen.getByText('A simulation can have at most 100 failures.')).toBeVisible();
  });
});

describe('the result', () => {
  test('explains the lost and the saved parts', async () => {
    await openSavedRun();
    expect(screen.getByText('Without failures the line makes 718, so they cost 24.')).toBeVisible();
    expect(screen.getByText(/it makes 674, so they save 20\./)).toBeVisible();
  });

  test('explains a negative number of saved parts', async () => {
    const elements = [buildStation(), buildBuffer({ handlingInS: 60 }), buildStation()];
    await openSimulation(buildLine({ shiftHours: 1, elements }));
    await pressControl('Run simulation');
    expect(screen.getByLabelText('-60 saved by buffers')).toBeVisible();
    expect(screen.getByText(/it makes 119: .* cost 60 more than they save\./)).toBeVisible();
  });

  test("gives a station's five times in percent and in time", async () => {
    const line = buildLine({ shiftHours: 2, elements: [buildStation()] });
    await openSimulation(line);
    await addFailure();
    await pressControl('Run simulation');
    const expectedLabel =
      'Press: Working 75.0 %, 1:30 h; Blocked 0.0 %, 0 s; Idle 0.0 %, 0 s; ' +
      'Planned stop 0.0 %, 0 s; Failure 25.0 %, 30 min';
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  test('summarises the output chart', async () => {
    await openSavedRun();
    const name = 'Chart: output rises to 694 in 8 h, and to 718 without failures.';
    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  test('says when a buffer ran empty', async () => {
    await openSavedRun();
    expect(screen.getByText(/^Held up to 20\. Empty longest from 2:13 h/)).toBeVisible();
  });

  test('says when the form no longer matches it', async () => {
    await openSavedRun();
    await pressControl('24 h', 'radio');
    expect(screen.getByText(/^This result is for 8 h, 1 failure\./)).toBeVisible();
  });
});

describe('a long run', () => {
  async function startLongRun() {
    enableTimeSlices();
    const elements = Array.from({ length: 100 }, () => buildStation({ knownCycleS: 0.1 }));
    await openSimulation(buildLine({ elements }));
    await chooseCustomPeriod('720');
    await pressControl('Run simulation');
  }

  /** The engine checks its signal after a zero timeout. */
  const advanceTimers = () => runAndSettle(() => jest.advanceTimersByTime(1));

  test('shows its progress and can be cancelled, saving nothing', async () => {
    await startLongRun();
    expect(screen.getByRole('progressbar', { name: 'Simulating…' })).toBeVisible();
    await pressControl('Cancel');
    await advanceTimers();
    expect(screen.getByRole('button', { name: 'Run simulation' })).toBeVisible();
    expect(listStoredRuns()).toEqual([]);
  });

  test('is cancelled by leaving the screen', async () => {
    const abortSpy = jest.spyOn(AbortController.prototype, 'abort');
    await startLongRun();
    await pressControl('Back');
    await advanceTimers();
    expect(abortSpy).toHaveBeenCalled();
    abortSpy.mockRestore();
  });
});

describe('a saved run', () => {
  const CHANGED_PATTERN = /^The line has changed since this run/;

  test('survives a restart together with its failures', async () => {
    const line = buildBufferedLine();
    const { relaunch } = await openSimulation(line);
    await addFailure();
    await pressControl('Run simulation');
    await relaunch();
    await navigateTo('Simulation', { lineId: line.id });
    expect(screen.getByLabelText('694 Good parts')).toBeVisible();
    expect(screen.getByText('Press fails')).toBeVisible();
    expect(screen.queryByText(CHANGED_PATTERN)).toBeNull();
  });

  test('opens from the list with its period', async () => {
    await openSavedRun();
    await pressControl('24 h', 'radio');
    await pressControl('Run again');
    await pressControl('2 saved runs');
    await pressControl(/^694 good parts/);
    expect(screen.getByLabelText('694 Good parts')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Shift 8 h' })).toBeChecked();
  });

  test('can be deleted', async () => {
    await openSavedRun();
    await pressControl('1 saved run');
    await pressControl(/^Delete the run of/);
    expect(screen.getByText('What does a failure cost?')).toBeVisible();
    expect(listStoredRuns()).toEqual([]);
  });

  test('returns with Undo', async () => {
    await openSavedRun();
    await pressControl('1 saved run');
    await pressControl(/^Delete the run of/);
    await pressControl('Undo');
    expect(screen.getByLabelText('694 Good parts')).toBeVisible();
  });

  test('keeps the names of the line and says that it has changed', async () => {
    const line = buildBufferedLine();
    await openSavedRun(line);
    await runAndSettle(() => saveLineElement(line.id, { ...line.elements[3], name: 'Packing' }));
    expect(screen.getByText(CHANGED_PATTERN)).toBeVisible();
    expect(screen.getByLabelText(/^Gearbox: Working/)).toBeVisible();
  });

  test('runs again without the failure of a removed station', async () => {
    const line = buildBufferedLine();
    await openSavedRun(line);
    await runAndSettle(() => deleteLineElement(line.id, line.elements[0].id));
    await pressControl('Run again');
    expect(screen.getByText('No parts are lost, because no failure was simulated.')).toBeVisible();
  });
});

test('a line with a station without a time cannot be run', async () => {
  const study = buildStudy();
  const line = buildLine({ elements: [buildStation({ studyId: study.id })] });
  await openSimulation(line, { studies: [study] });
  expect(screen.getByText('1 station has no time')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Run simulation' })).toBeNull();
});
