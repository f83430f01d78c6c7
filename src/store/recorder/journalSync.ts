import type { Database } from '@/domain/database';
import { applyJournalEntries } from '@/domain/recorder/applyJournal';
import { getFeedback } from '@/domain/recorder/feedback';
import type { JournalEntry } from '@/domain/recorder/journal';
import { getElapsedMs } from '@/domain/recorder/timeline';
import { flushDatabase, getDatabase, updateDatabase } from '../databaseStore';
import { getServices } from '../services';
import { reportInputFailure, updateCapture } from './capture';

/** An older entry is a replay, which native code has already confirmed with a vibration. */
const MAX_FEEDBACK_DELAY_MS = 500;

type EntryListener = (entries: readonly JournalEntry[]) => void;

const entryListeners = new Set<EntryListener>();

/** Reports each journal entry once, whichever recording it belongs to. Returns the unsubscriber. */
export function subscribeToJournalEntries(listener: EntryListener): () => void {
  entryListeners.add(listener);
  return () => entryListeners.delete(listener);
}

function playFeedback(previous: Database, current: Database, lastEntry: JournalEntry): void {
  const { device, haptics, recorderInput } = getServices();
  const previousRecording = previous.recorder.recording;
  const { recording } = current.recorder;
  if (!previousRecording || !recording || !device.isInForeground()) return;
  if (getElapsedMs(lastEntry.timestamp, recorderInput.getTimestamp()) > MAX_FEEDBACK_DELAY_MS)
    return;
  const { mode } = current.studies[recording.studyId];
  const feedback = getFeedback(mode, previousRecording, recording, lastEntry);
  if (feedback) haptics.playFeedback(feedback);
}

/** The journal keeps each entry until its result is stored. */
async function acknowledgeStoredEntries(): Promise<void> {
  const { recorderInput } = getServices();
  const { lastSequenceNumber } = getDatabase().recorder;
  if (await flushDatabase()) await recorderInput.acknowledgeEntries(lastSequenceNumber);
}

/**
 * Applies the journal's new entries and returns their count. It resolves before they are stored.
 * Calls may overlap, because an entry that is already applied is ignored.
 */
export async function syncJournal({ isLive }: { isLive: boolean }): Promise<number> {
  const { device, recorderInput } = getServices();
  const readEntries = await recorderInput.readEntries(getDatabase().recorder.lastSequenceNumber);
  const previous = getDatabase();
  const entries = readEntries.filter(
    ({ sequenceNumber }) => sequenceNumber > previous.recorder.lastSequenceNumber,
  );
  if (entries.length === 0) return 0;

  updateDatabase((database) => applyJournalEntries(database, entries, device.createUuid));
  const current = getDatabase();
  acknowledgeStoredEntries().catch(reportInputFailure);
  if (isLive) playFeedback(previous, current, entries[entries.length - 1]);
  entryListeners.forEach((listener) => listener(entries));
  if (current.recorder.recording?.progress !== previous.recorder.recording?.progress) {
    await updateCapture();
  }
  return entries.length;
}
