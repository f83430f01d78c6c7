import { createFakeServices } from '@test/fakes/services';
import { TaskCancelledError } from '@/domain/task';
import { createExportFile, DiskFullError, pruneExports, shareExportFile } from './exportFiles';
import { setServices } from './services';

const NAME = { baseName: 'Press', extension: 'csv' };
const HOUR_MS = 3_600_000;
let services;

beforeEach(() => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  services = createFakeServices();
  setServices(services);
});

afterEach(() => jest.useRealTimers());

function createFile(sizeBytes = 1) {
  jest.advanceTimersByTime(1_000);
  return createExportFile(NAME, async (path) => {
    const writer = await services.files.openWriter(path);
    await writer.appendBytes(new Uint8Array(sizeBytes));
    await writer.close();
  });
}

async function listPaths() {
  return (await services.files.listFiles('exports')).map(({ path }) => path);
}

test('shares the file under its name and type', async () => {
  expect(await shareExportFile(await createFile())).toBe(true);
  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName: 'Press.csv', mimeType: 'text/csv' },
  ]);
});

test('keeps the file if sharing is unavailable', async () => {
  services.sharing.isEnabled = false;
  const file = await createFile();
  expect(await shareExportFile(file)).toBe(false);
  expect(await listPaths()).toEqual([file.path]);
});

test('a new export keeps the five before it', async () => {
  const paths = [];
  for (let index = 0; index < 8; index += 1) paths.push((await createFile()).path);
  expect(await listPaths()).toEqual(paths.slice(2));
});

test('a new export removes an earlier one of over 100 MB', async () => {
  await createFile(100_000_001);
  const file = await createFile();
  expect(await listPaths()).toEqual([file.path]);
});

test('pruning removes exports older than 24 hours', async () => {
  await createFile();
  jest.advanceTimersByTime(23 * HOUR_MS);
  const recentFile = await createFile();
  jest.advanceTimersByTime(2 * HOUR_MS);
  await pruneExports();
  expect(await listPaths()).toEqual([recentFile.path]);
});

test('a full disk throws DiskFullError and leaves no file', async () => {
  services.files.freeSpaceBytes = 0;
  await expect(createFile()).rejects.toThrow(DiskFullError);
  expect(await listPaths()).toEqual([]);
});

test('a cancellation on a nearly full disk stays a cancellation', async () => {
  services.files.freeSpaceBytes = 0;
  const cancelWrite = () => Promise.reject(new TaskCancelledError());
  await expect(createExportFile(NAME, cancelWrite)).rejects.toThrow(TaskCancelledError);
});
