import {groupCode} from '../code';

test.each([
  ['5302', '5302'],
  ['53021', '53021'],
  ['904318', '904 318'],
  ['90431877', '9043 1877'],
  ['T7K2QM', 'T7K2QM'],
])('groupCode shows %s as "%s"', (code, expected) => {
  expect(groupCode(code)).toBe(expected);
});
