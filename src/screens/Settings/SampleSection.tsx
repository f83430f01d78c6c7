import type { ReactNode } from 'react';
import { requestConfirmation } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { runAction } from '@/components/runAction';
import { SectionLabel } from '@/components/SectionLabel';
import { showToast } from '@/components/toast';
import { useSampleLine } from '@/components/useSampleLine';
import { hasSampleRecords } from '@/domain/sample/sampleRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { deleteSample } from '@/store/sampleActions';

export function SampleSection(): ReactNode {
  const { t } = useTranslation();
  const hasSample = useDatabase(hasSampleRecords);
  const { label, openSample } = useSampleLine();

  async function confirmAndDeleteSample(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sample.deleteTitle'),
      message: t('sample.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(deleteSample))) showToast({ message: t('sample.deleted') });
  }

  return (
    <>
      <SectionLabel label={t('sample.section')} />
      <RowGroup>
        <ListRow
          icon="package"
          title={label}
          accessibilityLabel={label}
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
