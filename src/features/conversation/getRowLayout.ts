import {isSameDay} from 'date-fns/isSameDay';
import type {Message} from '../../domain/message';

const MAX_GROUP_GAP_MS = 10 * 60_000;

interface RowLayout {
  startsDay: boolean;
  joinsPrevious: boolean;
  joinsNext: boolean;
}

/** A group shares one footer, so only safe or sent messages on the same SIM can form one. */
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

/** `previous` is the next older message and `next` the next newer one, when they are loaded. */
export function getRowLayout(
  previous: Message | undefined,
  message: Message,
  next: Message | undefined,
): RowLayout {
  return {
    startsDay: !previous || !isSameDay(previous.timestamp, message.timestamp),
    joinsPrevious: areJoined(previous, message),
    joinsNext: areJoined(message, next),
  };
}
