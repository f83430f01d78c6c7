import { randomBytes } from 'node:crypto';
import { buildVideoStudy, describeTimes } from '@test/videoBuilders';
import { createServicesWithVideos, listStoredVideos } from '@test/videoStorage';
import { TaskCancelledError } from '@/domain/task';
import { getDatabase } from './databaseStore';
import { launchApp } from './launch';
import { getVideoUri } from './videoActions';
import { importVideo } from './videoImport';

async function launchWithVideo(options) {
  const study = buildVideoStudy({ marks: [0, 30_000], ...options });
  const { services } = await createServicesWithVideos([study]);
  await launchApp(services);
  return {
    ...services,
    startImport: (options) =>
      importVideo({ studyId: study.id, revisionId: study.currentRevisionId }, options),
    readRevision: () => getDatabase().studies[study.id].revisions[0],
  };
}

async function expectNoChange(app) {
  expect(app.readRevision().video.fileName).toBe('clip.mp4');
  expect(await listStoredVideos(app)).toEqual(['clip.mp4']);
  expect(app.files.pickedBytesByUri.size).toBe(0);
}

test('the stored copy of a video of several chunks equals the picked file', async () => {
  const app = await launchWithVideo();
  const bytes = randomBytes(5_000_001);
  app.videoPicker.selectVideo({ bytes });
  expect(await app.startImport()).toBe('imported');
  const storedBytes = app.files.getBytes(await getVideoUri(app.readRevision().video.fileName));
  expect(bytes.equals(storedBytes)).toBe(true);
});

test('the replaced video and the picker’s copy are removed', async () => {
  const app = await launchWithVideo();
  app.videoPicker.selectVideo();
  await app.startImport();
  expect(await listStoredVideos(app)).toEqual([app.readRevision().video.fileName]);
  expect(app.files.pickedBytesByUri.size).toBe(0);
});

test('times and the running step survive a replacement', async () => {
  const app = await launchWithVideo();
  app.videoPicker.selectVideo();
  await app.startImport();
  expect(describeTimes(app.readRevision())).toEqual(['1 A 30000']);
  expect(app.readRevision().video.cursor.startMs).toBe(30_000);
});

test.each([
  [50, [0, 30_000]],
  [undefined, []],
])(
  'after a replacement the entered frame rate is %p if the marks are %j',
  async (expectedRate, marks) => {
    const app = await launchWithVideo({ marks, video: { frameRate: 50 } });
    app.videoPicker.selectVideo();
    await app.startImport();
    expect(app.readRevision().video.frameRate).toBe(expectedRate);
  },
);

test('kept exports make room for a video', async () => {
  const app = await launchWithVideo();
  app.files.setBytes(`exports/${Date.now()}_1/backup.zip`, new Uint8Array(1_000));
  app.videoPicker.selectVideo({ bytes: new Uint8Array(500) });
  app.files.freeSpaceBytes = 20_000_000;
  expect(await app.startImport()).toBe('imported');
});

test.each([
  ['unplayable', { durationMs: 0 }],
  ['unplayable', { width: 0, height: 0 }],
  ['tooShort', { durationMs: 29_000 }],
])('the outcome is %s for %j, and nothing changes', async (expectedOutcome, fields) => {
  const app = await launchWithVideo();
  app.videoPicker.selectVideo(fields);
  expect(await app.startImport()).toBe(expectedOutcome);
  await expectNoChange(app);
});

test('a video that would fill the disk is refused', async () => {
  const app = await launchWithVideo();
  app.videoPicker.selectVideo();
  app.files.freeSpaceBytes = 1_000_000;
  expect(await app.startImport()).toBe('noSpace');
  await expectNoChange(app);
});

test('a disk that fills up during the copy leaves no partial file', async () => {
  const app = await launchWithVideo();
  app.videoPicker.selectVideo({ bytes: new Uint8Array(5_000_000) });
  const { openWriter } = app.files;
  app.files.openWriter = (path) => {
    app.files.freeSpaceBytes = 3_000_000;
    return openWriter(path);
  };
  expect(await app.startImport()).toBe('noSpace');
  await expectNoChange(app);
});

test('a cancelled copy leaves no partial file', async () => {
  const app = await launchWithVideo();
  app.videoPicker.selectVideo();
  await expect(app.startImport({ signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCancelledError,
  );
  await expectNoChange(app);
});
