import type {Journey} from './journey';
import {access} from './journeys/access';
import {compose} from './journeys/compose';
import {conversations} from './journeys/conversations';
import {emptyStates} from './journeys/emptyStates';
import {faults} from './journeys/faults';
import {inbox} from './journeys/inbox';
import {onboarding} from './journeys/onboarding';
import {queries} from './journeys/queries';
import {settings} from './journeys/settings';
import {subscription} from './journeys/subscription';
import {warnings} from './journeys/warnings';

export const JOURNEYS: Journey[] = [
  onboarding,
  inbox,
  conversations,
  warnings,
  compose,
  subscription,
  settings,
  emptyStates,
  queries,
  access,
  faults,
];
