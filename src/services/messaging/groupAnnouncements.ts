import type {Message} from '../../domain/message';
import {getChannel} from '../notifications/buildNotificationRequest';
import {groupBy} from './groupBy';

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
  const groups = groupBy(deliveries, ({messages}) => messages[0]?.threadId);
  return groups.map(group => {
    // Deliveries of one date and sender match the same messages.
    const messagesById = new Map(
      group
        .flatMap(delivery => delivery.messages)
        .map(message => [message.id, message]),
    );
    const messages = [...messagesById.values()];
    return {
      deliveryIds: group.map(delivery => delivery.deliveryId),
      messages,
      shownMessages: listShownMessages(messages),
    };
  });
}
