import {spawn} from 'node:child_process';
import readline from 'node:readline';

// A damaged file makes FFmpeg log a line per frame.
const MAX_LOG_LENGTH = 16384;
const PROGRESS_ARGS = ['-progress', 'pipe:1', '-stats_period', '0.2'];

export const runTool = (tool, args, {onProgress, signal} = {}) =>
  new Promise((resolve, reject) => {
    const progressArgs = onProgress && tool === 'ffmpeg' ? PROGRESS_ARGS : [];
    const child = spawn(tool, [...progressArgs, ...args], {
      stdio: ['ignore', 'pipe', 'pipe'],
      signal,
      killSignal: 'SIGKILL',
    });

    let log = '';
    child.stderr.setEncoding('utf8').on('data', text => {
      log = (log + text).slice(-MAX_LOG_LENGTH);
    });
    readline.createInterface({input: child.stdout}).on('line', line => {
      const match = /^out_time_us=(\d+)$/.exec(line);
      if (match) {
        onProgress?.(Number(match[1]) / 1000);
      }
    });

    child.on('error', error => {
      if (error.code === 'ENOENT') {
        reject(
          new Error(`${tool} is not on PATH; install FFmpeg 5.1 or later`),
        );
      } else if (error.name !== 'AbortError') {
        reject(error);
      }
    });
    child.on('close', exitCode => resolve({exitCode: exitCode ?? 255, log}));
  });
