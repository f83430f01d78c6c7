import { getRevision } from '@/domain/study/study';
import { createTaskScheduler, TaskCancelledError, type TaskOptions } from '@/domain/task';
import { listMarks } from '@/domain/video/marks';
import { getVideoPath } from '@/domain/video/paths';
import type { FileReader } from '@/services/files';
import type { PickedVideo, VideoPickResult } from '@/services/videoPicker';
import { getDatabase, useDatabaseStore } from './databaseStore';
import { ensureSpaceFor, hasSpaceFor, InsufficientSpaceError } from './freeSpace';
import { getServices } from './services';
import { updateRevision, type RevisionAddress } from './studyUpdates';
import { lockVideoFiles } from './videoFiles';

const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

export type ImportProblem = 'denied' | 'unplayable' | 'noSpace' | 'tooShort';
export type ImportOutcome = 'imported' | 'cancelled' | ImportProblem;

async function copyFile(reader: FileReader, path: string, options: TaskOptions): Promise<void> {
  const scheduler = createTaskScheduler(options);
  const writer = await getServices().files.openWriter(path);
  try {
    for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_SIZE_BYTES) {
      if (scheduler.shouldYield()) await scheduler.yieldToEventLoop(offset / reader.sizeBytes);
      await writer.appendBytes(await reader.readBytes(offset, CHUNK_SIZE_BYTES));
    }
  } finally {
    await writer.close();
  }
}

async function storeVideo(
  { studyId, revisionId }: RevisionAddress,
  { uri, extension, durationMs, width, height }: PickedVideo,
  options: TaskOptions,
): Promise<ImportOutcome> {
  const { files, device } = getServices();
  if (!(durationMs > 0 && width > 0 && height > 0)) return 'unplayable';
  const marksMs = listMarks(getRevision(getDatabase().studies[studyId], revisionId));
  if (durationMs < (marksMs.at(-1) ?? 0)) return 'tooShort';

  const fileName = `${device.createUuid()}.${extension}`;
  const path = getVideoPath(useDatabaseStore.getState().generationId, fileName);
  const reader = await files.openPickedReader(uri);
  try {
    await ensureSpaceFor(reader.sizeBytes);
    await copyFile(reader, path, options);
  } finally {
    await reader.close();
  }
  // Without marks this can be another recording, to which the entered frame rate does not apply.
  updateRevision(studyId, revisionId, (revision) => ({
    ...revision,
    video: { ...(marksMs.length > 0 && revision.video), fileName, aspectRatio: width / height },
  }));
  return 'imported';
}

async function pickAndStoreVideo(
  address: RevisionAddress,
  options: TaskOptions,
): Promise<ImportOutcome> {
  const { files, videoPicker } = getServices();
  let result: VideoPickResult | undefined;
  try {
    result = await videoPicker.pickVideo();
    if (result.status !== 'picked') return result.status;
    return await storeVideo(address, result.video, options);
  } catch (error) {
    if (error instanceof InsufficientSpaceError) return 'noSpace';
    // The picker's own copy can fill the disk too, and no platform has an error code for that.
    if (error instanceof TaskCancelledError || (await hasSpaceFor(0))) throw error;
    return 'noSpace';
  } finally {
    if (result?.status === 'picked') await files.releasePickedFile(result.video.uri);
  }
}

/**
 * Lets the user pick a video and makes a copy of it the revision's video. Marks are kept. Any other
 * outcome changes nothing, and the clean-up that follows the lock removes a partial copy.
 */
export function importVideo(
  address: RevisionAddress,
  options: TaskOptions = {},
): Promise<ImportOutcome> {
  return lockVideoFiles(() => pickAndStoreVideo(address, options));
}
