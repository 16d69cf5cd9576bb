import {findLinks} from '../links/findLinks';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';
import {createCodePattern} from './createCodePattern';
import {foldCharacters} from './foldCharacters';

const MASK = '#';
const EMAIL_MASK = '[email]';
/** Four or more digits, including the groups of a card number, phone number or amount. */
const NUMBER = /\d(?:[\p{Zs}\p{Pd}.,()]{0,3}\d){3,}/gu;
const HOST_ENDINGS = [
  String.raw`[\p{L}\d]\.\p{L}{2,24}`,
  String.raw`\d(?:\.\d{1,3}){3}`,
  String.raw`://[^\s/?#]{1,253}`,
].join('|');
/** The path, query or fragment of a link, including one that `findLinks` omits or ends early. */
const LINK_TAIL = new RegExp(
  String.raw`[/?#\\](?<=(?:${HOST_ENDINGS})(?::\d{1,5})?.)\S+`,
  'gu',
);
const EMAIL_ADDRESS = /[\w.+-]{1,64}@[\w.-]*\w/g;

/** Reduces links to their host, and masks e-mail addresses, `otpCode` and numbers. */
export function redactText(text: string, otpCode: string | null): string {
  const foldedText = removeInvisibleCharacters(foldCharacters(text));
  const linkFreeText = reduceLinks(foldedText.replace(LINK_TAIL, '')).replace(
    EMAIL_ADDRESS,
    EMAIL_MASK,
  );
  const codeFreeText = otpCode
    ? linkFreeText.replace(createCodePattern(otpCode), MASK)
    : linkFreeText;
  return codeFreeText.replace(NUMBER, MASK);
}

function reduceLinks(text: string): string {
  return findLinks(text).reduceRight(
    (result, link) =>
      result.slice(0, link.start) +
      (link.kind === 'email' ? EMAIL_MASK : link.host) +
      result.slice(link.end),
    text,
  );
}
