import { strFromU8, unzipSync } from 'fflate';
import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import { quoteSheetName, type Cell, type Row } from './sheet';
import type { CellFormat } from './styleSheet';

/** The files of an .xlsx archive by their path. */
export type Parts = Record<string, Uint8Array>;

/**
 * The distinct formats of a workbook in the order of their first use. xlsx gives each distinct
 * number format the next style index, so a cell carries its format's `placeholder` as that.
 */
export type FormatRegistry = Map<string, CellFormat & { placeholder: string }>;

/**
 * xlsx writes a control character as an escape that LibreOffice shows literally, and marks a line
 * break or an outer space with an attribute that the schema forbids. Excel decodes `_x0041_`.
 * XML forbids U+FFFE, U+FFFF and lone surrogates.
 */
function sanitizeText(text: string): string {
  return text
    .replace(/\p{Cc}+/gu, ' ')
    .trim()
    .replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_')
    .replace(/[\uFFFE\uFFFF\p{Cs}]/gu, '\uFFFD');
}

function registerFormat({ style, numberFormat }: Cell, registry: FormatRegistry): string {
  const key = `${style} ${numberFormat}`;
  const format = registry.get(key) ?? { style, numberFormat, placeholder: `"${registry.size}"` };
  registry.set(key, format);
  return format.placeholder;
}

function convertCell(cell: Cell, registry: FormatRegistry): CellObject {
  const { value, formula, linkedSheetName } = cell;
  const isText = typeof value === 'string';
  return {
    t: isText ? 's' : 'n',
    v: isText ? sanitizeText(value) : value,
    f: formula,
    z: registerFormat(cell, registry),
    l:
      linkedSheetName === undefined
        ? undefined
        : { Target: `#${quoteSheetName(linkedSheetName)}!A1` },
  };
}

/** Returns a sheet that has only `rows`, the first of them at `firstRowIndex`. */
export function convertRows(
  rows: readonly Row[],
  firstRowIndex: number,
  registry: FormatRegistry,
): WorkSheet {
  // An array of rows is xlsx's dense form of a sheet.
  const cellRows: (CellObject | undefined)[][] = [];
  const rowInfos: { hpt?: number }[] = [];
  let lastColumnIndex = 0;
  rows.forEach(({ cells, heightPt }, index) => {
    cellRows[firstRowIndex + index] = cells.map((cell) => cell && convertCell(cell, registry));
    rowInfos[firstRowIndex + index] = { hpt: heightPt };
    lastColumnIndex = Math.max(lastColumnIndex, cells.length - 1);
  });
  const lastCell = { r: firstRowIndex + rows.length - 1, c: lastColumnIndex };
  return Object.assign(cellRows, {
    '!ref': utils.encode_range({ r: firstRowIndex, c: 0 }, lastCell),
    '!rows': rowInfos,
  });
}

export function writeParts(sheets: readonly { name: string; sheet: WorkSheet }[]): Parts {
  const workbook = utils.book_new();
  for (const { name, sheet } of sheets) utils.book_append_sheet(workbook, sheet, name);
  const archive = write(workbook, { type: 'array', bookType: 'xlsx', ignoreEC: false });
  return unzipSync(new Uint8Array(archive));
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Cuts a sheet's XML into what precedes its rows, the rows, and what follows them. */
export function splitSheetXml(bytes: Uint8Array): Record<'head' | 'rows' | 'tail', Uint8Array> {
  // Read as Latin-1, each byte is one character, so an index in the text is an offset in `bytes`.
  const xml = strFromU8(bytes, true);
  const rowsOffset = xml.indexOf('<row ');
  const tailOffset = xml.lastIndexOf('</sheetData>');
  return {
    head: bytes.subarray(0, rowsOffset),
    rows: bytes.subarray(rowsOffset, tailOffset),
    tail: bytes.subarray(tailOffset),
  };
}

/** Returns the `<row>` elements. The n-th format of `registry` has the style index n. */
export function writeRowsXml(
  rows: readonly Row[],
  firstRowIndex: number,
  registry: FormatRegistry,
): Uint8Array {
  const sheet = convertRows(rows, firstRowIndex, registry);
  // A leading sheet uses each format once, so that every call numbers the styles alike.
  const formatCells = [...registry.values()].map((format) => ({ ...format, value: 0 }));
  const formatSheet = convertRows([{ cells: formatCells }], 0, registry);
  const parts = writeParts([
    { name: 'formats', sheet: formatSheet },
    { name: 'rows', sheet },
  ]);
  return splitSheetXml(parts[getSheetPath(1)]).rows;
}
