import { LimitError, LIMITS } from '@/domain/limits';
import { TaskCancelledError } from '@/domain/task';
import { TRANSLATORS, type Translate } from '@/locales/translate';
import { getDatabase } from '@/store/databaseStore';
import { RecordingActiveError } from '@/store/studyUpdates';
import { showToast } from './toast';

export function describeError(error: unknown, t: Translate): string {
  if (error instanceof LimitError) {
    return t(`common.limits.${error.limitName}`, { limit: LIMITS[error.limitName] });
  }
  if (error instanceof RecordingActiveError) return t('common.errors.recordingActive');
  const detail = error instanceof Error ? error.message : String(error);
  return t('common.errors.unexpected', { detail });
}

/**
 * Calls `action` synchronously and resolves to whether it succeeded. A failure shows its reason in
 * a toast; a cancelled task shows nothing.
 */
export async function runAction(action: () => unknown): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    if (!(error instanceof TaskCancelledError)) {
      const t = TRANSLATORS[getDatabase().settings.language];
      showToast({ message: describeError(error, t), tone: 'error' });
    }
    return false;
  }
}
