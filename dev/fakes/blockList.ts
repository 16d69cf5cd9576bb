import type {Spec} from '../../src/native/NativeTextwardSms';
import type {FakeContext} from './context';
import type {Device} from './device';
import {isSameNumber} from './phoneNumbers';

export type BlockList = ReturnType<typeof createBlockList>;

export function createBlockList(
  {notifyChange}: FakeContext,
  device: Device,
  initialNumbers: string[] = [],
) {
  let numbers = initialNumbers;

  function setBlocked(address: string, isBlocked: boolean): void {
    const others = numbers.filter(number => !isSameNumber(number, address));
    numbers = isBlocked ? [...others, address] : others;
    notifyChange();
  }

  const methods: Pick<Spec, 'readBlockedNumbers' | 'setNumberBlocked'> = {
    readBlockedNumbers: async () =>
      device.getState().isRoleHeld ? [...numbers] : [],
    async setNumberBlocked(address, isBlocked) {
      if (!device.getState().isRoleHeld) {
        throw new Error('Editing the block list requires the SMS role');
      }
      setBlocked(address, isBlocked);
    },
  };

  return {
    methods,
    getNumbers: () => numbers,
    /** Edits the list as the Phone app does. */
    setBlocked,
    isBlocked: (address: string | null) =>
      address !== null && numbers.some(number => isSameNumber(number, address)),
  };
}
