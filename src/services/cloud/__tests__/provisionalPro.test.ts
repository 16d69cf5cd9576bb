import {receiveText} from '../../../../dev/testing/actions';
import {createProvisionalApp} from '../../../../dev/testing/cloudActions';
import {HOUR_MS, MINUTE_MS} from '../../../../dev/testing/factories';
import {getCloudState} from './cloudChecks';

test('checks stay queued and leave the verification pending', async () => {
  const {app} = await createProvisionalApp();
  await receiveText(app);

  await app.advanceTime(HOUR_MS);

  expect(await getCloudState(app)).toBe('queued');
  expect(app.services.entitlements.store.getState().verification).toBe(
    'pending',
  );
});

test('verification in the background releases the queued checks', async () => {
  const {app, recoverBackend} = await createProvisionalApp();
  await receiveText(app);
  await app.relaunch({hasUi: false});

  recoverBackend();
  await app.advanceTime(MINUTE_MS);

  expect(await getCloudState(app)).toBe('done');
});
