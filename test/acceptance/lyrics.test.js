import {
  enableLookup,
  openApp,
  openSeededSong,
  seedLibrary,
} from '../helpers/browserApp.js';
import {waitUntil} from '../helpers/waitUntil.js';

/** Plays; each line must light once its own stamp, and not the next one, has passed. */
const expectHighlightsAtStamps = async (app, lines) => {
  await app.tap('Play Instrumental');
  for (const {index, text, timeMs} of lines) {
    const handle = await app.page.waitForFunction(
      expected =>
        document.querySelector('[aria-selected=true]')?.textContent ===
          expected && document.querySelector('audio').currentTime * 1000,
      text,
    );
    const positionMs = await handle.jsonValue();
    expect(positionMs).toBeGreaterThan(timeMs - 250);
    expect(positionMs).toBeLessThan(lines[index + 1]?.timeMs ?? Infinity);
  }
};

test('6. Lookup is opt-in', async () => {
  const app = await openSeededSong([/^Lyrics/], {switches: {lyrics: 'real'}});
  await app.waitForText('No lyrics yet');
  expect(await app.getControl('Search online').count()).toBe(0);
  expect(app.externalRequests).toEqual([]);
});

test('7. Lookup payload', async () => {
  const endpoint = process.env.TEST_LYRICS_ENDPOINT;
  const app = await openApp({
    dataDirectory: await seedLibrary(),
    switches: {lyrics: 'real'},
  });
  await app.page.route(`${endpoint}/**`, route =>
    route.fulfill({json: {syncedLyrics: '[00:01.50] a\n[00:04.00] b'}}),
  );
  await enableLookup(app);
  for (const name of [/^Harbour/, /^Lyrics/, 'Search online', 'Search']) {
    await app.tap(name);
  }

  const {lines, source} = await app.waitForLyrics();
  expect(source).toBe('online');
  expect(
    app.externalRequests.map(request => [
      request.method(),
      request.url(),
      request.postData(),
    ]),
  ).toEqual([
    [
      'GET',
      `${endpoint}/api/get?track_name=Harbour&artist_name=Band&duration=20`,
      null,
    ],
  ]);
  await expectHighlightsAtStamps(app, lines);
});

test('8. Tap sync', async () => {
  const app = await openSeededSong([/^Lyrics/]);
  await app.typeLyrics('one\ntwo\nthree\nfour');
  await app.tap('Sync by tapping');
  await app.tap('Tap to play the song');
  const tapWindows = [];
  for (let index = 0; index < 4; index += 1) {
    expect(await app.getControl('Save').isDisabled()).toBe(true);
    const startMs = (await app.getPlayerMs()) + 1000;
    await waitUntil(async () => (await app.getPlayerMs()) > startMs);
    await app.tap('Tap when this line starts');
    tapWindows.push([startMs - 250, (await app.getPlayerMs()) + 250]);
  }
  await app.tap('Save');

  const {lines} = await app.waitForLyrics(lyrics => lyrics.synced);
  expect(
    lines.map(
      ({index, timeMs}) =>
        timeMs > tapWindows[index][0] && timeMs < tapWindows[index][1],
    ),
  ).toEqual([true, true, true, true]);
  await app.waitForText('Synced');
  await expectHighlightsAtStamps(app, lines);
});
