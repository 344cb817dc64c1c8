/**
 * @typedef {object} AdService
 * @property {() => ?React.ReactElement} showBanner The banner to place, if any.
 * @property {() => Promise<void>} showInterstitial Resolves when it is closed.
 */

/** An ad that fails to load must not fail the export that it follows. */
export const showInterstitialSafely = ads =>
  ads?.showInterstitial().catch(() => {});
