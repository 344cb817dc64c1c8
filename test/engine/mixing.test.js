import {
  convertToDb,
  createNoise,
  createSignal,
  createTone,
  createVoice,
  measureLargestStep,
  measurePeak,
  measureTone,
  scaleSignal,
  sliceSeconds,
} from '../../dev/automation/signals.js';
import {
  convertMsToSamples,
  convertSamplesToMs,
} from '../../engine/media/pcm.js';
import {createMixWorkspace, renderLeft} from '../helpers/mixWorkspace.js';

const createClick = (seconds, clickSeconds) =>
  createSignal(seconds, time => (time === clickSeconds ? 0.5 : 0));
const findClickMs = signal =>
  convertSamplesToMs(signal.findIndex(value => value > 0.25));

const delaySignal = (signal, delayMs) =>
  signal.map((_, index) => signal[index - convertMsToSamples(delayMs)] ?? 0);

test('each fader scales its track within 0.1 dB', async () => {
  const mix = await renderLeft(
    {music: createTone(2, 220, 0.3), voice: createTone(2, 1000, 0.3)},
    {voiceGain: 1.2, musicGain: 0.5},
  );
  expect(convertToDb(measureTone(mix, 1000) / 0.36)).toBeCloseTo(0, 1);
  expect(convertToDb(measureTone(mix, 220) / 0.15)).toBeCloseTo(0, 1);
});

test.each(['none', 'warm', 'dream'])(
  'both faders at 150%% with %s peak at -1 dBFS',
  async preset => {
    const mix = await renderLeft(
      {music: createNoise(2, 1), voice: createTone(2, 150, 0.99)},
      {voiceGain: 1.5, musicGain: 1.5, preset},
    );
    expect(convertToDb(measurePeak(mix))).toBeLessThanOrEqual(-1);
    expect(convertToDb(measurePeak(mix))).toBeGreaterThan(-1.2);
  },
);

test.each([-300, 0, 40, 300])(
  'a voice delay of %d ms moves the voice by that much',
  async voiceDelayMs => {
    const mix = await renderLeft({voice: createClick(2, 1)}, {voiceDelayMs});
    expect(findClickMs(mix)).toBeCloseTo(1000 + voiceDelayMs, 0);
    expect(convertSamplesToMs(mix.length)).toBeCloseTo(2000, 0);
  },
);

test.each(['music', 'voice'])(
  'a trim cuts the %s at the requested times',
  async track => {
    const mix = await renderLeft(
      {voice: createTone(3, 0, 0), [track]: createClick(3, 1)},
      {startMs: 700, endMs: 2200},
    );
    expect(findClickMs(mix)).toBeCloseTo(300, 0);
    expect(convertSamplesToMs(mix.length)).toBeCloseTo(1500, 0);
  },
);

test('a trim starts and ends without a click', async () => {
  const constant = createSignal(2, () => 0.4);
  const mix = await renderLeft(
    {music: constant, voice: constant},
    {startMs: 500, endMs: 1500},
  );
  expect(measureLargestStep(Float32Array.from([0, ...mix, 0]))).toBeLessThan(
    0.005,
  );
});

test('the audible range starts and ends at -50 dBFS', async () => {
  const voice = createSignal(3, time =>
    time >= 0.8034 && time < 2.1077 ? 0.0033 : 0.003,
  );
  const {audibleRange} = await createMixWorkspace({voice}).engine.analyzeVoice(
    'take.wav',
  );
  expect(audibleRange).toEqual({
    startMs: expect.closeTo(803.4, 0),
    endMs: expect.closeTo(2107.7, 0),
  });
});

describe('key and tempo', () => {
  const measureCents = (signal, frequency) => {
    const amplitudes = Array.from({length: 31}, (_, index) =>
      measureTone(signal, frequency * 2 ** ((index - 15) / 1200)),
    );
    return amplitudes.indexOf(Math.max(...amplitudes)) - 15;
  };

  test.each([
    [-6, 1],
    [1, 1],
    [6, 1],
    [0, 0.7],
    [0, 1.3],
    [6, 0.7],
    [-6, 1.3],
  ])(
    '%d semitones at tempo %d have the right pitch and length',
    async (semitones, tempo) => {
      const mix = await renderLeft(
        {music: createTone(3, 440, 0.5)},
        {semitones, tempo},
      );
      const frequency = 440 * 2 ** (semitones / 12);
      expect(
        Math.abs(measureCents(sliceSeconds(mix, 1, 2), frequency)),
      ).toBeLessThanOrEqual(5);
      expect(convertSamplesToMs(mix.length)).toBeCloseTo(3000 / tempo, 0);
    },
  );

  test.each([
    [6, 1],
    [-6, 1],
    [0, 0.8],
  ])(
    '%d semitones at tempo %d keep a note in time',
    async (semitones, tempo) => {
      const mix = await renderLeft(
        {music: delaySignal(createTone(4, 440, 0.5), 3000)},
        {semitones, tempo},
      );
      expect(Math.abs(findClickMs(mix) - 3000 / tempo)).toBeLessThan(30);
    },
  );
});

describe('matching a take with the original vocal', () => {
  const original = createVoice(30);
  const matchTake = (voice, overrides) =>
    createMixWorkspace({music: original, voice}).engine.matchTake({
      audioUri: 'take.wav',
      vocalsUri: 'stem.wav',
      leadMs: 0,
      tempo: 1,
      ...overrides,
    });

  test.each([0, 265, 1000])('a delay of %d ms is found', async delayMs => {
    expect(
      (await matchTake(delaySignal(original, delayMs))).delayMs,
    ).toBeCloseTo(delayMs, -1);
  });

  test("the recorder's lead is not counted as delay", async () => {
    expect(
      (await matchTake(delaySignal(original, 500), {leadMs: -200})).delayMs,
    ).toBeCloseTo(300, -1);
  });

  test('the delay of a take at another tempo is found', async () => {
    const slowed = original.map(
      (_, index) => original[Math.floor(index * 0.8)],
    );
    expect(
      (await matchTake(delaySignal(slowed, 300), {tempo: 0.8})).delayMs,
    ).toBeCloseTo(300, -1.3);
  });

  test.each([
    ['silence', createTone(30, 0, 0)],
    ['noise', createNoise(30, 0.1)],
    ['another tune', createVoice(30, 9)],
  ])('%s has no delay', async (_, voice) => {
    expect((await matchTake(voice)).delayMs).toBeNull();
  });

  test('a take at half the level has a level ratio of 2', async () => {
    expect(
      (await matchTake(scaleSignal(original, 0.5))).levelRatio,
    ).toBeCloseTo(2, 1);
  });
});
