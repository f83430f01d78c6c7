import { assertWithinLimit } from '../limits';
import { getAllItems, updateItems } from '../pagedList';
import type { Revision, Step, Study } from '../study/schema';
import { createStep, getActiveSteps, hasDefaultSettings } from '../study/study';

export type StepDraft = {
  name: string;
  /** The existing step, and with it the times, that this draft continues. Absent on a new step. */
  stepId?: string;
  /** True if `stepId` was inferred from edited text and can differ from what the user meant. */
  isInferred?: boolean;
};

/** What saving does to a step, where that needs the user's confirmation. */
export type StepConsequence = {
  step: Step;
  timeCount: number;
  /** The draft that continues the step. Absent if the step is removed with its times. */
  draftIndex?: number;
};

export function createStepDrafts(revision: Revision): StepDraft[] {
  return getActiveSteps(revision).map(({ id, name }) => ({ stepId: id, name }));
}

/** The number of undeleted values by step ID. Those of deleted cycles count, as they can return. */
export function countTimesByStep(revision: Revision): Map<string | undefined, number> {
  const timeCounts = new Map<string | undefined, number>();
  for (const { stepId, kind, deleted } of getAllItems(revision.timeEntries)) {
    if (deleted || kind === 'special' || kind === 'skipped') continue;
    timeCounts.set(stepId, (timeCounts.get(stepId) ?? 0) + 1);
  }
  return timeCounts;
}

/** True if a match passes on the step's settings or its counterpart in another revision. */
function hasInheritableState({ revisions }: Study, step: Step): boolean {
  return (
    !hasDefaultSettings(step) ||
    revisions.some(({ steps }) => steps.some(({ id, key }) => key === step.key && id !== step.id))
  );
}

/** `drafts` can be saved without confirmation if and only if the result is empty. */
export function listStepConsequences(
  study: Study,
  revision: Revision,
  drafts: readonly StepDraft[],
): StepConsequence[] {
  const timeCounts = countTimesByStep(revision);
  const hasInferredDraft = drafts.some(({ isInferred }) => isInferred);
  return getActiveSteps(revision).flatMap((step) => {
    const timeCount = timeCounts.get(step.id) ?? 0;
    if (timeCount === 0 && !(hasInferredDraft && hasInheritableState(study, step))) return [];
    const draftIndex = drafts.findIndex(({ stepId }) => stepId === step.id);
    if (draftIndex === -1) return [{ step, timeCount }];
    return drafts[draftIndex].isInferred ? [{ step, timeCount, draftIndex }] : [];
  });
}

/** True if the user can direct the times of another step to `draft`. */
export function isDraftAssignable(draft: StepDraft): boolean {
  return draft.stepId === undefined || draft.isInferred === true;
}

/**
 * Directs the times of `stepId` to the draft at `draftIndex`, or removes the step if that is
 * undefined. The step that held the draft takes the one that `stepId` leaves, if any.
 */
export function assignStepToDraft(
  drafts: readonly StepDraft[],
  stepId: string,
  draftIndex: number | undefined,
): StepDraft[] {
  const displacedStepId = draftIndex === undefined ? undefined : drafts[draftIndex].stepId;
  return drafts.map((draft, index) => {
    if (index === draftIndex) return { ...draft, stepId, isInferred: true };
    return draft.stepId === stepId ? { ...draft, stepId: displacedStepId } : draft;
  });
}

/** Makes `drafts` the revision's steps. A step that they omit is soft-deleted with its times. */
export function applyStepDrafts(
  revision: Revision,
  drafts: readonly StepDraft[],
  createId: () => string,
): Revision {
  assertWithinLimit('stepsPerRevision', drafts.length);
  const activeSteps = drafts.map(({ name, stepId }) => {
    assertWithinLimit('nameLength', name.length);
    const step = revision.steps.find(({ id }) => id === stepId);
    return step ? { ...step, name } : createStep(name, createId);
  });
  const activeStepIds = new Set<string | undefined>(activeSteps.map(({ id }) => id));
  const referencedStepIds = new Set(getAllItems(revision.timeEntries).map(({ stepId }) => stepId));
  const removedSteps = revision.steps
    .filter(({ id }) => !activeStepIds.has(id) && referencedStepIds.has(id))
    .map((step) => ({ ...step, deleted: true }));
  const timeEntries = updateItems(revision.timeEntries, (entry) =>
    entry.deleted || entry.kind === 'special' || activeStepIds.has(entry.stepId)
      ? entry
      : { ...entry, deleted: true, isDeletedWithStep: true },
  );
  const { unfinishedMeasurement } = revision;
  return {
    ...revision,
    steps: [...activeSteps, ...removedSteps],
    timeEntries,
    unfinishedMeasurement: activeStepIds.has(unfinishedMeasurement?.stepId)
      ? unfinishedMeasurement
      : undefined,
  };
}

/** Restores a removed step, after the active ones, with the times that its removal deleted. */
export function restoreStep(revision: Revision, stepId: string): Revision {
  assertWithinLimit('stepsPerRevision', getActiveSteps(revision).length + 1);
  const steps = revision.steps.map((step) =>
    step.id === stepId ? { ...step, deleted: false } : step,
  );
  const timeEntries = updateItems(revision.timeEntries, (entry) =>
    entry.stepId === stepId && entry.isDeletedWithStep
      ? { ...entry, deleted: false, isDeletedWithStep: undefined }
      : entry,
  );
  return { ...revision, steps, timeEntries };
}
