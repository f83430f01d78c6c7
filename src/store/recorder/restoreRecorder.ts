import { isRecordingActive } from '@/domain/recorder/recording';
import type { Recording } from '@/domain/recorder/schema';
import { getDatabase } from '../databaseStore';
import { getServices } from '../services';
import {
  refreshInputStatus,
  reportInputFailure,
  resetCaptureStore,
  startCapture,
  stopCapture,
} from './capture';
import { syncJournal } from './journalSync';
import {
  closeRecorder,
  getCurrentPositionMs,
  getResumeTimeoutMs,
  resetTransitionQueue,
  sendInput,
} from './recorderActions';

/** A key that is still down at launch sends its next repeat or its release within this time. */
const RELEASE_TIMEOUT_MS = 2_000;

export type InitialScreen = { name: 'Recorder' | 'StudyDetail'; studyId: string };

let subscriptions: { remove: () => void }[] = [];
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

function subscribeToInput(): void {
  const { device, recorderInput } = getServices();
  subscriptions.forEach((subscription) => subscription.remove());
  subscriptions = [
    recorderInput.addListener('onJournalAppend', () => {
      syncJournal({ isLive: true }).catch(reportInputFailure);
    }),
    device.addForegroundListener(() => {
      syncJournal({ isLive: false }).then(refreshInputStatus).catch(reportInputFailure);
    }),
  ];
}

/** The release of a press that the process died in never arrives, so the clock would stand still. */
function cancelAbandonedPress(recording: Recording): void {
  const { pendingPress } = recording.keyState;
  if (!pendingPress) return;
  const remainingMs =
    pendingPress.lastEventAtMs + RELEASE_TIMEOUT_MS - getCurrentPositionMs(recording);
  releaseTimer = setTimeout(
    () => {
      if (getDatabase().recorder.recording?.keyState.pendingPress !== pendingPress) return;
      sendInput({ type: 'key', key: 'volumeUp', phase: 'cancel' });
    },
    Math.max(0, remainingMs),
  );
}

/** Replays the journal, captures again if a recording is running, and chooses the first screen. */
export async function restoreRecorder(): Promise<InitialScreen | undefined> {
  clearTimeout(releaseTimer);
  resetCaptureStore();
  resetTransitionQueue();
  const wasActive = isRecordingActive(getDatabase().recorder.recording);
  subscribeToInput();
  const replayedCount = await syncJournal({ isLive: false });
  await closeRecorder();

  const { recording } = getDatabase().recorder;
  if (recording && isRecordingActive(recording)) {
    await startCapture(recording).catch(reportInputFailure);
    cancelAbandonedPress(recording);
    return { name: 'Recorder', studyId: recording.studyId };
  }
  await stopCapture();
  if (!recording) return undefined;
  const hasJustStopped = wasActive || replayedCount > 0 || getResumeTimeoutMs(recording) > 0;
  return hasJustStopped ? { name: 'StudyDetail', studyId: recording.studyId } : undefined;
}
