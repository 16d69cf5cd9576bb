import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {showToast} from '../../shared/components/showToast';
import {TextField} from '../../shared/components/TextField';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {SettingsPage} from './SettingsPage';

export function DeleteDataScreen() {
  const {t} = useTranslation();
  const {startup} = useServices();
  const [confirmation, setConfirmation] = useState('');
  const keyword = t('privacy.delete.keyword');
  const isConfirmed =
    confirmation.normalize('NFKC').replace(/\s/g, '').toUpperCase() === keyword;

  /** This screen unmounts at once; `StartupGate` shows the progress and any failure. */
  async function deleteAllData() {
    if (await startup.deleteAllData()) {
      showToast({
        tone: 'safe',
        position: 'top',
        text: t('privacy.delete.done'),
      });
    }
  }

  // The field is in the footer, so that the keyboard never covers it or the button.
  const footer = (
    <View style={styles.footer}>
      <TextField
        label={t('privacy.delete.fieldLabel', {keyword})}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        size="large"
        tone="suspicious"
        label={t('privacy.delete.confirm')}
        disabled={!isConfirmed}
        onPress={() => void deleteAllData()}
      />
    </View>
  );

  return (
    <SettingsPage title={t('privacy.delete.title')} footer={footer}>
      <RowGroup style={styles.summary}>
        <ListRow
          icon={Trash}
          tone="suspicious"
          title={t('privacy.delete.removed.title')}
          detail={t('privacy.delete.removed.detail')}
        />
        <ListRow
          icon={ShieldCheck}
          tone="safe"
          title={t('privacy.delete.kept.title')}
          detail={t('privacy.delete.kept.detail')}
        />
      </RowGroup>
      <Banner
        tone="review"
        text={t('privacy.delete.warning')}
        style={styles.warning}
      />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  summary: {marginTop: spacing.sm},
  warning: {marginTop: spacing.md},
  footer: {gap: spacing.md, padding: spacing.lg},
});
