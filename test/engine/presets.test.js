import {
  convertToDb,
  createNoise,
  createSignal,
  createTone,
  createVoice,
  measurePeak,
  measureRmsDb,
  measureTone,
  mixSignals,
  scaleSignal,
  sliceSeconds,
  subtractSignals,
} from '../../dev/automation/signals.js';
import {SAMPLE_RATE} from '../../engine/media/pcm.js';
import {WAV_HEADER_BYTES} from '../../engine/media/wavHeader.js';
import {createMixWorkspace, renderLeft} from '../helpers/mixWorkspace.js';

const PRESET_NAMES = ['studio', 'warm', 'concert', 'dream'];
const VOICE = createVoice(8);
// One cycle at 600 Hz: an impulse in the range of a voice.
const IMPULSE = createTone(5, 600, 0.8).fill(0, 74);

describe.each(PRESET_NAMES)('%s', preset => {
  test.each([0.2, 2])(
    'matches the loudness of a dry voice scaled by %d',
    async gain => {
      const voice = scaleSignal(VOICE, gain);
      const mix = await renderLeft({voice}, {preset});
      expect(Math.abs(measureRmsDb(mix) - measureRmsDb(voice))).toBeLessThan(1);
    },
  );

  test('keeps the voice and the music to their last samples', async () => {
    const mix = await renderLeft(
      {voice: createTone(2, 700, 0.1), music: createTone(2, 3000, 0.1)},
      {preset},
    );
    expect(mix.length).toBe(2 * SAMPLE_RATE);
    expect(measureTone(sliceSeconds(mix, 1.98), 700)).toBeGreaterThan(0.02);
  });

  test('previews the same samples as it exports, across a segment join', async () => {
    const {engine, renderChannels} = createMixWorkspace({
      voice: createVoice(17),
    });
    const [exported] = await renderChannels({preset});
    const track = await engine.prepareVoiceTrack({
      audioUri: 'take.wav',
      preset,
    });
    const {wavBytes} = await engine.readTrackBlock({
      track,
      startSample: 14.5 * SAMPLE_RATE,
    });
    const pcm = new Int16Array(wavBytes.buffer, WAV_HEADER_BYTES);
    const errors = sliceSeconds(exported, 14.5, 15.5).map(
      (value, index) => value - (pcm[2 * index] * track.gain) / 32768,
    );
    expect(convertToDb(measurePeak(errors))).toBeLessThan(-45);
  });
});

test.each([
  [40, 3],
  [1000, 0],
  [14000, -2],
])('Warm changes %d Hz by %d dB', async (frequency, expectedDb) => {
  const mix = await renderLeft(
    {voice: createTone(1, frequency, 0.2)},
    {preset: 'warm'},
  );
  expect(
    Math.abs(convertToDb(measureTone(mix, frequency) / 0.2) - expectedDb),
  ).toBeLessThan(0.15);
});

test('Studio narrows a step of 18 dB by a few dB', async () => {
  const voice = createSignal(
    4,
    time => (time < 2 ? 0.05 : 0.4) * Math.sin(3000 * time),
  );
  const mix = await renderLeft({voice}, {preset: 'studio'});
  const stepDb =
    measureRmsDb(sliceSeconds(mix, 3, 4)) -
    measureRmsDb(sliceSeconds(mix, 1, 2));
  expect(stepDb).toBeGreaterThan(12);
  expect(stepDb).toBeLessThan(16);
});

test('Studio leaves no tail', async () => {
  const voice = mixSignals(createTone(2, 0, 0), createNoise(1, 0.3));
  const mix = await renderLeft({voice}, {preset: 'studio'});
  expect(measureRmsDb(sliceSeconds(mix, 1.1))).toBeLessThan(-90);
});

describe.each([
  {preset: 'concert', wetShare: 0.25, decaySeconds: 2, preDelaySeconds: 0.025},
  {preset: 'dream', wetShare: 0.4, decaySeconds: 4, preDelaySeconds: 0.04},
])(
  'the $preset reverb',
  ({preset, wetShare, decaySeconds, preDelaySeconds}) => {
    const renderResponse = () =>
      createMixWorkspace({voice: IMPULSE}).renderChannels({preset});

    test(`is ${wetShare * 100}% wet`, async () => {
      const [response] = await renderResponse();
      const measureAmplitude = part =>
        10 ** (measureRmsDb(part) / 20) * Math.sqrt(part.length);
      const dry = measureAmplitude(sliceSeconds(response, 0, preDelaySeconds));
      const wet = measureAmplitude(sliceSeconds(response, preDelaySeconds));
      expect(Math.abs(wet / (dry + wet) - wetShare)).toBeLessThan(0.02);
    });

    test(`decays by 60 dB in ${decaySeconds} s`, async () => {
      const [response] = await renderResponse();
      const dropDb =
        measureRmsDb(sliceSeconds(response, 0.2, 0.4)) -
        measureRmsDb(sliceSeconds(response, 1.2, 1.4));
      expect(60 / dropDb / decaySeconds).toBeCloseTo(1, 0.7);
    });

    test('is dense, without separate echoes', async () => {
      const tail = sliceSeconds((await renderResponse())[0], 0.2, 0.3);
      expect(convertToDb(measurePeak(tail)) - measureRmsDb(tail)).toBeLessThan(
        14,
      );
    });

    test('differs between left and right', async () => {
      const [left, right] = (await renderResponse()).map(samples =>
        sliceSeconds(samples, 0.1),
      );
      expect(measureRmsDb(subtractSignals(left, right))).toBeGreaterThan(
        measureRmsDb(left),
      );
    });
  },
);
