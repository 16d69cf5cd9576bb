import {parseOtpExpirySeconds} from '../parseOtpExpiry';

it.each([
  ['Code 7305 is valid for 5 minutes', 300],
  ['Code 7305 expires in 90 secs', 90],
  ['Enter 7305 within 2hrs', 7200],
  ['Code 7305, valid for ten minutes', 600],
  ['Code 7305 is valid for an hour', 3600],
  ['Code 7305 is valid for 1 hour 30 minutes', 5400],
  ['Code 7305 is valid for 02:30 min', 150],
  ['Code 7305 (3 min)', 180],
  ['Code 7305 expires in 1 day', 86400],
  ['Your cab arrives in 4 min. OTP 7305 is valid for 20 min', 1200],
  ['Ref=KA2s, code 7305 expires in 5 minutes', 300],
  ['Code r5m8wd expires in 10 minutes', 600],
  ['Code 7h2kpx expires in 10 minutes', 600],
  ['CODE 7305 IS VALID FOR 1H30M', 5400],
  ['Code 7305, 15 Minuten gültig', 900],
  ['Код 7305 действителен 2 минуты', 120],
  ['الرمز 7305 صالح لمدة ٣ دقائق', 180],
  ['验证码7305，30分钟内有效', 1800],
  ['인증번호 7305 유효시간 3분', 180],
])('parses %j as %i seconds', (text, expectedSeconds) => {
  expect(parseOtpExpirySeconds(text)).toBe(expectedSeconds);
});

it.each([
  'Your code is 7305',
  'Your cab arrives within 4 minutes. OTP 7305',
  'Code 7305. You can resend it after 30 seconds',
  'Code 7305 is valid till 14:30 hrs',
  'Code 7305 is valid till 1430 hrs',
  'Code 7305 is valid for 0 minutes',
])('returns null for %j, which states no validity period', text => {
  expect(parseOtpExpirySeconds(text)).toBeNull();
});
