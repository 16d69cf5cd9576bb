import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  buildContact,
  buildRow,
} from '../../../../dev/testing/factories';

async function getDisplayName({services}) {
  const thread = await services.threads.getThread(ADDRESSES.friend);
  return thread.displayName;
}

function createAppWithContact() {
  return createTestApp({
    rows: [buildRow()],
    contacts: [buildContact('Ana', '(202) 555-0101')],
  });
}

test('a contact saved in national spelling names the thread', async () => {
  expect(await getDisplayName(await createAppWithContact())).toBe('Ana');
});

test('renaming a contact renames the thread', async () => {
  const app = await createAppWithContact();

  app.phone.contacts.setContacts([buildContact('Ana Costa')]);
  await app.waitUntilIdle();

  expect(await getDisplayName(app)).toBe('Ana Costa');
});

test('revoking the permission removes the stored names', async () => {
  const app = await createAppWithContact();

  app.phone.changeSystemSettings({hasContactsPermission: false});
  await app.waitUntilIdle();

  expect(await getDisplayName(app)).toBeNull();
});

test('a contact saved while the app was closed names the notification', async () => {
  const app = await createTestApp({hasUi: false});
  app.phone.contacts.setContacts([buildContact('Ana')]);

  await receiveText(app);

  expect(app.phone.shade.getNotifications()).toMatchObject([{title: 'Ana'}]);
});

test('a sender is looked up by the normalized number', async () => {
  const app = await createTestApp();
  const findContact = jest.spyOn(app.phone.adapters.contacts, 'findContact');

  await receiveText(app, {address: '(202) 555-0101'});

  expect(findContact).toHaveBeenCalledWith(ADDRESSES.friend);
});
