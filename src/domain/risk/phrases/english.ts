import type {PhraseList} from './phraseList';

const CURRENCY = '$|£|€|₹|₱|rs|rs.|inr|usd|gbp|eur|php';
const DETERMINER = 'the|your|ur|a|an|this|that';
const CHARGE =
  'fee|fees|fine|toll|tolls|bill|balance|dues|charge|charges|invoice|amount|debt|penalty|postage';
const UNPAID = 'outstanding|unpaid|overdue|pending';
const SECRET = 'code|otp|passcode|pin';
const SECRET_QUALIFIER =
  '#-digit|six-digit|four-digit|verification|security|confirmation|login|one-time|sms|otp|whatsapp|google';
const SECRET_NOUN_PHRASE = `the|your|ur|this|that? ${SECRET_QUALIFIER}? ${SECRET}`;
const DISCLOSE = 'send|tell|forward|share|give|text|read';

export const ENGLISH_PHRASES: PhraseList = {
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
    'courier|driver|rider|captain|technician',
    'delivery|pickup agent|partner|executive|associate|person|boy|driver',
    'at|on|upon|during the-time-of? delivery|pickup',
  ],
};
