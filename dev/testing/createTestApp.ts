import {setImmediate} from 'node:timers/promises';
import type {Adapters, DeviceContact} from '../../src/native/adapters';
import type {DeviceState} from '../../src/native/NativeTextwardSms';
import {createServices} from '../../src/services/createServices';
import {createHeadlessTasks} from '../../src/services/headlessTasks';
import {createFakeBilling} from '../billing.fake';
import {createManualClock, type ManualClock} from '../fakes/clocks';
import {ALL_ACCESS_GRANTED} from '../fakes/device';
import {createFakePhone} from '../fakes/fakePhone';
import type {StoreRowInput} from '../fakes/systemStore';
import {START_TIME} from './factories';
import {createFakeBackend} from './fakeBackend';
import {createSqliteDriver} from './sqliteDriver';

interface LaunchOptions {
  /** When false, the process runs only headless tasks, in the background. Defaults to true. */
  hasUi?: boolean;
}

export interface TestAppOptions extends LaunchOptions {
  /** The contents of the system store. */
  rows?: StoreRowInput[];
  contacts?: DeviceContact[];
  deviceState?: Partial<DeviceState>;
  /**
   * When true (the default), all access is granted and `rows` are imported. When
   * false, the app is a fresh install whose system prompts are all accepted.
   */
  isOnboarded?: boolean;
  /** When false (the default), the build has no backend configuration. */
  hasBackend?: boolean;
  /** Defaults to an in-memory database. */
  databasePath?: string;
  clock?: ManualClock;
  /** Called once per process, to intercept or replace its adapters. */
  wrapAdapters?: (adapters: Adapters) => Adapters;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Runs the real services on SQLite and a fake phone, with a manual clock. */
export async function createTestApp({
  rows = [],
  contacts = [],
  deviceState,
  isOnboarded = true,
  hasUi = true,
  hasBackend = false,
  databasePath,
  clock = createManualClock(START_TIME),
  wrapAdapters = adapters => adapters,
}: TestAppOptions = {}) {
  const sql = createSqliteDriver(databasePath);
  const phone = createFakePhone({clock});
  phone.store.replaceRows(rows);
  phone.contacts.setContacts(contacts);
  phone.device.updateState({
    ...(isOnboarded ? ALL_ACCESS_GRANTED : {}),
    ...deviceState,
  });
  phone.device.setAutomaticAnswers({
    role: true,
    sms: true,
    contacts: true,
    notifications: true,
  });
  const backend = createFakeBackend(clock);
  const billing = createFakeBilling(phone.adapters);
  const createProcessServices = () =>
    createServices(
      wrapAdapters({
        ...phone.adapters,
        sql,
        backend: hasBackend ? backend.adapter : null,
        billing: billing.adapter,
      }),
    );
  let services = createProcessServices();

  /** The fakes and the driver settle in microtasks, so one macrotask drains all running work. */
  async function waitUntilIdle(): Promise<void> {
    await setImmediate();
    while (clock.getNextDueTime() <= clock.now()) {
      clock.advance(0);
      await setImmediate();
    }
  }

  async function startProcess(options: LaunchOptions): Promise<void> {
    const isForeground = options.hasUi ?? true;
    phone.setForeground(isForeground);
    phone.attachTasks(createHeadlessTasks(services));
    if (isForeground) {
      await services.startup.start();
    }
    await waitUntilIdle();
  }

  async function relaunch(options: LaunchOptions = {}): Promise<void> {
    sql.terminateConnection();
    phone.detachApp();
    // Cancels the timers. The result never settles when work was interrupted during a query.
    void services.work.abort();
    services = createProcessServices();
    await startProcess(options);
  }

  if (isOnboarded) {
    await services.settings.update({isOnboarded});
  }
  await startProcess({});
  if (!hasUi) {
    await relaunch({hasUi});
  }

  return {
    phone,
    clock,
    sql,
    backend,
    billing,
    /** The services of the current process; `relaunch` replaces them. */
    get services() {
      return services;
    },
    /** Kills the process, even in the middle of its work, and starts another. */
    relaunch,
    waitUntilIdle,
    /** Moves the clock, finishing the work of each timer before the next one fires. */
    async advanceTime(durationMs: number): Promise<void> {
      const endTime = clock.now() + durationMs;
      await waitUntilIdle();
      while (clock.now() < endTime) {
        clock.advance(Math.min(clock.getNextDueTime(), endTime) - clock.now());
        await waitUntilIdle();
      }
    },
  };
}
