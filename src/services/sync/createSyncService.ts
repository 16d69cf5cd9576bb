import {createStore} from 'zustand/vanilla';
import {purgeMessages} from '../../database/deletionRepository';
import {countMessages} from '../../database/messageRepository';
import {
  isImportComplete,
  markImportComplete,
} from '../../database/importStateRepository';
import type {StoreChange} from '../../native/NativeTextwardSms';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
import type {ContactService} from '../contacts/createContactService';
import {canUseSystemStore} from '../device/createDeviceService';
import type {DeliveryService} from '../messaging/createDeliveryService';
import type {SendService} from '../messaging/createSendService';
import type {ServiceContext} from '../serviceContext';
import type {Ingestion} from './createIngestion';
import type {StoreWriter} from './createStoreWriter';
import {MAX_DATE, STORE_TABLES} from './readHeaderBatch';
import {reclassifyMessages} from './reclassifyMessages';
import {scanSystemStore} from './scanSystemStore';

export type SyncService = ReturnType<typeof createSyncService>;

export interface ImportProgress {
  /** `pending` until the first import starts, as it is without the role. */
  status: 'pending' | 'running' | 'failed' | 'complete';
  importedCount: number;
  totalCount: number;
}

interface SyncDependencies {
  contacts: ContactService;
  deliveries: DeliveryService;
  ingestion: Ingestion;
  sending: SendService;
  storeWriter: StoreWriter;
}

type BatchListener = (insertedCount: number) => void;

const NEWEST_BATCH_SIZE = 50;
const MAX_TARGETED_CHANGES = 50;

/** Keeps the database equal to the system store. The first complete scan is the import. */
export function createSyncService(
  context: ServiceContext,
  {contacts, deliveries, ingestion, sending, storeWriter}: SyncDependencies,
) {
  const {database, device, settings, sms, storeMutex, work} = context;
  const importStore = createStore<ImportProgress>(() => ({
    status: 'pending',
    importedCount: 0,
    totalCount: 0,
  }));
  let storeChanges: StoreChange[] = [];

  async function canSync(): Promise<boolean> {
    await settings.load();
    const deviceState = await device.refresh();
    return (
      settings.store.getState().isOnboarded && canUseSystemStore(deviceState)
    );
  }

  /** Resolves to the local rows that the system store lacks, or to null when the scan was incomplete. */
  async function findOrphans(signal: AbortSignal, onBatch: BatchListener) {
    const orphans = await scanSystemStore(ingestion, signal, onBatch);
    // Without the role the provider hides rows, which must not read as deletions.
    return orphans !== null && (await canSync()) ? orphans : null;
  }

  /**
   * Resolves to whether the scan was complete. A message is removed only when a second
   * scan misses it too, because a restore may have refilled the store during the first.
   */
  async function reconcileMessages(onBatch: BatchListener): Promise<boolean> {
    const signal = work.getSignal();
    await deliveries.retryUnstoredTexts();
    const firstOrphans = await findOrphans(signal, onBatch);
    if (firstOrphans === null) {
      return false;
    }
    if (firstOrphans.length === 0) {
      return true;
    }
    const hasUnstoredTexts = await deliveries.retryUnstoredTexts();
    const candidateIds = new Set(
      firstOrphans
        .filter(({systemId}) => systemId !== null || !hasUnstoredTexts)
        .map(orphan => orphan.id),
    );
    const secondOrphans = await findOrphans(signal, onBatch);
    if (secondOrphans === null) {
      return false;
    }
    const removed = secondOrphans.filter(({id}) => candidateIds.has(id));
    await storeMutex.runExclusive(() =>
      purgeMessages(database, {
        messageIds: removed.map(orphan => orphan.id),
        threadIds: removed.map(orphan => orphan.threadId),
      }),
    );
    return true;
  }

  async function importMessages(): Promise<void> {
    let isComplete = false;
    try {
      importStore.setState({status: 'running'});
      importStore.setState({
        importedCount: await countMessages(database),
        totalCount: await sms.countMessages(),
      });
      // Contacts come first, because verdicts depend on them.
      await work.run('refreshContacts', refreshContacts);
      const isScanComplete = await reconcileMessages(insertedCount =>
        importStore.setState(({importedCount, totalCount}) => ({
          importedCount: Math.min(importedCount + insertedCount, totalCount),
        })),
      );
      if (isScanComplete) {
        await markImportComplete(database);
        isComplete = true;
      }
    } finally {
      importStore.setState({status: isComplete ? 'complete' : 'failed'});
    }
  }

  const refreshContacts = createCoalescedTask(async () => {
    if (settings.store.getState().isOnboarded) {
      await contacts.refreshContacts();
    }
  });

  async function importOrReconcile(): Promise<void> {
    if (!(await canSync())) {
      return;
    }
    if (await isImportComplete(database)) {
      await reconcileMessages(() => undefined);
    } else {
      await importMessages();
    }
    await storeWriter.flushWrites();
  }

  const scanMessages = createCoalescedTask(async () => {
    try {
      await importOrReconcile();
    } catch (error) {
      if (importStore.getState().status === 'pending') {
        importStore.setState({status: 'failed'});
      }
      throw error;
    }
  });

  async function syncContacts(): Promise<void> {
    await work.run('refreshContacts', refreshContacts);
    await reclassifyMessages(context);
  }

  /** Shows what arrived while the app was away without waiting for a scan. */
  async function syncNewestMessages(): Promise<void> {
    if (!(await canSync()) || importStore.getState().status === 'pending') {
      return;
    }
    for (const table of STORE_TABLES) {
      await ingestion.ingestBatch(table, MAX_DATE, NEWEST_BATCH_SIZE);
    }
  }

  /** Resolves to false when `change` names no existing row, so that only a scan can explain it. */
  async function ingestChangedRow({table, id}: StoreChange): Promise<boolean> {
    const [content] = id === null ? [] : await sms.readContents(table, [id]);
    if (content) {
      await ingestion.ingestDate(table, content.date);
    }
    return content !== undefined;
  }

  const ingestStoreChanges = createCoalescedTask(async () => {
    const changes = storeChanges;
    storeChanges = [];
    if (!(await canSync())) {
      return;
    }
    let needsScan = changes.length > MAX_TARGETED_CHANGES;
    for (const change of changes.slice(-MAX_TARGETED_CHANGES)) {
      needsScan = !(await ingestChangedRow(change)) || needsScan;
    }
    if (needsScan) {
      await syncNewestMessages();
      work.start('scanMessages', scanMessages);
    }
  });

  return {
    importStore,
    syncContacts,

    /** Forgets all that is held in memory about the messages, once the database has been deleted. */
    reset(): void {
      importStore.setState(importStore.getInitialState());
      storeChanges = [];
      ingestion.clearAddressCache();
    },

    async loadImportProgress(): Promise<void> {
      if (await isImportComplete(database)) {
        importStore.setState({status: 'complete'});
      }
    },

    /** Runs every step even when an earlier one fails. Failures are logged; the result never rejects. */
    async syncMessages(): Promise<void> {
      await work.run('processDeliveries', deliveries.processDeliveries);
      await work.run('syncNewestMessages', syncNewestMessages);
      await work.run('flushWrites', storeWriter.flushWrites);
      await work.run('failInterruptedSends', sending.failInterruptedSends);
      await work.run('scanMessages', scanMessages);
      await work.run('syncContacts', syncContacts);
    },

    handleStoreChange(change: StoreChange): void {
      storeChanges.push(change);
      work.start('ingestStoreChanges', ingestStoreChanges);
    },
  };
}
