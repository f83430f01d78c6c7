import { LimitError, LIMITS } from '@/domain/limits';
import { getTimeLimit } from '@/domain/recorder/applyJournal';
import type { RecorderInput } from '@/domain/recorder/journal';
import {
  createRecording,
  createRecordingId,
  getResumeRemainingMs,
  getTimelinePositionMs,
  isRecordingActive,
} from '@/domain/recorder/recording';
import type { Recording } from '@/domain/recorder/schema';
import {
  discardUnfinishedMeasurement,
  keepUnfinishedMeasurement,
} from '@/domain/recorder/unfinishedMeasurement';
import type { Study } from '@/domain/study/schema';
import { getCurrentRevision } from '@/domain/study/study';
import { getDatabase, updateDatabase } from '../databaseStore';
import { getServices } from '../services';
import { removeUnusedStopwatch } from '../studyActions';
import { RecordingActiveError, releaseStudyFromRecorder, updateRevision } from '../studyUpdates';
import {
  refreshInputStatus,
  reportInputFailure,
  startAndUpdateCapture,
  startCapture,
  stopCapture,
} from './capture';
import { syncJournal } from './journalSync';

let lastTransition: Promise<unknown> = Promise.resolve();

/** Opening and closing await native calls, so they run in order rather than interleaved. */
function enqueueTransition<Result>(transition: () => Promise<Result>): Promise<Result> {
  const result = lastTransition.then(transition);
  lastTransition = result.catch(() => undefined);
  return result;
}

export function resetTransitionQueue(): void {
  lastTransition = Promise.resolve();
}

function getRecording(): Recording | undefined {
  return getDatabase().recorder.recording;
}

function prepareRecording(studyId: string): Recording {
  const database = getDatabase();
  const previousRecording = database.recorder.recording;
  // Its capture is still on, so a Start can arrive under its ID at any moment.
  if (previousRecording?.studyId === studyId && previousRecording.progress.phase === 'ready') {
    return previousRecording;
  }
  const study = database.studies[studyId];
  const revision = getCurrentRevision(study);
  const { maxCount, name } = getTimeLimit(database, revision);
  if (revision.timeEntries.itemCount >= maxCount) throw new LimitError(name, LIMITS[name] + 1);
  const recordingId = createRecordingId(studyId, getServices().device.createUuid());
  const recording = createRecording(study, recordingId);
  updateDatabase(() => ({ ...database, recorder: { ...database.recorder, recording } }));
  return recording;
}

/** Captures input for the study: for its running recording, or for a new one that awaits Start. */
export function openRecorder(studyId: string): Promise<void> {
  const wasActive = isRecordingActive(getRecording());
  return enqueueTransition(async () => {
    await syncJournal({ isLive: false });
    const recording = getRecording();
    // That Stop closes the Recorder. A new recording would end the offer to resume.
    if (wasActive && recording?.progress.phase === 'stopped') return;

    if (!recording || !isRecordingActive(recording)) {
      await startAndUpdateCapture(prepareRecording(studyId));
    } else if (recording.studyId === studyId) {
      await startAndUpdateCapture(recording).catch(reportInputFailure);
    } else {
      throw new RecordingActiveError(recording.studyId);
    }
    await refreshInputStatus();
  });
}

/** Releases the keys and drops the recording and its unused stopwatch, unless it has started. */
export function closeRecorder(): Promise<void> {
  return enqueueTransition(async () => {
    if (getRecording()?.progress.phase !== 'ready') return;
    await stopCapture();
    // Start may have been pressed just before capture ended.
    await syncJournal({ isLive: false });
    const recording = getRecording();
    if (recording && isRecordingActive(recording)) {
      await startAndUpdateCapture(recording);
    } else if (recording?.progress.phase === 'ready') {
      const { studyId } = recording;
      updateDatabase((database) =>
        removeUnusedStopwatch(releaseStudyFromRecorder(database, studyId), studyId),
      );
    }
  });
}

export function getCurrentPositionMs(recording: Recording): number {
  return getTimelinePositionMs(recording, getServices().recorderInput.getTimestamp());
}

/** How much longer `recording` can be resumed; 0 or less if it cannot. */
export function getResumeTimeoutMs(recording: Recording): number {
  return getResumeRemainingMs(recording, getCurrentPositionMs(recording));
}

/** Continues the stopped recording as if Stop had not been pressed. Resolves to whether it runs. */
export function resumeRecording(): Promise<boolean> {
  return enqueueTransition(async () => {
    const recording = getRecording();
    const snapshot = recording?.undoStack.at(-1);
    if (recording?.progress.phase === 'stopped' && snapshot) {
      await startCapture({ ...recording, progress: snapshot.progress });
      sendInput({ type: 'action', action: 'undo' });
      await syncJournal({ isLive: true });
      if (!isRecordingActive(getRecording())) await stopCapture();
    }
    return isRecordingActive(getRecording());
  });
}

export function sendInput(input: RecorderInput): void {
  getServices().recorderInput.appendInput(input);
}

export function keepUnfinishedTime(study: Study, revisionId: string): void {
  updateRevision(study.id, revisionId, (revision) =>
    keepUnfinishedMeasurement(revision, study.mode, getServices().device.createUuid),
  );
}

export function discardUnfinishedTime(study: Study, revisionId: string): void {
  updateRevision(study.id, revisionId, discardUnfinishedMeasurement);
}
