import type {Message} from './message';
import {CATEGORIES, type Category} from './verdict';

export const INBOX_TABS = ['all', ...CATEGORIES] as const;
export type InboxTab = (typeof INBOX_TABS)[number];

export type ThreadFolder = 'inbox' | 'archived' | 'blocked';

export interface Thread {
  /** The normalized address, or the joined normalized participants of a group. */
  id: string;
  /** The address of the newest message as received; empty when the sender is unknown. */
  address: string;
  /** The normalized members of a group thread; else empty. */
  participants: string[];
  displayName: string | null;
  contactId: string | null;
  photoUri: string | null;
  lastMessageId: string | null;
  /** The displayed category of the newest incoming message; null when there is none. */
  lastIncomingCategory: Category | null;
  unreadCount: number;
  archived: boolean;
  isPinned: boolean;
  isMuted: boolean;
  isBlocked: boolean;
  isTrusted: boolean;
  draft: string;
}

/** A list row: a thread with the message that represents it in that list. */
export interface ThreadSummary {
  thread: Thread;
  message: Message;
}

export interface Contact {
  contactId: string;
  name: string;
  photoUri: string | null;
  normalizedAddress: string;
}

/** False for a group and for the thread of unknown senders, neither of which can be blocked or trusted. */
export function hasSingleSender(thread: Thread): boolean {
  return thread.id !== '' && thread.participants.length === 0;
}
