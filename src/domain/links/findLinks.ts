import {find} from 'linkifyjs';
import {findIpLinks} from './findIpLinks';
import {findLinkCandidates} from './findLinkCandidates';
import {getLinkHost} from './getLinkHost';
import {isOpenableUrl} from './isOpenableUrl';
import type {Link} from './link';

/** Two sentences without a space between them, such as "home.Love you". */
const JOINED_SENTENCES = /^[A-Za-z]+\.(?!Com$|Net$|Org$)[A-Z][a-z]+$/;

/** Returns the web and e-mail links in `text`, in order and without overlaps. */
export function findLinks(text: string): Link[] {
  const links: Link[] = [];
  for (const candidate of findLinkCandidates(text)) {
    const word = text.slice(candidate.start, candidate.end);
    for (const match of findLinksInWord(word)) {
      const start = candidate.start + match.start;
      const previousEnd = links[links.length - 1]?.end ?? 0;
      const host = getLinkHost(match.url);
      if (host !== null && start >= previousEnd) {
        links.push({...match, start, end: candidate.start + match.end, host});
      }
    }
  }
  return links;
}

function findLinksInWord(word: string): Omit<Link, 'host'>[] {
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
