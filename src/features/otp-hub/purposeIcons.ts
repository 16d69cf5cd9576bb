import type {LucideIcon} from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import Package from 'lucide-react-native/icons/package';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {OtpPurpose} from '../../domain/verdict';

export const PURPOSE_ICONS: Record<OtpPurpose, LucideIcon> = {
  login: LogIn,
  payment: CreditCard,
  account_change: UserCog,
  signup: UserPlus,
  delivery: Package,
  unknown: KeyRound,
};
