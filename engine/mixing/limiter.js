import {WINDOW_MS} from '../media/envelope.js';

// Just under -1 dBFS, so that rounding to 16 bits cannot exceed it.
export const LIMITER_CEILING = 0.891;

const RELEASE_MS = 80;
const RELEASE_PER_WINDOW = 1 - Math.exp(-WINDOW_MS / RELEASE_MS);

/** Without `level=0` and `latency=1`, alimiter normalises and delays. */
export const LIMITER_FILTER = `alimiter=limit=${LIMITER_CEILING}:attack=5:release=${RELEASE_MS}:level=0:latency=1`;

/**
 * The live limiter's gain at each window boundary, from `startGain`. `peaks`
 * holds one window more than is planned, for look-ahead. Both ends of a window
 * are low enough for its peak, so every point of the ramp between them is too.
 */
export const planLimiterGains = (peaks, startGain) => {
  const gains = new Float32Array(peaks.length);
  gains[0] = startGain;
  for (let index = 1; index < peaks.length; index += 1) {
    const previous = gains[index - 1];
    gains[index] = Math.min(
      previous + (1 - previous) * RELEASE_PER_WINDOW,
      LIMITER_CEILING / Math.max(peaks[index - 1], peaks[index]),
    );
  }
  return gains;
};
