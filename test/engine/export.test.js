import path from 'node:path';
import {readAudio} from '../../dev/automation/audioFiles.js';
import {
  createNoise,
  measurePeak,
  subtractSignals,
} from '../../dev/automation/signals.js';
import {createFileName} from '../../engine/library/fileName.js';
import {createRenderCache} from '../../engine/library/renderCache.js';
import {readMediaInfo} from '../helpers/mediaInfo.js';
import {createMixWorkspace} from '../helpers/mixWorkspace.js';
import {createWorkspace} from '../helpers/workspace.js';

const music = createNoise(4, 0.3);

test.each([
  ['mp3', 'standard', 'mp3', 128],
  ['mp3', 'high', 'mp3', 256],
  ['m4a', 'standard', 'aac', 128],
  ['m4a', 'high', 'aac', 256],
])('%s %s is %s at %d kbps', async (format, quality, codec, kbps) => {
  const {exportFile} = createMixWorkspace({
    music,
    voice: createNoise(4, 0.3, 2),
  });
  const info = readMediaInfo(
    await exportFile({format, quality, preset: 'dream'}),
  );
  expect(info).toMatchObject({
    codec_name: codec,
    sample_rate: '44100',
    channels: 2,
  });
  expect(info.bit_rate / 1000 / kbps).toBeCloseTo(1, 1);
});

test.each([
  ['wav', 'standard', {codec_name: 'pcm_s16le'}],
  ['wav', 'high', {codec_name: 'pcm_s24le'}],
  ['wav', 'lossless', {codec_name: 'pcm_s24le'}],
  ['m4a', 'lossless', {codec_name: 'alac', bits_per_raw_sample: '24'}],
])(
  '%s %s is %j and holds the stem exactly',
  async (format, quality, expected) => {
    const {exportFile, resolve} = createMixWorkspace({
      music: createNoise(1, 1),
    });
    const filePath = await exportFile({format, quality});
    expect(readMediaInfo(filePath)).toMatchObject({
      ...expected,
      sample_rate: '44100',
    });
    expect(
      measurePeak(
        subtractSignals(
          readAudio(resolve('stem.wav'))[0],
          readAudio(filePath)[0],
        ),
      ),
    ).toBe(0);
  },
);

test.each(['mp3', 'm4a', 'wav'])(
  '%s carries any title as text',
  async format => {
    const title = '-y a=b; #1 [x] "紙" 100% \\';
    const filePath = await createMixWorkspace({music}).exportFile({
      format,
      title,
    });
    expect(readMediaInfo(filePath).tags).toMatchObject({title, artist: 'Band'});
  },
);

test.each([
  ['AC/DC: "Live"?', 'AC DC Live (Karaoke).mp3'],
  ['../../.hidden', 'hidden (Karaoke).mp3'],
  ['???', 'Song (Karaoke).mp3'],
  ['🎤'.repeat(200), `${'🎤'.repeat(50)} (Karaoke).mp3`],
])('file name %# is readable and safe', (title, expected) => {
  expect(createFileName({title, label: 'Karaoke', extension: 'mp3'})).toBe(
    expected,
  );
});

test('a second export gets its own name', async () => {
  const {exportFile, listFiles} = createMixWorkspace({music});
  await exportFile();
  await exportFile();
  expect(
    listFiles('projects')
      .map(uri => path.basename(uri))
      .sort(),
  ).toEqual(['Song (Karaoke 2).wav', 'Song (Karaoke).wav']);
});

test('MP3 has no lossless quality', async () => {
  await expect(
    createMixWorkspace({music}).exportFile({
      format: 'mp3',
      quality: 'lossless',
    }),
  ).rejects.toMatchObject({code: 'invalidArgument'});
});

test('a cancelled export leaves no file', async () => {
  const {exportFile, listFiles} = createMixWorkspace({music});
  const controller = new AbortController();
  const exporting = exportFile(
    {format: 'mp3'},
    {signal: controller.signal, onProgress: () => controller.abort()},
  );
  await expect(exporting).rejects.toMatchObject({code: 'cancelled'});
  expect(listFiles()).toEqual(['stem.wav']);
});

test.each([
  [1, 'av_interleaved_write_frame(): No space left on device'],
  [0, 'Error writing trailer of file:render: No space left on device'],
])('a full disk with exit code %d leaves no file', async (exitCode, log) => {
  const {exportFile, listFiles, runtime} = createMixWorkspace({music});
  const {runTool} = runtime;
  runtime.runTool = (...args) => runTool(...args).then(() => ({exitCode, log}));
  await expect(exportFile()).rejects.toMatchObject({code: 'storage'});
  expect(listFiles()).toEqual(['stem.wav']);
});

test('the cache evicts down to its cap but keeps a pinned entry', async () => {
  const {runtime, listFiles} = createWorkspace();
  const cache = createRenderCache(runtime, 250);
  const render = outputPath =>
    runtime.files.writeBytes(outputPath, 0, new Uint8Array(100));
  for (const variant of [0, 1, 2, 3, 4, 5]) {
    await cache.getOrRender(
      {sourceUri: 'take', variant, isPinned: variant === 0},
      render,
    );
  }
  expect(listFiles()).toContain('cache/take.0');
  expect(listFiles().length).toBeLessThanOrEqual(3);
});
