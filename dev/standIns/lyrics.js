import {LYRICS_TIMEOUT_MS} from '../../src/constants/limits.js';

const RECORD = {
  title: 'Song',
  artist: 'Band',
  durationMs: 201000,
  plainLyrics:
    'Turn the porch light on\nI am nearly home\nHum the second verse\nThe one we wrote alone',
  syncedLyrics:
    '[00:01.50] Turn the porch light on\n[00:04.00] I am nearly home\n[00:06.50] Hum the second verse\n[00:09.00] The one we wrote alone',
};

const RESPONSES = {
  synced: async () => RECORD,
  plain: async () => ({...RECORD, syncedLyrics: null}),
  'no match': async () => null,
  throws: () =>
    Promise.reject(new Error('The fake provider is switched to throw')),
  'times out': () =>
    new Promise((_, reject) =>
      setTimeout(
        reject,
        LYRICS_TIMEOUT_MS,
        new Error('The fake provider timed out'),
      ),
    ),
};

export const createFakeLyricsProvider = getMode => ({
  search: () => RESPONSES[getMode()](),
});
