import fs from 'node:fs';
import path from 'node:path';
import {readAudio, writeAudio} from '../../dev/automation/audioFiles.js';
import {startEngineCli} from '../../dev/automation/engineCli.js';
import {createTone, measureTone} from '../../dev/automation/signals.js';
import {getTagArgs, readMediaInfo} from '../helpers/mediaInfo.js';
import {createDirectory, createPath, writeFile} from '../helpers/workspace.js';

const MUSIC_PATH = writeAudio(
  createPath('music.flac'),
  [createTone(3, 440, 0.4)],
  getTagArgs({title: 'Tone', lyrics: 'la'}),
);
const VOICE_PATH = writeAudio(createPath('voice.wav'), [
  createTone(3, 1500, 0.2).fill(0, 0, 44100),
]);

const runCli = (...args) => startEngineCli(args).completion;

const getRenderArgs = (outputPath = createPath('out.wav')) => [
  'render',
  '--music',
  MUSIC_PATH,
  '--format',
  'wav',
  '--quality',
  'standard',
  '--out',
  outputPath,
];

const renderMusic = async (...args) => {
  const outputPath = createPath('out.wav');
  const {result} = await runCli(...getRenderArgs(outputPath), ...args);
  return {
    result,
    sizeBytes: fs.statSync(outputPath).size,
    samples: readAudio(outputPath)[0],
  };
};

test('probe prints what Import would store', async () => {
  expect((await runCli('probe', MUSIC_PATH)).result).toEqual({
    title: 'Tone',
    artist: '',
    durationMs: 3000,
    sourceFormat: 'flac',
  });
});

test('separate writes two 16-bit stereo stems', async () => {
  const directory = createDirectory();
  const {result} = await runCli(
    'separate',
    MUSIC_PATH,
    '--method',
    'fast',
    '--out',
    directory,
    '--threads',
    1,
  );
  expect(result).toEqual({
    method: 'fast',
    model: 'Lark',
    durationMs: 3000,
    elapsedMs: expect.any(Number),
  });
  expect(fs.readdirSync(directory)).toEqual(['instrumental.wav', 'vocals.wav']);
  expect(readMediaInfo(path.join(directory, 'vocals.wav'))).toMatchObject({
    codec_name: 'pcm_s16le',
    sample_rate: '44100',
    channels: 2,
  });
});

test('render applies the gains, the offset and auto-trim', async () => {
  const {result, sizeBytes, samples} = await renderMusic(
    '--voice',
    VOICE_PATH,
    '--voice-gain',
    1.5,
    '--music-gain',
    0.5,
    '--offset-ms=-200',
    '--auto-trim',
  );
  expect(result).toEqual({sizeBytes, durationMs: 2200});
  expect([measureTone(samples, 440), measureTone(samples, 1500)]).toEqual([
    expect.closeTo(0.2),
    expect.closeTo(0.3),
  ]);
});

test('render changes key and tempo', async () => {
  const {result, samples} = await renderMusic('--semitones=-4', '--tempo', 1.2);
  expect(result.durationMs).toBe(2500);
  expect(
    measureTone(samples.subarray(20000, 40000), 440 * 2 ** (-4 / 12)),
  ).toBeCloseTo(0.4, 1);
});

test.each([
  ['an LRC file', writeFile('a.LRC', '[00:01.50]la'), 1500],
  ["a song's tags", MUSIC_PATH, null],
])('lyrics reads %s', async (_, filePath, timeMs) => {
  expect((await runCli('lyrics', filePath)).result).toEqual({
    synced: timeMs !== null,
    lines: [{index: 0, text: 'la', timeMs}],
  });
});

test.each([
  ['an unreadable song', ['probe', writeFile('a.mp3', 'text')], 'decode'],
  ['an unknown command', ['sing'], 'invalidArgument'],
  ['an unknown option', ['probe', '--loud'], 'invalidArgument'],
  [
    'a gain that is no number',
    [...getRenderArgs(), '--music-gain', 'loud'],
    'invalidArgument',
  ],
  ['an output that is the input', getRenderArgs(MUSIC_PATH), 'invalidArgument'],
])('%s prints an error and exits with 1', async (_, args, error) => {
  expect(await runCli(...args)).toMatchObject({
    exitCode: 1,
    result: {error, message: expect.any(String)},
  });
});
