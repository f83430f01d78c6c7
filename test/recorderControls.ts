import { getDatabase } from '@/store/databaseStore';
import { getServices } from '@/store/services';
import { buildDatabase, buildStudy } from './builders';
import { listTimes } from './recordingDriver';
import { renderApp, runAndSettle } from './renderApp';

export function renderRecorder(study = buildStudy(), services = undefined) {
  const database = buildDatabase({ studies: [study] });
  return renderApp({ database, services, route: ['Recorder', { studyId: study.id }] });
}

/** Lets `delayMs` pass, then presses a volume key for `heldMs`. */
export function pressVolumeKey(key, options) {
  return runAndSettle(() => getServices().recorderInput.pressKey(key, options));
}

/** Advances the device clock, and the timers far enough for every visible clock to tick. */
export function advanceClock(durationMs) {
  return runAndSettle(() => {
    getServices().recorderInput.clock.advance(durationMs);
    jest.advanceTimersByTime(Math.min(durationMs, 250));
  });
}

/** The times of the only study's newest revision. */
export function getStoredTimes() {
  const [study] = Object.values(getDatabase().studies);
  return listTimes(study.revisions.at(-1));
}
