import {findLinks} from '../links/findLinks';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';
import {createCodePattern} from './createCodePattern';
import {findNumberRanges} from './findNumberRanges';
import {foldCharacters} from './foldCharacters';
import {maskCodes} from './maskCodes';
import {replaceRanges} from './textRanges';

const MASK = '#';
const EMAIL_MASK = '[email]';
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

/** Reduces links to their host, and masks e-mail addresses, `otpCode`, numbers and code-shaped words. */
export function redactText(text: string, otpCode: string | null): string {
  const foldedText = removeInvisibleCharacters(foldCharacters(text));
  const linkFreeText = reduceLinks(foldedText.replace(LINK_TAIL, '')).replace(
    EMAIL_ADDRESS,
    EMAIL_MASK,
  );
  const codeFreeText = otpCode
    ? linkFreeText.replace(createCodePattern(otpCode), MASK)
    : linkFreeText;
  const numberFreeText = replaceRanges(
    codeFreeText,
    findNumberRanges(codeFreeText),
    () => MASK,
  );
  // A report often concerns a code that was not detected.
  return maskCodes(numberFreeText, null);
}

function reduceLinks(text: string): string {
  return replaceRanges(text, findLinks(text), link =>
    link.kind === 'email' ? EMAIL_MASK : link.host,
  );
}
