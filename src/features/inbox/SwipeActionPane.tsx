import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {AppText} from '../../shared/components/AppText';
import type {Tone} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {spacing} from '../../shared/theme/tokens';

interface SwipeActionPaneProps {
  side: 'left' | 'right';
  icon: LucideIcon;
  label: string;
  tone: Tone;
  /** The row's horizontal offset; positive uncovers the left side. */
  translation: SharedValue<number>;
}

export function SwipeActionPane({
  side,
  icon: Icon,
  label,
  tone,
  translation,
}: SwipeActionPaneProps) {
  const {colors, tones} = useTheme();
  // Both panes span the row, so each is visible only while its side is uncovered.
  const visibilityStyle = useAnimatedStyle(() => {
    const isUncovered =
      side === 'left' ? translation.get() > 0 : translation.get() < 0;
    return {opacity: isUncovered ? 1 : 0};
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.pane,
        styles[side],
        {backgroundColor: tones[tone].color},
        visibilityStyle,
      ]}>
      <Icon size={22} color={colors.onPrimary} />
      <AppText variant="label" style={{color: colors.onPrimary}}>
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  left: {flexDirection: 'row'},
  right: {flexDirection: 'row-reverse'},
});
