import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import escape from 'lodash/escape';
import range from 'lodash/range';
import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import type { ReportTask } from '../reportTask';
import { quoteSheetName, type Cell, type Sheet } from './sheet';
import { buildStyleSheet, getHighlightIndex, type CellFormat } from './styleSheet';

const STYLES_PATH = 'xl/styles.xml';
const DEFLATE_CHUNK_BYTES = 32_768;
const ROW_HEIGHT_PT = 17;
const PAGE_MARGINS_INCH = {
  left: 0.6,
  right: 0.6,
  top: 0.6,
  bottom: 0.6,
  header: 0.3,
  footer: 0.3,
};

/**
 * xlsx gives each distinct number format its own style index. Cells therefore carry a placeholder
 * format per style, `"0"`, `"1"` and so on, which the final style sheet resolves.
 */
type FormatRegistry = Map<string, CellFormat & { placeholder: string }>;

function registerFormat({ style, numberFormat }: Cell, registry: FormatRegistry): string {
  const key = `${style} ${numberFormat}`;
  const format = registry.get(key) ?? { style, numberFormat, placeholder: `"${registry.size}"` };
  registry.set(key, format);
  return format.placeholder;
}

/** Returns the registered formats in the order of the style indexes that xlsx gave them. */
function orderFormats(stylesXml: string, registry: FormatRegistry): CellFormat[] {
  const formats = [...registry.values()];
  const formatById = new Map<string, CellFormat>();
  for (const [, id, index] of stylesXml.matchAll(
    /numFmtId="(\d+)" formatCode="&quot;(\d+)&quot;"/g,
  )) {
    formatById.set(id, formats[Number(index)]);
  }
  const cellFormatsXml = stylesXml.slice(stylesXml.indexOf('<cellXfs'));
  return [...cellFormatsXml.matchAll(/numFmtId="(\d+)"/g)].flatMap(
    ([, id]) => formatById.get(id) ?? [],
  );
}

/** A spreadsheet decodes `_x0041_` in text, and XML forbids U+FFFE and U+FFFF. */
function escapeText(text: string): string {
  return text.replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_').replace(/[\uFFFE\uFFFF]/g, '\uFFFD');
}

function convertCell(cell: Cell, registry: FormatRegistry): CellObject {
  const { value, formula, linkedSheetName } = cell;
  const isText = typeof value === 'string';
  return {
    t: isText ? 's' : 'n',
    v: isText ? escapeText(value) : value,
    f: formula,
    z: registerFormat(cell, registry),
    l:
      linkedSheetName === undefined
        ? undefined
        : { Target: `#${quoteSheetName(linkedSheetName)}!A1` },
  };
}

async function convertSheet(
  { rows, columnWidths }: Sheet,
  registry: FormatRegistry,
  task: ReportTask,
): Promise<WorkSheet> {
  const cellRows = await task.mapItems(
    rows,
    ({ cells }) => cells.map((cell) => cell && convertCell(cell, registry)),
    0,
  );
  const lastCell = { r: rows.length - 1, c: columnWidths.length - 1 };
  // An array of rows is xlsx's dense form of a sheet.
  return Object.assign(cellRows, {
    '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
    '!cols': columnWidths.map((wch) => ({ wch })),
    '!rows': rows.map(({ heightPt }) => ({ hpt: heightPt })),
    '!margins': PAGE_MARGINS_INCH,
  });
}

/** Adds what xlsx cannot write: the view, the default row height, highlights and the page set-up. */
function decorateSheet(sheetXml: string, { highlights }: Sheet): string {
  const highlightsXml = highlights.map(
    ({ range: cellRange, condition, name }, index) =>
      `<conditionalFormatting sqref="${cellRange}"><cfRule type="expression" dxfId="${getHighlightIndex(name)}" priority="${index + 1}"><formula>${escape(condition)}</formula></cfRule></conditionalFormatting>`,
  );
  return sheetXml
    .replace('<dimension', '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>$&')
    .replace(
      '<sheetView workbookViewId="0"/>',
      '<sheetView showGridLines="0" workbookViewId="0"><pane xSplit="1" topLeftCell="B1" activePane="topRight" state="frozen"/></sheetView>',
    )
    .replace('<cols>', `<sheetFormatPr defaultRowHeight="${ROW_HEIGHT_PT}" customHeight="1"/>$&`)
    .replace('</sheetData>', (tag) => tag + highlightsXml.join(''))
    .replace(
      /<pageMargins[^>]*>/,
      '$&<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>',
    );
}

async function compressParts(
  parts: Record<string, Uint8Array>,
  task: ReportTask,
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, bytes] of Object.entries(parts)) {
    const entry = new ZipDeflate(path, { level: 1 });
    archive.add(entry);
    const pushChunk = (offset: number): void => {
      const endOffset = offset + DEFLATE_CHUNK_BYTES;
      entry.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    };
    await task.mapItems(range(0, bytes.length, DEFLATE_CHUNK_BYTES), pushChunk, 0);
  }
  archive.end();
  return chunks;
}

/** Returns the .xlsx file in chunks. */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  task: ReportTask,
): Promise<Uint8Array[]> {
  const registry: FormatRegistry = new Map();
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, await convertSheet(sheet, registry, task), sheet.name);
  }
  await task.yieldToEventLoop();
  const parts = unzipSync(new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' })));
  const formats = orderFormats(strFromU8(parts[STYLES_PATH]), registry);
  parts[STYLES_PATH] = strToU8(buildStyleSheet(formats));
  const decoratePart = (sheet: Sheet, index: number): void => {
    const path = `xl/worksheets/sheet${index + 1}.xml`;
    // The additions are ASCII, so reading bytes as Latin-1 spares Hermes a slow UTF-8 decoding.
    parts[path] = strToU8(decorateSheet(strFromU8(parts[path], true), sheet), true);
  };
  await task.mapItems(sheets, decoratePart, 0);
  return compressParts(parts, task);
}
