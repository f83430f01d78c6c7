import { buildStudy, createTestId } from '@test/builders';
import { updateItems } from '../pagedList';
import { analyzeRevision } from './analyzeRevision';
import { appendTime } from './appendTime';

const OPTIONS = { method: 'mean', iqrFactor: 1.5, accuracyTargetPercent: 5 };
const RARE_STEP_FIELDS = { frequency: { occurrenceCount: 1, cycleCount: 10 } };

/** `stepFields` overrides the fields of the step at the same index. */
function buildRevision(cyclesMs, stepFields = []) {
  const stepNames = cyclesMs[0].map((_, stepIndex) => `Step ${stepIndex + 1}`);
  const [revision] = buildStudy({ stepNames, cyclesMs }).revisions;
  const steps = revision.steps.map((step, stepIndex) => ({ ...step, ...stepFields[stepIndex] }));
  return { ...revision, steps };
}

function analyzeWithDefaults(revision, options = {}) {
  return analyzeRevision(revision, { ...OPTIONS, ...options });
}

function markDeleted(list, predicate) {
  return updateItems(list, (item) => (predicate(item) ? { ...item, deleted: true } : item));
}

function appendEntry(revision, cycleIndex, fields) {
  const entry = { stepId: revision.steps[0].id, startMs: 0, ...fields };
  return appendTime(revision, cycleIndex, entry, createTestId);
}

describe('with an outlier in the first of two steps', () => {
  const revision = buildRevision([10, 10, 11, 10, 30].map((seconds) => [seconds * 1_000, 2_000]));

  test.each([
    ['mean', 16_200, 0],
    ['median', 12_000, 0],
    ['iqr', 12_250, 1],
  ])('the method %s gives %d ms and removes %d', (method, realCycleMs, removedCount) => {
    expect(analyzeWithDefaults(revision, { method })).toMatchObject({ realCycleMs, removedCount });
  });

  test('a larger IQR factor keeps the value', () => {
    expect(analyzeWithDefaults(revision, { method: 'iqr', iqrFactor: 19 }).removedCount).toBe(0);
  });

  test('the outlier is identified under the mean too', () => {
    const { outlierEntryIds, cycles } = analyzeWithDefaults(revision);
    expect([...outlierEntryIds]).toEqual([cycles[4].entries[0].id]);
  });

  test("a step's accuracy uses the values that the method keeps", () => {
    const { accuracy } = analyzeWithDefaults(revision, { method: 'iqr' }).steps[0];
    expect(accuracy.epsilonRatio).toBeCloseTo((3.182 * 0.5) / (10.25 * 2), 4);
  });

  test("the cycle's accuracy leaves out the cycle with the removed value", () => {
    const { cycleAccuracy } = analyzeWithDefaults(revision, { method: 'iqr' });
    expect(cycleAccuracy.epsilonRatio).toBeCloseTo((3.182 * 0.5) / (12.25 * 2), 4);
  });

  test('the cycle statistics include the cycle with the removed value', () => {
    expect(analyzeWithDefaults(revision, { method: 'iqr' }).cycleStatistics.maxMs).toBe(32_000);
  });

  test('equal inputs give the same reference', () => {
    expect(analyzeWithDefaults(revision)).toBe(analyzeWithDefaults(revision));
  });
});

describe('deleted data', () => {
  const revision = buildRevision([
    [1_000, 10_000],
    [3_000, 20_000],
  ]);

  test('a deleted cycle is left out', () => {
    const cycles = markDeleted(revision.cycles, ({ index }) => index === 1);
    expect(analyzeWithDefaults({ ...revision, cycles })).toMatchObject({
      cycleCount: 1,
      realCycleMs: 11_000,
    });
  });

  test('a deleted time is left out and makes its cycle incomplete', () => {
    const timeEntries = markDeleted(revision.timeEntries, (entry) => entry.durationMs === 3_000);
    expect(analyzeWithDefaults({ ...revision, timeEntries })).toMatchObject({
      cycleCount: 2,
      completeCycleCount: 1,
      realCycleMs: 16_000,
    });
  });

  test('a removed step is left out', () => {
    const steps = [{ ...revision.steps[0], deleted: true }, revision.steps[1]];
    expect(analyzeWithDefaults({ ...revision, steps })).toMatchObject({
      completeCycleCount: 2,
      realCycleMs: 15_000,
    });
  });
});

describe('missing and skipped times', () => {
  test('a revision without times has no real cycle time', () => {
    expect(analyzeWithDefaults(buildRevision([[null]]))).toMatchObject({
      realCycleMs: null,
      standardTime: null,
      cycleCount: 0,
    });
  });

  test('a step without times adds nothing and is named', () => {
    expect(analyzeWithDefaults(buildRevision([[4_000, null]]))).toMatchObject({
      realCycleMs: 4_000,
      stepsWithoutTimes: [{ name: 'Step 2' }],
      cycleStatistics: null,
    });
  });

  test('a 10 s step done in 2 of 10 cycles adds 2 s', () => {
    const cells = [10_000, 10_000, ...new Array(8).fill('skipped')];
    const revision = buildRevision(cells.map((cell) => [5_000, cell]));
    expect(analyzeWithDefaults(revision).realCycleMs).toBe(7_000);
  });

  test('a cycle with a skipped step is complete', () => {
    expect(analyzeWithDefaults(buildRevision([[5_000, 'skipped']])).completeCycleCount).toBe(1);
  });

  test('a cycle of skipped steps alone is not counted', () => {
    expect(analyzeWithDefaults(buildRevision([[5_000], ['skipped']])).cycleCount).toBe(1);
  });

  test('two times of one step do not make up for a missing step', () => {
    const entry = { kind: 'step', durationMs: 1_000 };
    const revision = appendEntry(buildRevision([[5_000, null]]), 0, entry);
    expect(analyzeWithDefaults(revision).completeCycleCount).toBe(0);
  });
});

describe('frequency', () => {
  test("it multiplies the step's value", () => {
    const revision = buildRevision([[5_000, 60_000]], [{}, RARE_STEP_FIELDS]);
    expect(analyzeWithDefaults(revision).realCycleMs).toBe(11_000);
  });

  test('a rare step stays out of the cycle sums', () => {
    const cyclesMs = [60_000, null].map((cell) => [5_000, cell]);
    const { cycleStatistics } = analyzeWithDefaults(
      buildRevision(cyclesMs, [{}, RARE_STEP_FIELDS]),
    );
    expect(cycleStatistics).toMatchObject({ sampleCount: 2, maxMs: 5_000 });
  });
});

describe('special times', () => {
  const entry = { kind: 'special', durationMs: 5_000 };

  test('they stay out of the cycle sum and the real cycle time', () => {
    const revision = appendEntry(buildRevision([[15_000]]), 0, entry);
    expect(analyzeWithDefaults(revision)).toMatchObject({
      realCycleMs: 15_000,
      cycles: [{ sumMs: 15_000 }],
    });
  });

  test('their share refers to step times and special times together', () => {
    const revision = appendEntry(buildRevision([[15_000]]), 0, entry);
    expect(analyzeWithDefaults(revision).specialTimes).toMatchObject({
      totalMs: 5_000,
      shareRatio: 0.25,
    });
  });

  test('a cycle of special times alone is not counted', () => {
    expect(analyzeWithDefaults(appendEntry(buildRevision([[15_000]]), 1, entry)).cycleCount).toBe(
      1,
    );
  });
});

describe('standard time', () => {
  test('34.2 s at 105 % with a 12 % allowance gives 35.91 s and 40.22 s', () => {
    const revision = buildRevision([[34_200]], [{ ratingPercent: 105 }]);
    expect(analyzeWithDefaults({ ...revision, allowancePercent: 12 }).standardTime).toMatchObject({
      basicTimeMs: expect.closeTo(35_910),
      timePerUnitMs: expect.closeTo(40_219.2),
    });
  });

  test('a machine step stays at 100 %', () => {
    const revision = buildRevision([[10_000]], [{ ratingPercent: 120, isMachine: true }]);
    expect(analyzeWithDefaults(revision).standardTime.basicTimeMs).toBe(10_000);
  });

  test('allowance and recovery add up before the division by parts per cycle', () => {
    const fields = { allowancePercent: 12, recoveryPercent: 8, partsPerCycle: 2 };
    expect(
      analyzeWithDefaults({ ...buildRevision([[10_000]]), ...fields }).standardTime,
    ).toMatchObject({
      timePerUnitMs: 6_000,
      partsPerHour: 600,
    });
  });

  test('the basic time is split by value class', () => {
    const stepFields = [{ valueClass: 'waste' }, { valueClass: 'waste' }];
    const { standardTime } = analyzeWithDefaults(
      buildRevision([[1_000, 2_000, 4_000]], stepFields),
    );
    expect(standardTime.basicTimeMsByValueClass).toEqual({
      valueAdding: 0,
      necessary: 0,
      waste: 3_000,
      unclassified: 4_000,
    });
  });
});
