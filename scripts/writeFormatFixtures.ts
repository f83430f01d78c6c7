// Usage: npm run fixtures. Writes test/fixtures/version1; see docs/backup-format.md before you do.
import { mkdirSync, writeFileSync } from 'node:fs';
import { shareBackup } from '@/store/backupActions';
import { flushDatabase } from '@/store/databaseStore';
import { openRecorder } from '@/store/recorder/recorderActions';
import { buildBackupData, launchWithData, readStoredData } from '@test/backupHelpers';
import { waitForPendingWork } from '@test/launchStores';
import { buildLine, buildPlannedStep, buildStation } from '@test/lineBuilders';
import { buildSampleDatabase } from '@test/sampleDatabase';

const OUTPUT_DIRECTORY = 'test/fixtures/version1';
/** Long enough for the storage to split it into parts. */
const DAMAGED_RECORD = { key: 'lines/damaged', text: `{"name":"${'x'.repeat(80_000)}` };

async function buildData() {
  const sample = buildSampleDatabase('de');
  const { database, videos } = await buildBackupData();
  const plannedSteps = [buildPlannedStep('Load', 10_000), buildPlannedStep('Press', 20_000)];
  const line = buildLine({ elements: [buildStation({ knownCycleS: 30, plannedSteps })] });
  return {
    database: {
      ...sample,
      studies: { ...sample.studies, ...database.studies },
      lines: { ...sample.lines, ...database.lines, [line.id]: line },
      simRuns: database.simRuns,
    },
    damagedRecords: [DAMAGED_RECORD],
    videos,
  };
}

function writeJson(fileName, value) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, `${JSON.stringify(value)}\n`);
}

async function writeFixtures() {
  const { storage, sharing, recorderInput } = await launchWithData(await buildData());
  // A running recording puts the recorder state and a transaction log into the store.
  await openRecorder('sample-housing');
  await recorderInput.pressKey('volumeDown');
  await recorderInput.pressKey('volumeUp', { delayMs: 5_000 });
  await waitForPendingWork();
  await shareBackup();
  await flushDatabase();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeJson('store.json', Object.fromEntries(storage.values));
  writeFileSync(`${OUTPUT_DIRECTORY}/backup.zip`, sharing.sharedFiles[0].bytes);
  writeJson('expected.json', await readStoredData());
}

void writeFixtures();
