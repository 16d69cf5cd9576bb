import {isIpHost} from '../../links/isIpHost';
import {isShortenerHost} from '../../links/isShortenerHost';
import {isWithinDomains} from '../../links/isWithinDomains';
import type {Link} from '../../links/link';
import {memoize} from '../../memoize';
import {BRANDS} from '../brands/brandDirectory';
import {isOfficialHost} from '../brands/isOfficialHost';
import type {MessageWording} from '../messageAnalysis';
import {CHAT_DOMAINS, ESTABLISHED_SUFFIXES} from './hostLists';
import {isLookalikeHost} from './isLookalikeHost';
import {isSenderDomain} from './isSenderDomain';
import {parseHost} from './parseHost';

/** A host has one class, so that no link is scored twice. */
export type HostClass =
  | 'official'
  | 'senderOwned'
  | 'businessShortener'
  | 'chat'
  | 'shortener'
  | 'ip'
  | 'lookalike'
  | 'highAbuse'
  | 'lowCost'
  | 'unknown';

const BRAND_DOMAIN_NAMES = new Set(
  Object.values(BRANDS).map(([domain = '']) => domain.split('.')[0]),
);

/** This part of goo.gl leads only to Google Maps. */
const MAPS_LINK = /^https?:\/\/goo\.gl\/maps\/\w+$/;

/** A missing space, as in "so fun.lol", makes a link of two words. */
const JOINED_WORDS =
  /^[a-z]+\.(?:top|win|click|rest|lol|mom|men|party|hair|loan|review|trade|stream)$/i;

/** The shape of the short links that businesses and their texting services register. */
const BUSINESS_SHORT_LINK =
  /(?:^|[/.])[a-z][a-z\d-]{1,6}\.(?:ai|co|in|io|it|ly|me|sh|to|app|link)\/\S/i;

/** Returns the class that the host has whatever the link's path and the message's wording. */
const classifyHostName = memoize((host): HostClass => {
  if (isShortenerHost(host)) {
    return 'shortener';
  }
  if (isIpHost(host)) {
    return 'ip';
  }
  if (isWithinDomains(host, CHAT_DOMAINS)) {
    return 'chat';
  }
  if (isOfficialHost(host)) {
    return 'official';
  }
  const parts = parseHost(host);
  if (
    BRAND_DOMAIN_NAMES.has(parts.name) &&
    ESTABLISHED_SUFFIXES.has(parts.suffix)
  ) {
    return 'senderOwned';
  }
  if (isLookalikeHost(parts)) {
    return 'lookalike';
  }
  return parts.reputation === 'ordinary' ? 'unknown' : parts.reputation;
});

export function classifyHost(
  {host, text, url}: Link,
  wording: MessageWording,
): HostClass {
  const hostClass = classifyHostName(host);
  switch (hostClass) {
    case 'shortener':
      return MAPS_LINK.test(url) ? 'official' : hostClass;
    case 'highAbuse':
      return JOINED_WORDS.test(text) ? 'lowCost' : hostClass;
    case 'unknown':
      if (isSenderDomain(parseHost(host), wording)) {
        return 'senderOwned';
      }
      return BUSINESS_SHORT_LINK.test(text) ? 'businessShortener' : hostClass;
    default:
      return hostClass;
  }
}
