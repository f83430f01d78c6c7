import { strFromU8, strToU8 } from 'fflate';
import escape from 'lodash/escape';
import sum from 'lodash/sum';
import { utils, type WorkSheet } from 'xlsx';
import type { Sheet } from './sheet';
import { getHighlightIndex } from './styleSheet';
import { convertRows, splitSheetXml } from './xlsxParts';

/** A frame is all of a sheet's XML but its rows. */
export type SheetFrame = { head: Uint8Array; tail: Uint8Array };

const ROW_HEIGHT_PT = 17;
/** In characters. A wider sheet prints in landscape. */
const MAX_PORTRAIT_WIDTH = 160;
const PAGE_MARGINS_INCH = {
  left: 0.6,
  right: 0.6,
  top: 0.6,
  bottom: 0.6,
  header: 0.3,
  footer: 0.3,
};

/** xlsx collects a sheet's links from its cells, so the frame has the rows up to the last link. */
export function createFrameSheet({ rows, columnWidths, mergedRanges = [] }: Sheet): WorkSheet {
  const lastLinkIndex = rows.findLastIndex(({ cells }) =>
    cells.some((cell) => cell?.linkedSheetName),
  );
  return Object.assign(convertRows(rows.slice(0, Math.max(1, lastLinkIndex + 1)), 0, new Map()), {
    '!cols': columnWidths.map((wch) => ({ wch })),
    '!merges': mergedRanges.map(utils.decode_range),
    '!margins': PAGE_MARGINS_INCH,
  });
}

function formatHighlights({ highlights }: Sheet): string {
  const rules = highlights.map(
    ({ range, condition, name }, index) =>
      `<conditionalFormatting sqref="${range}"><cfRule type="expression" dxfId="${getHighlightIndex(name)}" priority="${index + 1}"><formula>${escape(condition)}</formula></cfRule></conditionalFormatting>`,
  );
  return rules.join('');
}

/**
 * Adds to the written frame sheet what xlsx cannot write: the view, the default row height,
 * highlights and the page set-up. Excel rejects a sheet whose elements leave the schema's order.
 */
export function completeFrame(frameSheetBytes: Uint8Array, sheet: Sheet): SheetFrame {
  const { head, tail } = splitSheetXml(frameSheetBytes);
  const lastCell = utils.encode_cell({
    r: sheet.rows.length - 1,
    c: sheet.columnWidths.length - 1,
  });
  const headXml = strFromU8(head)
    .replace(
      /<dimension[^>]*>/,
      `<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><dimension ref="A1:${lastCell}"/>`,
    )
    .replace(
      '<sheetView workbookViewId="0"/>',
      '<sheetView showGridLines="0" workbookViewId="0"><pane xSplit="1" topLeftCell="B1" activePane="topRight" state="frozen"/></sheetView>',
    )
    .replace('<cols>', `<sheetFormatPr defaultRowHeight="${ROW_HEIGHT_PT}" customHeight="1"/>$&`);
  const orientation = sum(sheet.columnWidths) > MAX_PORTRAIT_WIDTH ? 'landscape' : 'portrait';
  const tailXml = strFromU8(tail)
    .replace(/<hyperlinks>|<pageMargins/, (tag) => formatHighlights(sheet) + tag)
    .replace(
      /<pageMargins[^>]*>/,
      `$&<pageSetup paperSize="9" orientation="${orientation}" fitToHeight="0"/>`,
    );
  return { head: strToU8(headXml), tail: strToU8(tailXml) };
}
