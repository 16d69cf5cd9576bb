import {
  hasSentCode,
  listBlockedThreads,
  setBlockSource,
  type BlockSource,
} from '../../database/blockRepository';
import {isImportComplete} from '../../database/importStateRepository';
import {getThread} from '../../database/threadRepository';
import {canReplyTo} from '../../domain/address/canReplyTo';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import {hasSingleSender} from '../../domain/thread';
import {MessagingError} from '../messaging/MessagingError';
import type {NotificationService} from '../notifications/createNotificationService';
import type {ServiceContext} from '../serviceContext';

/** Android drops the texts of a number. A sender ID varies by carrier prefix, so the app blocks it. */
export function getBlockSource(threadId: string): BlockSource {
  return canReplyTo(threadId) ? 'system' : 'app';
}

export function createBlockService(
  {database, device, sms, storeMutex, work}: ServiceContext,
  notifications: NotificationService,
) {
  async function requireBlockListAccess(): Promise<void> {
    if (!(await device.refresh()).isRoleHeld) {
      throw new MessagingError('roleRequiredToBlock');
    }
  }

  /** Another app may have saved the address in any spelling, or in several. */
  async function removeFromSystemList(threadId: string): Promise<void> {
    const {regionCode} = device.store.getState();
    for (const number of await sms.readBlockedNumbers()) {
      if (normalizeAddress(number, regionCode) === threadId) {
        await sms.setNumberBlocked(number, false);
      }
    }
  }

  return {
    listBlockedThreads: () => listBlockedThreads(database),

    hasSentCode: (threadId: string) => hasSentCode(database, threadId),

    /** False for a sender of codes, whose name a scam may have forged, and while unimported history could hold one. */
    async shouldOfferBlock(threadId: string): Promise<boolean> {
      const thread = await getThread(database, threadId);
      return (
        thread !== null &&
        hasSingleSender(thread) &&
        !thread.isBlocked &&
        (await isImportComplete(database)) &&
        !(await hasSentCode(database, threadId))
      );
    },

    async blockSender(threadId: string): Promise<void> {
      const source = getBlockSource(threadId);
      await requireBlockListAccess();
      await storeMutex.runExclusive(async () => {
        if (source === 'system') {
          await sms.setNumberBlocked(threadId, true);
        }
        await setBlockSource(database, threadId, source);
      });
      await work.run('cancelNotifications', () =>
        notifications.cancelThreadNotifications([threadId]),
      );
    },

    async unblockSender(threadId: string): Promise<void> {
      await requireBlockListAccess();
      await storeMutex.runExclusive(async () => {
        await removeFromSystemList(threadId);
        await setBlockSource(database, threadId, null);
      });
    },
  };
}
