import fc from 'fast-check';
import {normalizeAddress} from '../normalizeAddress';

describe('normalizeAddress', () => {
  test.each([
    ['(415) 555-0132', 'US', '+14155550132'],
    ['1 415.555.0132', 'us', '+14155550132'],
    ['098765 43210', 'IN', '+919876543210'],
    ['919876543210', 'IN', '+919876543210'],
    ['९८७६५४३२१०', 'IN', '+919876543210'],
    ['\u202a＋91 98765‑43210\u202c', 'US', '+919876543210'],
    ['0044 7700 900123', 'DE', '+447700900123'],
    ['+44 (0)7700 900123', 'GB', '+447700900123'],
    ['+447700900123', '', '+447700900123'],
    ['07700 900123', '', '07700900123'],
    ['555-0132', 'US', '5550132'],
    ['57575701', 'IN', '57575701'],
    ['8123 4567', 'SG', '+6581234567'],
    ['262-966', 'US', '262966'],
    ['AX-HDFCBK', 'IN', 'HDFCBK'],
    ['vm-hdfcbk-s', 'IN', 'HDFCBK'],
    ['HDFC8K', 'IN', 'HDFC8K'],
    ['VK-612345-P', 'IN', 'ID-612345'],
    ['T-Mobile', 'US', 'T-MOBILE'],
    ['Acme, Inc', 'US', 'ACME INC'],
    [' Pat@Example.COM ', 'US', 'pat@example.com'],
    [null, 'US', ''],
    ['  ', 'US', ''],
  ])('maps %j in region %j to %j', (address, regionCode, expected) => {
    expect(normalizeAddress(address, regionCode)).toBe(expected);
  });

  const addresses = fc.oneof(
    fc.string(),
    fc.string({unit: 'grapheme'}),
    fc.stringMatching(/^\+?[0-9 ,-]{0,18}$/),
    fc.stringMatching(/^([A-Z]{2}-){0,2}[A-C0-9]{5,7}(-S)?$/),
  );
  const regionCodes = fc.constantFrom('US', 'IN', 'GB', 'DE', 'BR', '');

  test('is idempotent', () => {
    fc.assert(
      fc.property(addresses, regionCodes, (address, regionCode) => {
        const key = normalizeAddress(address, regionCode);
        expect(normalizeAddress(key, regionCode)).toBe(key);
      }),
      {seed: 1, numRuns: 3000},
    );
  });

  test.each(['a,b@example.com', 'Shop，Ltd', '415,555,0132'])(
    'removes the comma from %j',
    address => {
      expect(normalizeAddress(address, 'US')).not.toContain(',');
    },
  );
});
