import type { PrintFonts } from '@/services/printing';
import { PRINT_COLORS as COLORS } from '../printColors';
import { CELL_PADDING, CONTENT, PAGE, TEXT_STYLES, type TextStyle } from './pageGeometry';

/** The system's fonts supply the scripts that the embedded ones lack. */
const FAMILIES = {
  title: 'ReportTitle, ReportText, sans-serif',
  text: 'ReportText, sans-serif',
  figure: 'ReportFigure, monospace',
};

/** The web view prints without waiting for fonts, and `swap` never leaves text invisible. */
function formatFontFace(family: string, weight: number, base64: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

function formatFont(
  { fontSizePx, lineHeightPx }: TextStyle,
  family = FAMILIES.text,
  weight = 400,
): string {
  return `font: ${weight} ${fontSizePx}px/${lineHeightPx}px ${family};`;
}

const FIGURE_FONT = formatFont(
  { ...TEXT_STYLES.cell, fontSizePx: TEXT_STYLES.caption.fontSizePx },
  FAMILIES.figure,
);
const SIDE_MARGINS = `left: ${PAGE.marginPx}px; width: ${CONTENT.widthPx}px;`;
const ELLIPSIS = 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis;';

const PAGE_RULES = `
@page { size: 595pt 842pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${PAGE.widthPx}px; color: ${COLORS.text}; ${formatFont(TEXT_STYLES.body)} }
.page { position: relative; height: ${PAGE.heightPx}px; overflow: hidden; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
header, footer { position: absolute; ${SIDE_MARGINS} display: flex; justify-content: space-between; color: ${COLORS.textMuted}; ${formatFont(TEXT_STYLES.caption)} }
header { top: 36px; padding-bottom: 8px; border-bottom: 1px solid ${COLORS.rule}; }
header span { max-width: 48%; ${ELLIPSIS} }
footer { bottom: 28px; }
footer b { color: ${COLORS.text}; font: 600 12px/14px ${FAMILIES.title}; letter-spacing: 1px; text-transform: uppercase; }
main { position: absolute; top: ${PAGE.contentTopPx}px; ${SIDE_MARGINS} }
.block { position: absolute; width: 100%; }
.wrap { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: break-word; }
img, svg { display: block; }
svg { ${FIGURE_FONT} fill: ${COLORS.textMuted}; }`;

const TEXT_RULES = `
.overline { color: ${COLORS.accentText}; font: 600 10px/18px ${FAMILIES.text}; letter-spacing: 1.5px; text-transform: uppercase; }
h1 { ${formatFont(TEXT_STYLES.title, FAMILIES.title, 600)} }
h2 { display: flex; justify-content: space-between; align-items: baseline; font: 600 17px/26px ${FAMILIES.title}; white-space: nowrap; }
h2 b { margin-right: 4px; color: ${COLORS.accentText}; font-weight: 600; }
h2 small, .caption { color: ${COLORS.textMuted}; ${formatFont(TEXT_STYLES.caption)} }
.fact { display: flex; }
.fact span { flex: none; color: ${COLORS.textMuted}; }
.fact .wrap, .entry .wrap { flex: 1; min-width: 0; }
.fact .wrap { align-self: flex-start; }
.tiles { display: flex; height: 72px; border-radius: 8px; overflow: hidden; background: ${COLORS.panel}; }
.tile { flex: 1; min-width: 0; padding: 12px 14px; }
.tile + .tile { border-left: 2px solid ${COLORS.paper}; }
.tile.featured { background: ${COLORS.graphite}; color: ${COLORS.onGraphite}; }
.tile label { display: block; color: ${COLORS.textMuted}; ${formatFont(TEXT_STYLES.cell)} ${ELLIPSIS} }
.tile.featured label, .tile.featured small { color: ${COLORS.onGraphiteMuted}; }
.tile div { font-family: ${FAMILIES.figure}; line-height: 34px; white-space: nowrap; }
.tile small { margin-left: 4px; color: ${COLORS.textMuted}; font-size: 11px; }
.legend { display: flex; white-space: nowrap; }
.legend span { margin-right: 12px; }
.legend i { display: inline-block; width: 8px; height: 8px; margin-right: 5px; border-radius: 2px; }
.legend i.outlier { border: 1.5px solid ${COLORS.warning}; border-radius: 50%; background: ${COLORS.warningFill}; }
.legend tt { margin-right: 3px; padding: 0 2px; color: ${COLORS.text}; font-family: ${FAMILIES.figure}; }
.entry { display: flex; align-items: center; color: ${COLORS.text}; text-decoration: none; ${formatFont(TEXT_STYLES.contents)} }
.entry b, .entry span { flex: none; width: 50px; font-family: ${FAMILIES.figure}; font-weight: 400; }
.entry b { color: ${COLORS.textMuted}; }
.entry span { text-align: right; }
.entry.chapter { border-top: 1px solid ${COLORS.rule}; font-weight: 600; }
.entry.chapter b { color: ${COLORS.accentText}; }`;

const TABLE_RULES = `
table { table-layout: fixed; border-spacing: 0; }
th, td { padding: 0 ${CELL_PADDING.horizontalPx}px; text-align: right; }
th { padding-bottom: 3px; border-bottom: 1px solid ${COLORS.text}; vertical-align: bottom; color: ${COLORS.textMuted}; ${formatFont(TEXT_STYLES.caption, FAMILIES.text, 600)} }
td { border-bottom: 1px solid ${COLORS.rule}; white-space: nowrap; ${FIGURE_FONT} }
.text { text-align: left; }
td.text { white-space: normal; ${formatFont(TEXT_STYLES.cell)} }
.total td, td.sum { background: ${COLORS.panel}; }
.featured td { background: ${COLORS.accentFill}; color: ${COLORS.accentText}; }
.total td.text, .featured td.text { font-weight: 600; }
td.index, td.skipped { color: ${COLORS.textMuted}; }
td.outlier, td.removed, tt.outlier, tt.removed { background: ${COLORS.warningFill}; color: ${COLORS.warning}; }
td.corrected, td.typed, tt.corrected, tt.typed { color: ${COLORS.input}; }
td.deleted, tt.deleted { color: ${COLORS.textMuted}; text-decoration: line-through; }
td.faster { color: ${COLORS.success}; }
td.slower { color: ${COLORS.failure}; }
.bar { display: flex; height: 9px; margin-left: 8px; }`;

const COVER_INSET_PX = 24;
const COVER_PADDING_PX = PAGE.marginPx - COVER_INSET_PX;

const COVER_RULES = `
.banner { position: relative; height: 700px; margin: ${COVER_INSET_PX}px; padding: 80px ${COVER_PADDING_PX}px 0; border-radius: 20px; background: ${COLORS.graphite}; color: ${COLORS.onGraphite}; }
.banner .overline { color: ${COLORS.accent}; font-size: 14px; line-height: 28px; letter-spacing: 3px; }
.banner h1 { line-height: 1.45; -webkit-line-clamp: 8; }
.skyline { position: absolute; bottom: 0; left: ${COVER_PADDING_PX}px; right: ${COVER_PADDING_PX}px; height: 260px; display: flex; justify-content: space-between; align-items: flex-end; border-top: 1px dashed ${COLORS.onGraphiteMuted}; }
.skyline i { border-radius: 8px 8px 0 0; background: ${COLORS.graphiteBar}; }
.skyline .bottleneck { background: ${COLORS.accent}; }
.summary { padding: 36px ${PAGE.marginPx}px 0; }
.summary h2 { display: block; margin-bottom: 24px; font-size: 28px; line-height: 40px; ${ELLIPSIS} }`;

export function buildStyles(fonts: PrintFonts): string {
  return [
    formatFontFace('ReportTitle', 600, fonts.title),
    formatFontFace('ReportText', 400, fonts.text),
    formatFontFace('ReportText', 600, fonts.textBold),
    formatFontFace('ReportFigure', 400, fonts.figure),
    PAGE_RULES,
    TEXT_RULES,
    TABLE_RULES,
    COVER_RULES,
  ].join('\n');
}
