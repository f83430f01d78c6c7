import { getNextCycleIndex } from '../study/appendTime';
import type { Revision, Step, Study, StudyMode } from '../study/schema';
import { getActiveSteps, getCurrentRevision, isRareStep } from '../study/study';
import { HOLD_THRESHOLD_MS, IDLE_KEY_STATE } from './classifyInput';
import type { Timestamp } from './journal';
import { createReadyProgress, getStepElapsedMs } from './progress';
import type { Recording } from './schema';
import { advanceAnchor } from './timeline';

const RESUME_TIMEOUT_MS = 60_000;

/** The ID names its study, so that journal entries can rebuild a recording that was never stored. */
export function createRecordingId(studyId: string, uniqueId: string): string {
  return `${studyId}/${uniqueId}`;
}

export function getRecordedStudyId(recordingId: string): string {
  return recordingId.split('/')[0];
}

export function createRecording(study: Study, recordingId: string): Recording {
  const revision = getCurrentRevision(study);
  const firstCycleIndex = getNextCycleIndex(revision);
  return {
    id: recordingId,
    studyId: study.id,
    revisionId: revision.id,
    firstCycleIndex,
    keyState: IDLE_KEY_STATE,
    progress: createReadyProgress(firstCycleIndex),
    undoStack: [],
  };
}

/** The steps that `Progress.currentStepIndex` refers to. */
export function getSequenceSteps(mode: StudyMode, revision: Pick<Revision, 'steps'>): Step[] {
  const steps = getActiveSteps(revision);
  return mode === 'time' || mode === 'video' ? steps.filter((step) => !isRareStep(step)) : steps;
}

/** True between Start and Stop. */
export function isRecordingActive(recording: Recording | undefined): boolean {
  const phase = recording?.progress.phase;
  return phase === 'running' || phase === 'interrupted';
}

/** How much longer Resume is offered at timeline position `atMs`; 0 or less if it is not. */
export function getResumeRemainingMs(recording: Recording, atMs: number): number {
  const { progress, reachedLimit, undoStack } = recording;
  if (progress.phase !== 'stopped' || reachedLimit || undoStack.length === 0) return 0;
  return progress.segmentStartedAtMs + RESUME_TIMEOUT_MS - atMs;
}

export function getTimelinePositionMs(recording: Recording, now: Timestamp): number {
  return advanceAnchor(recording.clockAnchor, now).atMs;
}

export type ClockReading = {
  stepMs: number;
  /** The interruption's time while one is open, otherwise the step's. */
  currentMs: number;
  totalMs: number;
  /** Volume up has been down long enough that its release will open an interruption. */
  isHolding: boolean;
};

/** The step's and the interruption's clock stand still while volume up is down. */
export function readClocks(recording: Recording, now: Timestamp): ClockReading {
  const { progress, keyState } = recording;
  if (!isRecordingActive(recording))
    return { stepMs: 0, currentMs: 0, totalMs: 0, isHolding: false };
  const nowMs = getTimelinePositionMs(recording, now);
  const atMs = keyState.pendingPress?.downAtMs ?? nowMs;
  const stepMs = getStepElapsedMs(progress, atMs);
  const isInterrupted = progress.phase === 'interrupted';
  return {
    stepMs,
    currentMs: isInterrupted ? atMs - progress.segmentStartedAtMs : stepMs,
    totalMs: nowMs - progress.startedAtMs,
    isHolding: !isInterrupted && nowMs - atMs >= HOLD_THRESHOLD_MS,
  };
}
