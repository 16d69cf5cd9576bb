import {createStore} from 'zustand/vanilla';
import {getStorageFault, type StorageFault} from '../../database/storageFault';
import type {Unsubscribe} from '../../native/adapters';
import type {CodeCleanup} from '../privacy/createCodeCleanup';
import type {DataReset} from '../privacy/createDataReset';
import type {ExportService} from '../privacy/createExportService';
import type {ServiceContext} from '../serviceContext';
import type {SyncService} from '../sync/createSyncService';
import type {BackendSync} from './createBackendSync';
import type {StorageMonitor} from './createStorageMonitor';
import {subscribeToSyncTriggers} from './subscribeToSyncTriggers';

export type StartupFault =
  | StorageFault
  | 'newerSettings'
  | 'unreadableSettings'
  | 'incompleteWipe'
  | 'unknown';

type StartupState =
  | {status: 'loading' | 'wiping' | 'ready'}
  | {status: 'failed'; fault: StartupFault};

interface StartupDependencies {
  backendSync: BackendSync;
  codeCleanup: CodeCleanup;
  dataReset: DataReset;
  exports: ExportService;
  storageMonitor: StorageMonitor;
  sync: SyncService;
}

/** Loads what the first screen needs, then keeps the database synchronized while the UI runs. */
export function createStartupService(
  context: ServiceContext,
  {
    backendSync,
    codeCleanup,
    dataReset,
    exports,
    storageMonitor,
    sync,
  }: StartupDependencies,
) {
  const {device, lifecycle, logger, settings, work} = context;
  const store = createStore<StartupState>(() => ({status: 'loading'}));
  let subscriptions: Unsubscribe[] = [];
  /** Lets a `start` in flight detect that `stop` was called. */
  let stopCount = 0;

  function stop(): void {
    stopCount += 1;
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  }

  function resumeWork(): void {
    storageMonitor.clearFault();
    work.start('syncMessages', sync.syncMessages);
    work.start('deleteExpiredCodes', codeCleanup.deleteExpiredCodes);
  }

  function handleLifecycleChange(isForeground: boolean): void {
    if (isForeground) {
      work.start('refreshDevice', device.refresh);
      resumeWork();
    }
  }

  function getFault(error: unknown): StartupFault {
    return dataReset.isWipePending()
      ? 'incompleteWipe'
      : (getStorageFault(error) ?? 'unknown');
  }

  function getSettingsFault(error: unknown): StartupFault {
    const fault = getStorageFault(error);
    if (fault === 'newerVersion') {
      return 'newerSettings';
    }
    return fault === 'diskFull' ? fault : 'unreadableSettings';
  }

  /** Resolves to whether `step` succeeded. A failure is logged and reported through `store`. */
  async function runStep(
    step: () => Promise<unknown>,
    classifyError = getFault,
  ): Promise<boolean> {
    try {
      await step();
      return true;
    } catch (error) {
      logger.logError('startApp', error);
      store.setState({status: 'failed', fault: classifyError(error)}, true);
      return false;
    }
  }

  async function start(): Promise<void> {
    const initialStopCount = stopCount;
    const isStopped = () => stopCount !== initialStopCount;
    const isLoaded =
      (await runStep(dataReset.finishPendingWipe)) &&
      (await runStep(settings.load, getSettingsFault)) &&
      !isStopped() &&
      (await runStep(() =>
        Promise.all([
          device.refresh(),
          sync.loadImportProgress(),
          backendSync.load(),
        ]),
      ));
    if (!isLoaded || isStopped()) {
      return;
    }
    stop();
    subscriptions = [
      lifecycle.onChange(handleLifecycleChange),
      ...subscribeToSyncTriggers(context, sync),
      ...backendSync.start(),
    ];
    resumeWork();
    work.start('deleteExports', exports.deleteExports);
    store.setState({status: 'ready'}, true);
  }

  /** Leaving `ready` unmounts every screen, which discards the query cache. Resolves to whether `reset` succeeded. */
  async function restartAfter(
    reset: () => Promise<void>,
    status: 'loading' | 'wiping' = 'loading',
  ): Promise<boolean> {
    stop();
    store.setState({status}, true);
    const isReset = await runStep(reset);
    if (isReset) {
      await start();
    }
    return isReset;
  }

  return {
    store,
    stop,
    /** Reports failure through `store`, and may be called again to retry. */
    start,
    /** Retries the background work, as a return to the foreground does. */
    resumeWork,
    deleteAllData: () => restartAfter(dataReset.deleteAllData, 'wiping'),
    rebuildDatabase: () => restartAfter(dataReset.resetDatabase),
    resetSettings: () => restartAfter(settings.reset),
  };
}
