const PLAIN_ASCII = /^[ -~\t\n\r]*$/;

/** Whether `text` has only printable ASCII characters, tabs and line breaks. */
export function isPlainAscii(text: string): boolean {
  return PLAIN_ASCII.test(text);
}
