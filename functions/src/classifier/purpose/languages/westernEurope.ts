import type {PurposeKeywords} from '../purposeKeywords';

export const WESTERN_EUROPE_KEYWORDS: Record<string, PurposeKeywords> = {
  spanish: {
    login:
      'iniciar sesion, inicio de sesion, inicia sesion, entrar, acceder, acceso, ingresar a, ingreso',
    payment: 'pago, pagar, compra, transferencia, transaccion, retiro, bizum',
    signup: 'registr*, crear, nueva cuenta, alta, activar, activacion',
    delivery: 'entrega, repartidor, paquete, recoger, recogida, mensajero',
    accountChange: 'restablec*, recuper*, desbloque*, beneficiario',
    changeVerb: 'cambi*, actualiz*, modific*, elimin*',
    setting: 'contrasena, clave, correo, telefono, numero, cuenta, datos',
    advice: 'nunca, nadie, no compartas, no lo compartas, si no, estafa*',
  },
  portuguese: {
    login:
      'entrar, entre no, entre na, acessar, acesso, aceder, iniciar sessao',
    payment: 'pagamento, pagar, compra, transferencia, transacao, pix, saque',
    signup: 'cadastr*, regist*, criar, nova conta, ativar, ativacao',
    delivery: 'entrega, entregador, encomenda, estafeta, retirada',
    accountChange: 'redefin*, recuper*, desbloque*',
    changeVerb: 'alter*, troc*, mud*, atualiz*, exclu*',
    setting:
      'senha, palavra passe, email, e mail, telefone, celular, conta, dados',
    advice: 'nunca, ninguem, nao compartilhe, nao partilhe, se nao, golpe*',
  },
  french: {
    login: 'connexion, connecter, connectez, acceder, identifier',
    payment: 'paiement, payer, achat, virement, transaction',
    signup: 'inscription, inscrire, creer, creation, activer',
    delivery: 'livraison, livreur, colis, retrait, coursier',
    accountChange: 'reinitialis*, recuperation, debloqu*, beneficiaire',
    changeVerb: 'chang*, modifi*, mettre a jour, mise a jour, supprim*',
    setting: 'mot de passe, adresse, e mail, email, numero, compte, plafond',
    advice:
      'jamais, personne, aucun, ne partagez, ne communiquez, si vous n, arnaque*',
  },
  german: {
    login: 'anmeld*, einlogg*, einzulogg*, anzumeld*, login*, zugang*',
    payment: '*zahlung*, *uberweisung*, bezahl*, kauf, einkauf, transaktion*',
    signup: 'registrier*, kontoeroffnung, erstell*, aktivier*, neues konto',
    delivery: 'zustell*, liefer*, paket*, abhol*, packstation, kurier*',
    accountChange:
      'zurucksetz*, zuruckzusetz*, *anderung*, wiederherstell*, entsperr*',
    changeVerb: 'andern, aktualisier*, losch*',
    setting: 'passwort, kennwort, e mail*, *nummer, konto, adresse, *limit',
    advice: 'niemals, niemand*, nicht weiter*, falls sie, wenn sie, betrug*',
  },
  italian: {
    login: 'accedere, accesso, accedi, entrare',
    payment: 'pagamento, pagare, acquisto, bonifico, transazione, ricarica',
    signup: 'registra*, iscrizione, iscriver*, creare, attivare, attivazione',
    delivery: 'consegna, corriere, pacco, ritiro, spedizione',
    accountChange: 'reimpost*, recuper*, ripristin*, sblocc*',
    changeVerb: 'cambi*, modific*, aggiorn*',
    setting:
      'la password, cambio password, tua password, email, e mail, numero, indirizzo',
    advice: 'nessuno, non condivider*, non comunicar*, se non, truff*',
  },
  dutch: {
    login: 'inlog*, in te loggen, aanmelden',
    payment: 'betaling, betalen, aankoop, overboeking, overschrijving',
    signup: 'registr*, aanmaken, aan te maken, activeren',
    delivery: 'bezorg*, pakket*, ophalen, afhaal*',
    accountChange: 'herstel*, opnieuw in te stellen',
    changeVerb: 'wijzig*, verander*',
    setting: 'wachtwoord, e mail*, *nummer, account',
    advice: 'nooit, niemand',
  },
  nordic: {
    login:
      'logga in, inloggning*, logge inn, innlogging*, logge ind, kirjautu*',
    payment: 'betalning*, betaling*, overforing*, overforsel*, maksu*',
    signup: 'registrer*, skapa konto, opprett*, opret*, rekisteroi*',
    delivery: 'leverans*, levering*, pakke*, hentekode, nouto*, lahety*',
    accountChange: 'aterstall*, tilbakestill*, nulstil*, palaut*',
    changeVerb: 'andra, endre, aendre, vaihta*',
    setting: 'losenord*, passord*, adgangskode*, salasan*',
    advice: 'aldrig, aldri, koskaan',
  },
};
