import type {KeywordTable} from '../keywordTable';

export const GREEK: KeywordTable = {
  codeNoun: 'κωδικ*',
  otpQualifier: 'ασφαλείας, μιας χρήσης, πρόσβασης',
  authentication: 'επαλήθευσ*, επιβεβαίωσ*, σύνδεσ*, ενεργοποίησ*',
  nonOtpQualifier: 'έκπτωσης, προσφοράς, κράτησης, ταχυδρομικός, πληρωμής',
  nonOtpContext: 'έκπτωσ*, προσφορ*',
  label: 'κάρτα',
  copula: 'είναι',
  filler: 'ο, σας, σου',
  validity: 'ισχύ*, λήγει',
  minute: 'λεπτά, λεπτό',
};
