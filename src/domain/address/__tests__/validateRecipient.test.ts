import {validateRecipient} from '../validateRecipient';

describe('validateRecipient', () => {
  test.each([
    [' (415) 555-0132 ', 'US', '+14155550132'],
    ['+44 7700 900123', 'US', '+447700900123'],
    ['९८७६५ ४३२१०', 'IN', '+919876543210'],
    ['999 555 0132', 'US', '+19995550132'],
    ['07700 900123', '', '07700900123'],
    ['7726', 'GB', '7726'],
    ['5676791', 'IN', '5676791'],
  ])('accepts %j in region %j', (input, regionCode, address) => {
    expect(validateRecipient(input, regionCode)).toEqual({
      isValid: true,
      address,
    });
  });

  test.each([
    ['  ', 'empty'],
    ['12', 'tooShort'],
    ['+1 415', 'tooShort'],
    ['+44 7700 9', 'tooShort'],
    ['415 555 013', 'tooShort'],
    ['415 555 0132 99', 'tooLong'],
    ['4'.repeat(40), 'tooLong'],
    ['+999 1234 5678', 'invalid'],
    ['Dana', 'invalid'],
    ['dana@example.com', 'invalid'],
    ['+', 'invalid'],
  ])('rejects %j as %s', (input, error) => {
    expect(validateRecipient(input, 'US')).toEqual({isValid: false, error});
  });
});
