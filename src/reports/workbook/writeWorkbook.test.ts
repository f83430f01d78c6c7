import { strFromU8, unzipSync } from 'fflate';
import range from 'lodash/range';
import { read } from 'xlsx';
import { buildStudy } from '@test/builders';
import { buildLineOfStudies, renderLineFile, renderStudyFile } from '@test/reportBuilders';
import { findCell } from '@test/workbookReader';

/** Enough for several batches of rows. */
const CYCLE_COUNT = 600;

function buildLongStudy() {
  const cyclesMs = range(1, CYCLE_COUNT + 1).map((seconds) => [seconds * 1_000]);
  return buildStudy({ stepNames: ['A'], cyclesMs });
}

function readPart(bytes, path) {
  return strFromU8(unzipSync(bytes)[path]);
}

test('each time keeps its row and its number format across batches', async () => {
  const workbook = read(await renderStudyFile(buildLongStudy(), 'xlsx'));
  const firstRow = Number(findCell(workbook, 'Study', 1).address.slice(1));
  const texts = range(CYCLE_COUNT).map((index) => workbook.Sheets.Study[`C${firstRow + index}`].w);
  expect(texts).toEqual(range(1, CYCLE_COUNT + 1).map((seconds) => `${seconds}.00`));
});

test('the rows of a sheet ascend without a gap or a repeat', async () => {
  const xml = readPart(await renderStudyFile(buildLongStudy(), 'xlsx'), 'xl/worksheets/sheet1.xml');
  const rowNumbers = [...xml.matchAll(/<row r="(\d+)"/g)].map(([, number]) => Number(number));
  expect(rowNumbers).toEqual(range(1, Number(/<dimension ref="A1:[A-Z]+(\d+)/.exec(xml)[1]) + 1));
});

test("a sheet's elements are in the order of the schema, which Excel enforces", async () => {
  const studies = [buildStudy({ stepNames: ['A'], cyclesMs: [[1_000]] })];
  const bytes = await renderLineFile({ line: buildLineOfStudies(studies), studies }, 'xlsx');
  const expectedNames =
    'sheetPr dimension sheetViews sheetFormatPr cols sheetData mergeCells conditionalFormatting hyperlinks pageMargins pageSetup';
  const tagPattern = new RegExp(`(?<=<)(${expectedNames.replaceAll(' ', '|')})\\b`, 'g');
  expect(readPart(bytes, 'xl/worksheets/sheet2.xml').match(tagPattern).join(' ')).toBe(
    expectedNames,
  );
});

test.each([
  ['a control character', 'a\u0001b', 'a b'],
  ['a line break', 'a\r\nb\n', 'a b'],
  ['an escape sequence', '_x000D_', '_x005F_x000D_'],
  ['half a surrogate pair', 'a\uD83Db😀', 'a\uFFFDb😀'],
  ['a non-character', 'a\uFFFFb', 'a\uFFFDb'],
])('%s in a name leaves the XML valid', async (_, name, expectedXml) => {
  const bytes = await renderStudyFile(buildStudy({ name }), 'xlsx');
  expect(readPart(bytes, 'xl/worksheets/sheet1.xml')).toContain(`<v>${expectedXml}</v>`);
});
