import sumBy from 'lodash/sumBy';
import type { TaskOptions } from '@/domain/task';
import type { FileReader, FileWriter } from '@/services/files';
import type { DamagedRecord } from '@/storage/damagedRecord';
import { estimateRecordBytes } from './estimateSize';
import {
  DAMAGED_ENTRY_PATH,
  DATA_ENTRY_PATH,
  FORMAT_NAME,
  headerSchema,
  SCHEMA_VERSION,
  VIDEO_ENTRY_PREFIX,
} from './format';
import { writeJsonEntry } from './json/jsonEntry';
import { CHUNK_SIZE_BYTES, createProgress, splitTask } from './progress';
import { flattenRecords } from './tables/flattenRecords';
import { findMissingTargets, readRecords } from './tables/readRecords';
import { parseRow } from './tables/rowChecks';
import { tablesSchema, type Records } from './tables/tables';
import { readRange } from './zip/readRange';
import { createZipWriter, type ZipWriter } from './zip/zipWriter';

export type VideoSource = {
  fileName: string;
  sizeBytes: number;
  openReader: () => Promise<FileReader>;
};

export type BackupContent = {
  createdAt: string;
  records: Records;
  damagedRecords: readonly DamagedRecord[];
  videos: readonly VideoSource[];
};

async function writeVideos(
  zip: ZipWriter,
  videos: readonly VideoSource[],
  options: TaskOptions,
): Promise<void> {
  const advanceProgress = createProgress(sumBy(videos, 'sizeBytes'), options);
  for (const { fileName, openReader } of videos) {
    const reader = await openReader();
    try {
      await zip.addEntry(VIDEO_ENTRY_PREFIX + fileName, async (writeChunk) => {
        for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_SIZE_BYTES) {
          const byteCount = Math.min(CHUNK_SIZE_BYTES, reader.sizeBytes - offset);
          await writeChunk(await readRange(reader, offset, byteCount));
          await advanceProgress(byteCount);
        }
      });
    } finally {
      await reader.close();
    }
  }
}

/** Streams the archive to `file`. It first runs the checks of `readBackup` on the records. */
export async function writeBackup(
  file: FileWriter,
  { createdAt, records, damagedRecords, videos }: BackupContent,
  options: TaskOptions = {},
): Promise<void> {
  const recordBytes = estimateRecordBytes(records);
  const [flattening, validating, writingJson, writingVideos] = splitTask(options, [
    recordBytes / 2,
    recordBytes,
    recordBytes * 2,
    sumBy(videos, 'sizeBytes'),
  ]);
  const videoFileNames = videos.map(({ fileName }) => fileName);
  const header = parseRow(DATA_ENTRY_PATH, headerSchema, {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    videoFileNames,
    damagedRecordCount: damagedRecords.length,
    missing: findMissingTargets(records, videoFileNames),
  });
  const tables = parseRow(DATA_ENTRY_PATH, tablesSchema, await flattenRecords(records, flattening));
  await readRecords(tables, header, validating);

  const zip = createZipWriter(file, createdAt);
  await writeJsonEntry(zip, DATA_ENTRY_PATH, { ...header, ...tables }, writingJson);
  if (damagedRecords.length > 0) {
    await writeJsonEntry(zip, DAMAGED_ENTRY_PATH, { damagedRecords }, { signal: options.signal });
  }
  await writeVideos(zip, videos, writingVideos);
  await zip.finish();
}
