import {
  isStranger,
  type SenderRole,
} from '../../../src/domain/risk/getSenderRole';
import type {MessageAnalysis} from '../../../src/domain/risk/messageAnalysis';

/** Where a message sends its reader. A scam needs a destination that the scammer controls. */
type Destination =
  | 'unknownSite'
  | 'redirect'
  | 'namedSite'
  | 'callback'
  | 'officialSite'
  | 'none';

/**
 * Chosen by cross-validation. Every value is under the review threshold, so context alone never
 * warns. The `redirect` values offset the 30 points that the signals give to a shortened link.
 */
const POINTS: Record<Destination, Record<SenderRole, number>> = {
  unknownSite: {
    email: 25,
    phone: 15,
    unverified: 15,
    registered: 0,
    contact: -25,
  },
  redirect: {
    email: 15,
    phone: 5,
    unverified: -15,
    registered: -20,
    contact: -35,
  },
  namedSite: {
    email: 15,
    phone: 5,
    unverified: -15,
    registered: -25,
    contact: -35,
  },
  callback: {
    email: 15,
    phone: 0,
    unverified: -10,
    registered: -30,
    contact: -35,
  },
  officialSite: {
    email: -10,
    phone: -25,
    unverified: -35,
    registered: -40,
    contact: -40,
  },
  none: {email: 0, phone: -15, unverified: -25, registered: -35, contact: -35},
};

/** Returns the points for who sends the message and where it sends its reader. */
export function getContextPoints(analysis: MessageAnalysis): number {
  return POINTS[getDestination(analysis)][analysis.senderRole];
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
    return unverifiedLinks.every(
      ({hostClass}) => hostClass === 'shortener' || hostClass === 'chat',
    )
      ? 'redirect'
      : 'unknownSite';
  }
  if (webLinks.some(({hostClass}) => hostClass === 'senderOwned')) {
    return 'namedSite';
  }
  if (callbackAddress !== null) {
    return 'callback';
  }
  return webLinks.length > 0 ? 'officialSite' : 'none';
}
