import type {LucideIcon} from 'lucide-react-native';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {MIN_TOUCH_TARGET, radii} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'bordered';
  /** Defaults to `primary` when bordered, else to the text colour. */
  tone?: Tone;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  tone,
}: IconButtonProps) {
  const {colors, tones} = useTheme();
  const styles = useStyles(createStyles);
  const isBordered = variant === 'bordered';
  const defaultColor = isBordered ? colors.primary : colors.textPrimary;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}>
      {({pressed}) => (
        <View
          style={[
            styles.container,
            isBordered && styles.bordered,
            pressed && styles.pressed,
          ]}>
          <Icon
            size={isBordered ? 20 : 22}
            color={tone ? tones[tone].color : defaultColor}
          />
        </View>
      )}
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    container: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
    },
    bordered: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    pressed: {backgroundColor: colors.pressed},
  });
