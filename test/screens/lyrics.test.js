import fs from 'node:fs';
import {formatLrc} from '../../src/utils/lrc.js';
import {
  enableLookup,
  openApp,
  openSeededSong,
  seedLibrary,
} from '../helpers/browserApp.js';
import {waitUntil} from '../helpers/waitUntil.js';
import {writeFile} from '../helpers/workspace.js';

const LYRICS = '[00:01.00]one\n[00:12.00]two\n[00:12.00]اثنان';

const openLookup = async switches => {
  const app = await openApp({
    dataDirectory: await seedLibrary({lyrics: LYRICS}),
    switches,
  });
  await enableLookup(app);
  for (const name of [/^Harbour/, /^Lyrics/, 'Search online']) {
    await app.tap(name);
  }
  return app;
};

test('a tap on a line seeks there and lights its translation too', async () => {
  const app = await openSeededSong([/^Lyrics/, 'two'], {lyrics: LYRICS});
  await app.waitForText('0:12');
  expect(await app.getActiveLines()).toEqual(['two', 'اثنان']);
});

test('the screen stays awake while lyrics play', async () => {
  const app = await openSeededSong([/^Lyrics/, 'Play Instrumental'], {
    lyrics: LYRICS,
  });
  await waitUntil(app.isScreenKeptAwake);
  await app.tap('Back');
  await app.getControl('Sing').waitFor();
  expect(await app.isScreenKeptAwake()).toBe(false);
});

test('the lyric offset is saved and shared', async () => {
  const app = await openSeededSong(
    [/^Lyrics/, 'Show lyrics later', 'Show lyrics later'],
    {lyrics: LYRICS},
  );
  await app.waitForLyrics(lyrics => lyrics.offsetMs === 200);
  const {fileName, filePath} = await app.download('Share as LRC file');
  expect(fileName).toBe('Harbour.lrc');
  expect(fs.readFileSync(filePath, 'utf8')).toContain('[00:01.20]one');
});

test('a seek through 5,000 lines shows the active one', async () => {
  const lines = Array.from({length: 5000}, (_, index) => ({
    text: `Line ${index} ${'la '.repeat(index % 12)}`,
    timeMs: index * 4,
  }));
  const app = await openSeededSong([/^Lyrics/]);
  await app.pickFile('Import file', writeFile('long.lrc', formatLrc({lines})));
  await app.tapSlider('Position in Instrumental', 0.9);
  const activeLine = app.page.locator('[aria-selected=true]', {
    hasText: /Line 4\d{3}/,
  });
  await waitUntil(
    async () => Math.abs((await activeLine.boundingBox())?.y - 260) < 80,
  );
  expect(await app.page.getByText(/^Line \d/).count()).toBeLessThan(200);
});

test('a file in a legacy code page names the encoding as the cause', async () => {
  const app = await openSeededSong([/^Lyrics/]);
  await app.pickFile(
    'Import file',
    writeFile('old.lrc', Buffer.from('[00:01]café', 'latin1')),
  );
  expect(await app.getText(/encoding/).textContent()).toContain('UTF-8');
});

test('a lookup result asks before it replaces lyrics', async () => {
  const app = await openLookup();
  await app.tap('Search');
  await app.waitForText('Replace your lyrics?');
  expect((await app.waitForLyrics()).source).toBe('manual');
  await app.tap('Replace');
  await app.waitForLyrics(lyrics => lyrics.source === 'online');
});

test('the lookup form refuses an empty artist', async () => {
  const app = await openLookup();
  await app.getControl('Artist', 'textbox').fill(' ');
  await app.tap('Search');
  expect(
    await app.page.getByRole('dialog').getByRole('alert').textContent(),
  ).toBe('Enter the artist');
});

test.each([
  ['throws', "You're offline — type lyrics instead"],
  ['no match', /^No lyrics found/],
])('a lookup that ends in "%s" offers typing', async (lyrics, message) => {
  const app = await openLookup({lyrics});
  await app.tap('Search');
  await app.waitForText(message);
  await app.tap('Type lyrics');
  expect(
    await app.getControl('One lyric line per row', 'textbox').inputValue(),
  ).toBe('one\ntwo\nاثنان');
});

test('closing the editor with unsaved text asks first', async () => {
  const app = await openSeededSong([/^Lyrics/, 'Type lyrics']);
  await app.page.getByRole('textbox').fill('draft');
  await app.tap('Cancel');
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Cancel'})
    .click();
  expect(await app.page.getByRole('textbox').inputValue()).toBe('draft');
});

describe('Tap Sync after one tap at 10 s', () => {
  const stampFirstLine = async () => {
    const app = await openSeededSong([/^Lyrics/, 'Sync by tapping'], {
      lyrics: 'one\ntwo',
      seconds: 40,
    });
    await app.tapSlider('Position in Instrumental', 0.3);
    await app.tap('Tap to play the song');
    await app.tap('Tap when this line starts');
    await app.waitForText('Line 2 of 2');
    return app;
  };

  test('Undo removes the stamp and rewinds', async () => {
    const app = await stampFirstLine();
    await app.tap('Pause Instrumental');
    const pausedMs = await app.getPlayerMs();
    await app.tap('Undo');
    await app.waitForText('Line 1 of 2');
    expect(await app.getPlayerMs()).toBeLessThan(pausedMs - 2500);
  });

  test('an earlier tap is rejected', async () => {
    const app = await stampFirstLine();
    await app.tapSlider('Position in Instrumental', 0.02);
    await app.tap('Tap when this line starts');
    await app.waitForText("That's before the previous line");
    expect(await app.getControl('Save').isDisabled()).toBe(true);
  });

  test('leaving asks before it discards the tap', async () => {
    const app = await stampFirstLine();
    await app.tap('Back');
    await app.tap('Discard');
    await app.waitForText('Not synced');
    expect((await app.waitForLyrics()).lines[0].timeMs).toBeNull();
  });
});
