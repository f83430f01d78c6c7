import { getTimeKind, type NewTimeEntry } from '../study/appendTime';
import type { StudyMode, UnfinishedMeasurement } from '../study/schema';
import type { Command } from './classifyInput';
import type { Progress } from './schema';

/** What stays constant from Start to Stop. */
export type Sequence = { mode: StudyMode; stepIds: readonly string[]; firstCycleIndex: number };

export type RecordedTime = NewTimeEntry & UnfinishedMeasurement;

export type Transition = {
  progress: Progress;
  times: RecordedTime[];
  unfinishedMeasurement?: UnfinishedMeasurement;
};

export function createReadyProgress(cycleIndex: number): Progress {
  return {
    phase: 'ready',
    currentStepIndex: 0,
    cycleIndex,
    startedAtMs: 0,
    stepStartedAtMs: 0,
    segmentStartedAtMs: 0,
    accumulatedMs: 0,
    isUntimed: false,
    timeCountByStep: {},
  };
}

export function getStepElapsedMs(progress: Progress, atMs: number): number {
  const runningMs = progress.phase === 'running' ? atMs - progress.segmentStartedAtMs : 0;
  return progress.accumulatedMs + runningMs;
}

function measureStep(progress: Progress, sequence: Sequence, atMs: number): UnfinishedMeasurement {
  return {
    stepId: sequence.stepIds[progress.currentStepIndex],
    cycleIndex: progress.cycleIndex,
    durationMs: getStepElapsedMs(progress, atMs),
    startMs: progress.stepStartedAtMs - progress.startedAtMs,
    endMs: atMs - progress.startedAtMs,
  };
}

/** The running step's time, unless it is untimed or 0: a missing time is never stored as 0. */
function getStepTimes(progress: Progress, sequence: Sequence, atMs: number): RecordedTime[] {
  const time = { ...measureStep(progress, sequence, atMs), kind: getTimeKind(sequence.mode) };
  return progress.isUntimed || time.durationMs === 0 ? [] : [time];
}

function getSpecialTimes(progress: Progress, sequence: Sequence, atMs: number): RecordedTime[] {
  const durationMs = atMs - progress.segmentStartedAtMs;
  if (progress.phase !== 'interrupted' || durationMs === 0) return [];
  const startMs = progress.segmentStartedAtMs - progress.startedAtMs;
  return [{ ...measureStep(progress, sequence, atMs), kind: 'special', durationMs, startMs }];
}

function startStep(progress: Progress, atMs: number): Progress {
  const clock = { stepStartedAtMs: atMs, segmentStartedAtMs: atMs, accumulatedMs: 0 };
  return { ...progress, ...clock, phase: 'running', isUntimed: false };
}

function moveToNextStep(progress: Progress, { stepIds }: Sequence): Progress {
  const currentStepIndex = (progress.currentStepIndex + 1) % stepIds.length;
  const cycleIndex = progress.cycleIndex + (currentStepIndex === 0 ? 1 : 0);
  return { ...progress, currentStepIndex, cycleIndex };
}

function applyStart(progress: Progress, atMs: number): Transition {
  return { progress: startStep({ ...progress, startedAtMs: atMs }, atMs), times: [] };
}

/** Step timer: a step's n-th time belongs to the n-th cycle. */
function selectStep(
  progress: Progress,
  sequence: Sequence,
  index: number,
  atMs: number,
): Transition {
  const stepTimes = getStepTimes(progress, sequence, atMs);
  const timeCountByStep = { ...progress.timeCountByStep };
  timeCountByStep[progress.currentStepIndex] =
    (timeCountByStep[progress.currentStepIndex] ?? 0) + stepTimes.length;
  const cycleIndex = sequence.firstCycleIndex + (timeCountByStep[index] ?? 0);
  return {
    progress: startStep(
      { ...progress, currentStepIndex: index, cycleIndex, timeCountByStep },
      atMs,
    ),
    times: [...getSpecialTimes(progress, sequence, atMs), ...stepTimes],
  };
}

function endStep(progress: Progress, sequence: Sequence, atMs: number): Transition {
  if (sequence.mode === 'steptimer') {
    return selectStep(progress, sequence, progress.currentStepIndex, atMs);
  }
  return {
    progress: startStep(moveToNextStep(progress, sequence), atMs),
    times: getStepTimes(progress, sequence, atMs),
  };
}

/** The hold between `atMs` and `releaseAtMs` belongs to neither the step nor the special time. */
function startInterruption(progress: Progress, atMs: number, releaseAtMs: number): Transition {
  const accumulatedMs = getStepElapsedMs(progress, atMs);
  return {
    progress: { ...progress, phase: 'interrupted', accumulatedMs, segmentStartedAtMs: releaseAtMs },
    times: [],
  };
}

function endInterruption(progress: Progress, sequence: Sequence, atMs: number): Transition {
  return {
    progress: { ...progress, phase: 'running', segmentStartedAtMs: atMs },
    times: getSpecialTimes(progress, sequence, atMs),
  };
}

/** The clock runs on, so the elapsed time goes to the next step. */
function skipStep(progress: Progress, sequence: Sequence, atMs: number): Transition {
  const measurement = measureStep(progress, sequence, atMs);
  return {
    progress: moveToNextStep(progress, sequence),
    times: [{ ...measurement, kind: 'skipped', durationMs: 0, endMs: measurement.startMs }],
  };
}

/** The next step has already begun at an unknown moment, so neither of the two gets a time. */
function discardMeasurement(progress: Progress, sequence: Sequence, atMs: number): Transition {
  const nextProgress =
    sequence.mode === 'steptimer' ? progress : moveToNextStep(progress, sequence);
  return { progress: { ...startStep(nextProgress, atMs), isUntimed: true }, times: [] };
}

function applyStop(progress: Progress, sequence: Sequence, atMs: number): Transition {
  const isOnlyLap = sequence.mode === 'simple' && progress.cycleIndex === sequence.firstCycleIndex;
  const storesRunningTime = sequence.mode === 'steptimer' || isOnlyLap;
  const stepTimes = getStepTimes(progress, sequence, atMs);
  const isUnfinished = !storesRunningTime && stepTimes.length > 0;
  return {
    progress: { ...progress, phase: 'stopped', segmentStartedAtMs: atMs },
    times: [...getSpecialTimes(progress, sequence, atMs), ...(storesRunningTime ? stepTimes : [])],
    unfinishedMeasurement: isUnfinished ? measureStep(progress, sequence, atMs) : undefined,
  };
}

/** Returns undefined for a command that has no effect in the current phase and mode. */
export function applyCommand(
  progress: Progress,
  sequence: Sequence,
  command: Command,
): Transition | undefined {
  const { type, atMs } = command;
  const { phase } = progress;
  if (phase === 'stopped') return undefined;

  if (command.type === 'selectStep') {
    const { stepIndex } = command;
    if (sequence.mode !== 'steptimer' || !(stepIndex in sequence.stepIds)) return undefined;
    return phase === 'ready'
      ? applyStart({ ...progress, currentStepIndex: stepIndex }, atMs)
      : selectStep(progress, sequence, stepIndex, atMs);
  }
  if (phase === 'ready') {
    return type === 'start' || type === 'volumeDown' ? applyStart(progress, atMs) : undefined;
  }
  if (type === 'stop' || type === 'volumeDown') return applyStop(progress, sequence, atMs);
  if (phase === 'interrupted') {
    const endsInterruption = ['next', 'interrupt', 'volumeUp', 'volumeLongUp'].includes(type);
    return endsInterruption ? endInterruption(progress, sequence, atMs) : undefined;
  }

  switch (command.type) {
    case 'next':
    case 'volumeUp':
      return endStep(progress, sequence, atMs);
    case 'interrupt':
      return startInterruption(progress, atMs, atMs);
    case 'volumeLongUp':
      return startInterruption(progress, atMs, command.releaseAtMs);
    case 'skipStep':
      return sequence.mode === 'time' ? skipStep(progress, sequence, atMs) : undefined;
    case 'discardMeasurement':
      return discardMeasurement(progress, sequence, atMs);
    default:
      return undefined;
  }
}
