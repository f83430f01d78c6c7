import { analyzeLine } from './analyzeLine';

function createStation(cycleS, parallelCount = 1, stops = []) {
  return { type: 'station', cycleMs: cycleS * 1000, parallelCount, stops };
}

function createBuffer(capacity, inS = 0, outS = 0, stops = []) {
  return { type: 'buffer', capacity, handlingInMs: inS * 1000, handlingOutMs: outS * 1000, stops };
}

function createConveyor(slotCount, transportS, stops = []) {
  return { type: 'conveyor', slotCount, transportMs: transportS * 1000, stops };
}

const PART_STOP = { trigger: 'everyParts', interval: 100, durationMs: 300_000 };
const HOURLY_STOP = { trigger: 'everyHours', interval: 2, durationMs: 360_000 };

describe('analyzeLine', () => {
  it('gives 40 s, 90 per hour and 77.1 % for 30 s, 45 s on two machines and 40 s', () => {
    const analysis = analyzeLine([createStation(30), createStation(45, 2), createStation(40)]);
    expect(analysis).toMatchObject({ bottleneckIndex: 2, lineCycleMs: 40_000, outputPerHour: 90 });
    expect(analysis.balanceRatio).toBeCloseTo(92.5 / 120, 12);
  });

  it.each([
    ['a part-count stop, one machine: 40 + 300 / 100', PART_STOP, 1, 43_000],
    ['a part-count stop, two machines: 20 + 300 / 100', PART_STOP, 2, 23_000],
    ['an hourly stop, one machine: 40 + 360 * 40 / 7200', HOURLY_STOP, 1, 42_000],
    ['an hourly stop, two machines: 20 + 360 * 40 / 7200', HOURLY_STOP, 2, 22_000],
  ])('adds %s', (_, stop, parallelCount, expectedMs) => {
    expect(analyzeLine([createStation(40, parallelCount, [stop])]).lineCycleMs).toBe(expectedMs);
  });

  it('adds up the shares of several stops', () => {
    const [station] = analyzeLine([createStation(40, 1, [PART_STOP, HOURLY_STOP])]).elements;
    expect(station).toMatchObject({ netTimeMs: 40_000, stopShareMs: 5_000 });
  });

  it('makes a conveyor that is slower than every station the bottleneck', () => {
    const analysis = analyzeLine([createStation(30), createConveyor(2, 100), createStation(40)]);
    expect(analysis).toMatchObject({ bottleneckIndex: 1, lineCycleMs: 50_000, outputPerHour: 72 });
  });

  it('counts only stations in the balance', () => {
    const analysis = analyzeLine([createStation(30), createConveyor(2, 100), createStation(40)]);
    expect(analysis.balanceRatio).toBe(0.7);
  });

  it("takes a conveyor's hourly stop share from its transport time per slot", () => {
    const elements = [createStation(1), createConveyor(2, 100, [HOURLY_STOP]), createStation(1)];
    expect(analyzeLine(elements).lineCycleMs).toBe(52_500);
  });

  it.each([
    [1, 12_000],
    [5, 8_000],
  ])('gives a buffer of capacity %d with 4 s in and 8 s out %d ms', (capacity, expectedMs) => {
    const elements = [createStation(1), createBuffer(capacity, 4, 8), createStation(1)];
    expect(analyzeLine(elements).lineCycleMs).toBe(expectedMs);
  });

  it('ignores the handling times and stops of a buffer of capacity 0', () => {
    const elements = [createStation(1), createBuffer(0, 50, 50, [PART_STOP]), createStation(2)];
    expect(analyzeLine(elements)).toMatchObject({ lineCycleMs: 2_000, leadTimeMs: 3_000 });
  });

  it('counts elements outside the stations in the lead time only', () => {
    const elements = [createConveyor(1, 100), createStation(30), createBuffer(1, 40, 20)];
    expect(analyzeLine(elements)).toMatchObject({ bottleneckIndex: 1, leadTimeMs: 190_000 });
  });

  describe('in a tie', () => {
    it('chooses the first station', () => {
      const elements = [createStation(10), createStation(80, 2), createStation(40)];
      expect(analyzeLine(elements).bottleneckIndex).toBe(1);
    });

    it('chooses a station over an earlier conveyor', () => {
      const elements = [createStation(10), createConveyor(2, 80), createStation(40)];
      expect(analyzeLine(elements).bottleneckIndex).toBe(2);
    });

    it('ignores floating-point error: 11 / 3 s equals 10 / 3 s + 1 / 3 s', () => {
      const stop = { trigger: 'everyParts', interval: 3, durationMs: 1_000 };
      const elements = [createStation(11, 3), createStation(10, 3, [stop])];
      expect(analyzeLine(elements).bottleneckIndex).toBe(0);
    });
  });

  describe('lead time', () => {
    it('is 30 + 45 + 40 + 20 * 40 s with a 20-place buffer before the bottleneck', () => {
      const elements = [
        createStation(30),
        createBuffer(20),
        createStation(45, 2),
        createStation(40),
      ];
      expect(analyzeLine(elements).leadTimeMs).toBe(915_000);
    });

    it('has no queue after the bottleneck', () => {
      const elements = [createStation(40), createBuffer(20, 2, 3), createStation(30)];
      expect(analyzeLine(elements).leadTimeMs).toBe(75_000);
    });

    it('subtracts handling and transport from the queue time', () => {
      const { leadTimeTerms } = analyzeLine([
        createStation(30),
        createBuffer(2, 2, 3),
        createConveyor(3, 30),
        createStation(40),
      ]);
      expect(leadTimeTerms).toEqual({
        stationMs: 70_000,
        handlingMs: 5_000,
        transportMs: 30_000,
        queueMs: 165_000,
      });
    });
  });

  it('refuses a line without a station', () => {
    expect(() => analyzeLine([createBuffer(1)])).toThrow('at least one station');
  });

  it('refuses a line cycle time of 0', () => {
    expect(() => analyzeLine([createStation(0)])).toThrow('lineCycleMs is 0');
  });
});
