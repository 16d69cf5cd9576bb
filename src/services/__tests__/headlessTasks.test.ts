import {receiveText} from '../../../dev/testing/actions';
import {createTestApp} from '../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  OTP_CODE,
} from '../../../dev/testing/factories';
import {countMessageRows, listMessages} from '../../../dev/testing/queries';
import {TASK_NAMES} from '../../native/taskNames';

async function receiveCodeWithoutUi() {
  const app = await createTestApp({hasUi: false});
  await receiveText(app, {body: BODIES.otp});
  const [{threadId, messageId}] = app.phone.shade.getNotifications();
  return {app, threadId, messageId};
}

async function runTaskTwice(app, taskName, data = {}) {
  await app.phone.runner.runTask(taskName, data);
  await app.phone.runner.runTask(taskName, data);
  await app.waitUntilIdle();
}

describe('with no UI mounted, two runs of', () => {
  test.each(Object.values(TASK_NAMES))('%s log no error', async taskName => {
    const {app, threadId, messageId} = await receiveCodeWithoutUi();

    await runTaskTwice(app, taskName, {threadId, messageId});

    expect(app.phone.logger.getErrors()).toEqual([]);
  });

  test('syncMessages import a row of another app once', async () => {
    const app = await createTestApp({hasUi: false});
    app.phone.store.insertRow(buildRow());

    await runTaskTwice(app, TASK_NAMES.syncMessages);

    expect(countMessageRows(app)).toBe(1);
  });

  test('copyCode leave the code on the clipboard', async () => {
    const {app, messageId} = await receiveCodeWithoutUi();

    await runTaskTwice(app, TASK_NAMES.copyCode, {messageId});

    expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
  });

  test('markThreadRead leave the message read', async () => {
    const {app, threadId} = await receiveCodeWithoutUi();

    await runTaskTwice(app, TASK_NAMES.markThreadRead, {threadId});

    expect(await listMessages(app)).toMatchObject([{read: true}]);
  });

  test('clearClipboard leave the clipboard empty', async () => {
    const {app, messageId} = await receiveCodeWithoutUi();
    await app.phone.runner.runTask(TASK_NAMES.copyCode, {messageId});

    await runTaskTwice(app, TASK_NAMES.clearClipboard);

    expect(app.phone.clipboard.getText()).toBe('');
  });
});

test('concurrent runs of processDeliveries announce a text once', async () => {
  const app = await createTestApp({hasUi: false});
  app.phone.journal.addSms({
    address: ADDRESSES.friend,
    body: BODIES.safe,
    date: app.clock.now(),
    subscriptionId: 1,
  });

  await Promise.all([
    app.phone.runner.runTask(TASK_NAMES.processDeliveries),
    app.phone.runner.runTask(TASK_NAMES.processDeliveries),
  ]);

  expect(app.phone.shade.getAlertCount()).toBe(1);
});
