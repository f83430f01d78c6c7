import { buildBackupData, createBackup, editJson } from '@test/backupHelpers';
import { buildSampleDatabase } from '@test/sampleDatabase';
import { pickBackupFile } from '../backupFlows';
import { test } from './scene';

test('backup and restore', async ({ app, page, t, language, capture }) => {
  const { archive } = await createBackup(await buildBackupData());
  await app.launch(buildSampleDatabase(language));
  await app.pressControl(t('common.tabs.settings'), 'tab');
  await capture('never');
  await Promise.all([page.waitForEvent('download'), app.pressControl(t('backup.start'))]);
  await capture('done');
  await pickBackupFile({ app, page, t }, archive);
  await capture('confirm');
  await app.pressControl(t('common.cancel'));
  await pickBackupFile(
    { app, page, t },
    editJson(archive, (json) => json.cycles.pop()),
  );
  await capture('refused');
});

test('progress', async ({ app, page, t, language, capture }) => {
  await app.launch(buildSampleDatabase(language));
  // The file never finishes closing, which holds the sheet open.
  await page.evaluate(() => {
    FileSystemWritableFileStream.prototype.close = () => new Promise(() => {});
  });
  await app.pressControl(t('common.tabs.settings'), 'tab');
  await app.pressControl(t('backup.start'));
  await capture('progress');
});

test('sample and about', async ({ app, t, capture }) => {
  await app.launch();
  await app.pressControl(t('common.tabs.settings'), 'tab');
  await app.pressControl(t('sample.load'));
  await capture('sample-line');
  await app.pressControl(t('common.back'));
  await app.pressRow(t('sample.delete'));
  await capture('sample-delete');
  await app.pressControl(t('common.cancel'));
  await capture('sample-rows');
  await app.pressRow(t('about.title'));
  await capture('about');
  await app.pressRow('@expo-google-fonts/oswald');
  await capture('licence');
});
