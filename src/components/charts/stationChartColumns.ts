import clamp from 'lodash/clamp';

const DIGIT_WIDTH = 6.7;
const LABEL_MARGIN = 6;
const MIN_NAMED_SLOT_WIDTH = 46;
/** Once the chart scrolls anyway, its names get more room. */
const SCROLLING_EXTRA_WIDTH = 14;

type ColumnInput = {
  width: number;
  barCount: number;
  /** The lengths of the longest tick label and of the longest value label. */
  tickLength: number;
  valueLength: number;
  labelScale: number;
  fitsWidth: boolean;
};

type ChartColumns = {
  axisWidth: number;
  slotWidth: number;
  /** These slots fill the plot exactly, so that a scrolled chart can rest without a cut label. */
  visibleCount: number;
  /** How the chart copes with more bars than fit with their names. */
  overflow: 'none' | 'scroll' | 'number';
  showsAllValues: boolean;
  /** With 'number', every n-th bar shows its number. */
  numberInterval: number;
};

export function calculateChartColumns(input: ColumnInput): ChartColumns {
  const { width, barCount, tickLength, valueLength, labelScale, fitsWidth } = input;
  const getLabelWidth = (length: number): number =>
    length * DIGIT_WIDTH * labelScale + LABEL_MARGIN;
  const axisWidth = getLabelWidth(tickLength);
  const plotWidth = width - axisWidth;
  const namedWidth = Math.max(MIN_NAMED_SLOT_WIDTH * labelScale, getLabelWidth(valueLength));
  const overflowMode = fitsWidth ? 'number' : 'scroll';
  const maxNamedCount = Math.max(1, Math.floor(plotWidth / namedWidth));
  const overflow = barCount > maxNamedCount ? overflowMode : 'none';
  const visibleCount =
    overflow === 'scroll'
      ? clamp(Math.round(plotWidth / (namedWidth + SCROLLING_EXTRA_WIDTH)), 1, maxNamedCount)
      : barCount;
  const slotWidth = plotWidth / visibleCount;
  return {
    axisWidth,
    slotWidth,
    visibleCount,
    overflow,
    showsAllValues: slotWidth >= getLabelWidth(valueLength),
    numberInterval: slotWidth < getLabelWidth(2) ? 5 : 1,
  };
}
