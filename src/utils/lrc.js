// [m:ss], then a fraction after a dot, comma or colon; or [h:mm:ss.fraction].
const STAMP_PATTERN =
  /^\s*\[\s*(?:(\d+):(?=\d+:\d+[.,]))?(\d+)\s*:\s*(\d{1,2})(?:[.,:](\d*))?\s*\]/;
const WORD_STAMP_PATTERN = /[<[]\d+:\d{1,2}(?:[.,:]\d+)+[>\]]/g;
const OFFSET_PATTERN = /^\s*\[\s*offset\s*:\s*([+-]?)\s*(\d+)\s*\]/im;
const TAG_PATTERN =
  /^\[\s*(ti|ar|al|au|by|re|ve|la|id|tool|length|offset)\s*:.*\]$/i;

const splitLines = text => text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);

const cleanText = text =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

export const indexLines = lines =>
  lines.map(({text, timeMs}, index) => ({index, text, timeMs}));

const parseTimedLine = line => {
  const times = [];
  let rest = line;
  for (let match; (match = STAMP_PATTERN.exec(rest)); ) {
    const [stamp, hours = 0, minutes, seconds, fraction = ''] = match;
    const wholeSeconds = hours * 3600 + minutes * 60 + Number(seconds);
    times.push(
      wholeSeconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000),
    );
    rest = rest.slice(stamp.length);
  }
  const text = cleanText(rest.replace(WORD_STAMP_PATTERN, ''));
  return times.map(timeMs => ({text, timeMs}));
};

/**
 * Parses LRC or plain text into `{synced, lines}`. In LRC, lines without a stamp
 * are dropped; empty lines are dropped from both.
 */
export const parseLyrics = source => {
  const sourceLines = splitLines(source);
  const timedLines = sourceLines
    .flatMap(parseTimedLine)
    .filter(line => line.text);
  if (timedLines.length === 0) {
    const lines = sourceLines
      .map(line => ({text: cleanText(line), timeMs: null}))
      .filter(
        ({text}) =>
          text && !TAG_PATTERN.test(text) && !STAMP_PATTERN.test(text),
      );
    return {synced: false, lines: indexLines(lines)};
  }

  // A positive offset shows the lyrics earlier.
  const [, sign = '', digits = 0] = OFFSET_PATTERN.exec(source) ?? [];
  const offsetMs = Number(`${sign}${digits}`);
  const lines = timedLines
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(line => ({...line, timeMs: Math.max(line.timeMs - offsetMs, 0)}));
  return {synced: true, lines: indexLines(lines)};
};

const formatStamp = timeMs => {
  const pad = (value, length) =>
    String(Math.floor(value)).padStart(length, '0');
  // Hundredths are what every player reads; thousandths only where they matter.
  const fraction = pad(timeMs % 1000, 3).replace(/0$/, '');
  return `[${pad(timeMs / 60000, 2)}:${pad(
    (timeMs / 1000) % 60,
    2,
  )}.${fraction}]`;
};

/** Formats synced lines. `offsetMs` is added to each time. */
export const formatLrc = ({title, artist, lines, offsetMs = 0}) => {
  const tags = Object.entries({ti: title, ar: artist})
    .filter(([, value]) => value)
    .map(([key, value]) => `[${key}:${cleanText(value)}]`);
  const timedLines = lines.map(
    ({text, timeMs}) => `${formatStamp(Math.max(timeMs + offsetMs, 0))}${text}`,
  );
  return `${[...tags, ...timedLines].join('\n')}\n`;
};
