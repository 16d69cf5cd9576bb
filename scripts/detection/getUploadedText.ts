import {MAX_TEXT_LENGTH} from '../../src/domain/api/limits';
import {maskCodes} from '../../src/domain/redaction/maskCodes';

/** Returns `text` as the app sends it for a cloud check. */
export function getUploadedText(text: string, otpCode: string | null): string {
  return maskCodes(text, otpCode).slice(0, MAX_TEXT_LENGTH);
}
