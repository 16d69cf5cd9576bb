import type {LucideIcon} from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type {ReasonCode} from '../../domain/risk/reasonCodes';

export const REASON_ICONS: Record<ReasonCode, LucideIcon> = {
  shortened_link: Unlink,
  ip_link: Globe,
  urgency: Clock,
  payment_request: CreditCard,
  lookalike_sender: VenetianMask,
  code_request: KeyRound,
};
