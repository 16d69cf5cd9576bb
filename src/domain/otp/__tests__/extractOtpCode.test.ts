import {extractOtpCode} from '../extractOtpCode';

describe('returns a code after its keyword', () => {
  it.each([
    ['Your Kestrel verification code is 482913', '482913'],
    ['Kestrel OTP:-7305 for login', '7305'],
    ['Kestrel O.T.P: 7305', '7305'],
    ['code 60218', '60218'],
    ['Security code\n90417265', '90417265'],
    ['Your PIN is 0046', '0046'],
    ['Your OTP is #517402', '517402'],
    ['your otp is *517402*', '517402'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns a code before its keyword', () => {
  it.each([
    ['517402 is your Kestrel.com code', '517402'],
    ['517402 is your Arena11 login code', '517402'],
    ['7305 - the code for your new account', '7305'],
    ['Please verify your mobile no. 517402 is the OTP', '517402'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns a code at a distance from its keyword', () => {
  it.each([
    ['The OTP to pay Birch Traders Pvt. Ltd. is 517402', '517402'],
    ['Code to sign in to Kestrel: 7305', '7305'],
    ['OTP to link your mobile number: 517402', '517402'],
    ['Use this code to log in to Kestrel. 517402', '517402'],
    ['Type 7305 to confirm your number', '7305'],
    ['Kestrel verification: 517402', '517402'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns only the digits of a formatted code', () => {
  it.each([
    ['Your code is 482 913', '482913'],
    ['Your code is 482-913', '482913'],
    ['Your code is 4 8 2 9 1 3', '482913'],
    ['Your code is 48-29-13', '482913'],
    ['G-482913 is your sign-in code', '482913'],
    ['Your OTP is QWRT-482913', '482913'],
    ['Your code is 482\u00a0913', '482913'],
    ['Your code is \u202a482\u200b913\u202c', '482913'],
    ['Your code is ٤٨٢٩١٣', '482913'],
    ['Your code is ４８２９１３', '482913'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns a code that lacks a space', () => {
  it.each([
    ['Use OTP517402 now', '517402'],
    ['Your code is517402', '517402'],
    ['Login code: 517402Please keep it private', '517402'],
    ['您的验证码517402,3分钟内有效', '517402'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns a code with letters in its own case', () => {
  it.each([
    ['Your login code is 7HK2PX', '7HK2PX'],
    ['Enter the code r5m8wd on the website', 'r5m8wd'],
    ['Sign-in code: J4T-9XB', 'J4T9XB'],
    ['Your security code: QZMVRK', 'QZMVRK'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns a year that is stated as the code', () => {
  it.each([
    ['Your code is 2019', '2019'],
    ['1998 is your OTP', '1998'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns the code among other numbers', () => {
  it.each([
    ['OTP for INR 2400 on card ending 6093 is 517402', '517402'],
    ['OTP to send 2400 INR: 7305', '7305'],
    ['Ref 661208, OTP 7305', '7305'],
    ['Your OTP (ref code 4471) is 7305', '7305'],
    ['Call 0808 555 0117 if this was not you. Code: 7305', '7305'],
    ['Code requested on 02/05/2027 at 11:20: 7305', '7305'],
    ['Open kestrel.example/v/661208 and enter the code 7305', '7305'],
    ['<#> Your code is 7305\nAb3+661208x', '7305'],
    ['Order 661208 is at your door. Give the rider the PIN 7305', '7305'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns the code of a WebOTP line', () => {
  it.each([['Welcome back.\n\n@kestrel.example #517402', '517402']])(
    '%j',
    (text, expectedCode) => {
      expect(extractOtpCode(text)).toBe(expectedCode);
    },
  );
});

describe('returns a code beside a warning or an offer', () => {
  it.each([
    ['We never phone to ask for a code. Your code is 517402', '517402'],
    ['Your Kestrel code is 7305. Get 15% off your first trip', '7305'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns a code that has no code noun', () => {
  it.each([
    ['Confirm your Kestrel profile with 517402', '517402'],
    ['Type 517402 on the Kestrel screen', '517402'],
    ['Kestrel authentication: 7305', '7305'],
    ['Do not share with anyone: 517402', '517402'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns a code beside a service name with another keyword in it', () => {
  it.each([
    ['Your Deal Harbor code is 517402', '517402'],
    ['Your Kestrel Save code is 7305', '7305'],
    ['Tu código de Kestrel Pago es 517402', '517402'],
    ['Login code Kestrel ID: 517402', '517402'],
  ])('%j', (text, expectedCode) => {
    expect(extractOtpCode(text)).toBe(expectedCode);
  });
});

describe('returns null for no keyword', () => {
  it.each([
    '',
    'See you at 4410 Alder Road',
    'Paid Rs 5000 on 12/03',
    'Scan barcode 66120845 at the desk',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for a promo code', () => {
  it.each([
    'Use code SPRING15 for 15% off',
    'Voucher code 661208 is waiting for you',
    'Secret code VIP500 opens the sale early',
    'Half-price sale with code 5050',
    'Rabattcode: 661208',
    '优惠码661208今日可用',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for another kind of code', () => {
  it.each([
    'We now serve postal code 30318',
    'Upload stopped with error code 5003',
    'Your tracking code is 66120845',
    'Flight booked. Confirmation code: R7K2MQ',
    'Paid $18.00. Approval code 661208',
    'The gate code is 7305',
    'Dial the code *7305# for your balance',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for a round amount that has no code noun', () => {
  it.each([
    'Activate the yearly plan with 2999',
    'Activation: 1500',
    'Use 250000 for the deposit',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for the passcode of a meeting', () => {
  it.each([
    'Stand-up at 9. Meeting ID 311 520 7788, passcode 661208',
    '会议号311520778，密码7305',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for a part of a text to send', () => {
  it.each(['Text PIN 6093 to 56161 for a new card PIN'])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for a number beside a general warning', () => {
  it.each([
    'Rs 2400 debited from a/c 6093. Never share your OTP. Ref 661208',
    'Do not share your PIN, your balance is 7305',
    'Never share your OTP. Report fraud on 1909',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for a notice about a code', () => {
  it.each([
    'We sent an OTP to the number ending 6093',
    'Card 6093 is now enabled for OTP payments',
    'PIN for your card was set on 04-Feb-2027',
    'Your OTP is EXPIRED',
    'OTP is required above 10000',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for a number of the wrong shape', () => {
  it.each([
    'Your code is 123',
    'Your code is 1234567890',
    'No code yet? Try 020 7946 0018',
    'Your code: 12/03/2027',
    'Get your code at https://kestrel.example/code/661208',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});

describe('returns null for a keyword in its everyday sense', () => {
  it.each([
    'A one-time fee of 1499 applies',
    'The dress code 2027 guide is out',
    'My password is otter2211',
  ])('%j', text => {
    expect(extractOtpCode(text)).toBeNull();
  });
});
