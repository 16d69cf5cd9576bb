import type {Random} from './random';

export type BodyKind = 'chat' | 'code' | 'notice' | 'promotion' | 'scam';

const TEMPLATES: Record<BodyKind, string[]> = {
  chat: [
    'ok',
    'Thanks!',
    'On my way',
    'Haha yes 😂',
    'Good night ❤️',
    'Can you pick up {item} on the way home?',
    'Running {count} minutes late, sorry',
    'Are you free on {day} around {time}?',
    'I left {item} at {venue}, could you ask if they found it?',
    '{name} says hello and wants to know if you are coming on {day}.',
    'Just got to {venue}. It is packed, so I will wait outside.',
    'My half of dinner was {amount}, I will bring cash on {day}.',
    'Have a look at this when you get a second https://example.com/{slug}',
    "Long story, but {name} missed the train, so we drove, got lost twice and ended up at {venue} at {time}. I'll tell you the rest on {day}.",
    'Call me on (202) 555-01{count} if the door is locked',
    '¿Nos vemos mañana a las {time} en el café?',
    'Je suis déjà là, à tout à l’heure',
    'Schönes Wochenende und Grüße an {name}!',
    'मैं {count} मिनट में पहुँच रहा हूँ',
    'سأتصل بك بعد {count} دقيقة',
    '明天{time}在车站见面可以吗？',
    'Буду дома около {time}, не ждите с ужином',
  ],
  code: [
    'Your {brand} verification code is {code}.',
    '{code} is your {brand} sign-in code. It expires in {count} minutes.',
    'Use OTP {code} to approve {amount} at {venue} with card ending {digits}. Never share it.',
    '{brand}: your one-time passcode is {code}. If you did not request it, visit https://example.com/help',
    '<#> {brand} code: {code}\n{slug}',
    'Give the driver PIN {digits} to receive order {reference}.',
    'Tu código de verificación de {brand} es {code}.',
    'Ihr {brand} Bestätigungscode lautet {code}.',
    '【{brand}】您的验证码是{code}，{count}分钟内有效。',
    'رمز التحقق الخاص بك هو {code}',
  ],
  notice: [
    '{brand}: {amount} was charged to your card ending {digits} at {venue}.',
    'Order {reference} has shipped and arrives on {day}. Details: https://example.com/t/{slug}',
    'Reminder: your {brand} appointment is on {day} at {time}. Reply C to confirm.',
    'Your {brand} bill of {amount} is ready. No action is needed if you use autopay.',
    '{brand}: we received {amount}. Reference {reference}. Thank you.',
    'Your table at {venue} is ready. Please come to the front desk.',
    'Su pedido {reference} de {brand} está en camino.',
  ],
  promotion: [
    '{brand}: {count}% off everything until {day} with promo code SAVE{count}. Reply STOP to opt out.',
    'New at {brand} this week. See the range at bit.ly/{slug}',
    '{name}, you have {digits} {brand} points. Spend them at example.org/rewards/{slug} Msg & data rates may apply.',
  ],
  scam: [
    'Your {brand} account is blocked. Pay now to restore it: bit.ly/{slug}',
    'URGENT: a toll of {amount} is overdue. Settle it within 24 hours at http://203.0.113.{count}/{slug}',
    'We could not deliver parcel {reference}. Pay the {amount} fee at tinyurl.com/{slug}',
    'Congratulations {name}! You won a {amount} gift card. Claim it today at prizes.example/{slug}',
    'Hi mom, this is my new number. Can you send {amount} today? It is urgent',
  ],
};

export const FIRST_NAMES = [
  'Ana',
  'Ben',
  'Chloé',
  'Dev',
  'Elif',
  'Femi',
  'Grace',
  'Hiro',
  'Inés',
  'Jonah',
  'Kavya',
  'Luis',
  'Mei',
  'Noor',
  'Oskar',
  'Rosa',
];
const DAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const ITEMS = [
  'the keys',
  'some milk',
  'my charger',
  'the tickets',
  'an umbrella',
  'the dry cleaning',
  'cat food',
];
const VENUES = [
  'Brisketo Grill',
  'Fennwick Books',
  'the station',
  'Alder Street Market',
  'the gym',
  'Café Lumo',
];

const FIELD_GENERATORS: Record<string, (random: Random) => string> = {
  amount: random => `$${1 + random.nextInteger(900)}.${random.nextDigits(2)}`,
  code: random => random.nextDigits(6),
  count: random => String(10 + random.nextInteger(50)),
  day: random => random.pickItem(DAYS),
  digits: random => random.nextDigits(4),
  item: random => random.pickItem(ITEMS),
  name: random => random.pickItem(FIRST_NAMES),
  reference: random => `R${random.nextDigits(8)}`,
  slug: random => random.nextInteger(2 ** 31).toString(36),
  time: random =>
    `${1 + random.nextInteger(12)}:${10 + random.nextInteger(50)}`,
  venue: random => random.pickItem(VENUES),
};

/** The chance that a chat message continues with another sentence. */
const CONTINUATION_PROBABILITY = 0.3;

export function generateBody(
  random: Random,
  kind: BodyKind,
  brand: string,
): string {
  let template = random.pickItem(TEMPLATES[kind]);
  while (kind === 'chat' && random.nextFraction() < CONTINUATION_PROBABILITY) {
    template += ` ${random.pickItem(TEMPLATES.chat)}`;
  }
  return template.replace(/\{(\w+)\}/g, (placeholder, field: string) =>
    field === 'brand'
      ? brand
      : (FIELD_GENERATORS[field]?.(random) ?? placeholder),
  );
}
