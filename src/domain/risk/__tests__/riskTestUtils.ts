import {assessRisk} from '../assessRisk';

export const PHONE_NUMBER = '+14155550132';
export const SHORT_CODE = '72166';

/** Assesses a message from a sender that is not a contact, unless `options` say otherwise. */
export function assessMessage(
  text: string,
  sender: string | null = null,
  options: {isKnownSender?: boolean | null; isOtp?: boolean} = {},
) {
  const {isKnownSender = false, isOtp = false} = options;
  return assessRisk({text, sender, isKnownSender}, {isOtp});
}
