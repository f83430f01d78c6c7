import { applyFrequencies, type FrequencyProposal } from '@/domain/study/frequencies';
import type { Revision, Step, Study } from '@/domain/study/schema';
import { updateRevision, updateStudy, type RevisionAddress } from './studyUpdates';

type StudyFields = Pick<
  Study,
  'unit' | 'method' | 'workplace' | 'part' | 'operation' | 'observer' | 'note'
>;
export type StepSettings = Pick<Step, 'ratingPercent' | 'isMachine' | 'frequency' | 'valueClass'>;
type Allowances = Pick<Revision, 'allowancePercent' | 'recoveryPercent' | 'partsPerCycle'>;

/** These fields belong to no revision, so they can change during a recording. */
export function saveStudyFields(studyId: string, fields: Partial<StudyFields>): void {
  updateStudy(studyId, (study) => ({ ...study, ...fields }));
}

export function saveStepSettings(
  { studyId, revisionId }: RevisionAddress,
  stepId: string,
  settings: StepSettings,
): void {
  updateRevision(studyId, revisionId, (revision) => ({
    ...revision,
    steps: revision.steps.map((step) => (step.id === stepId ? { ...step, ...settings } : step)),
  }));
}

export function saveAllowances(
  { studyId, revisionId }: RevisionAddress,
  allowances: Allowances,
): void {
  updateRevision(studyId, revisionId, (revision) => ({ ...revision, ...allowances }));
}

export function saveFrequencies(
  { studyId, revisionId }: RevisionAddress,
  proposal: FrequencyProposal,
): void {
  updateRevision(studyId, revisionId, (revision) => applyFrequencies(revision, proposal));
}
