import * as fc from 'fast-check';
import omit from 'lodash/omit';
import range from 'lodash/range';
import { putRow } from '@/domain/database';
import { updateItems } from '@/domain/pagedList';
import { replaceRevision } from '@/domain/study/study';
import { buildDatabase, buildStudy, createTestId } from '@test/builders';
import { createMemoryStorage, rejectWrite } from '@test/fakes/memoryStorage';
import { waitForPendingWork } from '@test/launchStores';
import { NewerSchemaError } from './generations';
import { openStorage, replaceGeneration } from './openStorage';

const SEED_PREFIX = 'centitakt/generations/seed/';

function buildStudyWithCycles(cycleCount) {
  return buildStudy({ cyclesMs: range(cycleCount).map((index) => [1_000 + index, 2_000, 3_000]) });
}

function openTestStorage(storage) {
  return openStorage(storage, buildDatabase(), createTestId);
}

async function createSeededStorage(studies) {
  const storage = createMemoryStorage();
  const generation = {
    generationId: 'seed',
    database: buildDatabase({ studies }),
    damagedRecords: [],
  };
  await replaceGeneration(storage, generation, createTestId);
  return storage;
}

function updateEntries(database, studyId, update) {
  const study = database.studies[studyId];
  const [revision] = study.revisions;
  const timeEntries = updateItems(revision.timeEntries, update);
  const updatedStudy = replaceRevision(study, { ...revision, timeEntries });
  return { ...database, studies: putRow(database.studies, updatedStudy) };
}

test('an empty storage opens as the defaults', async () => {
  expect((await openTestStorage(createMemoryStorage())).database).toEqual(buildDatabase());
});

test('no value exceeds 256 KB, and long values come back whole', async () => {
  const study = buildStudyWithCycles(40);
  const storage = await createSeededStorage([study]);
  const { database, writeDatabase } = await openTestStorage(storage);
  const note = '検'.repeat(999) + '🔧'.repeat(500);
  const notedDatabase = updateEntries(database, study.id, (entry) => ({ ...entry, note }));
  await writeDatabase(notedDatabase);

  for (const [, value] of storage.writes) {
    expect(Buffer.byteLength(value)).toBeLessThanOrEqual(256 * 1024);
    expect(value.isWellFormed()).toBe(true);
  }
  expect((await openTestStorage(storage)).database).toEqual(notedDatabase);
});

test('deleting a study removes all of its keys', async () => {
  const study = buildStudyWithCycles(40);
  const storage = await createSeededStorage([study]);
  const { database, writeDatabase } = await openTestStorage(storage);
  await writeDatabase({ ...database, studies: {} });
  expect([...storage.values].join()).not.toContain(study.currentRevisionId);
});

test('a newer schema version is refused and left untouched', async () => {
  const storage = await createSeededStorage([buildStudy()]);
  storage.values.set('centitakt/manifest', '{"schemaVersion":2,"generationId":"other"}');
  const expectedValues = new Map(storage.values);
  await expect(openTestStorage(storage)).rejects.toThrow(NewerSchemaError);
  expect(storage.values).toEqual(expectedValues);
});

test('an unreadable manifest loses no data', async () => {
  const study = buildStudyWithCycles(2);
  const storage = await createSeededStorage([study]);
  storage.values.set('centitakt/manifest', '{"schemaVer');
  expect((await openTestStorage(storage)).database.studies[study.id]).toEqual(study);
});

test('the write after a failed one includes its changes', async () => {
  const storage = await createSeededStorage([]);
  const { database, writeDatabase } = await openTestStorage(storage);
  const { interceptWrite } = storage;
  const firstUpdate = { ...database, studies: putRow({}, buildStudy()) };
  storage.interceptWrite = rejectWrite;
  await expect(writeDatabase(firstUpdate)).rejects.toThrow();

  storage.interceptWrite = interceptWrite;
  const secondUpdate = { ...firstUpdate, settings: { ...database.settings, iqrFactor: 3 } };
  await writeDatabase(secondUpdate);
  expect((await openTestStorage(storage)).database).toEqual(secondUpdate);
});

test('a kill at any write leaves the data before or after the transaction', async () => {
  const [editedStudy, deletedStudy] = [buildStudyWithCycles(150), buildStudyWithCycles(20)];
  const addedStudy = buildStudyWithCycles(20);
  const seededValues = (await createSeededStorage([editedStudy, deletedStudy])).values;

  const property = fc.asyncProperty(fc.nat(35), async (survivingWriteCount) => {
    const storage = createMemoryStorage(new Map(seededValues));
    const { database, writeDatabase } = await openTestStorage(storage);
    const edited = updateEntries(database, editedStudy.id, (entry) => ({
      ...entry,
      deleted: true,
    }));
    const studies = putRow(omit(edited.studies, deletedStudy.id), addedStudy);
    let writeCount = 0;
    storage.interceptWrite = async (write) =>
      writeCount++ < survivingWriteCount ? write() : new Promise(() => undefined);
    void writeDatabase({ ...edited, studies });
    await waitForPendingWork();

    const reopened = await openTestStorage(createMemoryStorage(storage.values));
    expect([database.studies, studies]).toContainEqual(reopened.database.studies);
    expect(reopened.damagedRecords).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 36, examples: range(36).map((count) => [count]) });
});

describe('damaged records', () => {
  const study = buildStudyWithCycles(2);
  const otherStudy = buildStudyWithCycles(1);
  const studyKey = `${SEED_PREFIX}studies/${study.id}`;
  const pageKey = `${SEED_PREFIX}timeEntries/${study.currentRevisionId}/0`;

  async function createStorageWithDamagedTime() {
    const storage = await createSeededStorage([study]);
    const text = storage.values.get(pageKey).replace('"durationMs":1001', '"durationMs":"x"');
    storage.values.set(pageKey, text);
    return storage;
  }

  test('an invalid study does not keep the others from loading', async () => {
    const storage = await createSeededStorage([study, otherStudy]);
    storage.values.set(studyKey, '{"id":');
    expect((await openTestStorage(storage)).database.studies).toEqual({
      [otherStudy.id]: otherStudy,
    });
  });

  test('an invalid study is reported with the records that depend on it', async () => {
    const storage = await createSeededStorage([study]);
    storage.values.set(studyKey, '{"id":');
    const tableNames = (await openTestStorage(storage)).damagedRecords.map(
      ({ key }) => key.split('/')[0],
    );
    expect(tableNames.sort()).toEqual(['cycles', 'revisions', 'studies', 'timeEntries']);
  });

  test('an invalid time does not keep the rest of its page from loading', async () => {
    const { database } = await openTestStorage(await createStorageWithDamagedTime());
    expect(database.studies[study.id].revisions[0].timeEntries.itemCount).toBe(5);
  });

  test('an invalid time survives a rewrite of its page', async () => {
    const storage = await createStorageWithDamagedTime();
    const { database, writeDatabase } = await openTestStorage(storage);
    await writeDatabase(updateEntries(database, study.id, (entry) => ({ ...entry, note: 'n' })));
    const { damagedRecords } = await openTestStorage(storage);
    expect(damagedRecords.map(({ text }) => JSON.parse(text).durationMs)).toEqual(['x']);
  });

  test('a missing page is reported and the later pages load', async () => {
    const longStudy = buildStudyWithCycles(20);
    const storage = await createSeededStorage([longStudy]);
    storage.values.delete(`${SEED_PREFIX}timeEntries/${longStudy.currentRevisionId}/0`);
    const { database, damagedRecords } = await openTestStorage(storage);
    expect(damagedRecords).toHaveLength(1);
    expect(database.studies[longStudy.id].revisions[0].timeEntries.itemCount).toBe(28);
  });

  test('an unreadable log survives the next transaction', async () => {
    const storage = await createSeededStorage([]);
    storage.values.set(`${SEED_PREFIX}log`, '{"settings":{"lang');
    const { database, writeDatabase } = await openTestStorage(storage);
    await writeDatabase({ ...database, studies: putRow({}, buildStudy()) });
    expect((await openTestStorage(storage)).damagedRecords).toEqual([
      { key: 'log', text: '{"settings":{"lang' },
    ]);
  });
});
