import { calculateChartColumns } from './stationChartColumns';

const PHONE_CHART = { width: 324, tickLength: 2, valueLength: 5, labelScale: 1, fitsWidth: false };

describe('calculateChartColumns', () => {
  it('fits five stations on a phone', () => {
    expect(calculateChartColumns({ ...PHONE_CHART, barCount: 5 }).overflow).toBe('none');
  });

  it('scrolls 40 stations, each wide enough for a thumb', () => {
    const { overflow, slotWidth } = calculateChartColumns({ ...PHONE_CHART, barCount: 40 });
    expect(overflow).toBe('scroll');
    expect(slotWidth).toBeGreaterThanOrEqual(48);
  });

  it.each([254, 324, 614])('shows only whole bars of a scrolling chart %d wide', (width) => {
    const { axisWidth, slotWidth } = calculateChartColumns({ ...PHONE_CHART, width, barCount: 40 });
    const slotCount = (width - axisWidth) / slotWidth;
    expect(slotCount).toBeCloseTo(Math.round(slotCount));
  });

  it('numbers 40 stations that must fit the width', () => {
    const columns = calculateChartColumns({ ...PHONE_CHART, barCount: 40, fitsWidth: true });
    expect(columns).toMatchObject({ overflow: 'number', showsAllValues: false });
    expect(columns.axisWidth + 40 * columns.slotWidth).toBeCloseTo(324);
  });
});
