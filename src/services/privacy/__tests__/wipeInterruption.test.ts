import {waitForever} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildRow} from '../../../../dev/testing/factories';
import {countMessageRows} from '../../../../dev/testing/queries';

test.each([
  ['sms', 'cancelAllNotifications'],
  ['files', 'clearCache'],
  ['sms', 'cancelTask'],
  ['storage', 'removeItem'],
])(
  'the next start finishes a wipe killed in %s.%s',
  async (adapterName, methodName) => {
    const app = await createTestApp({rows: [buildRow()]});
    await app.phone.adapters.files.appendText('download.1.dat', 'raw picture');
    jest
      .spyOn(app.phone.adapters[adapterName], methodName)
      .mockImplementationOnce(waitForever);
    void app.services.startup.deleteAllData();
    await app.waitUntilIdle();

    await app.relaunch();

    expect(countMessageRows(app)).toBe(0);
    expect(app.phone.files.listPaths()).toEqual([]);
    expect(app.phone.storage.getItems()).toEqual({});
    expect(app.services.startup.store.getState().status).toBe('ready');
  },
);
