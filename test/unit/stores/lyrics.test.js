import {setOnline} from '../../../src/stores/slices/network/index.js';
import {updateSettings} from '../../../src/stores/slices/settings/index.js';
import {
  loadLyrics,
  lookUpLyrics,
  saveLyrics,
} from '../../../src/stores/workflows/lyrics.js';
import {saveChange} from '../../../src/stores/workflows/records.js';
import {openFakeApp} from '../../helpers/fakeApp.js';

const QUERY = {title: 'Song', artist: 'Band', durationMs: 201000};

const openWithLookup = async search => {
  const app = await openFakeApp({lyricsProvider: {search: jest.fn(search)}});
  app.dispatch(updateSettings({lyricsLookupEnabled: true}));
  return app;
};

test.each([
  ['the toggle is off', updateSettings({lyricsLookupEnabled: false})],
  ['the device is offline', setOnline(false)],
])('the provider is not called when %s', async (_, action) => {
  const app = await openWithLookup();
  app.dispatch(action);
  await expect(app.dispatch(lookUpLyrics(QUERY))).rejects.toMatchObject({
    code: 'offline',
  });
  expect(app.lyricsProvider.search).not.toHaveBeenCalled();
});

test.each([
  ['notFound', async () => null],
  ['offline', () => Promise.reject(new Error('timeout'))],
])('a lookup ends as %s after one call', async (code, search) => {
  const app = await openWithLookup(search);
  await expect(app.dispatch(lookUpLyrics(QUERY))).rejects.toMatchObject({code});
  expect(app.lyricsProvider.search.mock.calls).toEqual([[QUERY]]);
});

test('plain lyrics are imported as unsynced lines', async () => {
  const app = await openWithLookup(async () => ({
    plainLyrics: 'a',
    syncedLyrics: null,
  }));
  expect(await app.dispatch(lookUpLyrics(QUERY))).toEqual({
    synced: false,
    lines: [{index: 0, text: 'a', timeMs: null}],
  });
});

test('lyrics whose write failed are stored by the next save', async () => {
  const app = await openFakeApp();
  app.storage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
  const saving = app.dispatch(
    saveLyrics(app.projectId, {lines: [{text: 'typed'}]}),
  );
  await expect(saving).rejects.toMatchObject({code: 'saveFailed'});
  await app.dispatch(saveChange(updateSettings({methodPref: 'fast'})));
  expect(app.storage.values.get(`lyrics:${app.projectId}`)).toContain('typed');
});

test('damaged lyrics are copied aside', async () => {
  const app = await openFakeApp();
  app.storage.values.set(`lyrics:${app.projectId}`, '{"cut');
  expect(await app.dispatch(loadLyrics(app.projectId))).toBeNull();
  expect(app.storage.values.get(`damaged:lyrics:${app.projectId}:5`)).toBe(
    '{"cut',
  );
});
