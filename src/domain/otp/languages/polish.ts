import type {KeywordTable} from '../keywordTable';

export const POLISH: KeywordTable = {
  codeNoun: 'kod, kodu, kodem',
  passwordNoun: 'hasło',
  otpQualifier: 'jednorazow*, bezpieczeństwa, dostępu, odbioru',
  authentication: 'weryfik*, autoryz*, logowani*, potwierdz*, aktywac*',
  nonOtpQualifier: 'rabatowy, promocyjny, pocztowy, błędu, rezerwacji',
  nonOtpContext: 'rabat*, promocj*, zniżk*',
  label: 'karty, rach, rachunek, kwota, zamówienie',
  currency: 'zł',
  ambiguousCopula: 'to',
  filler: 'twój, twoje',
  inputVerb: 'wpisz, podaj, użyj, wprowadź',
  secrecy: 'nikomu',
  abbreviation: 'rach',
  validity: 'ważny, ważne, wygasa, wygaśnie',
  second: 'sekund*',
  minute: 'minut, minuty',
  hour: 'godzin*',
};
