import {SUM_FILTER, TO_STEREO_FILTER} from '../media/ffmpeg.js';
import {buildReverbGraph} from './reverb.js';

const RUMBLE_FILTER = 'highpass=f=70';
// acompressor's lowest threshold.
const MIN_THRESHOLD = 0.001;

// 2:1 from 6 dB under the take's own level, and 3 dB back. A fixed threshold
// would leave a quiet take untouched but louder, and flatten a loud one.
const createCompressor = voiceRms => {
  const threshold = Math.max(voiceRms / 2, MIN_THRESHOLD).toFixed(5);
  return `acompressor=threshold=${threshold}:ratio=2:attack=15:release=120:makeup=1.6`;
};

export const PRESETS = {
  none: {filters: []},
  studio: {
    filters: [RUMBLE_FILTER, 'equalizer=f=3500:t=o:w=1.5:g=1.5'],
    isCompressed: true,
  },
  warm: {filters: ['lowshelf=f=200:g=3', 'highshelf=f=4000:g=-2']},
  concert: {
    filters: [RUMBLE_FILTER],
    reverb: {decaySeconds: 2, preDelayMs: 25, wetShare: 0.25},
  },
  dream: {
    filters: [RUMBLE_FILTER, 'chorus=0.92:1:17|27:0.28|0.28:0.4|0.6:2|2.5'],
    reverb: {decaySeconds: 4, preDelayMs: 40, wetShare: 0.4},
  },
};

/**
 * The filter graph from `inputLabel` to the processed stereo voice, ending in an
 * open chain. The preview and the export both use it.
 */
export const buildPresetGraph = (
  inputLabel,
  {filters, isCompressed, reverb},
  {voiceRms, reverbUnityGain},
) => {
  const chain = [
    `${inputLabel}aformat=sample_fmts=fltp`,
    ...filters,
    ...(isCompressed ? [createCompressor(voiceRms)] : []),
    TO_STEREO_FILTER,
  ].join(',');
  if (!reverb) {
    return chain;
  }
  // Dry and wet are uncorrelated, so their powers add.
  const {wetShare} = reverb;
  const makeupGain = 1 / Math.hypot(1 - wetShare, wetShare);
  return [
    `${chain},asplit[direct][send]`,
    `[direct]volume=${(1 - wetShare) * makeupGain},apad[dry]`,
    buildReverbGraph(reverb, wetShare * makeupGain * reverbUnityGain),
    `[dry][wet]${SUM_FILTER}`,
  ].join(';');
};
