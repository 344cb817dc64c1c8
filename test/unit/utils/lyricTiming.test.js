import {parseLyrics} from '../../../src/utils/lrc.js';
import {applyLyricEdit} from '../../../src/utils/lyricEditing.js';
import {
  findActiveIndex,
  getCountIn,
  getLoopRange,
  getPlaybackLines,
} from '../../../src/utils/lyricTiming.js';
import {removeLastStamp, stampNextLine} from '../../../src/utils/tapSync.js';

const {lines} = parseLyrics('[00:05]one\n[00:08]two\n[00:30]three');
const getTimes = items => items.map(line => line.timeMs);

test.each([
  [4999, -1],
  [5000, 0],
  [7999, 0],
  [99000, 2],
])('at %d ms the active line is %d', (positionMs, expectedIndex) => {
  expect(findActiveIndex(lines, positionMs)).toBe(expectedIndex);
});

test.each([
  [1000, 0],
  [2000, 3],
  [4500, 1],
  [6000, 0],
  [28500, 2],
  [31000, 0],
])('at %d ms the count-in is %d', (positionMs, expectedCount) => {
  expect(getCountIn(lines, positionMs)).toBe(expectedCount);
});

test('playback times follow the offset and the tempo', () => {
  expect(
    getTimes(getPlaybackLines({lines, synced: true, offsetMs: 1000}, 1.2)),
  ).toEqual([5000, 7500, 25833]);
});

test.each([
  [
    {firstIndex: 0, lastIndex: 1},
    {startMs: 4000, endMs: 30000},
  ],
  [
    {firstIndex: 2, lastIndex: 2},
    {startMs: 29000, endMs: 40000},
  ],
])('the loop of lines %j is %j', (lineRange, expected) => {
  expect(getLoopRange(lines, lineRange, 40000)).toEqual(expected);
});

describe('editing', () => {
  test.each([
    ['a fixed typo keeps every time', 'one\ntoo\nthree', [5000, 8000, 30000]],
    ['a removed line keeps the other times', 'one\nthree', [5000, 30000]],
    [
      'a new line has no time',
      'one\nnew\ntwo\nthree',
      [5000, null, 8000, 30000],
    ],
    ['different lyrics inherit no times', 'a\nb\nc', [null, null, null]],
    ['pasted LRC brings its own times', '[00:01]one', [1000]],
  ])('%s', (_, text, expectedTimes) => {
    const edited = applyLyricEdit(lines, text);
    expect(getTimes(edited.lines)).toEqual(expectedTimes);
    expect(edited.synced).toBe(!expectedTimes.includes(null));
  });
});

describe('tap sync', () => {
  test.each([
    ['a tap stamps the next line', [100, null, null], 200, [100, 200, null]],
    ['an equal stamp is allowed', [100, null], 100, [100, 100]],
    ['an earlier stamp is rejected', [100, null], 99, null],
    [
      'a stamp clears later lines that would precede it',
      [null, 100, 300],
      200,
      [200, null, 300],
    ],
  ])('%s', (_, times, timeMs, expected) => {
    expect(stampNextLine(times, timeMs)).toEqual(expected);
  });

  test('undo removes the last stamp', () => {
    expect(removeLastStamp([100, 200, null])).toEqual([100, null, null]);
  });
});
