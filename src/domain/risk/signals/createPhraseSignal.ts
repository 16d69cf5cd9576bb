import type {PhraseGroup} from '../phrases/phraseList';
import {quotePhrase} from '../quotePhrase';
import type {ReasonCode} from '../reasonCodes';
import type {RiskSignal} from './riskSignal';

interface PhraseSignalOptions {
  group: PhraseGroup;
  reason: ReasonCode;
  points: number;
}

/** Creates a signal that any phrase of `group` triggers in a message without a one-time code. */
export function createPhraseSignal({
  group,
  reason,
  points,
}: PhraseSignalOptions): RiskSignal {
  return {
    points,
    appliesToOtp: false,
    detect(analysis) {
      const phrase = analysis.phrases.find(match => match.group === group);
      return phrase ? [{reason, evidence: quotePhrase(analysis, phrase)}] : [];
    },
  };
}
