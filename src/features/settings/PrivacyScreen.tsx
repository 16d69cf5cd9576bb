import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import {IconText} from '../../shared/components/IconText';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';
import {ExportRow} from './ExportRow';
import {SectionNote} from './SectionNote';
import {SettingsPage} from './SettingsPage';
import {UploadSwitches} from './UploadSwitches';

export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>) {
  const {t} = useTranslation();
  return (
    <SettingsPage title={t('privacy.title')}>
      <SectionLabel>{t('settings.uploads.title')}</SectionLabel>
      <UploadSwitches />
      <SectionNote>{t('privacy.uploadNote')}</SectionNote>

      <SectionLabel>{t('privacy.yourData')}</SectionLabel>
      <RowGroup>
        <ExportRow />
        <ListRow
          isDanger
          icon={Trash}
          title={t('privacy.delete.title')}
          detail={t('privacy.delete.detail')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
      <SectionNote>{t('privacy.export.note')}</SectionNote>
      <View style={styles.footnote}>
        <IconText icon={ShieldCheck} text={t('privacy.noAds')} />
      </View>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  footnote: {paddingTop: spacing.lg, paddingHorizontal: spacing.xs},
});
