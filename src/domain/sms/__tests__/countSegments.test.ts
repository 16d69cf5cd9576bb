import {countSegments} from '../countSegments';

test.each([
  ['an empty body', '', 0, 160],
  ['160 GSM-7 characters', 'a'.repeat(160), 1, 0],
  ['161 GSM-7 characters', 'a'.repeat(161), 2, 145],
  ['a GSM-7 extension character', '€', 1, 158],
  ['70 UCS-2 characters', 'क'.repeat(70), 1, 0],
  ['71 UCS-2 characters', 'क'.repeat(71), 2, 63],
  ['an emoji', 'Hi 😀', 1, 65],
])(
  'countSegments counts %s',
  (_description, body, segmentCount, remainingCharacters) => {
    expect(countSegments(body)).toEqual({segmentCount, remainingCharacters});
  },
);
