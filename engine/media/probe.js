import {latin1toString} from '@exodus/bytes/single-byte.js';
import {EngineError, ErrorCode} from '../errors.js';
import {readFile, withTemporaryPath} from '../library/dataFiles.js';
import {
  getInputArgs,
  runFfmpeg,
  runFfprobe,
  SONG_DEMUXERS,
  TAKE_DEMUXERS,
} from './ffmpeg.js';
import {convertSamplesToMs, SAMPLE_RATE} from './pcm.js';
import {decodeTags} from './tagText.js';

const SOURCE_FORMATS = {mp3: 'mp3', mov: 'm4a', wav: 'wav', flac: 'flac'};
const TAIL_SECONDS = 10;
// 8-bit mono: the size of the output is the length of the audio.
const LENGTH_OUTPUT_ARGS = ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'u8'];

const readContainer = (runtime, inputArgs) =>
  withTemporaryPath(runtime, async reportPath => {
    await runFfprobe(
      runtime,
      [
        ...inputArgs,
        ...['-select_streams', 'a:0'],
        '-show_entries',
        'format=format_name,duration:format_tags:stream=index',
        ...['-of', 'json=string_validation=ignore'],
      ],
      reportPath,
    );
    // Latin-1 keeps every byte of the tags, whatever their real encoding.
    const report = JSON.parse(
      latin1toString(await readFile(runtime, reportPath)),
    );
    if (!report.streams?.length) {
      throw new EngineError(ErrorCode.DECODE, 'The file has no audio stream');
    }
    return report.format;
  });

const decodeLengthMs = (runtime, inputArgs) =>
  withTemporaryPath(runtime, async outputPath => {
    const args = [...inputArgs, '-map', '0:a:0', ...LENGTH_OUTPUT_ARGS];
    await runFfmpeg(runtime, args, outputPath);
    const sizeBytes = await runtime.files.getSize(outputPath);
    return convertSamplesToMs(sizeBytes);
  });

/**
 * The header's duration is only a hint, so the end is found by decoding: from
 * shortly before the claimed end, or from the start when nothing is there.
 */
const measureDurationMs = async (runtime, inputArgs, container) => {
  const seekSeconds = Math.floor(Number(container.duration) - TAIL_SECONDS);
  if (seekSeconds > 0) {
    const tailArgs = ['-ss', String(seekSeconds), ...inputArgs];
    const tailMs = await decodeLengthMs(runtime, tailArgs).catch(() => 0);
    if (tailMs > 0) {
      return Math.round(seekSeconds * 1000 + tailMs);
    }
  }
  const durationMs = await decodeLengthMs(runtime, inputArgs);
  if (durationMs === 0) {
    throw new EngineError(ErrorCode.DECODE, 'No audio could be decoded');
  }
  return Math.ceil(durationMs);
};

export const measureRecordingMs = async (runtime, path) => {
  const inputArgs = getInputArgs(path, TAKE_DEMUXERS);
  const container = await readContainer(runtime, inputArgs);
  return measureDurationMs(runtime, inputArgs, container);
};

const findTag = (tags, keyPattern) =>
  Object.entries(tags ?? {}).find(([key]) => keyPattern.test(key))?.[1] ?? '';

const collapseWhitespace = text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Reads what Import stores. The content decides the format, not the name. */
export const probeSong = async (runtime, path, fileName) => {
  const inputArgs = getInputArgs(path, SONG_DEMUXERS);
  const container = await readContainer(runtime, inputArgs);
  const [durationMs, [title, artist, lyrics]] = await Promise.all([
    measureDurationMs(runtime, inputArgs, container),
    decodeTags([
      findTag(container.tags, /^title$/i),
      findTag(container.tags, /^artist$/i),
      findTag(container.tags, /^((un)?synced ?)?lyrics(-.*)?$/i),
    ]),
  ]);
  const baseName = fileName.replace(/(.)\.\w{1,4}$/, '$1').normalize();
  return {
    title:
      collapseWhitespace(title) || collapseWhitespace(baseName) || 'Untitled',
    artist: collapseWhitespace(artist),
    durationMs,
    sourceFormat: SOURCE_FORMATS[container.format_name.split(',')[0]],
    embeddedLyrics: lyrics.trim() || null,
  };
};
