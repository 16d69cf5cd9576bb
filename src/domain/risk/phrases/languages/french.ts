import type {PhraseList} from '../phraseList';

export const FRENCH: PhraseList = {
  urgency: [
    'immediatement|bloque|bloquee|suspendu|suspendue',
    'dernier rappel|avis|avertissement',
    'sous|dans-les 24|48 h|heures',
  ],
  paymentRequest: [
    'payez|reglez maintenant|votre|vos|les|la',
    'veuillez|merci-de payer|regler|regulariser',
  ],
  codeRequest: [
    'envoie|envoyez|donne|donnez|communiquez moi|nous le|votre code',
  ],
  detailsRequest: [
    'mettre|mettez a jour vos|votre informations|coordonnees|adresse|dossier',
    'confirmez|confirmer|verifiez|verifier vos|votre informations|coordonnees|identite|adresse',
  ],
  accountPretext: [
    'compte|carte|acces * bloque|bloquee|suspendu|suspendue|restreint|desactive|desactivee',
    'carte vitale * expire|disponible|renouvellement|jour',
    'nouvelle carte vitale',
  ],
  activityPretext: [
    'activite|connexion|transaction|operation suspecte|inhabituelle|frauduleuse',
    "si vous n'etes pas a l'origine",
    "si ce n'est|n'etait pas vous",
  ],
  billingPretext: [
    'paiement|prelevement * refuse|echoue|rejete',
    'abonnement * expire|suspendu',
  ],
  parcelPretext: [
    'colis * pas-pu|en-attente|bloque|retenu|suspendu|ne-rentrait|douane',
    'adresse * incomplete|incorrecte',
    'frais de douane|port|reexpedition',
    'echec de livraison',
  ],
  tollPretext: [
    'amende|contravention|peage * impayee|impaye|retard|majoration|attente',
    'retard de paiement',
    "crit'air",
  ],
  taxPretext: [
    "remboursement * attente|#|d'impot|d'impots",
    'cpf|solde-de-formation|indemnite-carburant',
  ],
  prizePretext: ['vous avez gagne|ete-selectionne|ete-tire'],
  jobPretext: ['emploi|travail * temps-partiel|domicile'],
  newNumberPretext: ['mon nouveau numero', 'telephone|portable * casse|tombe'],
  familyGreeting: ['coucou|salut|bonjour maman|papa'],
  accountTopic: ['cher|chere client|cliente', 'votre compte|carte'],
  parcelTopic: ['votre colis'],
  contactRequest: ['appelez|contactez|rappelez'],
};
