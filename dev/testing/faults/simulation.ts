import type {NotificationRequest} from '../../../src/native/NativeTextwardSms';
import {createTestApp} from '../createTestApp';
import {buildRow, START_TIME} from '../factories';
import {createAdjustableClock} from './adjustableClock';
import {createCallScheduler} from './callScheduler';
import {createModel, getRowKey} from './model';
import {SCENARIO_ADDRESSES} from './scenario';

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Starts the app on a short history of same-date texts, with its calls under the test's control. */
export async function createSimulation() {
  const scheduler = createCallScheduler();
  const clock = createAdjustableClock(START_TIME);
  const posts: NotificationRequest[] = [];
  const app = await createTestApp({
    clock,
    rows: SCENARIO_ADDRESSES.flatMap(address => [
      buildRow({address, body: 'First', isRead: false}),
      buildRow({address, body: 'Second', isRead: false}),
      buildRow({address, body: 'Third', isRead: false, table: 'mms'}),
    ]),
    wrapAdapters: adapters =>
      scheduler.wrapAdapters({
        ...adapters,
        sms: {
          ...adapters.sms,
          postNotification(request) {
            posts.push(request);
            return adapters.sms.postNotification(request);
          },
        },
      }),
  });
  const model = createModel();
  model.insertedKeys.push(...app.phone.store.getRows().map(getRowKey));
  scheduler.enable();
  return {app, clock, model, posts, scheduler};
}
