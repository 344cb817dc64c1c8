import {MAX_GAIN} from '../constants/limits.js';
import {clamp} from './clamp.js';

// Below this a delay is the singer's phrasing rather than the phone's latency.
const MIN_CORRECTED_DELAY_MS = 15;
const MIN_AUTOMATIC_GAIN = 0.3;

/** Where the recording's first sample plays, in the backing's time. */
export const getVoiceDelayMs = ({leadMs, alignmentMs, isAligned, offsetMs}) =>
  leadMs + (isAligned ? alignmentMs : 0) + offsetMs;

const roundGain = gain => Math.round(gain * 100) / 100;

/** A new take's alignment and faders, from its match with the original vocal. */
export const getInitialMix = ({delayMs, levelRatio}) => {
  const isAligned = Math.abs(delayMs ?? 0) >= MIN_CORRECTED_DELAY_MS;
  const ratio = levelRatio ?? 1;
  return {
    isAligned,
    alignmentMs: isAligned ? -delayMs : 0,
    voiceGain: roundGain(clamp(ratio, MIN_AUTOMATIC_GAIN, MAX_GAIN)),
    // When the Voice fader cannot lift a quiet take enough, the music comes down.
    musicGain: roundGain(clamp(MAX_GAIN / ratio, MIN_AUTOMATIC_GAIN, 1)),
  };
};

/** `barCount` heights from 0 to 1, placed where the voice sounds in the mix. */
export const computeWaveformBars = (
  analysis,
  {voiceDelayMs, durationMs, barCount},
) => {
  const {peaks} = analysis;
  const getPeakIndex = bar =>
    clamp(
      (((bar / barCount) * durationMs - voiceDelayMs) / analysis.durationMs) *
        peaks.length,
      0,
      peaks.length,
    );
  // The floor stops a silent take's noise from being drawn at full height.
  const loudest = Math.max(...peaks, 0.05);
  return Array.from({length: barCount}, (_, bar) => {
    const barPeaks = peaks.slice(
      Math.floor(getPeakIndex(bar)),
      Math.ceil(getPeakIndex(bar + 1)),
    );
    return Math.max(0, ...barPeaks) / loudest;
  });
};
