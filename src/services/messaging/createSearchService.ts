import type {Cursor, Page} from '../../database/paging';
import {
  searchContacts,
  searchMessages,
  searchThreads,
  type SenderQuery,
} from '../../database/searchRepository';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import {getSearchTerms} from '../../domain/text/searchTerms';
import type {ThreadSummary} from '../../domain/thread';
import type {ServiceContext} from '../serviceContext';

const NUMBER_PUNCTUATION = /[()+./-]/g;

/** Zeros that may be a trunk or international prefix: at least four digits follow them. */
const DIALING_PREFIX = /^0{1,2}(?=\d{4})/;

/** SQLite limits the depth of a condition. Further words would hardly narrow the result. */
const MAX_TERM_COUNT = 32;

function getQueryTerms(query: string): string[] {
  return getSearchTerms(query).slice(0, MAX_TERM_COUNT);
}

export function createSearchService({database, device}: ServiceContext) {
  /** A whole number is matched in its normalized form, and a fragment without its trunk prefix. */
  function getSearchDigits(query: string, terms: string[]): string | null {
    const digits = terms.join('').replace(NUMBER_PUNCTUATION, '');
    if (!/^\d{3,}$/.test(digits)) {
      return null;
    }
    const fragment = digits.replace(DIALING_PREFIX, '');
    const {regionCode} = device.store.getState();
    const normalized = normalizeAddress(query, regionCode);
    return normalized.endsWith(fragment) ? fragment : normalized;
  }

  function parseSenderQuery(query: string): SenderQuery {
    const terms = getQueryTerms(query);
    return {terms, digits: getSearchDigits(query, terms)};
  }

  return {
    /** Finds threads by contact name, sender ID or number, archived ones included. */
    async searchThreads(query: string): Promise<ThreadSummary[]> {
      const senderQuery = parseSenderQuery(query);
      return senderQuery.terms.length === 0
        ? []
        : searchThreads(database, senderQuery);
    },

    /** Finds the messages that contain every word of `query`, newest first. */
    async searchMessages(
      query: string,
      cursor: Cursor | null,
    ): Promise<Page<ThreadSummary>> {
      const terms = getQueryTerms(query);
      return terms.length === 0
        ? {items: [], nextCursor: null}
        : searchMessages(database, terms, cursor);
    },

    searchContacts: (query: string) =>
      searchContacts(database, parseSenderQuery(query)),
  };
}
