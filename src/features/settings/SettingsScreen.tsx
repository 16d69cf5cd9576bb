import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {APP_VERSION} from '../../config/appVersion';
import type {ScreenProps} from '../../navigation/routes';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {useDeviceState} from '../common/useDeviceState';
import {useSettings} from '../common/useSettings';
import {AccountRows} from './AccountRows';
import {DeleteCodesRow} from './DeleteCodesRow';
import {SectionNote} from './SectionNote';
import {SettingsPage} from './SettingsPage';
import {ThemePicker} from './ThemePicker';
import {useUpdateSettings} from './useUpdateSettings';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const settings = useSettings(state => state);
  const updateSettings = useUpdateSettings();
  const canNotify = useDeviceState(state => state.areNotificationsEnabled);

  return (
    <SettingsPage title={t('settings.title')}>
      <SectionLabel>{t('settings.account')}</SectionLabel>
      <AccountRows />

      <SectionLabel>{t('settings.messages')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={canNotify ? Bell : BellOff}
          tone={canNotify ? 'primary' : 'review'}
          title={t('settings.notifications.title')}
          detail={t(
            canNotify
              ? `settings.notifications.${settings.notificationContent}.summary`
              : 'settings.notifications.disabledDetail',
          )}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={Ban}
          title={t('blocked.title')}
          detail={t('blocked.settingsDetail')}
          onPress={() => navigation.navigate('Blocked')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          detail={t('privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.codes')}</SectionLabel>
      <RowGroup>
        <DeleteCodesRow />
        <ListRow
          icon={ClipboardX}
          title={t('settings.clipboardAutoClear.title')}
          detail={t('settings.clipboardAutoClear.detail')}
          toggle={{
            value: settings.clipboardAutoClear,
            onValueChange: clipboardAutoClear =>
              updateSettings({clipboardAutoClear}),
          }}
        />
      </RowGroup>
      <SectionNote>{t('settings.clipboardAutoClear.note')}</SectionNote>

      <SectionLabel>{t('settings.theme.title')}</SectionLabel>
      <ThemePicker
        value={settings.theme}
        onChange={theme => updateSettings({theme})}
      />

      <SectionLabel>{t('common.appName')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Info}
          title={t('settings.about.title')}
          detail={t('settings.about.version', {version: APP_VERSION})}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </SettingsPage>
  );
}
