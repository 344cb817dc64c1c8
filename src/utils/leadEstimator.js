const SAMPLE_COUNT = 15;

/**
 * Measures where in the backing a recording begins. Returns
 * `addSample(backingMs, recordedMs)`, which gives the estimate so far, or null
 * once it is settled. A recorder's report can arrive late but never early, so a
 * low quantile is right; the minimum would follow the audio clock's own steps.
 */
export const createLeadEstimator = () => {
  const leads = [];
  return (backingMs, recordedMs) => {
    if (backingMs <= 0 || recordedMs <= 0 || leads.length >= SAMPLE_COUNT) {
      return null;
    }
    leads.push(backingMs - recordedMs);
    leads.sort((first, second) => first - second);
    return Math.round(leads[Math.floor(leads.length / 4)]);
  };
};
