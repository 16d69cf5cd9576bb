import type {KeywordTable} from '../keywordTable';

export const JAPANESE: KeywordTable = {
  otpNoun:
    '認証番号, 確認番号, 認証キー, パスコード, 確認用番号, 認証用番号, ワンタイムキー',
  codeNoun: 'コード',
  passwordNoun: 'パスワード, 暗証番号',
  otpQualifier:
    'ワンタイム, セキュリティ, セキュリティー, 確認, 確認用, 検証, 仮',
  authentication: '認証, 認証用, ログイン, 本人確認, 登録',
  nonOtpQualifier:
    'エラー, クーポン, 追跡, 予約, 招待, 紹介, プロモーション, キャンペーン, バー, 商品',
  nonOtpContext: 'クーポン, 割引, セール, 円引き',
  label: '番号, 末尾, 電話, 注文',
  currency: '円',
  unit: 'ポイント',
  copula: 'は, が, です',
  inputVerb: '入力',
  secrecy: '教え, 共有',
  validity: '有効, 以内, 期限',
  hour: '時間',
};
