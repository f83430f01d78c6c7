import { buildDatabase, buildStudy } from '@test/builders';
import { launchStores, pressKey } from '@test/launchStores';
import { listTimes } from '@test/recordingDriver';
import { seedStorage } from '@test/seedStorage';
import { flushDatabase, getDatabase } from '../databaseStore';
import { launchApp } from '../launch';
import { updateSettings } from '../settingsActions';
import { openRecorder, sendInput } from './recorderActions';

const study = buildStudy();
let services;

function getTimes() {
  return listTimes(getDatabase().studies[study.id].revisions[0]);
}

function editStoredText(keySuffix, edit) {
  const { values } = services.storage;
  const key = [...values.keys()].find((storageKey) => storageKey.endsWith(keySuffix));
  values.set(key, edit(values.get(key)));
}

// Step C is running, and each document is in its own key, as after a checkpoint.
beforeEach(async () => {
  services = await launchStores(buildDatabase({ studies: [study] }));
  await openRecorder(study.id);
  await pressKey('volumeDown');
  await pressKey('volumeUp', { delayMs: 1_000 });
  await pressKey('volumeUp', { delayMs: 2_000 });
  await seedStorage(services.storage, getDatabase());
  await launchApp(services);
});

describe('after an unreadable log', () => {
  beforeEach(async () => {
    await pressKey('volumeUp', { delayMs: 3_000 });
    editStoredText('/log', (text) => text.slice(0, 50));
    await launchApp(services);
  });

  test('the next press stores no time that spans the lost presses', async () => {
    await pressKey('volumeUp', { delayMs: 4_000 });
    expect(getTimes()).toEqual([
      [1, 'A', 'step', 1_000],
      [1, 'B', 'step', 2_000],
    ]);
  });

  test('the outdated recording does not return once the log is rewritten', async () => {
    updateSettings({ iqrFactor: 2 });
    await flushDatabase();
    expect(await launchApp(services)).toEqual({ initialScreen: undefined });
  });
});

test('after a damaged time, Undo cannot time a step twice', async () => {
  const pageKeySuffix = `timeEntries/${study.currentRevisionId}/0`;
  editStoredText(pageKeySuffix, (text) => text.replace('"durationMs":1000', '"durationMs":"x"'));
  await launchApp(services);
  sendInput({ type: 'action', action: 'undo' });
  await pressKey('volumeUp', { delayMs: 3_000 });
  expect(getTimes()).toEqual([
    [1, 'B', 'step', 2_000],
    [1, 'C', 'step', 3_000],
  ]);
});

test('a recording whose current step does not exist ends', async () => {
  editStoredText('/recorder', (text) =>
    text.replace('"currentStepIndex":2', '"currentStepIndex":3'),
  );
  expect(await launchApp(services)).toEqual({ initialScreen: undefined });
});

test('an unreadable recorder state ends the recording and keeps its times', async () => {
  editStoredText('/recorder', () => '{');
  expect(await launchApp(services)).toEqual({ initialScreen: undefined });
  expect(getTimes()).toHaveLength(2);
});
