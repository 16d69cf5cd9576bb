import type {LucideIcon} from 'lucide-react-native';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {MIN_TOUCH_TARGET, radii, spacing} from '../theme/tokens';
import type {Action} from './action';
import {AppText} from './AppText';
import {Button} from './Button';
import {TONE_ICONS} from './toneIcons';

const MIN_MESSAGE_WIDTH = 160;

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Shown before `action`; both then get their own row. */
  secondaryAction?: Action;
  style?: StyleProp<ViewStyle>;
}

/** A tinted notice. The action wraps below the text when both do not fit on one row. */
export function Banner({
  text,
  tone = 'primary',
  icon,
  action,
  secondaryAction,
  style,
}: BannerProps) {
  const {color, container} = useTheme().tones[tone];
  const {fontScale} = useWindowDimensions();
  const isCompact = useIsCompact();
  const Icon = icon ?? TONE_ICONS[tone];
  const hasActionRow = Boolean(isCompact ? action : secondaryAction);
  return (
    <View
      aria-live="polite"
      style={[styles.banner, {backgroundColor: container}, style]}>
      <View
        style={[
          styles.message,
          {flexBasis: MIN_MESSAGE_WIDTH * fontScale},
          !action && styles.textOnly,
          hasActionRow && styles.fullRow,
        ]}>
        {!isCompact && <Icon size={20} color={color} />}
        <AppText variant="detail" style={styles.text}>
          {text}
        </AppText>
      </View>
      <View style={styles.actions}>
        {[secondaryAction, action].map(
          item =>
            item && (
              <Button
                key={item.label}
                variant="text"
                tone={tone}
                label={item.label}
                onPress={item.onPress}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.md,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.md,
    paddingEnd: spacing.xs,
  },
  textOnly: {paddingEnd: spacing.md},
  fullRow: {
    flexBasis: '100%',
    minHeight: 0,
    paddingBottom: 0,
    paddingEnd: spacing.md,
  },
  text: {flex: 1},
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
