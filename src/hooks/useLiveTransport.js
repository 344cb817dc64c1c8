import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useId, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectPlayback} from '../stores/selectors';
import {claimAudioOutput} from '../stores/workflows/playback';
import {useNotify} from './useNotify';

/**
 * A transport on the live mixer, which follows `settings` as they change. It
 * pauses when its screen is left or anything else starts to play. `onHalt`
 * receives `{hasEnded, error}` whenever playback stops.
 */
export const useLiveTransport = (
  settings,
  {durationMs, onHalt, reportsErrors = true},
) => {
  const {music = null, voice = null, musicGain = 1, voiceGain = 1} = settings;
  const {voiceDelayMs = 0, startMs = 0, endMs = durationMs} = settings;
  const dispatch = useDispatch();
  const {showError} = useNotify();
  const mixerId = useId();
  const [mixer] = useState(useServices().createLiveMixer);
  // A new object also after a seek, so that positions on screen are read again.
  const [{isPlaying}, setState] = useState({isPlaying: false});

  const handleMixerEvent = useEffectEvent(event => {
    setState({isPlaying: event.isPlaying});
    if (event.error && reportsErrors) {
      showError("Couldn't play this track", event.error);
    }
    if (!event.isPlaying) {
      onHalt?.(event);
    }
  });
  useEffect(() => {
    const unsubscribe = mixer.subscribe(event => handleMixerEvent(event));
    return () => {
      unsubscribe();
      mixer.pause();
    };
  }, [mixer]);

  useEffect(() => {
    mixer.configure({music, voice, musicGain, voiceGain, voiceDelayMs, endMs});
  }, [mixer, music, voice, musicGain, voiceGain, voiceDelayMs, endMs]);

  const ownsOutput = useSelector(
    state => selectPlayback(state).liveMixerId === mixerId,
  );
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!ownsOutput || !isFocused) {
      mixer.pause();
    }
  }, [mixer, ownsOutput, isFocused]);

  const seek = useCallback(
    positionMs => {
      setState(state => ({...state}));
      return mixer.seek(positionMs);
    },
    [mixer],
  );

  const play = useCallback(async () => {
    await dispatch(claimAudioOutput(mixerId));
    const positionMs = Math.ceil(mixer.getPositionMs());
    if (positionMs < startMs || positionMs >= Math.floor(endMs)) {
      mixer.seek(startMs);
    }
    await mixer.play();
  }, [dispatch, mixer, mixerId, startMs, endMs]);

  return {
    isPlaying,
    isWaiting: isPlaying && !music,
    durationMs,
    getPositionMs: mixer.getPositionMs,
    play,
    pause: mixer.pause,
    seek,
  };
};
