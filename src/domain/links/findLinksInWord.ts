import {find} from 'linkifyjs';
import {memoize} from '../memoize';
import {findIpLinks} from './findIpLinks';
import {getLinkHost} from './getLinkHost';
import {isOpenableUrl} from './isOpenableUrl';
import type {Link} from './link';

/** Two sentences without a space between them, such as "home.Love you". */
const JOINED_SENTENCES = /^[A-Za-z]+\.(?!Com$|Net$|Org$)[A-Z][a-z]+$/;

/** An origin (group 1), then a path (group 2) with no character that could end a link early. */
const ORIGIN_AND_PLAIN_PATH =
  /^((?:https?:\/\/)?[\w.-]*\w)(\/(?:[\w/?=&#-]*[\w/])?)?[.,!]?$/;

/** Returns the link that spans all of `origin`, or null. Origins repeat, and parsing is slow. */
const parseOrigin = memoize(origin => {
  const link = parseLinks(origin)[0];
  return link?.text === origin ? link : null;
});

/** Returns the links in `word`, ordered by start index. They may overlap. */
export function findLinksInWord(word: string): Link[] {
  const match = ORIGIN_AND_PLAIN_PATH.exec(word);
  const originLink = match?.[1] ? parseOrigin(match[1]) : null;
  if (originLink === null) {
    return parseLinks(word);
  }
  const {kind, start, end, text, url, host} = originLink;
  const path = match?.[2] ?? '';
  return [
    {
      kind,
      start,
      end: end + path.length,
      text: text + path,
      url: url + path,
      host,
    },
  ];
}

function parseLinks(word: string): Link[] {
  return find(word)
    .filter(
      ({href, value}) => isOpenableUrl(href) && !JOINED_SENTENCES.test(value),
    )
    .map(({start, end, value, href}): Omit<Link, 'host'> => {
      const url = normalizeUrl(href);
      const kind = url.startsWith('mailto:') ? 'email' : 'web';
      return {kind, start, end, text: value, url};
    })
    .concat(findIpLinks(word))
    .flatMap(link => {
      const host = getLinkHost(link.url);
      return host === null ? [] : [{...link, host}];
    })
    .sort((a, b) => a.start - b.start);
}

/**
 * Android matches schemes case-sensitively. URL parsers disagree on whether a backslash ends
 * the host, so it becomes the slash that browsers read it as.
 */
function normalizeUrl(url: string): string {
  const schemeEnd = url.indexOf(':');
  return (
    url.slice(0, schemeEnd).toLowerCase() +
    url.slice(schemeEnd).replaceAll('\\', '/')
  );
}
