import {createStore} from 'zustand/vanilla';
import {getStorageFault, type StorageFault} from '../../database/storageFault';
import type {Unsubscribe} from '../../native/adapters';
import {canUseSystemStore} from '../device/createDeviceService';
import type {ServiceContext} from '../serviceContext';
import type {SyncService} from '../sync/createSyncService';
import type {BackendSync} from './createBackendSync';

export type StartupService = ReturnType<typeof createStartupService>;

export type StartupState =
  | {status: 'loading' | 'ready'}
  | {status: 'failed'; fault: StorageFault | null};

/** Loads what the first screen needs, then keeps the database in step while the UI runs. */
export function createStartupService(
  {device, lifecycle, logger, settings, sms, work}: ServiceContext,
  sync: SyncService,
  backendSync: BackendSync,
) {
  const store = createStore<StartupState>(() => ({status: 'loading'}));
  let subscriptions: Unsubscribe[] = [];

  function startSync(): void {
    work.start('syncMessages', sync.syncMessages);
  }

  function stop(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  }

  function subscribeToChanges(): Unsubscribe[] {
    const storeChanges = sms.onStoreChange(sync.handleStoreChange);
    const contactChanges = sms.onContactsChange(() =>
      work.start('syncContacts', sync.syncContacts),
    );
    return [
      () => storeChanges.remove(),
      () => contactChanges.remove(),
      lifecycle.onChange(isForeground => {
        if (isForeground) {
          work.start('refreshDevice', device.refresh);
          startSync();
        }
      }),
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

  return {
    store,
    stop,

    /** Reports failure through `store`, and may be called again to retry. */
    async start(): Promise<void> {
      const signal = work.getSignal();
      try {
        await Promise.all([
          settings.load(),
          device.refresh(),
          sync.loadImportProgress(),
          backendSync.load(),
        ]);
      } catch (error) {
        logger.logError('startApp', error);
        store.setState({status: 'failed', fault: getStorageFault(error)}, true);
        return;
      }
      if (signal.aborted) {
        return;
      }
      stop();
      subscriptions = [...subscribeToChanges(), ...backendSync.start()];
      store.setState({status: 'ready'}, true);
      startSync();
    },
  };
}
