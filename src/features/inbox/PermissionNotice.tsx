import BellOff from 'lucide-react-native/icons/bell-off';
import Contact from 'lucide-react-native/icons/contact';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {canUseSystemStore} from '../../services/device/createDeviceService';
import {Banner} from '../../shared/components/Banner';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {useRunAction} from '../common/useRunAction';
import {useSettings} from '../common/useSettings';
import {useSystemSettingsAction} from '../common/useSystemSettingsAction';

const NOTICES = [
  {
    permission: 'notifications',
    stateKey: 'areNotificationsEnabled',
    settingsScreen: 'notifications',
    icon: BellOff,
  },
  {
    permission: 'contacts',
    stateKey: 'hasContactsPermission',
    settingsScreen: 'application',
    icon: Contact,
  },
] as const;

/** Points out one missing optional permission at a time, until it is granted or dismissed. */
export function PermissionNotice() {
  const {t} = useTranslation();
  const {settings} = useServices();
  const runAction = useRunAction();
  const createSettingsAction = useSystemSettingsAction();
  const deviceState = useDeviceState(state => state);
  const dismissedNotices = useSettings(state => state.dismissedNotices);
  const notice = NOTICES.find(
    ({permission, stateKey}) =>
      !deviceState[stateKey] && !dismissedNotices.includes(permission),
  );

  if (!notice || !canUseSystemStore(deviceState)) {
    return null;
  }
  return (
    <Banner
      style={styles.banner}
      icon={notice.icon}
      text={t(`inbox.permissionNotice.${notice.permission}`)}
      action={createSettingsAction(notice.settingsScreen)}
      secondaryAction={{
        label: t('inbox.permissionNotice.dismiss'),
        onPress: () =>
          runAction('dismissNotice', () =>
            settings.update({
              dismissedNotices: [...dismissedNotices, notice.permission],
            }),
          ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
