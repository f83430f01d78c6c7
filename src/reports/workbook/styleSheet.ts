import escape from 'lodash/escape';
import { PRINT_COLORS } from '../printColors';

/** xlsx writes number formats but no fonts or fills, so this module writes xl/styles.xml. */

type CellStyle = {
  color?: string;
  fill?: string;
  sizePt?: number;
  isBold?: boolean;
  isUnderlined?: boolean;
  isRuled?: boolean;
  alignment?: string;
};

const { text, textMuted, paper, panel, rule, graphite, input } = PRINT_COLORS;
const LEFT = 'horizontal="left" vertical="center" indent="1"';
const RIGHT = 'horizontal="right" vertical="center"';
const HEADER = { color: paper, fill: graphite, isBold: true };

const CELL_STYLES = {
  title: { sizePt: 18, isBold: true, alignment: 'vertical="center"' },
  note: { color: textMuted },
  wrappedNote: { color: textMuted, alignment: 'vertical="top" wrapText="1"' },
  section: { sizePt: 12, isBold: true, color: PRINT_COLORS.accentText },
  link: { color: input, isUnderlined: true, isRuled: true, alignment: LEFT },
  textHeader: { ...HEADER, alignment: `${LEFT} wrapText="1"` },
  figureHeader: { ...HEADER, alignment: `${RIGHT} wrapText="1"` },
  label: { isRuled: true, alignment: LEFT },
  figure: { isRuled: true, alignment: RIGHT },
  mutedFigure: { color: textMuted, isRuled: true, alignment: RIGHT },
  input: { color: input, isRuled: true, alignment: RIGHT },
  resultLabel: { isBold: true, fill: panel, isRuled: true, alignment: LEFT },
  result: { isBold: true, fill: panel, isRuled: true, alignment: RIGHT },
} satisfies Record<string, CellStyle>;

const HIGHLIGHTS = {
  outlier: { color: PRINT_COLORS.warning, fill: PRINT_COLORS.warningFill },
  bottleneck: { color: PRINT_COLORS.accentText, fill: PRINT_COLORS.accentFill },
};

export type CellStyleName = keyof typeof CELL_STYLES;
export type HighlightName = keyof typeof HIGHLIGHTS;
export type CellFormat = { style: CellStyleName; numberFormat?: string };

const FIRST_CUSTOM_FORMAT_ID = 164;
/** The standard requires these two as the first fills. */
const RESERVED_FILLS = ['none', 'gray125'].map(
  (pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`,
);

function formatColor(tagName: string, hexColor: string): string {
  return `<${tagName} rgb="FF${hexColor.slice(1)}"/>`;
}

function formatList(tagName: string, items: readonly string[]): string {
  return `<${tagName} count="${items.length}">${items.join('')}</${tagName}>`;
}

function formatFont({ color = text, sizePt = 10, isBold, isUnderlined }: CellStyle): string {
  const emphasis = (isBold ? '<b/>' : '') + (isUnderlined ? '<u/>' : '');
  return `<font>${emphasis}<sz val="${sizePt}"/>${formatColor('color', color)}<name val="Arial"/></font>`;
}

function formatFill(hexColor: string): string {
  // A cell's solid fill reads fgColor, and a conditional format's reads bgColor.
  const colors = formatColor('fgColor', hexColor) + formatColor('bgColor', hexColor);
  return `<fill><patternFill patternType="solid">${colors}</patternFill></fill>`;
}

export function getHighlightIndex(name: HighlightName): number {
  return Object.keys(HIGHLIGHTS).indexOf(name);
}

/** A cell with the style index `n` gets `formats[n - 1]`; index 0 is the default style. */
export function buildStyleSheet(formats: readonly CellFormat[]): string {
  const styles: CellStyle[] = formats.map(({ style }) => CELL_STYLES[style]);
  const numberFormats = formats.map(
    ({ numberFormat = 'General' }, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escape(numberFormat)}"/>`,
  );
  const cellFormats = styles.map(({ fill, isRuled, alignment = '' }, index) => {
    const ids = `numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" fontId="${index + 1}" fillId="${fill ? RESERVED_FILLS.length + index : 0}" borderId="${isRuled ? 1 : 0}" xfId="0"`;
    const flags =
      'applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"';
    return `<xf ${ids} ${flags}><alignment ${alignment}/></xf>`;
  });
  const highlights = Object.values(HIGHLIGHTS).map(
    ({ color, fill }) =>
      `<dxf><font><b/>${formatColor('color', color)}</font>${formatFill(fill)}</dxf>`,
  );
  const defaultIds = 'numFmtId="0" fontId="0" fillId="0" borderId="0"';
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>',
    '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
    formatList('numFmts', numberFormats),
    formatList('fonts', [{}, ...styles].map(formatFont)),
    formatList('fills', [...RESERVED_FILLS, ...styles.map(({ fill = paper }) => formatFill(fill))]),
    formatList('borders', [
      '<border/>',
      `<border><left/><right/><top/><bottom style="thin">${formatColor('color', rule)}</bottom></border>`,
    ]),
    formatList('cellStyleXfs', [`<xf ${defaultIds}/>`]),
    formatList('cellXfs', [`<xf ${defaultIds} xfId="0"/>`, ...cellFormats]),
    formatList('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    formatList('dxfs', highlights),
    '</styleSheet>',
  ].join('');
}
