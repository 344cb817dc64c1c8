import {diffArrays} from 'diff';
import {indexLines, parseLyrics} from './lrc.js';

// Beyond this many changed lines the text is new rather than corrected.
const MAX_EDIT_LENGTH = 400;

/**
 * Parses edited text. Unless it is LRC with times of its own, unchanged lines
 * keep their times, and a corrected line takes that of the line it replaces.
 */
export const applyLyricEdit = (previousLines, text) => {
  const parsed = parseLyrics(text);
  const getTexts = lines => lines.map(line => line.text);
  const changes = parsed.synced
    ? []
    : diffArrays(getTexts(previousLines), getTexts(parsed.lines), {
        maxEditLength: MAX_EDIT_LENGTH,
      }) ?? [];
  if (!changes.some(change => !change.added && !change.removed)) {
    return {...parsed, offsetMs: 0};
  }

  const remainingTimes = previousLines.map(line => line.timeMs);
  const lines = [];
  let removedTimes = [];
  for (const {added, removed, value} of changes) {
    const times = added ? removedTimes : remainingTimes.splice(0, value.length);
    removedTimes = removed ? times : [];
    if (!removed) {
      value.forEach((lineText, index) =>
        lines.push({text: lineText, timeMs: times[index] ?? null}),
      );
    }
  }
  return {
    synced: lines.every(line => line.timeMs !== null),
    lines: indexLines(lines),
  };
};
