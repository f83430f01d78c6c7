import type { Database } from '@/domain/database';
import { getSequenceSteps } from '@/domain/recorder/recording';
import type { Recording } from '@/domain/recorder/schema';
import type { DamagedRecord } from './damagedRecord';
import { LOG_KEY } from './transactionLog';

function repairRecording(
  recording: Recording,
  { studies }: Database,
  damagedKeys: readonly string[],
): Recording | undefined {
  // The log held the latest inputs. Continuing from before them would time several steps as one.
  if (damagedKeys.includes(LOG_KEY)) return undefined;

  const study = studies[recording.studyId];
  const revision = study?.revisions.find(({ id }) => id === recording.revisionId);
  const steps = revision ? getSequenceSteps(study.mode, revision) : [];
  if (recording.progress.currentStepIndex >= steps.length) return undefined;

  // Undo truncates to stored item counts, which include the items that failed to load.
  const hasDamagedPage = damagedKeys.some((key) => key.includes(`/${recording.revisionId}/`));
  return hasDamagedPage ? { ...recording, undoStack: [] } : recording;
}

/** Removes the part of the recorder state that depends on `damagedRecords`. Times are unaffected. */
export function repairRecorder(
  database: Database,
  damagedRecords: readonly DamagedRecord[],
): Database {
  const { recorder } = database;
  const damagedKeys = damagedRecords.map(({ key }) => key);
  const recording =
    recorder.recording && repairRecording(recorder.recording, database, damagedKeys);
  if (recording === recorder.recording) return database;
  return { ...database, recorder: { ...recorder, recording } };
}
