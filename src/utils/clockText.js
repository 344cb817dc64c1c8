const padTwoDigits = value => String(value).padStart(2, '0');

/** "3:21", or "1:03:21" from an hour up. */
export const formatClock = milliseconds => {
  const totalSeconds = Math.max(Math.floor(milliseconds / 1000), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

export const formatPreciseClock = milliseconds =>
  `${formatClock(milliseconds)}.${Math.floor(milliseconds / 100) % 10}`;

export const formatTimeLeft = remainingMs => {
  if (remainingMs === null) {
    return 'Estimating time left';
  }
  const seconds = Math.max(Math.ceil(remainingMs / 5000), 1) * 5;
  return seconds < 60
    ? `About ${seconds} sec left`
    : `About ${Math.round(seconds / 60)} min left`;
};

export const formatDate = isoDate => {
  const date = new Date(isoDate);
  const year =
    date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year,
  });
};
