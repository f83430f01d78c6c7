import { format } from 'date-fns/format';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { estimateRecordBytes } from '@/backup/estimateSize';
import { writeBackup, type VideoSource } from '@/backup/writeBackup';
import type { Database } from '@/domain/database';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import { getVideoPath, VIDEO_ROOT_DIRECTORY } from '@/domain/video/paths';
import type { Generation } from '@/storage/openStorage';
import { useDatabaseStore } from './databaseStore';
import {
  createExportFile,
  EXPORT_DIRECTORY,
  shareExportFile,
  type ExportFile,
} from './exportFiles';
import { ensureSpaceFor } from './freeSpace';
import { createRecordContext, getServices } from './services';
import { updateSettings } from './settingsActions';
import { getFileName, isFileUsed, lockVideoFiles } from './videoFiles';

export type SpaceUsage = { recordBytes: number; videoBytes: number; exportBytes: number };

/** `recordBytes` is an estimate; the others are the sizes of files. */
export async function measureSpaceUsage(database: Database): Promise<SpaceUsage> {
  const { files } = getServices();
  return {
    recordBytes: estimateRecordBytes(database),
    videoBytes: sumBy(await files.listFiles(VIDEO_ROOT_DIRECTORY), 'sizeBytes'),
    exportBytes: sumBy(await files.listFiles(EXPORT_DIRECTORY), 'sizeBytes'),
  };
}

/** Includes the videos of damaged records, which can also lie in another generation's directory. */
async function listVideoSources(generation: Generation): Promise<VideoSource[]> {
  const { files } = getServices();
  const videos = (await files.listFiles(VIDEO_ROOT_DIRECTORY))
    .filter(({ path }) => isFileUsed(path, generation))
    .map(({ path, sizeBytes }) => ({
      path,
      sizeBytes,
      fileName: getFileName(path),
      openReader: () => files.openReader(path),
    }));
  const currentFirst = sortBy(
    videos,
    ({ path, fileName }) => path !== getVideoPath(generation.generationId, fileName),
  );
  return uniqBy(currentFirst, 'fileName');
}

async function createBackupFile(createdAt: string, options: TaskOptions): Promise<ExportFile> {
  const generation = useDatabaseStore.getState();
  const { database: records, damagedRecords } = generation;
  const videos = await listVideoSources(generation);
  await ensureSpaceFor(estimateRecordBytes(records) + sumBy(videos, 'sizeBytes'));
  const baseName = `Centitakt-backup-${format(createdAt, 'yyyy-MM-dd-HHmm')}`;
  return createExportFile({ baseName, extension: 'zip' }, async (path) => {
    const writer = await getServices().files.openWriter(path);
    try {
      await writeBackup(writer, { createdAt, records, damagedRecords, videos }, options);
    } finally {
      await writer.close();
    }
    if (options.signal?.aborted) throw new TaskCancelledError();
  });
}

/**
 * Writes a snapshot of all data and opens the share sheet. A recording may continue meanwhile.
 * Resolves to false, and leaves the date of the last backup, if sharing is unavailable.
 */
export async function shareBackup(
  options: TaskOptions & { onWritten?: () => void } = {},
): Promise<boolean> {
  const { createdAt } = createRecordContext();
  const file = await lockVideoFiles(() => createBackupFile(createdAt, options));
  options.onWritten?.();
  const isShared = await shareExportFile(file);
  if (isShared) updateSettings({ lastBackupAt: createdAt });
  return isShared;
}
