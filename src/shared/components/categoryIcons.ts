import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {Category} from '../../domain/verdict';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  otp: KeyRound,
  suspicious: ShieldAlert,
  review: Eye,
  safe: ShieldCheck,
};
