import { buildDatabase, buildStudy } from '@test/builders';
import { test } from './scene';

test('loading', async ({ page, capture }) => {
  await page.addInitScript(() => {
    // The app waits for its fonts through this method.
    document.fonts.load = () => new Promise(() => {});
  });
  await page.goto('/');
  await page.getByRole('progressbar').waitFor();
  await capture('loading');
});

test('unreadable storage', async ({ app, page, capture }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'centitakt/manifest') throw new Error('SQLITE_IOERR: disk I/O error');
      return getItem.call(this, key);
    };
  });
  await app.launch();
  await capture('failed');
});

test('data of a newer version', async ({ app, page, capture }) => {
  await app.launch();
  await page.evaluate(() => localStorage.setItem('centitakt/manifest', '{"schemaVersion":999}'));
  await page.reload();
  await page.getByRole('heading').waitFor();
  await capture('newer-version');
});

test('crash', async ({ app, page, t, capture }) => {
  const study = buildStudy({ cyclesMs: [[5_100, 14_200, 10_600]] });
  await app.launch(buildDatabase({ studies: [study] }));
  await page.evaluate(() => {
    // React logs the error that its boundary catches.
    console.error = () => {};
    // Study Detail calls findLast while it renders.
    Reflect.deleteProperty(Array.prototype, 'findLast');
  });
  await app.pressRow(study.name);
  await page.getByText(t('common.launch.crashTitle')).waitFor();
  await capture('crash');
});
