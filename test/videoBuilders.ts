import { getAllItems } from '@/domain/pagedList';
import { listRecordedTimes } from '@/domain/recorder/recordedTimes';
import { replaceRevision } from '@/domain/study/study';
import { applyTimeChanges, putTimeEntry } from '@/domain/times/timeEdits';
import { addMark } from '@/domain/video/addMark';
import { buildStudy, createTestId } from './builders';

/** Each of `marks` is a `MarkCommand`, or a position in milliseconds for a plain mark. */
export function addMarks(revision, ...marks) {
  return marks
    .map((mark) => (typeof mark === 'number' ? { type: 'next', atMs: mark } : mark))
    .reduce((result, command) => addMark(result, command, createTestId), revision);
}

export function interruptAt(atMs) {
  return { type: 'interrupt', atMs };
}

/** `video` overrides fields of the revision's video, and the other options those of the study. */
export function buildVideoStudy({ marks = [], video = {}, ...fields } = {}) {
  const study = buildStudy({ name: 'Leak test', mode: 'video', ...fields });
  const revision = { ...study.revisions[0], video: { fileName: 'clip.mp4', ...video } };
  return replaceRevision(study, addMarks(revision, ...marks));
}

export function buildVideoRevision(options) {
  return buildVideoStudy(options).revisions[0];
}

/** The undeleted times in marking order, such as '1 A 2000' or '1 special 500'. */
export function describeTimes(revision) {
  return listRecordedTimes(revision)
    .reverse()
    .map(({ cycleNumber, stepName, entry: { kind, durationMs } }) =>
      [cycleNumber, kind === 'step' ? stepName : kind, durationMs].join(' '),
    );
}

/** Changes the entry at `entryIndex` as Study Detail does. */
export function editEntry(revision, entryIndex, changes) {
  const entry = getAllItems(revision.timeEntries)[entryIndex];
  const { durationMs = entry.durationMs } = changes;
  return putTimeEntry(revision, { ...applyTimeChanges(entry, { durationMs }), ...changes });
}

export function nameStep(atMs, newStepName) {
  return { type: 'next', atMs, newStepName };
}
