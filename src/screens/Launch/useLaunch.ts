import { useEffect, useState } from 'react';
import type { Services } from '@/services/services';
import { launchApp, type LaunchResult } from '@/store/launch';

type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; result: LaunchResult }
  | { status: 'failed'; error: unknown };

export function useLaunch(services: Services): { launch: LaunchState; retryLaunch: () => void } {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const isLoading = launch.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    launchApp(services).then(
      (result) => setLaunch({ status: 'ready', result }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
  }, [services, isLoading]);

  return { launch, retryLaunch: () => setLaunch({ status: 'loading' }) };
}
