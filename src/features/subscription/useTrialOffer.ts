import {useEffect} from 'react';
import type {Unsubscribe} from '../../native/adapters';
import {navigationRef} from '../../navigation/navigationRef';
import {useServices} from '../common/ServicesContext';
import {useImportProgress} from '../common/useImportProgress';

/** Lets a notification tap open its conversation first. */
export const TRIAL_OFFER_DELAY_MS = 800;

function isInboxOnTop(): boolean {
  return navigationRef.getRootState()?.routes.at(-1)?.name === 'Inbox';
}

/**
 * Checks the offer rules when the import has finished, and whenever the app opens.
 * A visit that starts on another screen is never interrupted.
 */
export function useTrialOffer(isEnabled: boolean): void {
  const {lifecycle, trialOffer, work} = useServices();
  const isImported = useImportProgress(({status}) => status === 'complete');

  useEffect(() => {
    if (!isEnabled || !isImported) {
      return undefined;
    }
    let cancelTimer: Unsubscribe | undefined;

    async function showOfferIfDue(): Promise<void> {
      if ((await trialOffer.isDue()) && isInboxOnTop()) {
        navigationRef.navigate('TrialOffer');
        await trialOffer.recordOffer();
      }
    }

    function scheduleCheck(isForeground: boolean): void {
      cancelTimer?.();
      if (isForeground) {
        cancelTimer = work.startAfter(
          TRIAL_OFFER_DELAY_MS,
          'showTrialOffer',
          showOfferIfDue,
        );
      }
    }

    scheduleCheck(lifecycle.isForeground());
    const unsubscribe = lifecycle.onChange(scheduleCheck);
    return () => {
      cancelTimer?.();
      unsubscribe();
    };
  }, [isEnabled, isImported, lifecycle, trialOffer, work]);
}
