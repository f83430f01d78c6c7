import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import { BackupError } from '@/backup/backupError';
import { estimateRecordBytes } from '@/backup/estimateSize';
import { splitTask } from '@/backup/progress';
import { extractVideos, readBackup, type Backup } from '@/backup/readBackup';
import { isRecordingActive } from '@/domain/recorder/recording';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import { getVideoPath } from '@/domain/video/paths';
import type { PickedDocument } from '@/services/documentPicker';
import type { FileReader, FileWriter } from '@/services/files';
import { getDatabase, replaceDatabase } from './databaseStore';
import { DiskFullError } from './exportFiles';
import { ensureSpaceFor, hasSpaceFor } from './freeSpace';
import { getServices } from './services';
import { RecordingActiveError } from './studyUpdates';
import { lockVideoFiles } from './videoFiles';

export type BackupSummary = {
  createdAt: string;
  studyCount: number;
  lineCount: number;
  videoCount: number;
};

/** The progress runs from 0 to 1 twice: before `confirm` is called, and after it. */
type RestoreOptions = TaskOptions & { confirm: (summary: BackupSummary) => Promise<boolean> };

/** Storing a byte of records takes about this many times as long as copying a byte of video. */
const RECORD_COST_FACTOR = 5;

function assertMayContinue({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new TaskCancelledError();
  const { recording } = getDatabase().recorder;
  if (recording && isRecordingActive(recording)) throw new RecordingActiveError(recording.studyId);
}

/** Nothing in use is touched before `replaceDatabase` switches to the new generation. */
async function writeGeneration(
  file: FileReader,
  backup: Backup,
  options: TaskOptions,
): Promise<void> {
  const { files, device } = getServices();
  const { createdAt, records, damagedRecords, videos } = backup;
  const videoBytes = sumBy(videos, 'sizeBytes');
  const recordBytes = estimateRecordBytes(records);
  await ensureSpaceFor(videoBytes + recordBytes);

  const [copying, storing] = splitTask(options, [videoBytes, recordBytes * RECORD_COST_FACTOR]);
  const generationId = device.createUuid();
  const settings = { ...records.settings, lastBackupAt: createdAt };
  try {
    const openWriter = (fileName: string): Promise<FileWriter> =>
      files.openWriter(getVideoPath(generationId, fileName));
    await extractVideos(file, backup, openWriter, copying);
    assertMayContinue(options);
    const database = { ...getDatabase(), ...records, settings };
    await replaceDatabase({ generationId, database, damagedRecords }, storing);
  } catch (error) {
    const hasKnownCause = error instanceof BackupError || error instanceof TaskCancelledError;
    if (hasKnownCause || (await hasSpaceFor(0))) throw error;
    throw new DiskFullError(await files.getFreeSpaceBytes(), error);
  }
}

async function restoreFile(file: FileReader, options: RestoreOptions): Promise<boolean> {
  const backup = await readBackup(file, options);
  assertMayContinue(options);
  const isConfirmed = await options.confirm({
    createdAt: backup.createdAt,
    studyCount: Object.keys(backup.records.studies).length,
    lineCount: Object.keys(backup.records.lines).length,
    videoCount: backup.videos.length,
  });
  if (!isConfirmed) return false;
  // Releasing the lock removes the videos of whichever generation is then unused.
  await lockVideoFiles(() => writeGeneration(file, backup, options));
  return true;
}

/** Replaces all data and resolves to true. If it is declined or rejects, nothing has changed. */
export async function restoreBackup(
  document: PickedDocument,
  options: RestoreOptions,
): Promise<boolean> {
  const { files } = getServices();
  assertMayContinue(options);
  await ensureSpaceFor(document.copySizeBytes);
  const uri = await document.importToCache();
  let file: FileReader | undefined;
  try {
    file = await files.openPickedReader(uri);
    return await restoreFile(file, options);
  } finally {
    // A leftover copy only takes space, and must not turn a finished restore into a failure.
    await file?.close().catch(noop);
    await files.releasePickedFile(uri).catch(noop);
  }
}
