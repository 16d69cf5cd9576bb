import type {Adapters, Clock, DeviceContact} from '../../src/native/adapters';
import type {DeviceState, Spec} from '../../src/native/NativeTextwardSms';
import {createBlockList} from './blockList';
import {createClipboard} from './clipboard';
import {createContacts} from './contacts';
import {createDeliveryJournal, type JournalSnapshot} from './deliveryJournal';
import {createDevice} from './device';
import {createEmitter} from './emitter';
import {createFiles} from './files';
import {createLauncher} from './launcher';
import {createLinks} from './links';
import {createLogger} from './logger';
import type {StoreRow} from './messageTable';
import {createNativeEvent} from './nativeEvent';
import {createNotificationShade, type ShadeSnapshot} from './notificationShade';
import {createObservableFlag} from './observableFlag';
import {createReceiver} from './receiver';
import {createSender} from './sender';
import {createStorage} from './storage';
import {createStoreAccess} from './storeAccess';
import {createSystemStore} from './systemStore';
import {createTaskRunner, type TaskTable} from './taskRunner';
import {createTaskScheduler, type ScheduledTask} from './taskScheduler';

/** The state that outlives the app's process. It is serializable as JSON. */
export interface PhoneSnapshot {
  rows: StoreRow[];
  deviceState: DeviceState;
  contacts: DeviceContact[];
  blockedNumbers: string[];
  journal: JournalSnapshot;
  shade: ShadeSnapshot;
  scheduledTasks: ScheduledTask[];
  storageItems: Record<string, string>;
  clipboardText: string;
  isOnline: boolean;
  isDiskFull: boolean;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

interface FakePhoneOptions {
  clock: Clock;
  /** Omitted fields are those of a fresh install on an empty phone. */
  snapshot?: Partial<PhoneSnapshot>;
}

/** Creates every adapter except `sql`, `backend` and `billing`, and the controls that simulate the phone around the app. */
export function createFakePhone({clock, snapshot = {}}: FakePhoneOptions) {
  let revision = 0;
  const changes = createEmitter();
  const context = {
    clock,
    notifyChange() {
      revision += 1;
      changes.emit();
    },
  };

  const logger = createLogger(context);
  const links = createLinks(context);
  const diskFull = createObservableFlag(context, snapshot.isDiskFull ?? false);
  const files = createFiles(context, diskFull);
  const storage = createStorage(context, diskFull, snapshot.storageItems);
  const network = createObservableFlag(context, snapshot.isOnline ?? true);
  const foreground = createObservableFlag(context, true);
  const clipboard = createClipboard(
    context,
    foreground,
    snapshot.clipboardText,
  );
  const device = createDevice(context, snapshot.deviceState);
  const contacts = createContacts(context, device, snapshot.contacts);
  const blockList = createBlockList(context, device, snapshot.blockedNumbers);
  const store = createSystemStore(context, snapshot.rows);
  const storeAccess = createStoreAccess(store, device);
  const sender = createSender(context, store, device);
  const launcher = createLauncher(foreground);
  const runner = createTaskRunner(context, logger.adapter);
  const scheduler = createTaskScheduler(
    context,
    {runner, network, logger: logger.adapter},
    snapshot.scheduledTasks,
  );
  const shade = createNotificationShade(
    context,
    {device, runner, sender, launcher},
    snapshot.shade,
  );
  const journal = createDeliveryJournal(
    {store, device, shade},
    snapshot.journal,
  );
  const receiver = createReceiver(context, {
    store,
    device,
    blockList,
    journal,
    shade,
    runner,
    scheduler,
  });

  const sms: Spec = {
    ...device.methods,
    ...storeAccess.methods,
    ...receiver.methods,
    ...journal.methods,
    ...sender.methods,
    ...blockList.methods,
    ...shade.methods,
    ...scheduler.methods,
    ...launcher.methods,
    onStoreChange: createNativeEvent(store.changes),
    onContactsChange: createNativeEvent(contacts.changes),
    onLaunchRequest: createNativeEvent(launcher.requests),
  };

  const adapters: Omit<Adapters, 'sql' | 'backend' | 'billing'> = {
    sms,
    clock,
    storage: storage.adapter,
    files: files.adapter,
    clipboard: clipboard.adapter,
    contacts: contacts.adapter,
    links: links.adapter,
    logger: logger.adapter,
    network: {
      isOnline: async () => network.get(),
      onChange: network.changes.subscribe,
    },
    lifecycle: {
      isForeground: foreground.get,
      onChange: foreground.changes.subscribe,
    },
  };

  return {
    adapters,
    blockList,
    clipboard,
    contacts,
    device,
    files,
    journal,
    links,
    logger,
    runner,
    scheduler,
    sender,
    shade,
    storage,
    store,
    storeAccess,
    receiveSms: receiver.receiveSms,
    receiveMms: receiver.receiveMms,
    launchApp: launcher.launchApp,
    isForeground: foreground.get,
    setForeground: foreground.set,
    isDiskFull: diskFull.get,
    /** Makes writes to `storage` and `files` fail. The SQL driver is not part of the phone. */
    setDiskFull: diskFull.set,
    isOnline: network.get,
    setOnline(isOnline: boolean): void {
      network.set(isOnline);
      scheduler.runDueTasks();
    },
    /** Applies `update` in system settings: a visible app leaves the foreground and resumes. */
    changeSystemSettings(update: Partial<DeviceState>): void {
      const wasForeground = foreground.get();
      foreground.set(false);
      device.updateState(update);
      foreground.set(wasForeground);
    },
    /** Registers the app's headless tasks and runs the scheduled work that is due. */
    attachTasks(table: TaskTable): void {
      runner.attachTasks(table);
      scheduler.runDueTasks();
    },
    /** Removes the app's tasks and event listeners, as the end of its process does. */
    detachApp(): void {
      runner.attachTasks(null);
      [
        store.changes,
        contacts.changes,
        launcher.requests,
        network.changes,
        foreground.changes,
      ].forEach(emitter => emitter.removeAllListeners());
    },
    /** Calls `listener` after every state change. */
    subscribe: changes.subscribe,
    /** Returns a number that increases with every state change. */
    getRevision: () => revision,
    getSnapshot: (): PhoneSnapshot => ({
      rows: store.getSnapshot(),
      deviceState: device.getState(),
      contacts: contacts.getContacts(),
      blockedNumbers: blockList.getNumbers(),
      journal: journal.getSnapshot(),
      shade: shade.getSnapshot(),
      scheduledTasks: scheduler.getScheduledTasks(),
      storageItems: storage.getItems(),
      clipboardText: clipboard.getText(),
      isOnline: network.get(),
      isDiskFull: diskFull.get(),
    }),
  };
}
