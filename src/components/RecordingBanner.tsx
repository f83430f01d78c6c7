import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isRecordingActive } from '@/domain/recorder/recording';
import { useRecordingView } from '@/hooks/useRecordingView';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha } from '@/theme/colors';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { RecordingStatus } from './RecordingStatus';
import { ScalePressable } from './ScalePressable';

/** Leads back to the running recording from any other screen. */
export function RecordingBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const view = useRecordingView();
  if (!view || !isRecordingActive(view.recording)) return null;

  const { recording, study } = view;
  return (
    <ScalePressable
      aria-label={t('recorder.backToRecording')}
      onPress={() => navigation.navigate('Recorder', { studyId: study.id }, { pop: true })}
      style={styles.banner}
    >
      <RecordingStatus recording={recording} label={`${t('recorder.recording')} · ${study.name}`} />
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.6),
    backgroundColor: colors.surfaceHighlight,
  },
}));
