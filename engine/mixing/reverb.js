import {withTemporaryPath} from '../library/dataFiles.js';
import {WINDOW_MS} from '../media/envelope.js';
import {RAW_PCM_ARGS, runFfmpeg} from '../media/ffmpeg.js';
import {describeTrack, SAMPLE_RATE} from '../media/pcm.js';

// afade's exponential curve falls by 100 dB; a decay time is measured to 60.
const FADE_LENGTH_PER_DECAY = 100 / 60;
const CROSSOVER_HZ = 3000;
// Air absorbs treble, so a real hall's highs are quieter and die sooner.
const TREBLE_DECAY_RATIO = 0.5;
const TREBLE_GAIN = 0.7;
// Lifts afir's normalised output to about the level of its input.
const NOMINAL_GAIN = 60;
const CALIBRATION_SECONDS = 3;

// Decaying noise is a reverb of full echo density. Each side has its own seed.
const buildImpulseResponse = ({decaySeconds, preDelayMs}) => {
  const createNoise = seed =>
    `anoisesrc=r=${SAMPLE_RATE}:d=${decaySeconds}:n=8192:seed=${seed}`;
  const createDecay = seconds =>
    `afade=t=out:curve=exp:d=${seconds * FADE_LENGTH_PER_DECAY}`;
  return [
    `${createNoise(1)}[noiseLeft]`,
    `${createNoise(2)}[noiseRight]`,
    `[noiseLeft][noiseRight]join=map=0.0-FL|1.0-FR,acrossover=split=${CROSSOVER_HZ}[noiseLow][noiseHigh]`,
    `[noiseLow]${createDecay(decaySeconds)}[tailLow]`,
    `[noiseHigh]${createDecay(
      decaySeconds * TREBLE_DECAY_RATIO,
    )},volume=${TREBLE_GAIN}[tailHigh]`,
    `[tailLow][tailHigh]amix=normalize=0,highpass=f=150,afade=t=in:d=0.01,adelay=${preDelayMs}:all=1[response]`,
  ].join(';');
};

/** Convolves the stereo stream `[send]` into `[wet]`. */
export const buildReverbGraph = (reverb, gain) =>
  [
    buildImpulseResponse(reverb),
    `[send][response]afir=minp=32768:maxp=32768,volume=${
      NOMINAL_GAIN * gain
    }[wet]`,
  ].join(';');

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/**
 * The gain that makes the reverb as loud as its input in the range of a voice.
 * It is measured, because afir's own gain differs by 6 dB between FFmpeg 5.1
 * and 8, and no option that both have sets it.
 */
export const measureReverbUnityGain = ({runtime, meter}, reverb) =>
  withTemporaryPath(runtime, async path => {
    const filterGraph = [
      `anoisesrc=r=${SAMPLE_RATE}:d=${CALIBRATION_SECONDS}:a=0.1:seed=3,bandpass=f=600:t=o:w=2,pan=stereo|c0=c0|c1=c0,asplit[dry][signal]`,
      `[signal]apad=pad_dur=${reverb.decaySeconds}[send]`,
      buildReverbGraph(reverb, 1),
      '[dry][wet]concat=v=0:a=1',
    ].join(';');
    await runFfmpeg(
      runtime,
      ['-filter_complex', filterGraph, ...RAW_PCM_ARGS],
      path,
    );

    const track = await describeTrack(runtime.files, path, 0);
    const {powers} = await meter.measureTrack(track);
    const dryWindowCount = (CALIBRATION_SECONDS * 1000) / WINDOW_MS;
    return Math.sqrt(
      sumValues(powers.subarray(0, dryWindowCount)) /
        sumValues(powers.subarray(dryWindowCount)),
    );
  });
