import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RecordingStatus } from '@/components/RecordingStatus';
import { isRecordingActive } from '@/domain/recorder/recording';
import { useRecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleIndex, describeStep } from '@/locales/describeProgress';
import { RADIUS, SPACE } from '@/theme/metrics';

export function RecordingCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useRecordingView();
  if (!view || !isRecordingActive(view.recording)) return null;

  const { recording, study, steps } = view;
  const { progress } = recording;
  const phaseLabel = t(
    progress.phase === 'interrupted' ? 'recorder.interruption' : 'recorder.recording',
  );
  const stepName = steps[progress.currentStepIndex].name;
  return (
    <Card variant="highlighted" style={styles.card}>
      <RecordingStatus
        recording={recording}
        label={`${phaseLabel} · ${describeCycleIndex(progress.cycleIndex, study.mode, t)}`}
      />
      <AppText preset="featured" numberOfLines={2}>
        {study.name}
      </AppText>
      {study.mode !== 'simple' && (
        <AppText preset="caption" color="textMuted" numberOfLines={1}>
          {study.mode === 'time'
            ? `${describeStep(progress, steps.length, t)} · ${stepName}`
            : stepName}
        </AppText>
      )}
      <Button
        label={t('recorder.backToRecording')}
        icon="maximize-2"
        variant="accent"
        onPress={() => navigation.navigate('Recorder', { studyId: study.id })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  button: { marginTop: SPACE.md, borderRadius: RADIUS.pill },
});
