import {MAX_NOTE_LENGTH, MAX_TEXT_LENGTH} from '../api/limits';
import type {SubmitReportRequest} from '../api/submitReport';
import type {Category} from '../verdict';
import {redactText} from './redactText';

/** Its length is fixed, so it does not reveal the length of the sender. */
const SENDER_MASK = '***';
const VISIBLE_SENDER_LENGTH = 2;

interface ReportDraft {
  text: string;
  sender: string;
  otpCode: string | null;
  originalCategory: Category;
  suggestedCategory: Category;
  note: string;
}

/** Returns the exact `submitReport` payload for `draft`. */
export function redactReport(draft: ReportDraft): SubmitReportRequest {
  const senderSuffix = Array.from(draft.sender.trim())
    .slice(-VISIBLE_SENDER_LENGTH)
    .join('');
  return {
    redactedText: redactText(draft.text, draft.otpCode).slice(
      0,
      MAX_TEXT_LENGTH,
    ),
    senderMasked: SENDER_MASK + senderSuffix,
    originalCategory: draft.originalCategory,
    suggestedCategory: draft.suggestedCategory,
    note: redactText(draft.note.trim(), draft.otpCode).slice(
      0,
      MAX_NOTE_LENGTH,
    ),
  };
}
