import { truncateList } from '../pagedList';
import { appendTime } from '../study/appendTime';
import type { Revision, StudyMode } from '../study/schema';
import { classifyInput, type Command } from './classifyInput';
import type { JournalEntry } from './journal';
import { applyCommand } from './progress';
import { getResumeRemainingMs, getSequenceSteps } from './recording';
import type { Recording } from './schema';
import { advanceAnchor } from './timeline';

const MAX_UNDO_COUNT = 20;

/** A recording and the revision that receives its times. They always change together. */
export type RecordingState = { recording: Recording; revision: Revision };

export type ReducerContext = {
  mode: StudyMode;
  createId: () => string;
  /** How many time entries the revision may hold, and which limit sets that number. */
  timeLimit: { maxCount: number; name: NonNullable<Recording['reachedLimit']> };
};

/** Restores the snapshot at `snapshotIndex`. A recording only appends, so truncation suffices. */
function restoreSnapshot(state: RecordingState, snapshotIndex: number): RecordingState {
  const { recording, revision } = state;
  const snapshot = recording.undoStack[snapshotIndex];
  if (!snapshot) return state;
  const undoStack = recording.undoStack.slice(0, snapshotIndex);
  return {
    recording: { ...recording, progress: snapshot.progress, undoStack },
    revision: {
      ...revision,
      cycles: truncateList(revision.cycles, snapshot.cycleCount),
      timeEntries: truncateList(revision.timeEntries, snapshot.timeEntryCount),
      unfinishedMeasurement: undefined,
    },
  };
}

/** Resume is the undo of Stop. */
function undoLastCommand(state: RecordingState, atMs: number): RecordingState {
  const { recording } = state;
  const isFinal =
    recording.progress.phase === 'stopped' && getResumeRemainingMs(recording, atMs) <= 0;
  return isFinal ? state : restoreSnapshot(state, recording.undoStack.length - 1);
}

function reduceCommand(
  state: RecordingState,
  command: Command,
  sequenceNumber: number,
  { mode, createId, timeLimit }: ReducerContext,
): RecordingState {
  if (command.type === 'undo') return undoLastCommand(state, command.atMs);
  const { progress, firstCycleIndex, undoStack } = state.recording;
  const stepIds = getSequenceSteps(mode, state.revision).map(({ id }) => id);
  const transition = applyCommand(progress, { mode, stepIds, firstCycleIndex }, command);
  if (!transition) return state;

  const timeEntryCount = state.revision.timeEntries.itemCount;
  const cycleCount = state.revision.cycles.itemCount;
  const snapshot = { sequenceNumber, progress, timeEntryCount, cycleCount };
  const recording = {
    ...state.recording,
    progress: transition.progress,
    undoStack: [...undoStack, snapshot].slice(-MAX_UNDO_COUNT),
  };

  // An unchanged revision keeps its reference, and with it its memoised statistics.
  const { unfinishedMeasurement } = transition;
  let { revision } = state;
  if (revision.unfinishedMeasurement !== unfinishedMeasurement) {
    revision = { ...revision, unfinishedMeasurement };
  }
  const freeCount = Math.max(1, timeLimit.maxCount - timeEntryCount);
  for (const { cycleIndex, ...entry } of transition.times.slice(-freeCount)) {
    revision = appendTime(revision, cycleIndex, entry, createId);
  }
  if (revision.timeEntries.itemCount >= timeLimit.maxCount) {
    recording.progress = { ...recording.progress, phase: 'stopped' };
    recording.reachedLimit = timeLimit.name;
  }
  return { recording, revision };
}

/** Applies one journal entry of `state.recording`. */
export function reduceEntry(
  state: RecordingState,
  entry: JournalEntry,
  context: ReducerContext,
): RecordingState {
  const clockAnchor = advanceAnchor(state.recording.clockAnchor, entry.timestamp);
  const { keyState, commands, revertFromSequenceNumber } = classifyInput(
    state.recording.keyState,
    entry,
    clockAnchor.atMs,
  );

  let nextState: RecordingState = {
    ...state,
    recording: { ...state.recording, clockAnchor, keyState },
  };
  if (revertFromSequenceNumber !== undefined && state.recording.progress.phase !== 'stopped') {
    const snapshotIndex = state.recording.undoStack.findIndex(
      ({ sequenceNumber }) => sequenceNumber >= revertFromSequenceNumber,
    );
    nextState = restoreSnapshot(nextState, snapshotIndex);
  }
  for (const command of commands) {
    nextState = reduceCommand(nextState, command, entry.sequenceNumber, context);
  }
  return nextState;
}
