import {clamp} from './clamp.js';

export const MIN_KEPT_MS = 500;
const MIN_SILENCE_MS = 200;

export const moveTrimStart = ({trimEndMs}, positionMs) => ({
  trimStartMs: Math.round(
    Math.max(Math.min(positionMs, trimEndMs - MIN_KEPT_MS), 0),
  ),
  trimEndMs,
});

export const moveTrimEnd = ({trimStartMs, durationMs}, positionMs) => ({
  trimStartMs,
  trimEndMs: Math.round(
    clamp(positionMs, trimStartMs + MIN_KEPT_MS, durationMs),
  ),
});

/**
 * The trim that removes a take's leading and trailing silence. `audibleRange` is
 * in the recording's time, and null for a silent one, which is left whole.
 */
export const computeAutoTrim = ({audibleRange, voiceDelayMs, durationMs}) => {
  const whole = {trimStartMs: 0, trimEndMs: durationMs};
  if (!audibleRange) {
    return whole;
  }
  const startMs = audibleRange.startMs + voiceDelayMs;
  const endMs = audibleRange.endMs + voiceDelayMs;
  const {trimStartMs} = moveTrimStart(
    whole,
    startMs > MIN_SILENCE_MS ? startMs : 0,
  );
  return moveTrimEnd(
    {trimStartMs, durationMs},
    durationMs - endMs > MIN_SILENCE_MS ? endMs : durationMs,
  );
};
