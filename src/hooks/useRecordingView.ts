import { useMemo } from 'react';
import { getSequenceSteps } from '@/domain/recorder/recording';
import type { Recording } from '@/domain/recorder/schema';
import type { Revision, Step, Study } from '@/domain/study/schema';
import { getRevision } from '@/domain/study/study';
import { useDatabase } from '@/store/databaseStore';

export type RecordingView = {
  recording: Recording;
  study: Study;
  revision: Revision;
  /** The steps that `recording.progress.currentStepIndex` refers to. */
  steps: Step[];
};

/** The stored recording, in any phase, with the records that it refers to. */
export function useRecordingView(): RecordingView | undefined {
  const recording = useDatabase((database) => database.recorder.recording);
  const study = useDatabase((database) => recording && database.studies[recording.studyId]);
  return useMemo(() => {
    if (!recording || !study) return undefined;
    const revision = getRevision(study, recording.revisionId);
    return { recording, study, revision, steps: getSequenceSteps(study.mode, revision) };
  }, [recording, study]);
}
