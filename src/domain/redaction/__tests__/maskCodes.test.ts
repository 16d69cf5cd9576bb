import fc from 'fast-check';
import {extractOtpCode} from '../../otp/extractOtpCode';
import {foldText} from '../../text/foldText';
import {maskCodes} from '../maskCodes';
import {codeMessageArbitrary, PROPERTY_OPTIONS} from './arbitraries';

test.each([
  ['Your code is 482913', 'Your code is 000000'],
  ['Your code is 482 913', 'Your code is 000 000'],
  ['G-482913 is your verification code', 'G-000000 is your verification code'],
  ['Pay with OTP-4821', 'Pay with OTP-0000'],
  ['Your OTP is ४८२९१३', 'Your OTP is 000000'],
  ['Your passcode is HX4R9P', 'Your passcode is AA0A0A'],
  ['Your verification code is: WKZRTB', 'Your verification code is: AAAAAA'],
  ['Your OTP is 482913.Do not share it', 'Your OTP is 000000.Do not share it'],
  ['Sign in\n@example.com #482913', 'Sign in\n@example.com #000000'],
])('masks %j and keeps it a code message', (text, expectedText) => {
  const maskedText = maskCodes(text, extractOtpCode(text));

  expect(maskedText).toBe(expectedText);
  expect(extractOtpCode(maskedText)).not.toBeNull();
});

test.each([
  ['Door 7731, locker 55 12', 'Door 0000, locker 00 00'],
  ['Use k3Jd9x or X7K-9QP', 'Use a0Aa0a or A0A-0AA'],
  ['Type WDJB-4821', 'Type AAAA-0000'],
  ['Paid Rs5000', 'Paid Rs0000'],
  ['https://shop2024.example/t/7731', 'https://shop2024.example/t/0000'],
  [
    'https://example.com/?key=f3a9c2e1b7d4',
    'https://example.com/?key=a0a0a0a0a0a0',
  ],
  ['https://7731@example.com', 'https://0000@example.com'],
])('masks the undetected token in %j', (text, expectedText) => {
  expect(maskCodes(text, null)).toBe(expectedText);
});

test.each([
  ['48/29/13', '00/00/00'],
  ['48/29', '00/00'],
  ['482.913', '000.000'],
  ['482,913', '000,000'],
  ['48:29:13', '00:00:00'],
  ['482_913', '000_000'],
  ['482\r\n\r\n913', '000\r\n\r\n000'],
  ['4 -- 8 -- 2 -- 9', '0 -- 0 -- 0 -- 0'],
  ['[4] [8] [2] [9]', '[0] [0] [0] [0]'],
  ['４８２ー９１３', '000ー000'],
  ['4️⃣8️⃣2️⃣9️⃣', '0️⃣0️⃣0️⃣0️⃣'],
  ['(202) 555-0143', '(000) 000-0000'],
])('masks the digit groups of %j', (text, expectedText) => {
  expect(maskCodes(text, null)).toBe(expectedText);
});

test('does not join digits across a host', () => {
  expect(maskCodes('Gate 48, 20min.ch/29', null)).toBe('Gate 48, 20min.ch/29');
});

test.each([
  'See you at 6:30 on 12/03',
  'The train leaves at 18:30',
  'Pay within 24hours or be BLOCKED',
  'Open http://203.0.113.9:8080/login',
  'Open paypa1.com',
])('leaves %j unchanged', text => {
  expect(maskCodes(text, null)).toBe(text);
});

test('leaves the code in no spelling', () => {
  fc.assert(
    fc.property(codeMessageArbitrary, ({text, code}) => {
      const characters = foldText(maskCodes(text, code)).replace(
        /[^a-z\d]/g,
        '',
      );
      expect(characters).not.toContain(code.toLowerCase());
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps the length of the text', () => {
  fc.assert(
    fc.property(codeMessageArbitrary, ({text, code}) => {
      expect(maskCodes(text, code)).toHaveLength(text.length);
    }),
    PROPERTY_OPTIONS,
  );
});
