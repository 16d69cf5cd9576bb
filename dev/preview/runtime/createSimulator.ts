import {createServices} from '../../../src/services/createServices';
import {createHeadlessTasks} from '../../../src/services/headlessTasks';
import {createFakeBilling} from '../../billing.fake';
import {createWorkerSqlDriver} from '../database/createWorkerSqlDriver';
import {applyFaultGates, createFaultGates} from './adapterFaults';
import {dispatchBackPress} from './backButton';
import {createPersistentPhone} from './createPersistentPhone';
import {createPreviewAdapters} from './createPreviewAdapters';
import {createPreviewBackend} from './createPreviewBackend';
import type {InboxSeed} from './inboxes';
import {hasSavedPhone} from './savedPhone';
import {
  failWritesWhileDiskFull,
  STORAGE_FAULTS,
  type StorageFaultName,
} from './storageFaults';

export type Simulator = Awaited<ReturnType<typeof createSimulator>>;

/** Discards all JavaScript state without notice, as Android does when it ends the process. */
function relaunchApp(): void {
  window.parent.location.reload();
}

/** Runs the app's services on a fake phone, and returns the actions of the panel. */
export async function createSimulator() {
  const sql = createWorkerSqlDriver();
  if (!hasSavedPhone()) {
    // A fresh install starts without the database and the account of the previous phone.
    localStorage.clear();
    await sql.deleteDatabase();
  }
  const {phone, advanceClock, loadInbox, erasePhone} = createPersistentPhone();
  const backend = createPreviewBackend(phone);
  const billing = createFakeBilling(phone.adapters);
  const faultGates = createFaultGates();
  const adapters = createPreviewAdapters(phone, {
    sql: failWritesWhileDiskFull(sql, phone),
    backend: backend.adapter,
    billing: billing.adapter,
  });
  const services = createServices(applyFaultGates(adapters, faultGates));
  phone.attachTasks(createHeadlessTasks(services));

  return {
    phone,
    services,
    backend,
    billing,
    faultGates,
    advanceClock,
    /** Replaces the phone's messages. After a complete import the database is emptied too, so that the app imports again. */
    loadInbox: (size: InboxSeed['size']) => {
      if (services.sync.importStore.getState().status === 'complete') {
        // Stops the sync triggers synchronously, before the rows change.
        void services.startup.rebuildDatabase();
      }
      loadInbox(size);
    },
    relaunchApp,
    /** Damages the stored data, then relaunches the app so that it reads it again. */
    injectStorageFault: async (name: StorageFaultName) => {
      await STORAGE_FAULTS[name].inject({sql, storage: phone.adapters.storage});
      relaunchApp();
    },
    pressBack: () => {
      if (phone.isForeground() && !dispatchBackPress()) {
        phone.setForeground(false);
      }
    },
    resetPhone: () => {
      erasePhone();
      relaunchApp();
    },
  };
}
