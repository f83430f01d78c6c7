import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { MS_PER_SECOND } from '@/domain/numbers/units';
import {
  DEFAULT_FRAME_RATE,
  getDisplayedPositionMs,
  getSeekTimeS,
  normalizeFrameRate,
  offsetPosition,
  type FrameGrid,
  type SeekRounding,
} from '@/domain/video/frames';

const TIME_UPDATE_INTERVAL_S = 0.1;
/** ExoPlayer decodes, but does not render, every frame that starts before the seek time. */
const SEEK_ROUNDING: SeekRounding = Platform.OS === 'android' ? 'nextFrame' : 'containingFrame';

export type PlaybackState = FrameGrid & {
  status: 'loading' | 'ready' | 'error';
  /** While paused, this is the truth and the player follows: Android rounds what it reports. */
  positionMs: number;
  isPlaying: boolean;
  speed: number;
  reportedFrameRate?: number;
};

export type Playback = {
  store: StoreApi<PlaybackState>;
  /** Follows the player's events until the returned function is called. */
  connect: () => () => void;
  /** Undefined falls back to the reported frame rate. */
  setFrameRate: (frameRate: number | undefined) => void;
  setSpeed: (speed: number) => void;
  play: () => void;
  pause: () => void;
  /** Both pause first. */
  seekTo: (positionMs: number) => void;
  stepFrames: (frameCount: number) => void;
  /** The position at this instant, which during playback is ahead of the store's. */
  readPositionMs: () => number;
};

/** Drives `player` in whole frames. */
export function createPlayback(player: VideoPlayer, initialPositionMs: number): Playback {
  const store = createStore<PlaybackState>(() => ({
    status: 'loading',
    positionMs: initialPositionMs,
    durationMs: 0,
    frameRate: DEFAULT_FRAME_RATE,
    isPlaying: false,
    speed: 1,
  }));
  const { getState, setState } = store;
  let userFrameRate: number | undefined;

  function readPositionMs(): number {
    const state = getState();
    return state.isPlaying ? getDisplayedPositionMs(player.currentTime, state) : state.positionMs;
  }

  function seekTo(positionMs: number): void {
    const { isPlaying, frameRate } = getState();
    setState({ positionMs, isPlaying: false });
    if (isPlaying) {
      player.pause();
      player.timeUpdateEventInterval = 0;
    }
    player.currentTime = getSeekTimeS(positionMs, frameRate, SEEK_ROUNDING);
  }

  function pause(): void {
    if (getState().isPlaying) seekTo(readPositionMs());
  }

  function play(): void {
    const state = getState();
    const isAtEnd = offsetPosition(state.positionMs, 1, state) <= state.positionMs;
    if (isAtEnd) seekTo(0);
    setState({ isPlaying: true });
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
    player.playbackRate = state.speed;
    player.play();
  }

  function updateFrameRate(): void {
    const { status, isPlaying, positionMs, reportedFrameRate } = getState();
    setState({ frameRate: userFrameRate ?? reportedFrameRate ?? DEFAULT_FRAME_RATE });
    if (status === 'ready' && !isPlaying) seekTo(positionMs);
  }

  function reportFrameRate(frameRate: number | null | undefined): void {
    const reportedFrameRate = normalizeFrameRate(frameRate);
    if (reportedFrameRate === undefined) return;
    setState({ reportedFrameRate });
    updateFrameRate();
  }

  function handleStatus(status: VideoPlayerStatus): void {
    if (status === 'error') setState({ status });
    // The player passes through 'loading' again on every seek.
    if (status !== 'readyToPlay' || getState().status === 'ready') return;
    setState({ status: 'ready', durationMs: player.duration * MS_PER_SECOND });
    reportFrameRate(player.videoTrack?.frameRate);
    updateFrameRate();
  }

  function connect(): () => void {
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => handleStatus(status)),
      player.addListener('sourceLoad', ({ duration, availableVideoTracks }) => {
        setState({ durationMs: duration * MS_PER_SECOND });
        reportFrameRate(availableVideoTracks[0]?.frameRate);
      }),
      player.addListener('timeUpdate', ({ currentTime }) => {
        const state = getState();
        if (state.isPlaying) setState({ positionMs: getDisplayedPositionMs(currentTime, state) });
      }),
      player.addListener('playToEnd', pause),
      // The system stops playback for a call or when the app leaves the foreground.
      player.addListener('playingChange', ({ isPlaying }) => {
        if (!isPlaying && player.status !== 'loading') pause();
      }),
    ];
    handleStatus(player.status);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  return {
    store,
    connect,
    play,
    pause,
    seekTo,
    readPositionMs,
    stepFrames: (frameCount) => seekTo(offsetPosition(readPositionMs(), frameCount, getState())),
    setFrameRate(frameRate) {
      userFrameRate = frameRate;
      updateFrameRate();
    },
    setSpeed(speed) {
      setState({ speed });
      // On iOS, setting the rate of a paused player would start it.
      if (getState().isPlaying) player.playbackRate = speed;
    },
  };
}
