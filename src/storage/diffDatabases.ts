import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type { Database, Table } from '@/domain/database';
import type { Revision, Study } from '@/domain/study/schema';
import { DOCUMENT_KEYS, type PagedTableName } from './documentKeys';
import type { DocumentChanges } from './transactionLog';

function forEachChangedRow<Row>(
  previousRows: Table<Row> = {},
  rows: Table<Row> = {},
  visit: (id: string, previousRow: Row | undefined, row: Row | undefined) => void,
): void {
  if (previousRows === rows) return;
  for (const id of Object.keys({ ...previousRows, ...rows })) {
    if (previousRows[id] !== rows[id]) visit(id, previousRows[id], rows[id]);
  }
}

function getStudyHeader(study: Study | undefined): unknown {
  return study ? { ...study, revisions: undefined } : null;
}

function getRevisionHeader(revision: Revision | undefined): unknown {
  return revision ? { ...revision, cycles: undefined, timeEntries: undefined } : null;
}

/** Lists the documents that differ. Without `previous`, lists every document of `database`. */
export function diffDatabases(previous: Database | undefined, database: Database): DocumentChanges {
  const changes: DocumentChanges = {};

  function diffDocument(key: string, previousValue: unknown, value: unknown): void {
    if (previousValue !== value) changes[key] = value ?? null;
  }

  function diffHeader(key: string, previousHeader: unknown, header: unknown): void {
    if (!isEqual(previousHeader, header)) changes[key] = header;
  }

  function diffPages(name: PagedTableName, id: string, before?: Revision, after?: Revision): void {
    const previousPages = before?.[name].pages ?? [];
    const pages = after?.[name].pages ?? [];
    if (previousPages === pages) return;
    const pageCount = Math.max(previousPages.length, pages.length);
    for (let index = 0; index < pageCount; index += 1) {
      if (previousPages[index] === pages[index]) continue;
      changes[DOCUMENT_KEYS.getPageKey(name, id, index)] = pages[index] ?? null;
    }
  }

  function diffStudy(studyId: string, previousStudy?: Study, study?: Study): void {
    const studyKey = DOCUMENT_KEYS.getStudyKey(studyId);
    diffHeader(studyKey, getStudyHeader(previousStudy), getStudyHeader(study));
    const previousRevisions = keyBy(previousStudy?.revisions, 'id');
    forEachChangedRow(previousRevisions, keyBy(study?.revisions, 'id'), (id, before, after) => {
      const revisionKey = DOCUMENT_KEYS.getRevisionKey(studyId, id);
      diffHeader(revisionKey, getRevisionHeader(before), getRevisionHeader(after));
      diffPages('cycles', id, before, after);
      diffPages('timeEntries', id, before, after);
    });
  }

  diffDocument(DOCUMENT_KEYS.settings, previous?.settings, database.settings);
  diffDocument(DOCUMENT_KEYS.recorder, previous?.recorder, database.recorder);
  forEachChangedRow(previous?.studies, database.studies, diffStudy);
  forEachChangedRow(previous?.lines, database.lines, (id, before, after) =>
    diffDocument(DOCUMENT_KEYS.getLineKey(id), before, after),
  );
  forEachChangedRow(previous?.simRuns, database.simRuns, (id, before, after) =>
    diffDocument(DOCUMENT_KEYS.getSimRunKey(id), before, after),
  );
  return changes;
}
