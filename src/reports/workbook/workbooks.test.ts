import { read } from 'xlsx';
import { buildStudy } from '@test/builders';
import { buildBufferedLine } from '@test/lineBuilders';
import { buildLineOfStudies, renderLineFile, renderStudyFile } from '@test/reportBuilders';
import { buildExampleLine } from '@test/reportExample';
import { findCell, listFormulaCells } from '@test/workbookReader';
import { createSheetName } from './sheet';

/** Excel has had each of these since 2003, so none needs a prefix in the file. */
const PORTABLE_FUNCTIONS =
  'AND AVERAGE COUNT COUNTIF IF INDEX ISNUMBER MATCH MAX MEDIAN MIN QUARTILE ROUND STDEV SUM SUMIF SUMPRODUCT';

async function readStudyWorkbook(fields) {
  return read(await renderStudyFile(buildStudy({ stepNames: ['A'], ...fields }), 'xlsx'));
}

test('the real cycle time is a formula with its cached value', async () => {
  const cyclesMs = [[10_000], [10_000], [11_000], [10_000], [30_000]];
  const workbook = await readStudyWorkbook({ method: 'iqr', cyclesMs });
  expect(findCell(workbook, 'Study', 'Real cycle time')).toMatchObject({
    v: 10.25,
    f: expect.any(String),
  });
});

test.each([
  ['s', '6.00'],
  ['HM', '10.00'],
  ['TMU', '166.7'],
  ['mmss', '00:06.000'],
])('a raw time of 6 s in %s is a number shown as %s', async (unit, expectedText) => {
  const workbook = await readStudyWorkbook({ unit, cyclesMs: [[6_000]] });
  const { t, f, w } = findCell(workbook, 'Study', 1, 'C');
  expect({ t, f, w }).toEqual({ t: 'n', f: undefined, w: expectedText });
});

test('the overview holds the lead time with its queue', async () => {
  const workbook = read(await renderLineFile({ line: buildBufferedLine() }, 'xlsx'));
  expect(findCell(workbook, 'Overview', 'Lead time').v).toBe(915);
});

test('a study that two stations share has one sheet', async () => {
  const study = buildStudy({ cyclesMs: [[1_000, 2_000, 3_000]] });
  const line = buildLineOfStudies([study, study]);
  const workbook = read(await renderLineFile({ line, studies: [study] }, 'xlsx'));
  expect(workbook.SheetNames).toEqual(['Overview', '1 Press bearing']);
});

test('formulas use only functions that Excel 2016 and LibreOffice share', async () => {
  const cells = listFormulaCells(read(await renderLineFile(buildExampleLine(), 'xlsx')));
  const functionNames = new Set(
    cells.flatMap(({ formula }) => formula.match(/[A-Z.]+(?=\()/g) ?? []),
  );
  expect([...functionNames].sort()).toEqual(PORTABLE_FUNCTIONS.split(' '));
});

test.each([
  ['A/B:C*?', '7 A B C'],
  ['[x]\\y', '7 x y'],
  ["'quoted'", "7 'quoted"],
  ['???', '7'],
  ['History', '7 History'],
  ['a\uFFFFb\u0001c', '7 a b c'],
  ['x'.repeat(200), `7 ${'x'.repeat(29)}`],
  [`${'x'.repeat(28)}😀`, `7 ${'x'.repeat(28)}`],
])('the study name %s gives a valid sheet name', (name, expectedName) => {
  expect(createSheetName(7, name)).toBe(expectedName);
});
