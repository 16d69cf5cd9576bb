import type {DeviceContact} from '../../src/native/adapters';
import type {StoreRowInput} from '../fakes/systemStore';
import {SAMPLE_CONTACTS, SAMPLE_NUMBERS} from './sampleContacts';

export interface SampleInbox {
  /** Oldest first. */
  rows: StoreRowInput[];
  contacts: DeviceContact[];
}

type SampleMessage = [
  ageMs: number,
  body: string,
  fields?: Partial<StoreRowInput>,
];

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const {mom, dad, priya, marcus, landlord, layla, dentist} = SAMPLE_NUMBERS;
const UNREAD = {isRead: false};
const SENT = {box: 'sent', isDelivered: true} as const;
const PICTURE = {table: 'mms', attachmentCount: 1} as const;
const GROUP: Partial<StoreRowInput> = {
  table: 'mms',
  participants: [priya, marcus],
};

const MESSAGES_BY_ADDRESS: Record<string, SampleMessage[]> = {
  ORLAVN: [
    [
      9 * DAY_MS,
      'Orlavn Bank: your statement for card ending 7742 is ready in the app.',
    ],
    [
      4 * DAY_MS,
      'Orlavn Bank: a deposit of $1,840.00 has reached your checking account.',
    ],
    [
      DAY_MS + 2 * HOUR_MS,
      '$42.50 was charged to your card ending 7742 at Brisketo Grill.',
    ],
    [
      MINUTE_MS,
      '904318 is the OTP for your $24.99 purchase at Fennwick Books. Valid for 10 minutes.',
      UNREAD,
    ],
  ],
  PARCEL: [
    [2 * DAY_MS, 'Your order has shipped. Track it here: tinyurl.com/pcl-7731'],
    [
      4 * MINUTE_MS,
      'Your driver is three stops away. Your delivery code is 5302. It expires in 30 minutes.',
    ],
  ],
  Quenzy: [
    [12 * DAY_MS, 'Your Quenzy verification code is 220571.'],
    [
      2 * HOUR_MS,
      'Use code 591-746 to sign in to Quenzy. Never share it with anyone.',
    ],
  ],
  Drovia: [
    [
      21 * HOUR_MS,
      'Your Drovia security code is 738204. Enter it to change your password.',
    ],
  ],
  '55512': [
    [
      6 * DAY_MS,
      'Tu código de verificación de Velmora es 662019. Caduca en 5 minutos.',
    ],
  ],
  NIMBRL: [
    [20 * DAY_MS, 'Nimbrel Mobile: you have used 80% of your data this month.'],
    [
      2 * DAY_MS + 5 * HOUR_MS,
      'Your Nimbrel Mobile bill is ready to view in the app.',
    ],
  ],
  '55588': [
    [
      3 * DAY_MS + HOUR_MS,
      'Brisketo Grill: take 20% off this weekend with promo code GRILL20. Reply STOP to opt out.',
    ],
  ],
  AVELUN: [
    [
      8 * DAY_MS,
      'Avelun Air: flight AV 218 to Denver now boards at gate B14. Booking reference K7QX2M.',
    ],
  ],
  '+12025550147': [
    [
      98 * MINUTE_MS,
      'Your account is blocked. Pay now to restore access: bit.ly/orl-pay',
      UNREAD,
    ],
  ],
  '+13055550182': [
    [
      DAY_MS + 7 * HOUR_MS,
      'URGENT: you have an unpaid toll of $6.99. Pay now or your license will be suspended within 24 hours: http://203.0.113.24/toll',
    ],
  ],
  '0RLAVNBANK': [
    [
      5 * DAY_MS,
      'Urgent: your card has been blocked. Pay the $2 fee now to unlock it at tinyurl.com/orlavn-card',
    ],
  ],
  '+17185550109': [
    [
      3 * DAY_MS + 6 * HOUR_MS,
      'Hi, here are the photos from the open house: bit.ly/elm-st-photos',
    ],
  ],
  '+14045550133': [
    [
      7 * DAY_MS,
      'This is Sam from the bike shop. Your wheel is ready whenever you are.',
    ],
  ],
  [mom]: [
    [3 * DAY_MS + 30 * MINUTE_MS, 'Did the sweater fit?'],
    [3 * DAY_MS + 22 * MINUTE_MS, 'Perfectly. I have worn it all week', SENT],
    [3 * DAY_MS + 20 * MINUTE_MS, 'Look who found the wrapping paper', PICTURE],
    [DAY_MS + 50 * MINUTE_MS, 'Lunch tomorrow? The noodle place on 9th?', SENT],
    [DAY_MS + 41 * MINUTE_MS, 'Yes please! I will book a table'],
    [DAY_MS + 40 * MINUTE_MS, 'Bring the blue dish if you remember'],
    [35 * MINUTE_MS, 'Just got here, we have the table by the window', SENT],
    [29 * MINUTE_MS, 'Running ten minutes late, order for me ❤️', UNREAD],
  ],
  [dad]: [
    [6 * DAY_MS + 2 * HOUR_MS, 'Found your old guitar in the attic. Keep it?'],
    [2 * DAY_MS + 9 * HOUR_MS, 'What time do you land?'],
    [2 * DAY_MS + 8 * HOUR_MS, 'Around six if we leave on time', SENT],
    [
      2 * DAY_MS + 7 * HOUR_MS,
      'Safe flight. It is cold here, bring a real coat',
    ],
    [2 * DAY_MS + HOUR_MS, 'Landed. Will call from the taxi', SENT],
  ],
  [priya]: [
    [5 * HOUR_MS + 20 * MINUTE_MS, 'Are we still on for climbing on Thursday?'],
    [5 * HOUR_MS + 12 * MINUTE_MS, 'Definitely. 6:30?', SENT],
    [5 * HOUR_MS + 10 * MINUTE_MS, 'Works for me'],
    [
      5 * HOUR_MS + 9 * MINUTE_MS,
      'They reset the whole back wall: https://example.com/new-routes',
    ],
    [
      4 * DAY_MS + 3 * HOUR_MS,
      'Cabin is booked for the long weekend! Who is driving?',
      GROUP,
    ],
  ],
  [marcus]: [
    [
      10 * DAY_MS + HOUR_MS,
      'Thanks for helping with the move. I owe you a pizza',
    ],
    [10 * DAY_MS, 'Two pizzas. That sofa was heavy', SENT],
    [9 * DAY_MS + 23 * HOUR_MS, 'Fair 😄'],
    [4 * DAY_MS + 2 * HOUR_MS, 'I can take four people and the dog', GROUP],
  ],
  [landlord]: [
    [
      4 * DAY_MS + 9 * HOUR_MS,
      'Hi, there has been no hot water since last night. Could someone take a look?',
      SENT,
    ],
    [
      4 * DAY_MS + 8 * HOUR_MS,
      'Sorry about that. The plumber can come tomorrow between 9 and 11',
    ],
    [4 * DAY_MS + 7 * HOUR_MS, 'Great, I will be home', SENT],
    [3 * DAY_MS + 4 * HOUR_MS, 'The boiler is fixed now'],
  ],
  [layla]: [
    [5 * DAY_MS + 3 * HOUR_MS, 'مرحبا! هل نلتقي غدا في المقهى بعد العمل؟'],
    [5 * DAY_MS + 2 * HOUR_MS, 'أكيد، أراك هناك', SENT],
  ],
  [dentist]: [
    [
      11 * DAY_MS + HOUR_MS,
      'Reminder: your cleaning is on Tuesday at 3:15 PM. Reply C to confirm.',
    ],
    [11 * DAY_MS, 'C', SENT],
    [11 * DAY_MS - MINUTE_MS, 'Thank you, your appointment is confirmed.'],
  ],
};

/** Creates 50 messages, the newest of which is a code received one minute before `now`. */
export function createSampleInbox(now: number): SampleInbox {
  const rows = Object.entries(MESSAGES_BY_ADDRESS)
    .flatMap(([address, messages]) =>
      messages.map(([ageMs, body, fields]) => ({
        address,
        body,
        ...fields,
        date: now - ageMs,
      })),
    )
    .sort((a, b) => a.date - b.date);
  return {rows, contacts: SAMPLE_CONTACTS};
}
