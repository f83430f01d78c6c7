import { z } from 'zod';
import { assertWithinLimit } from '@/domain/limits';
import { lineSchema, type Line } from '@/domain/line/schema';
import type { AdvanceProgress } from '../progress';
import { readChildTable, type ChildRow } from './childTable';
import { addUniqueId, collectUniqueIds, parseRow } from './rowChecks';
import type { Tables } from './tables';

const ELEMENT_KEY_FIELDS = ['lineId', 'elementId'];
const lineRowSchema = z.looseObject({ id: z.string() });

/** Validates the four tables of the lines and nests their rows. */
export async function readLines(tables: Tables, advanceProgress: AdvanceProgress): Promise<Line[]> {
  const elementTable = await readChildTable(tables, 'lineElements', ['lineId'], advanceProgress);
  const stopTable = await readChildTable(
    tables,
    'plannedStops',
    ELEMENT_KEY_FIELDS,
    advanceProgress,
  );
  const stepTable = await readChildTable(
    tables,
    'plannedSteps',
    ELEMENT_KEY_FIELDS,
    advanceProgress,
  );

  function nestElement(row: ChildRow): ChildRow {
    const stops = stopTable.takeOrderedRows(row.lineId, row.id);
    assertWithinLimit('stopsPerElement', stops.length);
    const steps = row.type === 'station' ? stepTable.takeOrderedRows(row.lineId, row.id) : [];
    return steps.length > 0 ? { ...row, stops, plannedSteps: steps } : { ...row, stops };
  }

  const lines: Line[] = [];
  const lineIds = new Set<string>();
  for (const row of tables.lines) {
    const fields = parseRow('lines', lineRowSchema, row);
    addUniqueId('lines', lineIds, fields.id);
    const elements = elementTable.takeOrderedRows(fields.id).map(nestElement);
    assertWithinLimit('elementsPerLine', elements.length);
    const line = parseRow('lines', lineSchema, { ...fields, elements });
    collectUniqueIds('lineElements', line.elements);
    line.elements.forEach(({ stops }) => collectUniqueIds('plannedStops', stops));
    lines.push(line);
    await advanceProgress(1);
  }
  [elementTable, stopTable, stepTable].forEach((table) => table.assertNoOrphans());
  return lines;
}
