import Activity from 'lucide-react-native/icons/activity';
import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {hasProFeatures} from '../../domain/entitlement/entitlement';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {useSettings} from '../common/useSettings';
import {useEntitlement} from '../subscription/useEntitlement';
import {useUpdateSettings} from './useUpdateSettings';

const ICONS = {
  cloudEnabled: Cloud,
  reportsEnabled: Flag,
  diagnosticsEnabled: Activity,
  crashReportsEnabled: Bug,
};

/** One switch for each kind of data that can leave the phone. */
export function UploadSwitches() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const settings = useSettings(state => state);
  const {tier} = useEntitlement();
  const {isConfigured} = useServices().backend;

  function getSwitchProps(name: keyof typeof ICONS) {
    return {
      icon: ICONS[name],
      title: t(`settings.uploads.${name}.title`),
      detail: t(
        isConfigured
          ? `settings.uploads.${name}.detail`
          : 'settings.unavailable',
      ),
      disabled: !isConfigured,
      toggle: {
        value: isConfigured && settings[name],
        onValueChange: (value: boolean) => updateSettings({[name]: value}),
      },
    };
  }

  return (
    <RowGroup>
      {hasProFeatures(tier) ? (
        <ListRow {...getSwitchProps('cloudEnabled')} />
      ) : (
        <ListRow
          icon={Cloud}
          title={t('settings.uploads.cloudEnabled.title')}
          detail={t('settings.uploads.cloudEnabled.requiresPro')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ListRow {...getSwitchProps('reportsEnabled')} />
      <ListRow {...getSwitchProps('diagnosticsEnabled')} />
      <ListRow {...getSwitchProps('crashReportsEnabled')} />
    </RowGroup>
  );
}
