import {codes} from './codes';
import {common} from './common';
import {compose} from './compose';
import {conversation} from './conversation';
import {inbox} from './inbox';
import {messageDetail} from './messageDetail';
import {notifications} from './notifications';
import {onboarding} from './onboarding';
import {settings} from './settings';
import {startup} from './startup';
import {verdict} from './verdict';

export const en = {
  codes,
  common,
  compose,
  conversation,
  inbox,
  messageDetail,
  notifications,
  onboarding,
  settings,
  startup,
  verdict,
} as const;
