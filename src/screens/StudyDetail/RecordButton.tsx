import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { RevisionProps } from '@/components/study/revisionProps';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useTranslation } from '@/hooks/useTranslation';

export function RecordButton({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBeingRecorded = useIsBeingRecorded(study.id);
  const hasEntries = revision.timeEntries.itemCount > 0;
  const params = { studyId: study.id };

  if (study.mode === 'video') {
    return (
      <Button
        icon="film"
        label={t(`studyDetail.actions.${hasEntries ? 'continueMarking' : 'startMarking'}`)}
        onPress={() => navigation.navigate('VideoMarker', params)}
      />
    );
  }
  const idleAction = hasEntries ? 'continue' : 'start';
  return (
    <Button
      icon={isBeingRecorded ? 'disc' : 'play'}
      variant={isBeingRecorded ? 'accent' : 'primary'}
      label={t(`studyDetail.actions.${isBeingRecorded ? 'returnToRecording' : idleAction}`)}
      onPress={() => navigation.navigate('Recorder', params, { pop: true })}
    />
  );
}
