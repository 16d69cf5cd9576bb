import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {radii} from '../theme/tokens';

const ICON_TO_TILE_RATIO = 0.47;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
  /** Uses the tone's colour as the background. For a hero, where a tinted tile disappears. */
  isFilled?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'primary',
  size = 38,
  shape = 'square',
  isFilled = false,
}: IconTileProps) {
  const {colors, tones} = useTheme();
  const {color, container} = isFilled
    ? {color: colors.onPrimary, container: tones[tone].color}
    : tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        styles[shape],
        {width: size, height: size, backgroundColor: container},
      ]}>
      <Icon size={Math.round(size * ICON_TO_TILE_RATIO)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  square: {borderRadius: radii.md},
  circle: {borderRadius: radii.pill},
});
