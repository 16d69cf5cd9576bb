import type {PhraseList} from '../phraseList';

export const JAPANESE: PhraseList = {
  urgency: ['至急|緊急|利用停止|最終通告|最終警告', '# 時間以内'],
  paymentRequest: ['お支払いください|お振込みください|お支払い下さい'],
  detailsRequest: ['本人確認|情報を更新|情報の更新'],
  accountPretext: [
    'アカウント|口座|カード * 停止|制限|ロック|凍結|規制',
    '一時停止|一時制限|利用制限',
  ],
  activityPretext: [
    '不正利用|不正なアクセス|不正ログイン|異常なログイン|異常ログイン',
  ],
  billingPretext: ['未払い|未納|支払い方法に問題'],
  parcelPretext: [
    '持ち帰りました|不在の為|不在のため|宛先不明|住所が不明|配達できません',
  ],
  taxPretext: ['還付金|給付金|差押'],
  prizePretext: ['当選しました|ご当選'],
  jobPretext: ['副業|在宅ワーク'],
  threat: ['法的措置|法的手続|訴訟'],
  parcelTopic: ['お荷物'],
  contactRequest: ['ご連絡|お電話'],
};
