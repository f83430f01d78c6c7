import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { runAction } from '@/components/runAction';
import { isRecordingActive } from '@/domain/recorder/recording';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { addStopwatchStudy } from '@/store/studyActions';

/** Absent during a recording, since only one runs at a time. */
export function StartStopwatchButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRecording = useDatabase((database) => isRecordingActive(database.recorder.recording));
  if (isRecording) return null;

  function openStopwatch(): void {
    // The second press of a double tap arrives after the navigation.
    if (navigation.isFocused())
      navigation.navigate('Recorder', { studyId: addStopwatchStudy().id });
  }

  return (
    <Button
      label={t('studies.startStopwatch')}
      icon="watch"
      variant={isCompact ? 'tonal' : 'outline'}
      size={isCompact ? 'small' : 'regular'}
      onPress={() => runAction(openStopwatch)}
    />
  );
}
