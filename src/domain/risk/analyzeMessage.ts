import {findDisguisedLinks} from '../links/findDisguisedLinks';
import {findLinks} from '../links/findLinks';
import type {Link} from '../links/link';
import {foldText} from '../text/foldText';
import type {ClassificationInput} from '../verdict';
import {getSenderRole, isStranger} from './getSenderRole';
import {classifyHost} from './hosts/classifyHost';
import type {MessageAnalysis, MessageWording} from './messageAnalysis';
import {
  findAllPhrases,
  findBasePhrases,
  findPhrase,
} from './phrases/findPhrases';
import {tokenize} from './tokenize';

const PHONE_NUMBER = /\+?\(?\d(?:[ ().-]{0,2}\d){9,13}/;
/** Numbers in the original toll-free range are scarce, so established companies hold them. */
const COMPANY_HOTLINE = /^\+?[01]?[ (.-]*800/;
/** A browser ignores what precedes the @ in https://bank.example@other.example. */
const USER_INFO = /^https?:\/\/[^/?#]*@/;

export function analyzeMessage(input: ClassificationInput): MessageAnalysis {
  const {text, sender} = input;
  const disguisedLinks = findDisguisedLinks(text);
  const textWithoutDisguises = maskLinks(text, disguisedLinks);
  const plainLinks = findLinks(textWithoutDisguises);
  const prose = maskLinks(textWithoutDisguises, plainLinks);
  const tokens = tokenize(foldText(prose));
  const senderRole = getSenderRole(input);
  const canHavePretext =
    senderRole !== 'contact' &&
    (isStranger(senderRole) || prose !== text || PHONE_NUMBER.test(prose));
  const phrases = canHavePretext
    ? findAllPhrases(tokens)
    : findBasePhrases(tokens);
  const wording = {sender, senderRole, prose, tokens, phrases};
  const webLinks = [...plainLinks, ...disguisedLinks]
    .filter(link => link.kind === 'web')
    .map(link => ({
      ...link,
      hostClass: classifyHost(link, wording),
      isDisguised: disguisedLinks.includes(link) || USER_INFO.test(link.url),
    }));
  return {
    sender,
    senderRole,
    prose,
    tokens,
    phrases,
    webLinks,
    unverifiedLinks: webLinks.filter(
      ({hostClass}) => hostClass !== 'official' && hostClass !== 'senderOwned',
    ),
    callbackAddress: findCallbackAddress(wording, plainLinks),
  };
}

function maskLinks(text: string, links: Link[]): string {
  let prose = '';
  for (const {start, end} of links) {
    prose = (prose + text.slice(prose.length, start)).padEnd(end);
  }
  return prose + text.slice(prose.length);
}

function findCallbackAddress(
  wording: MessageWording,
  links: Link[],
): string | null {
  if (!findPhrase(wording, 'contactRequest')) {
    return null;
  }
  const phoneNumber = PHONE_NUMBER.exec(wording.prose)?.[0];
  if (phoneNumber !== undefined) {
    return COMPANY_HOTLINE.test(phoneNumber) ? null : phoneNumber;
  }
  return links.find(link => link.kind === 'email')?.text ?? null;
}
