import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabaseStore } from '@/store/databaseStore';

export function StorageNotices(): ReactNode {
  const { t } = useTranslation();
  const damagedCount = useDatabaseStore((state) => state.damagedRecords.length);
  const hasWriteFailure = useDatabaseStore((state) => state.hasWriteFailure);
  return (
    <>
      {hasWriteFailure && <Notice tone="error" message={t('studies.unsavedData')} />}
      {damagedCount > 0 && (
        <Notice
          tone="warning"
          title={t('studies.damaged.title', { count: damagedCount })}
          message={t('studies.damaged.message')}
        />
      )}
    </>
  );
}
