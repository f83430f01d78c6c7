import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { IconButton } from '@/components/IconButton';
import { getFilledColor, PhaseCard } from '@/components/PhaseCard';
import { getStepElapsedMs } from '@/domain/recorder/progress';
import type { Unit } from '@/domain/study/schema';
import type { Marking } from '@/domain/video/markingProgress';
import { findSegmentAt, type Segment } from '@/domain/video/timeline';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleIndex, describeStep } from '@/locales/describeProgress';
import type { ColorName } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { getTimeName } from './describeTime';
import type { Playback } from './playback';

type HeadingProps = { label: string; name: string; color?: ColorName; children?: ReactNode };

function Heading({ label, name, color, children }: HeadingProps): ReactNode {
  const { isCompact } = useScreenLayout();
  return (
    <View style={styles.heading}>
      <AppText preset="label" color={color ?? 'textSecondary'} numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.row}>
        <AppText
          role="heading"
          preset={isCompact ? 'title' : 'featured'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          style={styles.name}
        >
          {name}
        </AppText>
        {children}
      </View>
    </View>
  );
}

type StepCardProps = {
  playback: Playback;
  marking: Marking;
  segments: readonly Segment[];
  unit: Unit;
};

/** The running step, or the marked time at the playhead while that is before the last mark. */
export function StepCard({ playback, marking, segments, unit }: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue, unitSymbol } = useDurationFormatter(unit);
  const { isCompact } = useScreenLayout();
  const positionMs = useStore(playback.store, (state) => state.positionMs);
  const { steps, progress, needsStepName } = marking;
  const { phase, segmentStartedAtMs } = progress;

  const segment = positionMs < segmentStartedAtMs ? findSegmentAt(segments, positionMs) : undefined;
  if (segment) {
    const status = t(segment.isDeleted ? 'video.card.deleted' : 'video.card.marked');
    return (
      <Card style={styles.row}>
        <Heading
          label={`${t('times.cycle.name', { number: segment.cycleNumber })} · ${status}`}
          name={getTimeName(segment, t)}
        >
          <Figure
            value={formatValue(segment.entry.durationMs)}
            unit={unitSymbol}
            preset="figureMedium"
          />
        </Heading>
        <IconButton
          label={t('video.card.goToLastMark')}
          icon="skip-forward"
          variant="tonal"
          iconSize={18}
          onPress={() => playback.seekTo(segmentStartedAtMs)}
        />
      </Card>
    );
  }

  const stepName = steps[progress.currentStepIndex]?.name ?? t('video.card.firstStep');
  if (phase === 'ready') {
    return (
      <Card style={styles.row}>
        <Heading label={t('video.card.findStart')} name={stepName} />
      </Card>
    );
  }

  const atMs = Math.max(positionMs, segmentStartedAtMs);
  const isInterrupted = phase === 'interrupted';
  const stepLabel = needsStepName
    ? t('common.stepEditor.step', { number: steps.length })
    : describeStep(progress, steps.length, t);
  const color = getFilledColor(progress);
  return (
    <PhaseCard progress={progress}>
      <View style={styles.row}>
        <Heading
          label={
            isInterrupted
              ? t('recorder.continuesWith', { stepName })
              : `${describeCycleIndex(progress.cycleIndex, 'video', t)} · ${stepLabel}`
          }
          name={isInterrupted ? t('recorder.interruption') : stepName}
          color={color}
        >
          <Figure
            value={formatValue(
              isInterrupted ? atMs - segmentStartedAtMs : getStepElapsedMs(progress, atMs),
            )}
            unit={unitSymbol}
            preset={isCompact ? 'figureMedium' : 'figureLarge'}
            color={color ?? 'accentText'}
          />
        </Heading>
      </View>
    </PhaseCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  heading: { flex: 1, marginVertical: -SPACE.xs },
  name: { flex: 1 },
});
