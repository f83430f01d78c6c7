import { getAllItems } from '@/domain/pagedList';
import { createStep, getCurrentRevision, replaceRevision } from '@/domain/study/study';
import { putTimeEntry } from '@/domain/times/timeEdits';
import { createTestId } from './builders';

/** Changes entries of the current revision. `changesByIndex` is keyed by order of creation. */
export function changeTimeEntries(study, changesByIndex) {
  const revision = getCurrentRevision(study);
  const entries = getAllItems(revision.timeEntries);
  const changedRevision = Object.entries(changesByIndex).reduce(
    (result, [index, changes]) => putTimeEntry(result, { ...entries[index], ...changes }),
    revision,
  );
  return replaceRevision(study, changedRevision);
}

/** Appends a step that occurs once in 10 cycles to the current revision. */
export function appendRareStep(study, name) {
  const revision = getCurrentRevision(study);
  const frequency = { occurrenceCount: 1, cycleCount: 10 };
  const step = { ...createStep(name, createTestId), frequency };
  return replaceRevision(study, { ...revision, steps: [...revision.steps, step] });
}
