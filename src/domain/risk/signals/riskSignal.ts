import type {MessageAnalysis} from '../messageAnalysis';
import type {PhraseMatch} from '../phrases/matchPhrases';
import type {ReasonCode} from '../reasonCodes';

export interface Finding {
  reason: ReasonCode;
  points: number;
  /** The words, link or sender that triggered the signal, as written. */
  evidence: string;
  /** The phrase that `evidence` quotes, so that a later signal does not score it again. */
  phrase?: PhraseMatch;
  /** The link to list as risky, as written. */
  riskyLink?: string;
}

export interface SignalContext {
  /** Whether the message contains a one-time code. */
  isOtp: boolean;
  /** The findings of the signals that ran before this one. */
  earlierFindings: Finding[];
}

/** One scored heuristic. It adds the points of its highest finding, however many it has. */
export type RiskSignal = (
  analysis: MessageAnalysis,
  context: SignalContext,
) => Finding[];
