import {createTestApp} from '../../../../dev/testing/createTestApp';

describe('becoming the default app', () => {
  test('asks for the role, then for each permission', async () => {
    const {services, phone} = await createTestApp({isOnboarded: false});

    await services.device.becomeDefaultApp();

    expect(phone.device.getShownPrompts()).toEqual([
      'role',
      'sms',
      'contacts',
      'notifications',
    ]);
  });

  test('asks for no permission after the role is declined', async () => {
    const {services, phone} = await createTestApp({isOnboarded: false});
    phone.device.setAutomaticAnswers({role: false});

    await services.device.becomeDefaultApp();

    expect(phone.device.getShownPrompts()).toEqual(['role']);
  });
});
