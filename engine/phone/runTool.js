import NativeEngine from './specs/NativeUnsungEngine.js';

// A damaged file makes FFmpeg log a line per frame.
const MAX_LOG_LENGTH = 16384;
const CANCELLED_EXIT_CODE = 255;

let nextRunId = 1;

export const runTool = async (tool, args, {onProgress, signal} = {}) => {
  if (signal?.aborted) {
    return {exitCode: CANCELLED_EXIT_CODE, log: ''};
  }

  const runId = nextRunId++;
  const cancelRun = () => NativeEngine.cancelTool(runId);
  const subscription = NativeEngine.onToolProgress(progress => {
    if (progress.runId !== runId) {
      return;
    }
    if (signal?.aborted) {
      // FFmpegKit discards a cancel that arrives before the session starts.
      cancelRun();
    } else {
      // An encoder's priming samples have negative timestamps.
      onProgress?.(Math.max(0, progress.outputTimeMs));
    }
  });
  signal?.addEventListener('abort', cancelRun);

  try {
    // An argument that is not a string would crash the native side.
    const result = await NativeEngine.runTool(runId, tool, args.map(String));
    return {
      // FFprobe ignores a cancel and exits with 0.
      exitCode: signal?.aborted ? CANCELLED_EXIT_CODE : result.exitCode,
      log: result.log.slice(-MAX_LOG_LENGTH),
    };
  } finally {
    signal?.removeEventListener('abort', cancelRun);
    subscription.remove();
  }
};
