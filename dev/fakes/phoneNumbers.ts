const NATIONAL_NUMBER_LENGTH = 10;

function getMatchKey(address: string): string {
  return /\p{L}/u.test(address)
    ? address
    : address.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH);
}

/**
 * Approximates Android's loose comparison: numbers match by their trailing
 * digits and sender IDs match exactly. It is independent of the app's own
 * normalization, so that tests can expose faults in that.
 */
export function isSameNumber(first: string, second: string): boolean {
  return getMatchKey(first) === getMatchKey(second);
}
