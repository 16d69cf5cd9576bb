import {detectOtpPurpose} from '../detectOtpPurpose';

const CODE = '000000';

test.each([
  ['login', 'Enter 000000 to finish logging in to Brindle.'],
  ['login', '000000 ist Ihr Anmeldecode für Brindle.'],
  ['login', 'Brindleのログイン用コードは000000です。'],
  ['payment', 'OTP 000000 approves your transfer to Mossgate Ltd.'],
  ['payment', '000000 is the OTP for Rs. 420 at Mossgate.'],
  ['payment', 'Kod 000000 potwierdza płatność kartą.'],
  ['account_change', 'To update your e-mail address, enter 000000.'],
  ['account_change', 'OTP for adding a beneficiary: 000000'],
  ['account_change', 'Код для смены пароля: 000000'],
  ['signup', 'Welcome to Brindle! Your code is 000000.'],
  ['signup', 'Mã đăng ký tài khoản của bạn là 000000'],
  ['delivery', 'Show 000000 to the courier at the door.'],
  ['delivery', '您的取件码是000000'],
  ['unknown', 'Your Brindle verification code is 000000.'],
])('returns %s for "%s"', (expected, text) => {
  expect(detectOtpPurpose(text, CODE)).toBe(expected);
});

test.each([
  ['unknown', 'Your code is 000000. Never share it to receive a payment.'],
  ['login', 'Your login code is 000000, do not share it for any transaction.'],
  ['login', 'Sign in with 000000. If this was not you, reset your password.'],
  ['unknown', 'Never approve a payment by phone, your code is 000000.'],
  ['unknown', 'Tu código es 000000. Nunca lo uses para un pago por teléfono.'],
])('ignores security advice: %s for "%s"', (expected, text) => {
  expect(detectOtpPurpose(text, CODE)).toBe(expected);
});

test('prefers the sentence that holds the code', () => {
  expect(
    detectOtpPurpose(
      'Your login code is 000000. Get free delivery this week.',
      CODE,
    ),
  ).toBe('login');
});

test('prefers an account change to the login that it mentions', () => {
  expect(
    detectOtpPurpose('Use 000000 to reset your login password.', CODE),
  ).toBe('account_change');
});

test('does not read a brand name as a payment', () => {
  expect(detectOtpPurpose('Your Brindle Pay code is 000000.', CODE)).toBe(
    'unknown',
  );
});
