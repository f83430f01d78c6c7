import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { isRecordingActive } from '@/domain/recorder/recording';
import { getDatabase, PinnedDatabaseContext, useDatabase } from '@/store/databaseStore';

/**
 * Shows a covered screen a fixed version of the data while a recording runs, so that it
 * recalculates nothing on a key event. `freezeOnBlur` spares the screen right under the top one.
 */
export function PinnedWhileRecording({ children }: { children: ReactNode }): ReactNode {
  const isRecording = useDatabase((database) => isRecordingActive(database.recorder.recording));
  const isPinned = !useIsFocused() && isRecording;
  const pinnedDatabase = useMemo(() => (isPinned ? getDatabase() : undefined), [isPinned]);
  return <PinnedDatabaseContext value={pinnedDatabase}>{children}</PinnedDatabaseContext>;
}
