import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { RecordingStatus } from '@/components/RecordingStatus';
import { formatDurationWithUnit } from '@/domain/numbers/formatDuration';
import type { Recording } from '@/domain/recorder/schema';
import type { Unit } from '@/domain/study/schema';
import { useClockReading } from '@/hooks/useClockReading';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycle, describeStep } from '@/locales/describeProgress';
import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/textStyles';
import { CLOCK_INTERVAL_MS, ClockFigure } from './ClockFigure';
import { fitStepName, getStepNameHeight } from './fitStepName';
import { useRecorderLayout } from './layout';
import { getFilledColor, PhaseCard } from './PhaseCard';

const COMPACT_NAME_RATIO = 0.76;

type StepClockProps = { recording: Recording; unit: Unit; usualMs: number | null };

function StepClock({ recording, unit, usualMs }: StepClockProps): ReactNode {
  const { t } = useTranslation();
  const { progress } = recording;
  const reading = useClockReading(recording, CLOCK_INTERVAL_MS);
  const ratio = usualMs && !progress.isUntimed ? reading.stepMs / usualMs : 0;
  return (
    <>
      <ClockFigure progress={progress} reading={reading} unit={unit} />
      <ProgressBar
        label={t('recorder.usualTimeProgress')}
        ratio={ratio}
        color={getFilledColor(progress) ?? 'accent'}
      />
    </>
  );
}

type CurrentStepCardProps = { view: RecordingView; usualMs: number | null };

export function CurrentStepCard({ view, usualMs }: CurrentStepCardProps): ReactNode {
  const { t, language } = useTranslation();
  const { cardContentWidth, isCompact } = useRecorderLayout();
  const { recording, study, steps } = view;
  const { progress } = recording;
  const { phase, currentStepIndex } = progress;
  const stepName = steps[currentStepIndex].name;
  const filledColor = getFilledColor(progress);

  const maxFontSize = Math.round(
    TEXT_STYLES.display.fontSize * (isCompact ? COMPACT_NAME_RATIO : 1),
  );
  const title = phase === 'interrupted' ? t('recorder.interruption') : stepName;
  const titles = [t('recorder.interruption'), ...steps.map(({ name }) => name)];
  const { fontSize, lineHeight } = fitStepName(title, cardContentWidth, maxFontSize);

  const labels = [phase === 'ready' ? t('recorder.ready') : describeCycle(progress, study.mode, t)];
  if (study.mode === 'time') labels.push(describeStep(progress, steps.length, t));

  function describeUsualTime(): string {
    if (progress.isUntimed) return t('recorder.untimed');
    if (usualMs === null) return t('recorder.noUsualTime');
    return t('recorder.usualTime', {
      duration: formatDurationWithUnit(usualMs, study.unit, language),
    });
  }

  function describeNextStep(): string {
    if (phase === 'interrupted') return t('recorder.continuesWith', { stepName });
    if (study.mode !== 'time') return '';
    return t('recorder.nextStepName', {
      stepName: steps[(currentStepIndex + 1) % steps.length].name,
    });
  }

  return (
    <PhaseCard progress={progress}>
      <RecordingStatus recording={recording} label={labels.join(' · ')} color={filledColor} />
      <View
        style={[styles.title, { height: getStepNameHeight(titles, cardContentWidth, maxFontSize) }]}
      >
        <AppText
          role="heading"
          aria-live="polite"
          preset="display"
          color={filledColor}
          numberOfLines={2}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ fontSize, lineHeight }}
        >
          {title}
        </AppText>
      </View>
      <StepClock recording={recording} unit={study.unit} usualMs={usualMs} />
      <View style={styles.notes}>
        {phase !== 'interrupted' && (
          <AppText
            preset="caption"
            color={progress.isUntimed ? 'warning' : 'textMuted'}
            numberOfLines={1}
            style={styles.usualTime}
          >
            {describeUsualTime()}
          </AppText>
        )}
        <AppText
          preset="caption"
          color={filledColor ?? 'textMuted'}
          numberOfLines={1}
          style={styles.nextStep}
        >
          {describeNextStep()}
        </AppText>
      </View>
    </PhaseCard>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center' },
  notes: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
  usualTime: { flexShrink: 0 },
  nextStep: { flexShrink: 1 },
});
