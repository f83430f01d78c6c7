import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDateTime } from '@/locales/formatDate';
import { shareBackup } from '@/store/backupActions';
import { useDatabase } from '@/store/databaseStore';
import { SPACE } from '@/theme/metrics';
import { BackupTaskSheet } from './BackupTaskSheet';
import { useBackupTask } from './useBackupTask';

export function BackupCard(): ReactNode {
  const { t, language } = useTranslation();
  const lastBackupAt = useDatabase(({ settings }) => settings.lastBackupAt);
  const task = useBackupTask();

  function startBackup(): Promise<void> {
    return task.start(async (options, showPhase) => {
      showPhase('writing');
      if (await shareBackup({ ...options, onWritten: () => showPhase(undefined) })) return;
      showToast({ message: t('reports.sheet.sharingUnavailable'), tone: 'warning' });
    });
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <View style={styles.text}>
          <AppText preset="caption" color="textMuted">
            {t('backup.lastBackup')}
          </AppText>
          <AppText preset="title">
            {lastBackupAt ? formatDateTime(lastBackupAt, language) : t('backup.never')}
          </AppText>
        </View>
        <Icon
          name={lastBackupAt ? 'shield' : 'shield-off'}
          size={26}
          color={lastBackupAt ? 'success' : 'textMuted'}
        />
      </View>
      <AppText preset="caption" color="textSecondary">
        {t('backup.explanation')}
      </AppText>
      <Button label={t('backup.start')} icon="upload" onPress={startBackup} />
      <BackupTaskSheet
        title={t('backup.title')}
        task={task}
        failureTitle={t('backup.failed')}
        retryLabel={t('common.retry')}
        onRetry={startBackup}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
