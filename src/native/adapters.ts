import type {Spec} from './NativeTextwardSms';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlStatement {
  /** One statement with positional parameters. */
  sql: string;
  /** The statement runs once per entry; `[[]]` runs it once without parameters. */
  parameterRows: SqlValue[][];
}

export interface SqlConnection {
  /** Runs one statement outside a transaction. `Row` is not validated. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs all statements in one transaction, rolled back when any fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Rejects while a query or batch is in flight. */
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Rejects while another connection is open. */
  open(): Promise<SqlConnection>;
  /** Removes the database file with its WAL and shared-memory files. The connection must be closed. */
  deleteDatabase(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The app's cache directory, to which every path is relative. */
export interface FilesAdapter {
  /** Succeeds when the directory exists already. */
  createDirectory(path: string): Promise<void>;
  /** Appends `text` as UTF-8, creating the file if needed. On a full disk the error names ENOSPC. */
  appendText(path: string, text: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes the directory with its contents, and succeeds when it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Removes every entry, including those that libraries wrote. */
  clearCache(): Promise<void>;
  /** Opens the share sheet. The chosen app may read the file after this resolves. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface ClipboardAdapter {
  /** Android returns an empty string while the app is in the background. */
  getString(): Promise<string>;
  setString(text: string): void;
}

export interface DeviceContact {
  contactId: string;
  name: string;
  photoUri: string | null;
  phoneNumbers: string[];
}

/** The read methods require the contacts permission. */
export interface ContactsAdapter {
  readContacts(): Promise<DeviceContact[]>;
  findContact(phoneNumber: string): Promise<DeviceContact | null>;
  openContact(contactId: string): Promise<void>;
  openNewContactForm(phoneNumber: string): Promise<void>;
}

export interface NetworkAdapter {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleAdapter {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LinkAdapter {
  openUrl(url: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** A timer that limits a running operation. It counts elapsed time, whatever `now` returns. */
  startTimeout(callback: () => void, timeoutMs: number): Unsubscribe;
}

export interface Logger {
  /** `operation` is a constant. Neither argument may hold message text, a code or an address. */
  logError(operation: string, error: unknown): void;
}

export interface BackendRequest {
  functionName: string;
  idToken: string;
  body: object;
  signal: AbortSignal;
}

export interface BackendResponse {
  status: number;
  /** Parsed when it is JSON, else the raw text. */
  body: unknown;
}

/** The connection to Firebase. Every method but `signIn` requires a signed-in account. */
export interface BackendAdapter {
  /** Restores the stored anonymous account, or creates one. Resolves to its uid. */
  signIn(): Promise<string>;
  getIdToken(shouldRefresh: boolean): Promise<string>;
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  post(request: BackendRequest): Promise<BackendResponse>;
  /** Reads the account's entitlement document, or null when it has none. */
  readEntitlement(): Promise<unknown>;
}

export interface Offer {
  /** The yearly price, formatted by the store. */
  price: string;
  renewalTerms: string;
}

export interface Purchase {
  /** The signed receipt. */
  token: string;
  /** The time of the payment, which a restore does not change. */
  purchasedAt: number;
}

/** A store. It takes payments and grants nothing: only the backend does. */
export interface Billing {
  /** Resolves to null when purchases are unavailable. */
  getOffer(): Promise<Offer | null>;
  /** Runs the store's own trial step, if it has one, before the backend grants the trial. */
  startTrial(): Promise<void>;
  /** Resolves to null when the user cancels. */
  purchaseYearly(): Promise<Purchase | null>;
  /** Resolves to null when the store account has no subscription. */
  restore(): Promise<Purchase | null>;
  /** Reports purchases that complete outside the app, such as renewals. */
  onUpdate(listener: (purchase: Purchase) => void): Unsubscribe;
}

/** Everything outside the JavaScript runtime. Each entry point supplies one set. */
export interface Adapters {
  sms: Spec;
  sql: SqlDriver;
  storage: KeyValueStorage;
  files: FilesAdapter;
  clipboard: ClipboardAdapter;
  contacts: ContactsAdapter;
  network: NetworkAdapter;
  lifecycle: LifecycleAdapter;
  links: LinkAdapter;
  clock: Clock;
  logger: Logger;
  /** Null in a build without backend configuration. */
  backend: BackendAdapter | null;
  billing: Billing;
}
