import range from 'lodash/range';
import { applyJournalEntries } from '@/domain/recorder/applyJournal';
import { buildDatabase, buildStudy, createTestId } from '@test/builders';
import { rejectWrite } from '@test/fakes/memoryStorage';
import { installFakeTimers } from '@test/fakeTimers';
import { launchStores, pressKey, waitForPendingWork } from '@test/launchStores';
import { listTimes } from '@test/recordingDriver';
import { getDatabase, useDatabaseStore } from '../databaseStore';
import { launchApp } from '../launch';
import { RecordingActiveError, updateRevision } from '../studyUpdates';
import { closeRecorder, openRecorder, resumeRecording } from './recorderActions';

const study = buildStudy();
const otherStudy = buildStudy();
let services;

function getTimes() {
  return listTimes(getDatabase().studies[study.id].revisions[0]);
}

function getPhase() {
  return getDatabase().recorder.recording?.progress.phase;
}

async function sendVolumeUp(delayMs, phase) {
  services.recorderInput.clock.advance(delayMs);
  services.recorderInput.appendInput({ type: 'key', key: 'volumeUp', phase });
  await waitForPendingWork();
}

function pauseJavaScript() {
  services.recorderInput.isJavaScriptPaused = true;
  services.device.isForeground = false;
}

async function enterForeground() {
  services.recorderInput.isJavaScriptPaused = false;
  services.device.enterForeground();
  await waitForPendingWork();
}

beforeEach(async () => {
  installFakeTimers();
  services = await launchStores(buildDatabase({ studies: [study, otherStudy] }));
  await openRecorder(study.id);
  await pressKey('volumeDown');
});

describe('replay', () => {
  test('200 presses made while JavaScript was paused get their exact times', async () => {
    const durationsMs = range(200).map((index) => 1_000 + index * 37);
    pauseJavaScript();
    durationsMs.forEach((delayMs) => services.recorderInput.pressKey('volumeUp', { delayMs }));
    await enterForeground();
    expect(getTimes().map(([, , , durationMs]) => durationMs)).toEqual(durationsMs);
  });

  test('applying the same entries twice changes nothing', async () => {
    pauseJavaScript();
    await pressKey('volumeUp', { delayMs: 1_000 });
    const entries = [...services.recorderInput.journal];
    await enterForeground();
    expect(applyJournalEntries(getDatabase(), entries, createTestId)).toBe(getDatabase());
  });

  test('plays no haptics', async () => {
    pauseJavaScript();
    await pressKey('volumeUp', { delayMs: 1_000 });
    await enterForeground();
    expect(services.haptics.playedFeedback).toEqual(['start']);
  });
});

describe('launch', () => {
  test('reopens the Recorder for a running recording', async () => {
    const { initialScreen } = await launchApp(services);
    expect(initialScreen).toEqual({ name: 'Recorder', studyId: study.id });
  });

  test('opens Study Detail after a Stop that JavaScript never saw', async () => {
    pauseJavaScript();
    services.recorderInput.appendInput({ type: 'action', action: 'stop' });
    services.recorderInput.clock.advance(3_600_000);
    const { initialScreen } = await launchApp(services);
    expect(initialScreen).toEqual({ name: 'StudyDetail', studyId: study.id });
  });

  test('opens the tabs long after a Stop that was already shown', async () => {
    await pressKey('volumeDown', { delayMs: 1_000 });
    services.recorderInput.clock.advance(3_600_000);
    expect(await launchApp(services)).toEqual({ initialScreen: undefined });
  });

  test('ends a press whose release was lost with the process', async () => {
    await sendVolumeUp(1_000, 'down');
    services.recorderInput.clock.advance(10_000);
    await launchApp(services);
    await jest.advanceTimersByTimeAsync(0);
    expect(getTimes()).toEqual([[1, 'A', 'step', 1_000]]);
  });

  test('keeps the undo stack', async () => {
    await pressKey('volumeUp', { delayMs: 1_000 });
    await launchApp(services);
    services.recorderInput.appendInput({ type: 'action', action: 'undo' });
    await waitForPendingWork();
    expect(getTimes()).toEqual([]);
  });
});

describe('storage', () => {
  test('a key event is one write', async () => {
    await sendVolumeUp(1_000, 'down');
    const writeCount = services.storage.writes.length;
    await sendVolumeUp(80, 'up');
    expect(services.storage.writes).toHaveLength(writeCount + 1);
  });

  test('stored entries are acknowledged', async () => {
    await pressKey('volumeUp', { delayMs: 1_000 });
    expect(services.recorderInput.journal).toEqual([]);
  });

  test('entries stay in the journal after a failed write', async () => {
    services.storage.interceptWrite = rejectWrite;
    await pressKey('volumeUp', { delayMs: 1_000 });
    expect(services.recorderInput.journal).toHaveLength(2);
  });

  test('a failed write is retried', async () => {
    const { interceptWrite } = services.storage;
    services.storage.interceptWrite = rejectWrite;
    await pressKey('volumeUp', { delayMs: 1_000 });
    expect(useDatabaseStore.getState().hasWriteFailure).toBe(true);
    services.storage.interceptWrite = interceptWrite;
    await jest.advanceTimersByTimeAsync(3_000);
    expect(useDatabaseStore.getState().hasWriteFailure).toBe(false);
  });
});

describe('haptics', () => {
  test('a step and a cycle end feel different', async () => {
    for (const delayMs of [1_000, 1_000, 1_000]) await pressKey('volumeUp', { delayMs });
    expect(services.haptics.playedFeedback).toEqual(['start', 'step', 'step', 'cycleEnd']);
  });

  test('a hold is confirmed once, before its release', async () => {
    await sendVolumeUp(1_000, 'down');
    await sendVolumeUp(600, 'repeat');
    expect(services.haptics.playedFeedback).toEqual(['start', 'interruption']);
    await sendVolumeUp(50, 'repeat');
    await sendVolumeUp(50, 'up');
    expect(services.haptics.playedFeedback).toEqual(['start', 'interruption']);
  });

  test('are left to native code in the background', async () => {
    services.device.isForeground = false;
    await pressKey('volumeUp', { delayMs: 1_000 });
    expect(services.haptics.playedFeedback).toEqual(['start']);
  });
});

describe('capture', () => {
  test('the notification follows the step', async () => {
    await pressKey('volumeUp', { delayMs: 1_000 });
    expect(services.recorderInput.displayState).toMatchObject({ phase: 'running', stepIndex: 1 });
  });

  test('ends at Stop', async () => {
    await pressKey('volumeDown', { delayMs: 1_000 });
    expect(services.recorderInput.capturedRecordingId).toBeUndefined();
  });

  test('continues when the Recorder closes during a recording', async () => {
    await closeRecorder();
    await pressKey('volumeUp', { delayMs: 1_000 });
    expect(getTimes()).toHaveLength(1);
  });

  test('ends when the Recorder closes before Start', async () => {
    await pressKey('volumeDown', { delayMs: 1_000 });
    await openRecorder(otherStudy.id);
    await closeRecorder();
    expect(services.recorderInput.capturedRecordingId).toBeUndefined();
  });

  test('starts again on Resume', async () => {
    await pressKey('volumeDown', { delayMs: 1_000 });
    await resumeRecording();
    await pressKey('volumeUp', { delayMs: 4_000 });
    expect(getTimes()).toEqual([[1, 'A', 'step', 5_000]]);
  });
});

describe('while a recording runs', () => {
  test('another one is refused', async () => {
    await expect(openRecorder(otherStudy.id)).rejects.toThrow(RecordingActiveError);
  });

  test('its revision cannot be changed', () => {
    const removeSteps = (revision) => ({ ...revision, steps: [] });
    expect(() => updateRevision(study.id, study.currentRevisionId, removeSteps)).toThrow(
      RecordingActiveError,
    );
  });
});

test('editing the revision after Stop ends the offer to resume', async () => {
  await pressKey('volumeDown', { delayMs: 1_000 });
  updateRevision(study.id, study.currentRevisionId, (revision) => ({ ...revision, note: 'Edit' }));
  await resumeRecording();
  expect(getPhase()).toBeUndefined();
});
