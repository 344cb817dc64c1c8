import {CodedError} from '../utils/codedError';
import {parseLyrics} from '../utils/lrc';

/**
 * @typedef {object} LyricsProvider
 * @property {(query: {title, artist, durationMs?}) => Promise<?object>} search
 *   Resolves `{title, artist, durationMs, plainLyrics, syncedLyrics}` or null;
 *   rejects when the source is slow, unreachable or refuses.
 */

/** Resolves parsed lyrics; rejects with code `offline` or `notFound`. */
export const searchLyrics = async (provider, {title, artist, durationMs}) => {
  const result = await provider
    .search({title, artist, durationMs})
    .catch(error => {
      throw new CodedError('offline', error.message);
    });
  const lyrics = [result?.syncedLyrics, result?.plainLyrics]
    .map(text => parseLyrics(text ?? ''))
    .find(parsed => parsed.lines.length > 0);
  if (!lyrics) {
    throw new CodedError('notFound', 'The provider returned no lyrics');
  }
  return lyrics;
};
