import {getOtpExpiry} from '../otpExpiry';

it('counts a stated validity from receipt', () => {
  expect(getOtpExpiry({timestamp: 5000, otpExpirySeconds: 120})).toEqual({
    expiresAt: 125_000,
    durationMs: 120_000,
    isEstimate: false,
  });
});

it('estimates 10 minutes when no validity is stated', () => {
  expect(getOtpExpiry({timestamp: 5000, otpExpirySeconds: null})).toEqual({
    expiresAt: 605_000,
    durationMs: 600_000,
    isEstimate: true,
  });
});
