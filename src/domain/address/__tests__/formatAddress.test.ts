import {formatAddress} from '../formatAddress';

test.each([
  ['+14155550132', 'US', '(415) 555-0132'],
  ['+14155550132', 'GB', '+1 415-555-0132'],
  ['+919876543210', '', '+91 98765 43210'],
  ['+9991234567', 'US', '+9991234567'],
  ['72975', 'US', '72975'],
  ['HDFCBK', 'IN', 'HDFCBK'],
])(
  'formatAddress shows %s in region %j as %s',
  (address, regionCode, expected) => {
    expect(formatAddress(address, regionCode)).toBe(expected);
  },
);
