import {z} from 'zod';
import {
  entitlementDocumentSchema,
  type EntitlementDocument,
} from '../../domain/api/entitlement';
import {
  getEffectiveTier,
  getVerifiedTier,
  hasProFeatures,
} from '../../domain/entitlement/entitlement';
import {hasErrorCode} from '../backend/BackendError';
import type {BackendClient} from '../backend/createBackendClient';
import type {ServiceContext} from '../serviceContext';
import {createPersistedStore} from '../settings/createPersistedStore';
import type {Settings} from '../settings/settingsSchema';
import {
  ENTITLEMENT_FORMAT_VERSION,
  entitlementSchema,
  type Entitlement,
} from './entitlementSchema';

export type EntitlementService = ReturnType<typeof createEntitlementService>;

/** The position of the paywall's switch, saved when a trial or subscription starts. */
export type CloudConsent = Pick<Settings, 'cloudEnabled'>;

function toServerFields({
  tier,
  trialStartedAt,
  expiresAt,
}: EntitlementDocument) {
  const hasUsedTrial = tier === 'basic' && trialStartedAt !== null;
  return {
    tier: hasUsedTrial ? ('expired' as const) : tier,
    trialStartedAt,
    expiresAt,
  };
}

/** The copy belongs to the account, like the sign-in itself, so deleting local data must keep it. */
export function createEntitlementService(
  {billing, clock, logger, network, settings, storage, work}: ServiceContext,
  client: BackendClient,
) {
  const persistedStore = createPersistedStore(storage, {
    key: 'account.entitlement',
    version: ENTITLEMENT_FORMAT_VERSION,
    schema: entitlementSchema,
  });
  const {store, update} = persistedStore;
  let grantCount = 0;

  /** Discards a malformed copy, which would otherwise make every later write fail. */
  async function load(): Promise<void> {
    try {
      await persistedStore.load();
    } catch (error) {
      if (!(error instanceof SyntaxError || error instanceof z.ZodError)) {
        throw error;
      }
      logger.logError('parseEntitlement', error);
      await persistedStore.reset();
    }
  }

  /** Stores the server's answer to `startTrial` or `verifyPurchase`. */
  function saveGrant(
    document: EntitlementDocument,
    changes: Partial<Entitlement> = {},
  ): Promise<void> {
    grantCount += 1;
    return update({
      ...toServerFields(document),
      verification: 'verified',
      ...changes,
    });
  }

  /** Signs in and reads the server's record. On failure the copy stays in force. */
  async function refresh(): Promise<void> {
    const signal = work.getSignal();
    if (!client.isConfigured || !(await network.isOnline())) {
      return;
    }
    await load();
    const grantCountBeforeRead = grantCount;
    const fields = toServerFields(await client.readEntitlement(signal));
    // A grant that arrived during the read is newer than the document.
    if (grantCount !== grantCountBeforeRead) {
      return;
    }
    const entitlement = {...store.getState(), ...fields};
    const isConfirmed =
      entitlement.verification === 'unverified' &&
      hasProFeatures(getVerifiedTier(entitlement, clock.now()));
    await update(isConfirmed ? {...fields, verification: 'verified'} : fields);
  }

  /** Call before requesting a paid tier, which would otherwise resume checks under an earlier consent. */
  async function saveDeclinedConsent({
    cloudEnabled,
  }: CloudConsent): Promise<void> {
    if (!cloudEnabled) {
      await settings.update({cloudEnabled});
    }
  }

  return {
    store,
    load,
    update,
    saveGrant,
    saveDeclinedConsent,
    refresh,
    startRefresh: () => work.start('refreshEntitlement', refresh),
    getTier: () => getEffectiveTier(store.getState(), clock.now()),

    /** Resolves to false when the account has already used its trial. */
    async startTrial(consent: CloudConsent): Promise<boolean> {
      const signal = work.getSignal();
      await saveDeclinedConsent(consent);
      await billing.startTrial();
      try {
        await saveGrant(
          await client.callFunction({
            functionName: 'startTrial',
            body: {},
            responseSchema: entitlementDocumentSchema,
            signal,
          }),
        );
      } catch (error) {
        if (!hasErrorCode(error, 'trial_already_used')) {
          throw error;
        }
        await work.run('refreshEntitlement', refresh);
        return false;
      }
      if (!signal.aborted) {
        await settings.update(consent);
      }
      return true;
    },
  };
}
