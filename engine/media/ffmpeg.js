import {
  classifyFailure,
  EngineError,
  ErrorCode,
  throwIfAborted,
} from '../errors.js';
import {CHANNEL_COUNT, SAMPLE_RATE} from './pcm.js';

export const SONG_DEMUXERS = 'mp3,mov,wav,flac';
export const TAKE_DEMUXERS = `${SONG_DEMUXERS},aac,caf`;

export const RAW_PCM_ARGS = [
  ...['-f', 's16le'],
  ...['-ar', String(SAMPLE_RATE)],
  ...['-ac', String(CHANNEL_COUNT)],
];

// FFmpeg's own upmix lowers mono by 3 dB, so `pan` copies it to both sides.
// Surround sound is downmixed first, scaled so that it cannot clip.
export const TO_STEREO_FILTER = [
  `aresample=${SAMPLE_RATE}:rematrix_maxval=1`,
  'aformat=channel_layouts=mono|stereo',
  'pan=stereo|FL=FL+FC|FR=FR+FC',
].join(',');

// Adds an endlessly padded first input to a second, which sets the length. When
// the first input ends, FFmpeg 5.1 drops what it still has buffered of it.
export const SUM_FILTER = 'amix=normalize=0:duration=shortest';

const LOG_LINES_IN_ERROR = 4;
// FFmpeg 5.1 exits with 0 when the disk fills during its last writes.
const WRITE_FAILURE_PATTERN = /^Error (writing trailer|closing file)/m;

/** The whitelists stop a playlist named .mp3 from opening other files or URLs. */
export const getInputArgs = (path, demuxers) => [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', demuxers],
  ...['-i', `file:${path}`],
];

export const getTrackInputArgs = track => [
  ...RAW_PCM_ARGS,
  ...['-skip_initial_bytes', String(track.dataOffset)],
  ...getInputArgs(track.path, 's16le'),
];

const runTool = async (runtime, tool, args, options) => {
  throwIfAborted(options.signal);
  const {exitCode, log} = await runtime.runTool(
    tool,
    ['-hide_banner', '-v', 'error', ...args],
    options,
  );
  throwIfAborted(options.signal);
  if (exitCode !== 0 || WRITE_FAILURE_PATTERN.test(log)) {
    const code = classifyFailure(log, ErrorCode.DECODE);
    const reason = log.trim().split('\n').slice(-LOG_LINES_IN_ERROR).join(' ');
    throw new EngineError(code, `${tool} exited with ${exitCode}: ${reason}`);
  }
};

export const runFfprobe = (runtime, args, outputPath) =>
  runTool(runtime, 'ffprobe', [...args, '-o', `file:${outputPath}`], {});

/** `onProgress` receives the fraction of `durationMs` that has been written. */
export const runFfmpeg = (
  runtime,
  args,
  outputPath,
  {durationMs, onProgress, onOutputTime, signal} = {},
) =>
  runTool(
    runtime,
    'ffmpeg',
    ['-nostdin', '-y', ...args, `file:${outputPath}`],
    {
      signal,
      onProgress: outputTimeMs => {
        onOutputTime?.(outputTimeMs);
        onProgress?.(Math.min(outputTimeMs / durationMs, 1));
      },
    },
  );
