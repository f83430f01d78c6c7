import { readFileSync } from 'node:fs';
import { read } from 'xlsx';
import { buildDatabase } from '@test/builders';
import { buildExampleLine } from '@test/reportExample';
import { findCell } from '@test/workbookReader';
import { expect, test } from './fixtures';

const LINE_NAME = 'Prüfung 検査 🔩';

async function downloadLineExport({ app, page }, formatLabel) {
  const { line, studies } = buildExampleLine();
  await app.launch(buildDatabase({ lines: [{ ...line, name: LINE_NAME }], studies }));
  await app.pressControl('Lines', 'tab');
  await app.pressRow(LINE_NAME);
  await app.pressControl('Export line');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl(formatLabel),
  ]);
  return readFileSync(await download.path());
}

/** Runs in the page. Returns the share of the chart's pixels in the bottleneck's print colour. */
function measureBottleneckRatio(image) {
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
  const bottleneckAbgr = 0xff0055cc;
  return pixels.filter((pixel) => pixel === bottleneckAbgr).length / pixels.length;
}

// Like Hermes and unlike Jest, a browser has no Buffer, which takes xlsx down another code path.
test('the line workbook keeps its text without Node.js', async ({ app, page }) => {
  const workbook = read(await downloadLineExport({ app, page }, 'Excel workbook'));
  expect(workbook.Sheets.Overview.A1.v).toBe(LINE_NAME);
  expect(findCell(workbook, 'Overview', 'Bottleneck').v).toBe('Gearbox');
});

test('the line report holds the captured chart in print colours', async ({ app, page }) => {
  await page.setContent((await downloadLineExport({ app, page }, 'PDF report')).toString());
  const chart = page.getByRole('img', { name: 'Station times' });
  expect(await chart.evaluate(measureBottleneckRatio)).toBeGreaterThan(0.01);
});
