import { z } from 'zod';
import { BackupError } from '../backupError';

/** `source` names the table or entry in an error. Fields that `schema` lacks are dropped. */
export function parseRow<Row>(source: string, schema: z.ZodType<Row>, row: unknown): Row {
  const result = schema.safeParse(row);
  if (result.success) return result.data;
  const { code, path, message } = result.error.issues[0];
  const id = z.object({ id: z.string() }).safeParse(row).data?.id;
  const location = [source, id, z.core.toDotPath(path)].filter(Boolean).join(', ');
  const problem = code === 'too_big' ? 'overLimit' : 'invalidRecord';
  throw new BackupError(problem, `${location}: ${message}`);
}

export function createDanglingError(source: string, field: string, value: string): BackupError {
  return new BackupError('danglingReference', `${source}: ${field} ${value} does not exist`);
}

/** IDs become the keys of plain objects, so the name of an inherited property counts as taken. */
export function addUniqueId(source: string, ids: Set<string>, id: string): void {
  if (ids.has(id) || id in Object.prototype) {
    throw new BackupError('invalidRecord', `${source}: id ${id} is already in use`);
  }
  ids.add(id);
}

export function collectUniqueIds(source: string, rows: readonly { id: string }[]): Set<string> {
  const ids = new Set<string>();
  rows.forEach(({ id }) => addUniqueId(source, ids, id));
  return ids;
}

export function assertAscending(source: string, field: string, values: readonly number[]): void {
  const index = values.findIndex(
    (value, position) => position > 0 && value <= values[position - 1],
  );
  if (index < 0) return;
  const message = `${source}: ${field} ${values[index]} follows ${values[index - 1]}`;
  throw new BackupError('invalidRecord', message);
}
