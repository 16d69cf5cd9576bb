import type {KeywordTable} from '../keywordTable';

export const DUTCH: KeywordTable = {
  codeNoun: 'code',
  passwordNoun: 'wachtwoord',
  otpQualifier: 'beveiliging*, toegang*, eenmalig*',
  authentication: `inlog*, bevestig*, aanmeld*, activatie, activerings,
    in te loggen`,
  nonOtpQualifier: 'korting*, actie, fout, boeking*',
  nonOtpContext: 'korting*',
  label: 'rekening, bestelling',
  filler: 'je, jouw, uw, het',
  inputVerb: 'gebruik, voer',
  secrecy: 'nooit',
  validity: 'geldig, verloopt, binnen',
  second: 'seconden',
  minute: 'minuut',
  hour: 'uur',
};
