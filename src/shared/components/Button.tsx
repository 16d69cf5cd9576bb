import type {LucideIcon} from 'lucide-react-native';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type {Theme, Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  SPRING_CONFIG,
} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {AppText} from './AppText';

const PRESSED_SCALE = 0.97;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  /** `large` is for a screen's main actions. */
  size?: 'medium' | 'large';
  tone?: Tone;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  tone = 'primary',
  icon: Icon,
  disabled = false,
  isBusy = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const {colors, tones} = useTheme();
  const styles = useStyles(createStyles);
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const isFilled = variant === 'filled';
  const contentColor = isFilled ? colors.onPrimary : tones[tone].color;

  return (
    <Animated.View style={[style, scaleStyle]}>
      <Pressable
        role="button"
        aria-label={ariaLabel}
        aria-busy={isBusy}
        disabled={disabled || isBusy}
        onPress={() => onPress()}
        onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
        onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
        style={({pressed}) => [
          styles.button,
          size === 'large' && styles.large,
          isFilled ? {backgroundColor: tones[tone].color} : styles[variant],
          pressed && (isFilled ? styles.pressedFilled : styles.pressed),
          disabled && styles.disabled,
        ]}>
        {isBusy && (
          <ActivityIndicator aria-hidden size="small" color={contentColor} />
        )}
        {Icon && !isBusy && <Icon size={18} color={contentColor} />}
        <AppText
          variant={size === 'large' ? 'body' : 'bodySmall'}
          weight="bold"
          align="center"
          style={[styles.label, {color: contentColor}]}>
          {label}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      // Every variant has the border, so that buttons side by side are equally high.
      borderWidth: 1,
      borderColor: 'transparent',
    },
    large: {minHeight: 52},
    outlined: {borderColor: colors.outline},
    text: {paddingHorizontal: spacing.md},
    pressed: {backgroundColor: colors.pressed},
    pressedFilled: {opacity: 0.88},
    disabled: {opacity: DISABLED_OPACITY},
    label: {flexShrink: 1},
  });
