import { strToU8 } from 'fflate';
import { readZipEntry } from './readZipEntry';
import { readZipDirectory } from './zipDirectory';
import { createZipWriter } from './zipWriter';

// The checksum of 4 GB would take most of a minute, and has its own tests.
jest.mock('crc-32', () => ({ buf: () => 0 }));

const ZEROS = new Uint8Array(2 ** 24);

/** A file that keeps its chunks by reference, so that repeating one takes no memory. */
function createChunkFile() {
  const chunks = [];
  const file = {
    sizeBytes: 0,
    async appendBytes(bytes) {
      chunks.push({ start: file.sizeBytes, bytes });
      file.sizeBytes += bytes.length;
    },
    readBytes: async (offset, byteCount) =>
      Buffer.concat(
        chunks.map(({ start, bytes }) =>
          bytes.subarray(Math.max(0, offset - start), Math.max(0, offset + byteCount - start)),
        ),
      ),
  };
  return file;
}

test('sizes and offsets beyond 4 GB are read from the Zip64 records', async () => {
  const file = createChunkFile();
  const zip = createZipWriter(file, '2027-01-04T08:00:00.000Z');
  await zip.addEntry('large', async (writeChunk) => {
    for (let index = 0; index < 257; index += 1) await writeChunk(ZEROS);
  });
  await zip.addEntry('last', (writeChunk) => writeChunk(strToU8('content')));
  await zip.finish();

  const [largeEntry, lastEntry] = await readZipDirectory(file);
  const chunks = [];
  await readZipEntry(file, lastEntry, async (chunk) => chunks.push(chunk));
  expect(largeEntry.sizeBytes).toBe(2 ** 32 + 2 ** 24);
  expect(Buffer.concat(chunks).toString()).toBe('content');
});
