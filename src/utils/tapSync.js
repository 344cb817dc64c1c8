// `times` holds a stamp or null for each line.

/** The first line without a stamp, or `times.length` when all have one. */
export const getNextLineIndex = times =>
  times.includes(null) ? times.indexOf(null) : times.length;

export const getLastStampMs = times => times[getNextLineIndex(times) - 1] ?? 0;

/**
 * Stamps the next line, or returns null if that is before the previous stamp.
 * Later lines that had an earlier stamp lose it, so stamps never decrease.
 */
export const stampNextLine = (times, timeMs) => {
  if (timeMs < getLastStampMs(times)) {
    return null;
  }
  const nextIndex = getNextLineIndex(times);
  return times.map((time, index) => {
    if (index === nextIndex) {
      return timeMs;
    }
    return index > nextIndex && time < timeMs ? null : time;
  });
};

export const removeLastStamp = times => {
  const lastIndex = getNextLineIndex(times) - 1;
  return times.map((time, index) => (index === lastIndex ? null : time));
};
