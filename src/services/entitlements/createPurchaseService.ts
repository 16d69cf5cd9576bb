import {Mutex} from 'async-mutex';
import {
  entitlementDocumentSchema,
  type EntitlementDocument,
  type VerifyPurchaseRequest,
} from '../../domain/api/entitlement';
import type {Purchase} from '../../native/adapters';
import {TASK_NAMES} from '../../native/taskNames';
import {hasErrorCode} from '../backend/BackendError';
import type {BackendClient} from '../backend/createBackendClient';
import {createUploadQueue} from '../backend/createUploadQueue';
import {postponeJob} from '../backend/retryDelays';
import type {ServiceContext} from '../serviceContext';
import type {
  CloudConsent,
  EntitlementService,
} from './createEntitlementService';
import {isConfirmationDue, type PendingPurchase} from './entitlementSchema';

export type PurchaseService = ReturnType<typeof createPurchaseService>;

/** Stores each receipt before it is sent, and verifies it until the server accepts or rejects it. */
export function createPurchaseService(
  context: ServiceContext,
  client: BackendClient,
  entitlements: EntitlementService,
) {
  const {billing, clock, logger, settings, work} = context;
  const {store} = entitlements;
  const confirmationMutex = new Mutex();

  /** Resolves to null when the server rejects the receipt permanently. */
  async function verifyReceipt(
    token: string,
    signal: AbortSignal,
  ): Promise<EntitlementDocument | null> {
    try {
      return await client.callFunction({
        functionName: 'verifyPurchase',
        body: {token} satisfies VerifyPurchaseRequest,
        responseSchema: entitlementDocumentSchema,
        signal,
      });
    } catch (error) {
      if (hasErrorCode(error, 'receipt_rejected')) {
        return null;
      }
      throw error;
    }
  }

  async function attemptVerification(
    purchase: PendingPurchase,
    signal: AbortSignal,
  ): Promise<void> {
    const {token} = purchase;
    const isStillPending = () =>
      !signal.aborted && store.getState().pendingPurchase?.token === token;
    let document: EntitlementDocument | null;
    try {
      document = await verifyReceipt(token, signal);
    } catch (error) {
      if (isStillPending()) {
        logger.logError('verifyPurchase', error);
        await entitlements.update({
          pendingPurchase: postponeJob(purchase, clock.now()),
        });
      }
      return;
    }
    if (isStillPending()) {
      const changes = {
        pendingPurchase: null,
        settledReceipt: {token, isAccepted: document !== null},
        purchaseConfirmedShown: false,
      };
      await (document === null
        ? entitlements.update({...changes, verification: 'failed'})
        : entitlements.saveGrant(document, changes));
    }
  }

  const queue = createUploadQueue(context, {
    taskName: TASK_NAMES.verifyPurchase,
    async getNextJob() {
      await entitlements.load();
      return store.getState().pendingPurchase;
    },
    attemptJob: attemptVerification,
  });

  /** Starts provisional Pro, unless the server has already accepted or rejected this receipt. */
  async function recordPurchase({token, purchasedAt}: Purchase): Promise<void> {
    await entitlements.load();
    const {pendingPurchase, settledReceipt} = store.getState();
    if (settledReceipt?.token === token) {
      return;
    }
    const now = clock.now();
    const purchase =
      pendingPurchase?.token === token
        ? pendingPurchase
        : {token, purchasedAt: Math.min(purchasedAt, now), attemptCount: 0};
    await entitlements.update({
      verification: 'pending',
      pendingPurchase: {...purchase, nextAttemptAt: now},
    });
    await queue.requestRun();
  }

  /** Moves a known receipt back to this account, in case another one has restored it. */
  async function reverifyReceipt(token: string, signal: AbortSignal) {
    const document = await verifyReceipt(token, signal);
    await (document === null
      ? entitlements.update({verification: 'failed'})
      : entitlements.saveGrant(document));
  }

  /** Resolves to whether the store supplied a purchase. */
  async function submitPurchase(
    requestPurchase: () => Promise<Purchase | null>,
    consent: CloudConsent,
  ): Promise<boolean> {
    const signal = work.getSignal();
    await entitlements.saveDeclinedConsent(consent);
    const purchase = await requestPurchase();
    if (purchase === null) {
      return false;
    }
    await (store.getState().settledReceipt?.token === purchase.token
      ? reverifyReceipt(purchase.token, signal)
      : recordPurchase(purchase));
    if (!signal.aborted) {
      await settings.update(consent);
    }
    return true;
  }

  return {
    recordPurchase,
    verifyPendingPurchase: queue.processJobs,
    getOffer: () => billing.getOffer(),

    /** Resolves to false when the user cancels. */
    subscribe: (consent: CloudConsent) =>
      submitPurchase(() => billing.purchaseYearly(), consent),

    /** Resolves to false when there is nothing to restore. */
    restore: (consent: CloudConsent) =>
      submitPurchase(() => billing.restore(), consent),

    /** Resolves to true once per verified purchase, across relaunches. */
    claimConfirmation: () =>
      confirmationMutex.runExclusive(async () => {
        const isDue = isConfirmationDue(store.getState());
        if (isDue) {
          await entitlements.update({purchaseConfirmedShown: true});
        }
        return isDue;
      }),

    /** Call once the user has seen that verification failed. */
    async dismissRejection(): Promise<void> {
      if (store.getState().verification === 'failed') {
        await entitlements.update({verification: 'unverified'});
      }
    },
  };
}
