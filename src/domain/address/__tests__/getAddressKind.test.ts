import {canReplyTo} from '../canReplyTo';
import {getAddressKind} from '../getAddressKind';

describe.each([
  ['+1 (415) 555-0132', 'phone', true],
  ['٠٥٠١٢٣٤٥٦٧', 'phone', true],
  ['72975', 'shortCode', true],
  ['VM-HDFCBK', 'senderId', false],
  ['O2', 'senderId', false],
  ['pat@example.com', 'email', false],
  ['', 'unknown', false],
  [null, 'unknown', false],
])('address %j', (address, kind, isReplyable) => {
  test(`has kind ${kind}`, () => {
    expect(getAddressKind(address)).toBe(kind);
  });

  test(`${isReplyable ? 'accepts' : 'refuses'} a reply`, () => {
    expect(canReplyTo(address)).toBe(isReplyable);
  });
});
