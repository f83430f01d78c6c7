import { readFileSync } from 'node:fs';
import { launchWithData, readStoredData, restoreArchive } from './backupHelpers';
import { createMemoryStorage } from './fakes/memoryStorage';
import { createFakeServices } from './fakes/services';

// Every later release must open these files. It may add fields, so the tests match a subset.

const readFixture = (fileName) => readFileSync(`${__dirname}/fixtures/version1/${fileName}`);
const expectedData = JSON.parse(readFixture('expected.json'));

test('a version 1 store opens whole, with its running recording', async () => {
  const values = new Map(Object.entries(JSON.parse(readFixture('store.json'))));
  const data = await readStoredData(createFakeServices({ storage: createMemoryStorage(values) }));
  expect(data.database).toMatchObject(expectedData.database);
  expect(data.damagedRecords).toEqual(expectedData.damagedRecords);
});

test('a version 1 backup restores whole', async () => {
  await launchWithData();
  await restoreArchive(new Uint8Array(readFixture('backup.zip')));
  const database = { ...expectedData.database, recorder: { lastSequenceNumber: 0 } };
  expect(await readStoredData()).toMatchObject({ ...expectedData, database });
});
