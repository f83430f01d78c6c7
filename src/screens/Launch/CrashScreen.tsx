import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';
import type { TabRoutes } from '@/navigation/routes';
import { FailureLayout } from './FailureLayout';

type CrashScreenProps = { error: unknown; onOpenTab: (tabName: keyof TabRoutes) => void };

/** Also leads to Settings, so that a backup is possible even if the list of studies fails. */
export function CrashScreen({ error, onOpenTab }: CrashScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureLayout
      icon="alert-triangle"
      title={t('common.launch.crashTitle')}
      message={t('common.launch.crashMessage')}
      error={error}
    >
      <Button label={t('common.launch.openStudies')} onPress={() => onOpenTab('Studies')} />
      <Button
        label={t('common.launch.openSettings')}
        variant="outline"
        onPress={() => onOpenTab('Settings')}
      />
    </FailureLayout>
  );
}
