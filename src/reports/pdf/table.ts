import escape from 'lodash/escape';
import max from 'lodash/max';
import sum from 'lodash/sum';
import type { ReportTask } from '../reportTask';
import { createWrappedText } from './blocks';
import { CELL_PADDING, CONTENT, TEXT_STYLES } from './pageGeometry';
import type { Block, Fragment } from './paginate';
import { estimateWidthPx, FIGURE_WIDTH_EM } from './textMetrics';

/**
 * A figure column is as wide as its longest figure. The other columns share the remaining width by
 * their `weight`. The cells of a 'text' column wrap, and those of a 'bar' column hold HTML.
 */
export type Column =
  { title: string; kind?: 'figure' } | { title: string; kind: 'text' | 'bar'; weight?: number };

export type TableCell = string | { text: string; className: string };

export type TableRow = { cells: readonly TableCell[]; className?: 'total' | 'featured' };

const PADDING_PX = { x: 2 * CELL_PADDING.horizontalPx, y: 2 * CELL_PADDING.verticalPx };
const MAX_HEADER_LINE_COUNT = 3;
const MAX_HEADER_WORD_WIDTH_PX = 84;
const MIN_FIGURE_WIDTH_PX = 34;
/** The width that flexible columns have before figure columns take any extra space. */
const COMFORTABLE_FLEXIBLE_WIDTH_PX = 170;
const MAX_EXTRA_WIDTH_PX = 24;

export function getFigureWidthPx(characterCount: number): number {
  return (
    Math.ceil(characterCount * FIGURE_WIDTH_EM * TEXT_STYLES.caption.fontSizePx) + PADDING_PX.x
  );
}

function getText(cell: TableCell): string {
  return typeof cell === 'string' ? cell : cell.text;
}

function getWeight(column: Column): number {
  return column.kind === 'text' || column.kind === 'bar' ? (column.weight ?? 1) : 0;
}

function measureFigureColumn(
  title: string,
  rows: readonly TableRow[],
  columnIndex: number,
): number {
  let characterCount = 0;
  for (const { cells } of rows) {
    characterCount = Math.max(characterCount, getText(cells[columnIndex]).length);
  }
  const wordWidthsPx = title.split(' ').map((word) => estimateWidthPx(word, TEXT_STYLES.caption));
  const titleWidthPx = Math.min(MAX_HEADER_WORD_WIDTH_PX, Math.ceil(max(wordWidthsPx) ?? 0));
  return Math.max(
    MIN_FIGURE_WIDTH_PX,
    titleWidthPx + PADDING_PX.x,
    getFigureWidthPx(characterCount),
  );
}

function calculateColumnWidths(columns: readonly Column[], rows: readonly TableRow[]): number[] {
  const weights = columns.map(getWeight);
  const figureWidthsPx = columns.map(({ title }, index) =>
    weights[index] > 0 ? 0 : measureFigureColumn(title, rows, index),
  );
  const figureCount = weights.filter((weight) => weight === 0).length;
  const freeWidthPx = CONTENT.widthPx - sum(figureWidthsPx);
  const spareWidthPx = Math.max(0, freeWidthPx - sum(weights) * COMFORTABLE_FLEXIBLE_WIDTH_PX);
  const extraWidthPx = Math.min(MAX_EXTRA_WIDTH_PX, spareWidthPx / Math.max(1, figureCount));
  const widthPerWeightPx = (freeWidthPx - extraWidthPx * figureCount) / sum(weights);
  return weights.map((weight, index) =>
    Math.floor(weight > 0 ? weight * widthPerWeightPx : figureWidthsPx[index] + extraWidthPx),
  );
}

function formatHead(columns: readonly Column[], widthsPx: readonly number[]): Fragment {
  const titles = columns.map(({ title }, index) =>
    createWrappedText(
      title,
      widthsPx[index] - PADDING_PX.x,
      TEXT_STYLES.caption,
      MAX_HEADER_LINE_COUNT,
    ),
  );
  const heightPx = (max(titles.map((title) => title.heightPx)) ?? 0) + PADDING_PX.y;
  const cells = columns.map((column, index) => {
    const className = getWeight(column) > 0 ? ' class="text"' : '';
    return `<th${className} style="width:${widthsPx[index]}px">${titles[index].html}</th>`;
  });
  return {
    html: `<table style="width:${sum(widthsPx)}px"><tr style="height:${heightPx}px">${cells.join('')}</tr>`,
    heightPx,
  };
}

function formatRow(
  row: TableRow,
  columns: readonly Column[],
  widthsPx: readonly number[],
): Fragment {
  let contentHeightPx: number = TEXT_STYLES.cell.lineHeightPx;
  let html = '';
  row.cells.forEach((cell, index) => {
    const text = getText(cell);
    if (columns[index].kind === 'text') {
      const wrapped = createWrappedText(text, widthsPx[index] - PADDING_PX.x, TEXT_STYLES.cell);
      contentHeightPx = Math.max(contentHeightPx, wrapped.heightPx);
      html += `<td class="text">${wrapped.html}</td>`;
    } else {
      const className = typeof cell === 'string' ? '' : ` class="${cell.className}"`;
      html += `<td${className}>${columns[index].kind === 'bar' ? text : escape(text)}</td>`;
    }
  });
  const heightPx = contentHeightPx + PADDING_PX.y;
  const className = row.className ? ` class="${row.className}"` : '';
  return { html: `<tr${className} style="height:${heightPx}px">${html}</tr>`, heightPx };
}

/** Without `columnWidthsPx`, at least one column must be a 'text' or a 'bar' column. */
export async function createTable(
  columns: readonly Column[],
  rows: readonly TableRow[],
  task: ReportTask,
  columnWidthsPx = calculateColumnWidths(columns, rows),
): Promise<Block> {
  // The first column takes what rounding leaves, so that all tables end flush.
  const otherWidthsPx = columnWidthsPx.slice(1);
  const widthsPx = [CONTENT.widthPx - sum(otherWidthsPx), ...otherWidthsPx];
  return {
    head: formatHead(columns, widthsPx),
    rows: await task.mapItems(rows, (row) => formatRow(row, columns, widthsPx), 0),
    tailHtml: '</table>',
    spaceBeforePx: 8,
  };
}
