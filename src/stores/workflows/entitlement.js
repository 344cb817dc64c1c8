import {toEntitlementRecord} from '../../services/billingService';
import {isProActive} from '../../utils/entitlementRules';
import {selectEntitlement, selectIsOnline} from '../selectors';
import {setEntitlement} from '../slices/entitlement';

/** Asks the store when online. A failed check leaves the cache as it is. */
export const refreshEntitlement =
  () =>
  async (dispatch, getState, {billing}) => {
    if (billing && selectIsOnline(getState())) {
      const cached = selectEntitlement(getState());
      const result = await billing.getEntitlement().catch(() => null);
      // A purchase that completed meanwhile is newer than this answer.
      if (result && selectEntitlement(getState()) === cached) {
        dispatch(setEntitlement(toEntitlementRecord(result)));
      }
    }
  };

const applyPurchase = result => dispatch => {
  const record = toEntitlementRecord(result);
  const isActive = isProActive(record, Date.now());
  if (isActive) {
    dispatch(setEntitlement(record));
  }
  return isActive;
};

/** Both resolve whether the store granted Pro. */
export const buyPro =
  productType =>
  async (dispatch, getState, {billing}) =>
    dispatch(applyPurchase(await billing.buy(productType)));

export const restorePurchases =
  () =>
  async (dispatch, getState, {billing}) =>
    dispatch(applyPurchase(await billing.restore()));
