import { createTestId } from '@test/builders';
import {
  addMarks,
  buildVideoRevision,
  describeTimes,
  interruptAt,
  nameStep,
} from '@test/videoBuilders';
import { applyStepDrafts, createStepDrafts } from '../steps/stepEdits';
import { addTypedCycle } from '../times/timeEdits';
import { undoMark } from './undoMark';

test.each([
  ['the start', [], 500],
  ['a step', [0, 1000], 2000],
  ['the end of a cycle', [0, 1000, 2000], 3000],
  ['the first step of a cycle', [0, 1000, 2000, 3000], 4000],
  ['the start of an interruption', [0, 1000], interruptAt(1000)],
  ['the end of an interruption', [0, 1000, interruptAt(1500)], 2000],
  ['an interrupted step', [0, interruptAt(500), 1000], 2000],
  ['a step that was not performed', [0, 1000], { type: 'skipStep', atMs: 1500 }],
])('undoing %s restores the revision', (_, marks, lastMark) => {
  const revision = buildVideoRevision({ marks });
  expect(undoMark(addMarks(revision, lastMark))).toEqual(revision);
});

test.each([
  ['the first name', [], nameStep(0, 'Clamp')],
  ['a later name', [nameStep(0, 'Clamp')], nameStep(1000, 'Test')],
  ['closing the cycle', [nameStep(0, 'Clamp'), nameStep(1000, 'Test')], 2000],
])('while steps are named, undoing %s restores the revision', (_, marks, lastMark) => {
  const revision = buildVideoRevision({ stepNames: [], marks });
  expect(undoMark(addMarks(revision, lastMark))).toEqual(revision);
});

test('a time that was typed after the last mark stays', () => {
  const marked = buildVideoRevision({ stepNames: ['A'], marks: [0, 1000, 3000] });
  const times = [{ stepId: marked.steps[0].id, durationMs: 777 }];
  const revision = undoMark(addTypedCycle(marked, 'video', times, createTestId));
  expect(describeTimes(revision)).toEqual(['1 A 1000', '3 A 777']);
});

test('a step that was added in Edit Steps during the naming stays', () => {
  const named = buildVideoRevision({ stepNames: [], marks: [nameStep(0, 'Clamp')] });
  const drafts = [...createStepDrafts(named), { name: 'Test' }];
  const { steps } = undoMark(addMarks(applyStepDrafts(named, drafts, createTestId), 1000));
  expect(steps.map(({ name }) => name)).toEqual(['Clamp', 'Test']);
});
