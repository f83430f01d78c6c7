import { buf as updateCrc32 } from 'crc-32';
import { clamp } from 'date-fns/clamp';
import { Zip, type ZipInputFile } from 'fflate';
import type { FileWriter } from '@/services/files';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export type ZipWriter = {
  /** Stores the chunks that `writeContent` passes on, without compression. */
  addEntry: (
    path: string,
    writeContent: (writeChunk: WriteChunk) => Promise<void>,
  ) => Promise<void>;
  finish: () => Promise<void>;
};

/** fflate throws for a local date outside this range, which a device with a reset clock can have. */
const ENTRY_DATE_RANGE = { start: new Date(1980, 0, 1), end: new Date(2099, 11, 31) };

/** Holds one chunk in memory at a time. fflate switches to Zip64 where a size needs it. */
export function createZipWriter(file: FileWriter, modifiedAt: string): ZipWriter {
  const mtime = clamp(modifiedAt, ENTRY_DATE_RANGE);
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await file.appendBytes(chunk);
  }

  return {
    async addEntry(filename, writeContent) {
      // fflate's ZipPassThrough would do the same with a slower, bytewise CRC-32.
      const entry: ZipInputFile = { filename, size: 0, crc: 0, compression: 0, mtime };
      zip.add(entry);
      await writeContent((chunk) => {
        entry.size += chunk.length;
        entry.crc = updateCrc32(chunk, entry.crc);
        entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
        return flushChunks();
      });
      entry.ondata?.(null, new Uint8Array(0), true);
      await flushChunks();
    },

    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
