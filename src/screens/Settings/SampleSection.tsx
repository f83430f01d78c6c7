import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { requestConfirmation } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { runAction } from '@/components/runAction';
import { SectionLabel } from '@/components/SectionLabel';
import { showToast } from '@/components/toast';
import { SAMPLE_LINE_ID } from '@/domain/sample/createSampleLine';
import { hasSampleRecords, isSampleComplete } from '@/domain/sample/sampleRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { deleteSample, loadSample } from '@/store/sampleActions';

export function SampleSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSample = useDatabase(hasSampleRecords);
  const isComplete = useDatabase(isSampleComplete);

  async function openSample(): Promise<void> {
    if (isComplete || (await runAction(loadSample))) {
      navigation.navigate('LineView', { lineId: SAMPLE_LINE_ID });
    }
  }

  async function confirmAndDeleteSample(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sample.deleteTitle'),
      message: t('sample.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(deleteSample))) showToast({ message: t('sample.deleted') });
  }

  const title = t(isComplete ? 'sample.open' : 'sample.load');
  return (
    <>
      <SectionLabel label={t('sample.section')} />
      <RowGroup>
        <ListRow
          icon="package"
          title={title}
          accessibilityLabel={title}
          subtitle={t('sample.loadHint')}
          hasChevron
          onPress={openSample}
        />
        {hasSample && (
          <ListRow
            icon="trash-2"
            color="danger"
            title={t('sample.delete')}
            onPress={confirmAndDeleteSample}
          />
        )}
      </RowGroup>
    </>
  );
}
