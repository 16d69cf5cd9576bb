import type {KeywordTable} from '../keywordTable';

export const BENGALI: KeywordTable = {
  otpNoun: 'ওটিপি',
  otpQualifier: 'ওয়ান টাইম',
  codeNoun: 'কোড, কোডটি',
  passwordNoun: 'পিন, পাসওয়ার্ড',
  authentication: 'যাচাই*, ভেরিফিকেশন, লগইন',
  nonOtpQualifier: 'প্রোমো, কুপন, পোস্ট',
  nonOtpContext: 'ছাড়, অফার',
  currency: 'টাকা, tk',
  copula: 'হল, হলো, হচ্ছে',
  filler: 'আপনার',
  validity: 'মেয়াদ, বৈধ, মধ্যে',
  minute: 'মিনিট*',
};
