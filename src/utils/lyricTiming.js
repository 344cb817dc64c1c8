const COUNT_IN_SECONDS = 3;
// Stamps mark only where lines start, so a gap includes the line before it.
const MIN_GAP_MS = 10000;

/** The index of the last line at or before the position, or -1. */
export const findActiveIndex = (lines, positionMs) => {
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (lines[middle].timeMs <= positionMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
};

/** 3, 2 or 1 in the last seconds of the intro or a long gap; otherwise 0. */
export const getCountIn = (lines, positionMs) => {
  const activeIndex = findActiveIndex(lines, positionMs);
  const next = lines[activeIndex + 1];
  if (
    !next ||
    (activeIndex >= 0 && next.timeMs - lines[activeIndex].timeMs < MIN_GAP_MS)
  ) {
    return 0;
  }
  const secondsLeft = Math.ceil((next.timeMs - positionMs) / 1000);
  return secondsLeft <= COUNT_IN_SECONDS ? secondsLeft : 0;
};

/** The lines with the song's lyric offset and the tempo applied to their times. */
export const getPlaybackLines = ({lines, synced, offsetMs}, tempo = 1) =>
  synced
    ? lines.map(line => ({
        ...line,
        timeMs: Math.round((line.timeMs + offsetMs) / tempo),
      }))
    : lines;

const LOOP_LEAD_IN_MS = 1000;

/** The stretch of the song that covers two lines and all between them. */
export const getLoopRange = (lines, {firstIndex, lastIndex}, durationMs) => {
  const nextLine = lines[findActiveIndex(lines, lines[lastIndex].timeMs) + 1];
  const endMs = Math.min(
    Math.max(nextLine?.timeMs ?? Infinity, LOOP_LEAD_IN_MS),
    durationMs,
  );
  const startMs = Math.min(lines[firstIndex].timeMs, endMs) - LOOP_LEAD_IN_MS;
  return {startMs: Math.max(startMs, 0), endMs};
};
