import { useMemo } from 'react';

/** The part of expo-video that the app uses. A player stays 'loading' until a test calls `load`. */

let latestPlayer;

function createFakeVideoPlayer(uri) {
  const subscriptions = new Set();
  const player = {
    uri,
    status: 'loading',
    currentTime: 0,
    duration: 0,
    playbackRate: 1,
    playing: false,
    videoTrack: null,

    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),

    emit(eventName, payload) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
    load({ durationS = 60, frameRate = null } = {}) {
      Object.assign(player, { duration: durationS, videoTrack: { frameRate } });
      setStatus('readyToPlay');
    },
    fail: () => setStatus('error'),
  };
  function setStatus(status) {
    player.status = status;
    player.emit('statusChange', { status });
  }
  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    player.emit('playingChange', { isPlaying });
  }
  return player;
}

export function getVideoPlayer() {
  return latestPlayer;
}

function openPlayer(uri) {
  latestPlayer = createFakeVideoPlayer(uri);
  return latestPlayer;
}

export const fakeExpoVideo = {
  useVideoPlayer: (uri) => useMemo(() => openPlayer(uri), [uri]),
  VideoView: () => null,
};
