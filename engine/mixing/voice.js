import {getInputArgs, TAKE_DEMUXERS} from '../media/ffmpeg.js';
import {assertOneOf} from '../validation.js';
import {buildPresetGraph, PRESETS} from './presets.js';
import {measureReverbUnityGain} from './reverb.js';
import {renderTrack} from './trackRenderer.js';
import {analyzeVoiceTrack} from './voiceAnalysis.js';

// A preset can exceed full scale, so its 16-bit preview is stored 12 dB down.
const PRESET_HEADROOM_GAIN = 4;

export const createVoiceProcessor = context => {
  const reverbUnityGains = new Map();

  const getReverbUnityGain = async reverb => {
    if (!reverbUnityGains.has(reverb)) {
      reverbUnityGains.set(
        reverb,
        await measureReverbUnityGain(context, reverb),
      );
    }
    return reverbUnityGains.get(reverb);
  };

  /** The preset's open-ended filter graph, reading from input `inputIndex`. */
  const buildGraph = async ({voicePath, preset, inputIndex}, options) => {
    assertOneOf('preset', preset, Object.keys(PRESETS));
    const {isCompressed, reverb} = PRESETS[preset];
    return buildPresetGraph(`[${inputIndex}:a:0]`, PRESETS[preset], {
      voiceRms: isCompressed && (await analyze(voicePath, options)).activeRms,
      reverbUnityGain: reverb && (await getReverbUnityGain(reverb)),
    });
  };

  const prepareTrack = async ({voicePath, preset}, {signal} = {}) => {
    const gain = preset === 'none' ? 1 : PRESET_HEADROOM_GAIN;
    const graph = await buildGraph(
      {voicePath, preset, inputIndex: 0},
      {signal},
    );
    const track = await renderTrack(
      context,
      {
        sourcePath: voicePath,
        inputArgs: getInputArgs(voicePath, TAKE_DEMUXERS),
        filterGraph: `${graph},volume=${1 / gain}`,
      },
      {signal},
    );
    return {...track, gain};
  };

  const analyze = async (voicePath, options) =>
    analyzeVoiceTrack(
      context,
      await prepareTrack({voicePath, preset: 'none'}, options),
      options,
    );

  return {analyze, buildGraph, prepareTrack};
};
