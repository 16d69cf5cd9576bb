import type {PhraseGroup} from '../phrases/phraseList';
import type {ReasonCode} from '../reasonCodes';

export type ReasonTable = Partial<Record<PhraseGroup, ReasonCode>>;

const OFFER_PRETEXTS: ReasonTable = {
  prizePretext: 'prize_pretext',
  jobPretext: 'job_pretext',
  moneyPretext: 'money_pretext',
};

export const PRETEXTS: ReasonTable = {
  accountPretext: 'account_pretext',
  verificationPretext: 'account_pretext',
  activityPretext: 'activity_pretext',
  billingPretext: 'billing_pretext',
  parcelPretext: 'parcel_pretext',
  tollPretext: 'toll_pretext',
  taxPretext: 'tax_pretext',
  messagePretext: 'message_pretext',
  ...OFFER_PRETEXTS,
};

export const TOPICS: ReasonTable = {
  accountTopic: 'account_pretext',
  parcelTopic: 'parcel_pretext',
  prizeTopic: 'prize_pretext',
  moneyTopic: 'money_pretext',
};

export const OFFER_GROUPS = new Set(Object.keys(OFFER_PRETEXTS));
export const OFFER_REASONS = Object.values(OFFER_PRETEXTS);
export const PRETEXT_REASONS = Object.values(PRETEXTS);
