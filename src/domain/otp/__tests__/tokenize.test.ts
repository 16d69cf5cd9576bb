import {clearCaches} from '../../memoize';
import {appendTokens} from '../tokenize';

function getFirstToken(text: string) {
  const tokens = [];
  appendTokens(tokens, text);
  return tokens[0];
}

test('reuses the token of a repeated word', () => {
  expect(getFirstToken('clinic')).toBe(getFirstToken('clinic'));
});

test('keeps no word after clearCaches', () => {
  const cachedToken = getFirstToken('clinic');

  clearCaches();

  expect(getFirstToken('clinic')).not.toBe(cachedToken);
});
