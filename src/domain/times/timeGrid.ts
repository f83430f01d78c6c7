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
  steps: Step[];
  rows: GridRow[];
  /** The deleted cycles, and the deleted entries outside them. */
  deletedCount: number;
};

export type GridCell = {
  step: Step;
  /** The undeleted entry; failing that, if deleted values are shown, the latest deleted one. */
  entry?: TimeEntry;
  /** The deleted entries other than `entry`. */
  otherDeletedEntries: TimeEntry[];
};

/** A rare step has no column, and a time outside cycles has no row. */
function createGridEntryFilter({ steps }: Revision): (entry: TimeEntry) => boolean {
  const columnStepIds = new Set<string | undefined>(
    steps.filter((step) => step.deleted || !isRareStep(step)).map(({ id }) => id),
  );
  return ({ kind, cycleId, stepId }) =>
    kind !== 'special' && cycleId !== undefined && columnStepIds.has(stepId);
}

const getGridWithDeleted = memoizeByRevision((revision): TimeGrid => {
  const isGridEntry = createGridEntryFilter(revision);
  const rowByCycleId = new Map<string | undefined, GridRow>();
  for (const cycle of getAllItems(revision.cycles)) {
    rowByCycleId.set(cycle.id, { cycle, entries: [], isComplete: false });
  }
  let deletedEntryCount = 0;
  for (const entry of getAllItems(revision.timeEntries)) {
    const row = isGridEntry(entry) ? rowByCycleId.get(entry.cycleId) : undefined;
    row?.entries.push(entry);
    if (row && entry.deleted && !row.cycle.deleted) deletedEntryCount += 1;
  }
  for (const { cycle, sumMs, isComplete } of collectTimes(revision).cycles) {
    const row = rowByCycleId.get(cycle.id);
    if (row) Object.assign(row, { sumMs, isComplete });
  }
  const rows = [...rowByCycleId.values()].filter(({ entries }) => entries.length > 0);
  return {
    steps: revision.steps.filter((step) => step.deleted || !isRareStep(step)),
    rows,
    deletedCount: deletedEntryCount + rows.filter(({ cycle }) => cycle.deleted).length,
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

/** The values that the grid has no cell for, deleted ones included, in the order of creation. */
export const listTimesOutsideGrid = memoizeByRevision((revision): TimeEntry[] => {
  const isGridEntry = createGridEntryFilter(revision);
  return getAllItems(revision.timeEntries).filter(
    (entry) => entry.kind !== 'special' && entry.kind !== 'skipped' && !isGridEntry(entry),
  );
});
