import type {StoreBox, StoreTable} from '../../src/native/NativeTextwardSms';

export interface StoreRow {
  table: StoreTable;
  id: number;
  date: number;
  address: string | null;
  body: string | null;
  box: StoreBox;
  isRead: boolean;
  isDelivered: boolean;
  isDownloadPending: boolean;
  participants: string[];
  attachmentCount: number;
  subscriptionId: number;
}

function compareRows(a: StoreRow, b: StoreRow): number {
  return a.date - b.date || a.id - b.id;
}

/** One provider table, indexed by id and by `(date, id)`. */
export class MessageTable {
  private rowsById = new Map<number, StoreRow>();
  /** Ascending by `(date, id)`. */
  private sortedRows: StoreRow[] = [];
  private highestId = 0;

  constructor(rows: StoreRow[] = []) {
    for (const row of rows) {
      this.rowsById.set(row.id, row);
      this.highestId = Math.max(this.highestId, row.id);
    }
    this.sortedRows = [...rows].sort(compareRows);
  }

  /** As in SQLite without AUTOINCREMENT, deleting the highest row makes its id reusable. */
  getNextId(): number {
    return this.highestId + 1;
  }

  getRow(id: number): StoreRow | undefined {
    return this.rowsById.get(id);
  }

  /** Returns all rows, oldest first. */
  getRows(): readonly StoreRow[] {
    return this.sortedRows;
  }

  /** Returns up to `limit` rows before `(beforeDate, beforeId)`, newest first. */
  readPage(beforeDate: number, beforeId: number, limit: number): StoreRow[] {
    const endIndex = this.countRowsBefore(beforeDate, beforeId);
    return this.sortedRows
      .slice(Math.max(endIndex - limit, 0), endIndex)
      .reverse();
  }

  insertRow(row: StoreRow): void {
    this.sortedRows.splice(this.countRowsBefore(row.date, row.id), 0, row);
    this.rowsById.set(row.id, row);
    this.highestId = Math.max(this.highestId, row.id);
  }

  deleteRow(row: StoreRow): void {
    this.sortedRows.splice(this.countRowsBefore(row.date, row.id), 1);
    this.rowsById.delete(row.id);
    while (this.highestId > 0 && !this.rowsById.has(this.highestId)) {
      this.highestId -= 1;
    }
  }

  private countRowsBefore(date: number, id: number): number {
    let low = 0;
    let high = this.sortedRows.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const row = this.sortedRows[middle];
      if (row && (row.date < date || (row.date === date && row.id < id))) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
