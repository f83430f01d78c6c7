import { resolveLine } from '@/domain/line/resolveLine';
import { getAllItems, createPagedList } from '@/domain/pagedList';
import { getCurrentRevision, replaceRevision } from '@/domain/study/study';
import { createReportContext } from '@/reports/model/reportContext';
import { writeLineReport, writeStudyReport } from '@/reports/writeReports';
import { buildDatabase, createTestId, TEST_CONTEXT } from './builders';
import { createMemoryFiles } from './fakes/memoryFiles';
import { CAPTURED_IMAGE_URI, createFakePrinting } from './fakes/printing';
import { buildLine, buildStation } from './lineBuilders';

/** Each would break a formula, a link, a sheet name, a file name or markup if it were not text. */
export const EDGE_CASE_NAMES = [
  '=1+1',
  '<b>A&B</b>',
  'O\'Neil "x"; y',
  'A/B:C*?',
  'Prüfung 検査',
  'Long name '.repeat(20).slice(0, 199) + '!',
  'Press',
  'PRESS',
  "'_x0041_'",
];

/** Repeatable times that scatter by up to 8 % around `typicalMs`, one column per step. */
export function buildCyclesMs(cycleCount, typicalMs) {
  return Array.from({ length: cycleCount }, (_, cycleIndex) =>
    typicalMs.map((timeMs, stepIndex) => {
      const noiseRatio = Math.sin((cycleIndex + 1) * 12.9898 + stepIndex * 78.233 + timeMs);
      return Math.round(timeMs * (1 + 0.08 * noiseRatio ** 3));
    }),
  );
}

/**
 * Edits the current revision. `steps`, `cycles` and `entries` map an index to the fields to
 * override, `addedEntries` are appended, and any other option is a field of the revision.
 */
export function editRevision(
  study,
  { steps = {}, cycles = {}, entries = {}, addedEntries = [], ...fields },
) {
  const revision = getCurrentRevision(study);
  const overrideFields = (items, fieldsByIndex) =>
    items.map((item, index) => ({ ...item, ...fieldsByIndex[index] }));
  const cycleItems = getAllItems(revision.cycles);
  const newEntries = addedEntries.map(({ stepIndex, cycleIndex, ...entryFields }) => ({
    id: createTestId(),
    kind: 'step',
    startMs: 0,
    deleted: false,
    stepId: revision.steps[stepIndex]?.id,
    cycleId: cycleItems[cycleIndex]?.id,
    ...entryFields,
  }));
  return replaceRevision(study, {
    ...revision,
    ...fields,
    steps: overrideFields(revision.steps, steps),
    cycles: createPagedList(overrideFields(cycleItems, cycles)),
    timeEntries: createPagedList([
      ...overrideFields(getAllItems(revision.timeEntries), entries),
      ...newEntries,
    ]),
  });
}

export function buildLineOfStudies(studies, fields = {}) {
  const elements = studies.map(({ id, name }) => buildStation({ name, studyId: id }));
  return buildLine({ elements, ...fields });
}

async function writeToBytes(write, { settings, createPrinting = createFakePrinting, ...options }) {
  const files = createMemoryFiles();
  const context = createReportContext(buildDatabase({ settings }).settings, TEST_CONTEXT.createdAt);
  await write({
    ...options,
    path: 'report',
    context,
    services: { files, printing: createPrinting(files) },
  });
  return Buffer.from(files.getBytes('report'));
}

/** Returns the file's bytes. With the fake printing service, a 'pdf' is the HTML to be printed. */
export function renderStudyFile(study, format, options = {}) {
  return writeToBytes(
    (job) => writeStudyReport(study, getCurrentRevision(study), format, job),
    options,
  );
}

export function renderLineFile({ line, studies = [], run }, extension, options = {}) {
  const chartImage = { uri: CAPTURED_IMAGE_URI, heightRatio: 0.45 };
  const table = buildDatabase({ studies }).studies;
  return writeToBytes((job) => {
    const resolvedLine = resolveLine(line, table, job.context.settings);
    return writeLineReport(resolvedLine, run, { extension, chartImage }, job);
  }, options);
}
