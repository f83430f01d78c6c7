import clamp from 'lodash/clamp';
import { SIZE, SPACE } from '@/theme/metrics';
import { FIGURE_WIDTH_EM, TEXT_STYLES } from '@/theme/textStyles';

/** Beyond this text scale, a narrow phone would have no room left for a step's column. */
export const MAX_GRID_FONT_SCALE = 1.4;
export const OUTLIER_ICON_SIZE = 12;

const CHARACTER_WIDTH = TEXT_STYLES.figure.fontSize * FIGURE_WIDTH_EM;
const CELL_PADDING = OUTLIER_ICON_SIZE + SPACE.md;
const CYCLE_LABEL_WIDTH = 36;
const MIN_SUM_CHARACTER_COUNT = 5;

type GridContent = {
  width: number;
  fontScale: number;
  columnCount: number;
  /** The lengths, in characters, of the longest figure of each kind of column. */
  cycleLength: number;
  timeLength: number;
  sumLength: number;
};

export type GridLayout = {
  rowHeight: number;
  labelsHeight: number;
  cycleWidth: number;
  columnWidth: number;
  sumWidth: number;
  visibleColumnCount: number;
  /** The largest index of the first visible column: 0 if all columns fit. */
  maxFirstIndex: number;
};

/** Only whole columns are visible at rest, because a clipped figure reads as a different one. */
export function calculateGridLayout(content: GridContent): GridLayout {
  const { width, columnCount, cycleLength, timeLength, sumLength } = content;
  const scale = clamp(content.fontScale, 1, MAX_GRID_FONT_SCALE);
  const characterWidth = CHARACTER_WIDTH * scale;
  const cycleWidth = Math.max(
    CYCLE_LABEL_WIDTH * scale + SPACE.lg,
    cycleLength * characterWidth + SPACE.lg + 1,
  );
  const minSumWidth = Math.max(sumLength, MIN_SUM_CHARACTER_COUNT) * characterWidth + SPACE.xl;
  const minColumnWidth = timeLength * characterWidth + CELL_PADDING;
  const sharedWidth = width - cycleWidth - minSumWidth;
  const fittingCount = Math.floor(sharedWidth / minColumnWidth);
  const visibleColumnCount = Math.max(1, Math.min(fittingCount, columnCount));
  // The sum column takes an equal part of the width that is left over.
  const spareWidth = Math.max(0, sharedWidth - visibleColumnCount * minColumnWidth);
  const sumWidth = minSumWidth + spareWidth / (visibleColumnCount + 1);
  return {
    rowHeight: Math.round(SIZE.touchTarget + TEXT_STYLES.figure.lineHeight * (scale - 1)),
    labelsHeight: Math.round(2 * TEXT_STYLES.micro.lineHeight * scale + SPACE.lg),
    cycleWidth,
    columnWidth: (width - cycleWidth - sumWidth) / visibleColumnCount,
    sumWidth,
    visibleColumnCount,
    maxFirstIndex: Math.max(0, columnCount - visibleColumnCount),
  };
}
