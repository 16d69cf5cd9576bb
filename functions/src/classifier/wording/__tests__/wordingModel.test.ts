import {findStrongestPhrase, scoreWording} from '../wordingModel';

const MODEL = new Map([
  ['w:claim', 2],
  ['w:prize', 3],
  ['w:hello', -1],
]);

test('scores unknown wording as 0', () => {
  expect(scoreWording(MODEL, ['guten', 'morgen'])).toBe(0);
});

test('ignores numbers, punctuation and masks', () => {
  expect(scoreWording(MODEL, ['claim', '0000', '!', 'aaaa', 'prize'])).toBe(
    scoreWording(MODEL, ['claim', 'prize']),
  );
});

test('applies the weight of a phrase group to words that have no weight', () => {
  const model = new Map([['g:urgency', 2]]);

  expect(scoreWording(model, ['account', 'blocked'])).toBeGreaterThan(0);
});

test('finds the run of words with the highest weight', () => {
  expect(
    findStrongestPhrase(MODEL, ['hello', 'claim', 'your', 'prize', 'hello']),
  ).toEqual({start: 1, end: 4});
});

test('does not extend a phrase across punctuation', () => {
  expect(findStrongestPhrase(MODEL, ['claim', '.', 'prize'])).toEqual({
    start: 2,
    end: 3,
  });
});
