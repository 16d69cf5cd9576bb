import type {KeywordTable} from '../keywordTable';

export const ITALIAN: KeywordTable = {
  codeNoun: 'codice',
  otpQualifier: `sicurezza, accesso, temporanea, temporaneo, monouso, conferma,
    ritiro`,
  authentication: `accedere, attivazione, autenticazione, registrazione,
    confermare, autorizzare`,
  nonOtpQualifier: `sconto, promozionale, prenotazione, errore, cliente,
    fiscale, postale, spedizione, tracciamento`,
  nonOtpContext: 'sconto, sconti, offerta, prenotazione',
  label: 'carta, conto, ordine, spedizione, importo, chiama, chiama il',
  copula: 'come',
  ambiguousCopula: 'è',
  filler: 'il, tuo, suo, di, questo',
  preposition: 'per',
  inputVerb: 'inserisci, inserire, utilizza, comunica',
  secrecy: 'nessuno, condivid*',
  validity: 'scade, scadrà, entro',
  second: 'secondi',
  minute: 'minuti',
  hour: 'ora, ore',
  day: 'giorno, giorni',
};
