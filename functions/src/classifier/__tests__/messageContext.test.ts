import {analyzeMessage} from '../../../../src/domain/risk/analyzeMessage';
import {getContextPoints} from '../messageContext';

function getLinkPoints(link: string) {
  return getContextPoints(
    analyzeMessage({
      text: `More at ${link}`,
      sender: 'Notice',
      isKnownSender: false,
    }),
  );
}

test.each(['orlavin-depot.com', 'secureorlavin.com'])(
  'scores the bait host %s above a plain host',
  link => {
    expect(getLinkPoints(link)).toBeGreaterThan(getLinkPoints('orlavin.com'));
  },
);

test.each(['orlv.io/k82', 'shop.orlavin.com'])(
  'scores the business link %s below a plain host',
  link => {
    expect(getLinkPoints(link)).toBeLessThan(getLinkPoints('orlavin.com'));
  },
);

test('scores a bait host the same beside a business link', () => {
  expect(getLinkPoints('orlv.io/k82 or orlavin-depot.com')).toBe(
    getLinkPoints('orlavin-depot.com'),
  );
});
