import type {Unsubscribe} from '../../native/adapters';
import {canUseSystemStore} from '../device/createDeviceService';
import type {ServiceContext} from '../serviceContext';
import type {SyncService} from '../sync/createSyncService';

/** Starts a sync whenever the system store, the contacts or the access to them change. */
export function subscribeToSyncTriggers(
  {device, settings, sms, work}: ServiceContext,
  sync: SyncService,
): Unsubscribe[] {
  const startSync = () => work.start('syncMessages', sync.syncMessages);
  const storeChanges = sms.onStoreChange(sync.handleStoreChange);
  const contactChanges = sms.onContactsChange(() =>
    work.start('syncContacts', sync.syncContacts),
  );
  return [
    () => storeChanges.remove(),
    () => contactChanges.remove(),
    device.store.subscribe((state, previous) => {
      if (
        (canUseSystemStore(state) && !canUseSystemStore(previous)) ||
        state.hasContactsPermission !== previous.hasContactsPermission
      ) {
        startSync();
      }
    }),
    settings.store.subscribe((state, previous) => {
      if (state.isOnboarded && !previous.isOnboarded) {
        startSync();
      }
    }),
  ];
}
