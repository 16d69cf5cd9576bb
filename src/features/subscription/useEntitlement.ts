import {millisecondsInMinute} from 'date-fns/constants';
import {useStore} from 'zustand';
import {
  getEffectiveTier,
  hasProFeatures,
} from '../../domain/entitlement/entitlement';
import {useServices} from '../common/ServicesContext';
import {useNow} from '../common/useNow';
import {useSettings} from '../common/useSettings';

/** Returns the stored entitlement and what follows from it at the current time. */
export function useEntitlement() {
  const entitlement = useStore(useServices().entitlements.store);
  const cloudEnabled = useSettings(settings => settings.cloudEnabled);
  const now = useNow(millisecondsInMinute);
  const tier = getEffectiveTier(entitlement, now);
  return {
    entitlement,
    now,
    tier,
    isCloudOn: cloudEnabled && hasProFeatures(tier),
  };
}
