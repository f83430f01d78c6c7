import { useNavigation } from '@react-navigation/native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useMemo, useState } from 'react';
import { createPlayback, type Playback } from './playback';

/** Opens the video at `uri`, paused at `positionMs`. Later values of `positionMs` are ignored. */
export function usePlayback(
  uri: string,
  positionMs: number,
  userFrameRate: number | undefined,
): { player: VideoPlayer; playback: Playback } {
  const navigation = useNavigation();
  const player = useVideoPlayer(uri);
  const [initialPositionMs] = useState(positionMs);
  const playback = useMemo(
    () => createPlayback(player, initialPositionMs),
    [player, initialPositionMs],
  );

  useEffect(() => playback.setFrameRate(userFrameRate), [playback, userFrameRate]);
  useEffect(() => playback.connect(), [playback]);
  // A focus effect's clean-up would also run on unmount, when the player is already released.
  useEffect(() => navigation.addListener('blur', playback.pause), [navigation, playback]);
  return { player, playback };
}
