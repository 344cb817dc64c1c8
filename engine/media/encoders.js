import {assertOneOf} from '../validation.js';

// FFmpeg's manual rates this coder better and much faster above 64 kbps.
const AAC_ARGS = ['-c:a', 'aac', '-aac_coder', 'fast'];

const FORMATS = {
  m4a: {
    muxerArgs: ['-f', 'ipod', '-movflags', '+faststart'],
    standard: [...AAC_ARGS, '-b:a', '128k'],
    high: [...AAC_ARGS, '-b:a', '256k'],
    lossless: ['-c:a', 'alac', '-sample_fmt', 's32p'],
  },
  wav: {
    muxerArgs: ['-f', 'wav', '-rf64', 'auto'],
    standard: ['-c:a', 'pcm_s16le'],
    high: ['-c:a', 'pcm_s24le'],
    lossless: ['-c:a', 'pcm_s24le'],
  },
  mp3: {
    // Car stereos and Windows read ID3v2.3 more reliably than the default 2.4.
    muxerArgs: ['-f', 'mp3', '-id3v2_version', '3'],
    standard: ['-c:a', 'libmp3lame', '-b:a', '128k'],
    high: ['-c:a', 'libmp3lame', '-b:a', '256k'],
  },
};

export const getEncoderArgs = (format, quality) => {
  assertOneOf('format', format, Object.keys(FORMATS));
  const {muxerArgs, ...qualities} = FORMATS[format];
  assertOneOf(`quality of ${format}`, quality, Object.keys(qualities));
  return [...qualities[quality], ...muxerArgs];
};

/**
 * Tags in FFmpeg's metadata file format, which keeps them out of its arguments.
 * The NUL ends a value whose last character is an escaped backslash; FFmpeg 5.1
 * would otherwise join the next line to it.
 */
export const formatTagFile = tags => {
  const lines = Object.entries(tags).map(
    ([key, value]) => `${key}=${value.replace(/[=;#\\\r\n]/g, '\\$&')}\0\n`,
  );
  return `;FFMETADATA1\n${lines.join('')}`;
};
