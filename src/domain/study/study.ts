import isMatch from 'lodash/isMatch';
import type { RecordContext } from '../commonSchemas';
import { assertWithinLimit } from '../limits';
import { createPagedList } from '../pagedList';
import type { Revision, Step, Study } from './schema';

const DEFAULT_STEP_SETTINGS = {
  ratingPercent: 100,
  isMachine: false,
  frequency: { occurrenceCount: 1, cycleCount: 1 },
};

export function createStep(name: string, createId: () => string): Step {
  const id = createId();
  return { id, key: id, name, deleted: false, ...DEFAULT_STEP_SETTINGS };
}

export function hasDefaultSettings(step: Step): boolean {
  return step.valueClass === undefined && isMatch(step, DEFAULT_STEP_SETTINGS);
}

export type NewStudy = Pick<Study, 'name' | 'mode' | 'unit' | 'method'> & {
  stepNames: readonly string[];
};

export function createStudy({ stepNames, ...fields }: NewStudy, context: RecordContext): Study {
  assertWithinLimit('nameLength', fields.name.length);
  assertWithinLimit('stepsPerRevision', stepNames.length);
  const { createId, createdAt } = context;
  const revision: Revision = {
    id: createId(),
    number: 1,
    createdAt,
    steps: stepNames.map((name) => createStep(name, createId)),
    allowancePercent: 0,
    recoveryPercent: 0,
    partsPerCycle: 1,
    cycles: createPagedList(),
    timeEntries: createPagedList(),
  };
  return {
    ...fields,
    id: createId(),
    createdAt,
    currentRevisionId: revision.id,
    revisions: [revision],
  };
}

export function getRevision(study: Study, revisionId: string): Revision {
  const revision = study.revisions.find(({ id }) => id === revisionId);
  if (!revision) throw new Error(`Study ${study.id} has no revision ${revisionId}`);
  return revision;
}

export function getCurrentRevision(study: Study): Revision {
  return getRevision(study, study.currentRevisionId);
}

export function replaceRevision(study: Study, revision: Revision): Study {
  const revisions = study.revisions.map((other) => (other.id === revision.id ? revision : other));
  return { ...study, revisions };
}

export function getActiveSteps(revision: Pick<Revision, 'steps'>): Step[] {
  return revision.steps.filter((step) => !step.deleted);
}

/** A step that occurs less than once a cycle stays out of the key sequence and of cycle sums. */
export function isRareStep({ frequency }: Step): boolean {
  return frequency.occurrenceCount < frequency.cycleCount;
}
