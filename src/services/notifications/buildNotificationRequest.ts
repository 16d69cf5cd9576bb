import {canReplyTo} from '../../domain/address/canReplyTo';
import {isWarned, type Message} from '../../domain/message';
import type {Thread} from '../../domain/thread';
import type {
  NotificationChannel,
  NotificationRequest,
} from '../../native/NativeTextwardSms';
import {getCodeGuidance} from '../../shared/format/getCodeGuidance';
import {getSenderName, getThreadName} from '../../shared/format/senderNames';
import {i18n} from '../../shared/i18n/i18n';
import type {Settings} from '../settings/settingsSchema';

interface NotificationInput {
  thread: Thread;
  message: Message;
  /** The thread's unread messages, newest first. */
  unreadMessages: Message[];
  content: Settings['notificationContent'];
  regionCode: string;
  isUpdateOnly: boolean;
}

// Android drops text beyond 1,024 characters, and a large notification can overflow its transaction.
const MAX_LINE_LENGTH = 1000;

export function getChannel(message: Message): NotificationChannel {
  switch (message.displayedCategory) {
    case 'suspicious':
      return 'warnings';
    case 'otp':
      return isWarned(message) ? 'warnings' : 'codes';
    default:
      return 'messages';
  }
}

function getLineText(message: Message, {content}: NotificationInput): string {
  if (getChannel(message) === 'warnings') {
    return i18n.t(
      message.displayedCategory === 'otp'
        ? 'notifications.warnedCode'
        : 'notifications.suspicious',
    );
  }
  if (message.otpCode !== null && content !== 'textAndCodes') {
    return i18n.t('notifications.hiddenCode');
  }
  if (content === 'sender') {
    return i18n.t('notifications.newMessage');
  }
  if (message.body === '') {
    return i18n.t(
      message.isMms ? 'notifications.media' : 'notifications.newMessage',
    );
  }
  return message.body.slice(0, MAX_LINE_LENGTH);
}

/** Puts the sharing guidance of a cloud-checked code first, where a collapsed notification shows it. */
function getGuidedText(message: Message, input: NotificationInput): string {
  const text = getLineText(message, input);
  return message.otpPurpose !== null && getChannel(message) === 'codes'
    ? `${getCodeGuidance(message).text}\n${text}`
    : text;
}

function getSubtitle({displayedCategory, otpPurpose}: Message): string {
  const category = i18n.t(`verdict.category.${displayedCategory}`);
  return displayedCategory === 'otp' && otpPurpose !== null
    ? i18n.t('notifications.categoryAndPurpose', {
        category,
        purpose: i18n.t(`verdict.purpose.${otpPurpose}`),
      })
    : category;
}

export function buildNotificationRequest(
  input: NotificationInput,
): NotificationRequest {
  const {thread, message, regionCode} = input;
  const channel = getChannel(message);
  // Codes and warnings stand alone; ordinary texts accumulate like a chat.
  const chatMessages = input.unreadMessages
    .filter(unread => getChannel(unread) === channel)
    .reverse();
  // After the clock is set back, `message` can be older than every listed message.
  const isListed = chatMessages.some(({id}) => id === message.id);
  const lineMessages =
    channel === 'messages' && isListed ? chatMessages : [message];
  const canReply =
    channel === 'messages' &&
    thread.participants.length === 0 &&
    canReplyTo(message.address);
  return {
    channel,
    threadId: thread.id,
    messageId: message.id,
    title: getThreadName(thread, regionCode),
    subtitle: getSubtitle(message),
    lines: lineMessages.map(line => ({
      senderName: getSenderName(line, regionCode),
      text: getGuidedText(line, input),
      timestamp: line.timestamp,
    })),
    publicText: i18n.t('notifications.newMessage'),
    isUpdateOnly: input.isUpdateOnly,
    copyLabel:
      message.displayedCategory === 'otp' ? i18n.t('notifications.copy') : null,
    markReadLabel: i18n.t('notifications.markRead'),
    reply: canReply
      ? {
          label: i18n.t('notifications.reply'),
          address: message.address,
          subscriptionId: message.subscriptionId,
        }
      : null,
  };
}
