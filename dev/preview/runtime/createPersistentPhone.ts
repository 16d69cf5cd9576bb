import {createOffsetClock} from '../../fakes/clocks';
import {createFakePhone} from '../../fakes/fakePhone';
import {createInbox, type InboxSeed} from './inboxes';
import {
  deleteSavedPhone,
  getRowKey,
  readSavedPhone,
  restoreSnapshot,
  writeSavedPhone,
} from './savedPhone';

/** Restores the fake phone of the previous visit and saves every change to it. */
export function createPersistentPhone() {
  const savedPhone = readSavedPhone();
  const clock = createOffsetClock(savedPhone.clockOffsetMs);
  const phone = createFakePhone({
    clock,
    snapshot: restoreSnapshot(savedPhone, clock),
  });
  let {inboxSeed, changedRows} = savedPhone;
  let isSaveScheduled = false;
  let isErased = false;

  function savePhone(): void {
    isSaveScheduled = false;
    if (!isErased) {
      const {rows: _rows, contacts: _contacts, ...state} = phone.getSnapshot();
      const clockOffsetMs = clock.getOffsetMs();
      writeSavedPhone({inboxSeed, changedRows, clockOffsetMs, state});
    }
  }

  // A microtask merges the changes of one operation and still runs before any reload.
  function scheduleSave(): void {
    if (!isSaveScheduled) {
      isSaveScheduled = true;
      queueMicrotask(savePhone);
    }
  }

  phone.store.changes.subscribe(({table, id}) => {
    if (id !== null) {
      changedRows[getRowKey({table, id})] =
        phone.store.getTable(table).getRow(id) ?? null;
    }
  });
  phone.subscribe(scheduleSave);
  scheduleSave();

  return {
    phone,
    advanceClock: (durationMs: number) => {
      clock.advance(durationMs);
      scheduleSave();
    },
    loadInbox: (size: InboxSeed['size']) => {
      inboxSeed = {size, createdAt: clock.now()};
      changedRows = {};
      const {rows, contacts} = createInbox(inboxSeed);
      phone.contacts.setContacts(contacts);
      phone.store.replaceRows(rows);
    },
    /** Deletes the saved phone and stops saving. */
    erasePhone: () => {
      isErased = true;
      deleteSavedPhone();
    },
  };
}
