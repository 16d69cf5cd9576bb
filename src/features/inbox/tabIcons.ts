import type {LucideIcon} from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import type {InboxTab} from '../../domain/thread';
import {CATEGORY_ICONS} from '../../shared/components/categoryIcons';

export const TAB_ICONS: Record<InboxTab, LucideIcon> = {
  all: Inbox,
  ...CATEGORY_ICONS,
};
