import {WINDOW_SAMPLE_COUNT} from '../../media/envelope.js';
import {BYTES_PER_SAMPLE, getPcmBytes, readPcm} from '../../media/pcm.js';
import {createWavHeader, WAV_HEADER_BYTES} from '../../media/wavHeader.js';

export const BLOCK_WINDOW_COUNT = 100;
export const BLOCK_SAMPLE_COUNT = BLOCK_WINDOW_COUNT * WINDOW_SAMPLE_COUNT;

/**
 * One block of a track as a WAV file, which Web Audio converts natively, with
 * the peak of each of its windows and of the one after them.
 */
export const readTrackBlock = async (
  {runtime, meter, voice},
  track,
  startSample,
) => {
  const sampleCount = BLOCK_SAMPLE_COUNT + WINDOW_SAMPLE_COUNT;
  const pcm = track.preset
    ? await voice.readPresetTrack(track, startSample, sampleCount)
    : await readPcm(runtime.files, track, startSample, sampleCount);
  const dataBytes = BLOCK_SAMPLE_COUNT * BYTES_PER_SAMPLE;
  const wavBytes = new Uint8Array(WAV_HEADER_BYTES + dataBytes);
  wavBytes.set(createWavHeader(BLOCK_SAMPLE_COUNT));
  wavBytes.set(getPcmBytes(pcm).subarray(0, dataBytes), WAV_HEADER_BYTES);

  const {peaks} = await meter.measurePcm(pcm);
  return {wavBytes, peaks: Array.from(peaks)};
};
