import * as fc from 'fast-check';
import { buildStudy, createTestId } from '@test/builders';
import { buildRevisedStudy } from '@test/revisedStudy';
import { appendRareStep } from '@test/timeBuilders';
import { LimitError } from '../limits';
import { getAllItems } from '../pagedList';
import { getActiveSteps, getCurrentRevision } from '../study/study';
import { putTimeEntry } from '../times/timeEdits';
import { matchStepNames } from './matchStepNames';
import {
  applyStepDrafts,
  assignStepToDraft,
  createStepDrafts,
  listStepConsequences,
  restoreStep,
} from './stepEdits';
import { createStepLines, updateStepLines } from './stepLines';

/** The step at index n has one time of n + 1 ms, which identifies it. */
function buildRevision(stepNames = ['A', 'B', 'C']) {
  return buildStudy({ stepNames, cyclesMs: [stepNames.map((_, index) => index + 1)] }).revisions[0];
}

function listStepTimes(revision) {
  const entries = getAllItems(revision.timeEntries).filter(({ deleted }) => !deleted);
  return getActiveSteps(revision).map(({ id, name }) => [
    name,
    entries.find(({ stepId }) => stepId === id)?.durationMs,
  ]);
}

/** `nameLists` holds the text's lines after each change. */
function matchEditedText(revision, nameLists) {
  const oldDrafts = createStepDrafts(revision);
  const lines = nameLists.reduce(
    (previousLines, names) => updateStepLines(previousLines, names.join('\n')),
    createStepLines(oldDrafts.map(({ name }) => name)),
  );
  return matchStepNames(oldDrafts, lines);
}

function listConsequences(revision, drafts) {
  return listStepConsequences({ revisions: [revision] }, revision, drafts);
}

function editAsText(oldNames, ...nameLists) {
  const revision = buildRevision(oldNames);
  const drafts = matchEditedText(revision, nameLists);
  return {
    durationsMs: listStepTimes(applyStepDrafts(revision, drafts, createTestId)).map(
      ([, durationMs]) => durationMs,
    ),
    needsConfirmation: listConsequences(revision, drafts).length > 0,
  };
}

function removeFirstStep(revision) {
  return applyStepDrafts(revision, createStepDrafts(revision).slice(1), createTestId);
}

describe('editing as text', () => {
  it.each([
    ['an inserted line', ['A', 'X', 'B', 'C'], [1, undefined, 2, 3]],
    ['a moved line', ['C', 'A', 'B'], [3, 1, 2]],
  ])('keeps the times without confirmation after %s', (_, names, durationsMs) => {
    expect(editAsText(['A', 'B', 'C'], names)).toEqual({ durationsMs, needsConfirmation: false });
  });

  it('needs no confirmation for unchanged duplicate names', () => {
    expect(editAsText(['A', 'A'], ['A', 'A']).needsConfirmation).toBe(false);
  });

  it.each([
    ['a line replaced in place', ['A', 'B', 'C'], ['A', 'X', 'C'], [1, 2, 3]],
    ['a removed line', ['A', 'B', 'C'], ['A', 'C'], [1, 3]],
    ['a line replaced elsewhere', ['A', 'B', 'C'], ['A', 'C', 'X'], [1, 3, undefined]],
    [
      'a rename beside an insertion',
      ['Pick', 'Press'],
      ['Pick', 'Oil', 'Press in'],
      [1, undefined, 2],
    ],
    ['a renamed and moved line', ['Check depth', 'Pack'], ['Pack', 'check depths'], [2, 1]],
    ['the first duplicate removed', ['Walk', 'A', 'Walk', 'B'], ['A', 'Walk', 'B'], [2, 3, 4]],
    ['a duplicate inserted', ['A', 'Walk', 'B'], ['Walk', 'A', 'Walk', 'B'], [undefined, 1, 2, 3]],
  ])('proposes a match for confirmation after %s', (_, oldNames, names, durationsMs) => {
    expect(editAsText(oldNames, names)).toEqual({ durationsMs, needsConfirmation: true });
  });

  it('proposes a rename when two names are typed over each other', () => {
    expect(editAsText(['A', 'B'], ['B', 'B'], ['B', 'A'])).toEqual({
      durationsMs: [1, 2],
      needsConfirmation: true,
    });
  });

  it('follows renumbered lines', () => {
    expect(editAsText(['S1', 'S2'], ['S1', 'S3'], ['S1', 'S2', 'S3'])).toEqual({
      durationsMs: [1, undefined, 2],
      needsConfirmation: true,
    });
  });

  it('needs no confirmation for a line that is cut and pasted', () => {
    expect(editAsText(['A', 'B'], ['', 'B'], ['B'], ['B', ''], ['B', 'A'])).toEqual({
      durationsMs: [2, 1],
      needsConfirmation: false,
    });
  });
});

describe('replacing the line of a step without times', () => {
  const stepNames = ['A', 'B'];

  it.each([
    ['a new study', buildStudy({ stepNames }), false],
    ['a step with a frequency', appendRareStep(buildStudy({ stepNames: ['A'] }), 'B'), true],
    ['a step of an earlier revision', buildRevisedStudy([[[1, 2]], []], { stepNames }), true],
  ])('needs confirmation only if something is inherited: %s', (_, study, needsConfirmation) => {
    const revision = getCurrentRevision(study);
    const drafts = matchEditedText(revision, [['A', 'X']]);

    expect(listStepConsequences(study, revision, drafts).length > 0).toBe(needsConfirmation);
  });
});

describe('assignStepToDraft', () => {
  const drafts = [
    { name: 'X', stepId: 'a', isInferred: true },
    { name: 'Y', stepId: 'b', isInferred: true },
  ];

  it('swaps two steps', () => {
    expect(assignStepToDraft(drafts, 'a', 1).map(({ stepId }) => stepId)).toEqual(['b', 'a']);
  });

  it('removes the step without a draftIndex', () => {
    const result = assignStepToDraft(drafts, 'a', undefined);

    expect(result.map(({ stepId }) => stepId)).toEqual([undefined, 'b']);
  });
});

describe('applyStepDrafts', () => {
  it('keeps the key of a renamed step', () => {
    const revision = buildRevision();
    const drafts = [{ stepId: revision.steps[1].id, name: 'X' }];

    expect(applyStepDrafts(revision, drafts, createTestId).steps[0].key).toBe(
      revision.steps[1].key,
    );
  });

  it('soft-deletes the times of a removed step', () => {
    const entries = getAllItems(removeFirstStep(buildRevision()).timeEntries);

    expect(entries.map(({ deleted }) => deleted)).toEqual([true, false, false]);
  });

  it('drops a removed step that no time refers to', () => {
    expect(removeFirstStep(buildStudy().revisions[0]).steps).toHaveLength(2);
  });

  it.each([
    ['drops the unfinished measurement of a removed step', 0, false],
    ['keeps the unfinished measurement of another step', 1, true],
  ])('%s', (_, stepIndex, isKept) => {
    const revision = buildRevision();
    const unfinishedMeasurement = { stepId: revision.steps[stepIndex].id };

    const result = removeFirstStep({ ...revision, unfinishedMeasurement });

    expect(result.unfinishedMeasurement).toBe(isKept ? unfinishedMeasurement : undefined);
  });

  it('refuses 201 steps', () => {
    const drafts = Array.from({ length: 201 }, () => ({ name: 'A' }));

    expect(() => applyStepDrafts(buildRevision(), drafts, createTestId)).toThrow(LimitError);
  });
});

it('restores a step with only the times that its removal deleted', () => {
  const [original] = buildStudy({ stepNames: ['A', 'B'], cyclesMs: [[1], [2]] }).revisions;
  const [firstEntry] = getAllItems(original.timeEntries);
  const revision = removeFirstStep(putTimeEntry(original, { ...firstEntry, deleted: true }));

  expect(listStepTimes(restoreStep(revision, firstEntry.stepId))).toEqual([
    ['B', undefined],
    ['A', 2],
  ]);
});

describe('any edit of steps', () => {
  const oldNamesArbitrary = fc.array(fc.constantFrom(...'ABCDEFGHIJKLMNOP'), {
    minLength: 1,
    maxLength: 7,
  });
  const operationsArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom('insert', 'insert', 'move', 'move', 'rename', 'remove', 'duplicate'),
      source: fc.nat(),
      target: fc.nat(),
    }),
    { maxLength: 4 },
  );

  /** Applies `operations` as a user would; each row knows which step the user takes it for. */
  function editRows(originalRows, operations) {
    const rows = [...originalRows];
    const duplications = [];
    operations.forEach((operation, operationIndex) => {
      const { type, source, target } = operation;
      const index = source % rows.length;
      const newName = `New ${operationIndex}`;
      if (type === 'insert') rows.splice(target % (rows.length + 1), 0, { name: newName });
      if (type === 'move') rows.splice(target % rows.length, 0, ...rows.splice(index, 1));
      if (type === 'rename') rows[index] = { ...rows[index], name: newName };
      if (type === 'remove' && rows.length > 1) rows.splice(index, 1);
      if (type === 'duplicate') duplications.push(operation);
    });
    // Copying a line and removing its original yields the text of a move, so copies come last.
    for (const { source, target } of duplications) {
      rows.splice(target % (rows.length + 1), 0, { name: rows[source % rows.length].name });
    }
    return rows;
  }

  function expectAnnouncedResult(revision, rows, drafts) {
    const consequences = listConsequences(revision, drafts);
    const stepTimes = listStepTimes(applyStepDrafts(revision, drafts, createTestId));
    expect(stepTimes.map(([name]) => name)).toEqual(rows.map(({ name }) => name));
    revision.steps.forEach((step, stepIndex) => {
      const actualIndex = stepTimes.findIndex(([, durationMs]) => durationMs === stepIndex + 1);
      const consequence = consequences.find((candidate) => candidate.step === step);
      if (consequence) expect(actualIndex).toBe(consequence.draftIndex ?? -1);
      else expect(rows[actualIndex]?.stepId).toBe(step.id);
    });
  }

  it('as text announces where the times go when lines are retyped with existing names', () => {
    const renamesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: 6 });
    const property = fc.property(oldNamesArbitrary, renamesArbitrary, (oldNames, renames) => {
      const revision = buildRevision(oldNames);
      const rows = createStepDrafts(revision);
      const nameLists = renames.map(([source, target]) => {
        rows[target % rows.length].name = oldNames[source % rows.length];
        return rows.map(({ name }) => name);
      });

      expectAnnouncedResult(revision, rows, matchEditedText(revision, nameLists));
    });

    fc.assert(property, { seed: 42, numRuns: 1000 });
  });

  it.each(['list', 'text'])('as a %s moves or deletes only times that it announces', (mode) => {
    let unconfirmedEditCount = 0;
    const property = fc.property(oldNamesArbitrary, operationsArbitrary, (oldNames, operations) => {
      const revision = buildRevision(oldNames);
      const oldDrafts = createStepDrafts(revision);
      const rows = editRows(oldDrafts, operations);
      const names = rows.map(({ name }) => name);
      fc.pre(mode === 'list' || names.join() !== oldNames.join());

      const drafts = mode === 'list' ? rows : matchEditedText(revision, [names]);
      if (listConsequences(revision, drafts).length === 0) unconfirmedEditCount += 1;
      expectAnnouncedResult(revision, rows, drafts);
    });

    fc.assert(property, { seed: 42, numRuns: 3000 });

    // Confirming every edit would satisfy the property without matching anything.
    expect(unconfirmedEditCount).toBeGreaterThan(300);
  });
});
