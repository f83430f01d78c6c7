import { read } from 'xlsx';
import { buildDatabase } from '../builders';
import { CAPTURED_IMAGE_URI } from '../fakes/printing';
import { pressControl, renderApp } from '../renderApp';
import { buildExampleLine } from '../reportExample';
import { waitForSharedFile } from '../sharedFiles';
import { findCell } from '../workbookReader';

async function exportExampleLine(formatLabel) {
  const { line, studies } = buildExampleLine();
  const { services } = await renderApp({
    database: buildDatabase({ lines: [line], studies }),
    route: ['LineView', { lineId: line.id }],
  });
  await pressControl('Export line');
  await pressControl(formatLabel);
  return waitForSharedFile(services);
}

test('acceptance check 10: the line PDF has a cover page, a table of contents and the chart', async () => {
  const { text } = await exportExampleLine('PDF report');
  const [, cover, contents, analysis] = text.split('<section');
  expect(cover).toMatch(/class="page cover".*Line report.*Gear motor line/s);
  expect(contents).toMatch(/Contents.*Line analysis.*Press bearing.*Gearbox assembly.*Packing/s);
  expect(analysis).toContain(CAPTURED_IMAGE_URI);
});

test("acceptance check 10: the line workbook's cycle-time cells contain formulas", async () => {
  const workbook = read((await exportExampleLine('Excel workbook')).bytes);
  expect(findCell(workbook, 'Overview', 'Line cycle time').f).toMatch(/^MAX\(/);
  expect(findCell(workbook, 'Overview', 'Press', 'G').f).toContain("'1 Press bearing'!");
  expect(findCell(workbook, '1 Press bearing', 'Real cycle time').f).toContain('SUM(');
});
