import fs from 'node:fs';
import {readAudio, writeAudio} from '../../dev/automation/audioFiles.js';
import {
  createSignal,
  createSong,
  createTone,
  measureLargestStep,
  measurePeak,
  measureRmsDb,
  scaleSignal,
  subtractSignals,
} from '../../dev/automation/signals.js';
import {SAMPLE_RATE} from '../../engine/media/pcm.js';
import {
  createWavHeader,
  WAV_HEADER_BYTES,
} from '../../engine/media/wavHeader.js';
import {
  CHUNK_SAMPLE_COUNT,
  STRIDE_SAMPLE_COUNT,
} from '../../engine/separation/chunkLayout.js';
import reference from '../fixtures/larkReference.json';
import {readMediaInfo} from '../helpers/mediaInfo.js';
import {createPath, createWorkspace, writeFile} from '../helpers/workspace.js';

const {PI, sin} = Math;

const separateAudio = async (
  channels,
  {method = 'fast', outputArgs, workspace = createWorkspace()} = {},
) => {
  const sourcePath = writeAudio(createPath('song.wav'), channels, outputArgs);
  await workspace.importFile(sourcePath);
  const stems = await workspace.engine.separate('song', method);
  const instrumental = readAudio(workspace.resolve(stems.instrumentalUri));
  const vocals = readAudio(workspace.resolve(stems.vocalsUri));
  const sum = vocals.map((samples, channel) =>
    samples.map((value, index) => value + instrumental[channel][index]),
  );
  return {sourcePath, instrumental, vocals, sum};
};

const createReferenceInput = sampleCount => {
  const createChannel = getSideValue =>
    createSignal(sampleCount / SAMPLE_RATE, time => {
      let voice = 0;
      for (let harmonic = 1; harmonic <= 30; harmonic += 1) {
        voice +=
          (0.1 / harmonic) *
          sin(
            harmonic * (2 * PI * 220 * time + 1.5 * sin(2 * PI * 5.5 * time)),
          );
      }
      return voice + 0.1 * sin(2 * PI * 55 * time) + 0.05 * getSideValue(time);
    });
  return [
    createChannel(time => sin(2 * PI * 1000 * time)),
    createChannel(time => sin(2 * PI * 2500 * time ** 2)),
  ];
};

const expectStemsToSumToSource = ({sourcePath, sum}) =>
  readAudio(sourcePath).forEach((samples, channel) => {
    expect(sum[channel].length).toBe(samples.length);
    expect(measurePeak(subtractSignals(samples, sum[channel]))).toBe(0);
  });

test.each(['fast', 'hq'])(
  "%s matches Lark's reference output",
  async method => {
    const {vocals} = await separateAudio(
      createReferenceInput(reference.samples),
      {method},
    );
    reference.vocals[method].forEach((expected, channel) => {
      const errors = expected.map(
        (value, index) => value - vocals[channel][index * reference.stride],
      );
      // Rounding the input to 16 bits limits the match to about 55 dB.
      expect(measureRmsDb(expected) - measureRmsDb(errors)).toBeGreaterThan(50);
    });
  },
);

test.each([
  1,
  1000,
  CHUNK_SAMPLE_COUNT - 1,
  CHUNK_SAMPLE_COUNT,
  CHUNK_SAMPLE_COUNT + 1,
  CHUNK_SAMPLE_COUNT + STRIDE_SAMPLE_COUNT,
])('the stems of %d samples add up to the song exactly', async sampleCount => {
  expectStemsToSumToSource(
    await separateAudio(createSong(sampleCount / SAMPLE_RATE)),
  );
});

test('the stems of a clipped master add up without wrapping around', async () => {
  expectStemsToSumToSource(
    await separateAudio(
      createSong(12).map(samples => scaleSignal(samples, 12)),
    ),
  );
});

test('digital silence gives silent stems', async () => {
  const {instrumental, vocals} = await separateAudio([createTone(1, 0, 0)]);
  expect([...instrumental, ...vocals].map(measurePeak)).toEqual([0, 0, 0, 0]);
});

test('a chunk join has no larger step than the music before it', async () => {
  const {instrumental} = await separateAudio(
    createReferenceInput(14 * SAMPLE_RATE),
  );
  const join = instrumental[0].subarray(
    STRIDE_SAMPLE_COUNT - 10,
    CHUNK_SAMPLE_COUNT + 10,
  );
  const before = instrumental[0].subarray(
    SAMPLE_RATE,
    STRIDE_SAMPLE_COUNT - 10,
  );
  expect(measureLargestStep(join)).toBeLessThan(
    1.25 * measureLargestStep(before),
  );
});

test('chunks that disagree are crossfaded one step at a time', async () => {
  const workspace = createWorkspace();
  const {loadModel} = workspace.runtime;
  const runConstantModel = async ({mixture}) => {
    const level = mixture.dims[0] === CHUNK_SAMPLE_COUNT ? 4000 : -4000;
    return {
      vocals: {data: mixture.data.map(() => level)},
      instrumental: {data: mixture.data.map(() => -level)},
    };
  };
  workspace.runtime.loadModel = async (name, options) =>
    name === 'fast'
      ? {run: runConstantModel, release: jest.fn()}
      : loadModel(name, options);

  const {vocals} = await separateAudio([createTone(12, 0, 0)], {workspace});
  expect([vocals[0][0], vocals[0].at(-1)]).toEqual([
    4000 / 32768,
    -4000 / 32768,
  ]);
  expect(measureLargestStep(vocals[0])).toBe(1 / 32768);
});

test.each([
  ['8 kHz', ['-ar', 8000]],
  ['22.05 kHz', ['-ar', 22050]],
  ['48 kHz 24-bit', ['-ar', 48000, '-c:a', 'pcm_s24le']],
  ['96 kHz float', ['-ar', 96000, '-c:a', 'pcm_f32le']],
])(
  'mono at %s keeps its length and level on both sides',
  async (_, outputArgs) => {
    const tone = createTone(1, 440, 0.5);
    const {sum} = await separateAudio([tone], {outputArgs});
    for (const samples of sum) {
      expect(samples.length).toBe(SAMPLE_RATE);
      expect(measureRmsDb(samples)).toBeCloseTo(measureRmsDb(tone), 1);
    }
  },
);

test('a voice in the centre channel of 5.1 ends up in the vocals', async () => {
  const silence = createTone(2, 0, 0);
  const [voice] = createReferenceInput(silence.length);
  const {vocals, instrumental} = await separateAudio([
    silence,
    silence,
    voice,
    silence,
    silence,
    silence,
  ]);
  expect(measureRmsDb(vocals[0])).toBeGreaterThan(
    measureRmsDb(instrumental[0]) - 3,
  );
  expect(measureRmsDb(vocals[1])).toBeGreaterThan(-36);
});

test("a stem past WAV's 4 GB limit is readable to its end", async () => {
  const sampleCount = 7 * 3600 * SAMPLE_RATE;
  const stemPath = writeFile('stem.wav', createWavHeader(sampleCount));
  fs.truncateSync(stemPath, WAV_HEADER_BYTES + 4 * sampleCount);
  expect(readMediaInfo(stemPath).duration_ts).toBe(sampleCount);
});
