import orderBy from 'lodash/orderBy';
import { MS_PER_HOUR } from '@/domain/numbers/units';
import { TaskCancelledError } from '@/domain/task';
import { getServices } from './services';

/** Each export has its own directory, `exports/<epoch ms>_<uuid>/`, so equal names never collide. */
export const EXPORT_DIRECTORY = 'exports';

/** A receiving app may read a shared file long after the share sheet has closed. */
const RETENTION = { ageMs: 24 * MS_PER_HOUR, fileCount: 5, sizeBytes: 100e6 };

/** A write that fails with less free space than this is put down to a full disk. */
const LOW_SPACE_BYTES = 10e6;

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', uniformTypeIdentifier: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', uniformTypeIdentifier: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', uniformTypeIdentifier: 'public.zip-archive' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uniformTypeIdentifier: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

export type ExportName = { baseName: string; extension: keyof typeof FILE_TYPES };
export type ExportFile = ExportName & { path: string };

export class DiskFullError extends Error {
  constructor(freeSpaceBytes: number, cause: unknown) {
    super(`A write failed with freeSpaceBytes at ${freeSpaceBytes}`, { cause });
  }
}

/** Keeps the newest unexpired exports, as far as they fit into `maxSizeBytes` together. */
export async function pruneExports(maxSizeBytes = Infinity): Promise<void> {
  const { files } = getServices();
  const storedExports = (await files.listFiles(EXPORT_DIRECTORY)).map(({ path, sizeBytes }) => {
    const directoryName = path.split('/')[1];
    return { directoryName, sizeBytes, createdAtMs: parseInt(directoryName, 10) };
  });
  let totalSizeBytes = 0;
  for (const [index, stored] of orderBy(storedExports, 'createdAtMs', 'desc').entries()) {
    totalSizeBytes += stored.sizeBytes;
    const isKept =
      index < RETENTION.fileCount &&
      totalSizeBytes <= maxSizeBytes &&
      Math.abs(Date.now() - stored.createdAtMs) <= RETENTION.ageMs;
    if (!isKept) await files.remove(`${EXPORT_DIRECTORY}/${stored.directoryName}`);
  }
}

/**
 * Prunes old exports, then lets `writeFile` write the new one at the `path` that it is given. A
 * failed or cancelled write leaves no file. Throws DiskFullError if the disk is the likely cause.
 */
export async function createExportFile(
  name: ExportName,
  writeFile: (path: string) => Promise<void>,
): Promise<ExportFile> {
  const { files, device } = getServices();
  await pruneExports(RETENTION.sizeBytes);
  const directoryPath = `${EXPORT_DIRECTORY}/${Date.now()}_${device.createUuid()}`;
  const path = `${directoryPath}/${name.baseName}.${name.extension}`;
  try {
    await writeFile(path);
    return { ...name, path };
  } catch (error) {
    const freeSpaceBytes = await files.getFreeSpaceBytes();
    await files.remove(directoryPath);
    const isDiskFull = freeSpaceBytes < LOW_SPACE_BYTES && !(error instanceof TaskCancelledError);
    throw isDiskFull ? new DiskFullError(freeSpaceBytes, error) : error;
  }
}

/** Resolves to false, and leaves the file in the app's storage, if sharing is unavailable. */
export async function shareExportFile({ baseName, extension, path }: ExportFile): Promise<boolean> {
  const { files, sharing } = getServices();
  if (!(await sharing.isAvailable())) return false;
  const uri = await files.getUri(path);
  if (uri === null) throw new Error(`No file exists at path ${path}`);
  await sharing.shareFile({ uri, fileName: `${baseName}.${extension}`, ...FILE_TYPES[extension] });
  return true;
}
