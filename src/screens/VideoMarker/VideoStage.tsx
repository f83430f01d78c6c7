import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { formatDuration } from '@/domain/numbers/formatDuration';
import { getFrameIndex } from '@/domain/video/frames';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha, DARK_COLORS } from '@/theme/colors';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import type { Playback } from './playback';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const OVERLAY_COLOR = applyAlpha(DARK_COLORS.backgroundEnd, 0.85);

function PositionLabel({ playback }: { playback: Playback }): ReactNode {
  const { t, language } = useTranslation();
  const { status, positionMs, frameRate } = useStore(playback.store);
  if (status === 'loading') {
    return <ActivityIndicator color={DARK_COLORS.textSecondary} style={StyleSheet.absoluteFill} />;
  }
  return (
    <View style={styles.label}>
      <AppText preset="figureMicro" style={styles.labelText}>
        {t('video.position', {
          position: formatDuration(positionMs, 'mmss', language),
          frameIndex: getFrameIndex(positionMs, frameRate),
        })}
      </AppText>
    </View>
  );
}

type VideoStageProps = {
  player: VideoPlayer;
  playback: Playback;
  aspectRatio?: number;
  isEnlarged: boolean;
  onToggleSize: () => void;
};

/** As tall as the video at full width, or as the room that the controls leave. */
export function VideoStage({
  player,
  playback,
  aspectRatio = DEFAULT_ASPECT_RATIO,
  isEnlarged,
  onToggleSize,
}: VideoStageProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const width = Math.min(useWindowDimensions().width, SIZE.maxContentWidth);
  return (
    <View style={[styles.stage, { height: width / aspectRatio }]}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        // Android's default surface does not move with a screen transition.
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        playsInline
        style={styles.video}
      />
      <PositionLabel playback={playback} />
      {aspectRatio < 1 && (
        <IconButton
          label={t(isEnlarged ? 'video.shrink' : 'video.enlarge')}
          icon={isEnlarged ? 'minimize-2' : 'maximize-2'}
          iconSize={18}
          color={scheme === 'dark' ? 'textPrimary' : 'textInverse'}
          onPress={onToggleSize}
          style={styles.sizeButton}
        />
      )}
    </View>
  );
}

// The stage is black in both themes.
const styles = StyleSheet.create({
  stage: { flexShrink: 1, backgroundColor: DARK_COLORS.backdrop },
  video: { position: 'absolute', width: '100%', height: '100%' },
  label: {
    position: 'absolute',
    left: SPACE.lg,
    bottom: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.small,
    backgroundColor: OVERLAY_COLOR,
  },
  sizeButton: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.sm,
    backgroundColor: OVERLAY_COLOR,
  },
  labelText: { color: DARK_COLORS.textPrimary },
});
