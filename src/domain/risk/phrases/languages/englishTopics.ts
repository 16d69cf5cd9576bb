import type {PhraseList} from '../phraseList';

export const ENGLISH_TOPICS: PhraseList = {
  accountTopic: [
    'your|ur online|bank|debit|credit? account|acct|a-c|wallet|banking|identity|credentials',
    'your|ur debit|credit|bank card',
    'verification|reactivate|kyc|security-alert|fraud-alert|security-team|recent-activity',
    'to verify|dispute',
    'dear customer|user|client|member|cardholder|valued',
  ],
  parcelTopic: [
    'your * package|parcel|shipment|consignment',
    'shipping|delivery address|fee|preferences',
  ],
  prizeTopic: [
    'your|a|free|# bonus',
    'prize|prizes|raffle|gift-card|winners|giveaway|voucher|cashback|freebie|winner|winnings',
    'claim now|your|ur|#|free|up-to',
    'to claim|redeem',
    'free cash|credit|credits|#|iphone|p|php',
    'win|won up-to|big|p|php|$|£',
    'up-to # p|php|pesos',
    'chance to win * #|$|£|p|php|iphone',
  ],
  moneyTopic: [
    'withdraw|withdrawal|rebate|payout|payouts|usdt|btc|bitcoin|millionaire|lenders|cash-out|cashout|betting|turnover',
    'earn up-to|#|$|£|money|extra|rs',
  ],
  routineTopic: [
    'appointment|appt|reservation|booking|prescription|rx|patient|clinic|dental|dentist|doctor|dr|pharmacy|vet',
    'statement|receipt|estimate|quote|invoice|rent|lease|tenant|resident|maintenance|technician|school|class|lesson|table',
    'out-for-delivery|has-shipped|has-been-delivered|was-delivered|on-its-way|on-the-way|ready-for-pickup|ready-for-collection',
    'data-rates|feedback|a-review|test-result|test-results|arriving|shipped|court|shift|flight|check-in|will-arrive|autopay|past-due|renews',
    'thanks|thank-you for visiting|choosing|shopping|your-order|your-purchase',
  ],
  personalTone: ["i|i'm|i've|i'll|me|lol|haha|omg|btw"],
};
