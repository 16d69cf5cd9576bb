import {saveSystemBlockList} from '../../database/blockRepository';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import type {ServiceContext} from '../serviceContext';

/** Mirrors Android's block list, which other apps edit without notice. */
export function refreshBlockedNumbers({
  database,
  device,
  sms,
  storeMutex,
}: ServiceContext): Promise<void> {
  return storeMutex.runExclusive(async () => {
    const {isRoleHeld, regionCode} = await device.refresh();
    // Without the role the list reads as empty, which must not count as unblocking.
    if (isRoleHeld) {
      const numbers = await sms.readBlockedNumbers();
      await saveSystemBlockList(
        database,
        numbers
          .map(number => normalizeAddress(number, regionCode))
          .filter(threadId => threadId !== ''),
      );
    }
  });
}
