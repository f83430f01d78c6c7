import { pruneExports } from './exportFiles';
import { getServices } from './services';

/** Large files leave this much space free, so that the database can still be written. */
const RESERVED_SPACE_BYTES = 20e6;

export async function hasSpaceFor(sizeBytes: number): Promise<boolean> {
  return (await getServices().files.getFreeSpaceBytes()) >= sizeBytes + RESERVED_SPACE_BYTES;
}

export class InsufficientSpaceError extends Error {
  constructor(readonly requiredBytes: number) {
    super(`The free space is less than requiredBytes, ${requiredBytes}`);
  }
}

/** Removes the kept exports if space is short, and throws if that is not enough. */
export async function ensureSpaceFor(sizeBytes: number): Promise<void> {
  if (!(await hasSpaceFor(sizeBytes))) await pruneExports(0);
  if (await hasSpaceFor(sizeBytes)) return;
  throw new InsufficientSpaceError(sizeBytes + RESERVED_SPACE_BYTES);
}
