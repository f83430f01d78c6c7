import * as fc from 'fast-check';
import sum from 'lodash/sum';
import { analyzeLine } from './analyzeLine';

/** Few distinct values make ties frequent. Each divisor divides each time, so the reference is exact. */
const timeMs = fc.constantFrom(7_200, 14_400, 21_600, 43_200);
const handlingMs = fc.oneof(fc.constant(0), timeMs);
const count = fc.integer({ min: 1, max: 4 });
const stops = fc.array(
  fc.record({
    trigger: fc.constantFrom('everyHours', 'everyParts'),
    interval: count,
    durationMs: fc.constantFrom(72_000, 360_000),
  }),
  { maxLength: 2 },
);
const elementArbitrary = fc.oneof(
  fc.record({ type: fc.constant('station'), cycleMs: timeMs, parallelCount: count, stops }),
  fc.record({ type: fc.constant('conveyor'), transportMs: timeMs, slotCount: count, stops }),
  fc.record({
    type: fc.constant('buffer'),
    capacity: fc.integer({ min: 0, max: 4 }),
    handlingInMs: handlingMs,
    handlingOutMs: handlingMs,
    stops,
  }),
);
const lineArbitrary = fc
  .array(elementArbitrary, { minLength: 1, maxLength: 8 })
  .filter((elements) => elements.some(({ type }) => type === 'station'));

function getReferenceTerms(element) {
  if (element.type === 'station') {
    const { cycleMs, parallelCount } = element;
    return { cycleMs, netMs: cycleMs / parallelCount, ownMs: cycleMs, heldCount: 0 };
  }
  if (element.type === 'conveyor') {
    const cycleMs = element.transportMs / element.slotCount;
    return { cycleMs, netMs: cycleMs, ownMs: element.transportMs, heldCount: element.slotCount };
  }
  const { handlingInMs, handlingOutMs, capacity } = element;
  const ownMs = handlingInMs + handlingOutMs;
  const cycleMs = Math.max(handlingInMs, handlingOutMs, ownMs / capacity);
  return { cycleMs, netMs: cycleMs, ownMs, heldCount: capacity };
}

/** Follows docs/calculations/lines.md, and shares no code with `analyzeLine`. */
function analyzeByReference(elements) {
  const rows = elements
    .map((element, index) => ({ ...element, ...getReferenceTerms(element), index }))
    .filter(({ capacity }) => capacity !== 0);
  for (const row of rows) {
    row.effectiveMs = row.netMs;
    for (const { trigger, interval, durationMs } of row.stops) {
      const partCount = trigger === 'everyParts' ? interval : (interval * 3_600_000) / row.cycleMs;
      row.effectiveMs += Math.round(durationMs / partCount);
    }
  }
  const stations = rows.filter(({ type }) => type === 'station');
  const flow = rows.slice(rows.indexOf(stations[0]), rows.indexOf(stations.at(-1)) + 1);
  const lineCycleMs = Math.max(...flow.map(({ effectiveMs }) => effectiveMs));
  const bottleneck = [...stations, ...flow].find(({ effectiveMs }) => effectiveMs === lineCycleMs);
  const queueTimesMs = flow
    .filter(({ index }) => index < bottleneck.index)
    .map(({ heldCount, ownMs }) => Math.max(0, heldCount * lineCycleMs - ownMs));
  const balanceRatio = sum(stations.map((row) => row.effectiveMs)) / stations.length / lineCycleMs;
  return {
    bottleneckIndex: bottleneck.index,
    lineCycleMs: expect.closeTo(lineCycleMs, 6),
    outputPerHour: expect.closeTo(3_600_000 / lineCycleMs, 6),
    balanceRatio: expect.closeTo(balanceRatio, 9),
    leadTimeMs: expect.closeTo(sum(rows.map(({ ownMs }) => ownMs)) + sum(queueTimesMs), 6),
  };
}

test('analyzeLine agrees with a direct implementation of the formulas', () => {
  fc.assert(
    fc.property(lineArbitrary, (elements) => {
      expect(analyzeLine(elements)).toMatchObject(analyzeByReference(elements));
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
