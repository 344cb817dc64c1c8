import {
  convertMsToSamples,
  convertSamplesToMs,
  SAMPLE_RATE,
} from '../../media/pcm.js';
import {EDGE_FADE_MS} from '../renderMix.js';
import {
  createScheduledBlock,
  CROSSFADE_SECONDS,
  WINDOW_SECONDS,
} from './scheduledBlock.js';
import {BLOCK_SAMPLE_COUNT} from './trackBlock.js';

const LOOKAHEAD_SECONDS = 3;
// How far ahead of the audio thread to schedule. A late gain change is harmless,
// but a late start would shift a block against its neighbours.
const SCHEDULING_MARGIN_SECONDS = 0.015;
const START_MARGIN_SECONDS = 0.06;
// react-native-audio-api truncates times to frames; rounding must not lose one.
const FRAME_EPSILON = 1e-4;

export const getEndMs = ({music, endMs}) => Math.min(endMs, music.durationMs);

const getTrackGains = ({music, musicGain, voice, voiceGain}) => [
  music.gain * musicGain,
  ...(voice ? [voice.gain * voiceGain] : []),
];

/**
 * Streams the tracks of `settings` from `startMs`, block by block, on the
 * context's clock. `originFrame` is the context frame of the song's first
 * sample; passing that of a playing stream continues it without a gap.
 */
export const createBlockStream = (
  {context, engine},
  {settings: initialSettings, startMs, originFrame: initialOriginFrame},
) => {
  let settings = initialSettings;
  let originFrame = initialOriginFrame;
  let nextSample = convertMsToSamples(startMs);
  let limiterGain = 1;
  let blocks = [];
  let fadeInTime = 0;
  let isLoading = false;
  let isStopped = false;
  const startSample = nextSample;
  const output = context.createGain();
  output.connect(context.destination);

  const getTime = sample =>
    (originFrame + sample + FRAME_EPSILON) / SAMPLE_RATE;
  const getEndSample = () => convertMsToSamples(getEndMs(settings));

  const getNextWindowTime = (marginSeconds = SCHEDULING_MARGIN_SECONDS) => {
    const startTime = getTime(startSample);
    const elapsed = context.currentTime + marginSeconds - startTime;
    return (
      startTime +
      Math.max(Math.ceil(elapsed / WINDOW_SECONDS), 0) * WINDOW_SECONDS
    );
  };

  // A change scheduled before a pending fade-in would be undone by it.
  const getChangeTime = () => Math.max(getNextWindowTime(), fadeInTime);

  const loadPart = async (track, sample) => {
    const {wavBytes, peaks} = await engine.readTrackBlock({
      track,
      startSample: sample,
    });
    return {buffer: await context.decodeAudioData(wavBytes.buffer), peaks};
  };

  const loadNextParts = () => {
    const {music, voice, voiceDelayMs} = settings;
    const voiceSample = nextSample - convertMsToSamples(voiceDelayMs);
    return Promise.all([
      loadPart(music, nextSample),
      ...(voice ? [loadPart(voice, voiceSample)] : []),
    ]);
  };

  const scheduleEndFade = () => {
    const endTime = Math.max(getTime(getEndSample()), getNextWindowTime());
    output.gain.setValueAtTime(1, endTime - EDGE_FADE_MS / 1000);
    output.gain.linearRampToValueAtTime(0, endTime);
  };

  /** Returns the time from which the block is heard. */
  const scheduleBlock = parts => {
    const startTime = getTime(nextSample);
    const time = Math.max(startTime, getNextWindowTime(START_MARGIN_SECONDS));
    const isFadedIn = nextSample === startSample || time > startTime;
    const block = createScheduledBlock(context, {parts, startTime, output});
    limiterGain = block.applyGains({
      trackGains: getTrackGains(settings),
      limiterGain,
      time,
      isCrossfaded: isFadedIn,
    });
    block.start(time);
    fadeInTime = isFadedIn ? time : fadeInTime;
    blocks.push(block);
    nextSample += BLOCK_SAMPLE_COUNT;
    if (nextSample >= getEndSample()) {
      scheduleEndFade();
    }
    return time;
  };

  const start = firstParts => {
    originFrame ??=
      Math.ceil(
        (context.currentTime + START_MARGIN_SECONDS + WINDOW_SECONDS) *
          SAMPLE_RATE,
      ) - startSample;
    return scheduleBlock(firstParts);
  };

  /** Frees played blocks and schedules the next one when it is due. */
  const advance = async () => {
    const isPlayed = block => block.endTime < context.currentTime;
    blocks.filter(isPlayed).forEach(block => block.disconnect());
    blocks = blocks.filter(block => !isPlayed(block));

    const isDue = getTime(nextSample) - context.currentTime < LOOKAHEAD_SECONDS;
    if (isLoading || !isDue || nextSample >= getEndSample()) {
      return;
    }
    isLoading = true;
    try {
      const parts = await loadNextParts();
      if (!isStopped) {
        scheduleBlock(parts);
      }
    } catch (error) {
      // A job that ends moves its stems, and the new track follows shortly, so a
      // failed read is tried again until the scheduled audio runs out.
      if (getTime(nextSample) <= context.currentTime) {
        throw error;
      }
    } finally {
      isLoading = false;
    }
  };

  /** Whether the blocks already scheduled are right for `next` too. */
  const canUpdate = next =>
    next.music.uri === settings.music.uri &&
    next.voice?.uri === settings.voice?.uri &&
    next.voice?.preset === settings.voice?.preset &&
    next.voiceDelayMs === settings.voiceDelayMs &&
    (getEndMs(next) === getEndMs(settings) ||
      Math.min(getEndMs(next), getEndMs(settings)) >
        convertSamplesToMs(nextSample + BLOCK_SAMPLE_COUNT));

  const update = next => {
    const hasNewGains =
      next.musicGain !== settings.musicGain ||
      next.voiceGain !== settings.voiceGain;
    settings = next;
    if (hasNewGains) {
      const change = {
        trackGains: getTrackGains(settings),
        time: getChangeTime(),
      };
      limiterGain = 1;
      for (const block of blocks) {
        limiterGain = block.applyGains({
          ...change,
          limiterGain,
          isCrossfaded: block.isAudibleAt(change.time),
        });
      }
    }
  };

  /** Fades out from `time`; resolves once silent. */
  const stop = async (time = getChangeTime()) => {
    isStopped = true;
    blocks.forEach(block => block.stop(time));
    const remainingSeconds = time + CROSSFADE_SECONDS - context.currentTime;
    await new Promise(resolve => setTimeout(resolve, remainingSeconds * 1000));
    output.disconnect();
  };

  const getPositionMs = () => {
    const sample = context.currentTime * SAMPLE_RATE - originFrame;
    const latencyMs = (context.outputLatency ?? 0) * 1000;
    return convertSamplesToMs(sample) - latencyMs;
  };

  return {
    loadNextParts,
    start,
    advance,
    canUpdate,
    update,
    stop,
    getPositionMs,
    getSettings: () => settings,
    getOriginFrame: () => originFrame,
  };
};
