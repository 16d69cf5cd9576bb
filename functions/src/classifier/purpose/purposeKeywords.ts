/**
 * The purpose keywords of one language. Each field is a comma-separated list of words or phrases,
 * matched without regard to case, accents or hyphens. A `*` at either end matches the rest of a word.
 * Keywords in Arabic, Hebrew, Chinese, Japanese, Korean and Thai script match anywhere.
 */
export interface PurposeKeywords {
  login: string;
  payment: string;
  signup: string;
  delivery: string;
  /** Names an account change by itself: "reset", "payee". */
  accountChange: string;
  /** Names an account change in a sentence that also has a `setting`: "change". */
  changeVerb: string;
  setting: string;
  /** Marks security advice, whose other words say nothing about the purpose: "never". */
  advice: string;
}
