import {count} from 'sms-length';

/** The longest body that the app sends, in UTF-16 code units: 11 GSM-7 or 24 UCS-2 segments. */
export const MAX_BODY_LENGTH = 1600;

interface SegmentUsage {
  /** 0 for an empty body. */
  segmentCount: number;
  /** The characters that still fit in the last segment. */
  remainingCharacters: number;
}

/** Counts the SMS segments that sending `body` takes. */
export function countSegments(body: string): SegmentUsage {
  const {messages, remaining} = count(body);
  return {segmentCount: messages, remainingCharacters: remaining};
}
