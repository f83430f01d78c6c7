import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import type { FileReader } from '@/services/files';
import { BackupError } from '../backupError';
import { CHUNK_SIZE_BYTES } from '../progress';
import { createTruncationError, LOCAL_HEADER_SIGNATURE, readInteger, readRange } from './readRange';
import type { ZipEntry } from './zipDirectory';
import type { WriteChunk } from './zipWriter';

const COMPRESSION_METHODS = { stored: 0, deflated: 8 };
const LOCAL_HEADER_BYTES = 30;
/** Deflate expands by up to 1,032 times, so this bounds one output chunk to 34 MB. */
const DEFLATED_CHUNK_SIZE_BYTES = 32 * 1024;

type Decoder = (chunk: Uint8Array, isLast: boolean) => Uint8Array[];

function createChecksumError({ path }: ZipEntry, reason: string): BackupError {
  return new BackupError('wrongChecksum', `${path}: ${reason}`);
}

function createInflater(entry: ZipEntry): Decoder {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  return (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch (error) {
      throw createChecksumError(entry, `the deflate stream is invalid (${String(error)})`);
    }
    return outputChunks.splice(0);
  };
}

async function readDataOffset(file: FileReader, { path, headerOffset }: ZipEntry): Promise<number> {
  const header = await readRange(file, headerOffset, LOCAL_HEADER_BYTES);
  if (readInteger(header, 0, 4) !== LOCAL_HEADER_SIGNATURE) {
    throw createTruncationError(`${path} has no local header at offset ${headerOffset}`);
  }
  const pathBytes = readInteger(header, 26, 2);
  const extraFieldsBytes = readInteger(header, 28, 2);
  return headerOffset + LOCAL_HEADER_BYTES + pathBytes + extraFieldsBytes;
}

/** Streams at most `entry.sizeBytes` to `writeChunk`. They are intact only if this resolves. */
export async function readZipEntry(
  file: FileReader,
  entry: ZipEntry,
  writeChunk: WriteChunk,
): Promise<void> {
  const { path, isEncrypted, compressionMethod } = entry;
  if (isEncrypted || !Object.values(COMPRESSION_METHODS).includes(compressionMethod)) {
    const reason = isEncrypted ? 'is encrypted' : `uses compression method ${compressionMethod}`;
    throw new BackupError('unsupportedZip', `${path} ${reason}`);
  }
  const isDeflated = compressionMethod === COMPRESSION_METHODS.deflated;
  const decodeChunk: Decoder = isDeflated ? createInflater(entry) : (chunk) => [chunk];
  const chunkSizeBytes = isDeflated ? DEFLATED_CHUNK_SIZE_BYTES : CHUNK_SIZE_BYTES;
  const startOffset = await readDataOffset(file, entry);
  const endOffset = startOffset + entry.compressedSizeBytes;

  let crc32 = 0;
  let sizeBytes = 0;
  for (let offset = startOffset; offset < endOffset; offset += chunkSizeBytes) {
    const input = await readRange(file, offset, Math.min(chunkSizeBytes, endOffset - offset));
    for (const chunk of decodeChunk(input, offset + chunkSizeBytes >= endOffset)) {
      sizeBytes += chunk.length;
      if (sizeBytes > entry.sizeBytes) {
        throw createChecksumError(entry, `the content exceeds its ${entry.sizeBytes} bytes`);
      }
      crc32 = updateCrc32(chunk, crc32);
      await writeChunk(chunk);
    }
  }
  if (sizeBytes !== entry.sizeBytes || crc32 >>> 0 !== entry.crc32) {
    throw createChecksumError(entry, 'the size or the CRC-32 differs from the central directory');
  }
}
