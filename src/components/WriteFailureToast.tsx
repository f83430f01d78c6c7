import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabaseStore } from '@/store/databaseStore';
import { showToast } from './toast';

/** Reports when writes begin to fail, and when a retry has stored everything. */
export function WriteFailureToast(): null {
  const { t } = useTranslation();
  const hasWriteFailure = useDatabaseStore((state) => state.hasWriteFailure);
  const reportedFailureRef = useRef(false);

  const reportChange = useEffectEvent((isFailing: boolean) => {
    if (isFailing === reportedFailureRef.current) return;
    reportedFailureRef.current = isFailing;
    showToast(
      isFailing
        ? { message: t('common.errors.writeFailed'), tone: 'error' }
        : { message: t('common.errors.writeRecovered') },
    );
  });

  useEffect(() => reportChange(hasWriteFailure), [hasWriteFailure]);

  return null;
}
