import {
  listLocalHeaders,
  readBodies,
  saveBatch,
  type LocalHeader,
} from '../../database/syncRepository';
import type {Delivery, StoreTable} from '../../native/NativeTextwardSms';
import type {ServiceContext} from '../serviceContext';
import {createMessageBuilder} from './createMessageBuilder';
import {leaveUnsettled, matchByContent, matchById} from './matchMessages';
import {
  readDateBatch,
  readHeaderBatch,
  type HeaderBatch,
} from './readHeaderBatch';
import {
  readSources,
  toUnstoredSource,
  type SourceMessage,
} from './sourceMessage';
import {listStateUpdates} from './storeState';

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

/** The one path by which a message enters the database: import, resume, receipt and sending. */
export function createIngestion(context: ServiceContext) {
  const {database, sms, storeMutex} = context;
  const {buildMessages, clearAddressCache} = createMessageBuilder(context);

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
      const sources = await readSources(sms, table, byId.unsettledHeaders);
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
