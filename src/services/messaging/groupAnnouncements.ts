import type {Message} from '../../domain/message';
import {getChannel} from '../notifications/buildNotification';

/** A journal entry with the visible messages that match it. */
export interface IngestedDelivery {
  deliveryId: string;
  messages: Message[];
}

/** The notifications to post for one thread, and the deliveries that they account for. */
export interface Announcement {
  deliveryIds: string[];
  messages: Message[];
  /** The last unread message of each channel. A post of an earlier one would be replaced at once. */
  shownMessages: Message[];
}

function listShownMessages(messages: Message[]): Message[] {
  const unreadMessages = messages.filter(message => !message.read);
  const byChannel = new Map(
    unreadMessages.map(message => [
      `${getChannel(message)} ${message.threadId}`,
      message,
    ]),
  );
  return [...byChannel.values()];
}

/** Groups `deliveries`, which are oldest first, by thread. */
export function groupAnnouncements(
  deliveries: IngestedDelivery[],
): Announcement[] {
  const groups = new Map<string | undefined, IngestedDelivery[]>();
  for (const delivery of deliveries) {
    const threadId = delivery.messages[0]?.threadId;
    groups.set(threadId, [...(groups.get(threadId) ?? []), delivery]);
  }
  return [...groups.values()].map(group => {
    const messages = group.flatMap(delivery => delivery.messages);
    return {
      deliveryIds: group.map(delivery => delivery.deliveryId),
      messages,
      shownMessages: listShownMessages(messages),
    };
  });
}
