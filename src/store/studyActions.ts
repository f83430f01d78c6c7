import omit from 'lodash/omit';
import { createCopyName } from '@/domain/copyName';
import { countTimeEntries, putRow, type Database } from '@/domain/database';
import { assertWithinLimit } from '@/domain/limits';
import { unlinkStudyFromLines } from '@/domain/line/studyLinks';
import type { Study } from '@/domain/study/schema';
import { createStudy, type NewStudy } from '@/domain/study/study';
import { copyStudySteps } from '@/domain/study/studyList';
import { formatDateTime } from '@/locales/formatDate';
import { TRANSLATORS } from '@/locales/translate';
import { getDatabase, updateDatabase } from './databaseStore';
import { createRecordContext } from './services';
import { releaseStudyFromRecorder, updateStudy } from './studyUpdates';

function putStudy(study: Study): Study {
  updateDatabase((database) => ({ ...database, studies: putRow(database.studies, study) }));
  return study;
}

/** Takes the unit and the method from the settings. A stopwatch study gets its implicit step. */
export function addStudy(
  { name, mode, stepNames }: Omit<NewStudy, 'unit' | 'method'>,
  context = createRecordContext(),
): Study {
  const { defaultUnit: unit, defaultMethod: method, language } = getDatabase().settings;
  const names = mode === 'simple' ? [TRANSLATORS[language]('studies.lapStepName')] : stepNames;
  return putStudy(createStudy({ name, mode, unit, method, stepNames: names }, context));
}

function formatStopwatchName(createdAt: string): string {
  const { language } = getDatabase().settings;
  const dateTime = formatDateTime(createdAt, language);
  return TRANSLATORS[language]('studies.stopwatchName', { dateTime });
}

/** Adds a stopwatch study that is named after the current time. */
export function addStopwatchStudy(): Study {
  assertWithinLimit('timesInTotal', countTimeEntries(getDatabase().studies) + 1);
  const context = createRecordContext();
  const name = formatStopwatchName(context.createdAt);
  return addStudy({ name, mode: 'simple', stepNames: [] }, context);
}

export function renameStudy(studyId: string, name: string): void {
  assertWithinLimit('nameLength', name.length);
  updateStudy(studyId, (study) => ({ ...study, name }));
}

export function duplicateStudy(studyId: string): Study {
  const { studies, settings } = getDatabase();
  const t = TRANSLATORS[settings.language];
  const study = studies[studyId];
  const copyName = createCopyName(study.name, (name) => t('common.copyName', { name }));
  return putStudy(copyStudySteps(study, copyName, createRecordContext()));
}

export function removeStudy(database: Database, studyId: string): Database {
  return {
    ...unlinkStudyFromLines(releaseStudyFromRecorder(database, studyId), studyId),
    studies: omit(database.studies, studyId),
  };
}

/** Removes the study if `addStopwatchStudy` created it and it has no lap and no name of its own. */
export function removeUnusedStopwatch(database: Database, studyId: string): Database {
  const study = database.studies[studyId];
  const isUnused =
    study.mode === 'simple' &&
    study.name === formatStopwatchName(study.createdAt) &&
    study.revisions.every((revision) => revision.timeEntries.itemCount === 0);
  return isUnused ? removeStudy(database, studyId) : database;
}

export function deleteStudy(studyId: string): void {
  updateDatabase((database) => removeStudy(database, studyId));
}
