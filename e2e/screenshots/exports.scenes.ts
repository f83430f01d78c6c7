import { readFileSync } from 'node:fs';
import { buildDatabase } from '@test/builders';
import { buildExampleLine, buildLargestLine } from '@test/reportExample';
import { test } from './scene';

function buildExampleDatabase({ line, studies }) {
  return buildDatabase({ lines: [line], studies });
}

test('study', async ({ app, page, t, capture }) => {
  await app.launch(buildExampleDatabase(buildExampleLine()));
  await app.pressRow('Gearbox assembly');
  await app.pressControl(t('reports.sheet.exportStudy'));
  await capture('study');

  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => new Promise(() => {});
  });
  await app.pressControl(t('reports.sheet.formats.xlsx'));
  await capture('progress');
  await app.pressControl(t('common.cancel'));

  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error('ENOSPC'));
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
  await app.pressControl(t('reports.sheet.exportStudy'));
  await app.pressControl(t('reports.sheet.formats.csv'));
  await capture('no-space');
});

for (const [name, buildExample] of Object.entries({
  line: buildExampleLine,
  'largest-line': buildLargestLine,
})) {
  test(name, async ({ app, page, t, capture }) => {
    await app.launch(buildExampleDatabase(buildExample()));
    await app.pressControl(t('common.tabs.lines'), 'tab');
    await app.pressRow('Gear motor line');
    await app.pressControl(t('reports.sheet.exportLine'));
    await capture(name);

    const downloadPromise = page.waitForEvent('download');
    await app.pressControl(t('reports.sheet.formats.pdf'));
    const html = readFileSync(await (await downloadPromise).path(), 'utf8');
    await page.setViewportSize({ width: 793, height: 1112 });
    await page.setContent(html);
    await page.locator('.page').nth(2).scrollIntoViewIfNeeded();
    await capture(`${name}-report-analysis`);
  });
}
