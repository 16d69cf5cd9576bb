import type {StateUpdate, StoreState} from '../../database/syncRepository';
import type {StoreHeader} from '../../native/NativeTextwardSms';
import type {Match} from './matchMessages';

const STATUS_BY_BOX = {
  inbox: 'received',
  sent: 'sent',
  outbox: 'sending',
  failed: 'failed',
} as const;

export function toStoreState(header: StoreHeader, isStored = true): StoreState {
  return {
    systemId: isStored ? header.id : null,
    status: STATUS_BY_BOX[header.box],
    isDelivered: header.isDelivered,
    isRead: header.isRead || header.box !== 'inbox',
    isDownloadPending: header.isDownloadPending,
  };
}

/** Lists the matched messages whose state differs in the system store. */
export function listStateUpdates(matches: Match[]): StateUpdate[] {
  const updates: StateUpdate[] = [];
  for (const {header, local} of matches) {
    const state = toStoreState(header);
    if (
      state.systemId !== local.systemId ||
      state.status !== local.status ||
      Number(state.isDelivered) !== local.isDelivered ||
      Number(state.isDownloadPending) !== local.isDownloadPending ||
      (Number(state.isRead) !== local.isRead && local.isReadPending === 0)
    ) {
      updates.push({messageId: local.id, state});
    }
  }
  return updates;
}
