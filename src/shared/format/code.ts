/** Splits a six- or eight-digit code into halves ("904 318"); other codes are unchanged. */
export function groupCode(code: string): string {
  if (!/^(\d{6}|\d{8})$/.test(code)) {
    return code;
  }
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}

/** Separates the characters so that a screen reader says them one by one. */
export function spellCode(code: string): string {
  return code.split('').join(' ');
}
