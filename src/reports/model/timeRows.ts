import type { StepAnalysis } from '@/domain/study/analysis/analyzeStep';
import type { Revision, TimeEntry } from '@/domain/study/schema';
import { getTimeGrid } from '@/domain/times/timeGrid';

/** One cell per step; undefined for a missing time. A deleted time shows unless it was replaced. */
export type TimeCells = (TimeEntry | undefined)[];

export type CycleRows = {
  /** Absent for the times that belong to no cycle. */
  cycleNumber?: number;
  /** More than one only if a step that once was rare has several times in the cycle. */
  cellRows: TimeCells[];
  sumMs?: number;
  isComplete: boolean;
};

function arrangeCells(
  entries: readonly TimeEntry[],
  indexByStepId: ReadonlyMap<string | undefined, number>,
): TimeCells[] {
  const createCells = (): TimeCells => new Array(indexByStepId.size).fill(undefined);
  const cellRows = [createCells()];
  const countByStep = new Array<number>(indexByStepId.size).fill(0);
  for (const entry of entries) {
    const stepIndex = indexByStepId.get(entry.stepId);
    if (stepIndex === undefined) continue;
    const rowIndex = countByStep[stepIndex];
    if (entry.deleted && rowIndex > 0) continue;
    (cellRows[rowIndex] ??= createCells())[stepIndex] = entry;
    if (!entry.deleted) countByStep[stepIndex] += 1;
  }
  return cellRows;
}

/** Gives every counted time of `regularSteps` exactly one cell. Deleted cycles are left out. */
export function buildCycleRows(
  revision: Revision,
  regularSteps: readonly StepAnalysis[],
): CycleRows[] {
  const indexByStepId = new Map(regularSteps.map(({ step }, index) => [step.id, index]));
  const cycleRows = getTimeGrid(revision, false).rows.map(
    ({ cycle, entries, sumMs, isComplete }): CycleRows => ({
      cycleNumber: cycle.index + 1,
      cellRows: arrangeCells(entries, indexByStepId),
      sumMs,
      isComplete,
    }),
  );
  const entriesOutsideCycles = regularSteps.flatMap(({ entries }) =>
    entries.filter(({ cycleId }) => cycleId === undefined),
  );
  if (entriesOutsideCycles.length === 0) return cycleRows;
  const cellRows = arrangeCells(entriesOutsideCycles, indexByStepId);
  return [...cycleRows, { cellRows, isComplete: false }];
}
