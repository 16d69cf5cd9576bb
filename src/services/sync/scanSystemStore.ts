import type {LocalHeader} from '../../database/syncRepository';
import type {Ingestion} from './createIngestion';
import {BATCH_SIZE, MAX_DATE, MIN_DATE} from './readHeaderBatch';

/**
 * Ingests both tables, newest first. Resolves to the local rows that the system
 * store lacks, or to null when `signal` stopped the scan. Rows that are already
 * stored cost only a header comparison, which is how an import resumes.
 */
export async function scanSystemStore(
  ingestion: Ingestion,
  signal: AbortSignal,
  onBatch: (insertedCount: number) => void,
): Promise<LocalHeader[] | null> {
  const beforeDates = {sms: MAX_DATE, mms: MAX_DATE};
  const orphans: LocalHeader[] = [];
  while (beforeDates.sms > MIN_DATE || beforeDates.mms > MIN_DATE) {
    if (signal.aborted) {
      return null;
    }
    const table = beforeDates.sms >= beforeDates.mms ? 'sms' : 'mms';
    const batch = await ingestion.ingestBatch(
      table,
      beforeDates[table],
      BATCH_SIZE,
    );
    beforeDates[table] = batch.minDate;
    batch.orphans.forEach(orphan => orphans.push(orphan));
    onBatch(batch.insertedCount);
  }
  return orphans;
}
