export type PagedTableName = 'cycles' | 'timeEntries';

/** A key's first segment names the document's table. */
export const DOCUMENT_KEYS = {
  settings: 'settings',
  recorder: 'recorder',
  getStudyKey: (studyId: string): string => `studies/${studyId}`,
  getRevisionKey: (studyId: string, revisionId: string): string =>
    `revisions/${studyId}/${revisionId}`,
  getPageKey: (tableName: PagedTableName, revisionId: string, pageIndex: number): string =>
    `${tableName}/${revisionId}/${pageIndex}`,
  getLineKey: (lineId: string): string => `lines/${lineId}`,
  getSimRunKey: (simRunId: string): string => `simRuns/${simRunId}`,
  getDamagedRecordKey: (id: string): string => `damagedRecords/${id}`,
};
