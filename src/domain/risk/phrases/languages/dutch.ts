import type {PhraseList} from '../phraseList';

export const DUTCH: PhraseList = {
  urgency: [
    'dringend|onmiddellijk|geblokkeerd|opgeschort',
    'laatste herinnering|aanmaning|waarschuwing',
    'binnen # uur',
  ],
  paymentRequest: ['betaal nu|direct|vandaag|via', 'voldoe * bedrag|betaling'],
  codeRequest: ['stuur|geef me|mij|ons de|die code'],
  detailsRequest: [
    'gegevens|identiteit * bijwerken|bevestigen|verifieren|controleren|bij-te-werken',
    'bevestig|verifieer|controleer|update uw|je gegevens|identiteit',
  ],
  accountPretext: [
    'rekening|account|betaalpas|bankpas|pas|app|digid * geblokkeerd|verloopt|vervalt|verlopen|quarantaine|beperkt',
    'nieuwe betaalpas|bankpas|scanner|digipas',
    'voorkom * blokkade|blokkering',
    'verifieer uw|je',
  ],
  activityPretext: [
    'verdachte activiteit|activiteiten|transactie|inlogpoging',
    'was|bent u dit niet',
    'nieuw apparaat|toestel',
  ],
  parcelPretext: [
    'pakket * douane|vastgehouden|niet-bezorgd|niet-bezorgen|niet-geleverd',
    'invoerrechten|douanekosten|inklaringskosten',
  ],
  tollPretext: [
    'openstaande schuld|boete|vordering|aanslag',
    'beslaglegging|deurwaarder|verkeersboete',
  ],
  taxPretext: ['teruggave|belastingteruggave|terugbetaling'],
  prizePretext: ['u|je heeft|hebt * gewonnen'],
  newNumberPretext: [
    'mijn nieuwe|nieuw nummer',
    'telefoon * kapot|stuk|gevallen',
  ],
  familyGreeting: ['hoi|hey|hallo mam|pap|mama|papa'],
  accountTopic: ['geachte|beste klant', 'uw rekening|account|betaalpas'],
  parcelTopic: ['uw|je pakket'],
};
