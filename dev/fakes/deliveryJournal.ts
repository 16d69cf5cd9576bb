import type {Delivery, Spec} from '../../src/native/NativeTextwardSms';
import type {Device} from './device';
import type {StoreRow} from './messageTable';
import type {NotificationShade} from './notificationShade';
import type {SystemStore} from './systemStore';

export interface JournalSnapshot {
  lastSequenceNumber: number;
  deliveries: Delivery[];
}

export type DeliveryJournal = ReturnType<typeof createDeliveryJournal>;

type ReceivedMessage = Omit<Delivery, 'deliveryId' | 'isAcknowledged'>;

interface Dependencies {
  store: SystemStore;
  device: Device;
  shade: NotificationShade;
}

/** Keeps each received message until it is both stored and acknowledged. */
export function createDeliveryJournal(
  {store, device, shade}: Dependencies,
  snapshot: JournalSnapshot = {lastSequenceNumber: 0, deliveries: []},
) {
  let {lastSequenceNumber, deliveries} = snapshot;

  function storeDelivery(delivery: Delivery): Delivery {
    if (delivery.systemId !== null || !device.getState().isRoleHeld) {
      return delivery;
    }
    const {address, body, date, subscriptionId} = delivery;
    const row = store.tryInsertRow({
      address,
      body,
      date,
      subscriptionId,
      isRead: false,
    });
    return row ? {...delivery, systemId: row.id, body: null} : delivery;
  }

  function addDelivery(message: ReceivedMessage): string {
    const deliveryId = `delivery-${++lastSequenceNumber}`;
    deliveries = [
      ...deliveries,
      storeDelivery({...message, deliveryId, isAcknowledged: false}),
    ];
    return deliveryId;
  }

  function removeCompletedDeliveries(): void {
    deliveries = deliveries.filter(
      delivery => delivery.systemId === null || !delivery.isAcknowledged,
    );
  }

  const methods: Pick<Spec, 'recoverDeliveries' | 'acknowledgeDeliveries'> = {
    async recoverDeliveries() {
      const recoveredDeliveries = deliveries.map(storeDelivery);
      deliveries = recoveredDeliveries;
      removeCompletedDeliveries();
      return recoveredDeliveries.map(delivery => ({...delivery}));
    },
    async acknowledgeDeliveries(deliveryIds) {
      deliveries = deliveries.map(delivery =>
        deliveryIds.includes(delivery.deliveryId)
          ? {...delivery, isAcknowledged: true}
          : delivery,
      );
      removeCompletedDeliveries();
      deliveryIds.forEach(shade.dismissFallback);
    },
  };

  return {
    methods,
    /** Journals an SMS, attempts its insert and returns its `deliveryId`. */
    addSms: (message: Omit<ReceivedMessage, 'table' | 'systemId'>) =>
      addDelivery({...message, table: 'sms', systemId: null}),
    /** Journals a row that the MMS library has stored and returns its `deliveryId`. */
    addMms: ({id, date, address, subscriptionId}: StoreRow) =>
      addDelivery({
        table: 'mms',
        systemId: id,
        date,
        address,
        body: null,
        subscriptionId,
      }),
    getDeliveries: () => deliveries,
    getSnapshot: (): JournalSnapshot => ({lastSequenceNumber, deliveries}),
  };
}
