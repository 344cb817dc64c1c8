import {execFileSync} from 'node:child_process';
import {SAMPLE_RATE} from '../../engine/media/pcm.js';

export const runFfmpegSync = (args, input) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], {
    input,
    stdio: 'pipe',
    maxBuffer: 2 ** 30,
  });

/** Encodes equally long channels of float samples; resolves `filePath`. */
export const writeAudio = (filePath, channels, outputArgs = []) => {
  const interleaved = new Float32Array(channels.length * channels[0].length);
  channels.forEach((samples, channel) =>
    samples.forEach((value, index) => {
      interleaved[index * channels.length + channel] = value;
    }),
  );
  const inputArgs = [
    '-f',
    'f32le',
    '-ar',
    SAMPLE_RATE,
    '-ac',
    channels.length,
    '-i',
    '-',
  ];
  runFfmpegSync(
    [...inputArgs, ...outputArgs, filePath],
    Buffer.from(interleaved.buffer),
  );
  return filePath;
};

/** Decodes a stereo file to `[left, right]` float samples. */
export const readAudio = filePath => {
  const bytes = runFfmpegSync([
    '-i',
    filePath,
    '-ar',
    SAMPLE_RATE,
    '-ac',
    2,
    '-f',
    'f32le',
    '-',
  ]);
  const interleaved = new Float32Array(new Uint8Array(bytes).buffer);
  return [0, 1].map(channel =>
    new Float32Array(interleaved.length / 2).map(
      (_, index) => interleaved[2 * index + channel],
    ),
  );
};
