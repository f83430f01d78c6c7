import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { getAllItems } from '../pagedList';
import { collectTimes } from '../study/analysis/collectTimes';
import { memoizeByRevision } from '../study/memoizeByRevision';
import type { Cycle, Step, TimeEntry } from '../study/schema';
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

/** Sorts all entries, deleted ones included, in a single pass. */
const groupEntries = memoizeByRevision((revision) => {
  const rowByCycleId = new Map<string | undefined, GridRow>();
  getAllItems(revision.cycles).forEach((cycle) =>
    rowByCycleId.set(cycle.id, { cycle, entries: [], sumMs: undefined, isComplete: false }),
  );
  const specialEntries: TimeEntry[] = [];
  const entriesOutsideCycles: TimeEntry[] = [];
  const stepIdsInCycles = new Set<string | undefined>();
  const totals = { deletedCount: 0, maxDurationMs: 0, maxEndMs: 0, maxSumMs: 0 };

  getAllItems(revision.timeEntries).forEach((entry) => {
    const { kind, cycleId, stepId, durationMs, endMs = 0, deleted } = entry;
    const row = rowByCycleId.get(cycleId);
    if (kind === 'special' || !row) {
      (kind === 'special' ? specialEntries : entriesOutsideCycles).push(entry);
      return;
    }
    row.entries.push(entry);
    stepIdsInCycles.add(stepId);
    if (durationMs > totals.maxDurationMs) totals.maxDurationMs = durationMs;
    if (endMs > totals.maxEndMs) totals.maxEndMs = endMs;
    if (row.cycle.deleted ? row.entries.length === 1 : deleted) totals.deletedCount += 1;
  });
  collectTimes(revision).cycles.forEach(({ cycle, sumMs, isComplete }) => {
    const row = rowByCycleId.get(cycle.id);
    if (!row) return;
    row.sumMs = sumMs;
    row.isComplete = isComplete;
    if (sumMs > totals.maxSumMs) totals.maxSumMs = sumMs;
  });
  return { rowByCycleId, specialEntries, entriesOutsideCycles, stepIdsInCycles, totals };
});

function hasUndeletedEntry({ cycle, entries, sumMs }: GridRow): boolean {
  return sumMs !== undefined || (!cycle.deleted && entries.some((entry) => !entry.deleted));
}

/** Cycles by steps. With `includesDeleted`, deleted cycles and removed steps are part of it. */
export const getTimeGrid = memoizeByRevision((revision, includesDeleted: boolean): TimeGrid => {
  const { rowByCycleId, stepIdsInCycles, totals } = groupEntries(revision);
  return {
    steps: revision.steps.filter((step) =>
      step.deleted
        ? includesDeleted && stepIdsInCycles.has(step.id)
        : !isRareStep(step) || stepIdsInCycles.has(step.id),
    ),
    rows: Array.from(rowByCycleId.values()).filter(
      includesDeleted ? ({ entries }) => entries.length > 0 : hasUndeletedEntry,
    ),
    ...totals,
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
    const entriesByStepId = groupBy(groupEntries(revision).entriesOutsideCycles, 'stepId');
    return revision.steps
      .filter((step) => step.id in entriesByStepId || (isRareStep(step) && !step.deleted))
      .map((step) => ({ step, entries: entriesByStepId[step.id] ?? [] }));
  },
);

export type SpecialTime = { entry: TimeEntry; cycle?: Cycle; step?: Step };

/** The special times outside deleted cycles, deleted ones included, in the order of creation. */
export const listSpecialTimes = memoizeByRevision((revision): SpecialTime[] => {
  const { rowByCycleId, specialEntries } = groupEntries(revision);
  const stepById = keyBy(revision.steps, 'id');
  return specialEntries
    .map((entry) => ({
      entry,
      cycle: rowByCycleId.get(entry.cycleId)?.cycle,
      step: entry.stepId === undefined ? undefined : stepById[entry.stepId],
    }))
    .filter(({ cycle }) => !cycle?.deleted);
});
