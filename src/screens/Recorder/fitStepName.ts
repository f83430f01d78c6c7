import maxBy from 'lodash/maxBy';

/** Oswald's mean advance width with some margin, and its least safe line height. */
const CHARACTER_WIDTH_RATIO = 0.47;
const LINE_HEIGHT_RATIO = 1.32;
const MIN_FONT_SIZE = 22;
/** A name on two lines is set a little smaller, which leaves room for the last times. */
const TWO_LINE_SIZE_RATIO = 0.8;

type StepNameFit = { fontSize: number; lineHeight: number; height: number };

/** The longer line when `name` breaks at the space nearest to its middle. */
function getLongerLineLength(name: string): number {
  let shortestLength = name.length;
  for (let index = name.indexOf(' '); index !== -1; index = name.indexOf(' ', index + 1)) {
    shortestLength = Math.min(shortestLength, Math.max(index, name.length - index - 1));
  }
  return shortestLength;
}

/** The largest size, up to `maxFontSize`, at which `name` fits `width` on one or two lines. */
export function fitStepName(name: string, width: number, maxFontSize: number): StepNameFit {
  const getFittingSize = (length: number): number =>
    Math.floor(width / (length * CHARACTER_WIDTH_RATIO));
  const oneLineSize = Math.min(maxFontSize, getFittingSize(name.length));
  const twoLineSize = Math.min(
    maxFontSize * TWO_LINE_SIZE_RATIO,
    getFittingSize(getLongerLineLength(name)),
  );
  const fontSize = Math.max(oneLineSize, twoLineSize, MIN_FONT_SIZE);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIO);
  return { fontSize, lineHeight, height: fontSize === oneLineSize ? lineHeight : 2 * lineHeight };
}

/** The height that holds each of `names`, so that the clock stays in place from step to step. */
export function getStepNameHeight(
  names: readonly string[],
  width: number,
  maxFontSize: number,
): number {
  const fits = names.map((name) => fitStepName(name, width, maxFontSize));
  return maxBy(fits, 'height')?.height ?? 0;
}
