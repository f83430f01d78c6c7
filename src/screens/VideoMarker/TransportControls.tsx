import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import type { Playback } from './playback';
import { RepeatButton } from './RepeatButton';

export function TransportControls({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const framesPerSecond = useStore(playback.store, (state) => Math.round(state.frameRate));
  return (
    <View style={styles.row}>
      <RepeatButton
        accessibilityLabel={t('video.secondBack')}
        text="−1 s"
        onTrigger={() => playback.stepFrames(-framesPerSecond)}
      />
      <RepeatButton
        accessibilityLabel={t('video.frameBack')}
        text="1"
        leadingIcon="chevron-left"
        onTrigger={() => playback.stepFrames(-1)}
      />
      <IconButton
        label={t(isPlaying ? 'video.pause' : 'video.play')}
        icon={isPlaying ? 'pause' : 'play'}
        variant="primary"
        onPress={isPlaying ? playback.pause : playback.play}
        style={styles.playButton}
      />
      <RepeatButton
        accessibilityLabel={t('video.frameForward')}
        text="1"
        trailingIcon="chevron-right"
        onTrigger={() => playback.stepFrames(1)}
      />
      <RepeatButton
        accessibilityLabel={t('video.secondForward')}
        text="+1 s"
        onTrigger={() => playback.stepFrames(framesPerSecond)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  playButton: { flex: 1 },
});
