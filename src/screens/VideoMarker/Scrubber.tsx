import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { offsetPosition } from '@/domain/video/frames';
import { useTranslation } from '@/hooks/useTranslation';
import { useTheme } from '@/theme/useTheme';
import type { Playback } from './playback';

/** Without a `step`, Android has only 128. The library allocates an array of this length per render. */
const STEP_COUNT = 1000;

export function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = useStore(playback.store);
  const stepMs = Math.max(1, state.durationMs) / STEP_COUNT;
  return (
    <Slider
      accessibilityLabel={t('video.scrubber')}
      value={Math.round(state.positionMs / stepMs)}
      maximumValue={STEP_COUNT}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.textSecondary}
      maximumTrackTintColor={colors.controlBorder}
      thumbTintColor={colors.textPrimary}
      onSlidingStart={playback.pause}
      onValueChange={(stepIndex) => playback.seekTo(offsetPosition(stepIndex * stepMs, 0, state))}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: 44, marginVertical: -10 } });
