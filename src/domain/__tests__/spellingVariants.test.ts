import {classifyMessageLocally} from '../classifyMessageLocally';

const toFullWidth = character =>
  String.fromCharCode(character.charCodeAt(0) + 0xfee0);
const toBoldCapital = letter =>
  String.fromCodePoint(letter.charCodeAt(0) + 0x1d3bf);

const VARIANTS = {
  'double spaces': text => text.replaceAll(' ', '  '),
  tabs: text => text.replaceAll(' ', '\t'),
  'no-break spaces': text => text.replaceAll(' ', '\u00a0'),
  'CRLF line ends': text => text.replaceAll('\n', '\r\n'),
  'surrounding whitespace': text => `\n  ${text}  \n`,
  'Arabic-Indic digits': text =>
    text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
  'full-width characters': text => text.replace(/[!-~]/g, toFullWidth),
  'bold capitals': text => text.replace(/[A-Z]/g, toBoldCapital),
  'direction marks': text => `\u200f${text.replace(/\d+/g, '\u202a$&\u202c')}`,
};

function classifyText(text) {
  return classifyMessageLocally({
    text,
    sender: '+14155550132',
    isKnownSender: false,
  });
}

describe.each(Object.entries(VARIANTS))('with %s', (_name, respell) => {
  test.each([
    ['Your Kestrel code is 517 402', '517402'],
    ['Your security code: QZMVRK\nKeep it private', 'QZMVRK'],
    ['Your login code is r5m8wd', 'r5m8wd'],
    ['Dial the code *7305*12# for a weekly bundle', null],
  ])('the code of %j is %j', (text, expectedCode) => {
    expect(classifyText(respell(text)).otpCode).toBe(expectedCode);
  });

  test('a number to call back is found', () => {
    const text = 'You have won a cash prize! Call 0808 555 0117 to claim it';

    expect(classifyText(respell(text)).reasons).toContain('callback_request');
  });
});
