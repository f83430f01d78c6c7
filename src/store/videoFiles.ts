import groupBy from 'lodash/groupBy';
import noop from 'lodash/noop';
import {
  getVideoDirectory,
  getVideoPath,
  listVideoFileNames,
  VIDEO_ROOT_DIRECTORY,
} from '@/domain/video/paths';
import type { Generation } from '@/storage/openStorage';
import { flushDatabase, useDatabaseStore } from './databaseStore';
import { getServices } from './services';

let lockCount = 0;
let unsubscribe: (() => void) | undefined;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function isFileUsed(
  path: string,
  { generationId, database, damagedRecords }: Generation,
): boolean {
  const fileName = getFileName(path);
  return (
    damagedRecords.some(({ text }) => text.includes(fileName)) ||
    (path === getVideoPath(generationId, fileName) &&
      listVideoFileNames(Object.values(database.studies)).includes(fileName))
  );
}

/** Unused files, or in their stead another generation's directory if none of its files is used. */
function listUnusedPaths(paths: readonly string[], generation: Generation): string[] {
  const pathsByDirectory = groupBy(paths, (path) => path.split('/', 2).join('/'));
  return Object.entries(pathsByDirectory).flatMap(([directory, filePaths]) => {
    const isObsolete = directory !== getVideoDirectory(generation.generationId);
    // A restore gives the video of a damaged record a new copy, which replaces the old one.
    const isReplaced = (path: string): boolean =>
      isObsolete && paths.includes(getVideoPath(generation.generationId, getFileName(path)));
    const unusedPaths = filePaths.filter(
      (path) => isReplaced(path) || !isFileUsed(path, generation),
    );
    return isObsolete && unusedPaths.length === filePaths.length ? [directory] : unusedPaths;
  });
}

/** The only place that removes videos. A file goes only once no stored record refers to it. */
async function removeUnusedVideos(): Promise<void> {
  const { files } = getServices();
  const paths = (await files.listFiles(VIDEO_ROOT_DIRECTORY)).map(({ path }) => path);
  // A file that is being written has no record yet. Releasing the lock repeats the clean-up.
  if (lockCount > 0) return;
  const unusedPaths = listUnusedPaths(paths, useDatabaseStore.getState());
  if (unusedPaths.length === 0 || !(await flushDatabase())) return;
  for (const path of unusedPaths) {
    if (lockCount === 0) await files.remove(path);
  }
}

/** Unused files only take space, so a failed removal waits for the next clean-up. */
function requestCleanup(): void {
  removeUnusedVideos().catch(noop);
}

/** No video is removed while `task` runs. Wrap an import, a backup or a restore in it. */
export async function lockVideoFiles<Result>(task: () => Promise<Result>): Promise<Result> {
  lockCount += 1;
  try {
    return await task();
  } finally {
    lockCount -= 1;
    requestCleanup();
  }
}

function hasReleasedVideo(current: Generation, previous: Generation): boolean {
  const { studies } = current.database;
  return Object.values(previous.database.studies).some((study) => {
    if (study === studies[study.id]) return false;
    const fileNames = study.id in studies ? listVideoFileNames([studies[study.id]]) : [];
    return listVideoFileNames([study]).some((fileName) => !fileNames.includes(fileName));
  });
}

/** Removes unused videos now, and after every later change that can leave one unused. */
export function startVideoCleanup(): void {
  unsubscribe?.();
  unsubscribe = useDatabaseStore.subscribe((current, previous) => {
    const hasRecovered = previous.hasWriteFailure && !current.hasWriteFailure;
    const hasNewGeneration = current.generationId !== previous.generationId;
    if (hasRecovered || hasNewGeneration || hasReleasedVideo(current, previous)) requestCleanup();
  });
  requestCleanup();
}
