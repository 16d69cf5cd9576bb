import {isWarned, type Message} from '../../domain/message';
import {i18n} from '../i18n/i18n';

interface CodeGuidance {
  text: string;
  isAlert: boolean;
}

/** Returns the most urgent sharing advice that applies to the code in `message`. */
export function getCodeGuidance(message: Message): CodeGuidance {
  const purpose = message.otpPurpose ?? 'unknown';
  if (isWarned(message)) {
    return {text: i18n.t('codes.guidance.warned'), isAlert: true};
  }
  if (purpose === 'delivery') {
    return {text: i18n.t('codes.guidance.delivery'), isAlert: false};
  }
  return message.doNotShare
    ? {text: i18n.t(`codes.guidance.doNotShare.${purpose}`), isAlert: true}
    : {text: i18n.t('codes.guidance.general'), isAlert: false};
}
