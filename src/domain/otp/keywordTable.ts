/**
 * The keywords of one language. Each field is a comma-separated list of words
 * or phrases of up to 3 words, matched without regard to case, accents or
 * hyphens.
 *
 * A single word may use one wildcard: `verif*` matches by a prefix of at least
 * 4 letters, and `*code` matches the last part of a compound word. Chinese,
 * Japanese, Korean and Thai keywords match anywhere, the longest first.
 */
export interface KeywordTable {
  /** Names a one-time code by itself: "OTP", "passcode". */
  otpNoun?: string;
  /** Names any code; its neighbours decide which kind: "code". */
  codeNoun?: string;
  /** A `codeNoun` that is another word in another language: Vietnamese "ma". */
  ambiguousCodeNoun?: string;
  /** Like `codeNoun`, but introduces only digits unless qualified: "password". */
  passwordNoun?: string;
  /** Makes an adjacent code noun a one-time code: "security", "delivery". */
  otpQualifier?: string;
  /** An `otpQualifier` that is evidence anywhere in the text: "verify", "login". */
  authentication?: string;
  /** Makes an adjacent code noun another kind of code: "postal", "error". */
  nonOtpQualifier?: string;
  /** Counts against unqualified code nouns from its sentence on: "discount". */
  nonOtpContext?: string;
  /** Rules out a code anywhere in a text without advice on it: "meeting ID". */
  nonOtpTopic?: string;
  /** Marks the following number as something else: "card", "ref", "call". */
  label?: string;
  /** Marks an adjacent number as an amount: "USD", "Rs". */
  currency?: string;
  /** Marks the preceding number as a quantity: "points", "GB". */
  unit?: string;
  /** Assigns a value to a noun: "is". */
  copula?: string;
  /** A copula that is another word in another language: Polish "to". */
  ambiguousCopula?: string;
  /** Articles and possessives, skipped between a keyword and its code. */
  filler?: string;
  /** Points at a code in the same message: "this". */
  demonstrative?: string;
  /** Makes the following number an object, such as a recipient: "to", "at". */
  preposition?: string;
  /** Makes the following number a means: "with". */
  instrumental?: string;
  /** Tells the reader to send a text: "reply". */
  sendVerb?: string;
  /** Tells the reader to type or give a code: "enter". */
  inputVerb?: string;
  /** Tells the reader to keep a code secret: "never", "anyone". */
  secrecy?: string;
  /** A period after it does not end the sentence: "no", "ref". */
  abbreviation?: string;
  /** Marks a duration as the validity of the code: "expires". */
  validity?: string;
  /** Marks a duration as a waiting time: "resend", "arrives". */
  delay?: string;
  second?: string;
  minute?: string;
  hour?: string;
  day?: string;
}

export type KeywordRole = keyof KeywordTable;

export type Roles = Record<KeywordRole, boolean>;

/** Every `Roles` is a copy of it, because one object shape keeps reads fast. */
export const NO_ROLES: Roles = {
  otpNoun: false,
  codeNoun: false,
  ambiguousCodeNoun: false,
  passwordNoun: false,
  otpQualifier: false,
  authentication: false,
  nonOtpQualifier: false,
  nonOtpContext: false,
  nonOtpTopic: false,
  label: false,
  currency: false,
  unit: false,
  copula: false,
  ambiguousCopula: false,
  filler: false,
  demonstrative: false,
  preposition: false,
  instrumental: false,
  sendVerb: false,
  inputVerb: false,
  secrecy: false,
  abbreviation: false,
  validity: false,
  delay: false,
  second: false,
  minute: false,
  hour: false,
  day: false,
};
