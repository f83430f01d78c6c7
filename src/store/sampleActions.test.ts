import { buildDatabase, buildStudy } from '@test/builders';
import { launchStores } from '@test/launchStores';
import { buildSampleDatabase } from '@test/sampleDatabase';
import { resolveLine } from '@/domain/line/resolveLine';
import { getAllItems } from '@/domain/pagedList';
import { analyzeRevision, getAnalysisOptions } from '@/domain/study/analyzeRevision';
import { flushDatabase, getDatabase, useDatabaseStore } from './databaseStore';
import { launchApp } from './launch';
import { duplicateLine } from './lineActions';
import { deleteSample, loadSample } from './sampleActions';
import { deleteStudy, renameStudy } from './studyActions';

const getStudies = () => Object.values(getDatabase().studies);

function resolveStoredLine(lineId) {
  const { lines, studies, settings } = getDatabase();
  return resolveLine(lines[lineId], studies, settings);
}

test.each(['en', 'de'])(
  'the sample in %s passes validation at the next launch',
  async (language) => {
    const services = await launchStores(buildDatabase({ settings: { language } }));
    loadSample();
    const database = getDatabase();
    await flushDatabase();
    await launchApp(services);
    expect(useDatabaseStore.getState()).toMatchObject({ damagedRecords: [] });
    expect(getDatabase()).toEqual(database);
  },
);

test('the sample is named in the language of the app', async () => {
  await launchStores(buildDatabase({ settings: { language: 'de' } }));
  loadSample();
  expect(getDatabase().lines['sample-line'].name).toBe('Montage Getriebemotor');
});

test('the sample has studies in three modes', async () => {
  await launchStores();
  loadSample();
  expect(new Set(getStudies().map(({ mode }) => mode))).toEqual(
    new Set(['time', 'simple', 'steptimer']),
  );
});

test('the second revision of the bearing study has an outlier and two interruptions', async () => {
  await launchStores();
  loadSample();
  const { studies, settings } = getDatabase();
  const study = studies['sample-bearings'];
  const revision = study.revisions[1];
  const entries = getAllItems(revision.timeEntries);
  expect(entries.filter(({ kind }) => kind === 'special')).toHaveLength(2);
  const { steps } = analyzeRevision(revision, getAnalysisOptions(study, settings));
  expect(steps.map(({ removedCount }) => removedCount)).toEqual([0, 1, 0, 0, 0]);
});

test('mounting the motor is the bottleneck, and the line meets its takt of 50 s', async () => {
  await launchStores();
  loadSample();
  const { line, analysis } = resolveStoredLine('sample-line');
  expect(line.elements[analysis.bottleneckIndex].name).toBe('Mount motor');
  expect(analysis.lineCycleMs).toBeLessThan(50_000);
});

test('loading twice adds nothing', async () => {
  await launchStores();
  loadSample();
  const database = getDatabase();
  loadSample();
  expect(getDatabase()).toEqual(database);
});

test('loading again adds a deleted study and keeps changes to the others', async () => {
  await launchStores();
  loadSample();
  deleteStudy('sample-packing');
  renameStudy('sample-motor', 'My motor');
  loadSample();
  expect(getStudies().map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Pack', 'My motor']),
  );
  expect(getStudies()).toHaveLength(5);
});

test("deleting the sample leaves only the user's records", async () => {
  const database = buildDatabase({ studies: [buildStudy()] });
  await launchStores(database);
  loadSample();
  deleteSample();
  expect(getDatabase()).toEqual(database);
});

test('a copy of the sample line keeps its cycle time when the sample is deleted', async () => {
  await launchStores();
  loadSample();
  const { id } = duplicateLine('sample-line', 'Copy');
  const expectedCycleMs = resolveStoredLine(id).analysis.lineCycleMs;
  deleteSample();
  expect(resolveStoredLine(id).analysis.lineCycleMs).toBe(expectedCycleMs);
});

test('a sample that is loaded again over a damaged study has distinct revision numbers', async () => {
  const services = await launchStores(buildSampleDatabase('en'));
  const { values } = services.storage;
  values.set(
    [...values.keys()].find((key) => key.endsWith('/studies/sample-housing')),
    '{',
  );
  await launchApp(services);
  loadSample();
  await flushDatabase();
  await launchApp(services);
  const { revisions } = getDatabase().studies['sample-housing'];
  expect(revisions.map(({ number }) => number)).toEqual([1, 2]);
});
