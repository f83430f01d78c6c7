import { writeJsonEntry } from './jsonEntry';

const MAX_JSON_BYTES = 256e6;
const EMPTY_DOCUMENT_BYTES = '{\n"text": ""\n}\n'.length;

/** Returns the number of bytes written. */
async function writeDocument(sizeBytes) {
  let writtenBytes = 0;
  const zip = {
    addEntry: (_path, writeContent) =>
      writeContent(async (chunk) => (writtenBytes += chunk.length)),
  };
  await writeJsonEntry(zip, 'data.json', { text: 'x'.repeat(sizeBytes - EMPTY_DOCUMENT_BYTES) });
  return writtenBytes;
}

test('an entry of 256 MB is written', async () => {
  expect(await writeDocument(MAX_JSON_BYTES)).toBe(MAX_JSON_BYTES);
});

test('an entry one byte over 256 MB is refused', async () => {
  await expect(writeDocument(MAX_JSON_BYTES + 1)).rejects.toMatchObject({
    problem: 'jsonTooLarge',
  });
});
