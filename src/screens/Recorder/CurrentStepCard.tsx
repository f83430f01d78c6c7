import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getFilledColor, PhaseCard } from '@/components/PhaseCard';
import { ProgressBar } from '@/components/ProgressBar';
import { RecordingStatus } from '@/components/RecordingStatus';
import { formatDurationWithUnit } from '@/domain/numbers/formatDuration';
import { useClockReading } from '@/hooks/useClockReading';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleIndex, describeStep } from '@/locales/describeProgress';
import { SPACE } from '@/theme/metrics';
import { CLOCK_INTERVAL_MS, ClockFigure } from './ClockFigure';
import { StepTitle } from './StepTitle';

/** `typicalMs` is the step's value so far, or null before its first time. */
type CurrentStepProps = { view: RecordingView; typicalMs: number | null };

function StepClock({
  view,
  typicalMs,
  showsBar,
}: CurrentStepProps & { showsBar: boolean }): ReactNode {
  const { t } = useTranslation();
  const { progress } = view.recording;
  const reading = useClockReading(view.recording, CLOCK_INTERVAL_MS);
  const ratio = typicalMs && !progress.isUntimed ? reading.stepMs / typicalMs : 0;
  return (
    <View style={styles.clock}>
      <ClockFigure progress={progress} reading={reading} unit={view.study.unit} />
      {showsBar && (
        <ProgressBar
          label={t('recorder.typicalTimeProgress')}
          ratio={ratio}
          color={getFilledColor(progress) ?? 'accent'}
        />
      )}
    </View>
  );
}

function StepNotes({ view: { recording, study, steps }, typicalMs }: CurrentStepProps): ReactNode {
  const { t, language } = useTranslation();
  const { phase, currentStepIndex, isUntimed } = recording.progress;

  if (phase === 'interrupted') {
    return (
      <AppText
        preset="caption"
        color={getFilledColor(recording.progress)}
        numberOfLines={1}
        style={styles.notes}
      >
        {t('recorder.continuesWith', { stepName: steps[currentStepIndex].name })}
      </AppText>
    );
  }
  const typicalTime =
    typicalMs === null
      ? t('recorder.noUsualTime')
      : t('recorder.typicalTime', {
          duration: formatDurationWithUnit(typicalMs, study.unit, language),
        });
  return (
    <View style={styles.notes}>
      <AppText preset="caption" color={isUntimed ? 'warning' : 'textMuted'} numberOfLines={1}>
        {isUntimed ? t('recorder.untimed') : typicalTime}
      </AppText>
      {study.mode === 'time' && (
        <AppText
          preset="caption"
          color="textMuted"
          numberOfLines={1}
          align="right"
          style={styles.nextStep}
        >
          {t('recorder.nextStepName', {
            stepName: steps[(currentStepIndex + 1) % steps.length].name,
          })}
        </AppText>
      )}
    </View>
  );
}

export function CurrentStepCard({ view, typicalMs }: CurrentStepProps): ReactNode {
  const { t } = useTranslation();
  const { recording, study, steps } = view;
  const { progress } = recording;
  // On a short screen, the step timer needs the room for its grid.
  const isReduced = useScreenLayout().isCompact && study.mode === 'steptimer';

  const labels = [
    progress.phase === 'ready'
      ? t('recorder.ready')
      : describeCycleIndex(progress.cycleIndex, study.mode, t),
  ];
  if (study.mode === 'time') labels.push(describeStep(progress, steps.length, t));
  return (
    <PhaseCard progress={progress}>
      <RecordingStatus
        recording={recording}
        label={labels.join(' · ')}
        color={getFilledColor(progress)}
      />
      <StepTitle view={view} isSingleLine={isReduced} />
      <StepClock view={view} typicalMs={typicalMs} showsBar={!isReduced} />
      {!isReduced && <StepNotes view={view} typicalMs={typicalMs} />}
    </PhaseCard>
  );
}

const styles = StyleSheet.create({
  clock: { gap: SPACE.sm },
  notes: {
    flexDirection: 'row',
    gap: SPACE.md,
    marginTop: SPACE.sm,
  },
  nextStep: { flex: 1 },
});
