import pLimit from 'p-limit';
import {createBlockStream, getEndMs} from './blockStream.js';

const TICK_MS = 40;

const DEFAULT_SETTINGS = {
  music: null,
  voice: null,
  musicGain: 1,
  voiceGain: 1,
  voiceDelayMs: 0,
  endMs: Infinity,
};

/**
 * Plays a music track and an optional voice track, sample-locked, through the
 * faders and the limiter. Its methods record what is asked for; `reconcile`
 * then brings the audio in line, so calls may come at any rate.
 */
export const createLiveMixer = ({createAudioContext, engine}) => {
  const enqueue = pLimit(1);
  const listeners = new Set();
  let settings = DEFAULT_SETTINGS;
  let isPlaying = false;
  let cueMs = 0;
  let isSeekPending = false;
  let context = null;
  let stream = null;
  let tickTimer = null;

  const isStreaming = () =>
    isPlaying && stream && settings.music && !isSeekPending;

  const getPositionMs = () =>
    isStreaming()
      ? Math.min(Math.max(stream.getPositionMs(), cueMs), getEndMs(settings))
      : cueMs;

  const closeAudio = async () => {
    clearInterval(tickTimer);
    const [closingStream, closingContext] = [stream, context];
    stream = null;
    context = null;
    await closingStream?.stop();
    await closingContext?.close();
  };

  const replaceStream = async () => {
    if (!context) {
      context = await createAudioContext();
      tickTimer = setInterval(handleTick, TICK_MS);
    }
    const [startMs, requestedCueMs] = [getPositionMs(), cueMs];
    const next = createBlockStream(
      {context, engine},
      {
        settings,
        startMs,
        originFrame: isSeekPending ? undefined : stream?.getOriginFrame(),
      },
    );
    const time = next.start(await next.loadNextParts());
    stream?.stop(time);
    stream = next;
    // A seek that arrived while the block was loading is still to be done.
    isSeekPending = cueMs !== requestedCueMs;
  };

  // A track that has been replaced may be gone; only the current one's failure counts.
  const handleFailure = (error, failedSettings) => {
    if (isPlaying && failedSettings.music?.uri === settings.music?.uri) {
      halt({error});
    }
  };

  const applySettings = async () => {
    if (!isPlaying || !settings.music) {
      await closeAudio();
    } else if (isSeekPending || !stream?.canUpdate(settings)) {
      await replaceStream();
    } else {
      stream.update(settings);
    }
  };

  const reconcile = () =>
    enqueue(() => {
      const appliedSettings = settings;
      return applySettings().catch(error =>
        handleFailure(error, appliedSettings),
      );
    });

  const halt = details => {
    cueMs = getPositionMs();
    isPlaying = false;
    const closing = reconcile();
    listeners.forEach(listener => listener({isPlaying: false, ...details}));
    return closing;
  };

  const handleTick = () => {
    const current = stream;
    if (!isStreaming()) {
      return;
    }
    if (getPositionMs() >= getEndMs(settings)) {
      halt({hasEnded: true});
    } else {
      current
        .advance()
        .catch(error => handleFailure(error, current.getSettings()));
    }
  };

  return {
    getPositionMs,

    /** Takes any of the keys of DEFAULT_SETTINGS, also while playing. */
    configure: changes => {
      if (changes.music === null) {
        cueMs = getPositionMs();
        isSeekPending = true;
      }
      settings = {...settings, ...changes};
      return reconcile();
    },

    play: () => {
      if (!isPlaying) {
        isPlaying = true;
        isSeekPending = true;
        listeners.forEach(listener => listener({isPlaying: true}));
      }
      return reconcile();
    },

    pause: () => (isPlaying ? halt({}) : reconcile()),

    seek: positionMs => {
      cueMs = positionMs;
      isSeekPending = true;
      return reconcile();
    },

    /** `listener({isPlaying, hasEnded?, error?})` */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
