import {hasPhoneNumber, toDeviceContacts} from '../contactRecords';

function createRecord(overrides = {}) {
  return {
    recordID: '7',
    displayName: 'Dentist',
    hasThumbnail: false,
    thumbnailPath: '',
    phoneNumbers: [{label: 'mobile', number: '(415) 555-0123'}],
    ...overrides,
  };
}

describe('toDeviceContacts', () => {
  it('maps a record without a photo', () => {
    expect(toDeviceContacts([createRecord()])).toEqual([
      {
        contactId: '7',
        name: 'Dentist',
        photoUri: null,
        phoneNumbers: ['(415) 555-0123'],
      },
    ]);
  });

  it('keeps the photo URI', () => {
    const record = createRecord({
      hasThumbnail: true,
      thumbnailPath: 'content://photo/7',
    });

    expect(toDeviceContacts([record])[0].photoUri).toBe('content://photo/7');
  });

  it('uses the first number when the name is null', () => {
    expect(toDeviceContacts([createRecord({displayName: null})])[0].name).toBe(
      '(415) 555-0123',
    );
  });

  it('omits a record without a phone number', () => {
    expect(toDeviceContacts([createRecord({phoneNumbers: []})])).toEqual([]);
  });

  it("omits the device owner's profile", () => {
    const profile = createRecord({recordID: '9223372034707292161'});

    expect(toDeviceContacts([profile])).toEqual([]);
  });
});

describe('hasPhoneNumber', () => {
  it.each([
    ['+14155550123', '+1 415-555-0123', true],
    ['+14155550123', '(415) 555-0123', true],
    ['+447700900123', '07700 900123', true],
    ['50123', '50123', true],
    ['MYBANK', 'MYBANK', true],
    ['50123', '+14155550123', false],
    ['+1415555012', '+14155550123', false],
    ['+914155550123', '+14155550123', false],
    ['%', '+14155550123', false],
    ['', '+14155550123', false],
  ])(
    'compares %j with the saved number %j as %s',
    (phoneNumber, savedNumber, expected) => {
      expect(hasPhoneNumber({phoneNumbers: [savedNumber]}, phoneNumber)).toBe(
        expected,
      );
    },
  );
});
