import type {ClassifyMessageRequest} from '../../domain/api/classifyMessage';
import {MAX_TEXT_LENGTH} from '../../domain/api/limits';
import type {Message} from '../../domain/message';
import {maskCodes} from '../../domain/redaction/maskCodes';

/** Such a text is not truncated: a verdict on its start could clear a scam at its end. */
export function isTooLongToCheck(message: Message): boolean {
  return message.body.length > MAX_TEXT_LENGTH;
}

export function buildCheckRequest(
  message: Message,
  hasContactsPermission: boolean,
): ClassifyMessageRequest {
  return {
    text: maskCodes(message.body, message.otpCode),
    sender: message.address === '' ? null : message.address,
    isKnownSender: hasContactsPermission ? message.senderName !== null : null,
  };
}
