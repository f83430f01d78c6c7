import { buildDatabase, buildStudy } from '@test/builders';
import { launchStores, pressKey } from '@test/launchStores';
import { getDatabase } from '../databaseStore';
import { launchApp } from '../launch';
import { useCaptureStore } from './capture';
import { openRecorder, resumeRecording } from './recorderActions';

const study = buildStudy();
let services;
let recorderInput;

function getRecording() {
  return getDatabase().recorder.recording;
}

/** The key is journaled and applied while the next call to startCapture is in flight. */
function pressKeyDuringStartCapture(key) {
  const { startCapture } = recorderInput;
  jest.spyOn(recorderInput, 'startCapture').mockImplementationOnce(async (...parameters) => {
    await pressKey(key, { delayMs: 1_000 });
    await startCapture(...parameters);
  });
}

beforeEach(async () => {
  services = await launchStores(buildDatabase({ studies: [study] }));
  ({ recorderInput } = services);
  await openRecorder(study.id);
});

test('a Start during a repeated opening keeps its recording', async () => {
  pressKeyDuringStartCapture('volumeDown');
  await openRecorder(study.id);
  await pressKey('volumeUp', { delayMs: 1_000 });
  expect(getRecording().progress).toMatchObject({ phase: 'running', currentStepIndex: 1 });
});

describe('with a running recording', () => {
  beforeEach(() => pressKey('volumeDown'));

  test('a Stop that opening the Recorder reads can still be resumed', async () => {
    recorderInput.isJavaScriptPaused = true;
    await pressKey('volumeDown', { delayMs: 1_000 });
    await openRecorder(study.id);
    await resumeRecording();
    expect(getRecording().progress.phase).toBe('running');
  });

  test('a Stop while the launch restarts the capture releases the keys', async () => {
    pressKeyDuringStartCapture('volumeDown');
    await launchApp(services);
    expect(recorderInput.capturedRecordingId).toBeUndefined();
  });

  test('a Stop while the launch restarts the capture opens Study Detail', async () => {
    pressKeyDuringStartCapture('volumeDown');
    const { initialScreen } = await launchApp(services);
    expect(initialScreen.name).toBe('StudyDetail');
  });

  test('an unreadable journal is reported and does not fail the launch', async () => {
    jest.spyOn(recorderInput, 'readEntries').mockRejectedValue(new Error('I/O error'));
    const { initialScreen } = await launchApp(services);
    expect(initialScreen.name).toBe('Recorder');
    expect(useCaptureStore.getState().hasInputFailure).toBe(true);
  });

  test('a failed capture is reported and does not reject the opening', async () => {
    jest.spyOn(recorderInput, 'startCapture').mockRejectedValueOnce(new Error('Denied'));
    await openRecorder(study.id);
    expect(useCaptureStore.getState().hasInputFailure).toBe(true);
  });

  test('Resume reports that its timeout has passed', async () => {
    await pressKey('volumeDown', { delayMs: 1_000 });
    recorderInput.clock.advance(60_000);
    expect(await resumeRecording()).toBe(false);
  });
});
