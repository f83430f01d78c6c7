// The field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16 and 4.5.3.
import { strFromU8 } from 'fflate';
import type { FileReader } from '@/services/files';
import { BackupError } from '../backupError';
import { createTruncationError, LOCAL_HEADER_SIGNATURE, readInteger, readRange } from './readRange';

export type ZipEntry = {
  /** With `/` as the separator. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  headerOffset: number;
};

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22, maxCommentBytes: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const DIRECTORY_RECORD = { signature: 0x02014b50, sizeBytes: 46 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
/** Room for more than 100,000 videos. */
const MAX_DIRECTORY_BYTES = 16e6;

async function createMissingDirectoryError(file: FileReader): Promise<BackupError> {
  const signature = file.sizeBytes >= 4 && readInteger(await readRange(file, 0, 4), 0, 4);
  return signature === LOCAL_HEADER_SIGNATURE
    ? createTruncationError('The end of central directory record is missing')
    : new BackupError('notZip', 'The file has no zip signature');
}

async function locateDirectory(file: FileReader): Promise<{ offset: number; sizeBytes: number }> {
  const maxTailBytes = ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + END_RECORD.maxCommentBytes;
  const tailBytes = Math.min(file.sizeBytes, maxTailBytes);
  const tail = await readRange(file, file.sizeBytes - tailBytes, tailBytes);
  let endIndex = tail.length - END_RECORD.sizeBytes;
  while (endIndex >= 0 && readInteger(tail, endIndex, 4) !== END_RECORD.signature) endIndex -= 1;
  if (endIndex < 0) throw await createMissingDirectoryError(file);

  const locatorIndex = endIndex - ZIP64_LOCATOR.sizeBytes;
  if (locatorIndex >= 0 && readInteger(tail, locatorIndex, 4) === ZIP64_LOCATOR.signature) {
    const recordOffset = readInteger(tail, locatorIndex + 8, 8);
    const record = await readRange(file, recordOffset, ZIP64_END_RECORD_BYTES);
    return { sizeBytes: readInteger(record, 40, 8), offset: readInteger(record, 48, 8) };
  }
  return {
    sizeBytes: readInteger(tail, endIndex + 12, 4),
    offset: readInteger(tail, endIndex + 16, 4),
  };
}

function applyZip64Field(entry: ZipEntry, extraFields: Uint8Array): void {
  let offset = 0;
  while (offset + 4 <= extraFields.length) {
    if (readInteger(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
      const fieldNames = ['sizeBytes', 'compressedSizeBytes', 'headerOffset'] as const;
      fieldNames
        .filter((fieldName) => entry[fieldName] === ZIP64_MARKER)
        .forEach((fieldName, index) => {
          entry[fieldName] = readInteger(extraFields, offset + 4 + 8 * index, 8);
        });
      return;
    }
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
}

/** Every name that a backup uses is ASCII, so the encoding of other names does not matter. */
function decodePath(bytes: Uint8Array): string {
  // Older versions of PowerShell's Compress-Archive separate names with backslashes.
  const path = strFromU8(bytes, true).replaceAll('\\', '/');
  if (/^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..')) {
    throw new BackupError('unsafePath', `The entry path ${path} leaves the archive's directory`);
  }
  return path;
}

/** Lists the entries from the central directory, since their content can hold zip signatures. */
export async function readZipDirectory(file: FileReader): Promise<ZipEntry[]> {
  const { offset, sizeBytes } = await locateDirectory(file);
  if (sizeBytes > MAX_DIRECTORY_BYTES) {
    throw createTruncationError(`The central directory claims a size of ${sizeBytes} bytes`);
  }
  let record = await readRange(file, offset, sizeBytes);
  const entries: ZipEntry[] = [];
  while (record.length > 0) {
    if (readInteger(record, 0, 4) !== DIRECTORY_RECORD.signature) {
      throw createTruncationError(`Central directory record ${entries.length} has no signature`);
    }
    const pathEnd = DIRECTORY_RECORD.sizeBytes + readInteger(record, 28, 2);
    const extraFieldsEnd = pathEnd + readInteger(record, 30, 2);
    const recordEnd = extraFieldsEnd + readInteger(record, 32, 2);
    if (recordEnd > record.length) {
      throw createTruncationError(`Central directory record ${entries.length} is incomplete`);
    }
    const entry = {
      path: decodePath(record.subarray(DIRECTORY_RECORD.sizeBytes, pathEnd)),
      isEncrypted: (readInteger(record, 8, 2) & 1) === 1,
      compressionMethod: readInteger(record, 10, 2),
      crc32: readInteger(record, 16, 4),
      compressedSizeBytes: readInteger(record, 20, 4),
      sizeBytes: readInteger(record, 24, 4),
      headerOffset: readInteger(record, 42, 4),
    };
    applyZip64Field(entry, record.subarray(pathEnd, extraFieldsEnd));
    entries.push(entry);
    record = record.subarray(recordEnd);
  }
  return entries;
}
