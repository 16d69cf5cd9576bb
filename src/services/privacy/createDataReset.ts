import {Mutex} from 'async-mutex';
import {expediteDeletions} from '../../database/cleanupRepository';
import {clearCaches} from '../../domain/memoize';
import {TASK_NAMES} from '../../native/taskNames';
import type {ClipboardService} from '../clipboard/createClipboardService';
import type {DiagnosticsService} from '../diagnostics/createDiagnosticsService';
import type {ServiceContext} from '../serviceContext';
import type {StoreWriter} from '../sync/createStoreWriter';
import type {SyncService} from '../sync/createSyncService';
import type {ExportService} from './createExportService';

export type DataReset = ReturnType<typeof createDataReset>;

interface DataResetDependencies {
  clipboard: ClipboardService;
  diagnostics: DiagnosticsService;
  exports: ExportService;
  storeWriter: StoreWriter;
  sync: SyncService;
}

/** Stored from the first step of a wipe to its last, so that the next process can finish it. */
const WIPE_MARKER_KEY = 'pendingWipe';

/** `processDeliveries` is not cancelled: it retries texts that the system store does not have yet. */
const CANCELLED_TASK_NAMES = Object.values(TASK_NAMES).filter(
  name => name !== TASK_NAMES.processDeliveries,
);

/**
 * Deletes local data. Callers stop the event listeners first, and headless tasks wait in
 * `finishPendingWipe`, so nothing writes meanwhile. No method may run inside `work`, which it aborts.
 */
export function createDataReset(
  {clock, database, files, settings, sms, storage, work}: ServiceContext,
  {clipboard, diagnostics, exports, storeWriter, sync}: DataResetDependencies,
) {
  const mutex = new Mutex();
  /** Null until the marker has been read. */
  let isWipePending: boolean | null = null;

  async function deleteDatabase(): Promise<void> {
    await exports.deleteExports();
    // Pending writes reach the system store first, but a damaged database must stay deletable.
    await work.run('expediteDeletions', () => expediteDeletions(database));
    await work.run('flushWrites', storeWriter.flushWrites);
    // Notifications hold message ids, which a new database assigns again.
    await sms.cancelAllNotifications();
    await database.deleteFiles();
    sync.reset();
  }

  /** Every step is idempotent. The account's storage keys are not touched. */
  async function wipeData(): Promise<void> {
    isWipePending = true;
    await Promise.all([
      work.abort(),
      // A full disk may refuse the marker, and must not prevent the wipe.
      work.run('saveWipeMarker', () => storage.setItem(WIPE_MARKER_KEY, '1')),
    ]);
    await deleteDatabase();
    await files.clearCache();
    await clipboard.reset();
    clearCaches();
    await diagnostics.reset();
    for (const taskName of CANCELLED_TASK_NAMES) {
      await sms.cancelTask(taskName);
    }
    // Settings go last, so that even without a marker Onboarding appears only after a complete wipe.
    await settings.reset();
    await storage.removeItem(WIPE_MARKER_KEY);
    isWipePending = false;
  }

  return {
    deleteAllData: () => mutex.runExclusive(wipeData),

    /** Waits for a running reset, and repeats a wipe that failed or was interrupted. */
    finishPendingWipe: () =>
      mutex.runExclusive(async () => {
        isWipePending ??= (await storage.getItem(WIPE_MARKER_KEY)) !== null;
        if (isWipePending) {
          await wipeData();
        }
      }),

    isWipePending: () => isWipePending === true,

    /** Keeps the settings, so the next sync imports the system store again. */
    resetDatabase: () =>
      mutex.runExclusive(async () => {
        await work.abort();
        // The overrides that exempt older codes from automatic deletion are lost, so the cutoff moves first.
        if (settings.store.getState().deleteCodesSince !== null) {
          await settings.update({deleteCodesSince: clock.now()});
        }
        await deleteDatabase();
      }),
  };
}
