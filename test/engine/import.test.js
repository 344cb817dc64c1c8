import fs from 'node:fs';
import {
  readAudio,
  runFfmpegSync,
  writeAudio,
} from '../../dev/automation/audioFiles.js';
import {createNoise, createSong} from '../../dev/automation/signals.js';
import {convertSamplesToMs} from '../../engine/media/pcm.js';
import {getTagArgs} from '../helpers/mediaInfo.js';
import {
  createPath,
  createWorkspace,
  hashFile,
  writeFile,
} from '../helpers/workspace.js';

const SONG = createSong(2);

const encode = (extension, outputArgs, channels = SONG) =>
  fs.readFileSync(
    writeAudio(createPath(`song.${extension}`), channels, outputArgs),
  );

const UNTAGGED_MP3 = encode('mp3', ['-id3v2_version', 0]);

const importBytes = (fileName, bytes) =>
  createWorkspace().importFile(writeFile(fileName, bytes));

/** Prepends an ID3v2.3 tag whose frames are marked as Latin-1. */
const prependId3Tag = (audioBytes, frames) => {
  const body = Buffer.concat(
    Object.entries(frames).flatMap(([id, bytes]) => {
      const header = Buffer.alloc(11);
      header.write(id);
      header.writeUInt32BE(bytes.length + 1, 4);
      return [header, bytes];
    }),
  );
  const size = [3, 2, 1, 0].map(
    power => Math.floor(body.length / 128 ** power) % 128,
  );
  return Buffer.concat([
    Buffer.from('ID3\x03\0\0'),
    Buffer.from(size),
    body,
    audioBytes,
  ]);
};

const expectDecodedDuration = async filePath => {
  const {durationMs} = await createWorkspace().importFile(filePath);
  const decodedMs = convertSamplesToMs(readAudio(filePath)[0].length);
  expect(Math.abs(durationMs - decodedMs)).toBeLessThan(100);
};

describe.each(['mp3', 'm4a', 'wav', 'flac'])('%s', format => {
  test('tags are read', async () => {
    const tags = {title: 'कागज़ "1" = 紙', artist: 'Björk'};
    expect(
      await importBytes(`a.${format}`, encode(format, getTagArgs(tags))),
    ).toMatchObject({...tags, sourceFormat: format});
  });

  test('a download cut short keeps what decodes', async () => {
    const bytes = encode(
      format,
      ['-movflags', 'faststart'],
      [createNoise(30, 0.3)],
    );
    await expectDecodedDuration(
      writeFile(`cut.${format}`, bytes.subarray(0, bytes.length * 0.45)),
    );
  });
});

test.each(['mp3', 'm4a', 'flac'])(
  'lyrics embedded in %s are read',
  async format => {
    const lyrics = '[00:01.00]one\n[00:02.00]два';
    expect(
      await importBytes(`a.${format}`, encode(format, getTagArgs({lyrics}))),
    ).toMatchObject({embeddedLyrics: lyrics});
  },
);

test.each([
  ['LOUD.MP3', 'LOUD'],
  ['-i 100% #1 "it\'s" 🎤 %d.mp3', '-i 100% #1 "it\'s" 🎤 %d'],
  ['Mr. Blue.v2.mp3', 'Mr. Blue.v2'],
])('without tags, %s is titled %s', async (fileName, title) => {
  expect(await importBytes(fileName, UNTAGGED_MP3)).toMatchObject({
    title,
    artist: '',
  });
});

test('an M4A named .mp3 is stored as M4A', async () => {
  expect(await importBytes('a.mp3', encode('m4a'))).toMatchObject({
    sourceFormat: 'm4a',
    sourceUri: 'projects/song/source.m4a',
  });
});

test('the same song twice gives two identical copies', async () => {
  const {importFile, resolve} = createWorkspace();
  const filePath = writeFile('a.mp3', UNTAGGED_MP3);
  const songs = [
    await importFile(filePath, 'first'),
    await importFile(filePath, 'second'),
  ];
  expect(songs.map(song => hashFile(resolve(song.sourceUri)))).toEqual([
    hashFile(filePath),
    hashFile(filePath),
  ]);
});

test.each([
  ['loud, then silent', (value, index) => (index < 100000 ? value : 0)],
  ['silent, then loud', (value, index) => (index < 400000 ? 0 : value)],
])(
  'a VBR MP3 without a header that is %s has its decoded length',
  async (_, shape) => {
    const bytes = encode(
      'mp3',
      ['-q:a', 0, '-write_xing', 0],
      [createNoise(40, 0.5).map(shape)],
    );
    await expectDecodedDuration(writeFile('vbr.mp3', bytes));
  },
);

test('joined MP3s, whose header counts only the first, have their decoded length', async () => {
  const bytes = encode(
    'mp3',
    ['-q:a', 4, '-id3v2_version', 0],
    [createNoise(15, 0.3)],
  );
  await expectDecodedDuration(
    writeFile('joined.mp3', Buffer.concat([bytes, bytes])),
  );
});

test.each(['mp3', 'm4a', 'flac'])(
  '%s with huge cover art is read',
  async format => {
    const picturePath = createPath('cover.png');
    runFfmpegSync([
      '-f',
      'lavfi',
      '-i',
      'color=s=2000x2000',
      '-frames:v',
      1,
      '-compression_level',
      0,
      picturePath,
    ]);
    const bytes = encode(format, [
      '-i',
      picturePath,
      '-map',
      0,
      '-map',
      1,
      '-c:v',
      'copy',
      '-disposition:v',
      'attached_pic',
    ]);
    expect(bytes.length).toBeGreaterThan(10e6);
    expect(await importBytes('art', bytes)).toMatchObject({
      sourceFormat: format,
      durationMs: expect.closeTo(2000, -2),
    });
  },
);

test.each([
  ['Windows-1251', 'c1f3ece0e6edfbe920eaeef0e0e1ebe8ea', 'Бумажный кораблик'],
  ['GBK', 'd4c2c1c1b4fab1edced2b5c4d0c4', '月亮代表我的心'],
  ['UTF-8', Buffer.from('Café').toString('hex'), 'Café'],
  [
    'real Latin-1',
    Buffer.from('Coração pâté', 'latin1').toString('hex'),
    'Coração pâté',
  ],
  [
    'real Latin-1 with adjacent accents',
    Buffer.from('Það er það sem þýðir', 'latin1').toString('hex'),
    'Það er það sem þýðir',
  ],
])('a title in %s marked as Latin-1 is read', async (_, hexBytes, title) => {
  const bytes = prependId3Tag(UNTAGGED_MP3, {
    TIT2: Buffer.from(hexBytes, 'hex'),
  });
  expect(await importBytes('a.mp3', bytes)).toMatchObject({title});
});

test('a Cyrillic ID3v1 title is read', async () => {
  const tag = Buffer.alloc(128);
  tag.write('TAG');
  tag.write('c1f3ece0e6edfbe920eaeef0e0e1ebe8ea', 3, 'hex');
  expect(
    await importBytes('a.mp3', Buffer.concat([UNTAGGED_MP3, tag])),
  ).toMatchObject({title: 'Бумажный кораблик'});
});

const ENCRYPTION_ARGS = [
  '-encryption_scheme',
  'cenc-aes-ctr',
  '-encryption_key',
  'a1'.repeat(16),
  '-encryption_kid',
  'b2'.repeat(16),
];

test.each([
  ['an empty file', () => ''],
  ['a text file', () => 'This is not a song.\n'.repeat(500)],
  [
    'a playlist',
    () =>
      `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${writeFile(
        'real.mp3',
        UNTAGGED_MP3,
      )}\n#EXT-X-ENDLIST\n`,
  ],
  [
    'a protected file',
    () => encode('m4a', ENCRYPTION_ARGS, [createNoise(30, 0.3)]),
  ],
  [
    'a video without sound',
    () =>
      runFfmpegSync([
        '-f',
        'lavfi',
        '-i',
        'color=d=1',
        '-c:v',
        'mpeg4',
        '-f',
        'ismv',
        '-',
      ]),
  ],
  ['a WAV without samples', () => encode('wav', [], [new Float32Array(0)])],
])('%s is refused and leaves nothing behind', async (_, createContents) => {
  const {importFile, listFiles} = createWorkspace();
  await expect(
    importFile(writeFile('bad.mp3', createContents())),
  ).rejects.toMatchObject({code: 'decode'});
  expect(listFiles()).toEqual([]);
});

test.each(['../outside', '/absolute', 'projects/../..', ''])(
  'the URI %p is refused',
  async uri => {
    await expect(
      createWorkspace().engine.measureRecordingMs(uri),
    ).rejects.toMatchObject({code: 'invalidArgument'});
  },
);
