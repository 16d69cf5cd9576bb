import {removeSentText} from '../removeSentText';

test.each([
  ['nothing when the text is unchanged', 'On my way', ''],
  ['text typed after the sent text', 'On my way See you', 'See you'],
  ['text typed before the sent text', 'Sorry. On my way', 'Sorry.'],
  ['text that replaced the sent text', 'Running late', 'Running late'],
  ['text edited at both ends', '(On my way)', '(On my way)'],
])('returns %s', (_description, currentBody, expected) => {
  expect(removeSentText(currentBody, 'On my way')).toBe(expected);
});
