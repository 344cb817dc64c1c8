import {
  getInputArgs,
  TAKE_DEMUXERS,
  TO_STEREO_FILTER,
} from '../media/ffmpeg.js';
import {assertOneOf} from '../validation.js';
import {PREVIEW_GAIN, readPresetPcm} from './presetPreview.js';
import {buildPresetGraph, PRESETS} from './presets.js';
import {measureReverbUnityGain} from './reverb.js';
import {renderTrack} from './trackRenderer.js';
import {analyzeVoiceTrack} from './voiceAnalysis.js';

/** Remembers the result for each first argument; a failure is not remembered. */
const memoizeAsync = compute => {
  const results = new Map();
  return async (key, options) => {
    if (!results.has(key)) {
      results.set(key, await compute(key, options));
    }
    return results.get(key);
  };
};

export const createVoiceProcessor = context => {
  const prepareDryTrack = (voicePath, {signal} = {}) =>
    renderTrack(
      context,
      {
        sourcePath: voicePath,
        inputArgs: getInputArgs(voicePath, TAKE_DEMUXERS),
        filterGraph: `[0:a:0]${TO_STEREO_FILTER}`,
      },
      {signal},
    );

  const analyze = memoizeAsync(async (voicePath, options) =>
    analyzeVoiceTrack(
      context,
      await prepareDryTrack(voicePath, options),
      options,
    ),
  );

  const getReverbUnityGain = memoizeAsync(reverb =>
    measureReverbUnityGain(context, reverb),
  );

  /** The preset's open-ended filter graph, reading from input `inputIndex`. */
  const buildGraph = async ({voicePath, preset, inputIndex}, options) => {
    assertOneOf('preset', preset, Object.keys(PRESETS));
    const {isCompressed, reverb} = PRESETS[preset];
    return buildPresetGraph(`[${inputIndex}:a:0]`, PRESETS[preset], {
      voiceRms: isCompressed && (await analyze(voicePath, options)).activeRms,
      reverbUnityGain: reverb && (await getReverbUnityGain(reverb)),
    });
  };

  /** A track with a `preset` is rendered as it is read, by `readPresetTrack`. */
  const prepareTrack = async ({voicePath, preset}, options) => {
    const dryTrack = await prepareDryTrack(voicePath, options);
    return preset === 'none'
      ? dryTrack
      : {
          path: voicePath,
          preset,
          durationMs: dryTrack.durationMs,
          gain: PREVIEW_GAIN,
        };
  };

  const readPresetTrack = async (
    {path: voicePath, preset},
    startSample,
    sampleCount,
  ) => {
    const source = {
      voicePath,
      dryTrack: await prepareDryTrack(voicePath),
      presetGraph: await buildGraph({voicePath, preset, inputIndex: 0}),
    };
    return readPresetPcm(context, source, startSample, sampleCount);
  };

  return {analyze, buildGraph, prepareDryTrack, prepareTrack, readPresetTrack};
};
