export type PhraseGroup =
  | 'urgency'
  | 'paymentRequest'
  | 'codeMention'
  | 'codeRequest'
  | 'pronounRequest'
  | 'courierMention';

/**
 * The phrase patterns of one language. A pattern is a space-separated sequence of slots:
 * `a|b` matches either alternative, a trailing `?` makes the slot optional, `#` matches any
 * number, and a hyphen joins several words into one alternative. Case and accents are ignored.
 */
export type PhraseList = Partial<Record<PhraseGroup, readonly string[]>>;
