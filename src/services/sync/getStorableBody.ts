// Babel rewrites /\p{Cs}/u to a pattern that also consumes the character before a low surrogate.
const UNPAIRED_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|[\udc00-\udfff](?<![\ud800-\udbff].)/g;

/** Returns `body` as the database holds it: UTF-8 cannot encode an unpaired surrogate. */
export function getStorableBody(body: string | null): string {
  return (body ?? '').replace(UNPAIRED_SURROGATE, '\ufffd');
}
