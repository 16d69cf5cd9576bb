import {getAddressKind} from './getAddressKind';

/** Whether an SMS can be sent to `address`. */
export function canReplyTo(address: string | null): boolean {
  const kind = getAddressKind(address);
  return kind === 'phone' || kind === 'shortCode';
}
