import {useTranslation} from 'react-i18next';
import type {Thread} from '../../domain/thread';
import {getThreadName} from '../../shared/format/senderNames';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {useUndoableChange} from '../common/useUndoableChange';

/** Returns a function that blocks or unblocks a thread's sender and offers Undo. */
export function useSetBlocked() {
  const {t} = useTranslation();
  const {blocking} = useServices();
  const applyChange = useUndoableChange();
  const regionCode = useDeviceState(state => state.regionCode);

  return (thread: Thread, isBlocked: boolean) =>
    applyChange({
      operation: 'setBlocked',
      value: isBlocked,
      setValue: value =>
        value
          ? blocking.blockSender(thread.id)
          : blocking.unblockSender(thread.id),
      toastText: t(
        isBlocked ? 'blocked.blockedToast' : 'blocked.unblockedToast',
        {
          name: getThreadName(thread, regionCode),
        },
      ),
    });
}
