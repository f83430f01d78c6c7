import omit from 'lodash/omit';
import { createCopyName } from '@/domain/copyName';
import { putRow, type Database } from '@/domain/database';
import { assertWithinLimit } from '@/domain/limits';
import { unlinkStudyFromLines } from '@/domain/line/studyLinks';
import type { Study } from '@/domain/study/schema';
import {
  createStudy,
  getCurrentRevision,
  replaceRevision,
  type NewStudy,
} from '@/domain/study/study';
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
export function addStudy({ name, mode, stepNames }: Omit<NewStudy, 'unit' | 'method'>): Study {
  const { defaultUnit: unit, defaultMethod: method, language } = getDatabase().settings;
  const names = mode === 'simple' ? [TRANSLATORS[language]('studies.lapStepName')] : stepNames;
  return putStudy(
    createStudy({ name, mode, unit, method, stepNames: names }, createRecordContext()),
  );
}

function formatStopwatchName(createdAt: string): string {
  const { language } = getDatabase().settings;
  const dateTime = formatDateTime(createdAt, language);
  return TRANSLATORS[language]('studies.stopwatchName', { dateTime });
}

function isUnusedStopwatch(study: Study): boolean {
  return (
    study.mode === 'simple' &&
    study.revisions.every((revision) => revision.timeEntries.itemCount === 0) &&
    study.name === formatStopwatchName(study.createdAt)
  );
}

/**
 * Returns a stopwatch study that is named after the current time. One that was opened and left
 * without a lap is used again, so that empty studies do not accumulate.
 */
export function prepareStopwatchStudy(): Study {
  const { createdAt } = createRecordContext();
  const name = formatStopwatchName(createdAt);
  const unusedStudy = Object.values(getDatabase().studies).find(isUnusedStopwatch);
  if (!unusedStudy) return addStudy({ name, mode: 'simple', stepNames: [] });
  const { defaultUnit: unit, defaultMethod: method } = getDatabase().settings;
  const revision = { ...getCurrentRevision(unusedStudy), createdAt };
  return putStudy(replaceRevision({ ...unusedStudy, name, createdAt, unit, method }, revision));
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

export function deleteStudy(studyId: string): void {
  updateDatabase((database) => removeStudy(database, studyId));
}
