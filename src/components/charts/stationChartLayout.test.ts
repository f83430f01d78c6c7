import { calculateBarLayout, calculateChartScale } from './stationChartLayout';

function buildBar(...durationsS) {
  const segments = durationsS.map((durationS) => ({ kind: 'step', durationMs: durationS * 1000 }));
  const effectiveTimeMs = segments.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0);
  return { effectiveTimeMs, segments };
}

function calculateLayout(bars, taktS, msPerUnit = 1000) {
  const scale = calculateChartScale({ bars, taktMs: taktS * 1000, msPerUnit }, 200);
  return { ...scale, bars: bars.map((bar) => calculateBarLayout(bar, scale, 50)) };
}

describe('the layout of a station chart', () => {
  it('makes bar heights proportional to the effective time, with the takt at the top', () => {
    const layout = calculateLayout([buildBar(10, 15), buildBar(40)], 50);
    expect(layout.bars.map(({ height }) => height)).toEqual([100, 160]);
    expect(layout.taktY).toBe(0);
  });

  it("ends the last segment at the bar's top", () => {
    const [bar] = calculateLayout([buildBar(10, 15)], 50).bars;
    expect(bar.segments.map(({ y }) => y)).toEqual([160, 100]);
  });

  it('draws a missed takt through the bars', () => {
    expect(calculateLayout([buildBar(40)], 30).taktY).toBe(50);
  });

  it('keeps the bars at full height when the takt is far above them', () => {
    const layout = calculateLayout([buildBar(40)], 28_800);
    expect(layout.taktY).toBeUndefined();
    expect(layout.bars[0].height).toBe(200);
  });

  it.each([
    ['seconds', 1000, [0, 10, 20, 30, 40]],
    ['HM', 600, [0, 20, 40, 60]],
    ['TMU', 36, [0, 500, 1000]],
  ])('chooses round ticks for 45 s in %s', (_, msPerUnit, expectedValues) => {
    const { ticks } = calculateLayout([buildBar(45)], 45, msPerUnit);
    expect(ticks.map(({ value }) => value)).toEqual(expectedValues);
  });

  it('gives no segment a negative height', () => {
    const [bar] = calculateLayout([buildBar(100, 0.01, 0)], 100).bars;
    expect(bar.segments.every(({ height }) => height >= 0)).toBe(true);
  });
});
