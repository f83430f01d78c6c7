import { rejectWrite } from '@test/fakes/memoryStorage';
import { buildVideoStudy } from '@test/videoBuilders';
import { createServicesWithVideos, listStoredVideos } from '@test/videoStorage';
import { flushDatabase, getDatabase } from './databaseStore';
import { launchApp } from './launch';
import { deleteRevision, startRevision } from './revisionActions';
import { deleteStudy } from './studyActions';
import { lockVideoFiles } from './videoFiles';

async function launchWithStudies(...studies) {
  const { services, addVideoFile } = await createServicesWithVideos(studies);
  await launchApp(services);
  return { services, addVideoFile };
}

test('deleting a study removes its video and no other', async () => {
  const study = buildVideoStudy();
  const otherStudy = buildVideoStudy({ video: { fileName: 'other.mp4' } });
  const { services } = await launchWithStudies(study, otherStudy);
  deleteStudy(study.id);
  expect(await listStoredVideos(services)).toEqual(['other.mp4']);
});

test('deleting a revision removes its video', async () => {
  const study = buildVideoStudy();
  const { services } = await launchWithStudies(study);
  startRevision(study.id, undefined);
  expect(await listStoredVideos(services)).toEqual(['clip.mp4']);
  deleteRevision({ studyId: study.id, revisionId: study.currentRevisionId });
  expect(await listStoredVideos(services)).toEqual([]);
});

test('a video stays while another record uses it', async () => {
  const study = buildVideoStudy();
  const { services } = await launchWithStudies(study, buildVideoStudy());
  deleteStudy(study.id);
  expect(await listStoredVideos(services)).toEqual(['clip.mp4']);
});

test('a video stays until the deletion is stored', async () => {
  const study = buildVideoStudy();
  const { services } = await launchWithStudies(study);
  const { interceptWrite } = services.storage;
  services.storage.interceptWrite = rejectWrite;
  deleteStudy(study.id);
  expect(await listStoredVideos(services)).toEqual(['clip.mp4']);

  services.storage.interceptWrite = interceptWrite;
  await flushDatabase();
  expect(await listStoredVideos(services)).toEqual([]);
});

test('a video stays until the lock is released', async () => {
  const study = buildVideoStudy();
  const { services } = await launchWithStudies(study);
  await lockVideoFiles(async () => {
    deleteStudy(study.id);
    expect(await listStoredVideos(services)).toEqual(['clip.mp4']);
  });
  expect(await listStoredVideos(services)).toEqual([]);
});

describe('at launch', () => {
  test('an interrupted import is removed', async () => {
    const { services, addVideoFile } = await createServicesWithVideos([buildVideoStudy()]);
    addVideoFile('partial.mp4');
    await launchApp(services);
    expect(await listStoredVideos(services)).toEqual(['clip.mp4']);
  });

  test('another generation’s copy of a used video is removed', async () => {
    const { services } = await createServicesWithVideos([buildVideoStudy()]);
    services.files.setBytes('videos/previous/clip.mp4', new Uint8Array([1]));
    await launchApp(services);
    expect(await listStoredVideos(services)).toEqual(['clip.mp4']);
    expect(await services.files.listFiles('videos/previous')).toEqual([]);
  });

  test('the video of a study with an unreadable header is kept', async () => {
    const study = buildVideoStudy();
    const { services } = await createServicesWithVideos([study]);
    const { values } = services.storage;
    values.set(
      [...values.keys()].find((key) => key.endsWith(`/studies/${study.id}`)),
      '{',
    );
    await launchApp(services);
    expect(getDatabase().studies).toEqual({});
    expect(await listStoredVideos(services)).toEqual(['clip.mp4']);
  });

  test('a video that a damaged record names is kept', async () => {
    const damagedRecord = { key: 'revision', text: '{"video":{"fileName":"named.mp4"' };
    const { services, addVideoFile } = await createServicesWithVideos([], [damagedRecord]);
    ['named.mp4', 'unnamed.mp4'].forEach(addVideoFile);
    await launchApp(services);
    expect(await listStoredVideos(services)).toEqual(['named.mp4']);
  });
});
