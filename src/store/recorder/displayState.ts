import type { Database } from '@/domain/database';
import type { Timestamp } from '@/domain/recorder/journal';
import { getSequenceSteps, readClocks } from '@/domain/recorder/recording';
import type { Recording } from '@/domain/recorder/schema';
import { getRevision } from '@/domain/study/study';
import { TRANSLATORS, type Translate } from '@/locales/translate';
import type { DisplayState } from '@/services/recorderInput';

export function getNotificationLabels(t: Translate): DisplayState['labels'] {
  return {
    channelName: t('recorder.notification.channelName'),
    ready: t('recorder.ready'),
    interrupted: t('recorder.interruption'),
    start: t('recorder.start'),
    next: t('recorder.notification.next'),
    interrupt: t('recorder.interrupt'),
    endInterruption: t('recorder.endInterruption'),
    stop: t('recorder.stop'),
  };
}

export function getDisplayState(
  database: Database,
  recording: Recording,
  now: Timestamp,
): DisplayState {
  const study = database.studies[recording.studyId];
  const steps = getSequenceSteps(study.mode, getRevision(study, recording.revisionId));
  return {
    title: study.name,
    advancesStep: study.mode === 'time',
    stepNames: steps.map(({ name }) => name),
    phase: recording.progress.phase,
    stepIndex: recording.progress.currentStepIndex,
    elapsedMs: readClocks(recording, now).currentMs,
    accumulatedStepMs: recording.progress.accumulatedMs,
    sequenceNumber: database.recorder.lastSequenceNumber,
    labels: getNotificationLabels(TRANSLATORS[database.settings.language]),
  };
}
