import Papa from 'papaparse';
import { read } from 'xlsx';
import { findCell } from '@test/workbookReader';
import { expect } from '../fixtures';
import { readDisplayedFrameIndex } from '../videoControls';
import { expectLabel, expectRow, expectText, localizeNumbers } from './figures';
import { createBackup, exportLine, exportStudy, restoreBackup } from './fileSteps';
import { deleteLine } from './lineSteps';
import { goBack, openTab } from './navigation';
import { deleteStudy } from './studySteps';

const REAL_CYCLE_TIMES = {
  Press: '30.00 s',
  Gearbox: '40.00 s',
  Packing: '20.00 s',
  Labelling: '8.00 s',
};

function expectFormula(workbook, sheetName, label, expectedValue) {
  const cell = findCell(workbook, sheetName, label);
  expect(cell).toMatchObject({ v: expectedValue, f: expect.any(String) });
}

/** Goes from the Line View of "Motor line" back to the study that it was started from. */
export async function exportMotorLine(context) {
  const { t } = context;
  const report = (await exportLine(context, 'pdf')).toString();
  const expectedTexts = [t('reports.document.contents'), '60.3', '693', 'Mesh gears', 'Attach'];
  for (const text of expectedTexts) expect(report).toContain(localizeNumbers(context, text));

  const workbook = read(await exportLine(context, 'xlsx'));
  expectFormula(workbook, t('reports.document.overview'), t('reports.line.output'), 90);
  await goBack(context);
}

/** Goes from the Study Detail of "Press" to the Studies tab. */
export async function exportPress(context) {
  const { t } = context;
  const report = (await exportStudy(context, 'pdf')).toString();
  expect(report).toContain(t('reports.study.removedCount', { count: 1 }));

  const workbook = read(await exportStudy(context, 'xlsx'));
  expectFormula(workbook, t('reports.study.study'), t('reports.study.realCycle'), 30);

  const csv = (await exportStudy(context, 'csv')).toString();
  const { data: rows } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  expect(rows).toHaveLength(5 * 3);
  await goBack(context);
}

async function deleteAllRecords(context) {
  await openTab(context, 'studies');
  for (const name of Object.keys(REAL_CYCLE_TIMES)) await deleteStudy(context, name);
  await expectText(context, context.t('studies.empty.title'));

  await openTab(context, 'lines');
  // Its stations keep the last values of the deleted studies.
  await expectRow(context, 'Motor line', '90 /h');
  for (const name of ['Motor line', 'Motor plan']) await deleteLine(context, name);
  await expectText(context, context.t('lines.empty.title'));
}

async function expectAllRecords(context) {
  const { app, page, t } = context;
  for (const [name, time] of Object.entries(REAL_CYCLE_TIMES)) await expectRow(context, name, time);
  await app.pressRow('Labelling');
  await app.pressControl(t('studyDetail.actions.continueMarking'));
  // The last mark is at 8 s of 25 fps.
  await expect.poll(() => readDisplayedFrameIndex(page)).toBe(200);
  await app.pressControl(t('common.done'));
  await goBack(context);

  await openTab(context, 'lines');
  await expectRow(context, 'Motor plan', '120 /h');
  await app.pressRow('Motor line');
  await app.pressControl(t('lines.view.simulate'));
  await expectLabel(context, `693 ${t('simulation.result.goodParts')}`);
}

export async function restoreDeletedRecords(context) {
  await openTab(context, 'settings');
  const backup = await createBackup(context);
  await deleteAllRecords(context);
  await openTab(context, 'settings');
  await restoreBackup(context, backup);
  await context.page.reload();
  await expectAllRecords(context);
}
