import { strToU8 } from 'fflate';
import isEqual from 'lodash/isEqual';
import { TaskCancelledError } from '@/domain/task';
import {
  buildBackupData,
  buildStudyWithVideoFile,
  createBackup,
  launchWithData,
  readStoredData,
  restoreArchive,
  VIDEO_NAME,
} from '@test/backupHelpers';
import { buildDatabase, buildStudy } from '@test/builders';
import { createMemoryFiles } from '@test/fakes/memoryFiles';
import { createMemoryStorage, rejectWrite } from '@test/fakes/memoryStorage';
import { createFakeServices } from '@test/fakes/services';
import { waitForPendingWork } from '@test/launchStores';
import { getDatabase } from './databaseStore';
import { DiskFullError } from './exportFiles';
import { InsufficientSpaceError } from './freeSpace';
import { launchApp } from './launch';
import { openRecorder } from './recorder/recorderActions';
import { restoreBackup } from './restoreActions';
import { RecordingActiveError } from './studyUpdates';

let archive;
let newData;
let oldData;
let services;

beforeEach(async () => {
  const videos = { [VIDEO_NAME]: new Uint8Array(600_000).fill(7) };
  ({ archive, expectedData: newData } = await createBackup({
    ...(await buildBackupData()),
    videos,
  }));
  // The old video has the name of the new one, and must still not be overwritten.
  services = await launchWithData({
    database: buildDatabase({ studies: [buildStudy({ name: 'Old' }), buildStudyWithVideoFile()] }),
    videos: { [VIDEO_NAME]: strToU8('old') },
  });
  oldData = await readStoredData();
});

afterEach(() => jest.restoreAllMocks());

/** Calls `onWrite` after each change to the storage or to a file. */
function observeWrites(onWrite) {
  const { storage, files } = services;
  const { openWriter, remove } = files;
  const observeResult = async (promise) => {
    const result = await promise;
    await onWrite();
    return result;
  };
  storage.interceptWrite = (write) => observeResult(write());
  files.remove = (path) => observeResult(remove(path));
  files.openWriter = async (path) => {
    const writer = await observeResult(openWriter(path));
    return { ...writer, appendBytes: (bytes) => observeResult(writer.appendBytes(bytes)) };
  };
}

/** Returns services that hold what a kill at this moment would leave on the disk. */
async function copyDisk() {
  const storage = createMemoryStorage(new Map(services.storage.values));
  const files = createMemoryFiles();
  for (const { path } of await services.files.listFiles('videos')) {
    files.setBytes(path, services.files.getBytes(path));
  }
  return createFakeServices({ storage, files });
}

test('a kill after any write leaves all the old data or all the new, and no stray video', async () => {
  const disks = [];
  observeWrites(async () => disks.push(await copyDisk()));
  await restoreArchive(archive);
  await waitForPendingWork();

  const outcomes = [];
  for (const disk of disks) {
    const data = JSON.parse(JSON.stringify(await readStoredData(disk)));
    const matchesData = (expected) => isEqual(data, JSON.parse(JSON.stringify(expected)));
    outcomes.push(matchesData(oldData) ? 'old' : matchesData(newData) ? 'new' : 'mixed');
  }
  expect(outcomes.join(' ')).toMatch(/^(old ){15,}(new ){5,}new$/);
});

test('a failure of any storage write leaves the old data in memory and on disk', async () => {
  const { storage } = services;
  for (let failingIndex = 0; ; failingIndex += 1) {
    let writeIndex = -1;
    storage.interceptWrite = async (write) =>
      ++writeIndex === failingIndex ? rejectWrite() : write();
    if (await restoreArchive(archive).catch(() => false)) {
      expect(failingIndex).toBeGreaterThan(10);
      break;
    }
    expect(getDatabase()).toEqual(oldData.database);
    expect(await readStoredData()).toEqual(oldData);
  }
});

test('cancelling at any time slice leaves the old data', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  for (let cancelledSlice = 1; ; cancelledSlice += 1) {
    const controller = new AbortController();
    let slice = 0;
    const onProgress = () => ++slice === cancelledSlice && controller.abort();
    const options = { signal: controller.signal, onProgress };
    const result = await restoreArchive(archive, options).catch((error) => error);
    if (!controller.signal.aborted) {
      expect(cancelledSlice).toBeGreaterThan(20);
      break;
    }
    expect(result).toBeInstanceOf(TaskCancelledError);
    expect(await readStoredData()).toEqual(oldData);
  }
});

test('declining the summary writes nothing', async () => {
  const onWrite = jest.fn();
  observeWrites(onWrite);
  const confirm = jest.fn(async () => false);
  expect(await restoreArchive(archive, { confirm })).toBe(false);
  expect(confirm).toHaveBeenCalledWith(
    expect.objectContaining({ studyCount: 2, lineCount: 1, videoCount: 1 }),
  );
  expect(onWrite).not.toHaveBeenCalled();
});

test('too little space is refused before anything is written', async () => {
  async function confirm() {
    services.files.freeSpaceBytes = 500_000;
    return true;
  }
  await expect(restoreArchive(archive, { confirm })).rejects.toThrow(InsufficientSpaceError);
  expect(await readStoredData()).toEqual(oldData);
});

test('a file that does not fit into the cache is refused before it is copied', async () => {
  services.files.freeSpaceBytes = 1e9;
  const document = { copySizeBytes: 2e9, importToCache: jest.fn() };
  await expect(restoreBackup(document, { confirm: async () => true })).rejects.toThrow(
    InsufficientSpaceError,
  );
  expect(document.importToCache).not.toHaveBeenCalled();
});

test('old exports make room for a restore', async () => {
  services.files.setBytes(`exports/${Date.now()}_id/old.zip`, new Uint8Array(30e6));
  services.files.freeSpaceBytes = 0;
  expect(await restoreArchive(archive)).toBe(true);
});

test('a disk that fills up midway is named, and leaves the old data', async () => {
  observeWrites(() => (services.files.freeSpaceBytes = 0));
  await expect(restoreArchive(archive)).rejects.toThrow(DiskFullError);
  expect(await readStoredData()).toEqual(oldData);
});

test('a restore is refused while a recording runs', async () => {
  await openRecorder(Object.keys(getDatabase().studies)[0]);
  await services.recorderInput.pressKey('volumeDown');
  await waitForPendingWork();
  await expect(restoreArchive(archive)).rejects.toThrow(RecordingActiveError);
});

test("the restored backup's date becomes the date of the last backup", async () => {
  let createdAt;
  await restoreArchive(archive, {
    confirm: async (summary) => Boolean((createdAt = summary.createdAt)),
  });
  await launchApp(services);
  expect(getDatabase().settings.lastBackupAt).toBe(createdAt);
});
