import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import type { Database, Table } from '@/domain/database';
import { lineSchema } from '@/domain/line/schema';
import { getAllItems } from '@/domain/pagedList';
import { recorderStateSchema } from '@/domain/recorder/schema';
import { settingsSchema } from '@/domain/settings';
import { simRunSchema } from '@/domain/simulation/schema';
import {
  cycleSchema,
  revisionHeaderSchema,
  studyHeaderSchema,
  timeEntrySchema,
  type Cycle,
  type Revision,
  type Study,
  type TimeEntry,
} from '@/domain/study/schema';
import { damagedRecordSchema, type DamagedRecord } from './damagedRecord';
import { DOCUMENT_KEYS } from './documentKeys';
import { createDocumentReader, type DocumentReader } from './documentReader';

export type StoredData = {
  database: Database;
  /** Damaged records that are still in the documents where they were found. */
  damagedRecords: DamagedRecord[];
  /** Damaged records that were copied aside before their document was overwritten. */
  archivedRecords: DamagedRecord[];
};

// These two run once per stored row, which makes them most of the launch time.
const compiledCycleSchema = z.compile(cycleSchema);
const compiledTimeEntrySchema = z.compile(timeEntrySchema);

function isCycle(item: unknown): item is Cycle {
  return z.validate(compiledCycleSchema, item);
}

/** Numbers repeat if the sample is loaded again over the revisions of a damaged sample study. */
function assignDistinctNumbers<Header extends Pick<Revision, 'number' | 'createdAt'>>(
  headers: readonly Header[],
): Header[] {
  let number = 0;
  return sortBy(headers, 'number', 'createdAt').map((header) => {
    number = Math.max(number + 1, header.number);
    return { ...header, number };
  });
}

function readRevisions(reader: DocumentReader, studyId: string): Revision[] {
  const headers = reader.readChildren(`revisions/${studyId}`, revisionHeaderSchema);
  return assignDistinctNumbers(headers).map((header) => {
    const cycles = reader.readPages('cycles', header.id, isCycle);
    const cycleIds = new Set([undefined, ...getAllItems(cycles).map(({ id }) => id)]);
    const stepIds = new Set([undefined, ...header.steps.map(({ id }) => id)]);

    function isTimeEntry(item: unknown): item is TimeEntry {
      return (
        z.validate(compiledTimeEntrySchema, item) &&
        cycleIds.has(item.cycleId) &&
        stepIds.has(item.stepId)
      );
    }

    return {
      ...header,
      cycles,
      timeEntries: reader.readPages('timeEntries', header.id, isTimeEntry),
    };
  });
}

function readStudies(reader: DocumentReader): Table<Study> {
  const studies: Record<string, Study> = {};
  reader.readChildren('studies', studyHeaderSchema, (header) => {
    const revisions = readRevisions(reader, header.id);
    const currentRevision =
      revisions.find(({ id }) => id === header.currentRevisionId) ?? revisions.at(-1);
    if (!currentRevision) return false;
    studies[header.id] = { ...header, currentRevisionId: currentRevision.id, revisions };
    return true;
  });
  return studies;
}

/** Loads every valid record. `defaults` supplies the settings and recorder state if absent. */
export function readDatabase(texts: ReadonlyMap<string, string>, defaults: Database): StoredData {
  const reader = createDocumentReader(texts);
  const settings = reader.readDocument(DOCUMENT_KEYS.settings, settingsSchema);
  const recorder = reader.readDocument(DOCUMENT_KEYS.recorder, recorderStateSchema);
  const studies = readStudies(reader);
  const lines = keyBy(reader.readChildren('lines', lineSchema), 'id');
  const simRuns = reader.readChildren('simRuns', simRunSchema, ({ lineId }) => lineId in lines);
  const archivedRecords = reader.readChildren('damagedRecords', damagedRecordSchema);
  return {
    database: {
      settings: settings ?? defaults.settings,
      studies,
      lines,
      simRuns: keyBy(simRuns, 'id'),
      recorder: recorder ?? defaults.recorder,
    },
    damagedRecords: reader.getDamagedRecords(),
    archivedRecords,
  };
}
