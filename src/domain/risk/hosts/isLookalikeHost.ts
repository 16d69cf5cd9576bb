import {toUnicode} from 'punycode/';
import {AMBIGUOUS_BRAND_NAMES, BRANDS} from '../brands/brandDirectory';
import {getSkeleton} from '../getSkeleton';
import type {HostParts} from './parseHost';

/** A shorter name occurs by chance inside other words. */
const MIN_EMBEDDED_NAME_LENGTH = 4;
const MIN_BAIT_WORD_COUNT = 2;

const BRAND_NAMES = Object.keys(BRANDS).map(name =>
  name.toLowerCase().replace(/[^a-z\d]/g, ''),
);
const NAME_BY_SKELETON = new Map(
  BRAND_NAMES.map(name => [getSkeleton(name), name]),
);
const EMBEDDED_SKELETONS = new RegExp(
  BRAND_NAMES.filter(
    name =>
      name.length >= MIN_EMBEDDED_NAME_LENGTH &&
      !AMBIGUOUS_BRAND_NAMES.has(name),
  )
    .map(getSkeleton)
    .join('|'),
);

/** A suffix in the middle of a host, as in example.com-pay.net or example.gov.uk.pay.net. */
const FALSE_SUFFIX =
  /\.(?:com|gov|org|co\.uk)[.-]|(?:^|-)gov(?:uk)?(?:-|$)|-com(?:-|$)/;
const LATIN_SKELETON = /^[a-z\d.-]+$/;

/** Whether a host that is not official is built to pass for one that is. */
export function isLookalikeHost(parts: HostParts): boolean {
  const {prefix, name, baitWordCount} = parts;
  return (
    FALSE_SUFFIX.test(prefix) ||
    (baitWordCount >= MIN_BAIT_WORD_COUNT && name.includes('-')) ||
    isHomograph(prefix) ||
    imitatesBrand(parts)
  );
}

/** An international name imitates only when it reads as Latin letters: bücher.de is a word. */
function isHomograph(prefix: string): boolean {
  if (!prefix.includes('xn--')) {
    return false;
  }
  const unicodeName = decodePunycode(prefix);
  if (unicodeName === null) {
    return true;
  }
  const skeleton = getSkeleton(unicodeName);
  return (
    LATIN_SKELETON.test(skeleton) &&
    (/[\u0370-\u052f]/.test(unicodeName) || EMBEDDED_SKELETONS.test(skeleton))
  );
}

function decodePunycode(prefix: string): string | null {
  try {
    return toUnicode(prefix);
  } catch {
    // punycode reports a malformed label only by throwing.
    return null;
  }
}

/** A brand's name is not enough, since a brand has more domains than the directory lists. */
function imitatesBrand({
  prefix,
  name,
  baitWordCount,
  reputation,
}: HostParts): boolean {
  const isSuspect = baitWordCount > 0 || reputation !== 'ordinary';
  const joinedPrefix = prefix.replaceAll('-', '');
  const embeddedName = NAME_BY_SKELETON.get(
    EMBEDDED_SKELETONS.exec(getSkeleton(joinedPrefix))?.[0] ?? '',
  );
  if (embeddedName !== undefined) {
    const isMisspelled = !joinedPrefix.includes(embeddedName);
    return isMisspelled
      ? isSuspect || NAME_BY_SKELETON.has(getSkeleton(name))
      : isSuspect ||
          (name.split('-').includes(embeddedName) && name !== embeddedName);
  }
  return (
    isSuspect &&
    prefix
      .split(/[.-]/)
      .some(segment => NAME_BY_SKELETON.has(getSkeleton(segment)))
  );
}
