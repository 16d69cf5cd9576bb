import type {Message} from '../../../src/domain/message';
import type {NotificationChannel} from '../../../src/native/NativeTextwardSms';
import type {StoreRow} from '../../fakes/messageTable';

export type Model = ReturnType<typeof createModel>;

/** Identifies a message across id changes. Identical texts share a key. */
export type ContentKey = string;

/** An action is `uncertain` when it rejected or its process died, so either outcome is correct. */
interface Intent<Value> {
  key: ContentKey;
  value: Value | 'uncertain';
}

interface Send {
  /** When the text was saved as a draft. */
  savedAt: number;
  isConfirmed: boolean;
  retryCount: number;
}

interface Announcement {
  threadId: string;
  channel: NotificationChannel;
  /** The number of notifications that had been posted when the text arrived. */
  earlierPostCount: number;
  key: ContentKey;
}

export function getRowKey({
  table,
  date,
  address,
  body,
}: Pick<StoreRow, 'table' | 'date' | 'address' | 'body'>): ContentKey {
  return `${table} ${date} ${address} ${body}`;
}

export function getMessageKey(message: Message): ContentKey {
  const table = message.isMms ? 'mms' : 'sms';
  return getRowKey({...message, table, date: message.timestamp});
}

/** Records what happened to the phone and what the user asked for, independently of the app. */
export function createModel() {
  return {
    /** One entry per row that was inserted, or should have been. */
    insertedKeys: [] as ContentKey[],
    externallyDeletedKeys: [] as ContentKey[],
    /** The next three are keyed by message id. */
    deletions: new Map<string, Intent<'deleted' | 'restored'>>(),
    overrides: new Map<string, Intent<Message['userOverride']>>(),
    readKeys: new Map<string, ContentKey>(),
    /** The threads that the user tried to mark read. */
    openedThreadIds: new Set<string>(),
    /** Keyed by body, which is unique to each send. */
    sends: new Map<string, Send>(),
    announcements: [] as Announcement[],
  };
}
