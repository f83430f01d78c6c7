import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import { lineSchema } from '@/domain/line/schema';
import { getAllItems } from '@/domain/pagedList';
import { settingsSchema } from '@/domain/settings';
import { simRunSchema } from '@/domain/simulation/schema';
import {
  cycleSchema,
  revisionHeaderSchema,
  studyHeaderSchema,
  timeEntrySchema,
} from '@/domain/study/schema';
import {
  buildBackupData,
  buildStudyWithVideoFile,
  createBackup,
  editEntries,
  launchWithData,
  readStoredData,
  restoreArchive,
  VIDEO_NAME,
} from '@test/backupHelpers';
import { buildDatabase, buildStudy } from '@test/builders';
import { databaseArbitrary } from '@test/databaseArbitrary';
import { buildLine, buildStation } from '@test/lineBuilders';
import { listFieldPaths } from '@test/schemaArbitrary';
import { shareBackup } from './backupActions';
import { getDatabase } from './databaseStore';
import { launchApp } from './launch';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 60, endOnFailure: true };

async function restoreOnOtherDevice(archive) {
  await launchWithData({
    database: buildDatabase({ studies: [buildStudy({ name: 'Replaced' })] }),
  });
  await restoreArchive(archive);
  return readStoredData();
}

test('every table and field survives a backup, a restore and a restart', async () => {
  await fc.assert(
    fc.asyncProperty(databaseArbitrary, async (database) => {
      const { archive } = await createBackup({ database });
      const restored = await restoreOnOtherDevice(archive);
      const settings = { ...database.settings, lastBackupAt: undefined };
      expect(restored).toEqual({
        database: { ...database, settings },
        damagedRecords: [],
        videos: {},
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test("the round trip's data sets every field of every schema", () => {
  const databases = fc.sample(databaseArbitrary, PROPERTY_OPTIONS);
  const listRows = (tableName) =>
    databases.flatMap((database) => Object.values(database[tableName]));
  const revisions = listRows('studies').flatMap((study) => study.revisions);
  const hasField = (rows, path) =>
    path.split('.').reduce((values, name) => values.flatMap((value) => value[name] ?? []), rows)
      .length > 0;
  const unsetPaths = [
    [settingsSchema, databases.map(({ settings }) => settings)],
    [studyHeaderSchema, listRows('studies')],
    [revisionHeaderSchema, revisions],
    [cycleSchema, revisions.flatMap(({ cycles }) => getAllItems(cycles))],
    [timeEntrySchema, revisions.flatMap(({ timeEntries }) => getAllItems(timeEntries))],
    [lineSchema, listRows('lines')],
    [simRunSchema, listRows('simRuns')],
  ].flatMap(([schema, rows]) => listFieldPaths(schema).filter((path) => !hasField(rows, path)));
  expect(unsetPaths).toEqual([]);
});

test('the JSON has flat tables whose rows name their parents', async () => {
  const { archive } = await createBackup(await buildBackupData());
  const json = JSON.parse(strFromU8(unzipSync(archive)['centitakt.json']));
  const [{ id: studyId }] = json.studies;
  const [{ id: revisionId }] = json.revisions;
  expect(json.revisions[0]).toMatchObject({ studyId, number: 1 });
  expect(json.steps[1]).toMatchObject({ revisionId, order: 1, name: 'B' });
  expect(json.cycles[1]).toMatchObject({ revisionId, index: 1, deleted: false });
  expect(json.timeEntries[1]).toMatchObject({ cycleId: json.cycles[0].id, durationMs: 2_000 });
  expect(json.lineElements[0]).toMatchObject({ lineId: json.lines[0].id, order: 0, studyId });
  expect(json.plannedStops[0]).toMatchObject({ elementId: json.lineElements[0].id, interval: 9 });
  expect(json).not.toHaveProperty('recorder');
});

test('thousands of times survive, across many chunks', async () => {
  const cyclesMs = Array.from({ length: 1_500 }, (_, index) => [index, 2, 3]);
  const database = buildDatabase({ studies: [buildStudy({ cyclesMs })] });
  const { archive, expectedData } = await createBackup({ database });
  expect(await restoreOnOtherDevice(archive)).toEqual(expectedData);
});

test('a video that contains zip signatures comes back byte for byte', async () => {
  const data = await buildBackupData();
  const { archive: innerArchive } = await createBackup(data);
  const video = Buffer.concat(Array(100).fill(innerArchive));
  const { archive } = await createBackup({ ...data, videos: { [VIDEO_NAME]: video } });
  const { videos } = await restoreOnOtherDevice(archive);
  expect(videos).toEqual({ [VIDEO_NAME]: video.toString('base64') });
});

test('a line whose study is missing, and a revision whose video is missing, stay as they are', async () => {
  const line = buildLine({ elements: [buildStation({ studyId: 'lost-study' })] });
  const database = buildDatabase({ studies: [buildStudyWithVideoFile()], lines: [line] });
  const { archive } = await createBackup({ database });
  expect((await restoreOnOtherDevice(archive)).database).toEqual(database);
});

test('a damaged study comes back as damaged records, with its video', async () => {
  const services = await launchWithData(await buildBackupData());
  const studyId = Object.values(getDatabase().studies).find(({ mode }) => mode === 'video').id;
  const studyKey = [...services.storage.values.keys()].find((key) =>
    key.endsWith(`studies/${studyId}`),
  );
  services.storage.values.set(studyKey, '{"id":');
  await launchApp(services);
  await shareBackup();
  const expectedData = await readStoredData();
  expect(expectedData.damagedRecords).toHaveLength(4);
  expect(expectedData.videos).toHaveProperty([VIDEO_NAME]);
  expect(await restoreOnOtherDevice(services.sharing.sharedFiles[0].bytes)).toEqual(expectedData);
});

test("a restore on the same device keeps one copy of a damaged record's video", async () => {
  const damagedRecords = [{ key: 'revisions/a/b', text: `{"video":{"fileName":"${VIDEO_NAME}"` }];
  const videos = { [VIDEO_NAME]: strToU8('frames') };
  const { archive } = await createBackup({ damagedRecords, videos });
  await restoreArchive(archive);
  expect(Object.keys((await readStoredData()).videos)).toEqual([VIDEO_NAME]);
});

describe('a backup that was unzipped and zipped again', () => {
  const renameEntries = (archive, rename) => mapKeys(unzipSync(archive), (_, path) => rename(path));
  const editText = (edit) => (archive) =>
    editEntries(archive, (entries) => {
      entries['centitakt.json'] = strToU8(edit(strFromU8(entries['centitakt.json'])));
    });

  test.each([
    ['deflated', (archive) => zipSync(unzipSync(archive))],
    [
      'by macOS',
      (archive) =>
        zipSync({
          'Sicherung März/': new Uint8Array(0),
          'Sicherung März/.DS_Store': strToU8('metadata'),
          '__MACOSX/Sicherung März/._centitakt.json': strToU8('metadata'),
          '__MACOSX/Sicherung März/videos/._clip.mp4': strToU8('metadata'),
          ...renameEntries(archive, (path) => `Sicherung März/${path}`),
        }),
    ],
    [
      'with backslashes',
      (archive) => zipSync(renameEntries(archive, (path) => `Backup\\${path.replace('/', '\\')}`)),
    ],
    ['with a byte order mark', editText((text) => `\uFEFF${text}`)],
    ['with CRLF', editText((text) => text.replaceAll('\n', '\r\n'))],
    ['minified', editText((text) => JSON.stringify(JSON.parse(text)))],
    ['indented', editText((text) => JSON.stringify(JSON.parse(text), null, '\t'))],
  ])('restores %s', async (_, repack) => {
    const { archive, expectedData } = await createBackup(await buildBackupData());
    expect(await restoreOnOtherDevice(repack(archive))).toEqual(expectedData);
  });
});
