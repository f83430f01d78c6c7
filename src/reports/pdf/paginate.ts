import sumBy from 'lodash/sumBy';
import { CONTENT } from './pageGeometry';

export type Fragment = { html: string; heightPx: number };

export type ContentsEntry = { anchorId: string; number: string; title: string; isChapter: boolean };

/** A block splits only between its `rows`, and repeats `head` and `tailHtml` on each page. */
export type Block = {
  head: Fragment;
  rows?: readonly Fragment[];
  tailHtml?: string;
  /** Left out at the top of a page. */
  spaceBeforePx: number;
  keepsWithNext?: boolean;
  /** Starts a new page, and names it and the following pages in their running header. */
  chapterTitle?: string;
  contentsEntry?: ContentsEntry;
};

export type Page = { chapterTitle: string; html: string };

export type Pagination = { pages: Page[]; entries: (ContentsEntry & { pageIndex: number })[] };

/** A block up to this height moves to the next page whole. */
const MAX_UNSPLIT_HEIGHT_PX = 260;
const MIN_LEADING_ROW_COUNT = 3;

/** The height of the rows that must follow the head on its page. */
function getLeadingHeightPx(rows: readonly Fragment[]): number {
  const totalHeightPx = sumBy(rows, 'heightPx');
  if (totalHeightPx <= MAX_UNSPLIT_HEIGHT_PX) return totalHeightPx;
  const leadingHeightPx = sumBy(rows.slice(0, MIN_LEADING_ROW_COUNT), 'heightPx');
  return leadingHeightPx <= MAX_UNSPLIT_HEIGHT_PX ? leadingHeightPx : rows[0].heightPx;
}

/** The height that must be free for the block, and for those that it keeps with, to start. */
function getRequiredHeightPx(blocks: readonly Block[], blockIndex: number): number {
  const { head, rows = [], spaceBeforePx, keepsWithNext } = blocks[blockIndex];
  const hasNext = keepsWithNext && blockIndex + 1 < blocks.length;
  const nextHeightPx = hasNext ? getRequiredHeightPx(blocks, blockIndex + 1) : 0;
  return spaceBeforePx + head.heightPx + getLeadingHeightPx(rows) + nextHeightPx;
}

/**
 * Gives each part of a block an absolute position, so that the web view breaks no page itself.
 * The first block must have a `chapterTitle`.
 */
export function paginateBlocks(blocks: readonly Block[]): Pagination {
  const pages: Page[] = [];
  const entries: Pagination['entries'] = [];
  let chapterTitle = '';
  let topPx = 0;

  function startPage(): void {
    pages.push({ chapterTitle, html: '' });
    topPx = 0;
  }

  /** Places the head and as many rows as fit, at least one. Returns the next row's index. */
  function layOutRows({ head, rows = [], tailHtml = '' }: Block, firstRowIndex: number): number {
    let { html, heightPx } = head;
    let rowIndex = firstRowIndex;
    for (; rowIndex < rows.length; rowIndex += 1) {
      const row = rows[rowIndex];
      // The last row, often a total, never stands alone on a page.
      const keptRowHeightPx = rowIndex === rows.length - 2 ? rows[rowIndex + 1].heightPx : 0;
      const bottomPx = topPx + heightPx + row.heightPx + keptRowHeightPx;
      if (rowIndex > firstRowIndex && bottomPx > CONTENT.heightPx) break;
      html += row.html;
      heightPx += row.heightPx;
    }
    pages[pages.length - 1].html +=
      `<div class="block" style="top:${topPx}px;height:${heightPx}px">${html}${tailHtml}</div>`;
    topPx += heightPx;
    return rowIndex;
  }

  blocks.forEach((block, blockIndex) => {
    chapterTitle = block.chapterTitle ?? chapterTitle;
    const isTooHigh = topPx + getRequiredHeightPx(blocks, blockIndex) > CONTENT.heightPx;
    if (block.chapterTitle !== undefined || (isTooHigh && topPx > 0)) startPage();
    if (topPx > 0) topPx += block.spaceBeforePx;
    if (block.contentsEntry) entries.push({ ...block.contentsEntry, pageIndex: pages.length - 1 });
    let rowIndex = layOutRows(block, 0);
    while (rowIndex < (block.rows?.length ?? 0)) {
      startPage();
      rowIndex = layOutRows(block, rowIndex);
    }
  });
  return { pages, entries };
}
