import type {DeviceContact} from '../../src/native/adapters';
import type {StoreRowInput} from '../fakes/systemStore';
import {FIRST_NAMES, generateBody, type BodyKind} from './bodyTemplates';
import {createRandom, type Random} from './random';
import type {SampleInbox} from './sampleInbox';

interface InboxOptions {
  messageCount: number;
  /** At most `messageCount` and `MAX_THREAD_COUNT`. */
  threadCount: number;
  now: number;
  seed?: number;
}

interface GeneratedThread {
  address: string;
  name: string;
  /** Each message takes one entry at random. */
  bodyKinds: BodyKind[];
  isContact: boolean;
}

const AREA_CODES = [
  202, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218,
  219, 301, 302, 303, 304, 305, 307, 308, 309, 310, 312, 313, 314, 315, 316,
  317, 318, 319, 401, 402, 404, 405, 406, 407, 408, 409, 410, 412, 413, 414,
  415, 417, 419, 501, 502,
];
const NUMBERS_PER_AREA_CODE = 100;
/** Every second thread has a phone number. */
const MAX_THREAD_COUNT = 2 * AREA_CODES.length * NUMBERS_PER_AREA_CODE;
const SYLLABLES = [
  'ka',
  'lo',
  'mi',
  'ne',
  'ru',
  'sa',
  'ti',
  'vo',
  'be',
  'du',
  'fa',
  'go',
  'pe',
  'zi',
  'qu',
  'ya',
];
const LAST_NAMES = [
  'Abara',
  'Brandt',
  'Costa',
  'Dubois',
  'Endo',
  'Farouk',
  'García',
  'Holm',
  'Iyer',
  'Novak',
  'Okafor',
  'Park',
];

const LARGEST_THREAD_SHARE = 0.2;
const OUTGOING_SHARE = 0.45;
const MMS_SHARE = 0.01;
const UNREAD_MESSAGE_COUNT = 20;
const MESSAGE_INTERVAL_MS = 15 * 60_000;

function getPhoneNumber(numberIndex: number): string {
  const areaCode = AREA_CODES[numberIndex % AREA_CODES.length];
  const suffix = Math.floor(numberIndex / AREA_CODES.length);
  return `+1${areaCode}55501${String(suffix).padStart(2, '0')}`;
}

/** Spells `threadIndex` in syllables, so that each brand is unique. */
function getBrandName(threadIndex: number): string {
  return threadIndex
    .toString(16)
    .padStart(3, '0')
    .split('')
    .reverse()
    .map(digit => SYLLABLES[parseInt(digit, 16)])
    .join('')
    .toUpperCase();
}

function generateThread(random: Random, threadIndex: number): GeneratedThread {
  if (threadIndex % 2 === 1) {
    const name = getBrandName(threadIndex);
    return {
      address: threadIndex % 10 === 1 ? String(20_000 + threadIndex) : name,
      name,
      bodyKinds: ['code', 'code', 'notice', 'notice', 'notice', 'promotion'],
      isContact: false,
    };
  }
  const address = getPhoneNumber(threadIndex / 2);
  if (threadIndex % 20 === 18) {
    const name = getBrandName(threadIndex);
    return {address, name, bodyKinds: ['scam'], isContact: false};
  }
  return {
    address,
    name: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
    bodyKinds: ['chat'],
    isContact: threadIndex % 10 === 0,
  };
}

function generateRow(
  random: Random,
  thread: GeneratedThread,
  date: number,
): StoreRowInput {
  const kind = random.pickItem(thread.bodyKinds);
  const isOutgoing = kind === 'chat' && random.nextFraction() < OUTGOING_SHARE;
  const isMms = kind === 'chat' && random.nextFraction() < MMS_SHARE;
  return {
    table: isMms ? 'mms' : 'sms',
    date,
    address: thread.address,
    body: generateBody(random, kind, thread.name),
    box: isOutgoing ? 'sent' : 'inbox',
    attachmentCount: isMms ? 1 : 0,
  };
}

/**
 * Generates `messageCount` messages in exactly `threadCount` threads. The first
 * contact's thread holds about a fifth of them, and the other sizes have a long tail.
 */
export function generateInbox({
  messageCount,
  threadCount,
  now,
  seed = 1,
}: InboxOptions): SampleInbox {
  const maxThreadCount = Math.min(messageCount, MAX_THREAD_COUNT);
  if (threadCount < 1 || threadCount > maxThreadCount) {
    throw new RangeError(
      `threadCount is ${threadCount}; expected 1 to ${maxThreadCount}`,
    );
  }
  const random = createRandom(seed);
  const threads = Array.from({length: threadCount}, (_, index) =>
    generateThread(random, index),
  );
  const largestThreadProbability =
    (LARGEST_THREAD_SHARE * messageCount) / (messageCount - threadCount + 1);

  let startedThreadCount = 0;
  function selectThreadIndex(remainingMessageCount: number): number {
    // Spreads one message of each thread over the whole history, so that none is empty.
    const emptyThreadCount = threadCount - startedThreadCount;
    if (random.nextFraction() * remainingMessageCount < emptyThreadCount) {
      return startedThreadCount++;
    }
    if (random.nextFraction() < largestThreadProbability) {
      return 0;
    }
    return 1 + Math.floor(random.nextFraction() ** 2 * (threadCount - 1));
  }

  const rows: StoreRowInput[] = [];
  for (
    let remainingCount = messageCount;
    remainingCount > 0;
    remainingCount--
  ) {
    const thread = threads[selectThreadIndex(remainingCount) % threadCount];
    if (thread) {
      const date =
        now -
        remainingCount * MESSAGE_INTERVAL_MS +
        random.nextInteger(MESSAGE_INTERVAL_MS);
      const row = generateRow(random, thread, date);
      row.isRead = row.box === 'sent' || remainingCount > UNREAD_MESSAGE_COUNT;
      rows.push(row);
    }
  }

  const contacts = threads
    .filter(thread => thread.isContact)
    .map(({address, name}): DeviceContact => ({
      contactId: `contact-${address}`,
      name,
      photoUri: null,
      phoneNumbers: [address],
    }));
  return {rows, contacts};
}
