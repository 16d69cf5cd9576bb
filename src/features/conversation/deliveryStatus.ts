import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {Message} from '../../domain/message';

type DeliveryStatus = 'sending' | 'sent' | 'delivered' | 'failed';

export const DELIVERY_ICONS: Record<DeliveryStatus, LucideIcon> = {
  sending: Clock,
  sent: Check,
  delivered: CheckCheck,
  failed: CircleAlert,
};

/** `message` must be outgoing. */
export function getDeliveryStatus(message: Message): DeliveryStatus {
  if (message.status === 'sending' || message.status === 'failed') {
    return message.status;
  }
  return message.isDelivered ? 'delivered' : 'sent';
}
