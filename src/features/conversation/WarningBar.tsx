import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import type {Message} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {MIN_TOUCH_TARGET, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

interface WarningBarProps {
  message: Message;
  onPress: () => void;
}

function getWarningKind({displayedCategory, userOverride}: Message) {
  if (displayedCategory === 'otp') {
    return 'code';
  }
  return userOverride === 'suspicious' ? 'marked' : 'suspicious';
}

export function WarningBar({message, onPress}: WarningBarProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const warning = t(`conversation.warning.${getWarningKind(message)}`);
  const action = t('conversation.warning.why');
  return (
    <Pressable
      role="button"
      aria-label={`${warning}. ${action}`}
      onPress={onPress}
      style={({pressed}) => [styles.bar, pressed && styles.pressed]}>
      <ShieldAlert size={18} color={colors.onPrimary} />
      <AppText variant="label" style={styles.warning}>
        {warning}
      </AppText>
      <AppText variant="label" style={styles.action}>
        {action}
      </AppText>
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.md + 2,
      paddingVertical: spacing.sm,
      backgroundColor: colors.suspicious,
    },
    pressed: {opacity: 0.88},
    warning: {flex: 1, color: colors.onPrimary},
    action: {color: colors.onPrimary, textDecorationLine: 'underline'},
  });
