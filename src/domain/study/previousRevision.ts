import { compareRevisions } from '../revisions/compareRevisions';
import type { Revision, Study } from './schema';
import type { SummaryOptions } from './summarizeRevision';

/**
 * The change in real cycle time since the preceding revision. Null while a step has no times in
 * either revision, because the missing step would pass for a change.
 */
export function calculateChangeFromPrevious(
  study: Study,
  revision: Revision,
  options: SummaryOptions,
): { previousNumber: number; deltaMs: number } | null {
  const previousRevision = study.revisions.findLast(({ number }) => number < revision.number);
  if (!previousRevision) return null;
  const { total, hasUntimedSteps } = compareRevisions(previousRevision, revision, options);
  if (hasUntimedSteps || total.deltaMs === null) return null;
  return { previousNumber: previousRevision.number, deltaMs: total.deltaMs };
}
