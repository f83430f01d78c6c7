import { getAllItems } from '@/domain/pagedList';
import { applyJournalEntries } from '@/domain/recorder/applyJournal';
import { createRecordingId, readClocks } from '@/domain/recorder/recording';
import { buildDatabase, buildStudy, createTestId } from './builders';
import { createFakeClock } from './fakes/clock';

/** Lists a revision's entries as `[cycle number, step name, kind, durationMs]`. */
export function listTimes(revision) {
  const cycles = getAllItems(revision.cycles);
  return getAllItems(revision.timeEntries).map(({ cycleId, stepId, kind, durationMs }) => [
    cycles.find(({ id }) => id === cycleId).index + 1,
    revision.steps.find(({ id }) => id === stepId).name,
    kind,
    durationMs,
  ]);
}

/** Feeds inputs to the reducer, without stores. Each `atMs` counts from the driver's creation. */
export function createRecordingDriver(study = buildStudy()) {
  const clock = createFakeClock();
  const recordingId = createRecordingId(study.id, 'test');
  let database = buildDatabase({ studies: [study] });
  let nowMs = 0;
  let sequenceNumber = 0;

  function getTimestampAt(atMs) {
    clock.advance(atMs - nowMs);
    nowMs = atMs;
    return clock.getTimestamp();
  }

  const driver = {
    clock,
    sendInput(atMs, input) {
      sequenceNumber += 1;
      const entry = { ...input, recordingId, sequenceNumber, timestamp: getTimestampAt(atMs) };
      database = applyJournalEntries(database, [entry], createTestId);
      return driver;
    },
    sendAction: (atMs, action) => driver.sendInput(atMs, { type: 'action', action }),
    sendKey: (atMs, key, phase) => driver.sendInput(atMs, { type: 'key', key, phase }),
    selectStep: (atMs, stepIndex) => driver.sendInput(atMs, { type: 'selectStep', stepIndex }),
    pressUp: (atMs, heldMs = 80) =>
      driver.sendKey(atMs, 'volumeUp', 'down').sendKey(atMs + heldMs, 'volumeUp', 'up'),
    pressDown: (atMs) => driver.sendKey(atMs, 'volumeDown', 'down'),

    getStudy: () => database.studies[study.id],
    getRevision: () => driver.getStudy().revisions.at(-1),
    getRecording: () => database.recorder.recording,
    getProgress: () => driver.getRecording().progress,
    getTimes: () => listTimes(driver.getRevision()),
    readClocks: (atMs) => readClocks(driver.getRecording(), getTimestampAt(atMs)),
  };
  return driver;
}
