import { requestConfirmation } from '@/components/confirmation';
import { FigureStrip } from '@/components/FigureStrip';
import { Notice } from '@/components/Notice';
import { formatDateTime } from '@/locales/formatDate';
import { TRANSLATORS } from '@/locales/translate';
import { getDatabase } from '@/store/databaseStore';
import type { BackupSummary } from '@/store/restoreActions';

export function confirmRestore(summary: BackupSummary): Promise<boolean> {
  const { settings, studies, lines } = getDatabase();
  const t = TRANSLATORS[settings.language];
  const studyCount = Object.keys(studies).length;
  const lineCount = Object.keys(lines).length;
  const figures = [
    { label: t('common.tabs.studies'), value: String(summary.studyCount) },
    { label: t('common.tabs.lines'), value: String(summary.lineCount) },
    { label: t('backup.space.videoBytes'), value: String(summary.videoCount) },
  ];
  const warning = t('backup.restore.replaces', {
    studies: t('studies.count', { count: studyCount }),
    lines: t('lines.count', { count: lineCount }),
  });
  return requestConfirmation({
    title: t('backup.restore.confirmTitle'),
    message: t('backup.restore.createdOn', {
      dateTime: formatDateTime(summary.createdAt, settings.language),
    }),
    confirmLabel: t('backup.restore.confirm'),
    isDestructive: true,
    details: (
      <>
        <FigureStrip figures={figures} />
        {studyCount + lineCount > 0 && <Notice tone="warning" message={warning} />}
      </>
    ),
  });
}
