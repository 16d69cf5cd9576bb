import type {Message} from '../../domain/message';
import {getOtpExpiry} from '../../domain/otp/otpExpiry';

export type CodeMessage = Message & {otpCode: string};

/** The code of a suspicious message is not offered for copying. */
export function hasCopyableCode(message: Message): message is CodeMessage {
  return message.otpCode !== null && message.displayedCategory !== 'suspicious';
}

export function isCodeActive(message: Message, now: number): boolean {
  return now < getOtpExpiry(message).expiresAt;
}
