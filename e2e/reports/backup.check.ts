import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import {
  buildBackupData,
  createBackup,
  launchWithData,
  readStoredData,
  restoreArchive,
} from '@test/backupHelpers';

/** Saves a backup as backup.zip in the test's directory, where `runTool` also runs. */
async function saveBackup() {
  const { archive, expectedData } = await createBackup(await buildBackupData());
  const directory = test.info().outputDir;
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${directory}/backup.zip`, archive);
  const runTool = (name, ...options) => execFileSync(name, options, { cwd: directory }).toString();
  return { directory, runTool, expectedData };
}

test('unzip accepts a backup', async () => {
  const { runTool } = await saveBackup();
  expect(runTool('unzip', '-t', 'backup.zip')).toContain('No errors detected');
});

for (const [description, option] of [
  ['deflate', '-9'],
  ['Zip64 records', '-fz'],
  ['data descriptors', '-fd'],
]) {
  test(`a backup that zip repacked with ${description} restores`, async () => {
    const { directory, runTool, expectedData } = await saveBackup();
    runTool('unzip', 'backup.zip', '-d', 'My backup');
    runTool('zip', '-r', option, 'repacked.zip', 'My backup');
    await launchWithData();
    await restoreArchive(new Uint8Array(readFileSync(`${directory}/repacked.zip`)));
    expect(await readStoredData()).toEqual(expectedData);
  });
}
