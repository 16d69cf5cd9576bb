import {toBatchCommands, toBindings} from '../sqlBindings';

describe('toBindings', () => {
  it('replaces every NUL character and keeps the text after it', () => {
    expect(toBindings(['a\0b\0c'])).toEqual(['a\uFFFDb\uFFFDc']);
  });

  it('leaves other values unchanged', () => {
    expect(toBindings(['100%', 1.5, null])).toEqual(['100%', 1.5, null]);
  });
});

describe('toBatchCommands', () => {
  it('omits a statement without parameter rows', () => {
    expect(toBatchCommands([{sql: 'SELECT ?', parameterRows: []}])).toEqual([]);
  });

  it('keeps a statement with one empty parameter row', () => {
    expect(toBatchCommands([{sql: 'SELECT 1', parameterRows: [[]]}])).toEqual([
      {query: 'SELECT 1', params: [[]]},
    ]);
  });

  it('replaces NUL characters in every row', () => {
    expect(
      toBatchCommands([{sql: 'SELECT ?', parameterRows: [['a'], ['\0']]}]),
    ).toEqual([{query: 'SELECT ?', params: [['a'], ['\uFFFD']]}]);
  });
});
