import type { JournalEntry } from '@/domain/recorder/journal';
import { getElapsedMs } from '@/domain/recorder/timeline';
import { TRANSLATORS } from '@/locales/translate';
import type { DisplayState } from '@/services/recorderInput';
import { getDatabase } from '../databaseStore';
import { getServices } from '../services';
import { reportInputFailure } from './capture';
import { getNotificationLabels } from './displayState';
import { subscribeToJournalEntries } from './journalSync';

/** It names no study, so the recorder acknowledges its entries and stores nothing. */
const KEY_TEST_RECORDING_ID = 'keyTest';

type KeyTestListeners = {
  onEntry: (entry: JournalEntry, isInBackground: boolean) => void;
  onError: () => void;
};

function createDisplayState(): DisplayState {
  const { recorder, settings } = getDatabase();
  const t = TRANSLATORS[settings.language];
  return {
    title: t('keyTest.notificationText'),
    advancesStep: false,
    stepNames: [],
    phase: 'keyTest',
    stepIndex: 0,
    elapsedMs: 0,
    accumulatedStepMs: 0,
    sequenceNumber: recorder.lastSequenceNumber,
    labels: { ...getNotificationLabels(t), ready: t('keyTest.title') },
  };
}

/** Captures the keys until the returned function is called. No recording may be running. */
export function startKeyTestCapture({ onEntry, onError }: KeyTestListeners): () => void {
  const { device, haptics, recorderInput } = getServices();
  let foregroundTimestamp = recorderInput.getTimestamp();

  function handleEntry(entry: JournalEntry): void {
    if (entry.recordingId !== KEY_TEST_RECORDING_ID || entry.type !== 'key') return;
    // Paused JavaScript reads the entries of the background only after the app has returned.
    const isInBackground =
      !device.isInForeground() || getElapsedMs(entry.timestamp, foregroundTimestamp) > 0;
    const isKeyDown = entry.phase === 'down' || entry.phase === 'volumeChange';
    if (isKeyDown && !isInBackground) haptics.playFeedback('step');
    onEntry(entry, isInBackground);
  }

  const unsubscribe = subscribeToJournalEntries((entries) => entries.forEach(handleEntry));
  const foregroundSubscription = device.addForegroundListener(() => {
    foregroundTimestamp = recorderInput.getTimestamp();
  });
  recorderInput.startCapture(KEY_TEST_RECORDING_ID, createDisplayState()).catch(onError);

  return () => {
    unsubscribe();
    foregroundSubscription.remove();
    recorderInput.stopCapture().catch(reportInputFailure);
  };
}
