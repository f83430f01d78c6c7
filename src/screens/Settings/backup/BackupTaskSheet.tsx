import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TaskProgress } from '@/components/TaskProgress';
import { useTranslation } from '@/hooks/useTranslation';
import type { BackupTask } from './useBackupTask';

type BackupTaskSheetProps = {
  title: string;
  task: BackupTask;
  failureTitle: string;
  retryLabel: string;
  onRetry: () => void;
};

/** Shows the task's progress or its failure, and nothing otherwise. */
export function BackupTaskSheet({
  title,
  task: { phase, progressRatio, failure, close },
  failureTitle,
  retryLabel,
  onRetry,
}: BackupTaskSheetProps): ReactNode {
  const { t } = useTranslation();
  if (failure) {
    return (
      <Sheet title={title} onClose={close} footer={<Button label={retryLabel} onPress={onRetry} />}>
        <Notice tone="error" title={failureTitle} message={failure.message} />
        {failure.detail && (
          <AppText preset="micro" color="textMuted" numberOfLines={4} selectable>
            {t('backup.detail', { detail: failure.detail })}
          </AppText>
        )}
      </Sheet>
    );
  }
  if (!phase) return null;
  return (
    <Sheet title={title} onClose={close}>
      <AppText color="textSecondary">{t('backup.keepOpen')}</AppText>
      <TaskProgress label={t(`backup.phases.${phase}`)} ratio={progressRatio} onCancel={close} />
    </Sheet>
  );
}
