import { countTimeEntries, putRow, type Database } from '../database';
import { LIMITS } from '../limits';
import type { Revision } from '../study/schema';
import { getRevision, replaceRevision } from '../study/study';
import type { JournalEntry } from './journal';
import { createRecording, getRecordedStudyId } from './recording';
import { reduceEntry, type ReducerContext } from './reduceEntry';

export function getTimeLimit(database: Database, revision: Revision): ReducerContext['timeLimit'] {
  const otherCount = countTimeEntries(database.studies) - revision.timeEntries.itemCount;
  const maxCount = LIMITS.timesInTotal - otherCount;
  return maxCount < LIMITS.timesPerRevision
    ? { maxCount, name: 'timesInTotal' }
    : { maxCount: LIMITS.timesPerRevision, name: 'timesPerRevision' };
}

function applyEntry(database: Database, entry: JournalEntry, createId: () => string): Database {
  const { recorder, studies } = database;
  if (entry.sequenceNumber <= recorder.lastSequenceNumber) return database;
  const lastSequenceNumber = entry.sequenceNumber;
  const study = studies[getRecordedStudyId(entry.recordingId)];
  if (!study) return { ...database, recorder: { ...recorder, lastSequenceNumber } };

  const previousRecording =
    recorder.recording?.id === entry.recordingId
      ? recorder.recording
      : createRecording(study, entry.recordingId);
  const previousRevision = getRevision(study, previousRecording.revisionId);
  const { recording, revision } = reduceEntry(
    { recording: previousRecording, revision: previousRevision },
    entry,
    { mode: study.mode, createId, timeLimit: getTimeLimit(database, previousRevision) },
  );
  return {
    ...database,
    studies:
      revision === previousRevision ? studies : putRow(studies, replaceRevision(study, revision)),
    recorder: { lastSequenceNumber, recording },
  };
}

/** Idempotent: entries up to the stored journal position are ignored. */
export function applyJournalEntries(
  database: Database,
  entries: readonly JournalEntry[],
  createId: () => string,
): Database {
  return entries.reduce((result, entry) => applyEntry(result, entry, createId), database);
}
