import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {CodedError} from './codedError.js';
import {parseLyrics} from './lrc.js';

export const MAX_LYRICS_BYTES = 1000000;

export const assertLyricsSize = sizeBytes => {
  if (sizeBytes > MAX_LYRICS_BYTES) {
    throw new CodedError('tooLarge', 'The lyrics file is larger than 1 MB');
  }
};

/** Parses the bytes of an .lrc or .txt file: UTF-8, or UTF-16 with a BOM. */
export const parseLyricsFile = bytes => {
  assertLyricsSize(bytes.length);
  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new CodedError(
      'encoding',
      'Unsupported text encoding: save the file as UTF-8',
    );
  }
  const lyrics = parseLyrics(text);
  if (lyrics.lines.length === 0) {
    throw new CodedError('noLyrics', 'The file contains no lyrics');
  }
  return lyrics;
};
