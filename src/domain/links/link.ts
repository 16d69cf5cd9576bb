import type {TextRange} from '../text/textRange';

export interface Link extends TextRange {
  kind: 'web' | 'email';
  /** The link as written. */
  text: string;
  /** The URL to open; it always has an http, https or mailto scheme. */
  url: string;
  /** The host that `url` reaches: lower case, without user info or port, in punycode. */
  host: string;
}
