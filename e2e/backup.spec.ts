import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { buildBackupData, createBackup, VIDEO_NAME } from '@test/backupHelpers';
import { pickBackupFile } from './backupFlows';
import { expect, test } from './fixtures';

async function downloadBackup({ app, page }) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl('Backup now'),
  ]);
  return readFileSync(await download.path());
}

async function restoreBackup({ app, page, t }, bytes) {
  await pickBackupFile({ app, page, t }, bytes);
  await app.pressControl('Replace all data');
  await expect(page.getByText('Backup restored')).toBeVisible();
}

test('deleted data returns from a backup and survives a restart', async ({ app, page, t }) => {
  await app.launch();
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Load sample line');
  await app.pressControl('Back');
  const backup = await downloadBackup({ app, page });
  await app.pressRow('Delete sample data');
  await app.pressControl('Delete');
  await expect(page.getByRole('button', { name: 'Load sample line' })).toBeVisible();
  await restoreBackup({ app, page, t }, backup);
  await page.reload();
  await expect(page.getByText('Press bearings')).toBeVisible();
});

test('a restored video is in the next backup, byte for byte', async ({ app, page, t }) => {
  const video = randomBytes(3e6);
  const data = { ...(await buildBackupData()), videos: { [VIDEO_NAME]: video } };
  await app.launch();
  await app.pressControl('Settings', 'tab');
  await restoreBackup({ app, page, t }, (await createBackup(data)).archive);
  await page.reload();
  await app.pressControl('Settings', 'tab');
  const entries = unzipSync(await downloadBackup({ app, page }));
  expect(video.equals(entries[`videos/${VIDEO_NAME}`])).toBe(true);
});
