export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator: equal seeds give equal sequences. */
export function createRandom(seed: number) {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  /** Returns a number in [0, 1). */
  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Returns an integer in [0, `limit`). */
  function nextInteger(limit: number): number {
    return Math.floor(nextFraction() * limit);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(items.length)];
    if (item === undefined) {
      throw new Error('items must not be empty');
    }
    return item;
  }

  return {
    nextFraction,
    nextInteger,
    pickItem,
    nextDigits: (length: number) =>
      String(nextInteger(10 ** length)).padStart(length, '0'),
  };
}
