import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getFilledColor, PhaseCard } from '@/components/PhaseCard';
import { RecordingStatus } from '@/components/RecordingStatus';
import { formatDuration } from '@/domain/numbers/formatDuration';
import type { Recording } from '@/domain/recorder/schema';
import type { Unit } from '@/domain/study/schema';
import { useClockReading } from '@/hooks/useClockReading';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleIndex } from '@/locales/describeProgress';
import { SPACE } from '@/theme/metrics';
import type { RecorderBodyProps } from './bodyProps';
import { CLOCK_INTERVAL_MS, ClockFigure } from './ClockFigure';
import { LapList } from './LapList';

function LapClock({ recording, unit }: { recording: Recording; unit: Unit }): ReactNode {
  const { t, language } = useTranslation();
  const { progress } = recording;
  const reading = useClockReading(recording, CLOCK_INTERVAL_MS);
  return (
    <>
      <ClockFigure progress={progress} reading={reading} unit={unit} align="center" />
      <AppText preset="figure" color={getFilledColor(progress) ?? 'textMuted'} align="center">
        {t('recorder.total', { duration: formatDuration(reading.totalMs, 'mmss', language) })}
      </AppText>
    </>
  );
}

export function Stopwatch({
  view,
  listedRevision,
  analysis,
  notice,
}: RecorderBodyProps): ReactNode {
  const { t } = useTranslation();
  const { recording, study } = view;
  const { progress } = recording;
  const labels = [describeCycleIndex(progress.cycleIndex, study.mode, t)];
  if (progress.phase === 'ready') labels.unshift(t('recorder.ready'));
  else if (progress.phase === 'interrupted') labels.unshift(t('recorder.interruption'));
  else if (progress.isUntimed) labels.push(t('recorder.untimed'));
  return (
    <>
      <View style={styles.card}>
        <PhaseCard progress={progress}>
          <View style={styles.status}>
            <RecordingStatus
              recording={recording}
              label={labels.join(' · ')}
              color={getFilledColor(progress)}
              showsTotal={false}
            />
          </View>
          <LapClock recording={recording} unit={study.unit} />
        </PhaseCard>
        {notice}
      </View>
      <LapList revision={listedRevision} analysis={analysis} unit={study.unit} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  status: { alignItems: 'center' },
});
