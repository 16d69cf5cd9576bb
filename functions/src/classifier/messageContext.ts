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
 * Every value is under the review threshold, so context alone never warns. The `redirect` values
 * offset the 30 points that the signals give to a shortened link.
 */
const POINTS: Record<SenderRole, Record<Destination, number>> = {
  email: {
    unknownSite: 25,
    redirect: 15,
    namedSite: 15,
    callback: 15,
    officialSite: -10,
    none: 0,
  },
  phone: {
    unknownSite: 10,
    redirect: 0,
    namedSite: 5,
    callback: 0,
    officialSite: -25,
    none: -10,
  },
  unverified: {
    unknownSite: -10,
    redirect: -20,
    namedSite: -15,
    callback: -5,
    officialSite: -35,
    none: -25,
  },
  registered: {
    unknownSite: -10,
    redirect: -25,
    namedSite: -25,
    callback: -25,
    officialSite: -40,
    none: -35,
  },
  contact: {
    unknownSite: -25,
    redirect: -35,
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
