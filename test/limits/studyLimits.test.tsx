import times from 'lodash/times';
import { LIMITS } from '@/domain/limits';
import { getDatabase } from '@/store/databaseStore';
import { buildDatabase, buildStudy } from '@test/builders';
import { pressVolumeKey, renderRecorder } from '@test/recorderControls';
import { enterText, pressControl, renderApp } from '@test/renderApp';
import { openStudyDetail } from '@test/studyDetailHelpers';
import { screen } from '@testing-library/react-native';

function getStudy() {
  return Object.values(getDatabase().studies)[0];
}

describe('a name', () => {
  async function renameStudy(name) {
    const app = await renderApp({ database: buildDatabase({ studies: [buildStudy()] }) });
    await pressControl('More for Press bearing');
    await pressControl('Rename');
    await enterText('Name', name);
    await pressControl('Save');
    return app;
  }

  test('of 200 characters survives a restart', async () => {
    const { relaunch } = await renameStudy('x'.repeat(200));
    await relaunch();
    expect(getStudy().name).toHaveLength(200);
  });

  test('of 201 characters is refused', async () => {
    await renameStudy('x'.repeat(201));
    expect(screen.getByText('Use at most 200 characters.')).toBeVisible();
    expect(getStudy().name).toBe('Press bearing');
  });
});

describe('a note', () => {
  async function saveNote(note) {
    const app = await openStudyDetail(buildStudy());
    await pressControl('Study actions');
    await pressControl('Study details');
    await enterText('Note', note);
    await pressControl('Save');
    return app;
  }

  test('of 2,000 characters survives a restart', async () => {
    const { relaunch } = await saveNote('x'.repeat(2_000));
    await relaunch();
    expect(getStudy().note).toHaveLength(2_000);
  });

  test('of 2,001 characters is refused', async () => {
    await saveNote('x'.repeat(2_001));
    expect(screen.getByText('Use at most 2000 characters.')).toBeVisible();
    expect(getStudy().note).toBeUndefined();
  });
});

describe('Edit Steps', () => {
  async function saveSteps(stepCount) {
    const app = await openStudyDetail(buildStudy());
    await pressControl('Study actions');
    await pressControl('Edit steps');
    await pressControl('Text', 'radio');
    await enterText('Steps, one per line', times(stepCount, (index) => `S${index}`).join('\n'));
    await pressControl('Save');
    return app;
  }

  test('stores 200 steps', async () => {
    const { relaunch } = await saveSteps(200);
    await relaunch();
    expect(getStudy().revisions[0].steps).toHaveLength(200);
  });

  test('refuses 201 steps', async () => {
    await saveSteps(201);
    expect(screen.getByText('A revision can have at most 200 steps.')).toBeVisible();
    expect(getStudy().revisions[0].steps).toHaveLength(3);
  });
});

describe('the IQR factor', () => {
  async function saveFactor(text) {
    const app = await renderApp();
    await pressControl('Settings', 'tab');
    await pressControl(/IQR factor/);
    await enterText('IQR factor', text);
    await pressControl('Save');
    return app;
  }

  test.each([0.5, 10])('of %d survives a restart', async (factor) => {
    const { relaunch } = await saveFactor(String(factor));
    await relaunch();
    expect(getDatabase().settings.iqrFactor).toBe(factor);
  });

  test('of 10.01 is refused', async () => {
    await saveFactor('10.01');
    expect(screen.getByText('Enter a value from 0.5 to 10.')).toBeVisible();
    expect(getDatabase().settings.iqrFactor).toBe(1.5);
  });
});

// Both limits are lowered to 5, since storing 400,000 times takes too long for a test.
describe.each([
  ['timesPerRevision', 'A revision holds at most 5 times. Start a new revision.'],
  ['timesInTotal', 'The app holds at most 5 times. Back up, then delete old studies.'],
])('%s', (limitName, expectedMessage) => {
  const LIMIT = 5;
  const buildTimedStudy = (timeCount) =>
    buildStudy({ stepNames: ['A'], cyclesMs: times(timeCount, () => [1_000]) });
  const getTimeCount = () => getStudy().revisions[0].timeEntries.itemCount;

  async function typeCycle(storedTimeCount) {
    await openStudyDetail(buildTimedStudy(storedTimeCount));
    await pressControl('Add cycle');
    await enterText('A', '2');
    await pressControl('Save');
  }

  beforeEach(() => jest.replaceProperty(LIMITS, limitName, LIMIT));
  afterEach(() => jest.restoreAllMocks());

  test('can be reached by a typed time', async () => {
    await typeCycle(LIMIT - 1);
    expect(getTimeCount()).toBe(LIMIT);
  });

  test('refuses a further typed time', async () => {
    await typeCycle(LIMIT);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getTimeCount()).toBe(LIMIT);
  });

  test('stops a recording, which keeps its times', async () => {
    await renderRecorder(buildTimedStudy(LIMIT - 1));
    await pressVolumeKey('volumeDown');
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getTimeCount()).toBe(LIMIT);
  });

  test('keeps a new recording from starting', async () => {
    await renderRecorder(buildTimedStudy(LIMIT));
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});
