import {
  getInputArgs,
  RAW_PCM_ARGS,
  runFfmpeg,
  SONG_DEMUXERS,
  TO_STEREO_FILTER,
} from '../media/ffmpeg.js';
import {BYTES_PER_SAMPLE} from '../media/pcm.js';

const POLL_INTERVAL_MS = 10;

/**
 * Decodes a song to `scratchPath`, which must not exist, and reads from that
 * file while it grows, so the first chunk does not wait for the last sample.
 */
export const startMixtureDecoder = (runtime, sourcePath, scratchPath) => {
  const {files} = runtime;
  const abortController = new AbortController();
  let isRunning = true;
  let failure = null;
  let wakeReader = () => {};

  const decoding = runFfmpeg(
    runtime,
    [
      ...getInputArgs(sourcePath, SONG_DEMUXERS),
      ...['-map', '0:a:0', '-af', TO_STEREO_FILTER],
      ...RAW_PCM_ARGS,
    ],
    scratchPath,
    {signal: abortController.signal, onOutputTime: () => wakeReader()},
  )
    .catch(error => {
      failure = error;
    })
    .then(() => {
      isRunning = false;
      wakeReader();
    });

  // Android stops timers in the background, so FFmpeg's events also wake us.
  const waitForOutput = () =>
    new Promise(resolve => {
      wakeReader = resolve;
      setTimeout(resolve, POLL_INTERVAL_MS);
    });

  const countDecodedSamples = async () =>
    (await files.exists(scratchPath))
      ? Math.floor((await files.getSize(scratchPath)) / BYTES_PER_SAMPLE)
      : 0;

  /** Resolves `{pcm, isLast}`; `pcm` is shorter at the end of the song. */
  const read = async (startSample, sampleCount) => {
    const endSample = startSample + sampleCount;
    while ((await countDecodedSamples()) <= endSample && isRunning) {
      await waitForOutput();
    }
    if (failure) {
      throw failure;
    }
    const bytes = await files.readBytes(
      scratchPath,
      startSample * BYTES_PER_SAMPLE,
      sampleCount * BYTES_PER_SAMPLE,
    );
    return {
      pcm: new Int16Array(bytes.buffer),
      isLast: (await countDecodedSamples()) <= endSample,
    };
  };

  const close = async () => {
    abortController.abort();
    await decoding;
    await files.remove(scratchPath);
  };

  return {read, close};
};
