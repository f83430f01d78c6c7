import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { runAction } from '@/components/runAction';
import { LIMITS } from '@/domain/limits';
import { formatDurationWithUnit } from '@/domain/numbers/formatDuration';
import type { Recording } from '@/domain/recorder/schema';
import type { Revision, Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleIndex } from '@/locales/describeProgress';
import { useDatabase } from '@/store/databaseStore';
import {
  discardUnfinishedTime,
  getResumeTimeoutMs,
  keepUnfinishedTime,
  resumeRecording,
} from '@/store/recorder/recorderActions';

function useCanResume(recording: Recording | undefined): boolean {
  const [, setExpiryCount] = useState(0);
  const timeoutMs = recording ? getResumeTimeoutMs(recording) : 0;
  useEffect(() => {
    if (timeoutMs <= 0) return undefined;
    const timer = setTimeout(() => setExpiryCount((expiryCount) => expiryCount + 1), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs]);
  return timeoutMs > 0;
}

type StoppedRecordingNoticeProps = { study: Study; revision: Revision };

/** After Stop: Keep or Discard for the unfinished measurement, and Resume for a short time. */
export function StoppedRecordingNotice({
  study,
  revision,
}: StoppedRecordingNoticeProps): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const recording = useDatabase(({ recorder }) =>
    recorder.recording?.revisionId === revision.id ? recorder.recording : undefined,
  );
  const canResume = useCanResume(recording);

  async function resumeAndOpenRecorder(): Promise<void> {
    if (await resumeRecording()) navigation.navigate('Recorder', { studyId: study.id });
  }

  if (recording?.reachedLimit) {
    const { reachedLimit } = recording;
    const message = t(`common.limits.${reachedLimit}`, { limit: LIMITS[reachedLimit] });
    return <Notice tone="warning" title={t('recorder.stopped.atLimit')} message={message} />;
  }

  const resumeActions = canResume
    ? [{ label: t('recorder.stopped.resume'), onPress: () => runAction(resumeAndOpenRecorder) }]
    : [];
  const measurement = revision.unfinishedMeasurement;
  if (!measurement) {
    return (
      canResume && (
        <Notice
          icon="stop-circle"
          message={t('recorder.stopped.resumeHint')}
          actions={resumeActions}
        />
      )
    );
  }

  const stepName =
    study.mode === 'simple'
      ? describeCycleIndex(measurement.cycleIndex, study.mode, t)
      : (revision.steps.find(({ id }) => id === measurement.stepId)?.name ?? '');
  const duration = formatDurationWithUnit(measurement.durationMs, study.unit, language);
  return (
    <Notice
      icon="stop-circle"
      message={t('recorder.stopped.unfinished', { stepName, duration })}
      actions={[
        {
          label: t('recorder.stopped.keep'),
          onPress: () => runAction(() => keepUnfinishedTime(study, revision.id)),
        },
        {
          label: t('recorder.stopped.discard'),
          onPress: () => runAction(() => discardUnfinishedTime(study, revision.id)),
        },
        ...resumeActions,
      ]}
    />
  );
}
