import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';
import { isRecordingActive } from '@/domain/recorder/recording';
import { useTranslation } from '@/hooks/useTranslation';
import { TRANSLATORS } from '@/locales/translate';
import { navigationRef } from '@/navigation/navigationRef';
import { getDatabase, useDatabase } from '@/store/databaseStore';
import { restoreBackup, type BackupSummary } from '@/store/restoreActions';
import { getServices } from '@/store/services';
import { BackupTaskSheet } from './BackupTaskSheet';
import { confirmRestore } from './confirmRestore';
import { useBackupTask } from './useBackupTask';

/** Remounts every screen and replaces any Undo toast, so that nothing refers to the old records. */
function showRestoredData(): void {
  navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
  const t = TRANSLATORS[getDatabase().settings.language];
  showToast({ message: t('backup.restore.done'), tone: 'success' });
}

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const isRecording = useDatabase(({ recorder }) => isRecordingActive(recorder.recording));
  const task = useBackupTask();

  function startRestore(): Promise<void> {
    return task.start(async (options, showPhase) => {
      async function confirmSummary(summary: BackupSummary): Promise<boolean> {
        showPhase(undefined);
        const isConfirmed = await confirmRestore(summary);
        if (isConfirmed) showPhase('restoring');
        return isConfirmed;
      }

      const document = await getServices().documentPicker.pickDocument();
      if (!document) return;
      showPhase('checking');
      if (await restoreBackup(document, { ...options, confirm: confirmSummary }))
        showRestoredData();
    });
  }

  return (
    <>
      <ListRow
        icon="download"
        title={t('backup.restore.title')}
        subtitle={t(isRecording ? 'backup.recordingActive' : 'backup.restore.hint')}
        isDisabled={isRecording}
        hasChevron={!isRecording}
        onPress={startRestore}
      />
      <BackupTaskSheet
        title={t('backup.restore.title')}
        task={task}
        failureTitle={t('backup.restore.failed')}
        retryLabel={t('backup.restore.chooseFile')}
        onRetry={startRestore}
      />
    </>
  );
}
