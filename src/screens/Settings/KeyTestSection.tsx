import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { isRecordingActive } from '@/domain/recorder/recording';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';

export function KeyTestSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRecording = useDatabase(({ recorder }) => isRecordingActive(recorder.recording));
  return (
    <>
      <SectionLabel label={t('keyTest.settingsLabel')} />
      <RowGroup>
        <ListRow
          icon="volume-2"
          title={t('keyTest.settingsTitle')}
          subtitle={t(isRecording ? 'keyTest.recordingActive.message' : 'keyTest.settingsSubtitle')}
          isDisabled={isRecording}
          hasChevron={!isRecording}
          onPress={() => navigation.navigate('KeyTest')}
        />
      </RowGroup>
    </>
  );
}
