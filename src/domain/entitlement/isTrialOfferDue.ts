import {millisecondsInDay} from 'date-fns/constants';
import type {Tier} from './entitlement';

const MIN_SORTED_MESSAGE_COUNT = 20;
const COOLDOWN_MS = 7 * millisecondsInDay;
const MAX_OFFER_COUNT = 3;

interface TrialOfferInput {
  /** The effective tier. Only an account that never had a trial or Pro is `basic`. */
  tier: Tier;
  messageCount: number;
  trialOfferCount: number;
  lastTrialOfferAt: number | null;
}

export function isTrialOfferDue(input: TrialOfferInput, now: number): boolean {
  const {tier, messageCount, trialOfferCount, lastTrialOfferAt} = input;
  return (
    tier === 'basic' &&
    messageCount >= MIN_SORTED_MESSAGE_COUNT &&
    trialOfferCount < MAX_OFFER_COUNT &&
    (lastTrialOfferAt === null || now - lastTrialOfferAt >= COOLDOWN_MS)
  );
}
