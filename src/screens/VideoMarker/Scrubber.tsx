import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { offsetPosition } from '@/domain/video/frames';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import type { Playback } from './playback';

export function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = useStore(playback.store);
  return (
    <Slider
      accessibilityLabel={t('video.scrubber')}
      value={state.positionMs}
      maximumValue={Math.max(1, state.durationMs)}
      tapToSeek
      minimumTrackTintColor={colors.textSecondary}
      maximumTrackTintColor={colors.controlBorder}
      thumbTintColor={colors.textPrimary}
      onSlidingStart={playback.pause}
      onValueChange={(positionMs) => playback.seekTo(offsetPosition(positionMs, 0, state))}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: 40, marginVertical: -SPACING.sm } });
