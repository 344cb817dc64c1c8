import {ENTITLEMENT_GRACE_MS} from '../constants/limits.js';

/** A subscription keeps a grace period until the store confirms that it lapsed. */
export const isProActive = ({pro, expiresAt, checkedAt}, nowMs) => {
  if (!pro || !expiresAt) {
    return pro;
  }
  const expiryMs = Date.parse(expiresAt);
  const isLapseConfirmed = Date.parse(checkedAt) >= expiryMs;
  return nowMs < expiryMs + (isLapseConfirmed ? 0 : ENTITLEMENT_GRACE_MS);
};
