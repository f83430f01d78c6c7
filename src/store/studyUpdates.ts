import { assertTotalTimeLimit, putRow, type Database } from '@/domain/database';
import { assertWithinLimit } from '@/domain/limits';
import { isRecordingActive } from '@/domain/recorder/recording';
import type { Revision, Study } from '@/domain/study/schema';
import { getRevision, replaceRevision } from '@/domain/study/study';
import { updateDatabase } from './databaseStore';

export type RevisionAddress = { studyId: string; revisionId: string };

export class RecordingActiveError extends Error {
  constructor(studyId: string) {
    super(`Study ${studyId} is being recorded`);
  }
}

/**
 * Call this before changing or deleting a study's revisions. It refuses while the study is being
 * recorded, and ends the offer to resume a stopped recording, whose undo stack would be outdated.
 */
export function releaseStudyFromRecorder(database: Database, studyId: string): Database {
  const { recording } = database.recorder;
  if (recording?.studyId !== studyId) return database;
  if (isRecordingActive(recording)) throw new RecordingActiveError(studyId);
  return { ...database, recorder: { ...database.recorder, recording: undefined } };
}

/** Throws RecordingActiveError if `update` changes the revisions of the study being recorded. */
export function updateStudy(studyId: string, update: (study: Study) => Study): void {
  updateDatabase((database) => {
    const previousStudy = database.studies[studyId];
    const study = update(previousStudy);
    const studies = putRow(database.studies, study);
    if (study.revisions === previousStudy.revisions) return { ...database, studies };
    const updatedDatabase = { ...releaseStudyFromRecorder(database, studyId), studies };
    assertTotalTimeLimit(updatedDatabase);
    return updatedDatabase;
  });
}

export function updateRevision(
  studyId: string,
  revisionId: string,
  update: (revision: Revision) => Revision,
): void {
  updateStudy(studyId, (study) => {
    const revision = update(getRevision(study, revisionId));
    assertWithinLimit('timesPerRevision', revision.timeEntries.itemCount);
    return replaceRevision(study, revision);
  });
}
