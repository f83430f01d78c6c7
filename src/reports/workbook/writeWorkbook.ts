import { strFromU8, strToU8, Zip, ZipDeflate } from 'fflate';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import type { ReportTask } from '../reportTask';
import type { Sheet } from './sheet';
import { completeFrame, createFrameSheet } from './sheetFrame';
import { buildStyleSheet } from './styleSheet';
import { getSheetPath, writeParts, writeRowsXml, type FormatRegistry } from './xlsxParts';

const STYLES_PATH = 'xl/styles.xml';
const WORKBOOK_PATH = 'xl/workbook.xml';

/** One call of xlsx cannot be interrupted and holds its output several times in memory. */
const CELLS_PER_BATCH = 1_500;

const END_PROGRESS_RATIO = 0.99;

function addEntry(archive: Zip, path: string): ZipDeflate {
  const entry = new ZipDeflate(path, { level: 1 });
  archive.add(entry);
  return entry;
}

/** Each sheet's view refers to workbook view 0, which xlsx leaves out. */
function addWorkbookView(workbookBytes: Uint8Array): Uint8Array {
  return strToU8(
    strFromU8(workbookBytes).replace('<sheets>', '<bookViews><workbookView/></bookViews>$&'),
  );
}

async function writeRows(
  { rows, columnWidths }: Sheet,
  entry: ZipDeflate,
  registry: FormatRegistry,
  task: ReportTask,
): Promise<void> {
  const rowsPerBatch = Math.ceil(CELLS_PER_BATCH / columnWidths.length);
  const batches = chunk(rows, rowsPerBatch);
  await task.mapItems(
    batches,
    (batch, index) => entry.push(writeRowsXml(batch, index * rowsPerBatch, registry)),
    (rows.length * columnWidths.length) / batches.length,
  );
}

/**
 * Returns the .xlsx file in chunks. xlsx writes the workbook without its rows first, and then the
 * rows in batches, each of which is compressed at once.
 */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  task: ReportTask,
): Promise<Uint8Array[]> {
  const cellCount = sumBy(sheets, ({ rows, columnWidths }) => rows.length * columnWidths.length);
  task.startPhase(cellCount, END_PROGRESS_RATIO);
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, archiveChunk) => {
    if (error) throw error;
    chunks.push(archiveChunk);
  });
  const parts = writeParts(
    sheets.map((sheet) => ({ name: sheet.name, sheet: createFrameSheet(sheet) })),
  );
  parts[WORKBOOK_PATH] = addWorkbookView(parts[WORKBOOK_PATH]);
  const sheetPaths = sheets.map((_, sheetIndex) => getSheetPath(sheetIndex));
  for (const path of without(Object.keys(parts), STYLES_PATH, ...sheetPaths)) {
    addEntry(archive, path).push(parts[path], true);
  }
  const registry: FormatRegistry = new Map();
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const { head, tail } = completeFrame(parts[sheetPaths[sheetIndex]], sheet);
    const entry = addEntry(archive, sheetPaths[sheetIndex]);
    entry.push(head);
    await writeRows(sheet, entry, registry, task);
    entry.push(tail, true);
  }
  addEntry(archive, STYLES_PATH).push(strToU8(buildStyleSheet([...registry.values()])), true);
  archive.end();
  return chunks;
}
