const NOISE_PATTERNS = [
  // A track number: "03 - ", "3. " or "03 ", but not the 99 of "99 Luftballons".
  /^(\d{1,3}\s*[-.)]\s+|0\d[\s.-]+)/,
  /[([][^)\]]*[)\]]/g,
  /\s(feat|ft|featuring)\b.*$/i,
  /\s[-–]\s.*\b(remaster(ed)?|version|edit|mix|live|mono|stereo)\b.*$/i,
  /\s(\d{4}\s)?remaster(ed)?(\s\d{4})?\s*$/i,
];

/** Removes what stores and rippers add to a title, which breaks a lookup. */
export const cleanSongTitle = title =>
  NOISE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    title.replace(/_/g, ' '),
  )
    .replace(/\s+/g, ' ')
    .trim() || title;
