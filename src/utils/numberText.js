/** "+40", "−3" or "0". */
export const formatSigned = (value, fractionDigits = 0) => {
  const sign = ['−', '', '+'][Math.sign(value) + 1];
  return `${sign}${Math.abs(value).toFixed(fractionDigits)}`;
};

export const formatPercent = factor => `${Math.round(factor * 100)}%`;

export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** What differs from the original song, such as "Key +2 · Tempo 90%", or "". */
export const formatSetup = ({semitones, tempo, guideGain = 0}) =>
  [
    semitones !== 0 && `Key ${formatSigned(semitones)}`,
    tempo !== 1 && `Tempo ${formatPercent(tempo)}`,
    guideGain > 0 && `Guide ${formatPercent(guideGain)}`,
  ]
    .filter(Boolean)
    .join(' · ');
