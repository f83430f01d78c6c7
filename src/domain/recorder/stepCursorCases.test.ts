import { readFileSync } from 'node:fs';
import { buildDatabase, buildStudy, createTestId } from '@test/builders';
import { applyJournalEntries } from './applyJournal';
import { getFeedback } from './feedback';
import { getStepElapsedMs } from './progress';
import { createRecording, createRecordingId, isRecordingActive } from './recording';

const cases = readFileSync('test/fixtures/stepCursorCases.txt', 'utf8')
  .trim()
  .split(/\r?\n\r?\n/)
  .slice(1)
  .map((block) => {
    const [heading, ...lines] = block.split(/\r?\n/);
    const [mode, title] = heading.split(': ');
    return { mode, title, rows: lines.map((line) => line.split(/ +/)) };
  });

function parseInput(text) {
  const [name, phase] = text.split('.');
  return phase ? { type: 'key', key: name, phase } : { type: 'action', action: name };
}

/** The clock as a notification shows it, which keeps running while a key is down. */
function formatClockColumn(recording) {
  if (!isRecordingActive(recording)) return '-';
  const { progress, clockAnchor } = recording;
  return String(
    progress.phase === 'interrupted'
      ? clockAnchor.atMs - progress.segmentStartedAtMs
      : getStepElapsedMs(progress, clockAnchor.atMs),
  );
}

describe('the cases shared with the Kotlin step cursor', () => {
  test.each(cases)('$title', ({ mode, rows }) => {
    const study = buildStudy({ mode });
    const recordingId = createRecordingId(study.id, 'case');
    let database = buildDatabase({ studies: [study] });
    database.recorder = { lastSequenceNumber: 0, recording: createRecording(study, recordingId) };

    const actualRows = rows.map(([atMs, input], rowIndex) => {
      const timestamp = { monotonicMs: Number(atMs), epochMs: Number(atMs), clockId: 'boot' };
      const entry = { ...parseInput(input), recordingId, sequenceNumber: rowIndex + 1, timestamp };
      const previous = database.recorder.recording;
      database = applyJournalEntries(database, [entry], createTestId);
      const { recording } = database.recorder;
      const { phase, currentStepIndex } = recording.progress;
      const feedback = getFeedback(mode, previous, recording, entry) ?? '-';
      return [atMs, input, phase, String(currentStepIndex), formatClockColumn(recording), feedback];
    });

    expect(actualRows).toEqual(rows);
  });
});
