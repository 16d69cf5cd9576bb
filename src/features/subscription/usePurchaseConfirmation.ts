import {useEffect} from 'react';
import {useStore} from 'zustand';
import {isConfirmationDue} from '../../services/entitlements/entitlementSchema';
import {showToast} from '../../shared/components/showToast';
import {i18n} from '../../shared/i18n/i18n';
import {useServices} from '../common/ServicesContext';

/** Shows "Purchase confirmed" once, as soon as the app is in the foreground. */
export function usePurchaseConfirmation(): void {
  const {entitlements, lifecycle, purchases, work} = useServices();
  const isDue = useStore(entitlements.store, isConfirmationDue);

  useEffect(() => {
    if (!isDue) {
      return undefined;
    }
    function showConfirmation(isForeground: boolean): void {
      work.start('showPurchaseConfirmation', async () => {
        if (isForeground && (await purchases.claimConfirmation())) {
          showToast({
            tone: 'safe',
            text: i18n.t('subscription.purchaseConfirmed'),
          });
        }
      });
    }
    showConfirmation(lifecycle.isForeground());
    return lifecycle.onChange(showConfirmation);
  }, [isDue, lifecycle, purchases, work]);
}
