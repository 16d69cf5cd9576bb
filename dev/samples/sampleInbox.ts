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

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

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
      9 * DAY,
      'Orlavn Bank: your statement for card ending 7742 is ready in the app.',
    ],
    [
      4 * DAY,
      'Orlavn Bank: a deposit of $1,840.00 has reached your checking account.',
    ],
    [
      DAY + 2 * HOUR,
      '$42.50 was charged to your card ending 7742 at Brisketo Grill.',
    ],
    [
      MINUTE,
      '904318 is the OTP for your $24.99 purchase at Fennwick Books. Valid for 10 minutes.',
      UNREAD,
    ],
  ],
  PARCEL: [
    [2 * DAY, 'Your order has shipped. Track it here: tinyurl.com/pcl-7731'],
    [
      4 * MINUTE,
      'Your driver is three stops away. Your delivery code is 5302. It expires in 30 minutes.',
    ],
  ],
  Quenzy: [
    [12 * DAY, 'Your Quenzy verification code is 220571.'],
    [
      2 * HOUR,
      'Use code 591-746 to sign in to Quenzy. Never share it with anyone.',
    ],
  ],
  Drovia: [
    [
      21 * HOUR,
      'Your Drovia security code is 738204. Enter it to change your password.',
    ],
  ],
  '55512': [
    [
      6 * DAY,
      'Tu código de verificación de Velmora es 662019. Caduca en 5 minutos.',
    ],
  ],
  NIMBRL: [
    [20 * DAY, 'Nimbrel Mobile: you have used 80% of your data this month.'],
    [
      2 * DAY + 5 * HOUR,
      'Your Nimbrel Mobile bill is ready to view in the app.',
    ],
  ],
  '55588': [
    [
      3 * DAY + HOUR,
      'Brisketo Grill: take 20% off this weekend with promo code GRILL20. Reply STOP to opt out.',
    ],
  ],
  AVELUN: [
    [
      8 * DAY,
      'Avelun Air: flight AV 218 to Denver now boards at gate B14. Booking reference K7QX2M.',
    ],
  ],
  '+12025550147': [
    [
      98 * MINUTE,
      'Your account is blocked. Pay now to restore access: bit.ly/orl-pay',
      UNREAD,
    ],
  ],
  '+13055550182': [
    [
      DAY + 7 * HOUR,
      'URGENT: you have an unpaid toll of $6.99. Pay now or your license will be suspended within 24 hours: http://203.0.113.24/toll',
    ],
  ],
  '0RLAVNBANK': [
    [
      5 * DAY,
      'Urgent: your card has been blocked. Pay the $2 fee now to unlock it at tinyurl.com/orlavn-card',
    ],
  ],
  '+17185550109': [
    [
      3 * DAY + 6 * HOUR,
      'Hi, here are the photos from the open house: bit.ly/elm-st-photos',
    ],
  ],
  '+14045550133': [
    [
      7 * DAY,
      'This is Sam from the bike shop. Your wheel is ready whenever you are.',
    ],
  ],
  [mom]: [
    [3 * DAY + 30 * MINUTE, 'Did the sweater fit?'],
    [3 * DAY + 22 * MINUTE, 'Perfectly. I have worn it all week', SENT],
    [3 * DAY + 20 * MINUTE, 'Look who found the wrapping paper', PICTURE],
    [DAY + 50 * MINUTE, 'Lunch tomorrow? The noodle place on 9th?', SENT],
    [DAY + 41 * MINUTE, 'Yes please! I will book a table'],
    [DAY + 40 * MINUTE, 'Bring the blue dish if you remember'],
    [35 * MINUTE, 'Just got here, we have the table by the window', SENT],
    [29 * MINUTE, 'Running ten minutes late, order for me ❤️', UNREAD],
  ],
  [dad]: [
    [6 * DAY + 2 * HOUR, 'Found your old guitar in the attic. Keep it?'],
    [2 * DAY + 9 * HOUR, 'What time do you land?'],
    [2 * DAY + 8 * HOUR, 'Around six if we leave on time', SENT],
    [2 * DAY + 7 * HOUR, 'Safe flight. It is cold here, bring a real coat'],
    [2 * DAY + HOUR, 'Landed. Will call from the taxi', SENT],
  ],
  [priya]: [
    [5 * HOUR + 20 * MINUTE, 'Are we still on for climbing on Thursday?'],
    [5 * HOUR + 12 * MINUTE, 'Definitely. 6:30?', SENT],
    [5 * HOUR + 10 * MINUTE, 'Works for me'],
    [
      5 * HOUR + 9 * MINUTE,
      'They reset the whole back wall: https://example.com/new-routes',
    ],
    [
      4 * DAY + 3 * HOUR,
      'Cabin is booked for the long weekend! Who is driving?',
      GROUP,
    ],
  ],
  [marcus]: [
    [10 * DAY + HOUR, 'Thanks for helping with the move. I owe you a pizza'],
    [10 * DAY, 'Two pizzas. That sofa was heavy', SENT],
    [9 * DAY + 23 * HOUR, 'Fair 😄'],
    [4 * DAY + 2 * HOUR, 'I can take four people and the dog', GROUP],
  ],
  [landlord]: [
    [
      4 * DAY + 9 * HOUR,
      'Hi, there has been no hot water since last night. Could someone take a look?',
      SENT,
    ],
    [
      4 * DAY + 8 * HOUR,
      'Sorry about that. The plumber can come tomorrow between 9 and 11',
    ],
    [4 * DAY + 7 * HOUR, 'Great, I will be home', SENT],
    [3 * DAY + 4 * HOUR, 'The boiler is fixed now'],
  ],
  [layla]: [
    [5 * DAY + 3 * HOUR, 'مرحبا! هل نلتقي غدا في المقهى بعد العمل؟'],
    [5 * DAY + 2 * HOUR, 'أكيد، أراك هناك', SENT],
  ],
  [dentist]: [
    [
      11 * DAY + HOUR,
      'Reminder: your cleaning is on Tuesday at 3:15 PM. Reply C to confirm.',
    ],
    [11 * DAY, 'C', SENT],
    [11 * DAY - MINUTE, 'Thank you, your appointment is confirmed.'],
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
