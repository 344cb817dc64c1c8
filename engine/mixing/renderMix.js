import {withTemporaryPath, writeNewTextFile} from '../library/dataFiles.js';
import {formatTagFile, getEncoderArgs} from '../media/encoders.js';
import {
  getInputArgs,
  getTrackInputArgs,
  runFfmpeg,
  SONG_DEMUXERS,
  SUM_FILTER,
  TAKE_DEMUXERS,
  TO_STEREO_FILTER,
} from '../media/ffmpeg.js';
import {convertMsToSamples} from '../media/pcm.js';
import {assertInRange} from '../validation.js';
import {isOriginalKeyAndTempo, renderBacking} from './backing.js';
import {LIMITER_FILTER} from './limiter.js';

export const EDGE_FADE_MS = 10;

const MAX_GAIN = 1.5;
const BACKING_PROGRESS_SHARE = 0.3;
const RESET_TIMESTAMPS = 'asetpts=N/SR/TB';

const scaleProgress = (options, start, end) => ({
  ...options,
  onProgress: fraction =>
    options.onProgress?.(start + fraction * (end - start)),
});

const createDelayFilter = delayMs => {
  const sampleCount = convertMsToSamples(Math.abs(delayMs));
  return delayMs > 0
    ? `adelay=${sampleCount}S:all=1`
    : `atrim=start_sample=${sampleCount}`;
};

// Only a cut is faded: an untouched start or end stays sample-exact.
const createTrimFilters = ({startMs, endMs}, musicDurationMs) => {
  const start = convertMsToSamples(startMs);
  const end = convertMsToSamples(endMs);
  const fade = Math.min(convertMsToSamples(EDGE_FADE_MS), end - start);
  const filters = [];
  if (endMs < Math.floor(musicDurationMs)) {
    filters.push(
      RESET_TIMESTAMPS,
      `atrim=end_sample=${end}`,
      `afade=t=out:ss=${end - fade}:ns=${fade}`,
    );
  }
  if (start > 0) {
    filters.push(
      `atrim=start_sample=${start}`,
      RESET_TIMESTAMPS,
      `afade=t=in:ns=${fade}`,
    );
  }
  return filters;
};

const buildMixGraph = async (
  {voice},
  mix,
  {trimFilters, backingGain},
  options,
) => {
  const {voicePath, preset = 'none', voiceDelayMs = 0} = mix;
  const {voiceGain = 1, musicGain = 1} = mix;
  assertInRange('voiceGain', voiceGain, 0, MAX_GAIN);
  assertInRange('musicGain', musicGain, 0, MAX_GAIN);

  const musicVolume = musicGain * backingGain;
  const music = `[0:a:0]${TO_STEREO_FILTER},volume=${musicVolume}`;
  if (!voicePath) {
    // An unchanged stem is exported as it is, without the faders' limiter.
    const limiter = musicVolume === 1 ? [] : [LIMITER_FILTER];
    return [music, ...limiter, ...trimFilters].join(',');
  }
  const voiceChain = [
    await voice.buildGraph({voicePath, preset, inputIndex: 2}, options),
    `volume=${voiceGain}`,
    createDelayFilter(voiceDelayMs),
    'apad',
    RESET_TIMESTAMPS,
  ];
  const sumChain = [
    `[voice][music]${SUM_FILTER}`,
    LIMITER_FILTER,
    ...trimFilters,
  ];
  return `${music}[music];${voiceChain.join(',')}[voice];${sumChain.join(',')}`;
};

/**
 * Encodes `musicPath`, with `voicePath` over it if given, to `outputPath`.
 * `startMs`, `endMs` and `voiceDelayMs` are positions in the music after its
 * change of tempo.
 */
export const renderMix = async (context, mix, options = {}) => {
  const {runtime} = context;
  const {musicPath, voicePath, outputPath, tempo = 1, startMs = 0} = mix;
  const encoderArgs = getEncoderArgs(mix.format, mix.quality);

  let musicArgs = getInputArgs(musicPath, SONG_DEMUXERS);
  let backingGain = 1;
  let encodeOptions = options;
  if (!isOriginalKeyAndTempo(mix)) {
    const backing = await renderBacking(
      context,
      {...mix, sourcePath: musicPath, durationMs: mix.musicDurationMs},
      scaleProgress(options, 0, BACKING_PROGRESS_SHARE),
    );
    musicArgs = getTrackInputArgs(backing);
    backingGain = backing.gain;
    encodeOptions = scaleProgress(options, BACKING_PROGRESS_SHARE, 1);
  }

  const musicDurationMs = mix.musicDurationMs / tempo;
  const endMs = Math.min(mix.endMs ?? Infinity, musicDurationMs);
  assertInRange('startMs', startMs, 0, endMs);
  const durationMs = Math.round(endMs - startMs);
  const trimFilters = createTrimFilters({startMs, endMs}, musicDurationMs);
  const filterGraph = await buildMixGraph(
    context,
    mix,
    {trimFilters, backingGain},
    options,
  );

  await withTemporaryPath(runtime, async tagPath => {
    await writeNewTextFile(runtime, tagPath, formatTagFile(mix.tags));
    const args = [
      ...musicArgs,
      ...['-f', 'ffmetadata', ...getInputArgs(tagPath, 'ffmetadata')],
      ...(voicePath ? getInputArgs(voicePath, TAKE_DEMUXERS) : []),
      ...['-filter_complex', `${filterGraph}[mix]`, '-map', '[mix]'],
      ...['-map_metadata', '1', '-map_chapters', '-1'],
      ...encoderArgs,
    ];
    await runFfmpeg(runtime, args, outputPath, {...encodeOptions, durationMs});
  });
  return {sizeBytes: await runtime.files.getSize(outputPath), durationMs};
};
