import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { RevisionProps } from '@/components/study/revisionProps';
import { getCurrentRevision } from '@/domain/study/study';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { FrequencyOffer } from './FrequencyOffer';
import { StoppedRecordingNotice } from './StoppedRecordingNotice';

export function StudyNotices({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'StudyDetail'>['navigation']>();
  const isBeingRecorded = useIsBeingRecorded(study.id);
  const currentRevision = getCurrentRevision(study);
  return (
    <>
      {revision !== currentRevision && (
        <Notice
          tone="warning"
          icon="archive"
          title={t('studyDetail.olderRevision.title', { number: revision.number })}
          message={t('studyDetail.olderRevision.message', { number: currentRevision.number })}
          actions={[
            {
              label: t('studyDetail.olderRevision.showCurrent'),
              onPress: () => navigation.setParams({ revisionId: undefined }),
            },
          ]}
        />
      )}
      <StoppedRecordingNotice study={study} revision={revision} />
      {isBeingRecorded && <Notice icon="lock" message={t('studyDetail.recordingLock')} />}
      {study.mode === 'steptimer' && !isBeingRecorded && (
        <FrequencyOffer study={study} revision={revision} />
      )}
    </>
  );
}
