import { addMark, type MarkCommand } from '@/domain/video/addMark';
import { updateVideo } from '@/domain/video/marks';
import { moveMark } from '@/domain/video/moveMark';
import { getVideoPath } from '@/domain/video/paths';
import { undoMark } from '@/domain/video/undoMark';
import { useDatabaseStore } from './databaseStore';
import { getServices } from './services';
import { updateRevision, type RevisionAddress } from './studyUpdates';

/** Resolves to null if the file is missing. */
export function getVideoUri(fileName: string): Promise<string | null> {
  const { generationId } = useDatabaseStore.getState();
  return getServices().files.getUri(getVideoPath(generationId, fileName));
}

export function saveMark({ studyId, revisionId }: RevisionAddress, command: MarkCommand): void {
  const { createUuid } = getServices().device;
  updateRevision(studyId, revisionId, (revision) => addMark(revision, command, createUuid));
}

export function saveMarkPosition(
  { studyId, revisionId }: RevisionAddress,
  fromMs: number,
  toMs: number,
): void {
  updateRevision(studyId, revisionId, (revision) => moveMark(revision, fromMs, toMs));
}

export function removeLastMark({ studyId, revisionId }: RevisionAddress): void {
  updateRevision(studyId, revisionId, undoMark);
}

export function saveFrameRate({ studyId, revisionId }: RevisionAddress, frameRate: number): void {
  updateRevision(studyId, revisionId, (revision) => updateVideo(revision, { frameRate }));
}
