import {
  deleteThread,
  receiveText,
  resumeApp,
} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  MINUTE_MS,
} from '../../../../dev/testing/factories';
import {listBodies, listThreadIds} from '../../../../dev/testing/queries';

const {bank, friend, stranger} = ADDRESSES;

async function createAppWithBlock(address) {
  const app = await createTestApp({rows: [buildRow({address})]});
  await app.services.blocking.blockSender(address);
  return app;
}

async function listBlockedIds(app) {
  const threads = await app.services.blocking.listBlockedThreads();
  return threads.map(thread => thread.id);
}

describe('a blocked number', () => {
  test('is added to the system list', async () => {
    const app = await createAppWithBlock(friend);
    expect(app.phone.blockList.getNumbers()).toEqual([friend]);
  });

  test('leaves the Inbox', async () => {
    const app = await createAppWithBlock(friend);
    expect(await listThreadIds(app)).toEqual([]);
  });

  test('stays blocked while the role is lost', async () => {
    const app = await createAppWithBlock(friend);
    app.phone.changeSystemSettings({isRoleHeld: false});
    await app.waitUntilIdle();
    expect(await listBlockedIds(app)).toEqual([friend]);
  });

  test('is refused without the role', async () => {
    const app = await createTestApp({rows: [buildRow()]});
    app.phone.device.updateState({isRoleHeld: false});
    await expect(
      app.services.blocking.blockSender(friend),
    ).rejects.toMatchObject({code: 'roleRequiredToBlock'});
  });

  test('returns to the Inbox when unblocked', async () => {
    const app = await createAppWithBlock(friend);
    await app.services.blocking.unblockSender(friend);
    await resumeApp(app);
    expect(await listThreadIds(app)).toEqual([friend]);
  });
});

describe('a change made in another app', () => {
  test('lists a blocked number that has no messages', async () => {
    const app = await createTestApp();
    app.phone.blockList.setBlocked('(202) 555-0103', true);
    await resumeApp(app);
    expect(await listBlockedIds(app)).toEqual([stranger]);
  });

  test('can be undone whatever the spelling of the number', async () => {
    const app = await createTestApp();
    app.phone.blockList.setBlocked('(202) 555-0103', true);
    await app.services.blocking.unblockSender(stranger);
    expect(app.phone.blockList.getNumbers()).toEqual([]);
  });

  test('lets an unblocked number notify while the app is closed', async () => {
    const app = await createAppWithBlock(friend);
    await app.relaunch({hasUi: false});
    app.phone.blockList.setBlocked(friend, false);
    await receiveText(app);
    expect(app.phone.shade.getNotifications()).toHaveLength(1);
  });
});

test('blocked numbers are not copied into the database before Onboarding', async () => {
  const app = await createTestApp({
    isOnboarded: false,
    deviceState: {isRoleHeld: true},
  });
  await app.phone.adapters.sms.setNumberBlocked(stranger, true);

  await app.relaunch();

  expect(await listBlockedIds(app)).toEqual([]);
});

describe('a blocked sender ID', () => {
  test('has its texts stored', async () => {
    const app = await createAppWithBlock(bank);
    await receiveText(app, {address: bank, body: 'Your statement is ready'});
    expect(await listBodies(app, bank)).toContain('Your statement is ready');
  });

  test('is silent under any carrier prefix', async () => {
    const app = await createAppWithBlock(bank);
    await receiveText(app, {address: `VM-${bank}`});
    expect(app.phone.shade.getNotifications()).toEqual([]);
  });

  test('stays blocked after a sync', async () => {
    const app = await createAppWithBlock(bank);
    await resumeApp(app);
    expect(await listBlockedIds(app)).toEqual([bank]);
  });

  test('stays blocked after its conversation is deleted', async () => {
    const app = await createAppWithBlock(bank);
    await deleteThread(app, bank);
    await app.advanceTime(MINUTE_MS);
    expect(await listBlockedIds(app)).toEqual([bank]);
  });
});

describe('the offer to block', () => {
  test.each([
    [true, BODIES.safe],
    [false, BODIES.otp],
  ])('is %s for the sender of "%s"', async (expected, body) => {
    const app = await createTestApp({rows: [buildRow({address: bank, body})]});
    expect(await app.services.blocking.shouldOfferBlock(bank)).toBe(expected);
  });

  test('is withheld after the code has been deleted', async () => {
    const app = await createTestApp({
      rows: [buildRow({address: bank, body: BODIES.otp})],
    });
    await deleteThread(app, bank);
    await app.advanceTime(MINUTE_MS);
    await receiveText(app, {address: bank, body: BODIES.suspicious});
    expect(await app.services.blocking.shouldOfferBlock(bank)).toBe(false);
  });

  test('is withheld for an unknown sender', async () => {
    const app = await createTestApp({rows: [buildRow({address: null})]});
    expect(await app.services.blocking.shouldOfferBlock('')).toBe(false);
  });
});
