import {startOfDay} from 'date-fns/startOfDay';
import {useNow} from '../common/useNow';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the start of the current day. Row times depend on nothing finer, so rows stay memoized. */
export function useToday(): number {
  return startOfDay(useNow(UPDATE_INTERVAL_MS)).getTime();
}
