import path from 'node:path';
import {probeSong} from '../../engine/media/probe.js';
import {CodedError} from '../../src/utils/codedError.js';
import {parseLyrics} from '../../src/utils/lrc.js';
import {MAX_LYRICS_BYTES, parseLyricsFile} from '../../src/utils/lyricsFile.js';
import {resolvePathArgument} from './arguments.js';

export const probeFile = (runtime, filePath) =>
  probeSong(runtime, filePath, path.basename(filePath));

export const probeCommand = {
  run: async ({runtime, file}) => {
    const song = await probeFile(runtime, resolvePathArgument('FILE', file));
    const {title, artist, durationMs, sourceFormat} = song;
    return {title, artist, durationMs, sourceFormat};
  },
};

export const lyricsCommand = {
  run: async ({runtime, file}) => {
    const filePath = resolvePathArgument('FILE', file);
    if (!/\.(lrc|txt)$/i.test(filePath)) {
      const {embeddedLyrics} = await probeFile(runtime, filePath);
      return parseLyrics(embeddedLyrics ?? '');
    }
    const bytes = await runtime.files
      .readBytes(filePath, 0, MAX_LYRICS_BYTES + 1)
      .catch(error => {
        throw new CodedError('decode', error.message);
      });
    return parseLyricsFile(bytes);
  },
};
