import keyBy from 'lodash/keyBy';
import { getAllItems } from '../pagedList';
import type { Revision, TimeEntry } from '../study/schema';

export type RecordedTimeRow = { entry: TimeEntry; cycleNumber: number; stepName: string };

/** The undeleted entries of undeleted cycles, newest first. */
export function listRecordedTimes(revision: Revision, maxCount = Infinity): RecordedTimeRow[] {
  const cycles = new Map(getAllItems(revision.cycles).map((cycle) => [cycle.id, cycle]));
  const steps = keyBy(revision.steps, 'id');
  const entries = getAllItems(revision.timeEntries);
  const rows: RecordedTimeRow[] = [];
  for (let index = entries.length - 1; index >= 0 && rows.length < maxCount; index -= 1) {
    const entry = entries[index];
    const cycle = cycles.get(entry.cycleId ?? '');
    if (entry.deleted || !cycle || cycle.deleted) continue;
    const stepName = steps[entry.stepId ?? '']?.name ?? '';
    rows.push({ entry, cycleNumber: cycle.index + 1, stepName });
  }
  return rows;
}
