import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Message} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {showToast} from '../../shared/components/showToast';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {radii, spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';

export function MediaPlaceholder({message}: {message: Message}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {sending} = useServices();
  const runAction = useRunAction();
  const {attachmentCount, isDownloadPending} = message;

  function retryDownload(): void {
    runAction('retryMmsDownload', async () => {
      await sending.retryMmsDownload(message);
      showToast({text: t('conversation.media.downloadRequested')});
    });
  }

  return (
    <Card tone="neutral" style={styles.card}>
      <View accessible style={styles.row}>
        <ImageOff size={24} color={colors.textSecondary} />
        <View style={styles.texts}>
          <AppText variant="label">
            {isDownloadPending
              ? t('conversation.media.pending')
              : t('conversation.media.unsupported')}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {isDownloadPending
              ? t('conversation.media.pendingDetail')
              : t('conversation.media.attachments', {count: attachmentCount})}
          </AppText>
        </View>
      </View>
      {isDownloadPending && (
        <Button
          icon={Download}
          label={t('conversation.media.download')}
          onPress={retryDownload}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    margin: spacing.xs + 2,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flexShrink: 1},
});
