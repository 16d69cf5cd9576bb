import {Mutex} from 'async-mutex';
import {createDatabase} from '../database/createDatabase';
import type {Adapters} from '../native/adapters';
import {createBackendClient} from './backend/createBackendClient';
import {createBlockService} from './blocking/createBlockService';
import {createClipboardService} from './clipboard/createClipboardService';
import {createCloudService} from './cloud/createCloudService';
import {createWorkScope} from './concurrency/createWorkScope';
import {createContactService} from './contacts/createContactService';
import {createDeviceService} from './device/createDeviceService';
import {createDiagnosticsService} from './diagnostics/createDiagnosticsService';
import {createDraftService} from './drafts/createDraftService';
import {createEntitlementService} from './entitlements/createEntitlementService';
import {createPurchaseService} from './entitlements/createPurchaseService';
import {createTrialOfferService} from './entitlements/createTrialOfferService';
import {createDeletionService} from './messaging/createDeletionService';
import {createDeliveryService} from './messaging/createDeliveryService';
import {createMessageService} from './messaging/createMessageService';
import {createSearchService} from './messaging/createSearchService';
import {createSendService} from './messaging/createSendService';
import {createThreadService} from './messaging/createThreadService';
import {createNotificationService} from './notifications/createNotificationService';
import {createCodeCleanup} from './privacy/createCodeCleanup';
import {createDataReset} from './privacy/createDataReset';
import {createExportService} from './privacy/createExportService';
import {createReportService} from './reports/createReportService';
import type {ServiceContext} from './serviceContext';
import {createSettingsService} from './settings/createSettingsService';
import {createBackendSync} from './startup/createBackendSync';
import {createStartupService} from './startup/createStartupService';
import {createStorageMonitor} from './startup/createStorageMonitor';
import {createIngestion} from './sync/createIngestion';
import {createStoreWriter} from './sync/createStoreWriter';
import {createSyncService} from './sync/createSyncService';

export type Services = ReturnType<typeof createServices>;

/** Wires the use cases to `adapters`. Does no I/O, so it is cheap on a headless start. */
export function createServices(adapters: Adapters) {
  const storageMonitor = createStorageMonitor(adapters);
  const {sql, storage} = storageMonitor.adapters;
  const context: ServiceContext = {
    ...adapters,
    sql,
    storage,
    database: createDatabase(sql),
    work: createWorkScope(adapters.clock, adapters.logger),
    storeMutex: new Mutex(),
    settings: createSettingsService(storage),
    device: createDeviceService(adapters.sms),
  };
  const {clock, database, device, lifecycle, logger, settings, sms, work} =
    context;

  const contacts = createContactService(context);
  const notifications = createNotificationService(context);
  const client = createBackendClient(context);
  const entitlements = createEntitlementService(context, client);
  const purchases = createPurchaseService(context, client, entitlements);
  const cloud = createCloudService(context, {
    client,
    entitlements,
    notifications,
  });
  const reports = createReportService(context, client);
  const diagnostics = createDiagnosticsService(context, client, entitlements);
  const ingestion = createIngestion(context);
  const storeWriter = createStoreWriter(context);
  const sending = createSendService(context, ingestion);
  const deliveries = createDeliveryService(context, {
    cloud,
    contacts,
    ingestion,
    notifications,
  });
  const sync = createSyncService(context, {
    contacts,
    deliveries,
    ingestion,
    sending,
    storeWriter,
  });
  const clipboard = createClipboardService(context);
  const exports = createExportService(context);
  const codeCleanup = createCodeCleanup(context, contacts, storeWriter);
  const dataReset = createDataReset(context, {
    clipboard,
    diagnostics,
    exports,
    storeWriter,
    sync,
  });
  const startup = createStartupService(context, {
    backendSync: createBackendSync(context, {
      cloud,
      diagnostics,
      entitlements,
      purchases,
      reports,
    }),
    codeCleanup,
    dataReset,
    exports,
    storageMonitor,
    sync,
  });

  return {
    clock,
    lifecycle,
    logger,
    network: adapters.network,
    work,
    settings,
    device,
    startup,
    sync,
    contacts,
    notifications,
    deliveries,
    sending,
    threads: createThreadService(context, notifications, storeWriter),
    messages: createMessageService(context),
    deletion: createDeletionService(context, notifications, storeWriter),
    blocking: createBlockService(context, notifications),
    drafts: createDraftService(context),
    search: createSearchService(context),
    clipboard,
    exports,
    codeCleanup,
    storageMonitor,
    finishPendingWipe: dataReset.finishPendingWipe,
    backend: client,
    entitlements,
    purchases,
    trialOffer: createTrialOfferService(context, entitlements),
    cloud,
    reports,
    diagnostics,

    showSystemToast: (text: string) => sms.showToast(text),

    /** Calls `listener` after every database write, so that screens can query again. */
    onDataChange: (listener: () => void) => database.onChange(listener),

    /** Stops listeners, timers and running work, and closes the database. */
    async dispose(): Promise<void> {
      startup.stop();
      await work.abort();
      await database.close();
    },
  };
}
