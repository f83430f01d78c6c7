import { buildStudy, createTestId } from '@test/builders';
import { getAllItems } from '../pagedList';
import { applyStepDrafts, createStepDrafts } from '../steps/stepEdits';
import { createStep } from '../study/study';
import { addTypedTime, putTimeEntry, setCycleDeleted } from './timeEdits';
import { getGridCell, getTimeGrid, listSpecialTimes, listTimesOutsideCycles } from './timeGrid';

const [revision] = buildStudy({
  stepNames: ['A', 'B'],
  cyclesMs: [
    [1000, 2000],
    [1100, null],
  ],
}).revisions;
const [firstEntry, , lastEntry] = getAllItems(revision.timeEntries);

function listCycleIndexes(grid) {
  return grid.rows.map(({ cycle }) => cycle.index);
}

it('sums each cycle and tells whether it is complete', () => {
  expect(getTimeGrid(revision, false).rows).toMatchObject([
    { sumMs: 3000, isComplete: true },
    { sumMs: 1100, isComplete: false },
  ]);
});

it('lists a deleted cycle only with includesDeleted', () => {
  const edited = setCycleDeleted(revision, firstEntry.cycleId, true);

  expect(listCycleIndexes(getTimeGrid(edited, false))).toEqual([1]);
  expect(listCycleIndexes(getTimeGrid(edited, true))).toEqual([0, 1]);
});

it('omits a cycle whose only time is deleted', () => {
  const edited = putTimeEntry(revision, { ...lastEntry, deleted: true });

  expect(listCycleIndexes(getTimeGrid(edited, false))).toEqual([0]);
});

it('lists a removed step only with includesDeleted', () => {
  const edited = applyStepDrafts(revision, createStepDrafts(revision).slice(1), createTestId);

  expect(getTimeGrid(edited, false).steps.map(({ name }) => name)).toEqual(['B']);
  expect(getTimeGrid(edited, true).steps.map(({ name }) => name)).toEqual(['B', 'A']);
});

it('counts a deleted cycle once, whatever it holds', () => {
  const edited = putTimeEntry(revision, { ...firstEntry, deleted: true });

  expect(getTimeGrid(setCycleDeleted(edited, firstEntry.cycleId, true), false).deletedCount).toBe(
    1,
  );
});

it('shows the replacement in a cell and keeps the replaced time reachable', () => {
  const { stepId, cycleId } = firstEntry;
  const edited = addTypedTime(
    revision,
    'time',
    { stepId, cycleId, durationMs: 1500 },
    createTestId,
  );

  expect(getGridCell(getTimeGrid(edited, true).rows[0], edited.steps[0], true)).toMatchObject({
    entry: { durationMs: 1500 },
    otherDeletedEntries: [{ durationMs: 1000 }],
  });
});

it('gives a rare step a column only if it has times within cycles', () => {
  const frequency = { occurrenceCount: 1, cycleCount: 10 };
  const steps = [...revision.steps, createStep('C', createTestId)].map((step) => ({
    ...step,
    frequency,
  }));

  expect(getTimeGrid({ ...revision, steps }, false).steps.map(({ name }) => name)).toEqual([
    'A',
    'B',
  ]);
});

it('lists a time without a cycle outside the grid', () => {
  const entry = { ...firstEntry, cycleId: undefined };

  expect(listTimesOutsideCycles(putTimeEntry(revision, entry))).toEqual([
    { step: revision.steps[0], entries: [entry] },
  ]);
});

it('omits the special times of a deleted cycle', () => {
  const edited = [firstEntry, lastEntry].reduce(
    (result, entry) => putTimeEntry(result, { ...entry, kind: 'special' }),
    setCycleDeleted(revision, firstEntry.cycleId, true),
  );

  expect(listSpecialTimes(edited)).toMatchObject([
    { entry: { id: lastEntry.id }, cycle: { index: 1 } },
  ]);
});
