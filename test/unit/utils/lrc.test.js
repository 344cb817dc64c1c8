import fc from 'fast-check';
import {formatLrc, indexLines, parseLyrics} from '../../../src/utils/lrc.js';
import {parseLyricsFile} from '../../../src/utils/lyricsFile.js';

const toPairs = ({lines}) => lines.map(line => [line.timeMs, line.text]);

test.each([
  ['[00:05]', 5000],
  ['[00:07.5]', 7500],
  ['[00:07.05]', 7050],
  ['[1:07.899]', 67899],
  ['[00:01:50]', 1500],
  ['[00:01,50]', 1500],
  ['[120:00.00]', 7200000],
  ['[01:02:03.40]', 3723400],
  [' [ 00:02.00 ] ', 2000],
])('the stamp %s is %d ms', (stamp, expectedMs) => {
  expect(toPairs(parseLyrics(`${stamp}la`))).toEqual([[expectedMs, 'la']]);
});

test.each([
  [
    'several stamps on a line',
    '[00:01][00:03]a\n[00:02]b',
    [
      [1000, 'a'],
      [2000, 'b'],
      [3000, 'a'],
    ],
  ],
  ['a negative offset', '[offset: -500]\n[00:01]a', [[1500, 'a']]],
  ['a positive offset past zero', '[00:01]a\n[Offset:+2000]', [[0, 'a']]],
  [
    'word stamps',
    '[00:01]<00:01.00> one <00:01.50>two [00:01.90]three',
    [[1000, 'one two three']],
  ],
  [
    'tags and unparsable lines',
    '[ti:T]\nnoise\n[00:xx]b\n[00:01]a\n[00:02]',
    [[1000, 'a']],
  ],
  [
    'a translation',
    '[00:01]b\n[00:01]a',
    [
      [1000, 'b'],
      [1000, 'a'],
    ],
  ],
  [
    'plain text',
    '[ar:Band]\n [Chorus] \n\nat 10:30',
    [
      [null, '[Chorus]'],
      [null, 'at 10:30'],
    ],
  ],
])('parses %s', (_, text, expected) => {
  expect(toPairs(parseLyrics(text))).toEqual(expected);
});

test('lines round-trip through LRC', () => {
  const word = fc.string({
    unit: fc.constantFrom(...'aZ9[]<>.,%#é紙नم', '🎤'),
    minLength: 1,
  });
  const line = fc.record({
    text: fc.array(word, {minLength: 1}).map(words => words.join(' ')),
    timeMs: fc.nat(8000000),
  });
  fc.assert(
    fc.property(fc.array(line, {minLength: 1}), unsorted => {
      const lines = indexLines(
        unsorted.sort((first, second) => first.timeMs - second.timeMs),
      );
      expect(
        parseLyrics(formatLrc({title: 'A]\n[00:01]B', artist: '', lines})),
      ).toEqual({synced: true, lines});
    }),
    {seed: 1},
  );
});

test('a shared LRC includes the lyric offset', () => {
  expect(formatLrc({lines: [{text: 'a', timeMs: 1000}], offsetMs: 500})).toBe(
    '[00:01.50]a\n',
  );
});

describe('lyric files', () => {
  const ENCODERS = {
    'UTF-8': text => Buffer.from(text),
    'UTF-8 with a BOM': text => Buffer.from(`\uFEFF${text}`),
    'UTF-16LE': text => Buffer.from(`\uFEFF${text}`, 'utf16le'),
    'UTF-16BE': text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  };

  describe.each(Object.keys(ENCODERS))('in %s', encoding => {
    test.each(['\n', '\r\n', '\r'])('with line ending %j', ending => {
      const bytes = ENCODERS[encoding](`[00:01]नाव${ending}[00:02]舟${ending}`);
      expect(toPairs(parseLyricsFile(bytes))).toEqual([
        [1000, 'नाव'],
        [2000, '舟'],
      ]);
    });
  });

  test.each([
    ['a legacy code page', 'encoding', Buffer.from('[00:01]café', 'latin1')],
    ['UTF-16 without a BOM', 'encoding', Buffer.from('[00:01]a', 'utf16le')],
    ['over 1 MB', 'tooLarge', Buffer.alloc(1000001, 'a')],
    ['blank lines', 'noLyrics', Buffer.from('\n \n')],
  ])('%s is refused with code %s', (_, code, bytes) => {
    expect(() => parseLyricsFile(bytes)).toThrow(
      expect.objectContaining({code}),
    );
  });
});
