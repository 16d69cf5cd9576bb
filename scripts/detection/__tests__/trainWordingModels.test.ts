import {scoreWording} from '../../../functions/src/classifier/wording/wordingModel';
import {trainWordingModels} from '../trainWordingModels';

const ITEMS = ['kettle', 'lamp', 'bicycle', 'radio'];
const ROWS = ITEMS.flatMap(item => [
  {
    text: `Claim your free ${item} at zorblat.com`,
    sender: null,
    label: 'scam',
    source: 'test',
  },
  {
    text: `Your ${item} was delivered`,
    sender: null,
    label: 'legit',
    kind: 'transactional',
    source: 'test',
  },
]);

test('gives the same weights in the same order on every run', () => {
  const first = trainWordingModels(ROWS);
  const second = trainWordingModels(ROWS);

  expect(first.general.size).toBeGreaterThan(0);
  expect([...second.general, ...second.stranger]).toEqual([
    ...first.general,
    ...first.stranger,
  ]);
});

test('separates scam wording from genuine wording', () => {
  const {general} = trainWordingModels(ROWS);

  expect(
    scoreWording(general, ['claim', 'your', 'free', 'sofa']),
  ).toBeGreaterThan(0);
  expect(
    scoreWording(general, ['your', 'sofa', 'was', 'delivered']),
  ).toBeLessThan(0);
});

test('learns nothing from the host of a link', () => {
  const features = [...trainWordingModels(ROWS).general.keys()];

  expect(features.filter(feature => feature.includes('zorb'))).toEqual([]);
});

test('counts copies of one template once', () => {
  const copies = [11, 12, 13].map(number => ({
    ...ROWS[0],
    text: `${ROWS[0].text} ${number}`,
  }));

  expect(trainWordingModels([...ROWS, ...copies])).toEqual(
    trainWordingModels(ROWS),
  );
});
