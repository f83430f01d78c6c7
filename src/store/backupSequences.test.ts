import * as fc from 'fast-check';
import { launchWithData, readStoredData, restoreArchive } from '@test/backupHelpers';
import { buildDatabase, buildStudy } from '@test/builders';
import { runRandomActions } from '@test/randomActions';
import { buildSampleDatabase } from '@test/sampleDatabase';
import { getAllItems } from '@/domain/pagedList';
import { shareBackup } from './backupActions';
import { flushDatabase, getDatabase } from './databaseStore';

const RUN_OPTIONS = { seed: 20270111, numRuns: 12, unbiased: true, endOnFailure: true };
const ACTION_COUNT = 80;
const TIMEOUT_MS = 60_000;

// A repeated name makes its action more likely.
const EDITS = [
  ...['editTime', 'toggleCycle', 'fillCell', 'typeCycle', 'rateStep'],
  ...['startRevision', 'deleteRevision', 'relaunch'],
];
const STEP_EDITS = ['editSteps', 'restoreStep'];
const RECORDING = ['recordTimes', 'recordTimes', 'resumeRecording', 'keepUnfinishedTime'];
const MARKING = ['importVideo', 'markVideo', 'markVideo', 'moveMark', 'moveMark', 'undoMark'];
const LINE_EDITS = [
  ...['addStudy', 'duplicateStudy', 'deleteStudy', 'setMethod', 'setAllowances', 'rateStep'],
  ...['typeCycle', 'addLine', 'duplicateLine', 'deleteLine', 'addElement', 'changeCycle'],
  ...['deleteElement', 'simulateLine', 'rebalanceLine', 'loadSample', 'deleteSample', 'relaunch'],
];

const buildWithStudy = (fields) => buildDatabase({ studies: [buildStudy(fields)] });

/** A restore repacks the pages of each list, and leaves out the recorder state. */
function normalizeRecords({ studies, lines, simRuns }) {
  const unpackPages = (key, value) => (value?.pages ? getAllItems(value) : value);
  return JSON.parse(JSON.stringify({ studies, lines, simRuns }, unpackPages));
}

async function expectRoundTrip({ sharing }) {
  const expectedRecords = normalizeRecords(getDatabase());
  await shareBackup();
  await flushDatabase();
  const { videos: expectedVideos } = await readStoredData();

  await launchWithData();
  await restoreArchive(sharing.sharedFiles[0].bytes);
  const { database, videos } = await readStoredData();
  expect(normalizeRecords(database)).toEqual(expectedRecords);
  expect(videos).toEqual(expectedVideos);
}

test.each([
  ['a time study', buildWithStudy({ mode: 'time' }), [...EDITS, ...STEP_EDITS, ...RECORDING]],
  ['a step timer', buildWithStudy({ mode: 'steptimer' }), [...EDITS, ...STEP_EDITS, ...RECORDING]],
  ['a stopwatch', buildWithStudy({ mode: 'simple', stepNames: ['Lap'] }), [...EDITS, ...RECORDING]],
  ['a video study', buildWithStudy({ mode: 'video' }), [...EDITS, ...STEP_EDITS, ...MARKING]],
  ['a video without steps', buildWithStudy({ mode: 'video', stepNames: [] }), MARKING],
  ['lines', buildDatabase(), LINE_EDITS],
  [
    'a damaged store',
    buildSampleDatabase('en'),
    [...EDITS, ...RECORDING, 'damageStorage', 'damageStorage', 'loadSample', 'simulateLine'],
  ],
])(
  'the records survive a backup and a restore after random actions on %s',
  async (_, database, actionNames) => {
    const acceptedNames = new Set();
    await fc.assert(
      fc.asyncProperty(fc.infiniteStream(fc.nat()), async (randomValues) => {
        const services = await launchWithData({ database });
        const names = await runRandomActions(randomValues, actionNames, ACTION_COUNT);
        names.forEach((name) => acceptedNames.add(name));
        await expectRoundTrip(services);
      }),
      RUN_OPTIONS,
    );
    expect(acceptedNames).toEqual(new Set(actionNames));
  },
  TIMEOUT_MS,
);
