import {formatBytes} from '../../../src/utils/byteText.js';
import {formatClock, formatTimeLeft} from '../../../src/utils/clockText.js';
import {filterProjects} from '../../../src/utils/searchText.js';
import {
  isBatteryLow,
  shouldOfferFast,
} from '../../../src/utils/separationRules.js';
import {cleanSongTitle} from '../../../src/utils/songTitle.js';
import {isRightToLeft} from '../../../src/utils/textDirection.js';

test.each([
  [59999, '0:59'],
  [201000, '3:21'],
  [3723000, '1:02:03'],
])('formatClock(%d) is %s', (value, expected) => {
  expect(formatClock(value)).toBe(expected);
});

test.each([
  [0, 'About 5 sec left'],
  [58000, 'About 1 min left'],
  [170000, 'About 3 min left'],
])('formatTimeLeft(%d) is %s', (value, expected) => {
  expect(formatTimeLeft(value)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [999999, '1.0 MB'],
  [4200000000, '4.2 GB'],
])('formatBytes(%d) is %s', (value, expected) => {
  expect(formatBytes(value)).toBe(expected);
});

test.each([
  ['07. Harbour (Live) [HD]', 'Harbour'],
  ['07_Harbour_ft._Ana', 'Harbour'],
  ['Harbour - Remastered 2009', 'Harbour'],
  ['99 Harbours', '99 Harbours'],
  ['(Untitled)', '(Untitled)'],
])('the title %s is looked up as %s', (title, expected) => {
  expect(cleanSongTitle(title)).toBe(expected);
});

test.each([
  ['"يا ليل"', true],
  ['1. שלום', true],
  ['Oh يا', false],
])('isRightToLeft(%s) is %p', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('search ignores case, accents and word order', () => {
  const projects = [
    {title: 'Jóga', artist: 'Björk'},
    {title: 'Joga', artist: ''},
  ];
  expect(filterProjects(projects, 'BJORK joga')).toEqual([projects[0]]);
});

test.each([
  [0.14, false, true],
  [0.15, false, false],
  [0.05, true, false],
  [null, false, false],
])(
  'battery level %p with isCharging %p is low: %p',
  (level, isCharging, expected) => {
    expect(isBatteryLow({level, isCharging})).toBe(expected);
  },
);

test.each([
  ['memory', 'hq', true],
  ['interrupted', 'hq', true],
  ['interrupted', 'fast', false],
  ['storage', 'hq', false],
])('a %s failure of %s offers Fast: %p', (errorCode, method, expected) => {
  expect(shouldOfferFast({errorCode, method})).toBe(expected);
});
