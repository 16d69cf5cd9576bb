import {millisecondsInDay} from 'date-fns/constants';
import type {Adapters, Billing, Offer, Purchase} from '../src/native/adapters';
import {signReceipt} from './backend/signReceipt';
import {createEmitter} from './fakes/emitter';

export type BillingOutcome =
  'succeed' | 'delay' | 'cancel' | 'fail' | 'forgeReceipt' | 'unavailable';

export const BILLING_DELAY_MS = 5000;

const STORAGE_KEY = 'fakeBilling.purchase';
const SUBSCRIPTION_DURATION_MS = 365 * millisecondsInDay;

const OFFER: Offer = {
  price: '$9.99',
  renewalTerms: 'Pro renews yearly until you cancel.',
};

/** A store that signs receipts with the test key and remembers its last purchase. */
export function createFakeBilling({
  clock,
  storage,
}: Pick<Adapters, 'clock' | 'storage'>) {
  const updates = createEmitter<Purchase>();
  let outcome: BillingOutcome = 'succeed';

  async function applyOutcome(): Promise<void> {
    if (outcome === 'fail') {
      throw new Error('The fake store was told to fail');
    }
    if (outcome === 'delay') {
      await new Promise<void>(resolve => {
        clock.setTimer(resolve, BILLING_DELAY_MS);
      });
    }
  }

  async function createPurchase(): Promise<Purchase> {
    const purchasedAt = clock.now();
    const token = signReceipt({
      receiptId: `receipt-${purchasedAt}`,
      expiresAt: purchasedAt + SUBSCRIPTION_DURATION_MS,
    });
    const purchase = {
      token:
        outcome === 'forgeReceipt' ? token.replace(/[^.]+$/, 'forged') : token,
      purchasedAt,
    };
    await storage.setItem(STORAGE_KEY, JSON.stringify(purchase));
    return purchase;
  }

  const adapter: Billing = {
    getOffer: () => Promise.resolve(outcome === 'unavailable' ? null : OFFER),
    startTrial: applyOutcome,
    async purchaseYearly() {
      await applyOutcome();
      return outcome === 'cancel' ? null : createPurchase();
    },
    async restore() {
      await applyOutcome();
      const json = await storage.getItem(STORAGE_KEY);
      return json === null ? null : (JSON.parse(json) as Purchase);
    },
    onUpdate: updates.subscribe,
  };

  return {
    adapter,
    getOutcome: () => outcome,
    setOutcome(nextOutcome: BillingOutcome): void {
      outcome = nextOutcome;
    },
    /** Completes a purchase outside the app, as a renewal or a slow payment does. */
    async emitPurchase(): Promise<void> {
      updates.emit(await createPurchase());
    },
  };
}
