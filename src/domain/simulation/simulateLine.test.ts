import cases from '@test/fixtures/simulationCases.json';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../numbers/units';
import { TaskCancelledError } from '../task';
import { simulateLine } from './simulateLine';

const buildStationModel = (cycleMs, fields) => ({
  type: 'station',
  cycleMs,
  parallelCount: 1,
  stops: [],
  ...fields,
});
const buildBufferModel = (capacity, fields) => ({
  type: 'buffer',
  capacity,
  handlingInMs: 0,
  handlingOutMs: 0,
  stops: [],
  ...fields,
});
const buildInput = (fields) => ({
  periodMs: MS_PER_HOUR,
  elements: [buildStationModel(30_000)],
  failures: [],
  ...fields,
});

test.each(cases.map((fixture, caseIndex) => ({ ...fixture, caseIndex })))(
  'reproduces fixture $caseIndex',
  async ({ input, expected }) => {
    expect(await simulateLine(input)).toMatchObject(expected);
  },
);

describe('a 30 min failure at 2 h, ahead of a buffer of 20', () => {
  const input = {
    periodMs: 8 * MS_PER_HOUR,
    elements: [
      buildStationModel(30_000),
      buildBufferModel(20),
      buildStationModel(45_000, { parallelCount: 2 }),
      buildStationModel(40_000),
    ],
    failures: [{ elementIndex: 0, startMs: 2 * MS_PER_HOUR, durationMs: 30 * MS_PER_MINUTE }],
  };

  test('loses 24 parts and saves 20', async () => {
    const expectedCounts = { goodPartCount: 694, lostPartCount: 24, savedPartCount: 20 };
    expect(await simulateLine(input)).toMatchObject(expectedCounts);
  });

  test('empties the buffer after 20 line cycles', async () => {
    // The 40 s station accepts a part at 75 s + n * 40 s; the 20th after 7,200 s is at 7,995 s.
    const [{ longestEmptyInterval }] = (await simulateLine(input)).fillLevels;
    expect(longestEmptyInterval.startMs).toBe(7_995_000);
  });
});

test('a part that leaves exactly at the end of the period is good', async () => {
  expect((await simulateLine(buildInput())).goodPartCount).toBe(120);
});

test('a failure is clipped at the end of the period', async () => {
  const failures = [
    { elementIndex: 0, startMs: 45 * MS_PER_MINUTE + 1, durationMs: 5 * MS_PER_HOUR },
  ];

  const result = await simulateLine(buildInput({ failures }));

  expect(result).toMatchObject({ goodPartCount: 90, stations: [{ failureMs: 899_999 }] });
});

test('buffers that never hold a part save nothing', async () => {
  const elements = [buildStationModel(30_000), buildBufferModel(5), buildStationModel(20_000)];
  const failures = [{ elementIndex: 0, startMs: 60_001, durationMs: MS_PER_MINUTE }];

  expect((await simulateLine(buildInput({ elements, failures }))).savedPartCount).toBe(0);
});

const createStops = (trigger, interval) => Array(20).fill({ trigger, interval, durationMs: 1 });

test.each([
  ['the shortest period', { periodMs: 1 }],
  ['the shortest cycle', { elements: [buildStationModel(100)] }],
  [
    'the longest cycle',
    { elements: [buildStationModel(24 * MS_PER_HOUR, { parallelCount: 100 })] },
  ],
  ['100 elements', { elements: Array(100).fill(buildStationModel(30_000)) }],
  [
    '10,000 places',
    { elements: [buildStationModel(1_000), buildBufferModel(10_000), buildStationModel(30_000)] },
  ],
  [
    '20 stops every minute',
    { elements: [buildStationModel(30_000, { stops: createStops('everyHours', 1 / 60) })] },
  ],
  [
    '100 failures at the end of the period',
    { failures: Array(100).fill({ elementIndex: 0, startMs: MS_PER_HOUR, durationMs: 1 }) },
  ],
])('accepts input at a limit: %s', async (_, fields) => {
  expect(await simulateLine(buildInput(fields))).toMatchObject({ lostPartCount: 0 });
});

test('a slow buffer saves a negative number of parts', async () => {
  const buffer = buildBufferModel(5, { handlingInMs: 60_000 });
  const elements = [buildStationModel(30_000), buffer, buildStationModel(30_000)];

  const result = await simulateLine(buildInput({ elements }));

  // Parts leave at 120 s + n * 60 s with the buffer, and at 60 s + n * 30 s without it.
  expect(result).toMatchObject({ goodPartCount: 59, savedPartCount: 59 - 119 });
});

describe('a long run', () => {
  const input = buildInput({ periodMs: 720 * MS_PER_HOUR, elements: [buildStationModel(2_000)] });

  test('reports progress that rises to 1', async () => {
    const ratios = [];

    await simulateLine(input, { onProgress: (ratio) => ratios.push(ratio) });

    expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
    expect(ratios.at(-1)).toBe(1);
  });

  test('rejects when it is cancelled midway', async () => {
    const controller = new AbortController();
    const slowInput = { ...input, elements: Array(100).fill(buildStationModel(100)) };

    const promise = simulateLine(slowInput, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(promise).rejects.toThrow(TaskCancelledError);
  });
});

test('rejects a signal that is already aborted', async () => {
  const promise = simulateLine(buildInput(), { signal: AbortSignal.abort() });
  await expect(promise).rejects.toThrow(TaskCancelledError);
});

const validFailure = { elementIndex: 0, startMs: 0, durationMs: 1 };
const buildStopElements = (trigger, interval) => [
  buildStationModel(1_000, { stops: [{ trigger, interval, durationMs: 1 }] }),
];

test.each([
  ['periodMs is 0', { periodMs: 0 }],
  ['periodMs is NaN', { periodMs: NaN }],
  ['periodMs is 2592000001', { periodMs: 720 * MS_PER_HOUR + 1 }],
  ['elements must contain at least one station', { elements: [buildBufferModel(1)] }],
  ['elements is an array of 101', { elements: Array(101).fill(buildStationModel(1_000)) }],
  ['elements[0].cycleMs is 0', { elements: [buildStationModel(0)] }],
  ['elements[0].cycleMs is 1000.5', { elements: [buildStationModel(1_000.5)] }],
  [
    'elements[0].parallelCount is 0',
    { elements: [buildStationModel(1_000, { parallelCount: 0 })] },
  ],
  ['elements[1].capacity is -1', { elements: [buildStationModel(1_000), buildBufferModel(-1)] }],
  ['elements[0].stops[0].interval is 0.01', { elements: buildStopElements('everyHours', 0.01) }],
  ['elements[0].stops[0].interval is 2.5', { elements: buildStopElements('everyParts', 2.5) }],
  ['failures is an array of 101', { failures: Array(101).fill(validFailure) }],
  ['failures[0].elementIndex is 1', { failures: [{ ...validFailure, elementIndex: 1 }] }],
  ['failures[0].startMs is 3600001', { failures: [{ ...validFailure, startMs: MS_PER_HOUR + 1 }] }],
  ['failures[0].durationMs is -1', { failures: [{ ...validFailure, durationMs: -1 }] }],
])('rejects invalid input: %s', async (expectedMessage, fields) => {
  await expect(simulateLine(buildInput(fields))).rejects.toThrow(expectedMessage);
});
