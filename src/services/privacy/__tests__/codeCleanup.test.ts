import {
  receiveText,
  resumeApp,
  waitForever,
} from '../../../../dev/testing/actions';
import {createTrialApp} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
  DAY_MS,
  HOUR_MS,
} from '../../../../dev/testing/factories';
import {
  countMessageRows,
  listMessages,
  listSystemBodies,
} from '../../../../dev/testing/queries';
import {TASK_NAMES} from '../../../native/taskNames';

async function receiveWithCleanupOn(body = BODIES.otp, options = {}) {
  const app = await createTestApp(options);
  await app.services.codeCleanup.setEnabled(true);
  await receiveText(app, {body});
  return app;
}

test('is off by default', async () => {
  const app = await createTestApp();
  await receiveText(app, {body: BODIES.otp});

  await app.advanceTime(2 * DAY_MS);
  await resumeApp(app);

  expect(listSystemBodies(app)).toEqual([BODIES.otp]);
});

test('keeps a code until it is 24 hours old', async () => {
  const app = await receiveWithCleanupOn();

  await app.advanceTime(DAY_MS - 1);

  expect(listSystemBodies(app)).toEqual([BODIES.otp]);
});

test('a scheduled task deletes the code from both stores, with no UI', async () => {
  const app = await receiveWithCleanupOn(BODIES.otp, {hasUi: false});

  await app.advanceTime(DAY_MS);

  expect(listSystemBodies(app)).toEqual([]);
  expect(countMessageRows(app)).toBe(0);
});

test.each([
  ['start', app => app.relaunch()],
  ['resume', resumeApp],
])('deletes on %s when the task has not run', async (_name, openApp) => {
  const app = await receiveWithCleanupOn();
  await app.phone.adapters.sms.cancelTask(TASK_NAMES.deleteExpiredCodes);
  await app.advanceTime(DAY_MS);

  await openApp(app);

  expect(listSystemBodies(app)).toEqual([]);
});

test('cancels the notification of the deleted code', async () => {
  const app = await receiveWithCleanupOn(BODIES.otp, {hasUi: false});

  await app.advanceTime(DAY_MS);

  expect(app.phone.shade.getNotifications()).toEqual([]);
});

test('keeps the notification of a newer code from the same sender', async () => {
  const app = await receiveWithCleanupOn(BODIES.otp, {hasUi: false});
  await app.advanceTime(DAY_MS - HOUR_MS);
  await receiveText(app, {body: 'Your login code is 771204'});

  await app.advanceTime(HOUR_MS);

  expect(app.phone.shade.getNotifications()).toHaveLength(1);
});

describe('never deletes', () => {
  test('a code received before it was switched on', async () => {
    const app = await createTestApp({rows: [buildRow({body: BODIES.otp})]});
    await app.services.codeCleanup.setEnabled(true);

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test.each([
    ['a message without a code', BODIES.safe],
    [
      'a code with a scam warning',
      `${BODIES.otp}. Confirm at bit.ly/confirm-4u`,
    ],
  ])('%s', async (_name, body) => {
    const app = await receiveWithCleanupOn(body);

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([body]);
  });

  test('a code that is still valid', async () => {
    const body = `${BODIES.otp}. It is valid for 48 hours.`;
    const app = await receiveWithCleanupOn(body);

    await app.advanceTime(2 * DAY_MS - 1);

    expect(listSystemBodies(app)).toEqual([body]);
  });

  test('a code that the user marked', async () => {
    const app = await receiveWithCleanupOn();
    const [message] = await listMessages(app);
    await app.services.messages.setOverride(message, 'safe');

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('a code in an MMS', async () => {
    const app = await createTestApp();
    await app.services.codeCleanup.setEnabled(true);
    await app.phone.receiveMms({address: ADDRESSES.bank, body: BODIES.otp});

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('a delivery code', async () => {
    const app = await createTrialApp();
    app.backend.setVerdict({otpPurpose: 'delivery'});
    await app.services.codeCleanup.setEnabled(true);
    await receiveText(app, {body: BODIES.otp});

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('a code whose mistake report has not been sent', async () => {
    const app = await receiveWithCleanupOn(BODIES.otp, {hasBackend: true});
    const [message] = await listMessages(app);
    await app.services.settings.update({reportsEnabled: true});
    app.phone.setOnline(false);
    await app.services.reports.submitReport(message, {
      suggestedCategory: 'safe',
      note: '',
    });

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('a code from a contact', async () => {
    const contacts = [buildContact('Noor', ADDRESSES.friend)];
    const app = await receiveWithCleanupOn(BODIES.otp, {contacts});

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('a code whose sender was saved as a contact while the app was closed', async () => {
    const app = await receiveWithCleanupOn(BODIES.otp, {hasUi: false});
    app.phone.contacts.setContacts([buildContact('Noor')]);

    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('a marked code when the process dies during a rebuild', async () => {
    const app = await receiveWithCleanupOn();
    const [message] = await listMessages(app);
    await app.services.messages.setOverride(message, 'safe');
    await app.advanceTime(HOUR_MS);
    const {deleteDatabase} = app.sql;
    jest
      .spyOn(app.sql, 'deleteDatabase')
      .mockImplementationOnce(() => deleteDatabase().then(waitForever));
    void app.services.startup.rebuildDatabase();
    await app.waitUntilIdle();

    await app.relaunch();
    await app.advanceTime(2 * DAY_MS);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('every code once it is switched off', async () => {
    const app = await receiveWithCleanupOn();
    await app.services.codeCleanup.setEnabled(false);

    await app.advanceTime(2 * DAY_MS);
    await resumeApp(app);

    expect(listSystemBodies(app)).toEqual([BODIES.otp]);
  });

  test('every code while another app has the role', async () => {
    const app = await receiveWithCleanupOn();
    app.phone.changeSystemSettings({isRoleHeld: false});

    await app.advanceTime(2 * DAY_MS);

    expect(await listMessages(app)).toHaveLength(1);
  });
});
