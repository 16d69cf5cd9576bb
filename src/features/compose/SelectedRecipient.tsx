import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {IconButton} from '../../shared/components/IconButton';
import {radii, spacing} from '../../shared/theme/tokens';
import {NumberNotice} from './NumberNotice';
import {RecipientSummary} from './RecipientRow';
import {useContact} from './useContact';

interface SelectedRecipientProps {
  address: string;
  onClear: () => void;
}

export function SelectedRecipient({address, onClear}: SelectedRecipientProps) {
  const {t} = useTranslation();
  const contact = useContact(address);
  return (
    <View style={styles.field}>
      <AppText variant="label">{t('compose.to')}</AppText>
      <Card style={styles.card}>
        <RecipientSummary address={address} contact={contact} />
        <IconButton
          icon={X}
          tone="neutral"
          label={t('compose.changeRecipient')}
          onPress={onClear}
        />
      </Card>
      <NumberNotice address={address} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.md,
  },
});
