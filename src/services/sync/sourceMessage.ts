import type {Direction} from '../../domain/message';
import type {
  Delivery,
  Spec,
  StoreContent,
  StoreHeader,
  StoreTable,
} from '../../native/NativeTextwardSms';
import {BATCH_SIZE} from './readHeaderBatch';

/** A message to ingest. `header.id` is meaningful only when `isStored`. */
export interface SourceMessage {
  header: StoreHeader;
  content: StoreContent;
  isStored: boolean;
}

export function getDirection(header: StoreHeader): Direction {
  return header.box === 'inbox' ? 'in' : 'out';
}

/** Returns the rows oldest first, without those deleted or replaced since `headers` was read. */
export async function readSources(
  sms: Spec,
  table: StoreTable,
  headers: StoreHeader[],
): Promise<SourceMessage[]> {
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

/** Stands for a received text that the system store refused. */
export function toUnstoredSource(delivery: Delivery): SourceMessage {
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
