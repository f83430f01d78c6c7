/**
 * All lengths are CSS pixels. Android lays an A4 page out 793 px wide. iOS starts narrower and
 * shrinks the page to fit a wider document, so a fixed width gives the same layout on both.
 * The height leaves a few of A4's 1122 px spare, or rounding would add blank pages.
 */
export const PAGE = { widthPx: 793, heightPx: 1112, marginPx: 60, contentTopPx: 84 } as const;

export const CONTENT = { widthPx: PAGE.widthPx - 2 * PAGE.marginPx, heightPx: 956 } as const;

/** Every line box has a fixed height, so no web view's font metrics can move a page break. */
export const TEXT_STYLES = {
  title: { fontSizePx: 28, lineHeightPx: 38 },
  contents: { fontSizePx: 13, lineHeightPx: 18 },
  body: { fontSizePx: 12, lineHeightPx: 18 },
  cell: { fontSizePx: 11, lineHeightPx: 15 },
  caption: { fontSizePx: 10, lineHeightPx: 14 },
} as const;

export type TextStyle = { fontSizePx: number; lineHeightPx: number };

export const CELL_PADDING = { horizontalPx: 5, verticalPx: 4 } as const;
