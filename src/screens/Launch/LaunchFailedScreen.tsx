import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { Translate } from '@/locales/translate';
import { NewerSchemaError } from '@/store/launch';
import { FailureLayout } from './FailureLayout';

type LaunchFailedScreenProps = { error: unknown; t: Translate; onRetry: () => void };

export function LaunchFailedScreen({ error, t, onRetry }: LaunchFailedScreenProps): ReactNode {
  const retryButton = <Button label={t('common.retry')} onPress={onRetry} />;
  return error instanceof NewerSchemaError ? (
    <FailureLayout
      icon="download"
      title={t('common.launch.newerSchemaTitle')}
      message={t('common.launch.newerSchemaMessage')}
    >
      {retryButton}
    </FailureLayout>
  ) : (
    <FailureLayout
      icon="hard-drive"
      title={t('common.launch.failedTitle')}
      message={t('common.launch.failedMessage')}
      error={error}
    >
      {retryButton}
    </FailureLayout>
  );
}
