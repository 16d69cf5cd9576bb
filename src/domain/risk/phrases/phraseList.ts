export type PhraseGroup =
  | 'urgency'
  | 'paymentRequest'
  // Requests for a secret, and the context that decides whether they count.
  | 'codeRequest'
  | 'pronounRequest'
  | 'codeMention'
  | 'courierMention'
  | 'secretRequest'
  | 'detailsRequest'
  // Stories that scams tell. Genuine senders tell some too, with a link of their own.
  | 'accountPretext'
  | 'verificationPretext'
  | 'activityPretext'
  | 'billingPretext'
  | 'parcelPretext'
  | 'tollPretext'
  | 'taxPretext'
  | 'prizePretext'
  | 'jobPretext'
  | 'moneyPretext'
  | 'messagePretext'
  | 'newNumberPretext'
  | 'familyGreeting'
  // Subjects that companies write about and private numbers rarely do.
  | 'accountTopic'
  | 'parcelTopic'
  | 'prizeTopic'
  | 'moneyTopic'
  // Subjects that small businesses write about from ordinary numbers.
  | 'routineTopic'
  // Words that people use and company templates do not.
  | 'personalTone'
  | 'threat'
  | 'contactRequest'
  | 'linkActivation'
  | 'brand';

/**
 * The phrase patterns of one language. A pattern is a space-separated sequence of slots:
 * `a|b` matches either alternative, a trailing `?` makes the slot optional, `#` matches any
 * number, `*` between two slots skips a few words of a sentence, and a hyphen joins several words into one
 * alternative. Case and accents are ignored.
 */
export type PhraseList = Partial<Record<PhraseGroup, readonly string[]>>;
