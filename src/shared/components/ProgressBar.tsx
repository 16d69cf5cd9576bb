import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {radii} from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1; values outside the range are clamped. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  tone = 'primary',
  style,
}: ProgressBarProps) {
  const {colors, tones} = useTheme();
  const percentage = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, {backgroundColor: colors.track}, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: tones[tone].color},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 4, borderRadius: radii.pill, overflow: 'hidden'},
  fill: {flex: 1, borderRadius: radii.pill},
});
