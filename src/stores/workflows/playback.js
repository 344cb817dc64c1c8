import {selectPlayback} from '../selectors';
import {IDLE_PLAYER, updatePlayback} from '../slices/playback';

// A stalled player must not let the interpolated position run ahead.
const MAX_INTERPOLATION_MS = 250;

/** A thunk whose `task` runs after every earlier call to the player. */
const createPlayerThunk =
  task =>
  (dispatch, getState, {player, enqueuePlayerCall}) =>
    enqueuePlayerCall(() =>
      task({
        player,
        getPlayback: () => selectPlayback(getState()),
        update: changes => dispatch(updatePlayback(changes)),
      }),
    );

/** The player reports every 60 ms; tap sync needs the position between reports. */
export const interpolatePositionMs = ({positionMs, reportedAtMs}) =>
  reportedAtMs === null
    ? positionMs
    : positionMs + Math.min(Date.now() - reportedAtMs, MAX_INTERPOLATION_MS);

export const playSource = source =>
  createPlayerThunk(async ({player, getPlayback, update}) => {
    const isCurrent = () => getPlayback().source?.uri === source.uri;
    const {isLoaded, positionMs} = isCurrent() ? getPlayback() : IDLE_PLAYER;
    update({
      source,
      positionMs,
      isLoaded: true,
      isPlaying: true,
      reportedAtMs: null,
      liveMixerId: null,
    });
    const listeners = {
      onPosition: reportedMs => {
        if (isCurrent() && getPlayback().isPlaying) {
          update({positionMs: reportedMs, reportedAtMs: Date.now()});
        }
      },
      onEnd: () => isCurrent() && update({...IDLE_PLAYER, source}),
    };
    try {
      await (isLoaded
        ? player.resume()
        : player.play(source.uri, {startMs: positionMs, ...listeners}));
    } catch (error) {
      update(IDLE_PLAYER);
      throw error;
    }
  });

export const pausePlayer = () =>
  createPlayerThunk(async ({player, getPlayback, update}) => {
    if (getPlayback().isPlaying) {
      const positionMs = interpolatePositionMs(getPlayback());
      update({positionMs, isPlaying: false, reportedAtMs: null});
      await player.pause();
    }
  });

export const seekSource = (source, positionMs) =>
  createPlayerThunk(async ({player, getPlayback, update}) => {
    const {source: current, isLoaded} = getPlayback();
    if (isLoaded && current.uri === source.uri) {
      update({positionMs, reportedAtMs: null});
      await player.seek(positionMs);
    } else {
      update({...IDLE_PLAYER, source, positionMs});
      await player.stop();
    }
  });

export const stopPlayer = () =>
  createPlayerThunk(async ({player, getPlayback, update}) => {
    if (getPlayback().source) {
      update(IDLE_PLAYER);
      await player.stop();
    }
  });

export const stopProjectPlayback = projectId => async (dispatch, getState) => {
  if (selectPlayback(getState()).source?.projectId === projectId) {
    await dispatch(stopPlayer());
  }
};

/** Silences everything but the live mixer with this id. */
export const claimAudioOutput = liveMixerId => dispatch => {
  dispatch(updatePlayback({liveMixerId}));
  return dispatch(stopPlayer());
};

export const pauseAllAudio = () => dispatch => {
  dispatch(updatePlayback({liveMixerId: null}));
  return dispatch(pausePlayer());
};

export const keepScreenAwake =
  () =>
  (dispatch, getState, {acquireWakeLock}) =>
    acquireWakeLock();
