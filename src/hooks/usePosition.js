import {useEffect, useEffectEvent, useState} from 'react';

// A transport is `{isPlaying, durationMs, getPositionMs, play, pause, seek}`.
const POLL_INTERVAL_MS = 40;
const COARSE_STEP_MS = 200;

/** `select(positionMs)`, re-rendering only when its result changes. */
export const usePosition = (transport, select) => {
  const readValue = () => select(transport.getPositionMs());
  const [value, setValue] = useState(readValue);
  const refresh = useEffectEvent(() => setValue(readValue()));

  // A seek or new lyrics can change it while paused; both give a new transport.
  useEffect(() => refresh(), [transport]);
  useEffect(() => {
    if (!transport.isPlaying) {
      return undefined;
    }
    const timer = setInterval(() => refresh(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [transport.isPlaying]);
  return value;
};

export const useCoarsePositionMs = transport =>
  usePosition(
    transport,
    positionMs => Math.floor(positionMs / COARSE_STEP_MS) * COARSE_STEP_MS,
  );
