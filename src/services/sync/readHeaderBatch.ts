import type {
  Spec,
  StoreHeader,
  StoreTable,
} from '../../native/NativeTextwardSms';

export const BATCH_SIZE = 500;
export const STORE_TABLES = ['sms', 'mms'] as const;
export const MAX_DATE = Number.MAX_SAFE_INTEGER;
export const MIN_DATE = Number.MIN_SAFE_INTEGER;

/** Every system store row with `minDate <= date < beforeDate`, newest first. */
export interface HeaderBatch {
  table: StoreTable;
  headers: StoreHeader[];
  /** `MIN_DATE` when the batch reaches the end of the table. */
  minDate: number;
  beforeDate: number;
}

/**
 * Reads about `size` rows older than `beforeDate`. Rows that share a date are
 * never split across batches, because they can only be told apart together.
 */
export async function readHeaderBatch(
  sms: Spec,
  table: StoreTable,
  beforeDate: number,
  size: number,
): Promise<HeaderBatch> {
  const headers: StoreHeader[] = [];
  // No id is below 0, so this position excludes every row dated `beforeDate`.
  let position = {date: beforeDate, id: 0};
  for (let limit = size + 1; ; limit = BATCH_SIZE) {
    const page = await sms.readHeaders(
      table,
      position.date,
      position.id,
      limit,
    );
    headers.push(...page);
    const last = page[limit - 1];
    if (last === undefined) {
      return {table, headers, minDate: MIN_DATE, beforeDate};
    }
    const completeHeaders = headers.filter(header => header.date > last.date);
    if (completeHeaders.length > 0) {
      const minDate = last.date + 1;
      return {table, headers: completeHeaders, minDate, beforeDate};
    }
    position = last;
  }
}

/** Reads the rows dated exactly `date`. */
export async function readDateBatch(
  sms: Spec,
  table: StoreTable,
  date: number,
): Promise<HeaderBatch> {
  const batch = await readHeaderBatch(sms, table, date + 1, 1);
  const headers = batch.headers.filter(header => header.date === date);
  return {...batch, headers, minDate: date};
}
