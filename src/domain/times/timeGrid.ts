import groupBy from 'lodash/groupBy';
import { getAllItems } from '../pagedList';
import { collectTimes } from '../study/analysis/collectTimes';
import { memoizeByRevision } from '../study/analysis/memoizeByRevision';
import type { Cycle, Revision, Step, TimeEntry } from '../study/schema';
import { isRareStep } from '../study/study';

export type GridRow = {
  cycle: Cycle;
  /** The cycle's values and skip marks, deleted ones included, in the order of creation. */
  entries: TimeEntry[];
  /** Absent if no time of the cycle counts. */
  sumMs?: number;
  isComplete: boolean;
};

export type TimeGrid = {
  /** A rare step has a column only if it was timed within cycles, as the step timer does. */
  steps: Step[];
  rows: GridRow[];
  /** The deleted cycles, and the deleted entries outside them. */
  deletedCount: number;
  /** The largest figures that the grid can show, which determine the width of its columns. */
  maxDurationMs: number;
  maxEndMs: number;
  maxSumMs: number;
};

export type GridCell = {
  step: Step;
  /** The undeleted entry; failing that, if deleted values are shown, the latest deleted one. */
  entry?: TimeEntry;
  /** The deleted entries other than `entry`. */
  otherDeletedEntries: TimeEntry[];
};

const getGridWithDeleted = memoizeByRevision((revision): TimeGrid => {
  const rowByCycleId = new Map<string | undefined, GridRow>();
  for (const cycle of getAllItems(revision.cycles)) {
    rowByCycleId.set(cycle.id, { cycle, entries: [], isComplete: false });
  }
  const stepIdsInCycles = new Set<string | undefined>();
  const maxima = { maxDurationMs: 0, maxEndMs: 0, maxSumMs: 0 };
  let deletedEntryCount = 0;
  for (const entry of getAllItems(revision.timeEntries)) {
    const row = rowByCycleId.get(entry.cycleId);
    if (!row || entry.kind === 'special') continue;
    row.entries.push(entry);
    stepIdsInCycles.add(entry.stepId);
    maxima.maxDurationMs = Math.max(maxima.maxDurationMs, entry.durationMs);
    maxima.maxEndMs = Math.max(maxima.maxEndMs, entry.endMs ?? 0);
    if (entry.deleted && !row.cycle.deleted) deletedEntryCount += 1;
  }
  for (const { cycle, sumMs, isComplete } of collectTimes(revision).cycles) {
    const row = rowByCycleId.get(cycle.id);
    if (row) Object.assign(row, { sumMs, isComplete });
    maxima.maxSumMs = Math.max(maxima.maxSumMs, sumMs);
  }
  const rows = [...rowByCycleId.values()].filter(({ entries }) => entries.length > 0);
  return {
    steps: revision.steps.filter(
      (step) => stepIdsInCycles.has(step.id) || !(step.deleted || isRareStep(step)),
    ),
    rows,
    deletedCount: deletedEntryCount + rows.filter(({ cycle }) => cycle.deleted).length,
    ...maxima,
  };
});

/** Cycles by steps. With `includesDeleted`, deleted cycles and removed steps are part of it. */
export const getTimeGrid = memoizeByRevision((revision, includesDeleted: boolean): TimeGrid => {
  const grid = getGridWithDeleted(revision);
  if (includesDeleted) return grid;
  return {
    ...grid,
    steps: grid.steps.filter((step) => !step.deleted),
    rows: grid.rows.filter(
      ({ cycle, entries }) => !cycle.deleted && entries.some((entry) => !entry.deleted),
    ),
  };
});

export function getGridCell(row: GridRow, step: Step, includesDeleted: boolean): GridCell {
  const entries = row.entries.filter(({ stepId }) => stepId === step.id);
  const entry =
    entries.find(({ deleted }) => !deleted) ?? (includesDeleted ? entries.at(-1) : undefined);
  return { step, entry, otherDeletedEntries: entries.filter((other) => other !== entry) };
}

/** Each rare step, and each other step with times outside cycles. Deleted times are included. */
export const listTimesOutsideCycles = memoizeByRevision(
  (revision): { step: Step; entries: TimeEntry[] }[] => {
    const entries = getAllItems(revision.timeEntries).filter(
      ({ kind, cycleId }) => kind !== 'special' && cycleId === undefined,
    );
    const entriesByStepId = groupBy(entries, 'stepId');
    return revision.steps
      .filter((step) => step.id in entriesByStepId || (isRareStep(step) && !step.deleted))
      .map((step) => ({ step, entries: entriesByStepId[step.id] ?? [] }));
  },
);

export type SpecialTime = { entry: TimeEntry; cycle?: Cycle; step?: Step };

/** The special times outside deleted cycles, deleted ones included, in the order of creation. */
export function listSpecialTimes(revision: Revision): SpecialTime[] {
  const cycleById = new Map<string | undefined, Cycle>(
    getAllItems(revision.cycles).map((cycle) => [cycle.id, cycle]),
  );
  return getAllItems(revision.timeEntries)
    .filter(({ kind }) => kind === 'special')
    .map((entry) => ({
      entry,
      cycle: cycleById.get(entry.cycleId),
      step: revision.steps.find(({ id }) => id === entry.stepId),
    }))
    .filter(({ cycle }) => !cycle?.deleted);
}
