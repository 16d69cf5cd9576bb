import type {KeywordTable} from '../keywordTable';

export const MALAY: KeywordTable = {
  codeNoun: 'kod',
  passwordNoun: 'kata laluan',
  otpQualifier: 'keselamatan',
  authentication: 'pengesahan, sahkan, pengaktifan',
  nonOtpQualifier: 'promosi, tempahan, baucar',
  label: 'kad, akaun',
  copula: 'ialah',
  validity: 'sah, tamat',
  minute: 'minit',
};
