import times from 'lodash/times';
import { getAllItems, PAGE_SIZE } from '@/domain/pagedList';
import { buildDatabase, buildStudy } from '@test/builders';
import { launchStores } from '@test/launchStores';
import { flushDatabase } from './databaseStore';
import { saveCycleDeleted, saveTimeEntry } from './timeActions';

const stepNames = times(40, String);
const study = buildStudy({ stepNames, cyclesMs: times(500, () => stepNames.map(() => 1000)) });
const [revision] = study.revisions;
const address = { studyId: study.id, revisionId: revision.id };
const entry = getAllItems(revision.timeEntries)[300 * PAGE_SIZE];

/** Returns, for each write that `action` causes, the keys of the documents in it. */
async function listWrittenDocuments(action) {
  const { storage } = await launchStores(buildDatabase({ studies: [study] }));
  storage.writes.length = 0;
  action();
  await flushDatabase();
  return storage.writes.map(([, value]) => Object.keys(JSON.parse(value)));
}

test('deleting one of 20,000 times writes only its page', async () => {
  const writes = await listWrittenDocuments(() =>
    saveTimeEntry(address, { ...entry, deleted: true }),
  );

  expect(writes).toEqual([[`timeEntries/${revision.id}/300`]]);
});

test('deleting one of 500 cycles writes only its page', async () => {
  const writes = await listWrittenDocuments(() => saveCycleDeleted(address, entry.cycleId, true));

  expect(writes).toEqual([[`cycles/${revision.id}/7`]]);
});
