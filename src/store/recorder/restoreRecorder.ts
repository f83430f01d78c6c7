import { isRecordingActive } from '@/domain/recorder/recording';
import type { RecorderState, Recording } from '@/domain/recorder/schema';
import { getDatabase } from '../databaseStore';
import { getServices } from '../services';
import {
  refreshInputStatus,
  reportInputFailure,
  resetCaptureStore,
  startAndUpdateCapture,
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

/** Input waits in the journal until the next `restoreRecorder`. */
export function unsubscribeFromInput(): void {
  subscriptions.forEach((subscription) => subscription.remove());
  subscriptions = [];
}

function subscribeToInput(): void {
  const { device, recorderInput } = getServices();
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

async function restoreCapture(): Promise<void> {
  await syncJournal({ isLive: false });
  await closeRecorder();
  const { recording } = getDatabase().recorder;
  if (!recording || !isRecordingActive(recording)) return stopCapture();
  await startAndUpdateCapture(recording);
  cancelAbandonedPress(recording);
}

/** `storedState` is the recorder state before the replay. */
function chooseInitialScreen(storedState: RecorderState): InitialScreen | undefined {
  const { recording } = getDatabase().recorder;
  if (!recording || recording.progress.phase === 'ready') return undefined;
  const { studyId } = recording;
  if (isRecordingActive(recording)) return { name: 'Recorder', studyId };
  const isStopReplayed = storedState.recording?.progress !== recording.progress;
  const isRecentlyStopped = isStopReplayed || getResumeTimeoutMs(recording) > 0;
  return isRecentlyStopped ? { name: 'StudyDetail', studyId } : undefined;
}

/** Replays the journal, captures again if a recording is running, and chooses the first screen. */
export async function restoreRecorder(): Promise<InitialScreen | undefined> {
  clearTimeout(releaseTimer);
  resetCaptureStore();
  resetTransitionQueue();
  const storedState = getDatabase().recorder;
  subscribeToInput();
  // The stored data stays reachable, for a backup too, when the input service fails.
  await restoreCapture().catch(reportInputFailure);
  return chooseInitialScreen(storedState);
}
