import {Mutex} from 'async-mutex';
import {createDatabase} from '../database/createDatabase';
import type {Adapters} from '../native/adapters';
import {createClipboardService} from './clipboard/createClipboardService';
import {createWorkScope} from './concurrency/createWorkScope';
import {createContactService} from './contacts/createContactService';
import {createDeviceService} from './device/createDeviceService';
import {createDeletionService} from './messaging/createDeletionService';
import {createDeliveryService} from './messaging/createDeliveryService';
import {createMessageService} from './messaging/createMessageService';
import {createSearchService} from './messaging/createSearchService';
import {createSendService} from './messaging/createSendService';
import {createThreadService} from './messaging/createThreadService';
import {createNotificationService} from './notifications/createNotificationService';
import type {ServiceContext} from './serviceContext';
import {createSettingsService} from './settings/createSettingsService';
import {createStartupService} from './startup/createStartupService';
import {createIngestion} from './sync/createIngestion';
import {createStoreWriter} from './sync/createStoreWriter';
import {createSyncService} from './sync/createSyncService';

export type Services = ReturnType<typeof createServices>;

/** Wires the use cases to `adapters`. Does no I/O, so it is cheap on a headless start. */
export function createServices(adapters: Adapters) {
  const context: ServiceContext = {
    ...adapters,
    database: createDatabase(adapters.sql),
    work: createWorkScope(adapters.clock, adapters.logger),
    storeMutex: new Mutex(),
    settings: createSettingsService(adapters.storage),
    device: createDeviceService(adapters.sms),
  };
  const {clock, database, device, lifecycle, logger, settings, sms, work} =
    context;

  const contacts = createContactService(context);
  const notifications = createNotificationService(context);
  const ingestion = createIngestion(context);
  const storeWriter = createStoreWriter(context);
  const sending = createSendService(context, ingestion);
  const deliveries = createDeliveryService(context, {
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
  const startup = createStartupService(context, sync);

  return {
    clock,
    lifecycle,
    logger,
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
    search: createSearchService(context),
    clipboard: createClipboardService(context),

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
