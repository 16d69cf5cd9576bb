import {findLinkCandidates} from './findLinkCandidates';
import {findLinksInWord} from './findLinksInWord';
import type {Link} from './link';

/** Returns the web and e-mail links in `text`, in order and without overlaps. */
export function findLinks(text: string): Link[] {
  const links: Link[] = [];
  let previousEnd = 0;
  findLinkCandidates(text).forEach(candidate => {
    const word = text.slice(candidate.start, candidate.end);
    for (const link of findLinksInWord(word)) {
      link.start += candidate.start;
      link.end += candidate.start;
      if (link.start >= previousEnd) {
        links.push(link);
        previousEnd = link.end;
      }
    }
  });
  return links;
}
