import {countMessages} from '../../database/messageRepository';
import {isTrialOfferDue} from '../../domain/entitlement/isTrialOfferDue';
import type {ServiceContext} from '../serviceContext';
import type {EntitlementService} from './createEntitlementService';

export function createTrialOfferService(
  {backend, clock, database, network, settings}: ServiceContext,
  entitlements: EntitlementService,
) {
  return {
    /** False whenever the trial could not be started, so that no offer is wasted. */
    async isDue(): Promise<boolean> {
      if (backend === null || !(await network.isOnline())) {
        return false;
      }
      const messageCount = await countMessages(database);
      const {trialOfferCount, lastTrialOfferAt} = settings.store.getState();
      return isTrialOfferDue(
        {
          tier: entitlements.getTier(),
          messageCount,
          trialOfferCount,
          lastTrialOfferAt,
        },
        clock.now(),
      );
    },

    /** Counts an offer when it appears, so the cooldown applies however it is dismissed. */
    recordOffer: () =>
      settings.update({
        lastTrialOfferAt: clock.now(),
        trialOfferCount: settings.store.getState().trialOfferCount + 1,
      }),
  };
}
