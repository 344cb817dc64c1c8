import pLimit from 'p-limit';
import {throwIfAborted} from '../errors.js';
import {SESSION_OPTIONS} from '../sessionOptions.js';
import {
  CHANNEL_COUNT,
  convertMsToSamples,
  countSamples,
  readPcm,
} from './pcm.js';

export const WINDOW_MS = 10;
export const WINDOW_SAMPLE_COUNT = convertMsToSamples(WINDOW_MS);

const WINDOWS_PER_BATCH = 500;

/** Measures the level of audio in short windows, in ONNX Runtime. */
export const createEnvelopeMeter = runtime => {
  const enqueue = pLimit(1);
  let session = null;

  /** Resolves `{peaks, powers}`, one value for each window of `pcm`. */
  const measurePcm = (pcm, windowSampleCount = WINDOW_SAMPLE_COUNT) =>
    enqueue(async () => {
      session ??= await runtime.loadModel('envelope', SESSION_OPTIONS);
      const dims = [
        countSamples(pcm) / windowSampleCount,
        windowSampleCount * CHANNEL_COUNT,
      ];
      const {peaks, powers} = await session.run({
        windows: {type: 'int16', data: pcm, dims},
      });
      return {peaks: peaks.data, powers: powers.data};
    });

  /** The envelope of a track from `startMs`, which may be negative. */
  const measureTrack = async (
    track,
    {startMs = 0, durationMs = track.durationMs, signal} = {},
  ) => {
    const windowCount = Math.ceil(durationMs / WINDOW_MS);
    const peaks = new Float32Array(windowCount);
    const powers = new Float32Array(windowCount);
    for (let index = 0; index < windowCount; index += WINDOWS_PER_BATCH) {
      throwIfAborted(signal);
      const pcm = await readPcm(
        runtime.files,
        track,
        convertMsToSamples(startMs) + index * WINDOW_SAMPLE_COUNT,
        Math.min(WINDOWS_PER_BATCH, windowCount - index) * WINDOW_SAMPLE_COUNT,
      );
      const batch = await measurePcm(pcm);
      peaks.set(batch.peaks, index);
      powers.set(batch.powers, index);
    }
    return {peaks, powers};
  };

  const release = () =>
    enqueue(async () => {
      await session?.release();
      session = null;
    });

  return {measurePcm, measureTrack, release};
};
