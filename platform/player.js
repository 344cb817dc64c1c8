import {createSound} from 'react-native-nitro-sound';

const PLAYER_CLIENT = 'player';

export const createPlayer = ({audioSession, resolvePath}) => {
  const sound = createSound();
  // Null between files, which discards the queued events of the previous one.
  let callbacks = null;

  // iOS stops its position timer unless a listener exists before playback.
  sound.addPlayBackListener(({currentPosition}) =>
    callbacks?.onPosition?.(currentPosition),
  );
  sound.addPlaybackEndListener(() => {
    if (callbacks) {
      audioSession.release(PLAYER_CLIENT);
      callbacks.onEnd?.();
    }
  });

  const stop = async () => {
    callbacks = null;
    audioSession.release(PLAYER_CLIENT);
    await sound.stopPlayer();
  };

  const play = async (uri, {startMs = 0, onPosition, onEnd} = {}) => {
    // Replacing a playing file would leave its position timer running on iOS.
    await stop();
    await audioSession.acquire(PLAYER_CLIENT, () =>
      sound.startPlayer(resolvePath(uri)),
    );
    if (startMs > 0) {
      await sound.seekToPlayer(startMs);
    }
    callbacks = {onPosition, onEnd};
  };

  return {
    play,
    pause: async () => {
      audioSession.release(PLAYER_CLIENT);
      await sound.pausePlayer();
    },
    resume: () =>
      audioSession.acquire(PLAYER_CLIENT, () => sound.resumePlayer()),
    seek: positionMs => sound.seekToPlayer(positionMs),
    stop,
  };
};
