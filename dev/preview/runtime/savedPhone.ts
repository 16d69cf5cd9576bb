import type {PhoneSnapshot} from '../../fakes/fakePhone';
import type {StoreRow} from '../../fakes/messageTable';
import {createSystemStore} from '../../fakes/systemStore';
import type {Clock} from '../../../src/native/adapters';
import type {StoreChange} from '../../../src/native/NativeTextwardSms';
import {createInbox, type InboxSeed} from './inboxes';

const STORAGE_KEY = 'textward-preview-phone';

/**
 * Stores the inbox as a seed plus the rows changed since. That fits the
 * synchronous `localStorage` at any inbox size, so a reload loses no write.
 */
interface SavedPhone {
  inboxSeed: InboxSeed;
  /** Keyed by `getRowKey`; null marks a deleted row. */
  changedRows: Record<string, StoreRow | null>;
  clockOffsetMs: number;
  state: Partial<Omit<PhoneSnapshot, 'rows' | 'contacts'>>;
}

export function getRowKey({table, id}: StoreChange): string {
  return `${table}:${id}`;
}

export function hasSavedPhone(): boolean {
  return localStorage.getItem(STORAGE_KEY) !== null;
}

/** Without saved data, returns a fresh install on a phone with the sample inbox. */
export function readSavedPhone(): SavedPhone {
  const json = localStorage.getItem(STORAGE_KEY);
  return json === null
    ? {
        inboxSeed: {size: 'sample', createdAt: Date.now()},
        changedRows: {},
        clockOffsetMs: 0,
        state: {},
      }
    : (JSON.parse(json) as SavedPhone);
}

export function writeSavedPhone(savedPhone: SavedPhone): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(savedPhone));
}

export function deleteSavedPhone(): void {
  localStorage.removeItem(STORAGE_KEY);
}

export function restoreSnapshot(
  {inboxSeed, changedRows, state}: SavedPhone,
  clock: Clock,
): Partial<PhoneSnapshot> {
  const inbox = createInbox(inboxSeed);
  const seededStore = createSystemStore({clock, notifyChange() {}});
  seededStore.replaceRows(inbox.rows);
  const rows = seededStore
    .getRows()
    .filter(row => !(getRowKey(row) in changedRows))
    .concat(Object.values(changedRows).filter(row => row !== null));
  return {...state, rows, contacts: inbox.contacts};
}
