import clamp from 'lodash/clamp';
import max from 'lodash/max';
import { utils } from 'xlsx';
import { DECIMAL_COUNT_BY_UNIT, MS_PER_HOUR, MS_PER_UNIT } from '@/domain/numbers/units';
import type { Unit } from '@/domain/study/schema';
import { MISSING_VALUE } from '@/locales/formatText';
import type { CellStyleName, HighlightName } from './styleSheet';

export type Cell = {
  /** With a `formula`, this is its cached result. */
  value: string | number;
  formula?: string;
  style: CellStyleName;
  numberFormat?: string;
  linkedSheetName?: string;
};

export type Row = { cells: (Cell | undefined)[]; heightPt?: number };

export type Sheet = {
  name: string;
  /** In characters. */
  columnWidths: number[];
  rows: Row[];
  mergedRanges?: string[];
  /** Conditional formats. `condition` is written for the first cell of `range`. */
  highlights: { range: string; condition: string; name: HighlightName }[];
};

export const NUMBER_FORMATS = {
  integer: '0',
  decimal: '0.0',
  percent: '0.0%',
  general: 'General',
};

export const MISSING_VALUE_LITERAL = `"${MISSING_VALUE}"`;

const MAX_SHEET_NAME_LENGTH = 31;
const MAX_TEXT_COLUMN_WIDTH = 60;
const LINE_HEIGHT_PT = 13;
/** Excel's rows are at most 409 pt high. */
const MAX_LINE_COUNT = 31;
const HEADER = { lineLength: 14, minLineCount: 2 };

/** A spreadsheet holds a clock time as a fraction of a day. */
function getMsPerCellUnit(unit: Unit): number {
  return unit === 'mmss' ? 24 * MS_PER_HOUR : MS_PER_UNIT[unit];
}

export function getColumnName(columnIndex: number): string {
  return utils.encode_col(columnIndex);
}

export function quoteSheetName(sheetName: string): string {
  return `'${sheetName.replaceAll("'", "''")}'`;
}

/** The leading `sheetNumber` makes the name unique whatever its case, and never a reserved one. */
export function createSheetName(sheetNumber: number, name: string): string {
  // Besides what Excel forbids, '_' goes, because '_x0041_' would be read as an escape sequence.
  const safeName = name.replace(/[\\/?*[\]:_\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu, ' ').trim();
  return `${sheetNumber} ${safeName}`
    .slice(0, MAX_SHEET_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .replace(/[' ]+$/, '');
}

/** In characters. Text beyond the widest column is cut off on screen only. */
export function calculateColumnWidth(texts: readonly string[], minWidth: number): number {
  const longestLength = max(texts.map(({ length }) => length)) ?? 0;
  return clamp(longestLength + 3, minWidth, MAX_TEXT_COLUMN_WIDTH);
}

function calculateRowHeightPt(lineCount: number): number {
  return Math.min(MAX_LINE_COUNT, lineCount) * LINE_HEIGHT_PT + 5;
}

export function createTextCell(value: string, style: CellStyleName = 'label'): Cell {
  return { value, style };
}

export function createInputCell(value: number, numberFormat = NUMBER_FORMATS.general): Cell {
  return { value, numberFormat, style: 'input' };
}

export function createFormulaCell(
  formula: string,
  value: string | number | null | undefined,
  numberFormat: string,
  style: CellStyleName = 'figure',
): Cell {
  return { formula, value: value ?? MISSING_VALUE, numberFormat, style };
}

export type DurationCells = {
  msPerCellUnit: number;
  createInput: (durationMs: number) => Cell;
  createFormula: (formula: string, durationMs?: number | null, style?: CellStyleName) => Cell;
};

export function createDurationCells(unit: Unit): DurationCells {
  const msPerCellUnit = getMsPerCellUnit(unit);
  const decimals = '0'.repeat(DECIMAL_COUNT_BY_UNIT[unit]);
  const numberFormat = unit === 'mmss' ? `[mm]:ss.${decimals}` : `0.${decimals}`;
  return {
    msPerCellUnit,
    createInput: (durationMs) => createInputCell(durationMs / msPerCellUnit, numberFormat),
    createFormula(formula, durationMs, style) {
      const value = typeof durationMs === 'number' ? durationMs / msPerCellUnit : null;
      return createFormulaCell(formula, value, numberFormat, style);
    },
  };
}

export function createTitleRow(title: string): Row {
  return { cells: [createTextCell(title, 'title')], heightPt: 34 };
}

export function createNoteRow(note: string): Row {
  return { cells: [createTextCell(note, 'note')] };
}

/** For a merged range that is `width` characters wide: no spreadsheet fits such a row's height. */
export function createWrappedNoteRow(note: string, width: number): Row {
  const heightPt = calculateRowHeightPt(Math.max(1, Math.ceil(note.length / width)));
  return { cells: [createTextCell(note, 'wrappedNote')], heightPt };
}

export function createSectionRow(title: string): Row {
  return { cells: [createTextCell(title, 'section')], heightPt: 36 };
}

/** The first `textColumnCount` titles are aligned left, over columns of text. */
export function createHeaderRow(titles: readonly string[], textColumnCount = 1): Row {
  const cells = titles.map((title, index) =>
    createTextCell(title, index < textColumnCount ? 'textHeader' : 'figureHeader'),
  );
  const lineCount = max(titles.map(({ length }) => Math.ceil(length / HEADER.lineLength))) ?? 0;
  const heightPt = calculateRowHeightPt(Math.max(HEADER.minLineCount, lineCount));
  return { cells, heightPt };
}

export function createLabelledRow(label: string, ...cells: (Cell | undefined)[]): Row {
  const isResult = cells.some((cell) => cell?.style === 'result');
  return { cells: [createTextCell(label, isResult ? 'resultLabel' : 'label'), ...cells] };
}

/** Numbers `rowKeys` from 1, so that a formula can refer to a row before that row is built. */
export function numberRows<Key extends string>(rowKeys: readonly Key[]): Record<Key, number> {
  return Object.fromEntries(rowKeys.map((key, index) => [key, index + 1])) as Record<Key, number>;
}
