import type {LucideIcon} from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import {Image, StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {radii} from '../theme/tokens';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

/** Red is left out: it always means a warning. */
const AVATAR_TONES = ['primary', 'safe', 'review'] as const;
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

function getStableTone(name: string): Tone {
  let checksum = 0;
  for (let index = 0; index < name.length; index++) {
    checksum += name.charCodeAt(index);
  }
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({
  name,
  photoUri,
  icon,
  tone = getStableTone(name),
  size = 48,
}: AvatarProps) {
  const {tones} = useTheme();
  const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();

  // The photo covers the initial, which stays visible if the photo fails to load.
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: tones[tone].container},
      ]}>
      {icon || !initial ? (
        <IconTile icon={icon ?? User} tone={tone} size={size} shape="circle" />
      ) : (
        <AppText
          variant="title"
          tone={tone}
          allowFontScaling={false}
          style={{fontSize: size * INITIAL_TO_AVATAR_RATIO, lineHeight: size}}>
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
