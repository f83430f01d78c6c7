import { z } from 'zod';
import { dateTimeSchema } from '@/domain/commonSchemas';
import { revisionVideoSchema } from '@/domain/video/schema';
import { damagedRecordSchema } from '@/storage/damagedRecord';
import { BackupError } from './backupError';

export const FORMAT_NAME = 'centitakt-backup';
export const SCHEMA_VERSION = 1;

export const DATA_ENTRY_PATH = 'centitakt.json';
export const DAMAGED_ENTRY_PATH = 'damaged-records.json';
export const VIDEO_ENTRY_PREFIX = 'videos/';

/** Applies to each JSON entry, unpacked. */
const MAX_JSON_BYTES = 256e6;

/** The members of the data entry besides the tables. */
export const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: dateTimeSchema,
  /** The names of the video entries. Only damaged records may refer to some of them. */
  videoFileNames: z.array(revisionVideoSchema.shape.fileName),
  damagedRecordCount: z.int().nonnegative(),
  /** What records refer to, but the device had already lost. No other reference may dangle. */
  missing: z.object({ studyIds: z.array(z.string()), videoFileNames: z.array(z.string()) }),
});

export const damagedEntrySchema = z.object({ damagedRecords: z.array(damagedRecordSchema) });

export type Header = z.infer<typeof headerSchema>;

export function assertJsonSize(path: string, sizeBytes: number): void {
  if (sizeBytes <= MAX_JSON_BYTES) return;
  const message = `${path} has ${sizeBytes} bytes; the limit is ${MAX_JSON_BYTES}`;
  throw new BackupError('jsonTooLarge', message);
}
