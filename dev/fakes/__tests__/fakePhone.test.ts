import {TASK_NAMES} from '../../../src/native/taskNames';
import {
  ADDRESSES,
  buildRow,
  buildRows,
  START_TIME,
} from '../../testing/factories';
import {createManualClock} from '../clocks';
import {ALL_ACCESS_GRANTED} from '../device';
import {createFakePhone} from '../fakePhone';
import {getStoreKey} from '../systemStore';

const INCOMING_SMS = {address: ADDRESSES.friend, body: 'Hello'};

function createPhone() {
  const clock = createManualClock(START_TIME);
  const phone = createFakePhone({clock});
  phone.device.updateState(ALL_ACCESS_GRANTED);
  return {phone, clock, sms: phone.adapters.sms};
}

describe('system store', () => {
  test('reuses the id of a deleted newest row', () => {
    const {phone} = createPhone();
    const deletedRow = phone.store.insertRow(buildRow());

    phone.store.deleteRow(deletedRow);

    expect(phone.store.insertRow(buildRow()).id).toBe(deletedRow.id);
  });

  test('pages rows of one date by descending id', async () => {
    const {phone, sms} = createPhone();
    phone.store.replaceRows(buildRows(5, () => ({date: START_TIME})));

    const page = await sms.readHeaders('sms', START_TIME, 4, 2);

    expect(page.map(header => header.id)).toEqual([3, 2]);
  });

  test('stores MMS dates in whole seconds', () => {
    const {phone} = createPhone();

    const row = phone.store.insertRow(buildRow({table: 'mms', date: 12_345}));

    expect(row.date).toBe(12_000);
  });

  test('deletes nothing without the role', async () => {
    const {phone, sms} = createPhone();
    const key = getStoreKey(phone.store.insertRow(buildRow()));
    phone.device.updateState({isRoleHeld: false});

    expect(await sms.deleteMessages('sms', [key])).toEqual([]);
  });

  test('rejects a read without the permission', async () => {
    const {phone, sms} = createPhone();
    phone.device.updateState({hasSmsPermission: false});

    await expect(sms.readHeaders('sms', START_TIME, 0, 1)).rejects.toThrow(
      'READ_SMS',
    );
  });
});

describe('receiver', () => {
  test('drops a text from a blocked number', async () => {
    const {phone} = createPhone();
    phone.blockList.setBlocked('(202) 555-0101', true);

    await phone.receiveSms(INCOMING_SMS);

    expect(phone.store.countRows()).toBe(0);
  });

  test('posts a fallback notification when no task acknowledges the delivery', async () => {
    const {phone} = createPhone();

    await phone.receiveSms(INCOMING_SMS);

    expect(phone.shade.getFallbacks()).toMatchObject([
      {address: ADDRESSES.friend},
    ]);
  });
});

test('scheduled work that requires the network waits for it', async () => {
  const {phone, clock, sms} = createPhone();
  const task = jest.fn().mockResolvedValue(undefined);
  const taskName = TASK_NAMES.syncMessages;
  phone.attachTasks({[taskName]: task});
  phone.setOnline(false);
  await sms.scheduleTask({taskName, delayMs: 1000, requiresNetwork: true});

  clock.advance(1000);
  expect(task).not.toHaveBeenCalled();

  phone.setOnline(true);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a prompt resolves to the answer that the user gives', async () => {
  const phone = createFakePhone({clock: createManualClock(START_TIME)});
  const request = phone.adapters.sms.requestRole();

  phone.device.answerPrompt(true);

  expect(await request).toBe(true);
});

test('a snapshot restores the phone after JSON serialization', async () => {
  const {phone, clock} = createPhone();
  await phone.receiveSms(INCOMING_SMS);
  const snapshot = JSON.parse(JSON.stringify(phone.getSnapshot()));

  const restoredPhone = createFakePhone({clock, snapshot});

  expect(restoredPhone.getSnapshot()).toEqual(phone.getSnapshot());
});
