import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Banner} from '../../shared/components/Banner';
import {useServices} from '../common/ServicesContext';
import type {ActionNotice} from './usePaywallActions';

interface PaywallNoticeProps {
  isOnline: boolean;
  actionNotice: ActionNotice | null;
}

/** Shows the most important reason why the plan cannot change, or nothing. */
export function PaywallNotice({isOnline, actionNotice}: PaywallNoticeProps) {
  const {t} = useTranslation();
  const {backend, entitlements} = useServices();
  const signInStatus = useStore(backend.sessionStore, state => state.status);

  if (!backend.isConfigured) {
    return (
      <Banner icon={CloudOff} text={t('subscription.notice.notConfigured')} />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="review"
        icon={WifiOff}
        text={t('subscription.notice.offline')}
      />
    );
  }
  if (actionNotice) {
    return (
      <Banner tone="review" text={t(`subscription.notice.${actionNotice}`)} />
    );
  }
  if (signInStatus === 'signingIn') {
    return (
      <Banner icon={UserRound} text={t('subscription.notice.signingIn')} />
    );
  }
  if (signInStatus === 'failed') {
    return (
      <Banner
        tone="review"
        text={t('subscription.notice.signInFailed')}
        action={{label: t('common.retry'), onPress: entitlements.startRefresh}}
      />
    );
  }
  return null;
}
