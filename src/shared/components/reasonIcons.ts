import type {LucideIcon} from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import GlobeLock from 'lucide-react-native/icons/globe-lock';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Receipt from 'lucide-react-native/icons/receipt';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import Voicemail from 'lucide-react-native/icons/voicemail';
import type {ReasonCode} from '../../domain/risk/reasonCodes';

export const REASON_ICONS: Record<ReasonCode, LucideIcon> = {
  shortened_link: Unlink,
  ip_link: Globe,
  lookalike_link: Copy,
  brand_mismatch: BadgeX,
  risky_domain: GlobeLock,
  app_download: Download,
  disguised_link: EyeOff,
  chat_link: MessageCircle,
  unknown_sender_link: UserX,
  email_sender_link: AtSign,
  lookalike_sender: VenetianMask,
  disguised_text: SpellCheck,
  urgency: Clock,
  payment_request: CreditCard,
  code_request: KeyRound,
  details_request: IdCard,
  account_pretext: Lock,
  activity_pretext: ShieldAlert,
  billing_pretext: Receipt,
  parcel_pretext: Package,
  toll_pretext: Car,
  tax_pretext: Landmark,
  prize_pretext: Gift,
  job_pretext: Briefcase,
  money_pretext: Banknote,
  new_number_pretext: Smartphone,
  message_pretext: Voicemail,
  callback_request: PhoneCall,
  scam_wording: ScanText,
  service_wording: BadgeCheck,
};
