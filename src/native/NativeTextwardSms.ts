import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type Sim = {
  subscriptionId: number;
  /** Zero-based. */
  slotIndex: number;
  displayName: string;
  isDefault: boolean;
};

export type DeviceState = {
  /** False on a device without telephony. */
  isRoleAvailable: boolean;
  isRoleHeld: boolean;
  hasSmsPermission: boolean;
  hasContactsPermission: boolean;
  areNotificationsEnabled: boolean;
  /** Upper-case ISO 3166-1 code of the SIM, else the network, else the locale. */
  regionCode: string;
  /** The system's time format setting, which `Intl` does not follow. */
  is24HourClock: boolean;
  sims: Sim[];
};

export type PermissionName = 'sms' | 'contacts' | 'notifications';
export type SettingsScreen = 'defaultApps' | 'application' | 'notifications';

/** SMS and MMS ids overlap, so an id is meaningful only with its table. */
export type StoreTable = 'sms' | 'mms';

/** Drafts and MMS delivery or read reports are never returned. */
export type StoreBox = 'inbox' | 'sent' | 'outbox' | 'failed';

/** A system store row without its text. */
export type StoreHeader = {
  id: number;
  /** Receipt or send time in epoch milliseconds, for both tables. */
  date: number;
  /** Null in MMS headers, where the address costs one query per row. */
  address: string | null;
  box: StoreBox;
  isRead: boolean;
  isDelivered: boolean;
  /** True for an MMS notification whose content has not been retrieved. */
  isDownloadPending: boolean;
};

export type StoreContent = {
  id: number;
  date: number;
  /** The sender, or the first recipient of an outgoing message. */
  address: string | null;
  /** For MMS, the text parts joined by newlines. */
  body: string | null;
  /** Every other party of a group MMS, without this phone's number; else empty. */
  participants: string[];
  attachmentCount: number;
  /** -1 when the SIM is unknown. */
  subscriptionId: number;
};

/** Android reuses ids, so a write applies only when `id` and `date` match, and `address` too for SMS. */
export type StoreKey = {
  id: number;
  date: number;
  /** Empty matches a null or empty address. */
  address: string;
};

/** A received message, journaled natively until it is both stored and acknowledged. */
export type Delivery = {
  deliveryId: string;
  table: StoreTable;
  /** Null while the insert into the system store has not succeeded. */
  systemId: number | null;
  date: number;
  address: string | null;
  /** Set only while `systemId` is null. */
  body: string | null;
  subscriptionId: number;
  isAcknowledged: boolean;
};

export type SendRequest = {
  address: string;
  body: string;
  /** The default SIM is used when this one is -1 or inactive. */
  subscriptionId: number;
};

export type NotificationChannel = 'codes' | 'messages' | 'warnings';

export type NotificationLine = {
  senderName: string;
  text: string;
  timestamp: number;
};

export type NotificationReply = {
  label: string;
  address: string;
  subscriptionId: number;
};

/** A thread has at most one notification per channel; posting again replaces it. */
export type NotificationRequest = {
  channel: NotificationChannel;
  threadId: string;
  /** The message that a tap opens and that Copy reads its code from. */
  messageId: string;
  title: string;
  subtitle: string;
  /** Oldest first; never empty. */
  lines: NotificationLine[];
  /** The only text of the lock-screen version besides `title`. */
  publicText: string;
  /** When true, silently replaces a visible notification and never posts a new one. */
  isUpdateOnly: boolean;
  copyLabel: string | null;
  markReadLabel: string;
  reply: NotificationReply | null;
};

export type TaskRequest = {
  /** A value of `TASK_NAMES`. A request replaces the pending one of the same name. */
  taskName: string;
  delayMs: number;
  requiresNetwork: boolean;
};

/** A notification tap sets `threadId`; an `sms:` link sets `recipients` and `body`. */
export type LaunchRequest = {
  threadId: string | null;
  messageId: string | null;
  recipients: string[];
  body: string | null;
};

export type StoreChange = {
  table: StoreTable;
  /** Null when the provider does not name the row. */
  id: number | null;
};

export interface Spec extends TurboModule {
  getDeviceState(): Promise<DeviceState>;
  /** Resolves to whether the role is held after the system dialog closes. */
  requestRole(): Promise<boolean>;
  requestPermission(permission: PermissionName): Promise<boolean>;
  openSystemSettings(screen: SettingsScreen): Promise<void>;

  /** Counts the rows of both tables that `readHeaders` can return. */
  countMessages(): Promise<number>;
  /**
   * Reads rows with `(date, id) < (beforeDate, beforeId)`, newest first, at most
   * 1,000. Rejects when the provider cannot be read: an empty page always means
   * the end of the table.
   */
  readHeaders(
    table: StoreTable,
    beforeDate: number,
    beforeId: number,
    limit: number,
  ): Promise<StoreHeader[]>;
  /** Accepts at most 500 `ids` and omits those that no longer exist. */
  readContents(table: StoreTable, ids: number[]): Promise<StoreContent[]>;
  /** Resolves to the ids that were written; without the role, to none. */
  writeReadState(
    table: StoreTable,
    keys: StoreKey[],
    isRead: boolean,
  ): Promise<number[]>;
  /** Resolves to the ids that were deleted; without the role, to none. */
  deleteMessages(table: StoreTable, keys: StoreKey[]): Promise<number[]>;
  retryMmsDownload(key: StoreKey): Promise<void>;

  /** Retries the insert of each unstored delivery, then lists the journal, oldest first. */
  recoverDeliveries(): Promise<Delivery[]>;
  /** Prevents or cancels the sender-only fallback notification of each delivery. */
  acknowledgeDeliveries(deliveryIds: string[]): Promise<void>;

  /**
   * Inserts an outbox row, starts sending and resolves to the row's key. Rejects,
   * with nothing sent, when the insert fails. The result arrives as a store change.
   */
  sendMessage(request: SendRequest): Promise<StoreKey>;
  /** Sends a failed row again under the same id. Resolves to false when the row is not in the failed box. */
  retrySend(key: StoreKey): Promise<boolean>;
  /** Moves to the failed box each outbox row with no attempt started in the last `timeoutMs`. */
  failInterruptedSends(timeoutMs: number): Promise<void>;

  readBlockedNumbers(): Promise<string[]>;
  /** Rejects without the role, or when this user may not edit the block list. */
  setNumberBlocked(address: string, isBlocked: boolean): Promise<void>;

  postNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(
    threadId: string,
    channel: NotificationChannel,
  ): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Shows a system toast, which needs no visible UI. */
  showToast(text: string): Promise<void>;

  scheduleTask(request: TaskRequest): Promise<void>;
  cancelTask(taskName: string): Promise<void>;

  /** Returns the request that opened or resumed the activity, once. */
  consumeLaunchRequest(): Promise<LaunchRequest | null>;

  readonly onStoreChange: CodegenTypes.EventEmitter<StoreChange>;
  readonly onContactsChange: CodegenTypes.EventEmitter<void>;
  /** Signals that `consumeLaunchRequest` has a new request. */
  readonly onLaunchRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TextwardSms');
