import type {PhraseList} from '../phraseList';

export const GERMAN: PhraseList = {
  urgency: [
    'umgehend|unverzuglich|gesperrt|sperrung',
    'letzte mahnung|warnung|erinnerung',
    'innerhalb von? # stunden',
  ],
  paymentRequest: [
    'zahlen|bezahlen|uberweisen|begleichen sie',
    'jetzt bezahlen|zahlen',
  ],
  codeRequest: ['schick|schicke|sende|gib|nenne mir|uns den code'],
  detailsRequest: [
    'bestatigen|aktualisieren|verifizieren sie * daten|identitat|angaben|adresse|lieferadresse',
    'daten|identitat * bestatigen|aktualisieren|verifizieren',
  ],
  accountPretext: [
    'konto|karte|zugang * gesperrt|eingeschrankt|deaktiviert',
    'pushtan|phototan|securego|tan|registrierung|legitimation|zugang * lauft|abgelaufen|erneuern|aktualisieren',
  ],
  activityPretext: [
    'verdachtige|ungewohnliche aktivitat|aktivitaten|anmeldung|transaktion',
    'nicht sie waren',
  ],
  billingPretext: ['zahlung * fehlgeschlagen|abgelehnt'],
  parcelPretext: [
    'paket|sendung * nicht-zugestellt|zuruckgehalten|zoll|verteilzentrum|zuruckgesendet',
    'zollgebuhr|zollgebuhren',
    'adresse|lieferadresse * unvollstandig|fehlerhaft|falsch',
  ],
  taxPretext: ['steuererstattung|steuerruckerstattung|ruckerstattung'],
  prizePretext: ['sie haben * gewonnen'],
  messagePretext: ['neue sprachnachricht|voicemail'],
  newNumberPretext: [
    'meine neue nummer|handynummer',
    'handy * kaputt|verloren',
  ],
  familyGreeting: ['hallo|hi|hey mama|papa|oma'],
  accountTopic: ['sehr geehrter kunde', 'ihr konto'],
  parcelTopic: ['ihr paket', 'ihre sendung'],
};
