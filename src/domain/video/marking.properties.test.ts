import * as fc from 'fast-check';
import { createTestId } from '@test/builders';
import { addMarks, buildVideoRevision, editEntry, interruptAt } from '@test/videoBuilders';
import { getAllItems } from '../pagedList';
import { applyStepDrafts, createStepDrafts, restoreStep } from '../steps/stepEdits';
import { revisionHeaderSchema, timeEntrySchema } from '../study/schema';
import { getActiveSteps } from '../study/study';
import {
  addTypedCycle,
  addTypedTime,
  convertToCellTime,
  convertToRareStepTime,
  putTimeEntry,
  setCycleDeleted,
} from '../times/timeEdits';
import { getMarking } from './markingProgress';
import { listMarkedEntries, listMarks, MarkOrderError } from './marks';
import { moveMark } from './moveMark';
import { undoMark } from './undoMark';

const FRAME_MS = 40;

const pickItem = (items, seed) => items[seed % items.length];
const getNextPositionMs = (revision, seed) =>
  (listMarks(revision).at(-1) ?? 0) + (seed % 4) * 2 * FRAME_MS;

/** Applies `edit` to one of the items that `listItems` returns, if there is any. */
const onItem = (listItems, edit) => (revision, seed) => {
  const item = pickItem(listItems(revision), seed);
  return item === undefined ? revision : edit(revision, item, seed);
};
const listTimes = (revision) =>
  getAllItems(revision.timeEntries).filter(({ kind }) => kind !== 'skipped');
const listCycles = (revision) => getAllItems(revision.cycles);
const changeEntry = (revision, entry, changes) =>
  editEntry(revision, getAllItems(revision.timeEntries).indexOf(entry), changes);
const changeSteps = (change) => (revision, seed) =>
  applyStepDrafts(revision, change(createStepDrafts(revision), seed), createTestId);

function markStep(revision, seed) {
  const { needsStepName } = getMarking(revision);
  const newStepName = needsStepName && seed % 5 > 0 ? 'Named' : undefined;
  return addMarks(revision, { type: 'next', atMs: getNextPositionMs(revision, seed), newStepName });
}

const OPERATIONS = {
  markStep,
  interrupt: (revision, seed) => addMarks(revision, interruptAt(getNextPositionMs(revision, seed))),
  skipStep: (revision) => addMarks(revision, { type: 'skipStep', atMs: 0 }),
  undoMark: (revision) => (revision.video.cursor ? undoMark(revision) : revision),
  moveMark: onItem(listMarks, (revision, markMs, seed) =>
    moveMark(revision, markMs, Math.max(0, markMs + (seed < 500 ? FRAME_MS : -FRAME_MS))),
  ),
  toggleTime: onItem(listTimes, (revision, entry) =>
    changeEntry(revision, entry, { deleted: !entry.deleted }),
  ),
  correctTime: onItem(listTimes, (revision, entry) =>
    changeEntry(revision, entry, { durationMs: 120 }),
  ),
  convertToSpecialTime: onItem(listTimes, (revision, entry) =>
    changeEntry(revision, entry, { kind: 'special' }),
  ),
  convertToCellTime: onItem(listTimes, (revision, entry) =>
    putTimeEntry(revision, convertToCellTime(revision, 'video', entry) ?? entry),
  ),
  convertToRareStepTime: onItem(listTimes, (revision, entry) =>
    putTimeEntry(revision, convertToRareStepTime(entry, revision.steps[0].id)),
  ),
  typeTime: onItem(getActiveSteps, (revision, step, seed) => {
    const cycleId = listCycles(revision).at(-1)?.id;
    const time = { stepId: step.id, cycleId, durationMs: seed + 1 };
    return addTypedTime(revision, 'video', time, createTestId);
  }),
  typeCycle: onItem(getActiveSteps, (revision, step) =>
    addTypedCycle(revision, 'video', [{ stepId: step.id, durationMs: 7 }], createTestId),
  ),
  toggleCycle: onItem(listCycles, (revision, { id, deleted }) =>
    setCycleDeleted(revision, id, !deleted),
  ),
  addStep: changeSteps((drafts, seed) => drafts.toSpliced(seed % 4, 0, { name: 'Added' })),
  removeStep: changeSteps((drafts, seed) => drafts.toSpliced(seed % 4, 1)),
  reverseSteps: changeSteps((drafts) => drafts.toReversed()),
  restoreStep: onItem(
    ({ steps }) => steps,
    (revision, { id }) => restoreStep(revision, id),
  ),
};

function applyOperation(revision, [name, seed]) {
  try {
    return OPERATIONS[name](revision, seed);
  } catch (error) {
    if (error instanceof MarkOrderError) return revision;
    throw error;
  }
}

const operationNames = fc.oneof(
  fc.constantFrom('markStep', 'markStep', 'markStep', 'interrupt', 'undoMark'),
  fc.constantFrom(...Object.keys(OPERATIONS)),
);
const editedRevisions = fc
  .tuple(
    fc.constantFrom([], ['A', 'B', 'C']),
    fc.array(fc.tuple(operationNames, fc.nat(999)), { maxLength: 40, size: 'max' }),
  )
  .map(([stepNames, operations]) =>
    operations.reduce(applyOperation, buildVideoRevision({ stepNames })),
  );

function assertForEditedRevisions(assertion) {
  fc.assert(fc.property(editedRevisions, assertion), { numRuns: 300 });
}

describe('after any sequence of marks and edits', () => {
  test('every record would be accepted at the next launch', () => {
    assertForEditedRevisions((revision) => {
      revisionHeaderSchema.parse(revision);
      const cycleIds = [undefined, ...listCycles(revision).map(({ id }) => id)];
      const stepIds = revision.steps.map(({ id }) => id);
      for (const entry of getAllItems(revision.timeEntries)) {
        timeEntrySchema.parse(entry);
        expect(cycleIds).toContain(entry.cycleId);
        expect(stepIds).toContain(entry.stepId);
      }
    });
  });

  test('cycle indices ascend', () => {
    assertForEditedRevisions((revision) => {
      const indices = listCycles(revision).map(({ index }) => index);
      expect(indices).toEqual([...new Set(indices)].sort((first, second) => first - second));
    });
  });

  test('no cell holds two values', () => {
    assertForEditedRevisions((revision) => {
      const cells = getAllItems(revision.timeEntries)
        .filter(({ deleted, kind, cycleId }) => !deleted && kind !== 'special' && cycleId)
        .map(({ cycleId, stepId }) => `${cycleId}/${stepId}`);
      expect(new Set(cells).size).toBe(cells.length);
    });
  });

  test('a measured time is its span without the interruptions in it', () => {
    assertForEditedRevisions((revision) => {
      const entries = listMarkedEntries(revision);
      for (const entry of entries) {
        const interruptedMs = entries
          .filter(({ startMs, endMs }) => startMs >= entry.startMs && endMs < entry.endMs)
          .reduce((sumMs, { startMs, endMs }) => sumMs + endMs - startMs, 0);
        const expectedMs = entry.endMs - entry.startMs - interruptedMs;
        expect(entry.measuredDurationMs ?? entry.durationMs).toBe(expectedMs);
      }
    });
  });
});
