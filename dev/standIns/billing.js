import {CodedError} from '../../src/utils/codedError.js';

const PURCHASE_KEY = 'fakeBilling:purchase';
const DAY_MS = 24 * 60 * 60 * 1000;
const RESPONSE_DELAY_MS = 300;
const OFFERS = [
  {productType: 'monthly', price: '$2.99'},
  {productType: 'lifetime', price: '$19.99'},
];

const createPurchase = (productType, daysLeft) => ({
  pro: true,
  productType,
  expiresAt:
    productType === 'monthly'
      ? new Date(Date.now() + daysLeft * DAY_MS).toISOString()
      : null,
});

/** `getMode()` is succeeds, cancels, fails or expired. */
export const createFakeBilling = ({storage, getMode = () => 'succeeds'}) => {
  const contactStore = async () => {
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    if (getMode() === 'fails') {
      throw new Error('The fake store is switched to fail');
    }
  };

  const getEntitlement = async () => {
    await contactStore();
    if (getMode() === 'expired') {
      return createPurchase('monthly', -1);
    }
    return JSON.parse(await storage.getItem(PURCHASE_KEY)) ?? {pro: false};
  };

  return {
    getEntitlement,
    restore: getEntitlement,
    getOffers: () => contactStore().then(() => OFFERS),
    buy: async productType => {
      await contactStore();
      if (getMode() === 'cancels') {
        throw new CodedError('cancelled', 'The purchase was cancelled');
      }
      const purchase = createPurchase(productType, 30);
      await storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return purchase;
    },
  };
};
