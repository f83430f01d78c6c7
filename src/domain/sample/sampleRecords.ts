import type { RecordContext } from '../commonSchemas';
import { assertTotalTimeLimit, putRow, type Database } from '../database';
import { createSampleLine, SAMPLE_LINE_ID } from './createSampleLine';
import { createSampleStudy, getSampleStudyId } from './createSampleStudy';
import { SAMPLE_STUDIES } from './sampleStudies';
import type { SampleTexts } from './texts';

export function hasSampleRecords({ studies, lines }: Database): boolean {
  return [...Object.values(studies), ...Object.values(lines)].some(({ isSample }) => isSample);
}

export function isSampleComplete({ studies, lines }: Database): boolean {
  return (
    SAMPLE_LINE_ID in lines && SAMPLE_STUDIES.every(({ key }) => getSampleStudyId(key) in studies)
  );
}

/** Adds the sample records that are missing. Those that exist keep the user's changes. */
export function addSampleRecords(
  database: Database,
  texts: SampleTexts,
  context: RecordContext,
): Database {
  const missingStudies = SAMPLE_STUDIES.filter(
    ({ key }) => !(getSampleStudyId(key) in database.studies),
  ).map((sampleStudy) => createSampleStudy(sampleStudy, texts, context));
  const studies = missingStudies.reduce(putRow, database.studies);
  assertTotalTimeLimit({ ...database, studies });
  const line = database.lines[SAMPLE_LINE_ID] ?? createSampleLine(texts, context);
  return { ...database, studies, lines: putRow(database.lines, line) };
}
