import type {Billing} from '../adapters';

function rejectPurchase(): Promise<never> {
  return Promise.reject(new Error('This build has no store to purchase from'));
}

/** The `Billing` of a build without a store. The trial works, because the backend grants it. */
export const unavailableBilling: Billing = {
  getOffer: () => Promise.resolve(null),
  startTrial: () => Promise.resolve(),
  purchaseYearly: rejectPurchase,
  restore: rejectPurchase,
  onUpdate: () => () => undefined,
};
