const UNITS = ['KB', 'MB', 'GB'];

/** In decimal units, as the phone's own storage settings count. */
export const formatBytes = sizeBytes => {
  let value = sizeBytes / 1000;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex > 0 && value < 100 ? 1 : 0;
  return `${value.toFixed(fractionDigits)} ${UNITS[unitIndex]}`;
};
