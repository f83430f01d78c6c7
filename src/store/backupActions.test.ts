import {
  buildBackupData,
  launchWithData,
  readStoredData,
  restoreArchive,
  VIDEO_NAME,
} from '@test/backupHelpers';
import { buildDatabase, buildStudy } from '@test/builders';
import { waitForPendingWork } from '@test/launchStores';
import { TaskCancelledError } from '@/domain/task';
import { measureSpaceUsage, shareBackup } from './backupActions';
import { getDatabase } from './databaseStore';
import { InsufficientSpaceError } from './freeSpace';
import { openRecorder } from './recorder/recorderActions';
import { deleteStudy } from './studyActions';
import { updateStudy } from './studyUpdates';

let services;

beforeEach(async () => {
  services = await launchWithData(await buildBackupData());
});

async function expectNoBackup() {
  expect(getDatabase().settings.lastBackupAt).toBeUndefined();
  expect(services.sharing.sharedFiles).toEqual([]);
  expect(await services.files.listFiles('exports')).toEqual([]);
}

test('the archive goes to the share sheet as a dated zip', async () => {
  await shareBackup();
  const [{ fileName, mimeType }] = services.sharing.sharedFiles;
  expect(fileName).toMatch(/^Centitakt-backup-\d{4}-\d\d-\d\d-\d{4}\.zip$/);
  expect(mimeType).toBe('application/zip');
});

test('the date of the last backup stays unset if sharing is unavailable', async () => {
  services.sharing.isEnabled = false;
  expect(await shareBackup()).toBe(false);
  expect(getDatabase().settings.lastBackupAt).toBeUndefined();
});

test('a device whose clock was reset to 1970 still writes a restorable backup', async () => {
  jest.useFakeTimers({ now: 0, advanceTimers: true });
  await shareBackup().finally(jest.useRealTimers);
  const confirm = jest.fn(async () => false);
  await restoreArchive(services.sharing.sharedFiles[0].bytes, { confirm });
  expect(confirm.mock.calls[0][0].createdAt).toMatch(/^1970/);
});

test('a cancelled backup leaves no file and no date', async () => {
  await expect(shareBackup({ signal: AbortSignal.abort() })).rejects.toThrow(TaskCancelledError);
  await expectNoBackup();
});

test('too little space leaves no file and no date', async () => {
  services.files.freeSpaceBytes = 1_000;
  await expect(shareBackup()).rejects.toThrow(InsufficientSpaceError);
  await expectNoBackup();
});

test('data that Restore would refuse is never written', async () => {
  updateStudy(Object.keys(getDatabase().studies)[0], (study) => ({ ...study, name: '' }));
  await expect(shareBackup()).rejects.toMatchObject({ problem: 'invalidRecord' });
  await expectNoBackup();
});

test('a video whose study is deleted during the backup is still included', async () => {
  const { openReader } = services.files;
  services.files.openReader = async (path) => {
    Object.keys(getDatabase().studies).forEach(deleteStudy);
    await waitForPendingWork();
    return openReader(path);
  };
  await shareBackup();
  await restoreArchive(services.sharing.sharedFiles[0].bytes);
  expect((await readStoredData()).videos).toHaveProperty([VIDEO_NAME]);
});

test('a backup made during a recording holds its times and not the recording', async () => {
  const study = buildStudy();
  const { recorderInput, sharing } = await launchWithData({
    database: buildDatabase({ studies: [study] }),
  });
  await openRecorder(study.id);
  await recorderInput.pressKey('volumeDown');
  await recorderInput.pressKey('volumeUp', { delayMs: 2_000 });
  await waitForPendingWork();
  await shareBackup();
  await launchWithData();
  await restoreArchive(sharing.sharedFiles[0].bytes);
  const { studies, recorder } = getDatabase();
  expect(studies[study.id].revisions[0].timeEntries.itemCount).toBe(1);
  expect(recorder).toEqual({ lastSequenceNumber: 0 });
});

test('the estimated size of the records is within 10 % of the stored text', async () => {
  const cyclesMs = Array.from({ length: 500 }, () => [1_000, 20_000, 300]);
  const database = buildDatabase({ studies: [buildStudy({ cyclesMs })] });
  const { storage } = await launchWithData({ database });
  const { recordBytes } = await measureSpaceUsage(database);
  const storedBytes = [...storage.values.values()].join('').length;
  expect(Math.abs(recordBytes / storedBytes - 1)).toBeLessThan(0.1);
});
