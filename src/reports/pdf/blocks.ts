import escape from 'lodash/escape';
import min from 'lodash/min';
import type { LabelledText } from '../model/studyReport';
import { CONTENT, TEXT_STYLES, type TextStyle } from './pageGeometry';
import type { Block, ContentsEntry, Fragment } from './paginate';
import { estimateLineCount, FIGURE_WIDTH_EM } from './textMetrics';

export type KeyFigure = { label: string; value: string; unit?: string };

export type LegendItem = { markHtml: string; label: string };

const KEY_FIGURE = { heightPx: 76, paddingPx: 28, maxFontSizePx: 24, unitWidthPx: 24 };
const FACT_LABEL_WIDTH_PX = 130;
const MAX_LINE_COUNT = 40;

/** Text that wraps within `widthPx`. If it needs more lines than estimated, it ends in '…'. */
export function createWrappedText(
  text: string,
  widthPx: number,
  style: TextStyle,
  maxLineCount = MAX_LINE_COUNT,
): Fragment {
  const lineCount = Math.min(maxLineCount, estimateLineCount(text, widthPx, style));
  return {
    html: `<div class="wrap" style="-webkit-line-clamp:${lineCount}">${escape(text)}</div>`,
    heightPx: lineCount * style.lineHeightPx,
  };
}

/** `overline` stands above the title, as in 'Study 2'. */
export function createChapterHeading(
  title: string,
  overline: string,
  entry?: ContentsEntry,
): Block {
  const { html, heightPx } = createWrappedText(title, CONTENT.widthPx, TEXT_STYLES.title);
  const anchor = entry ? ` id="${entry.anchorId}"` : '';
  return {
    head: {
      html: `<div class="overline"${anchor}>${escape(overline)}</div><h1>${html}</h1>`,
      heightPx: heightPx + 18,
    },
    spaceBeforePx: 0,
    chapterTitle: title,
    contentsEntry: entry,
  };
}

export function createHeading(title: string, aside = '', entry?: ContentsEntry): Block {
  const anchor = entry ? ` id="${entry.anchorId}"` : '';
  const number = entry ? `<b>${entry.number}</b> ` : '';
  const html = `<h2${anchor}><span>${number}${escape(title)}</span><small>${escape(aside)}</small></h2>`;
  return {
    head: { html, heightPx: 26 },
    spaceBeforePx: 26,
    keepsWithNext: true,
    contentsEntry: entry,
  };
}

export function createParagraph(text: string, styleName: 'body' | 'caption' = 'body'): Block {
  const { html, heightPx } = createWrappedText(text, CONTENT.widthPx, TEXT_STYLES[styleName]);
  return { head: { html: `<div class="${styleName}">${html}</div>`, heightPx }, spaceBeforePx: 8 };
}

/** One row per label. A text with line breaks continues over further rows. */
export function createFactList(facts: readonly LabelledText[]): Block[] {
  const textWidthPx = CONTENT.widthPx - FACT_LABEL_WIDTH_PX;
  const rows = facts.flatMap(({ label, text }) =>
    text.split(/\s*\n\s*/).map((line, lineIndex) => {
      const value = createWrappedText(line, textWidthPx, TEXT_STYLES.body);
      const heightPx = value.heightPx + 2;
      const labelHtml = `<span style="width:${FACT_LABEL_WIDTH_PX}px">${lineIndex === 0 ? escape(label) : ''}</span>`;
      const html = `<div class="fact body" style="height:${heightPx}px">${labelHtml}${value.html}</div>`;
      return { html, heightPx };
    }),
  );
  return rows.length > 0 ? [{ head: { html: '', heightPx: 0 }, rows, spaceBeforePx: 12 }] : [];
}

/** A row of tiles whose figures shrink together until the longest fits. */
export function createKeyFigures(figures: readonly KeyFigure[], isFirstFeatured = true): Block {
  const tileWidthPx = CONTENT.widthPx / figures.length - KEY_FIGURE.paddingPx;
  const getFittingSizePx = ({ value, unit }: KeyFigure): number =>
    (tileWidthPx - (unit ? KEY_FIGURE.unitWidthPx : 0)) / (value.length * FIGURE_WIDTH_EM);
  const fontSizePx = Math.floor(
    min([KEY_FIGURE.maxFontSizePx, ...figures.map(getFittingSizePx)]) ?? 0,
  );
  const tiles = figures.map(({ label, value, unit = '' }, index) => {
    const className = isFirstFeatured && index === 0 ? 'tile featured' : 'tile';
    return `<div class="${className}"><label>${escape(label)}</label><div style="font-size:${fontSizePx}px">${escape(value)}<small>${escape(unit)}</small></div></div>`;
  });
  return {
    head: { html: `<div class="tiles">${tiles.join('')}</div>`, heightPx: KEY_FIGURE.heightPx },
    spaceBeforePx: 12,
  };
}

export function createLegend(items: readonly LegendItem[]): Block {
  const html = items.map(({ markHtml, label }) => `<span>${markHtml}${escape(label)}</span>`);
  return {
    head: { html: `<div class="legend caption">${html.join('')}</div>`, heightPx: 16 },
    spaceBeforePx: 6,
    keepsWithNext: true,
  };
}

/** A horizontal bar. Each `ratio` is a share of the available width. */
export function formatBar(segments: readonly { ratio: number; color: string }[]): string {
  const parts = segments.map(
    ({ ratio, color }) => `<i style="width:${(ratio * 100).toFixed(2)}%;background:${color}"></i>`,
  );
  return `<div class="bar">${parts.join('')}</div>`;
}
