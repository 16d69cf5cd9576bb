import type {LucideIcon} from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type {Thread} from '../../domain/thread';

export const THREAD_ACTION_ICONS = {
  pin: Pin,
  unpin: PinOff,
  mute: BellOff,
  unmute: Bell,
  markRead: MailOpen,
  markUnread: Mail,
  archive: Archive,
  unarchive: ArchiveRestore,
  delete: Trash,
} satisfies Record<string, LucideIcon>;

export type ThreadAction = keyof typeof THREAD_ACTION_ICONS;

/** Returns null when no thread has a received text, since only such a text can be unread. */
function getReadAction(threads: Thread[]) {
  if (threads.some(thread => thread.unreadCount > 0)) {
    return 'markRead';
  }
  return threads.some(thread => thread.lastIncomingCategory !== null)
    ? 'markUnread'
    : null;
}

/** Returns the direction of each toggle. A mixed selection is pinned, muted, marked read or archived. */
export function getToggleActions(threads: Thread[]) {
  return {
    pin: threads.every(thread => thread.isPinned) ? 'unpin' : 'pin',
    mute: threads.every(thread => thread.isMuted) ? 'unmute' : 'mute',
    read: getReadAction(threads),
    archive: threads.every(thread => thread.archived) ? 'unarchive' : 'archive',
  } as const;
}
