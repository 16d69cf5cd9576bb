import {
  listLocalHeaders,
  readBodies,
  saveBatch,
  type LocalHeader,
  type NewMessage,
  type StateUpdate,
  type StoreState,
} from '../../database/syncRepository';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import {RULES_VERSION} from '../../domain/classifyMessageLocally';
import type {Verdict} from '../../domain/verdict';
import type {
  Delivery,
  StoreHeader,
  StoreTable,
} from '../../native/NativeTextwardSms';
import type {ServiceContext} from '../serviceContext';
import {createLocalClassifier} from './createLocalClassifier';
import {
  getDirection,
  getStorableBody,
  leaveUnsettled,
  matchByContent,
  matchById,
  type Match,
  type SourceMessage,
} from './matchMessages';
import {
  BATCH_SIZE,
  readDateBatch,
  readHeaderBatch,
  type HeaderBatch,
} from './readHeaderBatch';

export type Ingestion = ReturnType<typeof createIngestion>;

interface BatchResult {
  /** The `beforeDate` of the next batch, or `MIN_DATE` at the end of the table. */
  minDate: number;
  rowCount: number;
  insertedCount: number;
  /** False when a row was deleted or replaced while the batch was read. */
  wasStoreStable: boolean;
  /** Local rows in the batch's date range that the system store does not have. */
  orphans: LocalHeader[];
}

const STATUS_BY_BOX = {
  inbox: 'received',
  sent: 'sent',
  outbox: 'sending',
  failed: 'failed',
} as const;

const UNSCORED_VERDICT: Verdict = {
  category: 'safe',
  riskScore: 0,
  reasons: [],
  reasonEvidence: {},
  riskyLinks: [],
  otpCode: null,
  otpExpirySeconds: null,
  otpPurpose: null,
  doNotShare: false,
};

function toStoreState(header: StoreHeader, isStored = true): StoreState {
  return {
    systemId: isStored ? header.id : null,
    status: STATUS_BY_BOX[header.box],
    isDelivered: header.isDelivered,
    isRead: header.isRead || header.box !== 'inbox',
    isDownloadPending: header.isDownloadPending,
  };
}

function listStateUpdates(matches: Match[]): StateUpdate[] {
  const updates: StateUpdate[] = [];
  for (const {header, local} of matches) {
    const state = toStoreState(header);
    if (
      state.systemId !== local.systemId ||
      state.status !== local.status ||
      Number(state.isDelivered) !== local.isDelivered ||
      Number(state.isDownloadPending) !== local.isDownloadPending ||
      (Number(state.isRead) !== local.isRead && local.isReadPending === 0)
    ) {
      updates.push({messageId: local.id, state});
    }
  }
  return updates;
}

function toUnstoredSource(delivery: Delivery): SourceMessage {
  const {date, address, body, subscriptionId} = delivery;
  const row = {id: -1, date, address};
  return {
    isStored: false,
    header: {
      ...row,
      box: 'inbox',
      isRead: false,
      isDelivered: false,
      isDownloadPending: false,
    },
    content: {
      ...row,
      body,
      subscriptionId,
      participants: [],
      attachmentCount: 0,
    },
  };
}

/** The one path by which a message enters the database: import, resume, receipt and sending. */
export function createIngestion(context: ServiceContext) {
  const {database, device, sms, storeMutex} = context;
  const normalizedAddresses = new Map<string, string>();
  const clearAddressCache = () => normalizedAddresses.clear();
  device.store.subscribe(clearAddressCache);

  function getNormalizedAddress(address: string): string {
    let normalized = normalizedAddresses.get(address);
    if (normalized === undefined) {
      normalized = normalizeAddress(
        address,
        device.store.getState().regionCode,
      );
      normalizedAddresses.set(address, normalized);
    }
    return normalized;
  }

  function getGroupMembers(participants: string[]): string[] {
    if (participants.length < 2) {
      return [];
    }
    const members = [...new Set(participants.map(getNormalizedAddress))].sort();
    return members.length < 2 ? [] : members;
  }

  async function buildMessages(
    table: StoreTable,
    sources: SourceMessage[],
  ): Promise<NewMessage[]> {
    if (sources.length === 0) {
      return [];
    }
    const classifyMessage = await createLocalClassifier(
      context,
      sources.map(({content}) => getNormalizedAddress(content.address ?? '')),
    );
    return sources.map(({header, content, isStored}) => {
      const address = content.address ?? '';
      const body = getStorableBody(content.body);
      const normalizedAddress = getNormalizedAddress(address);
      const participants = getGroupMembers(content.participants);
      const direction = getDirection(header);
      return {
        state: toStoreState(header, isStored),
        verdict:
          direction === 'in'
            ? classifyMessage({body, address, normalizedAddress})
            : UNSCORED_VERDICT,
        rulesVersion: RULES_VERSION,
        threadId: participants.join(',') || normalizedAddress,
        participants,
        isMms: table === 'mms',
        timestamp: header.date,
        direction,
        address,
        normalizedAddress,
        attachmentCount: content.attachmentCount,
        subscriptionId: content.subscriptionId,
        body,
      };
    });
  }

  /** Returns the rows oldest first, without those deleted or replaced since `headers` was read. */
  async function readSources(table: StoreTable, headers: StoreHeader[]) {
    const sources: SourceMessage[] = [];
    for (let start = 0; start < headers.length; start += BATCH_SIZE) {
      const chunk = headers.slice(start, start + BATCH_SIZE);
      const contents = await sms.readContents(
        table,
        chunk.map(header => header.id),
      );
      const contentsById = new Map(contents.map(row => [row.id, row]));
      for (const header of chunk) {
        const content = contentsById.get(header.id);
        if (content?.date === header.date) {
          sources.push({header, content, isStored: true});
        }
      }
    }
    return sources.reverse();
  }

  async function matchWithBodies(
    sources: SourceMessage[],
    localHeaders: LocalHeader[],
  ) {
    const ids = sources.length === 0 ? [] : localHeaders.map(({id}) => id);
    const bodies = await readBodies(database, ids);
    return matchByContent(sources, localHeaders, bodies);
  }

  /** Inserts and updates the rows of `readBatch`, which runs under the store mutex. Never removes a message. */
  function ingestHeaders(
    readBatch: () => Promise<HeaderBatch>,
    matchHeaders: typeof matchById,
  ): Promise<BatchResult> {
    return storeMutex.runExclusive(async () => {
      const {table, headers, minDate, beforeDate} = await readBatch();
      const byId = matchHeaders(
        table,
        headers,
        await listLocalHeaders(database, table === 'mms', minDate, beforeDate),
      );
      const sources = await readSources(table, byId.unsettledHeaders);
      const byContent = await matchWithBodies(sources, byId.unsettledLocals);
      await saveBatch(
        database,
        await buildMessages(table, byContent.newSources),
        listStateUpdates([...byId.matches, ...byContent.matches]),
      );
      const wasStoreStable = sources.length === byId.unsettledHeaders.length;
      return {
        minDate,
        rowCount: headers.length,
        insertedCount: byContent.newSources.length,
        wasStoreStable,
        orphans: wasStoreStable ? byContent.orphans : [],
      };
    });
  }

  return {
    clearAddressCache,

    /** Ingests about `size` rows older than `beforeDate`. */
    ingestBatch: (table: StoreTable, beforeDate: number, size: number) =>
      ingestHeaders(
        () => readHeaderBatch(sms, table, beforeDate, size),
        matchById,
      ),

    /** Ingests the rows dated exactly `date`. They are few, so each is compared by content. */
    ingestDate: (table: StoreTable, date: number) =>
      ingestHeaders(() => readDateBatch(sms, table, date), leaveUnsettled),

    /** Saves texts of one `date` that the system store refused. Sync links them once it has them. */
    ingestUnstored(date: number, deliveries: Delivery[]): Promise<void> {
      return storeMutex.runExclusive(async () => {
        const {newSources} = await matchWithBodies(
          deliveries.map(toUnstoredSource),
          await listLocalHeaders(database, false, date, date + 1),
        );
        await saveBatch(database, await buildMessages('sms', newSources), []);
      });
    },
  };
}
