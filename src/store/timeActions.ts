import type { TimeEntry } from '@/domain/study/schema';
import {
  addSkipMark,
  addTypedCycle,
  addTypedTime,
  putTimeEntry,
  setCycleDeleted,
  type CellAddress,
  type TypedTime,
} from '@/domain/times/timeEdits';
import { getDatabase } from './databaseStore';
import { createRecordContext } from './services';
import { updateRevision, type RevisionAddress } from './studyUpdates';

export function saveTimeEntry({ studyId, revisionId }: RevisionAddress, entry: TimeEntry): void {
  updateRevision(studyId, revisionId, (revision) => putTimeEntry(revision, entry));
}

export function saveCycleDeleted(
  { studyId, revisionId }: RevisionAddress,
  cycleId: string,
  deleted: boolean,
): void {
  updateRevision(studyId, revisionId, (revision) => setCycleDeleted(revision, cycleId, deleted));
}

export function saveTypedTime(
  { studyId, revisionId }: RevisionAddress,
  time: CellAddress & TypedTime & Pick<TimeEntry, 'note'>,
): void {
  const { mode } = getDatabase().studies[studyId];
  updateRevision(studyId, revisionId, (revision) =>
    addTypedTime(revision, mode, time, createRecordContext().createId),
  );
}

export function saveSkipMark(
  { studyId, revisionId }: RevisionAddress,
  address: Required<CellAddress>,
): void {
  updateRevision(studyId, revisionId, (revision) =>
    addSkipMark(revision, address, createRecordContext().createId),
  );
}

export function saveTypedCycle(
  { studyId, revisionId }: RevisionAddress,
  times: readonly TypedTime[],
): void {
  const { mode } = getDatabase().studies[studyId];
  updateRevision(studyId, revisionId, (revision) =>
    addTypedCycle(revision, mode, times, createRecordContext().createId),
  );
}
