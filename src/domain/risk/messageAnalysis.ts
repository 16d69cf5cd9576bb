import type {Link} from '../links/link';
import type {SenderRole} from './getSenderRole';
import type {HostClass} from './hosts/classifyHost';
import type {PhraseMatch} from './phrases/matchPhrases';

export interface MessageWording {
  sender: string | null;
  senderRole: SenderRole;
  /** The text with each link replaced by spaces, so that no word of a link counts as a phrase. */
  verbatimProse: string;
  /** `verbatimProse` with normalized characters. */
  prose: string;
  /** `foldText(verbatimProse)`. */
  foldedProse: string;
  /** The tokens of `foldedProse`. */
  tokens: string[];
  phrases: PhraseMatch[];
}

export interface ClassifiedLink extends Pick<Link, 'text' | 'url' | 'host'> {
  hostClass: HostClass;
  isDisguised: boolean;
}

/** What the signals read. It is computed once per message. */
export interface MessageAnalysis extends MessageWording {
  webLinks: ClassifiedLink[];
  /** The web links that lead neither to an official site nor to the sender's own. */
  unverifiedLinks: ClassifiedLink[];
  /** The first phone number or e-mail address that the text asks its reader to contact. */
  callbackAddress: string | null;
}
