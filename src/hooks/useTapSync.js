import {useEffect, useState} from 'react';
import {
  getLastStampMs,
  getNextLineIndex,
  removeLastStamp,
  stampNextLine,
} from '../utils/tapSync';

const UNDO_REWIND_MS = 3000;

// Fully synced lyrics are tapped again from the top; after an edit, only the new
// lines need a tap.
const getInitialTimes = ({lines, synced, offsetMs}) =>
  lines.map(({timeMs}) =>
    synced || timeMs === null ? null : Math.max(timeMs + offsetMs, 0),
  );

export const useTapSync = (lyrics, transport) => {
  const [initialTimes] = useState(() => getInitialTimes(lyrics));
  const [times, setTimes] = useState(initialTimes);
  const [isTapRejected, setIsTapRejected] = useState(false);
  const nextIndex = getNextLineIndex(times);

  const {pause, seek} = transport;
  useEffect(() => {
    pause();
    seek(getLastStampMs(initialTimes));
  }, [initialTimes, pause, seek]);

  const stamp = () => {
    const nextTimes = stampNextLine(
      times,
      Math.round(transport.getPositionMs()),
    );
    setIsTapRejected(nextTimes === null);
    setTimes(nextTimes ?? times);
  };

  const undo = () => {
    transport.seek(getLastStampMs(times) - UNDO_REWIND_MS);
    setIsTapRejected(false);
    setTimes(removeLastStamp(times));
  };

  return {
    lines: lyrics.lines.map(line => ({...line, timeMs: times[line.index]})),
    nextIndex,
    isComplete: nextIndex === times.length,
    hasChanges: times.some((time, index) => time !== initialTimes[index]),
    isTapRejected,
    stamp,
    undo,
  };
};
