import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {describePlan} from '../subscription/describePlan';
import {PLAN_STYLES} from '../subscription/planStyles';
import {useEntitlement} from '../subscription/useEntitlement';

/** The subscription and the sign-in status. */
export function AccountRows() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {backend} = useServices();
  const signInStatus = useStore(backend.sessionStore, state => state.status);
  const {entitlement, now} = useEntitlement();
  const plan = describePlan(entitlement, now);

  return (
    <RowGroup>
      <ListRow
        {...PLAN_STYLES[plan.status]}
        title={t('settings.subscription')}
        detail={plan.title}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon={UserRound}
        title={t('settings.signIn.title')}
        detail={t(
          backend.isConfigured
            ? `settings.signIn.${signInStatus}`
            : 'settings.unavailable',
        )}
      />
    </RowGroup>
  );
}
