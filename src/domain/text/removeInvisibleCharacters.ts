const INVISIBLE_CHARACTERS =
  /[\p{Cc}\p{Default_Ignorable_Code_Point}](?<![\t\n\r])/gu;

/** Removes control, zero-width and bidirectional characters; keeps tabs and line breaks. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}
