import {parseManifest} from '../parseManifest';
import {readAndroidSources} from '../readAndroidSources';
import {findUnmetRoleRequirements} from '../roleRequirements';
import {mutateSources} from './mutateSources';

const MANIFEST = 'AndroidManifest.xml';
const SMS_DELIVER = 'android.provider.Telephony.SMS_DELIVER';
const WAP_PUSH_DELIVER = 'android.provider.Telephony.WAP_PUSH_DELIVER';
const SENDTO = 'android.intent.action.SENDTO';
const RESPOND_VIA_MESSAGE = 'android.intent.action.RESPOND_VIA_MESSAGE';
const RECEIVE_MMS = 'android.permission.RECEIVE_MMS';

test('the manifest meets every requirement of the SMS role', () => {
  expect(findUnmetRoleRequirements(readAndroidSources())).toEqual([]);
});

test.each([
  [SMS_DELIVER, SMS_DELIVER],
  ['android.permission.BROADCAST_SMS', SMS_DELIVER],
  ['application/vnd.wap.mms-message', WAP_PUSH_DELIVER],
  ['smsto', SENDTO],
  ['android.intent.category.BROWSABLE', SENDTO],
  ['android.permission.SEND_RESPOND_VIA_MESSAGE', RESPOND_VIA_MESSAGE],
  [RECEIVE_MMS, RECEIVE_MMS],
])('a manifest without %s is reported', (value, expected) => {
  const mutated = mutateSources(MANIFEST, `"${value}"`, '"other"');

  expect(findUnmetRoleRequirements(mutated)).toEqual([expected]);
});

test('a role component that is not exported is reported', () => {
  const mutated = mutateSources(
    MANIFEST,
    'exported="true"',
    'exported="false"',
  );

  expect(findUnmetRoleRequirements(mutated)).toEqual([SENDTO]);
});

test('other apps can reach only the activity and the receiver of system actions', () => {
  const {application} = parseManifest(readAndroidSources());

  const unprotectedComponents = [
    ...application.activity,
    ...application['activity-alias'],
    ...application.receiver,
    ...application.service,
  ].filter(({exported, permission}) => exported !== 'false' && !permission);

  expect(unprotectedComponents.map(({name}) => name)).toEqual([
    '.MainActivity',
    '.store.ExternalChangeReceiver',
  ]);
});
