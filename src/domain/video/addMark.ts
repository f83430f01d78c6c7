import { applyCommand, type Sequence } from '../recorder/progress';
import { applyStepDrafts, createStepDrafts } from '../steps/stepEdits';
import { appendTime } from '../study/appendTime';
import type { Revision } from '../study/schema';
import { getMarking } from './markingProgress';
import { listMarks, MarkOrderError, updateVideo } from './marks';

export type MarkCommand = {
  /** 'next' sets the start, ends the step or ends the interruption, whichever is due. */
  type: 'next' | 'interrupt' | 'skipStep';
  atMs: number;
  /** Adds the step that begins at this mark. See `Marking.needsStepName`. */
  newStepName?: string;
};

/** Throws MarkOrderError. A mark that ends no time may share the last mark's position. */
export function assertMarkOrder(revision: Revision, { type, atMs }: MarkCommand): void {
  const lastMarkMs = listMarks(revision).at(-1);
  if (lastMarkMs === undefined || type === 'skipStep') return;
  const { phase } = getMarking(revision).progress;
  const endsTime = phase === 'interrupted' || (phase === 'running' && type === 'next');
  if (atMs < lastMarkMs || (endsTime && atMs === lastMarkMs)) {
    throw new MarkOrderError('previous', lastMarkMs, atMs);
  }
}

function appendStep(revision: Revision, name: string, createId: () => string): Revision {
  return applyStepDrafts(revision, [...createStepDrafts(revision), { name }], createId);
}

export function addMark(source: Revision, command: MarkCommand, createId: () => string): Revision {
  assertMarkOrder(source, command);
  const { atMs, newStepName } = command;
  const revision = newStepName ? appendStep(source, newStepName, createId) : source;
  const { progress } = getMarking(source);
  const stepIds = getMarking(revision).steps.map(({ id }) => id);

  // The steps of a video follow one another as those of a time study do.
  const sequence: Sequence = { mode: 'time', stepIds, firstCycleIndex: progress.cycleIndex };
  const type = progress.phase === 'ready' && command.type === 'next' ? 'start' : command.type;
  const transition = applyCommand(progress, sequence, { type, atMs });
  if (!transition || stepIds.length === 0) return source;

  const { phase, currentStepIndex, cycleIndex, stepStartedAtMs } = transition.progress;
  const markedRevision = transition.times.reduce(
    (result, { cycleIndex: index, ...entry }) => appendTime(result, index, entry, createId),
    revision,
  );
  // Naming ends on reaching a step that was added in Edit Steps, which Undo must not remove.
  const { namingCycleIndex } = source.video?.cursor ?? {};
  const endsNaming =
    cycleIndex === namingCycleIndex && currentStepIndex > progress.currentStepIndex;
  const keptNamingCycleIndex = endsNaming ? undefined : namingCycleIndex;
  return updateVideo(markedRevision, {
    cursor: {
      stepId: stepIds[currentStepIndex],
      cycleIndex,
      startMs: stepStartedAtMs,
      interruptedAtMs: phase === 'interrupted' ? atMs : undefined,
      namingCycleIndex: newStepName ? cycleIndex : keptNamingCycleIndex,
    },
  });
}
