import { buildStudy } from '@test/builders';
import { compareRevisions } from './compareRevisions';

/** Each step's key is the first letter of its name. */
function buildRevision(stepNames, cyclesMs) {
  const [revision] = buildStudy({ stepNames, cyclesMs }).revisions;
  return { ...revision, steps: revision.steps.map((step) => ({ ...step, key: step.name[0] })) };
}

const oldRevision = buildRevision(['A', 'B'], [[10_000, 20_000]]);

function compareWith(stepNames, cyclesMs, method = 'mean') {
  return compareRevisions(oldRevision, buildRevision(stepNames, cyclesMs), {
    method,
    iqrFactor: 1.5,
  });
}

it('matches renamed and reordered steps by key', () => {
  expect(compareWith(['B2', 'A'], [[15_000, 11_000]]).steps).toMatchObject([
    { name: 'B2', oldName: 'B', oldMs: 20_000, newMs: 15_000, deltaMs: -5000, deltaRatio: -0.25 },
    { name: 'A', oldName: undefined, oldMs: 10_000, newMs: 11_000, deltaMs: 1000, deltaRatio: 0.1 },
  ]);
});

it('counts an added and a removed step with their whole time', () => {
  expect(compareWith(['A', 'C'], [[10_000, 5000]]).steps.slice(1)).toMatchObject([
    { name: 'C', status: 'added', oldMs: null, deltaMs: 5000, deltaRatio: null },
    { name: 'B', status: 'removed', newMs: null, deltaMs: -20_000, deltaRatio: -1 },
  ]);
});

it('compares the real cycle times by the chosen method', () => {
  const cyclesMs = [
    [9000, 15_000],
    [9000, 15_000],
    [9000, 90_000],
  ];

  expect(compareWith(['A', 'B'], cyclesMs, 'median').total).toEqual({
    oldMs: 30_000,
    newMs: 24_000,
    deltaMs: -6000,
    deltaRatio: -0.2,
  });
});

it('weights a step by how often it was performed', () => {
  const cyclesMs = [
    [10_000, 20_000],
    [10_000, 'skipped'],
  ];

  expect(compareWith(['A', 'B'], cyclesMs).steps[1].deltaMs).toBe(-10_000);
});

it('reports a step without times instead of a saving', () => {
  expect(compareWith(['A', 'B'], [[10_000, null]])).toMatchObject({
    steps: [{ deltaMs: 0 }, { status: 'kept', deltaMs: null }],
    hasUntimedSteps: true,
  });
});

it('has no total delta before the new revision is measured', () => {
  expect(compareWith(['A', 'B'], []).total.deltaMs).toBeNull();
});

it('counts a step that is no longer performed as a saving', () => {
  expect(compareWith(['A', 'B'], [[10_000, 'skipped']])).toMatchObject({
    steps: [{ deltaMs: 0 }, { newMs: 0, deltaMs: -20_000 }],
    hasUntimedSteps: false,
  });
});
