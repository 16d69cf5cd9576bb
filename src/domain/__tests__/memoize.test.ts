import {clearCaches, memoize} from '../memoize';

test('returns the result of each key', () => {
  const getLength = memoize(key => key.length);

  expect(['a', 'bb', 'a'].map(getLength)).toEqual([1, 2, 1]);
});

test.each([true, false, null])('computes the result %j once', result => {
  const compute = jest.fn(() => result);
  const getResult = memoize(compute);

  getResult('a');
  getResult('a');

  expect(compute).toHaveBeenCalledTimes(1);
});

test('evicts a result after many other keys', () => {
  const createResult = memoize(key => ({key}));
  const firstResult = createResult('a');

  for (let index = 0; index < 10_000; index++) {
    createResult(String(index));
  }

  expect(createResult('a')).not.toBe(firstResult);
});

test('computes a result again after clearCaches', () => {
  const createResult = memoize(key => ({key}));
  const firstResult = createResult('a');

  clearCaches();

  expect(createResult('a')).not.toBe(firstResult);
});
