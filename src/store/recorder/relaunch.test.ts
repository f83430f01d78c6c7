import { buildDatabase, buildStudy } from '@test/builders';
import { launchStores, waitForPendingWork } from '@test/launchStores';
import { listTimes } from '@test/recordingDriver';
import { getDatabase } from '../databaseStore';
import { launchApp } from '../launch';
import { openRecorder } from './recorderActions';

test('a press while a recreated activity reloads the database keeps its time', async () => {
  const study = buildStudy();
  const services = await launchStores(buildDatabase({ studies: [study] }));
  const { recorderInput, storage } = services;
  await openRecorder(study.id);
  recorderInput.pressKey('volumeDown');
  await waitForPendingWork();

  const { getAllKeys } = storage;
  jest.spyOn(storage, 'getAllKeys').mockImplementationOnce(async () => {
    const storedValues = new Map(storage.values);
    const keys = await getAllKeys();
    storage.multiGet = async (readKeys) =>
      readKeys.map((key) => [key, storedValues.get(key) ?? null]);
    recorderInput.pressKey('volumeUp', { delayMs: 1_000 });
    await waitForPendingWork();
    return keys;
  });
  await launchApp(services);

  expect(listTimes(getDatabase().studies[study.id].revisions[0])).toEqual([
    [1, 'A', 'step', 1_000],
  ]);
});
