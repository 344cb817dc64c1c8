import {WINDOW_MS, WINDOW_SAMPLE_COUNT} from '../media/envelope.js';
import {convertSamplesToMs, readPcm} from '../media/pcm.js';

// -50 dBFS.
const SILENCE_PEAK = 10 ** (-50 / 20);
const WAVEFORM_POINT_COUNT = 600;
// Half a millisecond, and a divisor of WINDOW_SAMPLE_COUNT.
const FINE_WINDOW_SAMPLE_COUNT = 21;

/**
 * The RMS of the sung parts of an envelope, or 0 for silence. As in EBU R 128,
 * windows 10 dB under the mean do not count, so pauses do not lower it.
 */
export const measureActiveRms = powers => {
  const getMeanAbove = threshold => {
    const active = powers.filter(power => power > threshold);
    return active.reduce((sum, power) => sum + power, 0) / active.length;
  };
  const audiblePower = getMeanAbove(SILENCE_PEAK ** 2);
  return Math.sqrt(getMeanAbove(audiblePower / 10)) || 0;
};

const downsamplePeaks = (peaks, pointCount) =>
  Array.from({length: pointCount}, (_, index) =>
    Math.max(
      0,
      ...peaks.subarray(
        Math.floor((index * peaks.length) / pointCount),
        Math.ceil(((index + 1) * peaks.length) / pointCount),
      ),
    ),
  );

const isAudible = peak => peak >= SILENCE_PEAK;

const findAudibleRange = async ({runtime, meter}, track, peaks) => {
  const firstWindow = peaks.findIndex(isAudible);
  if (firstWindow === -1) {
    return null;
  }
  const locateEdgeMs = async (windowIndex, findEdgeIndex) => {
    const pcm = await readPcm(
      runtime.files,
      track,
      windowIndex * WINDOW_SAMPLE_COUNT,
      WINDOW_SAMPLE_COUNT,
    );
    const fine = await meter.measurePcm(pcm, FINE_WINDOW_SAMPLE_COUNT);
    const edgeSample = findEdgeIndex(fine.peaks) * FINE_WINDOW_SAMPLE_COUNT;
    return windowIndex * WINDOW_MS + convertSamplesToMs(edgeSample);
  };
  return {
    startMs: await locateEdgeMs(firstWindow, fine => fine.findIndex(isAudible)),
    endMs: await locateEdgeMs(
      peaks.findLastIndex(isAudible),
      fine => fine.findLastIndex(isAudible) + 1,
    ),
  };
};

/** A dry voice track's waveform, level and audible range (null when silent). */
export const analyzeVoiceTrack = async (context, track, {signal} = {}) => {
  const {peaks, powers} = await context.meter.measureTrack(track, {signal});
  return {
    durationMs: track.durationMs,
    peaks: downsamplePeaks(peaks, WAVEFORM_POINT_COUNT),
    activeRms: measureActiveRms(powers),
    audibleRange: await findAudibleRange(context, track, peaks),
  };
};
