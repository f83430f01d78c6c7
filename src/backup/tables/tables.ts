import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import type { Database } from '@/domain/database';
import { settingsSchema } from '@/domain/settings';

/** All that a backup holds of the database. The recorder state belongs to one device. */
export type Records = Omit<Database, 'recorder'>;

/** Rows are validated later, in time slices, by the schemas of the domain. */
const rowsSchema = z.custom<unknown[]>(Array.isArray, 'expected an array');

export const tablesSchema = z.object({
  settings: settingsSchema,
  studies: rowsSchema,
  revisions: rowsSchema,
  steps: rowsSchema,
  cycles: rowsSchema,
  timeEntries: rowsSchema,
  lines: rowsSchema,
  lineElements: rowsSchema,
  plannedSteps: rowsSchema,
  plannedStops: rowsSchema,
  simRuns: rowsSchema,
});

export type Tables = z.infer<typeof tablesSchema>;
export type TableName = Exclude<keyof Tables, 'settings'>;

export function countRows(document: object): number {
  return sumBy(Object.values(document), (member) => (Array.isArray(member) ? member.length : 0));
}
