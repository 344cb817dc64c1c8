// Every intermediate file and both stems are 44.1 kHz 16-bit stereo. A "sample"
// is one value per channel.
export const SAMPLE_RATE = 44100;
export const CHANNEL_COUNT = 2;
export const BYTES_PER_SAMPLE = 4;

export const convertMsToSamples = milliseconds =>
  Math.round((milliseconds * SAMPLE_RATE) / 1000);

export const convertSamplesToMs = sampleCount =>
  (sampleCount * 1000) / SAMPLE_RATE;

export const countSamples = pcm => pcm.length / CHANNEL_COUNT;

export const getPcmBytes = pcm =>
  new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength);

/**
 * Copies a range of interleaved PCM. onnxruntime-react-native ignores a view's
 * offset, so a tensor must own its buffer.
 */
export const slicePcm = (pcm, startSample, endSample = countSamples(pcm)) =>
  pcm.slice(startSample * CHANNEL_COUNT, endSample * CHANNEL_COUNT);

/**
 * Reads exactly `sampleCount` samples of a track, `{path, dataOffset}`. Samples
 * before its start or after its end are silent.
 */
export const readPcm = async (files, track, startSample, sampleCount) => {
  const paddingCount = Math.min(Math.max(-startSample, 0), sampleCount);
  const bytes = await files.readBytes(
    track.path,
    track.dataOffset + Math.max(startSample, 0) * BYTES_PER_SAMPLE,
    (sampleCount - paddingCount) * BYTES_PER_SAMPLE,
  );
  if (bytes.length === sampleCount * BYTES_PER_SAMPLE) {
    return new Int16Array(bytes.buffer);
  }
  const pcm = new Int16Array(sampleCount * CHANNEL_COUNT);
  getPcmBytes(pcm).set(bytes, paddingCount * BYTES_PER_SAMPLE);
  return pcm;
};

export const describeTrack = async (files, path, dataOffset) => ({
  path,
  dataOffset,
  durationMs: convertSamplesToMs(
    ((await files.getSize(path)) - dataOffset) / BYTES_PER_SAMPLE,
  ),
  gain: 1,
});
