import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import times from 'lodash/times';
import { BackupError } from '@/backup/backupError';
import { LimitError } from '@/domain/limits';
import {
  buildBackupData,
  buildStudyWithVideoFile,
  createBackup,
  editEntries,
  editJson,
  launchWithData,
  readStoredData,
  restoreArchive,
} from '@test/backupHelpers';
import { buildDatabase } from '@test/builders';

const FUZZ_OPTIONS = { seed: 20_270_111, numRuns: 400, endOnFailure: true };
const DIRECTORY_SIGNATURE = 'PK\x01\x02';

let archive;
let backupData;

beforeAll(async () => {
  ({ archive, expectedData: backupData } = await createBackup(await buildBackupData()));
});

/** Returns the error of a restore, having checked that the data is all old or all new. */
async function attemptRestore(bytes, expectedNewData = backupData) {
  const database = buildDatabase({ studies: [buildStudyWithVideoFile('old.mp4')] });
  const services = await launchWithData({ database, videos: { 'old.mp4': strToU8('old') } });
  const oldData = await readStoredData();
  const error = await restoreArchive(bytes).then(
    () => undefined,
    (reason) => reason,
  );
  expect(await readStoredData()).toEqual(error ? oldData : expectedNewData);
  expect(services.files.pickedBytesByUri.size).toBe(0);
  return error;
}

/** Overwrites bytes at `offset` from the first occurrence of `marker`. */
function patchArchive(marker, offset, bytes) {
  const buffer = Buffer.from(archive);
  buffer.set(bytes, buffer.indexOf(marker, 0, 'latin1') + offset);
  return new Uint8Array(buffer);
}

const addEntry = (path) => editEntries(archive, (entries) => (entries[path] = strToU8('x')));
const replaceJson = (bytes) =>
  editEntries(archive, (entries) => (entries['centitakt.json'] = bytes));
const getJsonText = () => strFromU8(unzipSync(archive)['centitakt.json']);

test.each([
  ['an empty file', 'notZip', () => new Uint8Array(0)],
  ['a PDF', 'notZip', () => strToU8('%PDF-1.7 '.repeat(20))],
  ['half an archive', 'truncated', () => archive.slice(0, archive.length / 2)],
  ['an archive without its last byte', 'truncated', () => archive.slice(0, -1)],
  ['a changed digit', 'wrongChecksum', () => patchArchive('"durationMs":1000', 13, [0x39])],
  ['a changed bracket', 'wrongChecksum', () => patchArchive('"studies": [', 11, [0x78])],
  ['a changed video', 'wrongChecksum', () => patchArchive('frames of', 0, [0])],
  ['an encrypted entry', 'unsupportedZip', () => patchArchive(DIRECTORY_SIGNATURE, 8, [9])],
  ['Deflate64', 'unsupportedZip', () => patchArchive(DIRECTORY_SIGNATURE, 10, [9])],
  ['JSON of 268 MB', 'jsonTooLarge', () => patchArchive(DIRECTORY_SIGNATURE, 24, [0, 0, 0, 16])],
  ['another zip', 'notBackup', () => zipSync({ 'notes.txt': strToU8('x') })],
  ['two backups in one zip', 'notBackup', () => addEntry('other/centitakt.json')],
  ['other JSON', 'notBackup', () => replaceJson(strToU8('{"name":"x"}'))],
  ['malformed JSON', 'invalidJson', () => replaceJson(strToU8(getJsonText().slice(0, -5)))],
  ['JSON in Latin-1', 'invalidJson', () => replaceJson(Buffer.from(getJsonText(), 'latin1'))],
  ['a parent path', 'unsafePath', () => addEntry('videos/../../x.mp4')],
  ['a parent path with backslashes', 'unsafePath', () => addEntry('..\\x.mp4')],
  ['an absolute path', 'unsafePath', () => addEntry('/x.mp4')],
  ['a drive letter', 'unsafePath', () => addEntry('C:\\x.mp4')],
  [
    'a lost video',
    'missingEntry',
    () => editEntries(archive, (entries) => delete entries['videos/clip.mp4']),
  ],
])('%s is refused as %s', async (_, problem, createBytes) => {
  expect(await attemptRestore(createBytes())).toMatchObject({ problem });
});

test.each([
  ['schema version 2', 'unknownVersion', (json) => (json.schemaVersion = 2)],
  ['no schema version', 'unknownVersion', (json) => delete json.schemaVersion],
  ['lost damaged records', 'missingEntry', (json) => (json.damagedRecordCount = 1)],
  ['a lost table', 'invalidRecord', (json) => delete json.simRuns],
  ['an unknown language', 'invalidRecord', (json) => (json.settings.language = 'fr')],
  ['a negative time', 'invalidRecord', (json) => (json.timeEntries[0].durationMs = -1)],
  ['a null row', 'invalidRecord', (json) => json.cycles.push(null)],
  ['a repeated study', 'invalidRecord', (json) => json.studies.push(json.studies[0])],
  ['a repeated time', 'invalidRecord', (json) => json.timeEntries.push(json.timeEntries[0])],
  ['a repeated cycle ID', 'invalidRecord', (json) => (json.cycles[1].id = json.cycles[0].id)],
  ['a repeated cycle index', 'invalidRecord', (json) => (json.cycles[1].index = 0)],
  ['a repeated run', 'invalidRecord', (json) => json.simRuns.push(json.simRuns[0])],
  ['the ID __proto__', 'invalidRecord', (json) => (json.lines[0].id = '__proto__')],
  ['a gap in the steps', 'invalidRecord', (json) => json.steps.shift()],
  ['a path as video name', 'invalidRecord', (json) => json.videoFileNames.push('../x.mp4')],
  ['a lost study', 'danglingReference', (json) => json.studies.pop()],
  ['a lost revision', 'danglingReference', (json) => json.revisions.pop()],
  ['a lost last step', 'danglingReference', (json) => json.steps.pop()],
  ['a lost cycle', 'danglingReference', (json) => json.cycles.pop()],
  ['a lost line', 'danglingReference', (json) => json.lines.pop()],
  ['a lost element', 'danglingReference', (json) => json.lineElements.pop()],
  ['a link to no study', 'danglingReference', (json) => (json.lineElements[0].studyId = 'x')],
  ['a run of no line', 'danglingReference', (json) => (json.simRuns[0].lineId = 'x')],
  ['an unlisted video', 'danglingReference', (json) => json.videoFileNames.pop()],
  ['a name of 201 characters', 'overLimit', (json) => (json.studies[0].name = 'x'.repeat(201))],
  ['101 parallel machines', 'overLimit', (json) => (json.lineElements[0].parallel = 101)],
])('JSON with %s is refused as %s', async (_, problem, edit) => {
  expect(await attemptRestore(editJson(archive, edit))).toMatchObject({ problem });
});

test.each([
  ['stepsPerRevision', 'steps', 201],
  ['timesPerRevision', 'timeEntries', 50_001],
  ['elementsPerLine', 'lineElements', 101],
  ['stopsPerElement', 'plannedStops', 21],
])('the limit %s is enforced', async (limitName, tableName, rowCount) => {
  const bytes = editJson(archive, (json) => {
    const [row] = json[tableName];
    json[tableName] = times(rowCount, (order) => ({ ...row, id: `row-${order}`, order }));
  });
  expect(await attemptRestore(bytes)).toMatchObject({ limitName });
});

test('the limit timesInTotal is enforced before any row is read', async () => {
  const bytes = editJson(archive, (json) => (json.timeEntries = Array(400_001).fill(0)));
  expect(await attemptRestore(bytes)).toMatchObject({ limitName: 'timesInTotal' });
});

function expectKnownOutcome(error) {
  if (error && !(error instanceof BackupError || error instanceof LimitError)) throw error;
}

test.each(['stored', 'deflated'])(
  'a %s archive with random damage is refused by name or restores exactly',
  async (compression) => {
    const source = compression === 'stored' ? archive : zipSync(unzipSync(archive));
    // Half of the changes fall into the central directory, which steers the reader.
    const offsetArbitrary = fc.oneof(
      fc.nat(source.length - 1),
      fc.integer({ min: source.length - 150, max: source.length - 1 }),
    );
    const changeArbitrary = fc.tuple(offsetArbitrary, fc.uint8Array({ maxLength: 8 }), fc.nat(8));
    await fc.assert(
      fc.asyncProperty(
        changeArbitrary,
        fc.boolean(),
        async ([offset, bytes, removedCount], keepsLength) => {
          const tail = source.subarray(offset + (keepsLength ? bytes.length : removedCount));
          const damaged = Buffer.concat([source.subarray(0, offset), bytes, tail]);
          expectKnownOutcome(await attemptRestore(new Uint8Array(damaged)));
        },
      ),
      FUZZ_OPTIONS,
    );
  },
);

test('random values in the JSON are refused by name or leave data that loads undamaged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(), { minLength: 1, maxLength: 4 }),
      fc.jsonValue(),
      async (choices, value) => {
        const bytes = editJson(archive, (json) => {
          let parent = json;
          for (const [depth, choice] of choices.entries()) {
            const keys = Object.keys(parent);
            const key = keys[choice % keys.length];
            if (depth === choices.length - 1 || typeof parent[key] !== 'object') {
              parent[key] = value;
              return;
            }
            parent = parent[key];
          }
        });
        expectKnownOutcome(
          await attemptRestore(bytes, expect.objectContaining({ damagedRecords: [] })),
        );
      },
    ),
    FUZZ_OPTIONS,
  );
});
