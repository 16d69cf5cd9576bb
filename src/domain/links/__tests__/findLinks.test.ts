import fc from 'fast-check';
import {findLinks} from '../findLinks';
import {isOpenableUrl} from '../isOpenableUrl';

describe('findLinks', () => {
  test.each([
    [
      'See https://example.com/a?b=1.',
      'https://example.com/a?b=1',
      'example.com',
    ],
    ['Menu (www.Example.org/menu)', 'www.Example.org/menu', 'www.example.org'],
    ['Track:example.net/t9', 'example.net/t9', 'example.net'],
    ['\u202aexample.com/a\u202c\u200f زر', 'example.com/a', 'example.com'],
    ['请点击example.com/a查看', 'example.com/a', 'example.com'],
    [
      'Go to http://203.0.113.9:8080/x',
      'http://203.0.113.9:8080/x',
      '203.0.113.9',
    ],
    [
      'Go to 203.0.113.9/example.com.',
      '203.0.113.9/example.com',
      '203.0.113.9',
    ],
    ['http://[2001:db8::1]/a', 'http://[2001:db8::1]/a', '2001:db8::1'],
    ['Mail pat@example.com', 'pat@example.com', 'example.com'],
  ])('finds the link in %j', (message, text, host) => {
    expect(findLinks(message)).toMatchObject([{text, host}]);
  });

  test('gives each link of a repeated origin its own range and path', () => {
    expect(findLinks('example.com/a or example.com/b?c=1.')).toMatchObject([
      {start: 0, end: 13, url: 'http://example.com/a'},
      {start: 17, end: 34, url: 'http://example.com/b?c=1'},
    ]);
  });

  test.each([
    ['https://bank.example.com@example.net/login', 'example.net'],
    ['https://bank.example.com:443@example.net', 'example.net'],
    ['https://example.net\\@bank.example.com', 'example.net'],
    ['https://203.0.113.9.example.net/', '203.0.113.9.example.net'],
    ['https://аpple.com', 'xn--pple-43d.com'],
    ['https://xn--pple-43d.com', 'xn--pple-43d.com'],
  ])('reports the real host of %s', (text, host) => {
    expect(findLinks(text)).toMatchObject([{host}]);
  });

  test.each([
    ['example.com/A', 'http://example.com/A'],
    ['HTTPS://example.com/A', 'https://example.com/A'],
    ['pat@example.com', 'mailto:pat@example.com'],
  ])('opens %s as %s', (text, url) => {
    expect(findLinks(text)).toMatchObject([{url}]);
  });

  test.each([
    'Paid Rs.1,250.00 on 12.03.2026',
    'Update to version 4.12.0.1',
    'Just got home.Love you',
    'See notes.txt',
    'file:///sdcard/a and ftp://example.com/a',
  ])('finds none in %j', text => {
    expect(findLinks(text)).toEqual([]);
  });

  test('returns ordered ranges that contain the text of each link', () => {
    const fragments = fc.constantFrom(
      'example.com',
      'http://',
      '203.0.113.9',
      '/',
      '@',
      ' ',
      ',',
      '.',
      '😀',
      'İ',
      '点',
      'é',
    );
    fc.assert(
      fc.property(fc.array(fragments, {maxLength: 12}), parts => {
        const text = parts.join('');
        let previousEnd = 0;
        for (const link of findLinks(text)) {
          expect(link.start).toBeGreaterThanOrEqual(previousEnd);
          expect(text.slice(link.start, link.end)).toBe(link.text);
          previousEnd = link.end;
        }
      }),
      {seed: 1, numRuns: 2000},
    );
  });
});

describe('isOpenableUrl', () => {
  test.each([
    'http://example.com',
    'HTTPS://example.com',
    'tel:+14155550132',
    'mailto:pat@example.com',
  ])('accepts %s', url => {
    expect(isOpenableUrl(url)).toBe(true);
  });

  test.each([
    'javascript:void(0)',
    'intent://a#Intent;end',
    'file:///a',
    'content://sms',
    'example.com',
    '',
  ])('rejects %j', url => {
    expect(isOpenableUrl(url)).toBe(false);
  });
});
