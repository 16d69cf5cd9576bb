import {
  isStranger,
  type SenderRole,
} from '../../../src/domain/risk/getSenderRole';
import {parseHost} from '../../../src/domain/risk/hosts/parseHost';
import type {
  ClassifiedLink,
  MessageAnalysis,
} from '../../../src/domain/risk/messageAnalysis';

/** Where a message sends its reader. A scam needs a destination that the scammer controls. */
type Destination =
  | 'baitSite'
  | 'unknownSite'
  | 'businessSite'
  | 'shortener'
  | 'namedSite'
  | 'callback'
  | 'officialSite'
  | 'none';

/**
 * Every value is under the review threshold, so context alone never warns. The `shortener` values
 * offset the 30 points that the signals give to a shortened link.
 */
const POINTS: Record<SenderRole, Record<Destination, number>> = {
  email: {
    baitSite: 25,
    unknownSite: 25,
    businessSite: 25,
    shortener: 15,
    namedSite: 15,
    callback: 15,
    officialSite: -10,
    none: 0,
  },
  phone: {
    baitSite: 20,
    unknownSite: 10,
    businessSite: 10,
    shortener: 0,
    namedSite: 5,
    callback: 10,
    officialSite: -25,
    none: -10,
  },
  unverified: {
    baitSite: 10,
    unknownSite: 5,
    businessSite: -10,
    shortener: -15,
    namedSite: -25,
    callback: -5,
    officialSite: -45,
    none: -45,
  },
  registered: {
    baitSite: 10,
    unknownSite: 0,
    businessSite: -15,
    shortener: -25,
    namedSite: -35,
    callback: -25,
    officialSite: -50,
    none: -50,
  },
  contact: {
    baitSite: -15,
    unknownSite: -25,
    businessSite: -35,
    shortener: -35,
    namedSite: -35,
    callback: -35,
    officialSite: -40,
    none: -35,
  },
};

/** Returns the points for who sends the message and where it sends its reader. */
export function getContextPoints(analysis: MessageAnalysis): number {
  return POINTS[analysis.senderRole][getDestination(analysis)];
}

/** Whether a stranger directs the reader to a site or number that is not known to be official. */
export function isStrangerRequest(analysis: MessageAnalysis): boolean {
  const destination = getDestination(analysis);
  return (
    isStranger(analysis.senderRole) &&
    destination !== 'officialSite' &&
    destination !== 'none'
  );
}

function getDestination({
  webLinks,
  unverifiedLinks,
  callbackAddress,
}: MessageAnalysis): Destination {
  if (unverifiedLinks.length > 0) {
    return classifyUnverifiedLinks(unverifiedLinks);
  }
  if (webLinks.some(({hostClass}) => hostClass === 'senderOwned')) {
    return 'namedSite';
  }
  if (callbackAddress !== null) {
    return 'callback';
  }
  return webLinks.length > 0 ? 'officialSite' : 'none';
}

function classifyUnverifiedLinks(links: ClassifiedLink[]): Destination {
  if (links.some(isBaitLink)) {
    return 'baitSite';
  }
  if (links.every(({hostClass}) => hostClass === 'shortener')) {
    return 'shortener';
  }
  return links.every(isBusinessLink) ? 'businessSite' : 'unknownSite';
}

/** Whether the host is a business's own shortener or has a subdomain, which disposable hosts rarely do. */
function isBusinessLink({host, hostClass}: ClassifiedLink): boolean {
  const {prefix, name} = parseHost(host);
  return (
    hostClass === 'businessShortener' ||
    (hostClass === 'unknown' && prefix !== name)
  );
}

/** Whether the host is deceptive, or is named like parcel-redelivery.example or securepay.example. */
function isBaitLink({host, hostClass}: ClassifiedLink): boolean {
  if (hostClass === 'unknown' || hostClass === 'lowCost') {
    const {name, baitWordCount} = parseHost(host);
    return baitWordCount > 0 || name.includes('-');
  }
  return (
    hostClass === 'lookalike' || hostClass === 'highAbuse' || hostClass === 'ip'
  );
}
