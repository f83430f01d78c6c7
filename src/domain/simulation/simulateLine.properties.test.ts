import * as fc from 'fast-check';
import chunk from 'lodash/chunk';
import cases from '@test/fixtures/simulationCases.json';
import { simulateByTicks } from '@test/referenceSimulator';
import { analyzeLine } from '../line/analyzeLine';
import { BUCKET_COUNT } from './schema';
import { simulateLine } from './simulateLine';

// A coarse tick and small ranges make ties, overlaps and zero times the usual case.
const TICK_MS = 20_000;
const SEED = 20270111;

const generateTicksMs = (min, max) => fc.integer({ min, max }).map((ticks) => ticks * TICK_MS);

const stopArbitrary = fc.oneof(
  fc.record({
    trigger: fc.constant('everyHours'),
    interval: generateTicksMs(3, 40).map((intervalMs) => intervalMs / 3_600_000),
    durationMs: generateTicksMs(0, 6),
  }),
  fc.record({
    trigger: fc.constant('everyParts'),
    interval: fc.integer({ min: 1, max: 8 }),
    durationMs: generateTicksMs(0, 6),
  }),
);

function generateElements(stops) {
  const station = fc.record({
    type: fc.constant('station'),
    cycleMs: generateTicksMs(1, 7),
    parallelCount: fc.integer({ min: 1, max: 4 }),
    stops,
  });
  const buffer = fc.record({
    type: fc.constant('buffer'),
    capacity: fc.integer({ min: 0, max: 6 }),
    handlingInMs: generateTicksMs(0, 2),
    handlingOutMs: generateTicksMs(0, 2),
    stops,
  });
  const conveyor = fc.record({
    type: fc.constant('conveyor'),
    slotCount: fc.integer({ min: 1, max: 5 }),
    transportMs: fc.oneof(fc.constant(0), generateTicksMs(1, 8)),
    stops,
  });
  return fc
    .array(fc.oneof(station, buffer, conveyor), { minLength: 1, maxLength: 9 })
    .filter((elements) => elements.some(({ type }) => type === 'station'));
}

function generateInput(periodMsArbitrary) {
  const stops = fc.oneof(fc.constant([]), fc.array(stopArbitrary, { maxLength: 3 }));
  return fc.tuple(periodMsArbitrary, generateElements(stops)).chain(([periodMs, elements]) => {
    const failure = fc.record({
      elementIndex: fc.nat(elements.length - 1),
      startMs: generateTicksMs(0, periodMs / TICK_MS),
      durationMs: generateTicksMs(1, 50),
    });
    return fc
      .array(failure, { maxLength: 5 })
      .map((failures) => ({ periodMs, elements, failures }));
  });
}

const anyInput = generateInput(generateTicksMs(1, 200));
const TICKS_PER_BUCKET = 2;
const bucketAlignedInput = generateInput(fc.constant(BUCKET_COUNT * TICKS_PER_BUCKET * TICK_MS));

function assertProperty(arbitrary, numRuns, check) {
  return fc.assert(fc.asyncProperty(arbitrary, check), { seed: SEED, numRuns });
}

test('the reference simulator reproduces the fixtures of one hour', () => {
  const shortCases = cases.filter(({ input }) => input.periodMs === 3_600_000);

  const results = shortCases.map(({ input }) => simulateByTicks(input, 1_000).result);

  expect(results).toEqual(shortCases.map(({ expected }) => expected));
});

test('counts and station times equal those of the reference simulator', () =>
  assertProperty(anyInput, 1_500, async (input) => {
    expect(await simulateLine(input)).toMatchObject(simulateByTicks(input, TICK_MS).result);
  }));

test('both output curves equal those of the reference simulator', () =>
  assertProperty(bucketAlignedInput, 100, async (input) => {
    const selectBucketEnds = (counts) =>
      chunk(counts.slice(1), TICKS_PER_BUCKET).map((bucket) => bucket.at(-1));
    const reference = simulateByTicks(input, TICK_MS);

    expect(await simulateLine(input)).toMatchObject({
      outputPartCounts: selectBucketEnds(reference.outputByTick),
      noFailureOutputPartCounts: selectBucketEnds(reference.noFailureOutputByTick),
    });
  }));

test('fill level ranges equal those of the reference simulator', () =>
  assertProperty(bucketAlignedInput, 200, async (input) => {
    const expectedLevels = simulateByTicks(input, TICK_MS).levelsByTick.map(
      ({ elementIndex, levels }) => ({
        elementIndex,
        minPartCounts: chunk(levels, TICKS_PER_BUCKET).map((bucket) => Math.min(...bucket)),
        maxPartCounts: chunk(levels, TICKS_PER_BUCKET).map((bucket) => Math.max(...bucket)),
      }),
    );

    expect((await simulateLine(input)).fillLevels).toMatchObject(expectedLevels);
  }));

test('the longest empty interval equals that of the reference simulator', () =>
  assertProperty(anyInput, 200, async (input) => {
    const expectedIntervals = simulateByTicks(input, TICK_MS).levelsByTick.map(({ levels }) => {
      const emptyRuns = [...levels.join('').matchAll(/(?<=[1-9])0+/g)];
      const [longest] = emptyRuns.sort((first, second) => second[0].length - first[0].length);
      return (
        longest && { startMs: longest.index * TICK_MS, durationMs: longest[0].length * TICK_MS }
      );
    });

    const { fillLevels } = await simulateLine(input);

    expect(fillLevels.map((levels) => levels.longestEmptyInterval)).toEqual(expectedIntervals);
  }));

test("a station's five times add up to parallelCount * periodMs", () =>
  assertProperty(anyInput, 200, async (input) => {
    for (const { elementIndex, ...times } of (await simulateLine(input)).stations) {
      const totalMs = Object.values(times).reduce((sumMs, timeMs) => sumMs + Math.abs(timeMs), 0);
      expect(totalMs).toBe(input.elements[elementIndex].parallelCount * input.periodMs);
    }
  }));

test('a long run without stops or failures converges to the output of analyzeLine', () =>
  assertProperty(generateElements(fc.constant([])), 60, async (elements) => {
    const periodHours = 200;

    const result = await simulateLine({
      periodMs: periodHours * 3_600_000,
      elements,
      failures: [],
    });

    const ratio = result.goodPartCount / (analyzeLine(elements).outputPerHour * periodHours);
    expect(ratio).toBeCloseTo(1, 2);
  }));

test('the same input gives the same result', () =>
  assertProperty(anyInput, 100, async (input) => {
    expect(await simulateLine(input)).toEqual(await simulateLine(input));
  }));
