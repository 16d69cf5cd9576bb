import type {LucideIcon} from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import {Image, StyleSheet, View} from 'react-native';
import type {Tint} from '../theme/palette';
import type {Theme, Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {radii} from '../theme/tokens';
import {AppText} from './AppText';

const ICON_TO_AVATAR_RATIO = 0.46;
const INITIAL_TO_AVATAR_RATIO = 0.38;

interface AvatarProps {
  /** Supplies the initial and selects the colour. A number or an empty name shows a person icon. */
  name: string;
  photoUri?: string | null;
  /** Replaces the initial. */
  icon?: LucideIcon;
  /** Replaces the colour derived from `name`. */
  tone?: Tone;
  size?: number;
}

function getStableTint({colors, tones}: Theme, name: string): Tint {
  let checksum = 0;
  for (let index = 0; index < name.length; index++) {
    checksum += name.charCodeAt(index);
  }
  return (
    colors.avatarTints[checksum % colors.avatarTints.length] ?? tones.primary
  );
}

export function Avatar({name, photoUri, icon, tone, size = 48}: AvatarProps) {
  const theme = useTheme();
  const {color, container} = tone
    ? theme.tones[tone]
    : getStableTint(theme, name);
  const Icon = icon ?? User;
  const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();

  // The photo covers the initial, which stays visible if the photo fails to load.
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: container},
      ]}>
      {icon || !initial ? (
        <Icon size={Math.round(size * ICON_TO_AVATAR_RATIO)} color={color} />
      ) : (
        <AppText
          variant="title"
          allowFontScaling={false}
          style={{
            color,
            fontSize: size * INITIAL_TO_AVATAR_RATIO,
            lineHeight: size,
          }}>
          {initial}
        </AppText>
      )}
      {photoUri ? (
        <Image source={{uri: photoUri}} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
