import {useServices} from '../common/ServicesContext';
import {useNow} from '../common/useNow';
import {usePagedQuery} from '../common/usePagedQuery';
import {hasCopyableCode} from './codeMessage';

const COUNTDOWN_INTERVAL_MS = 5_000;

/** Pages through the codes of the last 24 hours, newest first, with the time to judge their expiry by. */
export function useRecentCodes() {
  const {messages} = useServices();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const {items, ...query} = usePagedQuery(
    ['recentCodes'],
    messages.listRecentCodes,
  );
  const codes = items.map(item => item.message).filter(hasCopyableCode);
  return {...query, codes, now};
}
