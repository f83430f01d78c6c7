import { BackupError } from '../backupError';
import { forEachBatch, type AdvanceProgress } from '../progress';
import { createDanglingError } from './rowChecks';
import type { TableName, Tables } from './tables';

export type ChildRow = Record<string, unknown>;

/** The rows of a table by their parent, in the order of the file. */
export type ChildTable = {
  takeRows: (...parentIds: unknown[]) => ChildRow[];
  /** Also requires `order` to count from 0, which reveals a lost row. */
  takeOrderedRows: (...parentIds: unknown[]) => ChildRow[];
  /** Call it once every parent has taken its rows. */
  assertNoOrphans: () => void;
};

export async function readChildTable(
  tables: Tables,
  tableName: TableName,
  parentFields: readonly string[],
  advanceProgress: AdvanceProgress,
): Promise<ChildTable> {
  const rowsByParent = new Map<string, ChildRow[]>();

  function addRow(row: ChildRow | null): void {
    const parentIds = parentFields.map((field) => row?.[field]);
    if (!row || parentIds.some((id) => typeof id !== 'string')) {
      const message = `${tableName}: a row has no ${parentFields.join(' and ')}`;
      throw new BackupError('invalidRecord', message);
    }
    const parentKey = parentIds.join('/');
    const rows = rowsByParent.get(parentKey);
    if (rows) rows.push(row);
    else rowsByParent.set(parentKey, [row]);
  }

  function takeRows(...parentIds: unknown[]): ChildRow[] {
    const parentKey = parentIds.filter((id) => typeof id === 'string').join('/');
    const rows = rowsByParent.get(parentKey) ?? [];
    rowsByParent.delete(parentKey);
    return rows;
  }

  await forEachBatch(tables[tableName] as ChildRow[], advanceProgress, (batch) =>
    batch.forEach(addRow),
  );
  return {
    takeRows,

    takeOrderedRows(...parentIds) {
      const rows = takeRows(...parentIds);
      const index = rows.findIndex(({ order }, position) => order !== position);
      if (index < 0) return rows;
      const message = `${tableName} of ${parentIds.join('/')}: expected order ${index}`;
      throw new BackupError('invalidRecord', message);
    },

    assertNoOrphans() {
      const [parentKey] = rowsByParent.keys();
      if (parentKey === undefined) return;
      throw createDanglingError(tableName, parentFields.join('/'), parentKey);
    },
  };
}
