import {SAMPLE_RATE} from '../../engine/media/pcm.js';

// Bound once: inside Jest's sandbox every read of a global is slow.
const {abs, cos, floor, hypot, log10, max, min, PI, round, sin, sqrt} = Math;

/** Returns a seeded generator of numbers from 0 to 1. */
export const createRandom = seed => {
  let state = (seed * 1000003 + 12345) % 2147483647;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
};

/** `getValue` receives the time in seconds. */
export const createSignal = (seconds, getValue) =>
  new Float32Array(round(seconds * SAMPLE_RATE)).map((_, index) =>
    getValue(index / SAMPLE_RATE),
  );

export const createTone = (seconds, frequency, amplitude) =>
  createSignal(seconds, time => amplitude * sin(2 * PI * frequency * time));

export const createNoise = (seconds, amplitude, seed = 1) => {
  const getRandom = createRandom(seed);
  return createSignal(seconds, () => amplitude * (2 * getRandom() - 1));
};

/** A vowel with vibrato, sung in notes of seeded pitch and length. */
export const createVoice = (seconds, seed = 1) => {
  const getRandom = createRandom(seed);
  let note = {end: 0};
  let phase = 0;
  return createSignal(seconds, time => {
    if (time >= note.end) {
      const frequency = 196 * 2 ** (floor(getRandom() * 8) / 12);
      note = {start: time, end: time + 0.25 + getRandom() * 0.5, frequency};
    }
    phase +=
      (2 * PI * note.frequency * (1 + 0.02 * sin(35 * time))) / SAMPLE_RATE;
    let value = 0;
    for (let harmonic = 1; harmonic <= 12; harmonic += 1) {
      value += (0.12 * sin(harmonic * phase)) / harmonic;
    }
    return (
      value *
      max(min((time - note.start) * 40, (note.end - 0.06 - time) * 30, 1), 0)
    );
  });
};

export const mixSignals = (first, ...others) =>
  first.map((value, index) =>
    others.reduce((sum, signal) => sum + (signal[index] ?? 0), value),
  );

export const scaleSignal = (signal, gain) => signal.map(value => value * gain);

export const sliceSeconds = (signal, start, end = Infinity) =>
  signal.subarray(round(start * SAMPLE_RATE), round(end * SAMPLE_RATE));

/** `[left, right]`: a voice over a bass note and hiss. */
export const createSong = (seconds, seed = 1) => {
  const centre = mixSignals(
    createVoice(seconds, seed),
    createTone(seconds, 55, 0.15),
  );
  return [2, 3].map(noiseSeed =>
    mixSignals(centre, createNoise(seconds, 0.01, noiseSeed)),
  );
};

export const convertToDb = amplitude => 20 * log10(amplitude);

export const measureEnergy = signal =>
  signal.reduce((sum, value) => sum + value * value, 0);

export const measureRmsDb = signal =>
  convertToDb(sqrt(measureEnergy(signal) / signal.length));

export const measurePeak = signal =>
  signal.reduce((peak, value) => max(peak, abs(value)), 0);

export const subtractSignals = (first, second) =>
  mixSignals(first, scaleSignal(second, -1));

/** The largest change between neighbouring samples; a click is a large one. */
export const measureLargestStep = signal =>
  measurePeak(subtractSignals(signal.subarray(1), signal));

/** The amplitude of one frequency, under a Hann window. */
export const measureTone = (signal, frequency) => {
  let real = 0;
  let imaginary = 0;
  signal.forEach((value, index) => {
    const windowed = value * (1 - cos((2 * PI * index) / signal.length));
    const angle = (2 * PI * frequency * index) / SAMPLE_RATE;
    real += windowed * cos(angle);
    imaginary += windowed * sin(angle);
  });
  return (2 * hypot(real, imaginary)) / signal.length;
};
