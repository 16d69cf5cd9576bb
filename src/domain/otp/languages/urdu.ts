import type {KeywordTable} from '../keywordTable';

export const URDU: KeywordTable = {
  otpNoun: 'او ٹی پی',
  codeNoun: 'کوڈ',
  passwordNoun: 'پاس ورڈ',
  authentication: 'تصدیق*, توثیق*',
  nonOtpQualifier: 'پرومو',
  currency: 'روپے',
  copula: 'ہے',
  filler: 'آپ کا',
  validity: 'کارآمد, میعاد',
  minute: 'منٹ',
};
