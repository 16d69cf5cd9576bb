import {matchPhrases} from '../phrases/matchPhrases';
import {buildPhraseIndex} from '../phrases/phraseIndex';
import {tokenize} from '../tokenize';

test.each([
  ['act now|today', 'please act today', ['act today']],
  ['pay the? fee', 'pay fee, pay the fee', ['pay fee', 'pay the fee']],
  ['within # hours', 'within 1,000 hours', ['within 1,000 hours']],
  ['#-digit pin', 'a 4-digit pin', ['4 digit pin']],
  ['is|has-been locked', 'it has been locked', ['has been locked']],
  ['act now fast?', 'act now fast', ['act now fast', 'act now']],
  ['Último aviso', 'ultimo aviso', ['ultimo aviso']],
  ['紧急', '这是紧急通知', ['紧 急']],
  ['card * locked', 'card is now locked', ['card is now locked']],
  ['card * locked', 'card locked', ['card locked']],
  ['card * locked', 'a card. door locked', []],
  ['card * locked', 'card a b c d e f g locked', []],
  ['act now', 'react nowhere', []],
  ['act now', 'a class act. now go', []],
])('pattern %j in %j matches %j', (pattern, text, expected) => {
  const tokens = tokenize(text);

  const matches = matchPhrases(
    buildPhraseIndex([{urgency: [pattern]}]),
    tokens,
  );

  expect(
    matches.map(({start, end}) => tokens.slice(start, end).join(' ')),
  ).toEqual(expected);
});

test('orders phrases of equal range by pattern', () => {
  const index = buildPhraseIndex([
    {taxPretext: ['unclaimed * funds'], prizePretext: ['unclaimed funds']},
  ]);

  const matches = matchPhrases(index, ['unclaimed', 'funds']);

  expect(matches.map(({group}) => group)).toEqual([
    'taxPretext',
    'prizePretext',
  ]);
});
