import {blocked} from './blocked';
import {codes} from './codes';
import {common} from './common';
import {compose} from './compose';
import {conversation} from './conversation';
import {inbox} from './inbox';
import {messageDetail} from './messageDetail';
import {notifications} from './notifications';
import {onboarding} from './onboarding';
import {privacy} from './privacy';
import {report} from './report';
import {settings} from './settings';
import {startup} from './startup';
import {subscription} from './subscription';
import {verdict} from './verdict';

export const en = {
  blocked,
  codes,
  common,
  compose,
  conversation,
  inbox,
  messageDetail,
  notifications,
  onboarding,
  privacy,
  report,
  settings,
  startup,
  subscription,
  verdict,
} as const;
