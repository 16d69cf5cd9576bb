import {receiveText, waitForever} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES, BODIES, buildRow} from '../../../../dev/testing/factories';
import {countMessageRows} from '../../../../dev/testing/queries';
import {deleteAllData} from './privacyActions';

describe('a text is stored and announced when it arrives', () => {
  function expectAnnounced(app) {
    expect(countMessageRows(app)).toBe(1);
    expect(app.phone.shade.getNotifications()).toMatchObject([
      {threadId: ADDRESSES.bank, channel: 'codes'},
    ]);
  }

  test.each([
    ['sms', 'cancelAllNotifications'],
    ['files', 'deleteDirectory'],
    ['files', 'clearCache'],
    ['storage', 'removeItem'],
  ])('during %s.%s of a wipe', async (adapterName, methodName) => {
    const app = await createTestApp({rows: [buildRow()]});
    const adapter = app.phone.adapters[adapterName];
    const method = adapter[methodName];
    jest.spyOn(adapter, methodName).mockImplementationOnce(async (...args) => {
      void app.phone.receiveSms({address: ADDRESSES.bank, body: BODIES.otp});
      await app.waitUntilIdle();
      return method(...args);
    });

    await deleteAllData(app);

    expectAnnounced(app);
  });

  test('after a wipe', async () => {
    const app = await createTestApp({rows: [buildRow()]});
    await deleteAllData(app);

    await receiveText(app, {address: ADDRESSES.bank, body: BODIES.otp});

    expectAnnounced(app);
  });

  test('after process death during a wipe, with no UI', async () => {
    const app = await createTestApp({rows: [buildRow()]});
    jest
      .spyOn(app.phone.adapters.files, 'clearCache')
      .mockImplementationOnce(waitForever);
    void app.services.startup.deleteAllData();
    await app.waitUntilIdle();
    await app.relaunch({hasUi: false});

    await receiveText(app, {address: ADDRESSES.bank, body: BODIES.otp});
    await app.relaunch();

    expectAnnounced(app);
  });
});
