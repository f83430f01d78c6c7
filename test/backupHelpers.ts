import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { getVideoPath } from '@/domain/video/paths';
import { shareBackup } from '@/store/backupActions';
import { flushDatabase, useDatabaseStore } from '@/store/databaseStore';
import { launchApp } from '@/store/launch';
import { restoreBackup } from '@/store/restoreActions';
import { getServices } from '@/store/services';
import { buildDatabase, buildStudy } from './builders';
import { createFakeServices } from './fakes/services';
import { waitForPendingWork } from './launchStores';
import { buildLine, buildStation, buildStop } from './lineBuilders';
import { seedStorage } from './seedStorage';
import { buildSimRun } from './simulationBuilders';

export const VIDEO_NAME = 'clip.mp4';

export function buildStudyWithVideoFile(fileName = VIDEO_NAME) {
  const study = buildStudy({ name: 'Filmed', mode: 'video', cyclesMs: [[400, 800, 1_200]] });
  return { ...study, revisions: [{ ...study.revisions[0], video: { fileName } }] };
}

/** Small data with a row in every table but `plannedSteps`, and one video. */
export async function buildBackupData() {
  const study = buildStudy({
    name: 'Prüfen 🔩',
    cyclesMs: [
      [1_000, 2_000, 3_000],
      [1_100, 2_100, 3_100],
    ],
  });
  const station = buildStation({ studyId: study.id, stops: [buildStop({ interval: 9 })] });
  const line = buildLine({ elements: [station] });
  const simRun = await buildSimRun(line, { studies: [study], periodH: 0.1 });
  return {
    database: buildDatabase({
      studies: [study, buildStudyWithVideoFile()],
      lines: [line],
      simRuns: [simRun],
    }),
    videos: { [VIDEO_NAME]: strToU8('frames of the video') },
  };
}

function putVideos(videos) {
  const { generationId } = useDatabaseStore.getState();
  for (const [fileName, bytes] of Object.entries(videos)) {
    getServices().files.setBytes(getVideoPath(generationId, fileName), bytes);
  }
}

/** Launches the stores on new fakes. `videos` maps file names to bytes. */
export async function launchWithData({
  database = buildDatabase(),
  damagedRecords,
  videos = {},
} = {}) {
  const services = createFakeServices();
  await seedStorage(services.storage, database, damagedRecords);
  await launchApp(services);
  putVideos(videos);
  return services;
}

/** Restarts, and returns all that a backup must preserve. `videos` holds every stored video. */
export async function readStoredData(services = getServices()) {
  await launchApp(services);
  await waitForPendingWork();
  const { database, damagedRecords, generationId } = useDatabaseStore.getState();
  const videoEntries = (await services.files.listFiles('videos')).map(({ path }) => [
    path.replace(getVideoPath(generationId, ''), ''),
    Buffer.from(services.files.getBytes(path)).toString('base64'),
  ]);
  return {
    database: { ...database, settings: { ...database.settings, lastBackupAt: undefined } },
    damagedRecords,
    videos: Object.fromEntries(videoEntries),
  };
}

/** Backs up `data`. Returns the archive, and the stored data that a restore must reproduce. */
export async function createBackup(data) {
  const services = await launchWithData(data);
  await shareBackup();
  await flushDatabase();
  return { archive: services.sharing.sharedFiles[0].bytes, expectedData: await readStoredData() };
}

export async function restoreArchive(archive, options = {}) {
  const { documentPicker } = getServices();
  documentPicker.selectDocument(archive);
  const document = await documentPicker.pickDocument();
  return restoreBackup(document, { confirm: async () => true, ...options });
}

/** Returns a valid, deflated zip of the entries, after `edit` has changed them in place. */
export function editEntries(archive, edit) {
  const entries = unzipSync(archive);
  edit(entries);
  return zipSync(entries);
}

export function editJson(archive, edit) {
  return editEntries(archive, (entries) => {
    const document = JSON.parse(strFromU8(entries['centitakt.json']));
    edit(document);
    entries['centitakt.json'] = strToU8(JSON.stringify(document));
  });
}
