import {createSampleInbox} from '../../../../dev/samples/sampleInbox';
import {receiveText, resumeApp} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildRows, START_TIME} from '../../../../dev/testing/factories';

test('a sync without changes reads no body', async () => {
  const app = await createTestApp({rows: buildRows(1200)});
  const bodyCountBefore = app.phone.storeAccess.getReadCounts().bodies;

  await resumeApp(app);

  expect(app.phone.storeAccess.getReadCounts().bodies).toBe(bodyCountBefore);
});

test('a sync without changes writes nothing', async () => {
  const app = await createTestApp(createSampleInbox(START_TIME));
  const listener = jest.fn();
  app.services.onDataChange(listener);

  await resumeApp(app);

  expect(listener).not.toHaveBeenCalled();
});

test('receiving a text does not scan the history', async () => {
  const app = await createTestApp({rows: buildRows(1200)});
  const headerCountBefore = app.phone.storeAccess.getReadCounts().headers;

  await receiveText(app);

  expect(
    app.phone.storeAccess.getReadCounts().headers - headerCountBefore,
  ).toBeLessThan(50);
});
