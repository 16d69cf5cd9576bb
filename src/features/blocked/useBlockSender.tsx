import Ban from 'lucide-react-native/icons/ban';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../domain/thread';
import {getBlockSource} from '../../services/blocking/createBlockService';
import {Banner} from '../../shared/components/Banner';
import {Dialog} from '../../shared/components/Dialog';
import {getThreadName} from '../../shared/format/senderNames';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {useRunAction} from '../common/useRunAction';
import {useSetBlocked} from './useSetBlocked';

interface BlockRequest {
  thread: Thread;
  /** True when the app suggests the block, false when the user asked for it. */
  isOffer: boolean;
  hasSentCode: boolean;
}

/** Both functions ask through `blockDialog`, which the caller must render. */
export function useBlockSender() {
  const {blocking, threads} = useServices();
  const runAction = useRunAction();
  const [request, setRequest] = useState<BlockRequest>();

  function requestBlock(thread: Thread): void {
    runAction('requestBlock', async () => {
      const hasSentCode = await blocking.hasSentCode(thread.id);
      setRequest({thread, isOffer: false, hasSentCode});
    });
  }

  /** Does nothing when a block could cut off the sender's codes. */
  function offerBlock(threadId: string): void {
    runAction('offerBlock', async () => {
      const thread = await threads.getThread(threadId);
      if (thread && (await blocking.shouldOfferBlock(threadId))) {
        setRequest({thread, isOffer: true, hasSentCode: false});
      }
    });
  }

  const blockDialog = request && (
    <BlockDialog {...request} onClose={() => setRequest(undefined)} />
  );
  return {requestBlock, offerBlock, blockDialog};
}

function BlockDialog({
  thread,
  isOffer,
  hasSentCode,
  onClose,
}: BlockRequest & {onClose: () => void}) {
  const {t} = useTranslation();
  const setBlocked = useSetBlocked();
  const regionCode = useDeviceState(state => state.regionCode);
  const source = getBlockSource(thread.id);
  return (
    <Dialog
      isVisible
      icon={Ban}
      tone="suspicious"
      title={t(isOffer ? 'blocked.dialog.offerTitle' : 'blocked.dialog.title', {
        name: getThreadName(thread, regionCode),
      })}
      message={t(`blocked.dialog.${source}`)}
      confirmLabel={t(
        hasSentCode ? 'blocked.dialog.confirmDespiteCodes' : 'blocked.block',
      )}
      cancelLabel={t(isOffer ? 'blocked.dialog.declineOffer' : 'common.cancel')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        setBlocked(thread, true);
      }}>
      {hasSentCode && (
        <Banner
          tone="review"
          text={t(`blocked.dialog.codeWarning.${source}`)}
        />
      )}
    </Dialog>
  );
}
