import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase, useDatabaseStore } from '@/store/databaseStore';
import { updateSettings } from '@/store/settingsActions';

export function StorageNotices(): ReactNode {
  const { t } = useTranslation();
  const damagedCount = useDatabaseStore((state) => state.damagedRecords.length);
  const hasWriteFailure = useDatabaseStore((state) => state.hasWriteFailure);
  const dismissedCount = useDatabase(({ settings }) => settings.dismissedDamagedRecordCount ?? 0);
  const dismissNotice = (): void => updateSettings({ dismissedDamagedRecordCount: damagedCount });
  return (
    <>
      {hasWriteFailure && <Notice tone="error" message={t('studies.unsavedData')} />}
      {damagedCount > dismissedCount && (
        <Notice
          tone="warning"
          title={t('studies.damaged.title', { count: damagedCount })}
          message={t('studies.damaged.message')}
          actions={[{ label: t('studies.damaged.dismiss'), onPress: dismissNotice }]}
        />
      )}
    </>
  );
}
