import type {LucideIcon} from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {Tone} from '../../shared/theme/theme';
import type {PlanStatus} from './describePlan';

export const PLAN_STYLES: Record<PlanStatus, {icon: LucideIcon; tone: Tone}> = {
  basic: {icon: Sparkles, tone: 'primary'},
  trial: {icon: CalendarClock, tone: 'safe'},
  trialEnded: {icon: CalendarX, tone: 'neutral'},
  pro: {icon: BadgeCheck, tone: 'safe'},
  proEnded: {icon: CalendarX, tone: 'neutral'},
  pending: {icon: Hourglass, tone: 'primary'},
  provisional: {icon: Hourglass, tone: 'review'},
  overdue: {icon: Hourglass, tone: 'review'},
  rejected: {icon: CircleAlert, tone: 'suspicious'},
};
