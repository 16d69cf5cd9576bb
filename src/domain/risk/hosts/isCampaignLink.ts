import type {ClassifiedLink} from '../messageAnalysis';
import {parseHost} from './parseHost';

/** A link to a real page has "www", or a path of more than one short token. */
const BARE_URL = /^https?:\/\/(?!www\.)[^/]+(?:\/(\w{0,14}))?$/i;
/** A random token that identifies the recipient, such as x7KpQ. */
const MIXED_CASE_TOKEN = /^(?=\w{4})(?=\w*[a-z])\w+[A-Z]/;
const NUMBERED_NAME = /[a-z]\d|\d[a-z]/;
const UNPRONOUNCEABLE_NAME = /[b-df-hj-np-tv-xz]{6}/;

/** Whether `link` has the shape of one registered for a single spam campaign. */
export function isCampaignLink({
  url,
  host,
  hostClass,
}: ClassifiedLink): boolean {
  const match = BARE_URL.exec(url);
  if (!match || (hostClass !== 'lowCost' && hostClass !== 'unknown')) {
    return false;
  }
  const {prefix, name, baitWordCount} = parseHost(host);
  return (
    (prefix === name && MIXED_CASE_TOKEN.test(match[1] ?? '')) ||
    (hostClass === 'lowCost' && NUMBERED_NAME.test(prefix)) ||
    (baitWordCount > 0 && name.includes('-')) ||
    UNPRONOUNCEABLE_NAME.test(name)
  );
}
