import type {Message} from '../../../domain/message';
import {getCodeGuidance} from '../getCodeGuidance';

function getGuidance(fields: Partial<Message>) {
  return getCodeGuidance({
    displayedCategory: 'otp',
    riskScore: 0,
    otpPurpose: null,
    doNotShare: false,
    ...fields,
  } as Message);
}

test('gives general advice without a cloud verdict', () => {
  expect(getGuidance({})).toEqual({
    text: 'Never share it by call or text.',
    isAlert: false,
  });
});

test('names the purpose in a do-not-share alert', () => {
  expect(getGuidance({otpPurpose: 'payment', doNotShare: true})).toEqual({
    text: 'Payment code. Do not share it.',
    isAlert: true,
  });
});

test('allows a delivery code to go to the courier', () => {
  expect(getGuidance({otpPurpose: 'delivery', doNotShare: true}).text).toBe(
    'Give it only to the courier at your door.',
  );
});

test('puts a warning before the courier wording', () => {
  expect(getGuidance({otpPurpose: 'delivery', riskScore: 30}).text).toMatch(
    /warning signs/,
  );
});
