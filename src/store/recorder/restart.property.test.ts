import * as fc from 'fast-check';
import { getAllItems, PAGE_SIZE } from '@/domain/pagedList';
import { buildDatabase, buildStudy } from '@test/builders';
import { rejectWrite } from '@test/fakes/memoryStorage';
import { installFakeTimers } from '@test/fakeTimers';
import { launchStores, waitForPendingWork } from '@test/launchStores';
import { createRecordingDriver, listTimes } from '@test/recordingDriver';
import { getDatabase, useDatabaseStore } from '../databaseStore';
import { launchApp } from '../launch';
import { openRecorder } from './recorderActions';

const RUN_OPTIONS = { seed: 20270111, numRuns: 1_000 };
const HOUR_MS = 3_600_000;

function createKeyEvent(delayMs, key, phase) {
  return { delayMs, input: { type: 'key', key, phase } };
}

const delayArbitrary = fc.integer({ min: 1, max: 20_000 });

const pressArbitrary = fc
  .tuple(delayArbitrary, fc.constantFrom(40, 599, 600, 1_500), fc.boolean())
  .map(([delayMs, heldMs, hasRepeat]) => [
    createKeyEvent(delayMs, 'volumeUp', 'down'),
    ...(hasRepeat ? [createKeyEvent(heldMs, 'volumeUp', 'repeat')] : []),
    createKeyEvent(hasRepeat ? 0 : heldMs, 'volumeUp', 'up'),
  ]);

const tapArbitrary = fc
  .record({
    delayMs: delayArbitrary,
    input: fc.oneof(
      fc.record({ type: fc.constant('selectStep'), stepIndex: fc.nat(2) }),
      fc.record({
        type: fc.constant('action'),
        action: fc.constantFrom('next', 'interrupt', 'undo', 'skipStep', 'discardMeasurement'),
      }),
    ),
  })
  .map((event) => [event]);

const scenarioArbitrary = fc.record({
  mode: fc.constantFrom('time', 'simple', 'steptimer'),
  // Existing times move the page boundary, and with it the checkpoints, into the recording.
  existingCycleCount: fc.constantFrom(0, PAGE_SIZE - 2),
  events: fc
    .array(fc.oneof(pressArbitrary, tapArbitrary), { minLength: 3, maxLength: 25, size: 'max' })
    .map((groups) => [
      createKeyEvent(0, 'volumeDown', 'down'),
      // Keeps Undo from reaching Start, after which a relaunch rightly closes the Recorder.
      ...groups.map(() => ({ delayMs: 100, input: { type: 'action', action: 'next' } })),
      ...groups.flat(),
      createKeyEvent(500, 'volumeDown', 'down'),
    ]),
});

const indexSetArbitrary = fc.uniqueArray(fc.nat(60), { minLength: 1, maxLength: 6 });

function describeRevision(revision) {
  return {
    times: listTimes(revision),
    cumulativeTimesMs: getAllItems(revision.timeEntries).map(({ endMs }) => endMs),
    unfinishedDurationMs: revision.unfinishedMeasurement?.durationMs,
  };
}

/** The uninterrupted run: the reducer alone, with no storage and no launch. */
function reduceEvents(study, events) {
  const driver = createRecordingDriver(study);
  let atMs = 0;
  for (const { delayMs, input } of events) {
    atMs += delayMs;
    driver.sendInput(atMs, input);
  }
  return driver.getRevision();
}

/** Records `events` under `faults` and returns the revision that a final launch reads from storage. */
async function recordWithFaults(study, events, faults) {
  const services = await launchStores(buildDatabase({ studies: [study] }));
  const { storage, recorderInput } = services;
  let writeIndex = -1;
  let isKilled = false;

  storage.interceptWrite = async (write) => {
    writeIndex += 1;
    if (faults.failedWrites?.includes(writeIndex)) return rejectWrite();
    if (!faults.killsBeforeWrite?.includes(writeIndex)) {
      write();
      if (!faults.killsAfterWrite?.includes(writeIndex)) return undefined;
    }
    isKilled = true;
    return new Promise(() => undefined);
  };

  async function relaunchWhileKilled() {
    while (isKilled) {
      isKilled = false;
      await launchApp(services);
      await waitForPendingWork();
    }
  }

  await openRecorder(study.id);
  for (const [eventIndex, { delayMs, input }] of events.entries()) {
    faults.beforeEvent?.(eventIndex, recorderInput.clock);
    recorderInput.clock.advance(delayMs);
    recorderInput.appendInput(input);
    await waitForPendingWork();
    isKilled ||= faults.killsAfterEvent?.includes(eventIndex) ?? false;
    await relaunchWhileKilled();
  }
  isKilled = true;
  await relaunchWhileKilled();
  return getDatabase().studies[study.id].revisions[0];
}

function assertSameResult(faultsArbitrary) {
  const property = fc.asyncProperty(
    scenarioArbitrary,
    faultsArbitrary,
    async ({ mode, existingCycleCount, events }, faults) => {
      const stepNames = mode === 'simple' ? ['Lap'] : ['A', 'B', 'C'];
      const study = buildStudy({
        mode,
        stepNames,
        cyclesMs: Array(existingCycleCount).fill([900]),
      });
      const expectedResult = describeRevision(reduceEvents(study, events));
      expect(expectedResult.times.length).toBeGreaterThan(0);
      expect(describeRevision(await recordWithFaults(study, events, faults))).toEqual(
        expectedResult,
      );
      expect(useDatabaseStore.getState().damagedRecords).toEqual([]);
    },
  );
  return fc.assert(property, RUN_OPTIONS);
}

beforeEach(installFakeTimers);

test('a kill before or after any write gives the times of an uninterrupted run', () =>
  assertSameResult(
    fc.record({ killsBeforeWrite: indexSetArbitrary, killsAfterWrite: indexSetArbitrary }),
  ));

test('failed writes, with kills between any two events, lose no time', () =>
  assertSameResult(
    fc.record({
      failedWrites: fc.uniqueArray(fc.nat(80), { minLength: 5, maxLength: 60, size: 'max' }),
      killsAfterEvent: indexSetArbitrary,
    }),
  ));

test('a wall clock moved by an hour, then a kill, alters no time', () =>
  assertSameResult(
    fc.tuple(fc.nat(30), fc.constantFrom(HOUR_MS, -HOUR_MS)).map(([faultIndex, offsetMs]) => ({
      beforeEvent: (index, clock) => index === faultIndex && clock.shiftWallClock(offsetMs),
      killsAfterEvent: [faultIndex],
    })),
  ));

test('a reboot alters no time', () =>
  assertSameResult(
    fc.nat(30).map((faultIndex) => ({
      killsAfterEvent: [faultIndex],
      beforeEvent: (index, clock) => index === faultIndex + 1 && clock.reboot(),
    })),
  ));
