import {formatAddress} from '../../domain/address/formatAddress';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import type {Message} from '../../domain/message';
import type {Thread} from '../../domain/thread';
import {i18n} from '../i18n/i18n';

function getAddressName(normalizedAddress: string, regionCode: string): string {
  return normalizedAddress === ''
    ? i18n.t('common.unknownSender')
    : formatAddress(normalizedAddress, regionCode);
}

export function getThreadName(
  thread: Pick<Thread, 'id' | 'displayName'>,
  regionCode: string,
): string {
  return thread.displayName ?? getAddressName(thread.id, regionCode);
}

export function getSenderName(message: Message, regionCode: string): string {
  return (
    message.senderName ??
    getAddressName(normalizeAddress(message.address, regionCode), regionCode)
  );
}
