import { z } from 'zod';
import { assertWithinLimit } from '@/domain/limits';
import { createPagedList } from '@/domain/pagedList';
import {
  cycleSchema,
  revisionHeaderSchema,
  studyHeaderSchema,
  timeEntrySchema,
  type Revision,
  type Study,
} from '@/domain/study/schema';
import { getActiveSteps } from '@/domain/study/study';
import { forEachBatch, type AdvanceProgress } from '../progress';
import { readChildTable, type ChildRow } from './childTable';
import {
  addUniqueId,
  assertAscending,
  collectUniqueIds,
  createDanglingError,
  parseRow,
} from './rowChecks';
import type { Tables } from './tables';

/** Validates the five tables of the studies and nests their rows. */
export async function readStudies(
  tables: Tables,
  advanceProgress: AdvanceProgress,
): Promise<Study[]> {
  assertWithinLimit('timesInTotal', tables.timeEntries.length);
  const compiledCycleSchema = z.compile(cycleSchema);
  const compiledTimeEntrySchema = z.compile(timeEntrySchema);
  const revisionTable = await readChildTable(tables, 'revisions', ['studyId'], advanceProgress);
  const stepTable = await readChildTable(tables, 'steps', ['revisionId'], advanceProgress);
  const cycleTable = await readChildTable(tables, 'cycles', ['revisionId'], advanceProgress);
  const timeTable = await readChildTable(tables, 'timeEntries', ['revisionId'], advanceProgress);
  const studyIds = new Set<string>();
  const revisionIds = new Set<string>();

  async function parseRows<Row extends { id: string }>(
    tableName: string,
    schema: z.ZodType<Row>,
    rows: readonly ChildRow[],
    checkRow?: (row: Row) => void,
  ): Promise<{ items: Row[]; ids: Set<string> }> {
    const items: Row[] = [];
    const ids = new Set<string>();
    await forEachBatch(rows, advanceProgress, (batch) =>
      batch.forEach((row) => {
        const item = parseRow(tableName, schema, row);
        addUniqueId(tableName, ids, item.id);
        checkRow?.(item);
        items.push(item);
      }),
    );
    return { items, ids };
  }

  async function readRevision(row: ChildRow): Promise<Revision> {
    const steps = stepTable.takeOrderedRows(row.id);
    const header = parseRow('revisions', revisionHeaderSchema, { ...row, steps });
    addUniqueId('revisions', revisionIds, header.id);
    assertWithinLimit('stepsPerRevision', getActiveSteps(header).length);
    const stepIds = collectUniqueIds('steps', header.steps);
    const unfinishedStepId = header.unfinishedMeasurement?.stepId;
    if (unfinishedStepId !== undefined && !stepIds.has(unfinishedStepId)) {
      throw createDanglingError('revisions', 'unfinishedMeasurement.stepId', unfinishedStepId);
    }

    const cycles = await parseRows('cycles', compiledCycleSchema, cycleTable.takeRows(header.id));
    const cycleIndexes = cycles.items.map(({ index }) => index);
    assertAscending(`cycles of ${header.id}`, 'index', cycleIndexes);

    const timeRows = timeTable.takeRows(header.id);
    assertWithinLimit('timesPerRevision', timeRows.length);
    const times = await parseRows('timeEntries', compiledTimeEntrySchema, timeRows, (entry) => {
      if (entry.cycleId !== undefined && !cycles.ids.has(entry.cycleId)) {
        throw createDanglingError('timeEntries', 'cycleId', entry.cycleId);
      }
      if (entry.stepId !== undefined && !stepIds.has(entry.stepId)) {
        throw createDanglingError('timeEntries', 'stepId', entry.stepId);
      }
    });
    return {
      ...header,
      cycles: createPagedList(cycles.items),
      timeEntries: createPagedList(times.items),
    };
  }

  const studies: Study[] = [];
  for (const row of tables.studies) {
    const header = parseRow('studies', studyHeaderSchema, row);
    addUniqueId('studies', studyIds, header.id);
    const revisions: Revision[] = [];
    for (const revisionRow of revisionTable.takeRows(header.id)) {
      revisions.push(await readRevision(revisionRow));
    }
    const revisionNumbers = revisions.map(({ number }) => number);
    assertAscending(`revisions of ${header.id}`, 'number', revisionNumbers);
    if (!revisions.some(({ id }) => id === header.currentRevisionId)) {
      throw createDanglingError('studies', 'currentRevisionId', header.currentRevisionId);
    }
    studies.push({ ...header, revisions });
    await advanceProgress(1);
  }
  [revisionTable, stepTable, cycleTable, timeTable].forEach((table) => table.assertNoOrphans());
  return studies;
}
