/** Returns the values of `expected` that are not in `actual`. */
export function listMissing(expected: string[], actual: string[]): string[] {
  return expected.filter(value => !actual.includes(value));
}
