import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/hooks/useTranslation';
import { BackupCard } from './BackupCard';
import { RestoreRow } from './RestoreRow';
import { SpaceUsageRow } from './SpaceUsageRow';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('backup.section')} />
      <BackupCard />
      <RowGroup>
        <RestoreRow />
        <SpaceUsageRow />
      </RowGroup>
    </>
  );
}
