import fc from 'fast-check';
import {createLeadEstimator} from '../../../src/utils/leadEstimator.js';
import {getInitialMix, getVoiceDelayMs} from '../../../src/utils/takeRules.js';
import {
  computeAutoTrim,
  moveTrimEnd,
  moveTrimStart,
} from '../../../src/utils/trim.js';

test.each([
  ['removes long silences', {startMs: 1000, endMs: 4000}, 0, [1000, 4000]],
  ['keeps silences of 200 ms', {startMs: 200, endMs: 4800}, 0, [0, 5000]],
  ['follows the voice delay', {startMs: 1000, endMs: 4000}, -300, [700, 3700]],
  ['keeps 500 ms around a blip', {startMs: 1000, endMs: 1010}, 0, [1000, 1500]],
  [
    'keeps 500 ms at the very end',
    {startMs: 4950, endMs: 5000},
    0,
    [4500, 5000],
  ],
  ['leaves a silent take whole', null, 0, [0, 5000]],
])(
  'auto-trim %s',
  (_, audibleRange, voiceDelayMs, [trimStartMs, trimEndMs]) => {
    expect(
      computeAutoTrim({audibleRange, voiceDelayMs, durationMs: 5000}),
    ).toEqual({trimStartMs, trimEndMs});
  },
);

test('any sequence of handle moves keeps 500 ms inside the take', () => {
  const move = fc.tuple(
    fc.constantFrom(moveTrimStart, moveTrimEnd),
    fc.integer({min: -1000, max: 6000}),
  );
  fc.assert(
    fc.property(fc.array(move), moves => {
      const take = {trimStartMs: 0, trimEndMs: 5000, durationMs: 5000};
      moves.forEach(([moveHandle, positionMs]) =>
        Object.assign(take, moveHandle(take, positionMs)),
      );
      expect(take.trimStartMs).toBeGreaterThanOrEqual(0);
      expect(take.trimEndMs).toBeLessThanOrEqual(5000);
      expect(take.trimEndMs - take.trimStartMs).toBeGreaterThanOrEqual(500);
    }),
    {seed: 1},
  );
});

test("the recorder's lead ignores reports that arrive late", () => {
  const addSample = createLeadEstimator();
  const estimates = [40, 0, 0, 90, 0, 15].map((lagMs, index) =>
    addSample(index * 60 + 500 - 180 + lagMs, index * 60 + 500),
  );
  expect(estimates.at(-1)).toBe(-180);
});

test.each([
  [true, -360],
  [false, -60],
])('with isAligned %p the voice delay is %d ms', (isAligned, expectedMs) => {
  expect(
    getVoiceDelayMs({leadMs: -100, alignmentMs: -300, offsetMs: 40, isAligned}),
  ).toBe(expectedMs);
});

test.each([
  [
    'an unclear match changes nothing',
    {delayMs: null, levelRatio: null},
    {alignmentMs: 0, voiceGain: 1, musicGain: 1},
  ],
  [
    'a late take moves earlier',
    {delayMs: 280, levelRatio: 1},
    {alignmentMs: -280, isAligned: true},
  ],
  [
    'a loud take is turned down',
    {delayMs: null, levelRatio: 0.6},
    {voiceGain: 0.6, musicGain: 1},
  ],
  [
    'a very quiet take lowers the music',
    {delayMs: null, levelRatio: 3},
    {voiceGain: 1.5, musicGain: 0.5},
  ],
])('%s', (_, match, expected) => {
  expect(getInitialMix(match)).toMatchObject(expected);
});
