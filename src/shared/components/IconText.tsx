import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {spacing, typography} from '../theme/tokens';
import {AppText, type AppTextProps} from './AppText';

interface IconTextProps extends Pick<AppTextProps, 'variant' | 'weight'> {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

/** A line of text after an icon of the same colour. */
export function IconText({
  icon: Icon,
  text,
  tone = 'neutral',
  variant = 'detail',
  weight,
}: IconTextProps) {
  const {color} = useTheme().tones[tone];
  return (
    <View style={styles.row}>
      <View>
        <Icon size={typography[variant].fontSize + 1} color={color} />
      </View>
      <AppText
        variant={variant}
        tone={tone}
        weight={weight}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  text: {flexShrink: 1},
});
