import type {Link} from './link';

const OCTET = String.raw`(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)`;
const IPV4 = String.raw`(?<![\w@-]|\w\.)${OCTET}(?:\.${OCTET}){3}(?![\w@-]|\.\w)`;
const IPV6_URL = String.raw`https?://\[[\da-f:.]{2,45}\]`;
const PORT_AND_PATH = String.raw`(?::\d{1,5})?(?:/(?:\S*[\w/=])?)?`;
const IP_LINKS = new RegExp(`(?:${IPV4}|${IPV6_URL})${PORT_AND_PATH}`, 'gi');

const IP_MARKER = /\d\.\d|\[/;
const VERSION_NUMBER = /^(?:\d{1,2}\.){3}\d{1,2}$/;

/** Finds the two IP forms that linkifyjs omits: IPv4 without a scheme, and IPv6. */
export function findIpLinks(word: string): Omit<Link, 'host'>[] {
  if (!IP_MARKER.test(word)) {
    return [];
  }
  return [...word.matchAll(IP_LINKS)]
    .filter(([text]) => !VERSION_NUMBER.test(text))
    .map(({0: text, index: start}) => ({
      kind: 'web',
      start,
      end: start + text.length,
      text,
      url: /^http/i.test(text) ? text : `http://${text}`,
    }));
}
