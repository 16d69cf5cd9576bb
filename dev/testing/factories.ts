import type {DeviceContact} from '../../src/native/adapters';
import type {StoreRowInput} from '../fakes/systemStore';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The time at which the clock of every test app starts. */
export const START_TIME = Date.UTC(2026, 2, 12, 15, 0);

/** Normalized addresses, so each is also the id of its thread. */
export const ADDRESSES = {
  friend: '+12025550101',
  colleague: '+12025550102',
  stranger: '+12025550103',
  bank: 'ORLAVN',
};

export const OTP_CODE = '482913';

/** One body for each category. */
export const BODIES = {
  otp: `Your verification code is ${OTP_CODE}`,
  suspicious: 'Your account is blocked, pay now at bit.ly/restore-4u',
  review: 'Here are the photos: bit.ly/elm-photos',
  safe: 'See you at lunch',
};

/** Builds a read, safe SMS that a friend sent an hour before `START_TIME`. */
export function buildRow(fields: Partial<StoreRowInput> = {}): StoreRowInput {
  return {
    address: ADDRESSES.friend,
    body: BODIES.safe,
    date: START_TIME - HOUR_MS,
    ...fields,
  };
}

/** Builds rows one second apart, oldest first, with the bodies `Message 0`, `Message 1` and so on. */
export function buildRows(
  rowCount: number,
  getFields: (index: number) => Partial<StoreRowInput> = () => ({}),
): StoreRowInput[] {
  return Array.from({length: rowCount}, (_, index) =>
    buildRow({
      body: `Message ${index}`,
      date: START_TIME - HOUR_MS - (rowCount - index) * 1000,
      ...getFields(index),
    }),
  );
}

export function buildContact(
  name: string,
  phoneNumber = ADDRESSES.friend,
): DeviceContact {
  return {
    contactId: `contact-${name}`,
    name,
    photoUri: null,
    phoneNumbers: [phoneNumber],
  };
}
