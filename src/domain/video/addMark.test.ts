import { createTestId } from '@test/builders';
import {
  addMarks,
  buildVideoRevision,
  describeTimes,
  editEntry,
  interruptAt,
  nameStep,
} from '@test/videoBuilders';
import { getAllItems } from '../pagedList';
import { applyStepDrafts, createStepDrafts } from '../steps/stepEdits';
import { addTypedCycle, addTypedTime, setCycleDeleted } from '../times/timeEdits';
import { getMarking } from './markingProgress';
import { MarkOrderError } from './marks';

test('steps wrap into cycles', () => {
  const revision = buildVideoRevision({ marks: [1000, 3000, 3500, 6000, 8040] });
  expect(describeTimes(revision)).toEqual(['1 A 2000', '1 B 500', '1 C 2500', '2 A 2040']);
});

test('an entry holds its positions in the video', () => {
  const { timeEntries } = buildVideoRevision({ marks: [1000, 3000] });
  expect(getAllItems(timeEntries)).toMatchObject([{ startMs: 1000, endMs: 3000 }]);
});

test('interruptions stay out of their step', () => {
  const marks = [0, interruptAt(1000), 4000, interruptAt(4500), 5000, 7000];
  expect(describeTimes(buildVideoRevision({ marks }))).toEqual([
    '1 special 3000',
    '1 special 500',
    '1 A 3500',
  ]);
});

test('an interruption can begin at the mark between two steps', () => {
  const revision = buildVideoRevision({ marks: [0, 1000, interruptAt(1000), 4000, 4500] });
  expect(describeTimes(revision)).toEqual(['1 A 1000', '1 special 3000', '1 B 500']);
});

test('the time of a step that was not performed goes to the next one', () => {
  const revision = buildVideoRevision({ marks: [0, 1000, { type: 'skipStep', atMs: 0 }, 3000] });
  expect(describeTimes(revision)).toEqual(['1 A 1000', '1 skipped 0', '1 C 2000']);
});

test.each([
  ['at the previous mark', [1000, 3000], 3000],
  ['before the previous mark', [1000, 3000], 2960],
  ['at the start', [1000], 1000],
  ['that ends an interruption at its start', [1000, interruptAt(2000)], 2000],
  ['that interrupts before the previous mark', [1000, 3000], interruptAt(2960)],
])('a mark %s is refused', (_, marks, mark) => {
  expect(() => addMarks(buildVideoRevision({ marks }), mark)).toThrow(MarkOrderError);
});

describe('without steps', () => {
  const buildNamedRevision = (...marks) =>
    buildVideoRevision({
      stepNames: [],
      marks: [nameStep(0, 'Clamp'), nameStep(1000, 'Test'), ...marks],
    });

  test('each mark of the first cycle asks for a name', () => {
    expect(getMarking(buildNamedRevision()).needsStepName).toBe(true);
  });

  test('a mark without a name closes the cycle', () => {
    const revision = buildNamedRevision(3000, 4100);
    expect(describeTimes(revision)).toEqual(['1 Clamp 1000', '1 Test 2000', '2 Clamp 1100']);
    expect(getMarking(revision).needsStepName).toBe(false);
  });
});

describe('after an edit in Study Detail', () => {
  test('a correction, a note and a deletion survive further marks', () => {
    const marked = buildVideoRevision({ marks: [0, 1000, 3000] });
    const corrected = editEntry(marked, 0, { durationMs: 900, note: 'Late' });
    const edited = editEntry(corrected, 1, { deleted: true });
    const revision = addMarks(edited, 3500);
    expect(getAllItems(revision.timeEntries).slice(0, 2)).toEqual(getAllItems(edited.timeEntries));
    expect(describeTimes(revision)).toEqual(['1 A 900', '1 C 500']);
  });

  test('a time that became an interruption does not shorten the running step', () => {
    const edited = editEntry(buildVideoRevision({ marks: [0, 1000] }), 0, { kind: 'special' });
    expect(describeTimes(addMarks(edited, 3000))).toEqual(['1 special 1000', '1 B 2000']);
  });

  test('a typed time in the running step’s cell is not replaced', () => {
    const marked = buildVideoRevision({ marks: [0, 1000] });
    const cycleId = getAllItems(marked.cycles)[0].id;
    const time = { cycleId, stepId: marked.steps[1].id, durationMs: 777 };
    const revision = addMarks(addTypedTime(marked, 'video', time, createTestId), 3000);
    expect(describeTimes(revision)).toEqual(['1 A 1000', '1 B 777', '2 B 2000']);
  });

  test('marking continues after a typed cycle', () => {
    const marked = buildVideoRevision({ stepNames: ['A'], marks: [0, 1000] });
    const times = [{ stepId: marked.steps[0].id, durationMs: 777 }];
    const revision = addMarks(addTypedCycle(marked, 'video', times, createTestId), 3000);
    expect(describeTimes(revision)).toEqual(['1 A 1000', '2 A 777', '3 A 2000']);
  });

  test('no time goes into a deleted cycle', () => {
    const marked = buildVideoRevision({ marks: [0, 1000] });
    const edited = setCycleDeleted(marked, getAllItems(marked.cycles)[0].id, true);
    expect(describeTimes(addMarks(edited, 3000))).toEqual(['2 B 2000']);
  });

  test('the step after a removed running step takes over', () => {
    const marked = buildVideoRevision({ marks: [0, 1000] });
    const drafts = createStepDrafts(marked).filter(({ name }) => name !== 'B');
    const revision = addMarks(applyStepDrafts(marked, drafts, createTestId), 3000);
    expect(describeTimes(revision)).toEqual(['1 A 1000', '1 C 2000']);
  });

  test.each([
    ['B', [0, 1000], ['1 C 500']],
    ['C', [0, 1000, 2000], ['1 B 1000', '2 A 500']],
  ])('the time of a removed running step %s fills no earlier gap', (stepName, marks, expected) => {
    const edited = editEntry(buildVideoRevision({ marks }), 0, { deleted: true });
    const drafts = createStepDrafts(edited).filter(({ name }) => name !== stepName);
    const revision = addMarks(applyStepDrafts(edited, drafts, createTestId), marks.at(-1) + 500);
    expect(describeTimes(revision)).toEqual(expected);
  });
});
