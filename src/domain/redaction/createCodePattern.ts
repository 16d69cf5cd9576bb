const SEPARATORS = '[^A-Za-z\\d]*?';

/** Matches `otpCode` in the output of `foldCharacters`, in any case and with any separators. */
export function createCodePattern(otpCode: string): RegExp {
  const characters = otpCode.match(/[A-Za-z\d]/g) ?? [];
  return new RegExp(characters.join(SEPARATORS), 'gi');
}
