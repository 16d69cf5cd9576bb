import SquarePen from 'lucide-react-native/icons/square-pen';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {FLOATING_SHADOW, radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useAppNavigation} from '../common/useAppNavigation';

const BUTTON_SIZE = 56;
const BUTTON_MARGIN = spacing.lg;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const COMPOSE_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * BUTTON_MARGIN;

export function ComposeButton() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('inbox.compose')}
      onPress={() => navigation.navigate('Compose')}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <SquarePen size={24} color={colors.onPrimary} />
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      end: BUTTON_MARGIN,
      bottom: BUTTON_MARGIN,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.lg,
      backgroundColor: colors.primary,
      boxShadow: FLOATING_SHADOW,
    },
    pressed: {transform: [{scale: 0.94}]},
  });
