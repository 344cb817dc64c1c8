import {
  getInputArgs,
  SONG_DEMUXERS,
  TO_STEREO_FILTER,
} from '../media/ffmpeg.js';
import {convertMsToSamples, SAMPLE_RATE} from '../media/pcm.js';
import {assertInRange} from '../validation.js';
import {renderTrack} from './trackRenderer.js';

const MIN_ATEMPO = 0.5;
// Resampling a loud master overshoots full scale, so it is stored 3 dB down.
const HEADROOM_GAIN = Math.SQRT2;

export const isOriginalKeyAndTempo = ({semitones = 0, tempo = 1}) =>
  semitones === 0 && tempo === 1;

const createStretchFilters = speed =>
  speed < MIN_ATEMPO
    ? [`atempo=${MIN_ATEMPO}`, `atempo=${speed / MIN_ATEMPO}`]
    : [`atempo=${speed}`];

/**
 * Renders music of `durationMs` in another key and tempo. Resampling moves pitch
 * and speed together; a time stretch then sets the speed alone.
 */
export const renderBacking = async (
  context,
  {sourcePath, durationMs, semitones = 0, tempo = 1},
  options,
) => {
  assertInRange('semitones', semitones, -6, 6);
  assertInRange('tempo', tempo, 0.7, 1.3);
  const shiftedRate = Math.round(SAMPLE_RATE * 2 ** (semitones / 12));
  const sampleCount = convertMsToSamples(durationMs / tempo);
  const filters = [
    `[0:a:0]${TO_STEREO_FILTER}`,
    // atempo drops the end of its input, so it is given silence to drop.
    'apad=pad_dur=1',
    ...createStretchFilters((tempo * SAMPLE_RATE) / shiftedRate),
    `volume=${1 / HEADROOM_GAIN}`,
    `asetrate=${shiftedRate}`,
    `aresample=${SAMPLE_RATE}`,
    `atrim=end_sample=${sampleCount}`,
  ];
  const track = await renderTrack(
    context,
    {
      sourcePath,
      inputArgs: getInputArgs(sourcePath, SONG_DEMUXERS),
      filterGraph: filters.join(','),
    },
    {...options, durationMs: durationMs / tempo},
  );
  return {...track, gain: HEADROOM_GAIN};
};
