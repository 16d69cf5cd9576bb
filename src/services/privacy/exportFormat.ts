import {APP_VERSION} from '../../config/appVersion';
import type {Message} from '../../domain/message';
import type {Settings} from '../settings/settingsSchema';

/** Increases when a field is removed or changes meaning. See docs/privacy.md. */
const EXPORT_FORMAT_VERSION = 1;

export function buildExportHeader(settings: Settings, exportedAt: number) {
  return {
    format: 'textward-export',
    version: EXPORT_FORMAT_VERSION,
    appVersion: APP_VERSION,
    exportedAt,
    settings,
  };
}

/** Names every field, so that a change to `Message` cannot change the format unnoticed. */
export function toMessageRecord(message: Message) {
  return {
    id: message.id,
    threadId: message.threadId,
    address: message.address,
    body: message.body,
    timestamp: message.timestamp,
    direction: message.direction,
    status: message.status,
    isRead: message.read,
    isDelivered: message.isDelivered,
    isMms: message.isMms,
    attachmentCount: message.attachmentCount,
    userOverride: message.userOverride,
    verdict: message.direction === 'in' ? toVerdictRecord(message) : null,
  };
}

function toVerdictRecord(message: Message) {
  return {
    category: message.category,
    source: message.categorySource,
    riskScore: message.riskScore,
    reasons: message.reasons,
    reasonEvidence: message.reasonEvidence,
    riskyLinks: message.riskyLinks,
    otpCode: message.otpCode,
    otpExpirySeconds: message.otpExpirySeconds,
    otpPurpose: message.otpPurpose,
    doNotShare: message.doNotShare,
  };
}
