import {findLinks} from '../links/findLinks';
import type {Link} from '../links/link';
import {foldText} from '../text/foldText';
import type {ClassificationInput} from '../verdict';
import {ENGLISH_PHRASES} from './phrases/english';
import {
  buildPhraseIndex,
  matchPhrases,
  type PhraseMatch,
} from './phrases/phraseIndex';
import {tokenize} from './tokenize';

/** What the signals read. It is computed once per message. */
export interface MessageAnalysis extends ClassificationInput {
  webLinks: Link[];
  /** `text` with each link replaced by spaces, so that no word of a link counts as a phrase. */
  prose: string;
  /** The tokens of the folded `prose`. */
  tokens: string[];
  phrases: PhraseMatch[];
}

const PHRASE_INDEX = buildPhraseIndex([ENGLISH_PHRASES]);

export function analyzeMessage({
  text,
  sender,
  isKnownSender,
}: ClassificationInput): MessageAnalysis {
  const links = findLinks(text);
  const prose = maskLinks(text, links);
  const tokens = tokenize(foldText(prose));
  return {
    text,
    sender,
    isKnownSender,
    webLinks: links.filter(link => link.kind === 'web'),
    prose,
    tokens,
    phrases: matchPhrases(PHRASE_INDEX, tokens),
  };
}

function maskLinks(text: string, links: Link[]): string {
  let prose = '';
  for (const {start, end} of links) {
    prose += text.slice(prose.length, start) + ' '.repeat(end - start);
  }
  return prose + text.slice(prose.length);
}
