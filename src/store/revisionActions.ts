import { assertWithinLimit } from '@/domain/limits';
import { addRevision, removeRevision } from '@/domain/revisions/revisionEdits';
import { applyStepDrafts, restoreStep, type StepDraft } from '@/domain/steps/stepEdits';
import { createRecordContext } from './services';
import { updateRevision, updateStudy, type RevisionAddress } from './studyUpdates';

export function startRevision(studyId: string, note: string | undefined): void {
  updateStudy(studyId, (study) => addRevision(study, note, createRecordContext()));
}

export function deleteRevision({ studyId, revisionId }: RevisionAddress): void {
  updateStudy(studyId, (study) => removeRevision(study, revisionId));
}

export function saveRevisionNote(
  { studyId, revisionId }: RevisionAddress,
  note: string | undefined,
): void {
  assertWithinLimit('noteLength', note?.length ?? 0);
  updateRevision(studyId, revisionId, (revision) => ({ ...revision, note }));
}

export function saveSteps(
  { studyId, revisionId }: RevisionAddress,
  drafts: readonly StepDraft[],
): void {
  updateRevision(studyId, revisionId, (revision) =>
    applyStepDrafts(revision, drafts, createRecordContext().createId),
  );
}

export function restoreRemovedStep({ studyId, revisionId }: RevisionAddress, stepId: string): void {
  updateRevision(studyId, revisionId, (revision) => restoreStep(revision, stepId));
}
