import fc from 'fast-check';
import {submitReportRequestSchema} from '../../api/submitReport';
import {foldText} from '../../text/foldText';
import {redactReport} from '../redactReport';
import {codeMessageArbitrary, PROPERTY_OPTIONS} from './arbitraries';

function buildReport(fields) {
  return redactReport({
    text: '',
    sender: 'ORLAVN',
    otpCode: null,
    originalCategory: 'otp',
    suggestedCategory: 'safe',
    note: '',
    ...fields,
  });
}

test.each([
  ['Paid Rs 5000 on 12/03, seat 123', 'Paid Rs # on 12/03, seat 123'],
  ['Card 4111 1111 1111 1111 used', 'Card # used'],
  ['Call +1 (202) 555-0143 or 202.555.0143', 'Call +# or #'],
  ['Enter 48/29/13 or 48|29', 'Enter # or #'],
  ['Acme: HX4R9P at paypa1.com', 'Acme: AA0A0A at paypa1.com'],
  ['رمزك ٤٨٢٩١٣', 'رمزك #'],
  [
    'Open https://user@pay.example.com:8443/a/b?c=d now',
    'Open pay.example.com now',
  ],
  ['Open hxxp://parcel.zzz/track/ab now', 'Open hxxp://parcel.zzz now'],
  ['Write to ana.lima@example.org today', 'Write to [email] today'],
])('redacts %j', (text, expectedText) => {
  expect(buildReport({text}).redactedText).toBe(expectedText);
});

test('redacts the note', () => {
  expect(buildReport({note: ' it was hx4-r9p ', otpCode: 'HX4R9P'}).note).toBe(
    'it was #',
  );
});

test.each([
  ['+12025550143', '***43'],
  ['AX-ORLAVN', '***VN'],
  ['', '***'],
])('masks the sender %j', (sender, expectedSender) => {
  expect(buildReport({sender}).senderMasked).toBe(expectedSender);
});

test('fits a note that redaction lengthens', () => {
  expect(buildReport({note: 'a@b.co '.repeat(42)}).note).toHaveLength(300);
});

describe('every report', () => {
  const linkArbitrary = fc
    .tuple(
      fc.constantFrom('', 'http://', 'HTTPS://', 'ftp://'),
      fc.constantFrom(
        'bit.ly',
        'pay.example.com',
        '203.0.113.9',
        'parcel.zzz',
        'пример.рф',
        'example.com:8443',
        'parcel.zzz:81',
      ),
      fc.constantFrom(
        '/',
        '/a/',
        '?q=',
        '/#',
        '/a,b/',
        '/(',
        "/'",
        '/a"',
        '/a<',
      ),
    )
    .map(parts => `${parts.join('')}secretpath`);

  function assertProperty(assertReport) {
    fc.assert(
      fc.property(codeMessageArbitrary, linkArbitrary, ({text, code}, link) => {
        const fullText = `${text} ${link}`;
        const report = buildReport({
          text: fullText,
          note: fullText,
          sender: text,
          otpCode: code,
        });
        assertReport({
          report,
          code,
          content: foldText(`${report.redactedText} and ${report.note}`),
        });
      }),
      PROPERTY_OPTIONS,
    );
  }

  test('holds no run of four digits', () => {
    assertProperty(({content}) => expect(content).not.toMatch(/\d{4}/));
  });

  test('holds no link path', () => {
    assertProperty(({content}) => expect(content).not.toContain('secretpath'));
  });

  test('holds the code in no spelling', () => {
    assertProperty(({content, code}) =>
      expect(content.replace(/[^a-z\d#]/g, '')).not.toContain(
        code.toLowerCase(),
      ),
    );
  });

  test('passes the validation of the server', () => {
    assertProperty(({report}) =>
      expect(submitReportRequestSchema.parse(report)).toEqual(report),
    );
  });
});
