import { create } from 'zustand';
import type { Recording } from '@/domain/recorder/schema';
import type { RecorderInputStatus } from '@/services/recorderInput';
import { getDatabase } from '../databaseStore';
import { getServices } from '../services';
import { getDisplayState } from './displayState';

type CaptureState = {
  /** The recording whose input the device is journaling. */
  capturedRecordingId?: string;
  inputStatus?: RecorderInputStatus;
  /** True from a failed call to the input service until the next successful start. */
  hasInputFailure: boolean;
};

export const useCaptureStore = create<CaptureState>(() => ({ hasInputFailure: false }));

export function resetCaptureStore(): void {
  useCaptureStore.setState({ hasInputFailure: false }, true);
}

export function reportInputFailure(): void {
  useCaptureStore.setState({ hasInputFailure: true });
}

export async function refreshInputStatus(): Promise<void> {
  useCaptureStore.setState({ inputStatus: await getServices().recorderInput.getStatus() });
}

export async function startCapture(recording: Recording): Promise<void> {
  const { recorderInput } = getServices();
  const displayState = getDisplayState(getDatabase(), recording, recorderInput.getTimestamp());
  await recorderInput.startCapture(recording.id, displayState);
  useCaptureStore.setState({ capturedRecordingId: recording.id, hasInputFailure: false });
}

export async function stopCapture(): Promise<void> {
  useCaptureStore.setState({ capturedRecordingId: undefined });
  await getServices().recorderInput.stopCapture();
}

/** Brings the notification in line with the stored recording, and ends capture after Stop. */
export async function updateCapture(): Promise<void> {
  const database = getDatabase();
  const { recording } = database.recorder;
  if (!recording || recording.id !== useCaptureStore.getState().capturedRecordingId) return;
  if (recording.progress.phase === 'stopped') return stopCapture();
  const { recorderInput } = getServices();
  await recorderInput.updateDisplayState(
    getDisplayState(database, recording, recorderInput.getTimestamp()),
  );
}

/** Starts the capture, then catches up with any input that was applied during the native call. */
export async function startAndUpdateCapture(recording: Recording): Promise<void> {
  await startCapture(recording);
  await updateCapture();
}

export async function requestNotificationPermission(): Promise<void> {
  const inputStatus = await getServices().recorderInput.requestNotificationPermission();
  useCaptureStore.setState({ inputStatus });
  await updateCapture();
}
