import {normalizeSenderId} from '../../address/normalizeSenderId';
import type {MessageWording} from '../messageAnalysis';
import type {HostParts} from './parseHost';

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_PARTIAL_NAME_LENGTH = 5;
const MAX_ABBREVIATION_LENGTH = 7;
const NAME_TOKEN_COUNT = 3;
/** A sender names itself early, and the limit keeps the cost per link constant. */
const MAX_SEARCHED_TOKEN_COUNT = 80;
const SENDER_LABEL = /^([A-Za-z]{4,})[\w &']{0,20}[:：]/;

/** Whether the domain is named after the business that the message says it is from. */
export function isSenderDomain(
  parts: HostParts,
  wording: MessageWording,
): boolean {
  if (parts.baitWordCount > 0) {
    return false;
  }
  const name = parts.name.replaceAll('-', '');
  const tokens = wording.tokens.slice(0, MAX_SEARCHED_TOKEN_COUNT);
  // A listed brand's domains are known, so other words of its message name no domain.
  const hasBrandLabel = wording.phrases.some(
    ({group, start}) => group === 'brand' && start === 0,
  );
  const isNamed = hasBrandLabel
    ? tokens.slice(0, NAME_TOKEN_COUNT).join('').startsWith(name)
    : isSpelledOut(name, tokens) || containsSenderLabel(name, wording.prose);
  return (
    isNamed ||
    (name.length >= MIN_ABBREVIATION_LENGTH &&
      name.length <= MAX_ABBREVIATION_LENGTH &&
      getSenderNames(wording).some(senderName =>
        isAbbreviation(name, senderName),
      ))
  );
}

/** "Elm Dental" spells elmdental.com, and the start of elmdentalcare.com. */
function isSpelledOut(name: string, tokens: string[]): boolean {
  return tokens.some((token, index) => {
    if (!name.startsWith(token)) {
      return false;
    }
    const twoWords = token + (tokens[index + 1] ?? '');
    return (
      token === name ||
      (name.startsWith(twoWords) &&
        twoWords.length >= MIN_PARTIAL_NAME_LENGTH) ||
      tokens.slice(index, index + NAME_TOKEN_COUNT).join('') === name
    );
  });
}

/** "Acme: your order…" may link to shopacme.com. */
function containsSenderLabel(name: string, prose: string): boolean {
  const label = SENDER_LABEL.exec(prose)?.[1];
  return label !== undefined && name.includes(label.toLowerCase());
}

/** The sender ID, the opening words and the first brand: each can name the sender. */
function getSenderNames({sender, tokens, phrases}: MessageWording): string[] {
  const brandIndex = phrases.find(({group}) => group === 'brand')?.start ?? 0;
  return [
    normalizeSenderId(sender ?? '').toLowerCase(),
    ...[0, brandIndex].map(index =>
      tokens.slice(index, index + NAME_TOKEN_COUNT).join(''),
    ),
  ];
}

/** Whether `name` is `senderName` with letters left out, as "elmbk" is of "elmbank". */
function isAbbreviation(name: string, senderName: string): boolean {
  if (name[0] !== senderName[0]) {
    return false;
  }
  let matchedCount = 0;
  for (const letter of senderName) {
    if (letter === name[matchedCount]) {
      matchedCount++;
    }
  }
  return matchedCount === name.length;
}
