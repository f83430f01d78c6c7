import type { RecordContext } from '../commonSchemas';
import { assertWithinLimit } from '../limits';
import { createPagedList } from '../pagedList';
import type { Revision, Study } from '../study/schema';
import { getActiveSteps, getCurrentRevision } from '../study/study';

/** Adds an empty revision with the steps and allowances of the current one, and makes it current. */
export function addRevision(study: Study, note: string | undefined, context: RecordContext): Study {
  assertWithinLimit('noteLength', note?.length ?? 0);
  const source = getCurrentRevision(study);
  const revision: Revision = {
    id: context.createId(),
    number: study.revisions[study.revisions.length - 1].number + 1,
    createdAt: context.createdAt,
    note,
    steps: getActiveSteps(source).map((step) => ({ ...step, id: context.createId() })),
    allowancePercent: source.allowancePercent,
    recoveryPercent: source.recoveryPercent,
    partsPerCycle: source.partsPerCycle,
    cycles: createPagedList(),
    timeEntries: createPagedList(),
  };
  return { ...study, currentRevisionId: revision.id, revisions: [...study.revisions, revision] };
}

/** The newest remaining revision becomes the current one. */
export function removeRevision(study: Study, revisionId: string): Study {
  const revisions = study.revisions.filter(({ id }) => id !== revisionId);
  const newestRevision = revisions.at(-1);
  if (!newestRevision) {
    throw new Error(`Revision ${revisionId} is the only revision of study ${study.id}`);
  }
  return { ...study, currentRevisionId: newestRevision.id, revisions };
}
