import Ban from 'lucide-react-native/icons/ban';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import type {Settings} from '../../services/settings/settingsSchema';
import {AppText} from '../../shared/components/AppText';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';
import {useSettings} from '../common/useSettings';
import {AccountRows} from './AccountRows';
import {ThemePicker} from './ThemePicker';
import {UploadSwitches} from './UploadSwitches';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const services = useServices();
  const runAction = useRunAction();
  const settings = useSettings(state => state);

  function updateSettings(changes: Partial<Settings>) {
    runAction('updateSettings', () => services.settings.update(changes));
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('settings.title')}
          onBack={() => navigation.goBack()}
        />
      }>
      <SectionLabel>{t('settings.account')}</SectionLabel>
      <AccountRows />

      <SectionLabel>{t('settings.uploads.title')}</SectionLabel>
      <UploadSwitches />

      <SectionLabel>{t('settings.theme.title')}</SectionLabel>
      <ThemePicker
        value={settings.theme}
        onChange={theme => updateSettings({theme})}
      />

      <SectionLabel>{t('blocked.settingsSection')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Ban}
          title={t('blocked.title')}
          detail={t('blocked.settingsDetail')}
          onPress={() => navigation.navigate('Blocked')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.codes')}</SectionLabel>
      <RowGroup>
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
      <AppText variant="detail" tone="neutral" style={styles.note}>
        {t('settings.clipboardAutoClear.note')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {paddingTop: spacing.sm, paddingHorizontal: spacing.xs},
});
