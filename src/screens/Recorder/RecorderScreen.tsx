import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { describeError, runAction } from '@/components/runAction';
import { Screen } from '@/components/Screen';
import { getSequenceSteps, isRecordingActive } from '@/domain/recorder/recording';
import type { Study } from '@/domain/study/schema';
import { getCurrentRevision } from '@/domain/study/study';
import { useRecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/databaseStore';
import { closeRecorder, openRecorder } from '@/store/recorder/recorderActions';
import { getServices } from '@/store/services';
import { Recorder } from './Recorder';

/** Captures the keys and keeps the screen on while the Recorder has focus. */
function useCapture(studyId: string, isEnabled: boolean): { error: unknown; retry: () => void } {
  const [error, setError] = useState<unknown>();
  const open = useCallback(() => {
    openRecorder(studyId).then(() => setError(undefined), setError);
  }, [studyId]);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      open();
      const allowSleep = getServices().device.keepScreenAwake();
      return () => {
        allowSleep();
        void runAction(closeRecorder);
      };
    }, [isEnabled, open]),
  );
  return { error, retry: open };
}

type StudyRecorderProps = Pick<StackScreenProps<'Recorder'>, 'navigation'> & { study: Study };

function StudyRecorder({ study, navigation }: StudyRecorderProps): ReactNode {
  const studyId = study.id;
  const { t } = useTranslation();
  const view = useRecordingView();
  const isOwnRecording = view?.study.id === studyId;
  const otherStudy =
    !isOwnRecording && isRecordingActive(view?.recording) ? view?.study : undefined;
  const hasSteps = getSequenceSteps(study.mode, getCurrentRevision(study)).length > 0;
  const { error, retry } = useCapture(studyId, hasSteps && !otherStudy);

  if (isOwnRecording && !error && view.recording.progress.phase !== 'stopped') {
    return <Recorder view={view} onRetryCapture={retry} />;
  }

  function renderObstacle(): ReactNode {
    if (otherStudy) {
      return (
        <EmptyState
          icon="clock"
          title={t('recorder.otherRecording.title')}
          message={t('recorder.otherRecording.message', { name: otherStudy.name })}
        >
          <Button
            label={t('recorder.backToRecording')}
            variant="accent"
            onPress={() => navigation.replace('Recorder', { studyId: otherStudy.id })}
          />
        </EmptyState>
      );
    }
    if (!hasSteps) {
      const revisionId = study.currentRevisionId;
      return (
        <EmptyState
          icon="list"
          title={t('recorder.noSteps.title')}
          message={t('recorder.noSteps.message')}
        >
          <Button
            label={t('studyDetail.menu.editSteps')}
            onPress={() => navigation.navigate('EditSteps', { studyId, revisionId })}
          />
        </EmptyState>
      );
    }
    if (!error) return null;
    return (
      <EmptyState
        icon="alert-circle"
        title={t('recorder.cannotStart')}
        message={describeError(error, t)}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    );
  }

  return (
    <Screen title={study.name} isTitleUserText backButton="minimize" hidesBanner>
      {renderObstacle()}
    </Screen>
  );
}

export function RecorderScreen({ route, navigation }: StackScreenProps<'Recorder'>): ReactNode {
  const study = useDatabase((database) => database.studies[route.params.studyId]);
  return study && <StudyRecorder study={study} navigation={navigation} />;
}
