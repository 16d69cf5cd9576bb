import type {PhraseList} from '../phraseList';

const CURRENCY = '$|£|€|₹|₱|rs|rs.|inr|usd|gbp|eur|php';
const DETERMINER = 'the|your|ur|a|an|this|that';
const CHARGE =
  'fee|fees|fine|toll|tolls|bill|balance|dues|charge|charges|invoice|amount|debt|penalty|postage';
const UNPAID = 'outstanding|unpaid|overdue|pending';
const SECRET = 'code|otp|passcode|pin';
const SECRET_QUALIFIER =
  '#-digit|six-digit|four-digit|verification|security|confirmation|login|one-time|sms|otp|whatsapp|google';
const SECRET_NOUN_PHRASE = `the|your|ur|this|that? ${SECRET_QUALIFIER}? ${SECRET}`;
const REVIEW =
  'update|verify|confirm|validate|reconfirm|re-enter|enter|provide|submit|correct|complete|fill-in|reverify|re-verify';
const DETAILS_QUALIFIER =
  'account|bank|banking|personal|security|login|address|delivery|shipping|contact|tax|kyc';
const DISCLOSE = 'send|tell|forward|share|give|text|read';

/** What an English message asks its reader to do. */
export const ENGLISH_REQUESTS: PhraseList = {
  urgency: [
    'urgent|urgently|immediately|immediate-action|asap',
    'blocked|suspended|deactivated|suspension|deactivation',
    'account|card|access is|was|has-been|will-be? temporarily? locked|frozen|restricted|disabled|terminated',
    'will-be disconnected|terminated|block',
    'within the-next? # hour|hours|hr|hrs|h',
    'in the-next? 12|24|48 hours|hrs',
    'act now|fast|today',
    'action required|needed',
    'final|last notice|warning|reminder',
    'last chance',
    'expires|expire|expiring today|tonight',
  ],
  paymentRequest: [
    'pay|repay now|today|immediately|urgently|here|online|at|via|asap',
    'please|pls|plz|kindly|must pay|repay|remit',
    'need|needs|have|required to pay',
    'click|tap here? to pay',
    `pay|send|transfer|wire|remit|deposit me|us? ${CURRENCY} #`,
    'pay|repay me|us? #',
    'send|transfer|wire me|us? # dollars|pounds|euros|rupees|pesos',
    'send|transfer|wire me|us? the|some? money|funds|cash|payment|bitcoin|btc',
    `pay|settle|clear ${DETERMINER}? ${UNPAID}|small|processing|customs|delivery|redelivery|shipping|release|registration|electricity? ${CHARGE}`,
    `pay ${DETERMINER} ${CURRENCY} #`,
    `make|complete|submit ${DETERMINER}? payment`,
    'payment is? required|needed|overdue',
    `unpaid|overdue ${CHARGE}|payment`,
    'update|confirm|verify your? payment|billing|card details|information|info|method',
    'buy me|us? a|some? gift-card|gift-cards',
  ],
  codeMention: [
    'otp|passcode',
    `${SECRET_QUALIFIER} code|pin`,
    'code is? #',
    'code by mistake|accident',
    'sent|texted|receive|received|get|got you? a|my|the code',
  ],
  codeRequest: [
    `${DISCLOSE} me|us? back|out? ${SECRET_NOUN_PHRASE}`,
    `${DISCLOSE} me|us|the|your|ur|this|that #-digit|six-digit|four-digit verification|security ${SECRET}`,
    `reply|respond back? with ${SECRET_NOUN_PHRASE}`,
    `provide me|us with? ${SECRET_NOUN_PHRASE}`,
    `provide the|your|this? ${SECRET} to our|me|us`,
    `what-is|what's|whats the|that ${SECRET} you|u got|received|just`,
  ],
  pronounRequest: [
    `${DISCLOSE} it|this|that back? to|with me|us|our`,
    'send|text|read|forward it back',
    'send|text|tell|give me|us it',
    'reply with it',
    'can|could|would you|u please|pls? send|forward|share it',
  ],
  courierMention: [
    'courier|driver|rider|captain|technician|engineer|installer|cashier',
    'delivery|pickup agent|partner|executive|associate|person|boy|driver',
    'at|on|upon|during the-time-of? delivery|pickup',
  ],
  secretRequest: [
    `${DISCLOSE}|provide|reply-with me|us? your|ur * cvv|cvc|card-number|atm-pin|upi-pin|mpin|ssn|social-security-number|banking-password|seed-phrase|recovery-phrase`,
    'send|provide|reply-with us? your|ur? full? name * age|occupation|country|bank-details',
  ],
  detailsRequest: [
    `${REVIEW} your|ur|the? ${DETAILS_QUALIFIER}? details|detail|information|info|identity|credentials|records|documents|document`,
    `${REVIEW}|link|upload your|ur|the? kyc|ekyc|pan|pancard|aadhaar|aadhar|ssn|password|cvv|card-number|seed-phrase|recovery-phrase`,
    `${REVIEW} your|ur|the? correct|complete|full? delivery|shipping|home|mailing? address`,
  ],
  threat: [
    'arrest-warrant|warrant-has-been-issued|warrant-for|be-arrested|lawsuit|prosecution|legal-action|legal-proceedings',
    'electricity|power * disconnected|disconnect * tonight|today',
    'electricity|electric|power officer',
    'kyc|ekyc * expired|expire|suspended|pending|blocked|block|incomplete',
    'sim|ssn|social-security * suspended|blocked|block|deactivated|compromised',
    'your * viruses|virus|malware|hacked|infected',
    'warranty * expire|expired|expiring',
    "your vehicle|vehicle's|car|car's|auto extended? warranty",
    'complete|update your? kyc',
    'norton|mcafee|geek-squad * renewed|charged|renewal',
  ],
  contactRequest: [
    'call|calling|ring|phone|dial|contact|whatsapp|telegram|viber|helpline|reach',
    'text|txt|send|email|mail * to|at|on',
  ],
  linkActivation: [
    'reply * y|yes|1 * exit|reopen|re-open|activate-the-link',
    'exit|close the|this? text? sms|message * reopen|re-open|open-it-again',
    'copy * link|url|it * safari',
  ],
};
