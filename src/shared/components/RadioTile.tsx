import type {LucideIcon} from 'lucide-react-native';
import {Pressable, StyleSheet} from 'react-native';
import type {Theme, Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {radii, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {AppText} from './AppText';

interface RadioTileProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  isSelected: boolean;
  onPress: () => void;
}

/** One of the equally wide options in a horizontal radio group. */
export function RadioTile({
  label,
  icon: Icon,
  tone,
  isSelected,
  onPress,
}: RadioTileProps) {
  const {color, container} = useTheme().tones[tone];
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({pressed}) => [
        styles.tile,
        isSelected && {borderColor: color, backgroundColor: container},
        pressed && styles.pressed,
      ]}>
      <Icon size={22} color={color} />
      <AppText
        variant="label"
        tone={isSelected ? tone : undefined}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    pressed: {opacity: 0.7},
  });
