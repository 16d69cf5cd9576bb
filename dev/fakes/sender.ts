import type {SendRequest, Spec} from '../../src/native/NativeTextwardSms';
import type {FakeContext} from './context';
import type {Device} from './device';
import type {StoreRow} from './messageTable';
import {getStoreKey, type SystemStore} from './systemStore';

interface Transmission extends SendRequest {
  date: number;
}

export type Sender = ReturnType<typeof createSender>;

/** `held` gives no result, so the row stays in the outbox. */
export type SendOutcome = 'sent' | 'failed' | 'held';

/** The time from the start of a send to its result. */
export const SEND_DURATION_MS = 600;

type SenderMethods = Pick<
  Spec,
  'sendMessage' | 'retrySend' | 'failInterruptedSends'
>;

export function createSender(
  {clock, notifyChange}: FakeContext,
  store: SystemStore,
  device: Device,
) {
  let nextOutcome: SendOutcome = 'sent';
  const transmissions: Transmission[] = [];
  const attemptTimes = new WeakMap<StoreRow, number>();

  function setNextOutcome(outcome: SendOutcome): void {
    nextOutcome = outcome;
    notifyChange();
  }

  function selectSim(subscriptionId: number): number {
    const {sims} = device.getState();
    const sim =
      sims.find(candidate => candidate.subscriptionId === subscriptionId) ??
      sims.find(candidate => candidate.isDefault);
    return sim?.subscriptionId ?? -1;
  }

  function transmitRow(row: StoreRow): void {
    const outcome = nextOutcome;
    attemptTimes.set(row, clock.now());
    transmissions.push({
      address: row.address ?? '',
      body: row.body ?? '',
      subscriptionId: row.subscriptionId,
      date: clock.now(),
    });
    setNextOutcome('sent');
    if (outcome !== 'held') {
      clock.setTimer(
        () =>
          store.updateRow(row, {box: outcome, isDelivered: outcome === 'sent'}),
        SEND_DURATION_MS,
      );
    }
  }

  const methods: SenderMethods = {
    async sendMessage({address, body, subscriptionId}) {
      const row =
        device.getState().isRoleHeld &&
        store.tryInsertRow({
          address,
          body,
          box: 'outbox',
          subscriptionId: selectSim(subscriptionId),
        });
      if (!row) {
        throw new Error('The insert of the outbox row failed');
      }
      transmitRow(row);
      return getStoreKey(row);
    },
    async retrySend(key) {
      const row = store.findRow('sms', key);
      if (row?.box !== 'failed' || !device.getState().isRoleHeld) {
        return false;
      }
      store.updateRow(row, {box: 'outbox'});
      transmitRow(row);
      return true;
    },
    async failInterruptedSends(timeoutMs) {
      if (!device.getState().isRoleHeld) {
        return;
      }
      const cutoffTime = clock.now() - timeoutMs;
      store
        .getRows()
        .filter(row => row.box === 'outbox')
        .filter(row => (attemptTimes.get(row) ?? -Infinity) <= cutoffTime)
        .forEach(row => store.updateRow(row, {box: 'failed'}));
    },
  };

  return {
    methods,
    /** Sets the result of the next attempt only. */
    setNextOutcome,
    getNextOutcome: () => nextOutcome,
    /** Returns every attempt handed to the radio, whatever its result. */
    getTransmissions: () => [...transmissions],
  };
}
