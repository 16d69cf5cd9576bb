import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
} from '../../../../dev/testing/factories';
import {performAction, pressButton} from '../../../../dev/testing/renderApp';
import {openConversation, pressMenuItem} from './openConversation';

const rows = [buildRow()];

test('opens the dialer', async () => {
  const app = await openConversation({rows});
  await pressButton('Call');
  expect(app.phone.links.getOpenedUrls()).toEqual([`tel:${ADDRESSES.friend}`]);
});

test('offers no call to a sender ID', async () => {
  await openConversation(
    {rows: [buildRow({address: ADDRESSES.bank})]},
    ADDRESSES.bank,
  );
  expect(screen.queryByRole('button', {name: 'Call'})).toBeNull();
});

test('opens a saved contact', async () => {
  const contact = buildContact('Inés');
  const app = await openConversation({rows, contacts: [contact]});
  await pressMenuItem('View contact');
  expect(app.phone.contacts.getOpenedScreens()).toEqual([
    {type: 'contact', contactId: contact.contactId},
  ]);
});

test('adds an unsaved number to the contacts', async () => {
  const app = await openConversation({rows});
  await pressMenuItem('Add to contacts');
  expect(app.phone.contacts.getOpenedScreens()).toEqual([
    {type: 'newContact', phoneNumber: ADDRESSES.friend},
  ]);
});

describe('after contacts change', () => {
  const photoUri = 'content://contacts/7/photo';

  async function saveContact() {
    const app = await openConversation({rows});
    await performAction(async () => {
      app.phone.contacts.setContacts([{...buildContact('Inés'), photoUri}]);
      await app.waitUntilIdle();
    });
    return screen.findByRole('heading', {name: 'Inés'});
  }

  test('shows the name', async () => {
    expect(await saveContact()).toBeOnTheScreen();
  });

  test('shows the photo', async () => {
    await saveContact();
    const sources = screen
      .UNSAFE_getAllByType(Image)
      .map(image => image.props.source);
    expect(sources).toContainEqual({uri: photoUri});
  });
});

describe('Trust sender', () => {
  async function trustSender(body) {
    await openConversation({rows: [buildRow({body})]});
    await pressMenuItem('Trust sender');
    await screen.findByText(/^Trusted ·/);
  }

  test('shows a review text as safe', async () => {
    await trustSender(BODIES.review);
    expect(
      await screen.findByRole('button', {name: /^Safe, .*Show details$/}),
    ).toBeOnTheScreen();
  });

  test('keeps the warning on a suspicious text', async () => {
    await trustSender(BODIES.suspicious);
    expect(screen.getByText('This looks like a scam')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await trustSender(BODIES.review);
    await pressMenuItem('Stop trusting');
    expect(
      await screen.findByRole('button', {name: /^Review, .*Show details$/}),
    ).toBeOnTheScreen();
  });
});
