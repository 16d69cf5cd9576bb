import {findDisguisedLinks} from '../links/findDisguisedLinks';
import {findLinks} from '../links/findLinks';
import type {Link} from '../links/link';
import {foldText} from '../text/foldText';
import {normalizeCharacters} from '../text/normalizeCharacters';
import {normalizeWhitespace} from '../text/normalizeWhitespace';
import type {ClassificationInput} from '../verdict';
import {getSenderRole, isStranger} from './getSenderRole';
import {classifyHost} from './hosts/classifyHost';
import type {
  ClassifiedLink,
  MessageAnalysis,
  MessageWording,
} from './messageAnalysis';
import {
  findAllPhrases,
  findBasePhrases,
  findPhrase,
} from './phrases/findPhrases';
import {tokenize} from './tokenize';

const PHONE_NUMBER = /\+?\(?\d(?:[ ().-]{0,2}\d){9,13}/;
/** Every `PHONE_NUMBER` contains this, which is faster to search for. */
const PHONE_NUMBER_MARKER = /\d[\d ().-]{9}/;
/** Numbers in the original toll-free range are scarce, so established companies hold them. */
const COMPANY_HOTLINE = /^\+?[01]?[ (.-]*800/;
/** A browser ignores what precedes the @ in https://bank.example@other.example. */
const USER_INFO = /^https?:\/\/[^/?#]*@/;

/** Finds the links, tokens and phrases of `input` that the signals read. */
export function analyzeMessage(input: ClassificationInput): MessageAnalysis {
  const {sender} = input;
  const text = normalizeWhitespace(input.text);
  const disguisedLinks = findDisguisedLinks(text);
  const textWithoutDisguises = maskLinks(text, disguisedLinks);
  const plainLinks = findLinks(textWithoutDisguises);
  const verbatimProse = maskLinks(textWithoutDisguises, plainLinks);
  const prose = normalizeCharacters(verbatimProse);
  const foldedProse = foldText(verbatimProse);
  const tokens = tokenize(foldedProse);
  const senderRole = getSenderRole(input);
  const hasLink = verbatimProse !== text;
  const canHavePretext =
    senderRole !== 'contact' &&
    (hasLink || isStranger(senderRole) || hasPhoneNumber(prose));
  const phrases = canHavePretext
    ? findAllPhrases(tokens)
    : findBasePhrases(tokens);
  const wording = {
    sender,
    senderRole,
    verbatimProse,
    prose,
    foldedProse,
    tokens,
    phrases,
  };
  const webLinks = hasLink
    ? classifyWebLinks(plainLinks, disguisedLinks, wording)
    : [];
  return {
    sender,
    senderRole,
    verbatimProse,
    prose,
    foldedProse,
    tokens,
    phrases,
    webLinks,
    unverifiedLinks: webLinks.filter(isUnverified),
    callbackAddress: canHavePretext
      ? findCallbackAddress(wording, plainLinks)
      : null,
  };
}

function maskLinks(text: string, links: Link[]): string {
  if (links.length === 0) {
    return text;
  }
  let prose = '';
  for (const {start, end} of links) {
    prose = (prose + text.slice(prose.length, start)).padEnd(end);
  }
  return prose + text.slice(prose.length);
}

function hasPhoneNumber(prose: string): boolean {
  return PHONE_NUMBER_MARKER.test(prose) && PHONE_NUMBER.test(prose);
}

function classifyWebLinks(
  plainLinks: Link[],
  disguisedLinks: Link[],
  wording: MessageWording,
): ClassifiedLink[] {
  return plainLinks
    .concat(disguisedLinks)
    .filter(link => link.kind === 'web')
    .map(link => ({
      text: link.text,
      url: link.url,
      host: link.host,
      hostClass: classifyHost(link, wording),
      isDisguised: disguisedLinks.includes(link) || USER_INFO.test(link.url),
    }));
}

function isUnverified({hostClass}: ClassifiedLink): boolean {
  return hostClass !== 'official' && hostClass !== 'senderOwned';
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
