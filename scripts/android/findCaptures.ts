/** Returns the distinct matches of `pattern`, each as its capture groups joined by `separator`. */
export function findCaptures(
  source: string,
  pattern: RegExp,
  separator = '',
): string[] {
  const captures = [...source.matchAll(pattern)].map(match =>
    match.slice(1).join(separator),
  );
  return [...new Set(captures)];
}
