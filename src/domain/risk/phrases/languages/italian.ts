import type {PhraseList} from '../phraseList';

export const ITALIAN: PhraseList = {
  urgency: [
    'immediatamente|bloccato|bloccata|sospeso|sospesa',
    'ultimo avviso',
    'entro # ore',
  ],
  paymentRequest: [
    'paga|pagare ora|subito|adesso',
    'effettua|effettuare il pagamento',
  ],
  codeRequest: ['mandami|inviami|dimmi|girami il codice'],
  detailsRequest: [
    'aggiorna|aggiornare|verifica|verificare|conferma|confermare i|la? tuoi|suoi|tua|sua? dati|identita',
  ],
  accountPretext: [
    'conto|carta|account|utenza|utenze * bloccato|bloccata|sospeso|sospesa|sospese|limitato|limitata|disattivata',
    'evitare il|la blocco|sospensione',
  ],
  activityPretext: [
    'accesso|attivita|pagamento|dispositivo * anomalo|anomala|sospetto|sospetta|non-autorizzato|non-riconosciuto',
    'se non sei|e stato? tu|lei',
    'anomalia',
  ],
  parcelPretext: [
    'pacco|spedizione * trattenuto|giacenza|bloccato|sospeso|dogana',
    'indirizzo * errato|incompleto',
    'spese doganali',
  ],
  taxPretext: ['rimborso * fiscale|disponibile|#'],
  prizePretext: ['hai vinto', 'sei stato selezionato'],
  newNumberPretext: ['mio nuovo numero', 'telefono|cellulare * rotto|perso'],
  familyGreeting: ['ciao mamma|papa'],
  accountTopic: ['gentile cliente'],
  parcelTopic: ['tuo|suo pacco'],
  contactRequest: ['chiama|chiami|contatti|contattare'],
};
