import { buildStudy } from '@test/builders';
import { applyFrequencies, isFrequencyAllowed, proposeFrequencies } from './frequencies';
import { summarizeRevision } from './summarizeRevision';

const buildRevision = (cyclesMs) => buildStudy({ mode: 'steptimer', cyclesMs }).revisions[0];
const UNEQUAL_CYCLES_MS = [[1_000, 9_000], [1_000], [1_000]];

test('equal counts need no frequencies', () => {
  expect(proposeFrequencies(buildRevision([[1_000, 2_000]]))).toBeNull();
});

test('a step timed once in three cycles gets the frequency 1 in 3', () => {
  const revision = buildRevision(UNEQUAL_CYCLES_MS);
  const { steps } = applyFrequencies(revision, proposeFrequencies(revision));
  expect(steps.map(({ frequency }) => frequency)).toEqual([
    { occurrenceCount: 1, cycleCount: 1 },
    { occurrenceCount: 1, cycleCount: 3 },
    { occurrenceCount: 1, cycleCount: 1 },
  ]);
});

test('applied frequencies are not proposed again', () => {
  const revision = buildRevision(UNEQUAL_CYCLES_MS);
  expect(proposeFrequencies(applyFrequencies(revision, proposeFrequencies(revision)))).toBeNull();
});

test('a step that is marked as not performed is not reduced twice', () => {
  const revision = buildRevision([[1_000, 9_000], [1_000, 'skipped'], [1_000]]);
  const result = applyFrequencies(revision, proposeFrequencies(revision));
  const { realCycleMs } = summarizeRevision(result, { method: 'mean', iqrFactor: 1.5 });
  expect(realCycleMs).toBeCloseTo(1_000 + 9_000 / 3);
});

describe('making the first step rare', () => {
  const frequency = { occurrenceCount: 1, cycleCount: 2 };

  test.each([
    [['A', 'B'], true],
    [['A'], false],
  ])('among the steps %j is allowed: %s', (stepNames, expectedIsAllowed) => {
    const [revision] = buildStudy({ stepNames }).revisions;
    const changedStep = { ...revision.steps[0], frequency };
    expect(isFrequencyAllowed(revision, changedStep)).toBe(expectedIsAllowed);
  });
});
