import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import type { RecordContext } from '../commonSchemas';
import type { Table } from '../database';
import { matchesQuery } from '../search';
import type { Study } from './schema';
import { createStudy, getActiveSteps, getCurrentRevision, replaceRevision } from './study';

/** Returns the studies that match `query`, the most recently created or revised one first. */
export function findStudies(studies: Table<Study>, query: string): Study[] {
  const allStudies = Object.values(studies);
  const matchingStudies =
    query.trim() === ''
      ? allStudies
      : allStudies.filter(({ name, workplace, part, operation, observer }) =>
          matchesQuery([name, workplace, part, operation, observer], query),
        );
  return orderBy(
    matchingStudies,
    [(study) => getCurrentRevision(study).createdAt, 'name'],
    ['desc', 'asc'],
  );
}

/** Copies the current revision's steps with their settings, and no times. */
export function copyStudySteps(study: Study, name: string, context: RecordContext): Study {
  const sourceRevision = getCurrentRevision(study);
  const sourceSteps = getActiveSteps(sourceRevision);
  const stepNames = sourceSteps.map((step) => step.name);
  const copy = createStudy({ ...pick(study, 'mode', 'unit', 'method'), name, stepNames }, context);
  const revision = getCurrentRevision(copy);
  return replaceRevision(copy, {
    ...revision,
    ...pick(sourceRevision, 'allowancePercent', 'recoveryPercent', 'partsPerCycle'),
    steps: revision.steps.map(({ id, key }, stepIndex) => ({ ...sourceSteps[stepIndex], id, key })),
  });
}
