/** A range of UTF-16 indexes; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}
