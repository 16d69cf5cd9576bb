import {getPublicSuffix} from 'tldts';
import {isWithinDomains} from '../../links/isWithinDomains';
import {memoize} from '../../memoize';
import {BAIT_WORDS, HIGH_ABUSE_DOMAINS, LOW_COST_DOMAINS} from './hostLists';

type HostReputation = 'ordinary' | 'lowCost' | 'highAbuse';

/** The parts of a host, with those of pay.example.co.uk as examples. */
export interface HostParts {
  /** "co.uk" */
  suffix: string;
  /** "pay.example" */
  prefix: string;
  /** "example": the label that the owner registered. */
  name: string;
  /** The number of `BAIT_WORDS` in `name`. */
  baitWordCount: number;
  reputation: HostReputation;
}

/** Names registered in bulk are numbered: win777, 8k841. */
const SERIAL_NAME = /[a-z]\d{2}|[a-z]\d[a-z]|\d{3}/;

export const parseHost = memoize((host): Readonly<HostParts> => {
  const suffix =
    getPublicSuffix(host, {
      allowPrivateDomains: true,
      extractHostname: false,
    }) ?? '';
  const prefix = host.slice(0, -suffix.length - 1);
  const name = prefix.slice(prefix.lastIndexOf('.') + 1);
  return {
    suffix,
    prefix,
    name,
    baitWordCount: name.match(BAIT_WORDS)?.length ?? 0,
    reputation: getReputation(host, name),
  };
});

function getReputation(host: string, name: string): HostReputation {
  if (isWithinDomains(host, HIGH_ABUSE_DOMAINS)) {
    return 'highAbuse';
  }
  return isWithinDomains(host, LOW_COST_DOMAINS) || SERIAL_NAME.test(name)
    ? 'lowCost'
    : 'ordinary';
}
