import { buildStudy, createTestId, TEST_CONTEXT } from '@test/builders';
import { applyStepDrafts, createStepDrafts } from '../steps/stepEdits';
import { getCurrentRevision, replaceRevision } from '../study/study';
import { addRevision, removeRevision } from './revisionEdits';

const study = buildStudy({ cyclesMs: [[1000, 2000, 3000]] });
const [firstRevision] = study.revisions;

function createNextRevision(changes) {
  const source = replaceRevision(study, { ...firstRevision, ...changes });
  return getCurrentRevision(addRevision(source, 'New fixture', TEST_CONTEXT));
}

describe('addRevision', () => {
  it('makes an empty revision 2 with the note the current one', () => {
    expect(createNextRevision()).toMatchObject({
      number: 2,
      note: 'New fixture',
      cycles: { itemCount: 0 },
      timeEntries: { itemCount: 0 },
    });
  });

  it('copies the steps with new IDs and the same keys', () => {
    expect(createNextRevision().steps).toEqual(
      firstRevision.steps.map((step) => ({ ...step, id: expect.not.stringContaining(step.id) })),
    );
  });

  it('omits removed steps', () => {
    const edited = applyStepDrafts(
      firstRevision,
      createStepDrafts(firstRevision).slice(1),
      createTestId,
    );

    expect(createNextRevision(edited).steps.map(({ name }) => name)).toEqual(['B', 'C']);
  });

  it('copies the allowances and the parts per cycle', () => {
    const values = { allowancePercent: 12, recoveryPercent: 3, partsPerCycle: 2 };

    expect(createNextRevision(values)).toMatchObject(values);
  });

  it('has no video', () => {
    const revision = createNextRevision({ video: { fileName: 'a.mp4', frameRate: 25 } });

    expect(revision.video).toBeUndefined();
  });
});

describe('removeRevision', () => {
  it('makes the newest remaining revision the current one', () => {
    const revisedStudy = addRevision(study, undefined, TEST_CONTEXT);

    expect(removeRevision(revisedStudy, revisedStudy.currentRevisionId)).toEqual(study);
  });

  it('refuses to remove the only revision', () => {
    expect(() => removeRevision(study, firstRevision.id)).toThrow('only revision');
  });
});
