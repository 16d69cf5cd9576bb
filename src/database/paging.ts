export const PAGE_SIZE = 30;

/** A keyset position in a list ordered by `(timestamp, id)`. */
export interface Cursor {
  timestamp: number;
  id: number;
}

export interface Page<Item, PageCursor = Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export const NEWEST_CURSOR: Cursor = {
  timestamp: Number.MAX_SAFE_INTEGER,
  id: Number.MAX_SAFE_INTEGER,
};

export function getCursor(item: {timestamp: number; id: string}): Cursor {
  return {timestamp: item.timestamp, id: Number(item.id)};
}

/** `items` must come from a query limited to `PAGE_SIZE + 1` rows. */
export function createPage<Item, PageCursor>(
  items: Item[],
  getItemCursor: (item: Item) => PageCursor,
): Page<Item, PageCursor> {
  const lastItem = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
  return {
    items: items.slice(0, PAGE_SIZE),
    nextCursor: lastItem === undefined ? null : getItemCursor(lastItem),
  };
}
