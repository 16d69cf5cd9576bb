import {isSameDay} from 'date-fns/isSameDay';
import type {Message} from '../../domain/message';

const MAX_GROUP_GAP_MS = 10 * 60_000;

export interface MessageRowData {
  message: Message;
  startsDay: boolean;
  joinsPrevious: boolean;
  joinsNext: boolean;
}

/** A group shares one chip or status and one SIM label, so only safe or sent messages can form one. */
function haveSameFooter(first: Message, second: Message): boolean {
  if (
    first.direction !== second.direction ||
    first.subscriptionId !== second.subscriptionId
  ) {
    return false;
  }
  return first.direction === 'in'
    ? first.address === second.address &&
        first.displayedCategory === 'safe' &&
        second.displayedCategory === 'safe'
    : first.status === 'sent' &&
        second.status === 'sent' &&
        first.isDelivered === second.isDelivered;
}

function areJoined(earlier?: Message, later?: Message): boolean {
  return (
    earlier !== undefined &&
    later !== undefined &&
    later.timestamp - earlier.timestamp <= MAX_GROUP_GAP_MS &&
    haveSameFooter(earlier, later) &&
    isSameDay(earlier.timestamp, later.timestamp)
  );
}

/** `messages` must be ordered oldest first. */
export function buildMessageRows(messages: Message[]): MessageRowData[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      startsDay: !previous || !isSameDay(previous.timestamp, message.timestamp),
      joinsPrevious: areJoined(previous, message),
      joinsNext: areJoined(message, messages[index + 1]),
    };
  });
}
