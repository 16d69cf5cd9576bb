import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {Tone} from '../theme/theme';

/** The default icon of a banner or toast. */
export const TONE_ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  neutral: Info,
  otp: KeyRound,
  safe: CircleCheck,
  review: Info,
  suspicious: CircleAlert,
};
