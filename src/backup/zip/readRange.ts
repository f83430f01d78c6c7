import type { FileReader } from '@/services/files';
import { BackupError } from '../backupError';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;

export function createTruncationError(reason: string): BackupError {
  return new BackupError('truncated', reason);
}

/** Returns exactly `byteCount` bytes. */
export async function readRange(
  file: FileReader,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset < 0 || offset + byteCount > file.sizeBytes) {
    throw createTruncationError(
      `${byteCount} bytes at offset ${offset} lie outside the file's ${file.sizeBytes} bytes`,
    );
  }
  return byteCount === 0 ? new Uint8Array(0) : file.readBytes(offset, byteCount);
}

/** Reads a little-endian unsigned integer. Beyond 2 ** 53 it is inexact, and outside any file. */
export function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset + byteCount > bytes.length) {
    throw createTruncationError(`A zip record ends before its field at offset ${offset}`);
  }
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index -= 1) {
    value = value * 256 + bytes[offset + index];
  }
  return value;
}
