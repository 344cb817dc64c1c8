import {WINDOW_MS} from '../media/envelope.js';

const MIN_DELAY_MS = -200;
const MAX_DELAY_MS = 1400;

// Levels are floored 15 dB under the singing, which hides noise and bleed.
const FLOOR_POWER_RATIO = 0.03;
const SLOPE_WINDOW_COUNT = 3;
// A rival peak is one at least this far from the best.
const PEAK_WIDTH_WINDOWS = 10;
const MIN_CORRELATION = 0.2;
const MIN_PEAK_RATIO = 1.5;
// In standard errors; unrelated signals correlate by about 1 / sqrt(length).
const MIN_SIGNIFICANCE = 12;

/** How steeply the level rises at each window, less the mean. */
const computeOnsets = ({powers, activeRms}) => {
  const floor = activeRms ** 2 * FLOOR_POWER_RATIO;
  const levels = powers.map(power => Math.log(power + floor));
  const onsets = new Float32Array(levels.length);
  const lastIndex = levels.length - SLOPE_WINDOW_COUNT;
  for (let index = SLOPE_WINDOW_COUNT; index < lastIndex; index += 1) {
    let rise = 0;
    for (let step = 1; step <= SLOPE_WINDOW_COUNT; step += 1) {
      rise += levels[index + step] - levels[index - step];
    }
    // The root keeps a few loud entries from outweighing all other syllables.
    onsets[index] = Math.sqrt(Math.max(rise, 0));
  }
  const mean = onsets.reduce((sum, value) => sum + value, 0) / onsets.length;
  return onsets.map(value => value - mean);
};

const computeDotProduct = (first, second, lag) => {
  const end = Math.min(first.length, second.length - lag);
  let sum = 0;
  for (let index = Math.max(-lag, 0); index < end; index += 1) {
    sum += first[index] * second[index + lag];
  }
  return sum;
};

/**
 * How many milliseconds `take` lags `reference`, or null when no delay clearly
 * fits best. Both are `{powers, activeRms}` over the same stretch of the song.
 */
export const findOnsetDelayMs = (reference, take) => {
  if (reference.activeRms === 0 || take.activeRms === 0) {
    return null;
  }
  const referenceOnsets = computeOnsets(reference);
  const takeOnsets = computeOnsets(take);
  const norm = Math.sqrt(
    computeDotProduct(referenceOnsets, referenceOnsets, 0) *
      computeDotProduct(takeOnsets, takeOnsets, 0),
  );
  const firstLag = MIN_DELAY_MS / WINDOW_MS;
  const correlations = Array.from(
    {length: (MAX_DELAY_MS - MIN_DELAY_MS) / WINDOW_MS + 1},
    (_, index) =>
      computeDotProduct(referenceOnsets, takeOnsets, firstLag + index) / norm,
  );

  const best = Math.max(...correlations);
  const bestIndex = correlations.indexOf(best);
  const rival = Math.max(
    ...correlations.filter(
      (_, index) => Math.abs(index - bestIndex) >= PEAK_WIDTH_WINDOWS,
    ),
  );
  const isClear =
    best >= MIN_CORRELATION &&
    best >= rival * MIN_PEAK_RATIO &&
    best * Math.sqrt(takeOnsets.length) >= MIN_SIGNIFICANCE;
  if (!isClear) {
    return null;
  }

  // Each phrase is a little early or late, so the peak's centre is a better
  // estimate than its highest point.
  let weightSum = 0;
  let weightedLagSum = 0;
  correlations.forEach((correlation, index) => {
    const weight = Math.max(correlation - best / MIN_PEAK_RATIO, 0);
    weightSum += weight;
    weightedLagSum += weight * (firstLag + index);
  });
  return Math.round((weightedLagSum / weightSum) * WINDOW_MS);
};
