import * as fc from 'fast-check';
import { buildStudy, createTestId } from '@test/builders';
import { getAllItems } from '../pagedList';
import { applyStepDrafts, createStepDrafts, restoreStep } from '../steps/stepEdits';
import { timeEntrySchema } from '../study/schema';
import { getActiveSteps } from '../study/study';
import {
  addTypedCycle,
  addTypedTime,
  applyTimeChanges,
  convertToCellTime,
  convertToRareStepTime,
  putTimeEntry,
  setCycleDeleted,
} from './timeEdits';

function buildRevision(cyclesMs = [[1000, 2000, 3000]]) {
  return buildStudy({ cyclesMs }).revisions[0];
}

function getEntries(revision) {
  return getAllItems(revision.timeEntries);
}

function listUndeletedDurationsMs(revision) {
  return getEntries(revision).flatMap(({ deleted, durationMs }) => (deleted ? [] : [durationMs]));
}

function typeIntoCell(revision, { stepId, cycleId }, durationMs) {
  return addTypedTime(revision, 'time', { stepId, cycleId, durationMs }, createTestId);
}

describe('applyTimeChanges', () => {
  const [measuredEntry] = getEntries(buildRevision());

  it('keeps the measured duration through repeated corrections', () => {
    const correctedEntry = applyTimeChanges(measuredEntry, { durationMs: 1100 });

    expect(applyTimeChanges(correctedEntry, { durationMs: 1200 })).toMatchObject({
      durationMs: 1200,
      measuredDurationMs: 1000,
    });
  });

  it('removes the correction when the duration returns to the measured one', () => {
    const correctedEntry = applyTimeChanges(measuredEntry, { durationMs: 1100 });

    expect(applyTimeChanges(correctedEntry, { durationMs: 1000 })).toEqual(measuredEntry);
  });

  it('stores no measured duration for a typed time', () => {
    const entry = applyTimeChanges({ ...measuredEntry, isTyped: true }, { durationMs: 1100 });

    expect(entry.measuredDurationMs).toBeUndefined();
  });
});

describe('putTimeEntry', () => {
  it('deletes the typed replacement when the measured time is restored', () => {
    const revision = buildRevision();
    const [entry] = getEntries(revision);
    const replaced = typeIntoCell(putTimeEntry(revision, { ...entry, deleted: true }), entry, 1500);

    expect(listUndeletedDurationsMs(putTimeEntry(replaced, entry))).toEqual([1000, 2000, 3000]);
  });

  it('keeps a special time beside the value of the step that it interrupted', () => {
    const revision = buildRevision();
    const [entry] = getEntries(revision);
    const converted = putTimeEntry(revision, { ...entry, kind: 'special' });

    expect(listUndeletedDurationsMs(typeIntoCell(converted, entry, 1500))).toEqual([
      1000, 2000, 3000, 1500,
    ]);
  });

  it('keeps a time of a removed step deleted', () => {
    const revision = buildRevision();
    const [entry] = getEntries(revision);
    const edited = applyStepDrafts(revision, createStepDrafts(revision).slice(1), createTestId);

    expect(getEntries(putTimeEntry(edited, entry))[0].deleted).toBe(true);
  });
});

describe('convertToCellTime', () => {
  const original = buildRevision();
  const [entry] = getEntries(original);
  const specialEntry = { ...entry, kind: 'special', reason: 'waiting' };
  const revision = putTimeEntry(original, specialEntry);

  it('returns a special time to its free cell', () => {
    expect(convertToCellTime(revision, 'time', specialEntry)).toEqual(entry);
  });

  it('refuses a cell that holds a value', () => {
    expect(
      convertToCellTime(typeIntoCell(revision, entry, 1500), 'time', specialEntry),
    ).toBeUndefined();
  });
});

describe('addTypedTime', () => {
  it('replaces the skip mark of the cell', () => {
    const revision = buildRevision([['skipped', 2000, 3000]]);
    const filled = typeIntoCell(revision, getEntries(revision)[0], 1500);

    expect(listUndeletedDurationsMs(filled)).toEqual([2000, 3000, 1500]);
  });

  it('keeps every time of a step outside cycles', () => {
    const revision = buildRevision([]);
    const address = { stepId: revision.steps[0].id };

    const filled = typeIntoCell(typeIntoCell(revision, address, 60_000), address, 70_000);

    expect(listUndeletedDurationsMs(filled)).toEqual([60_000, 70_000]);
  });
});

describe('addTypedCycle', () => {
  it('adds the times, marked as typed, to one new cycle', () => {
    const revision = buildRevision();
    const times = revision.steps.slice(1).map(({ id }) => ({ stepId: id, durationMs: 500 }));

    const result = addTypedCycle(revision, 'time', times, createTestId);

    const cycleId = getAllItems(result.cycles)[1].id;
    expect(getEntries(result).slice(3)).toMatchObject(
      times.map((time) => ({ ...time, cycleId, kind: 'step', isTyped: true })),
    );
  });

  it('adds a lap to a stopwatch study', () => {
    const [revision] = buildStudy({ mode: 'simple', stepNames: ['Lap'] }).revisions;
    const times = [{ stepId: revision.steps[0].id, durationMs: 500 }];

    expect(getEntries(addTypedCycle(revision, 'simple', times, createTestId))[0].kind).toBe('lap');
  });
});

it('keeps the deletion of a time when its cycle is deleted and restored', () => {
  const original = buildRevision();
  const [entry] = getEntries(original);
  const revision = putTimeEntry(original, { ...entry, deleted: true });

  const deleted = setCycleDeleted(revision, entry.cycleId, true);

  expect(setCycleDeleted(deleted, entry.cycleId, false)).toEqual(revision);
});

describe('any sequence of edits', () => {
  const originalRevision = buildRevision([
    [1000, 'skipped', 3000],
    [1100, 2100, 3100],
  ]);
  const edits = {
    delete: (revision, entry) => putTimeEntry(revision, { ...entry, deleted: true }),
    restore: (revision, entry) =>
      putTimeEntry(revision, { ...entry, deleted: false, isDeletedWithStep: undefined }),
    undo: (revision, entry) =>
      putTimeEntry(
        revision,
        getEntries(originalRevision).find(({ id }) => id === entry.id) ?? entry,
      ),
    type: (revision, entry) => typeIntoCell(revision, entry, 1500),
    toSpecial: (revision, entry) => putTimeEntry(revision, { ...entry, kind: 'special' }),
    toStep: (revision, entry) => putTimeEntry(revision, { ...entry, kind: 'step' }),
    toRare: (revision, entry) => putTimeEntry(revision, convertToRareStepTime(entry, entry.stepId)),
    removeStep: (revision, entry) =>
      applyStepDrafts(
        revision,
        createStepDrafts(revision).filter(({ stepId }) => stepId !== entry.stepId),
        createTestId,
      ),
    restoreStep: (revision, entry) => restoreStep(revision, entry.stepId),
  };
  const editedRevisions = fc
    .array(fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat()), { size: 'medium' })
    .map((operations) =>
      operations.reduce((revision, [editName, entryIndex]) => {
        const entries = getEntries(revision);
        return edits[editName](revision, entries[entryIndex % entries.length]);
      }, originalRevision),
    );

  function assertForEditedRevisions(assertion) {
    fc.assert(fc.property(editedRevisions, assertion), { seed: 41, numRuns: 500 });
  }

  function listValues(revision) {
    return getEntries(revision).filter(({ deleted, kind }) => !deleted && kind !== 'special');
  }

  it('leaves at most one undeleted value in a cell', () => {
    assertForEditedRevisions((revision) => {
      const cellKeys = listValues(revision)
        .filter(({ cycleId }) => cycleId)
        .map(({ cycleId, stepId }) => `${cycleId} ${stepId}`);
      expect(new Set(cellKeys).size).toBe(cellKeys.length);
    });
  });

  it('leaves no undeleted value on a removed step', () => {
    assertForEditedRevisions((revision) => {
      const stepIds = getActiveSteps(revision).map(({ id }) => id);
      expect(listValues(revision).filter(({ stepId }) => !stepIds.includes(stepId))).toEqual([]);
    });
  });

  it('leaves entries that pass their schema', () => {
    assertForEditedRevisions((revision) => {
      expect(timeEntrySchema.array().safeParse(getEntries(revision)).error).toBeUndefined();
    });
  });
});
