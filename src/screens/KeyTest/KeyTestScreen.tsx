import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { isRecordingActive } from '@/domain/recorder/recording';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/databaseStore';
import { refreshInputStatus, useCaptureStore } from '@/store/recorder/capture';
import { KeyTestRun } from './KeyTestRun';

export function KeyTestScreen({ navigation }: StackScreenProps<'KeyTest'>): ReactNode {
  const { t } = useTranslation();
  const isRecording = useDatabase(({ recorder }) => isRecordingActive(recorder.recording));
  const keyCapture = useCaptureStore(({ inputStatus }) => inputStatus?.keyCapture);
  const [runCount, setRunCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    refreshInputStatus().catch(() => setHasFailed(true));
  }, [runCount]);

  function restartTest(): void {
    setHasFailed(false);
    setRunCount(runCount + 1);
  }

  function renderObstacle(): ReactNode {
    if (isRecording) {
      return (
        <EmptyState
          icon="clock"
          title={t('keyTest.recordingActive.title')}
          message={t('keyTest.recordingActive.message')}
        />
      );
    }
    if (hasFailed) {
      return (
        <EmptyState
          icon="alert-circle"
          title={t('keyTest.failure.title')}
          message={t('keyTest.failure.message')}
        >
          <Button label={t('common.retry')} onPress={restartTest} />
        </EmptyState>
      );
    }
    if (keyCapture !== 'unavailable') return null;
    return (
      <EmptyState
        icon="volume-x"
        title={t('keyTest.unavailable.title')}
        message={t('keyTest.unavailable.message')}
      >
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }

  const obstacle = renderObstacle();
  if (obstacle || !keyCapture) return <Screen title={t('keyTest.title')}>{obstacle}</Screen>;
  return (
    <KeyTestRun
      key={runCount}
      supportsBackground={keyCapture === 'foregroundAndBackground'}
      onError={() => setHasFailed(true)}
      onRestart={restartTest}
      onFinish={() => navigation.goBack()}
    />
  );
}
