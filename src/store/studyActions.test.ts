import { appendTime } from '@/domain/study/appendTime';
import { buildDatabase, buildStudy, createTestId } from '@test/builders';
import { launchStores } from '@test/launchStores';
import { flushDatabase, getDatabase, useDatabaseStore } from './databaseStore';
import { launchApp } from './launch';
import {
  addStopwatchStudy,
  duplicateStudy,
  removeUnusedStopwatch,
  renameStudy,
} from './studyActions';
import { updateRevision } from './studyUpdates';

function launchWithStudies(...studies) {
  return launchStores(buildDatabase({ studies }));
}

describe('duplicateStudy', () => {
  test('copies the active steps with their settings and new IDs', async () => {
    const study = buildStudy();
    const [firstStep, secondStep] = study.revisions[0].steps;
    firstStep.ratingPercent = 110;
    secondStep.deleted = true;
    await launchWithStudies(study);
    const { steps } = duplicateStudy(study.id).revisions[0];
    expect(steps).toMatchObject([{ name: 'A', ratingPercent: 110 }, { name: 'C' }]);
    expect(steps[0].id).not.toBe(firstStep.id);
  });

  test('makes the copy of a sample the user’s own', async () => {
    const study = buildStudy({ isSample: true });
    await launchWithStudies(study);
    expect(duplicateStudy(study.id).isSample).toBeUndefined();
  });

  test.each(['x'.repeat(200), '🔧'.repeat(100)])(
    'shortens a name of full length (%#)',
    async (name) => {
      const study = buildStudy({ name });
      const services = await launchWithStudies(study);
      const copy = duplicateStudy(study.id);
      await flushDatabase();
      await launchApp(services);
      expect(useDatabaseStore.getState().damagedRecords).toEqual([]);
      expect(getDatabase().studies[copy.id].name).toMatch(/^(x|🔧)+… \(copy\)$/u);
    },
  );
});

describe('removeUnusedStopwatch', () => {
  let study;

  function getRemainingStudyIds() {
    return Object.keys(removeUnusedStopwatch(getDatabase(), study.id).studies);
  }

  beforeEach(async () => {
    await launchWithStudies();
    study = addStopwatchStudy();
  });

  test('removes a stopwatch without a lap', () => {
    expect(getRemainingStudyIds()).toEqual([]);
  });

  test('keeps a renamed stopwatch', () => {
    renameStudy(study.id, 'Pallet change');
    expect(getRemainingStudyIds()).toEqual([study.id]);
  });

  test('keeps a stopwatch with a lap', () => {
    updateRevision(study.id, study.currentRevisionId, (revision) => {
      const lap = { stepId: revision.steps[0].id, kind: 'lap', durationMs: 1_000, startMs: 0 };
      return appendTime(revision, 0, lap, createTestId);
    });
    expect(getRemainingStudyIds()).toEqual([study.id]);
  });
});
