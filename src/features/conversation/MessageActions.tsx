import type {LucideIcon} from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Message} from '../../domain/message';
import type {Action} from '../../shared/components/action';
import {AppText} from '../../shared/components/AppText';
import {showToast} from '../../shared/components/showToast';
import type {Theme, Tone} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {
  LIMITED_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeleteWithUndo} from '../common/useDeleteWithUndo';
import {useExclusiveAction} from '../common/useExclusiveAction';

/** Copy, Forward and Delete for the message detail route, which each action closes. */
export function MessageActions({message}: {message: Message}) {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const {run} = useExclusiveAction();

  async function copyText(): Promise<void> {
    await clipboard.copyText(message.body);
    showToast({
      text: t('conversation.message.copied'),
      tone: 'safe',
      position: 'top',
    });
    navigation.goBack();
  }

  async function deleteMessage(): Promise<void> {
    await deleteWithUndo(
      {messageIds: [Number(message.id)], threadIds: [message.threadId]},
      t('conversation.message.deleted'),
    );
    navigation.goBack();
  }

  return (
    <View style={styles.row}>
      {message.body !== '' && (
        <>
          <ActionTile
            icon={Copy}
            label={t('conversation.message.copy')}
            onPress={() => run('copyText', copyText)}
          />
          <ActionTile
            icon={Forward}
            label={t('conversation.message.forward')}
            onPress={() => navigation.replace('Compose', {body: message.body})}
          />
        </>
      )}
      <ActionTile
        icon={Trash}
        tone="suspicious"
        label={t('common.delete')}
        onPress={() => run('deleteMessage', deleteMessage)}
      />
    </View>
  );
}

function ActionTile({
  icon: Icon,
  label,
  tone = 'primary',
  onPress,
}: Action & {icon: LucideIcon; tone?: Tone}) {
  const {tones} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [styles.tile, pressed && styles.pressed]}>
      <Icon size={20} color={tones[tone].color} />
      <AppText
        variant="detail"
        weight="bold"
        align="center"
        tone={tone}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.sm,
      marginTop: spacing.lg,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: MIN_TOUCH_TARGET,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
    pressed: {backgroundColor: colors.pressed},
  });
