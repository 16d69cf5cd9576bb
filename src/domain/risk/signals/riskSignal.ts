import type {MessageAnalysis} from '../analyzeMessage';
import type {ReasonCode} from '../reasonCodes';

export interface Finding {
  reason: ReasonCode;
  /** The words, link or sender that triggered the signal, as written. */
  evidence: string;
  /** The link to list as risky, as written. */
  riskyLink?: string;
}

/** One scored heuristic. It adds its points once, however many findings it has. */
export interface RiskSignal {
  points: number;
  /** Whether it also runs on a message that contains a one-time code. */
  appliesToOtp: boolean;
  detect(analysis: MessageAnalysis): Finding[];
}
