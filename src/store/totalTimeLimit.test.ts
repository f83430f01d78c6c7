import times from 'lodash/times';
import { buildDatabase, buildStudy } from '@test/builders';
import { launchStores, waitForPendingWork } from '@test/launchStores';
import { countTimeEntries } from '@/domain/database';
import { LimitError, LIMITS } from '@/domain/limits';
import { getDatabase } from './databaseStore';
import { openRecorder } from './recorder/recorderActions';
import { saveRevisionNote } from './revisionActions';
import { saveTypedCycle } from './timeActions';

const TOTAL_LIMIT = 5;

let recordedStudy;
let editedStudy;
let recorderInput;

function typeCycle() {
  const [{ id: revisionId, steps }] = editedStudy.revisions;
  saveTypedCycle({ studyId: editedStudy.id, revisionId }, [{ stepId: steps[0].id, durationMs: 9 }]);
}

async function startRecording() {
  await openRecorder(recordedStudy.id);
  recorderInput.pressKey('volumeDown');
  await waitForPendingWork();
}

beforeEach(async () => {
  jest.replaceProperty(LIMITS, 'timesInTotal', TOTAL_LIMIT);
  recordedStudy = buildStudy();
  editedStudy = buildStudy({ cyclesMs: times(TOTAL_LIMIT - 1, () => [1_000]) });
  ({ recorderInput } = await launchStores(
    buildDatabase({ studies: [recordedStudy, editedStudy] }),
  ));
});

afterEach(() => jest.restoreAllMocks());

test('a typed time can reach timesInTotal', () => {
  typeCycle();
  expect(countTimeEntries(getDatabase().studies)).toBe(TOTAL_LIMIT);
});

test('a typed time cannot take the last free time from a running recording', async () => {
  await startRecording();
  expect(typeCycle).toThrow(LimitError);
});

test('other studies stay editable after a recording has reached timesInTotal', async () => {
  await startRecording();
  recorderInput.pressKey('volumeUp', { delayMs: 1_000 });
  await waitForPendingWork();
  saveRevisionNote({ studyId: editedStudy.id, revisionId: editedStudy.currentRevisionId }, 'Note');
  expect(getDatabase().studies[editedStudy.id].revisions[0].note).toBe('Note');
});
