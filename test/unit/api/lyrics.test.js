import {once} from 'node:events';
import http from 'node:http';
import {createLyricsProvider} from '../../../src/api/lyrics/index.js';

const QUERY = {title: 'Song', artist: 'Band', durationMs: 201400};
const SYNCED = {
  trackName: 'Song',
  artistName: 'Band',
  duration: 201,
  instrumental: false,
  plainLyrics: 'a',
  syncedLyrics: '[00:01.50] a',
};
const UNSYNCED = {...SYNCED, syncedLyrics: null};
const MISS = [404, {message: 'Failed to find specified track'}];

let server;
afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

/** Serves `[status, body]` for get and search; a missing entry never answers. */
const startProvider = async responses => {
  const requests = [];
  server = http.createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    requests.push({
      method: request.method,
      url: request.url,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
    });
    const [status, body] = responses[url.pathname.replace('/api/', '')] ?? [];
    if (status) {
      response
        .writeHead(status, {'Retry-After': '1'})
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const endpoint = `http://127.0.0.1:${server.address().port}`;
  return {requests, ...createLyricsProvider({endpoint, appVersion: '1.2.3'})};
};

test('the request holds only the title, the artist and the duration in seconds', async () => {
  const {search, requests} = await startProvider({get: [200, SYNCED]});
  await search(QUERY);
  expect(requests).toMatchObject([
    {
      method: 'GET',
      url: '/api/get?track_name=Song&artist_name=Band&duration=201',
      headers: {'user-agent': 'Unsung/1.2.3'},
    },
  ]);
  expect(Object.keys(requests[0].headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'connection',
    'host',
    'user-agent',
  ]);
});

test('a record becomes an OnlineLyricsResult', async () => {
  const {search} = await startProvider({get: [200, SYNCED]});
  expect(await search(QUERY)).toEqual({
    title: 'Song',
    artist: 'Band',
    durationMs: 201000,
    plainLyrics: 'a',
    syncedLyrics: '[00:01.50] a',
  });
});

test('URL syntax in a title stays text', async () => {
  const title = 'R&B #1 + 100% ये?duration=5';
  const {search, requests} = await startProvider({get: [200, SYNCED]});
  await search({...QUERY, title});
  expect(requests[0].query).toEqual({
    track_name: title,
    artist_name: 'Band',
    duration: '201',
  });
});

test.each([undefined, 400, 3601000])(
  'a duration of %p ms is left out',
  async durationMs => {
    const {search, requests} = await startProvider({get: [200, SYNCED]});
    await search({...QUERY, durationMs});
    expect(requests[0].query).toEqual({
      track_name: 'Song',
      artist_name: 'Band',
    });
  },
);

test('a miss searches once with the cleaned title', async () => {
  const {search, requests} = await startProvider({
    get: MISS,
    search: [200, []],
  });
  expect(
    await search({...QUERY, title: '03 - Song (feat. X) - 2011 Remaster'}),
  ).toBeNull();
  expect(requests.slice(1)).toMatchObject([
    {url: '/api/search?track_name=Song&artist_name=Band'},
  ]);
});

test('an unsynced hit gives way to the synced record of the nearest length', async () => {
  const records = [
    UNSYNCED,
    {...SYNCED, duration: null},
    {...SYNCED, duration: 260},
    {...SYNCED, duration: 205},
  ];
  const {search} = await startProvider({
    get: [200, UNSYNCED],
    search: [200, records],
  });
  expect(await search(QUERY)).toMatchObject({durationMs: 205000});
});

test('an unsynced hit survives a failed search', async () => {
  const {search} = await startProvider({
    get: [200, UNSYNCED],
    search: [503, ''],
  });
  expect(await search(QUERY)).toMatchObject({
    plainLyrics: 'a',
    syncedLyrics: null,
  });
});

test('an instrumental has no lyrics', async () => {
  const {search} = await startProvider({
    get: [200, {...UNSYNCED, instrumental: true, plainLyrics: null}],
  });
  expect(await search(QUERY)).toBeNull();
});

test.each([200, 400, 403, 429, 503])(
  'an HTML page with status %d fails without a retry',
  async status => {
    const {search, requests} = await startProvider({
      get: [status, '<html>No</html>'],
    });
    await expect(search(QUERY)).rejects.toThrow();
    expect(requests).toHaveLength(1);
  },
);

test('a server that never answers times out', async () => {
  const {search} = await startProvider({});
  await expect(search(QUERY)).rejects.toThrow('timeout of 10000ms exceeded');
});

test('a cleartext endpoint is refused', () => {
  expect(() =>
    createLyricsProvider({endpoint: 'http://lyrics.invalid'}),
  ).toThrow('HTTPS');
});
