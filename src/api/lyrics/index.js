import axios from 'axios';
import {LYRICS_TIMEOUT_MS} from '../../constants/limits';
import {cleanSongTitle} from '../../utils/songTitle';

// LRCLIB answers 400 to a duration outside this range, in seconds.
const MIN_DURATION = 1;
const MAX_DURATION = 3600;

const toResult = record => ({
  title: record.trackName ?? '',
  artist: record.artistName ?? '',
  durationMs: Math.round((record.duration ?? 0) * 1000),
  plainLyrics: record.plainLyrics || null,
  syncedLyrics: record.syncedLyrics || null,
});

/** Synced lyrics first, then the nearest length. */
const pickBestResult = (records, durationMs) => {
  const getDistance = result =>
    durationMs ? Math.abs(result.durationMs - durationMs) : 0;
  const results = records
    .map(toResult)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return (
    results.find(result => result.syncedLyrics) ??
    results.find(result => result.plainLyrics) ??
    null
  );
};

const assertSecureEndpoint = endpoint => {
  const isLoopback = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$)/.test(
    endpoint,
  );
  if (!endpoint.startsWith('https://') && !isLoopback) {
    throw new Error(`The lyrics endpoint must use HTTPS; got ${endpoint}`);
  }
};

/** The LyricsProvider for an LRCLIB server at `endpoint`. */
export const createLyricsProvider = ({endpoint, appVersion}) => {
  assertSecureEndpoint(endpoint);
  const client = axios.create({
    baseURL: endpoint,
    timeout: LYRICS_TIMEOUT_MS,
    // React Native would otherwise store and send the server's cookies.
    withCredentials: false,
    // LRCLIB refuses requests that name no client. A browser sends its own name.
    headers: appVersion ? {'User-Agent': `Unsung/${appVersion}`} : {},
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });

  const getExactRecord = ({title, artist, durationMs}) => {
    const seconds = Math.round(durationMs / 1000);
    const duration =
      seconds >= MIN_DURATION && seconds <= MAX_DURATION ? seconds : undefined;
    return client
      .get('/api/get', {
        params: {track_name: title, artist_name: artist, duration},
      })
      .then(
        response => response.data,
        error =>
          error.response?.status === 404 ? null : Promise.reject(error),
      );
  };

  const search = async query => {
    const exactRecord = await getExactRecord(query);
    if (exactRecord?.syncedLyrics) {
      return toResult(exactRecord);
    }
    if (exactRecord?.instrumental) {
      return null;
    }
    const params = {
      track_name: cleanSongTitle(query.title),
      artist_name: query.artist,
    };
    const records = await client.get('/api/search', {params}).then(
      response => response.data,
      // Unsynced lyrics already in hand are better than an error.
      error => (exactRecord?.plainLyrics ? [] : Promise.reject(error)),
    );
    return pickBestResult(
      [exactRecord, ...records].filter(Boolean),
      query.durationMs,
    );
  };

  return {search};
};
