import {createServices} from '../../../src/services/createServices';
import {createHeadlessTasks} from '../../../src/services/headlessTasks';
import {createWorkerSqlDriver} from '../database/createWorkerSqlDriver';
import {dispatchBackPress} from './backButton';
import {createPersistentPhone} from './createPersistentPhone';
import {createPreviewAdapters} from './createPreviewAdapters';
import {hasSavedPhone} from './savedPhone';

export type Simulator = Awaited<ReturnType<typeof createSimulator>>;

/** Discards all JavaScript state without notice, as Android does when it ends the process. */
function relaunchApp(): void {
  window.parent.location.reload();
}

/** Runs the app's services on a fake phone, and returns the actions of the panel. */
export async function createSimulator() {
  const sql = createWorkerSqlDriver();
  if (!hasSavedPhone()) {
    // A fresh install starts without the database of the previous phone.
    await sql.deleteDatabase();
  }
  const {phone, advanceClock, loadInbox, erasePhone} = createPersistentPhone();
  const services = createServices(createPreviewAdapters(phone, sql));
  phone.attachTasks(createHeadlessTasks(services));

  return {
    phone,
    services,
    advanceClock,
    loadInbox,
    relaunchApp,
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
