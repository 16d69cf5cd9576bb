// A .tsx test, so that the polyfill is compiled by the Babel preset that Metro uses.
beforeAll(() => {
  // Hermes has none of these.
  delete Intl.PluralRules;
  delete Intl.Locale;
  delete Intl.ListFormat;
  jest.requireActual('../polyfills');
});

it.each([
  [0, 'other'],
  [1, 'one'],
  [2, 'other'],
  [100_000, 'other'],
])('selects the English plural category of %d', (count, expectedCategory) => {
  expect(new Intl.PluralRules('en').select(count)).toBe(expectedCategory);
});
