/** More than the senders of a large inbox, so that an import computes each once. */
const MAX_ENTRY_COUNT = 8000;

const caches: Map<string, unknown>[] = [];

/** Returns a map that `clearCaches` empties. Call it at module level. */
export function createCache<Value>(): Map<string, Value> {
  const cache = new Map<string, Value>();
  caches.push(cache);
  return cache;
}

/**
 * Caches the results of the pure function `compute`, and empties the cache when it is full.
 * Call it at module level, for keys that repeat across messages, such as senders and hosts,
 * never for message text.
 */
export function memoize<Result extends object | string | boolean | null>(
  compute: (key: string) => Result,
): (key: string) => Result {
  const cache = createCache<Result>();
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      if (cache.size >= MAX_ENTRY_COUNT) {
        cache.clear();
      }
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Empties every cache, so that no sender, host or word of a message stays in memory after a data wipe. */
export function clearCaches(): void {
  caches.forEach(cache => cache.clear());
}
