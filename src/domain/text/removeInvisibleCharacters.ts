const INVISIBLE_CHARACTERS =
  /(?![\t\n\r])[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

/** Removes control, zero-width and bidirectional characters; keeps tabs and line breaks. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}
