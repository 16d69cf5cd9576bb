import type {KeywordTable} from '../keywordTable';

export const CZECH: KeywordTable = {
  codeNoun: 'kód',
  passwordNoun: 'heslo',
  otpQualifier: 'jednorázov*, bezpečnostní',
  authentication: 'ověř*, přihl*, potvr*, autorizační, aktivační',
  nonOtpQualifier: 'slevový, chyby',
  nonOtpContext: 'slev*',
  currency: 'kč',
  ambiguousCopula: 'je',
  filler: 'váš',
  inputVerb: 'zadejte',
  validity: 'platí, platn*',
  hour: 'hodin*',
};
