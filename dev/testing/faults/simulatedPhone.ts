import type {StoreRow} from '../../fakes/messageTable';
import {BODIES, HOUR_MS} from '../factories';
import {getRowKey} from './model';
import {ALL_CALLS, type IncomingText, type PhoneEvent} from './scenario';
import type {Simulation} from './simulation';

const CHANNELS = {
  safe: 'messages',
  otp: 'codes',
  suspicious: 'warnings',
} as const;

/** The MMS table's resolution. Another app needs at least this long to take over or return the role. */
const ROLE_CHANGE_MS = 1000;

/** Everything that happens to the app from outside. Each change is recorded in the model. */
export function createSimulatedPhone(simulation: Simulation) {
  const {app, clock, model, posts, scheduler} = simulation;
  const {phone} = app;
  let backupRows: StoreRow[] = [];
  let hasEarlierRestore = false;

  function recordText({table, address, kind}: IncomingText) {
    const now = clock.now();
    const date = table === 'mms' ? now - (now % 1000) : now;
    const row = {table, address, date, body: BODIES[kind], isRead: false};
    model.insertedKeys.push(getRowKey(row));
    return row;
  }

  function receiveText(text: IncomingText): void {
    const row = recordText(text);
    if (phone.device.getState().isRoleHeld) {
      model.announcements.push({
        threadId: text.address,
        channel: CHANNELS[text.kind],
        earlierPostCount: posts.length,
        key: getRowKey(row),
      });
    }
    const receive = text.table === 'mms' ? phone.receiveMms : phone.receiveSms;
    void receive({address: row.address, body: row.body});
  }

  function loseRole(): void {
    clock.advance(ROLE_CHANGE_MS);
    phone.changeSystemSettings({isRoleHeld: false});
  }

  /** Also ends a restore, since the app that runs it needs the role. */
  async function regainRole(): Promise<void> {
    if (phone.device.getState().isRoleHeld) {
      return;
    }
    if (backupRows.length > 0) {
      phone.store.replaceRows([...phone.store.getRows(), ...backupRows]);
      backupRows = [];
    }
    await scheduler.finishCurrentCalls();
    clock.advance(ROLE_CHANGE_MS);
    phone.changeSystemSettings({isRoleHeld: true});
  }

  /** A restore may overlap with any operation, but no operation lasts through two restores. */
  async function startRestore(): Promise<void> {
    if (hasEarlierRestore) {
      await scheduler.resumeCalls(ALL_CALLS, 'oldestFirst');
    }
    hasEarlierRestore = true;
    loseRole();
  }

  /** Deleting the highest id makes the next insert reuse it. */
  function deleteExternally(index: number): void {
    clock.advance(ROLE_CHANGE_MS);
    const rows = phone.store.getRows().reverse();
    const row = rows[index % rows.length];
    if (row) {
      model.externallyDeletedKeys.push(getRowKey(row));
      phone.store.deleteRow(row);
    }
  }

  function insertExternally(texts: IncomingText[]): void {
    clock.advance(ROLE_CHANGE_MS);
    texts.forEach(text => phone.store.insertRow(recordText(text)));
    clock.advance(ROLE_CHANGE_MS);
  }

  async function applyEvent(event: PhoneEvent): Promise<void> {
    switch (event.type) {
      case 'receive':
        event.texts.forEach(receiveText);
        break;
      case 'insertExternally':
        insertExternally(event.texts);
        break;
      case 'deleteExternally':
        deleteExternally(event.index);
        break;
      case 'renumber':
        await startRestore();
        phone.store.renumberRows();
        await regainRole();
        break;
      case 'emptyStore':
        await startRestore();
        backupRows.push(...phone.store.getSnapshot());
        phone.store.replaceRows([]);
        break;
      case 'loseRole':
        loseRole();
        break;
      case 'regainRole':
        await regainRole();
        break;
      case 'setInsertFailing':
        phone.store.setInsertFailing(event.isFailing);
        break;
      case 'advanceTime':
        clock.advance(event.durationMs);
        break;
      case 'setClockBack':
        clock.setBack(24 * HOUR_MS);
        break;
      case 'resume':
        phone.setForeground(false);
        phone.setForeground(true);
        break;
      case 'relaunch':
        // The launch completes only as later steps resume its calls.
        void app.relaunch({hasUi: event.hasUi});
        break;
      case 'failCall':
        scheduler.rejectOldestCall();
        break;
    }
  }

  return {applyEvent, regainRole};
}
