import type { TextStyle } from './pageGeometry';

/** Every glyph of IBM Plex Mono is this wide. */
export const FIGURE_WIDTH_EM = 0.6;

/** Rounded up from Archivo SemiBold, so that an estimate errs towards a spare line. */
function getCharacterWidthEm(character: string): number {
  if (character > '\u07FF' || 'MWmw@%&'.includes(character)) return 1;
  if (" .,:;'!|()fijlrtI".includes(character)) return 0.36;
  return character === character.toLowerCase() ? 0.6 : 0.76;
}

export function estimateWidthPx(text: string, { fontSizePx }: TextStyle): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSizePx;
}

/** Wraps at spaces, and within a word that is wider than `widthPx`. */
export function estimateLineCount(text: string, widthPx: number, style: TextStyle): number {
  if (text.length * style.fontSizePx <= widthPx) return 1;
  const spaceWidthPx = estimateWidthPx(' ', style);
  const brokenLineWidthPx = widthPx - style.fontSizePx;
  let lineCount = 1;
  let usedWidthPx = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    let wordWidthPx = estimateWidthPx(word, style);
    if (usedWidthPx > 0 && usedWidthPx + wordWidthPx > widthPx) {
      lineCount += 1;
      usedWidthPx = 0;
    }
    for (; wordWidthPx > widthPx; wordWidthPx -= brokenLineWidthPx) lineCount += 1;
    usedWidthPx += wordWidthPx + spaceWidthPx;
  }
  return lineCount;
}
