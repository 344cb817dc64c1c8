import {useMemo} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectPlayback} from '../stores/selectors';
import {
  interpolatePositionMs,
  pausePlayer,
  playSource,
  seekSource,
  stopPlayer,
} from '../stores/workflows/playback';
import {clamp} from '../utils/clamp';
import {useNotify} from './useNotify';

const URI_FIELDS = {
  original: 'sourceUri',
  instrumental: 'instrumentalUri',
  vocals: 'vocalsUri',
};

export const useNowPlayingSource = () =>
  useSelector(state => selectPlayback(state).source);

/** The transport of a project's original or stem, on the plain player. */
export const useTransport = (project, kind) => {
  const store = useStore();
  const {showError} = useNotify();
  const {id: projectId, durationMs} = project;
  const uri = project[URI_FIELDS[kind]];

  // Null while playing, so that position reports cause no render.
  const pausedAtMs = useSelector(state => {
    const {source, isPlaying, positionMs} = selectPlayback(state);
    if (source?.uri !== uri) {
      return 0;
    }
    return isPlaying ? null : positionMs;
  });

  const controls = useMemo(() => {
    const source = {projectId, kind, uri};
    const run = thunk =>
      store
        .dispatch(thunk)
        .catch(error => showError("Couldn't play this track", error));
    return {
      play: () => run(playSource(source)),
      pause: () => run(pausePlayer()),
      stop: () => run(stopPlayer()),
      seek: positionMs =>
        run(seekSource(source, Math.round(clamp(positionMs, 0, durationMs)))),
      getPositionMs: () => {
        const playback = selectPlayback(store.getState());
        return playback.source?.uri === uri
          ? interpolatePositionMs(playback)
          : 0;
      },
    };
  }, [durationMs, kind, projectId, showError, store, uri]);

  return {...controls, durationMs, isPlaying: pausedAtMs === null};
};
