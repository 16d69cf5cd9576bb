import {foldText} from '../text/foldText';

/** For each Latin letter, the digits, symbols and Cyrillic or Greek letters that resemble it in either case. */
const LOOKALIKES_BY_LETTER = {
  a: '4@аα',
  b: '8вβ',
  c: 'с',
  d: 'ԁ',
  e: '3еε',
  g: '69',
  h: 'нηһ',
  i: 'l1!|іι',
  j: 'ј',
  k: 'кκ',
  m: 'мμ',
  n: 'ν',
  o: '0оο',
  p: 'рρ',
  s: '5$ѕ',
  t: '7тτ',
  x: 'хχ',
  y: 'уυ',
  z: '2ζ',
};

const LETTER_BY_LOOKALIKE = new Map([
  ['rn', 'm'],
  ['vv', 'w'],
  ...Object.entries(LOOKALIKES_BY_LETTER).flatMap(([letter, lookalikes]) =>
    Array.from(lookalikes).map(lookalike => [lookalike, letter] as const),
  ),
]);

/** Returns a form of `name` that is equal for names that look alike, such as HSBC and H5BC. */
export function getSkeleton(name: string): string {
  return foldText(name).replace(
    /rn|vv|[^a-km-z]/g,
    match => LETTER_BY_LOOKALIKE.get(match) ?? match,
  );
}
