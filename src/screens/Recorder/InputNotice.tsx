import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { runAction } from '@/components/runAction';
import { useTranslation } from '@/hooks/useTranslation';
import { requestNotificationPermission, useCaptureStore } from '@/store/recorder/capture';
import { getServices } from '@/store/services';

/** Says what is missing for recording by key or from the notification, and how to get it. */
export function InputNotice({ onRetryCapture }: { onRetryCapture: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasInputFailure = useCaptureStore((state) => state.hasInputFailure);
  const permission = useCaptureStore((state) => state.inputStatus?.notificationPermission);

  if (hasInputFailure) {
    const actions = [{ label: t('common.retry'), onPress: onRetryCapture }];
    return <Notice tone="error" message={t('recorder.inputFailure')} actions={actions} />;
  }
  if (permission === 'undetermined') {
    const onPress = (): unknown => runAction(requestNotificationPermission);
    const actions = [{ label: t('recorder.permission.allow'), onPress }];
    return <Notice icon="bell" message={t('recorder.permission.reason')} actions={actions} />;
  }
  if (permission === 'denied') {
    const onPress = (): unknown => runAction(getServices().device.openAppSettings);
    const actions = [{ label: t('recorder.permission.openSettings'), onPress }];
    return <Notice icon="bell-off" message={t('recorder.permission.denied')} actions={actions} />;
  }
  return null;
}
