import {getStorageFault} from '../storageFault';

test.each([
  ['database or disk is full', 'diskFull'],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['database disk image is malformed', 'corrupt'],
  ['malformed database schema (messages)', 'corrupt'],
  ['database is locked', null],
])('the fault behind "%s" is %s', (message, expectedFault) => {
  expect(getStorageFault(new Error(message))).toBe(expectedFault);
});
