import {createTestApp} from '../../../../dev/testing/createTestApp';
import {HOUR_MS, MINUTE_MS, OTP_CODE} from '../../../../dev/testing/factories';

async function copyCode({clipboardAutoClear}) {
  const app = await createTestApp();
  await app.services.settings.update({clipboardAutoClear});
  await app.services.clipboard.copyCode(OTP_CODE);
  return app;
}

test('by default a copied code stays on the clipboard', async () => {
  const app = await createTestApp();

  await app.services.clipboard.copyCode(OTP_CODE);
  await app.advanceTime(HOUR_MS);

  expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
});

test('accepting the offer clears the code after 60 seconds', async () => {
  const app = await copyCode({clipboardAutoClear: false});

  await app.services.clipboard.scheduleClear();

  await app.advanceTime(MINUTE_MS - 1);
  expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
  await app.advanceTime(1);
  expect(app.phone.clipboard.getText()).toBe('');
});

describe('the automatic clear', () => {
  test.each([
    ['in the foreground', () => undefined],
    ['in the background', app => app.phone.setForeground(false)],
    ['after the process ends', app => app.relaunch({hasUi: false})],
    ['after a relaunch', app => app.relaunch()],
  ])('runs %s', async (_, changeAppState) => {
    const app = await copyCode({clipboardAutoClear: true});

    await changeAppState(app);
    await app.advanceTime(MINUTE_MS);

    expect(app.phone.clipboard.getText()).toBe('');
  });

  test('keeps a newer clip in the foreground', async () => {
    const app = await copyCode({clipboardAutoClear: true});

    app.phone.clipboard.setText('20001');
    await app.advanceTime(MINUTE_MS);

    expect(app.phone.clipboard.getText()).toBe('20001');
  });

  test('keeps a newly copied word after a relaunch', async () => {
    const app = await copyCode({clipboardAutoClear: true});
    await app.relaunch();

    app.phone.clipboard.setText('Denver');
    await app.advanceTime(MINUTE_MS);

    expect(app.phone.clipboard.getText()).toBe('Denver');
  });

  test('restarts when another code is copied', async () => {
    const app = await copyCode({clipboardAutoClear: true});
    await app.advanceTime(MINUTE_MS / 2);

    await app.services.clipboard.copyCode('731902');
    await app.advanceTime(MINUTE_MS - 1);

    expect(app.phone.clipboard.getText()).toBe('731902');
  });

  test('does not persist the code', async () => {
    const {phone} = await copyCode({clipboardAutoClear: true});

    const persisted = [
      phone.storage.getItems(),
      phone.scheduler.getScheduledTasks(),
    ];

    expect(JSON.stringify(persisted)).not.toContain(OTP_CODE);
  });
});

test('copying text cancels the pending clear of a code', async () => {
  const app = await copyCode({clipboardAutoClear: true});

  await app.services.clipboard.copyText('See you at lunch');
  app.phone.setForeground(false);
  await app.advanceTime(HOUR_MS);

  expect(app.phone.clipboard.getText()).toBe('See you at lunch');
});

describe('resetting the clipboard service', () => {
  test('removes the copied code', async () => {
    const app = await createTestApp();
    await app.services.clipboard.copyCode(OTP_CODE);

    await app.services.clipboard.reset();

    expect(app.phone.clipboard.getText()).toBe('');
  });

  test('keeps a newer clip', async () => {
    const app = await createTestApp();
    await app.services.clipboard.copyCode(OTP_CODE);
    app.phone.adapters.clipboard.setString('Shopping list');

    await app.services.clipboard.reset();

    expect(app.phone.clipboard.getText()).toBe('Shopping list');
  });
});
