/**
 * @typedef {object} BillingService
 * @property {() => Promise<Array<{productType, price}>>} getOffers
 *   `productType` is monthly or lifetime; `price` is the store's own text.
 * @property {(productType: string) => Promise<StoreEntitlement>} buy
 *   Rejects with code `cancelled` when the user backs out.
 * @property {() => Promise<StoreEntitlement>} restore
 * @property {() => Promise<StoreEntitlement>} getEntitlement
 *   Must reject, not resolve `pro: false`, when the store cannot be asked.
 *
 * @typedef {{pro, productType, expiresAt}} StoreEntitlement
 */

export const toEntitlementRecord = ({
  pro,
  productType = null,
  expiresAt = null,
}) => ({
  pro,
  productType,
  expiresAt,
  checkedAt: new Date().toISOString(),
});
