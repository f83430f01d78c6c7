import { isRecordingActive } from '@/domain/recorder/recording';
import { useDatabase } from '@/store/databaseStore';

export function useIsBeingRecorded(studyId: string): boolean {
  return useDatabase(
    ({ recorder: { recording } }) => recording?.studyId === studyId && isRecordingActive(recording),
  );
}
