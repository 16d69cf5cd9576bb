import type {StoreTable} from '../../src/native/NativeTextwardSms';
import type {IncomingMms} from '../fakes/receiver';
import {SAMPLE_NUMBERS} from './sampleContacts';

export interface IncomingSample {
  label: string;
  table: StoreTable;
  message: IncomingMms;
}

const {mom, dad, priya, marcus, layla} = SAMPLE_NUMBERS;

function createSms(
  label: string,
  address: string | null,
  body: string,
): IncomingSample {
  return {label, table: 'sms', message: {address, body}};
}

function createMms(label: string, message: IncomingMms): IncomingSample {
  return {label, table: 'mms', message};
}

export const INCOMING_SAMPLES: IncomingSample[] = [
  createSms('Sign-in code', 'Quenzy', 'Your verification code is 482913'),
  createSms(
    'Payment code',
    'ORLAVN',
    '317640 is the OTP for your $89.00 payment to Avelun Air. Valid for 5 minutes. Do not share it.',
  ),
  createSms(
    'Scam',
    '+12025550166',
    'Your account is blocked, pay now to restore it: bit.ly/restore-4u',
  ),
  createSms(
    'Scam with a code',
    '+13055550119',
    'Your security code is 771204. Urgent: confirm it at bit.ly/orl-confirm',
  ),
  createSms(
    'Shortened link',
    'PARCEL',
    'Your order is on its way: tinyurl.com/pcl-9024',
  ),
  createSms('Receipt', 'ORLAVN', 'Paid Rs 5000 on 12/03'),
  createSms(
    'Family text',
    mom,
    'Call me when you get a minute, nothing is wrong',
  ),
  createSms('Right-to-left text', layla, 'وصلت إلى المقهى، أين أنت؟'),
  createSms('Unknown sender', null, 'You have 1 new voicemail.'),
  createMms('Picture', {
    address: dad,
    body: 'First tomatoes of the year',
    attachmentCount: 1,
  }),
  createMms('Group text', {
    address: marcus,
    body: 'Leaving at eight. Who needs a ride?',
    participants: [priya, marcus],
  }),
  createMms('Picture, not downloaded', {
    address: priya,
    body: 'View from the top',
    attachmentCount: 1,
    isDownloadPending: true,
  }),
];
