import { BackupError } from '@/backup/backupError';
import { describeError } from '@/components/runAction';
import { LimitError, LIMITS } from '@/domain/limits';
import { formatByteSize } from '@/domain/numbers/formatByteSize';
import type { Language } from '@/domain/settings';
import { TRANSLATORS } from '@/locales/translate';
import { DiskFullError } from '@/store/exportFiles';
import { InsufficientSpaceError } from '@/store/freeSpace';
import { RecordingActiveError } from '@/store/studyUpdates';

/** `detail` is technical English that names the entry or record. */
export type Failure = { message: string; detail?: string };

export function describeFailure(error: unknown, language: Language): Failure {
  const t = TRANSLATORS[language];
  if (error instanceof BackupError) {
    return { message: t(`backup.problems.${error.problem}`), detail: error.message };
  }
  if (error instanceof LimitError) {
    const { limitName } = error;
    const limitText =
      limitName === 'timesInTotal' || limitName === 'timesPerRevision'
        ? t(`backup.limits.${limitName}`, { limit: LIMITS[limitName] })
        : describeError(error, t);
    return { message: `${t('backup.problems.overLimit')} ${limitText}` };
  }
  if (error instanceof InsufficientSpaceError) {
    return {
      message: t('backup.needsSpace', { size: formatByteSize(error.requiredBytes, language) }),
    };
  }
  if (error instanceof DiskFullError) return { message: t('reports.sheet.noSpace') };
  if (error instanceof RecordingActiveError) return { message: t('backup.recordingActive') };
  return { message: describeError(error, t) };
}
